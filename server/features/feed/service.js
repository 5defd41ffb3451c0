import { CATEGORIES, DAY_MS } from '@city-plans/rules/constants.js';
import { later } from '../../clock.js';
import { amongIds } from '../../db/sql.js';
import { locate } from '../search/nearness.js';
import { toVenueCard, VENUE_CARD_COLUMNS } from '../venues/card.js';
import { nextFeedCursor, readFeedCursor } from './cursor.js';
import { rankByTaste, rankForNewcomer } from './ranking.js';
import { reasonFor } from './reasons.js';

const TASTE_DAYS = 90;

/** Each category's share of the viewer's recent interactions, or null when they have none. */
async function affinitiesOf({ db, now }, viewer) {
    if (!viewer) return null;
    const counts = await db
        .selectFrom('interactions')
        .select(({ fn }) => ['category', fn.countAll().as('count')])
        .where('userId', '=', viewer.id)
        .where('at', '>=', later(now, -TASTE_DAYS * DAY_MS))
        .groupBy('category')
        .execute();
    const total = counts.reduce((sum, { count }) => sum + count, 0);
    if (total === 0) return null;
    return CATEGORIES.map((category) => (counts.find((row) => row.category === category)?.count ?? 0) / total);
}

async function startFeed(ctx, viewer, origin) {
    return { asOf: ctx.now.getTime(), origin, affinities: await affinitiesOf(ctx, viewer), after: null, lifted: [] };
}

async function placeCards({ db, now }, ids, origin) {
    if (ids.length === 0) return [];
    const rows = await db.selectFrom('venues').select(VENUE_CARD_COLUMNS).where(amongIds('id', ids)).execute();
    return rows.map((row) => toVenueCard(row, now, origin));
}

/** One page of place, offer and event cards, best first for `viewer`, who may be a guest. */
export async function readFeed(ctx, viewer, query) {
    const { city, origin } = locate(query);
    const state = query.cursor ? readFeedCursor(query.cursor) : await startFeed(ctx, viewer, origin);
    const friendCounts = new Map();

    const rank = state.affinities ? rankByTaste : rankForNewcomer;
    const { rows } = await rank({ ...state, city, friendCounts, size: query.limit + 1, now: ctx.now }).execute(ctx.db);
    const ranked = rows.slice(0, query.limit);

    const places = await placeCards(
        ctx,
        ranked.map(({ id }) => id),
        state.origin,
    );
    const details = new Map(places.map((card) => [card.id, card]));
    const items = ranked
        .filter(({ id }) => details.has(id))
        .map((card) => ({
            ...details.get(card.id),
            type: card.type,
            score: card.score,
            reason: reasonFor(card, {
                friendCount: friendCounts.get(card.id),
                affinity: state.affinities?.[CATEGORIES.indexOf(card.category)],
                isLocated: query.lat !== undefined,
                city,
                now: ctx.now,
            }),
        }));
    return { items, nextCursor: rows.length > query.limit ? nextFeedCursor(state, ranked) : null };
}
