import { CATEGORIES, DAY_MS } from '@city-plans/rules/constants.js';
import { later } from '../../clock.js';
import { amongIds, rowsOf } from '../../db/sql.js';
import { merged } from '../../merged.js';
import { friendsGoing } from '../plans/service.js';
import { selectPostCards, toPostCard } from '../posts/card.js';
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

async function postCards(ctx, ids, origin) {
    if (ids.length === 0) return [];
    const rows = await selectPostCards(ctx).where(amongIds('posts.id', ids)).execute();
    return rows.map((row) => merged(toPostCard(row, ctx.now, origin), { name: row.title, category: row.category }));
}

async function cardsById(ctx, ranked, origin) {
    const idsOf = (isPlace) => ranked.filter(({ kind }) => (kind === 'place') === isPlace).map(({ id }) => id);
    const cards = await Promise.all([placeCards(ctx, idsOf(true), origin), postCards(ctx, idsOf(false), origin)]);
    return new Map(cards.flat().map((card) => [card.id, card]));
}

/** One page of place, offer and event cards, best first for `viewer`, who may be a guest. */
export async function readFeed(ctx, viewer, query) {
    const { city, origin } = locate(query);
    const [state, going] = await Promise.all([
        query.cursor ? readFeedCursor(query.cursor) : startFeed(ctx, viewer, origin),
        friendsGoing(ctx, viewer?.id),
    ]);

    const rank = state.affinities ? rankByTaste : rankForNewcomer;
    const rows = await rowsOf(ctx.db, rank({ ...state, city, going, size: query.limit + 1, now: ctx.now }));
    const ranked = rows.slice(0, query.limit);
    const cards = await cardsById(ctx, ranked, state.origin);

    const items = ranked.map((row) => {
        const { count: friendCount = 0, friends = [] } = going.get(row.id) ?? {};
        const affinity = state.affinities?.[CATEGORIES.indexOf(row.category)];
        return merged(cards.get(row.id), {
            kind: row.kind,
            score: row.score,
            reason: reasonFor(row, { friendCount, affinity, city, isLocated: query.lat !== undefined, now: ctx.now }),
            friendsGoing: friends,
            friendsGoingCount: friendCount,
        });
    });
    return { items, nextCursor: rows.length > query.limit ? nextFeedCursor(state, ranked) : null };
}
