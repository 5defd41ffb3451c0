import { eventWindow } from '@city-plans/rules/search/eventWindow.js';
import { sql } from 'kysely';
import { selectPage } from '../../db/paging.js';
import { toLocal, whenClockReaches } from '../../time/zone.js';
import { postIsLive, selectPostCards, toPostCard } from '../posts/card.js';
import { allOf, venueFilters } from './filters.js';
import { startsWords, wordsOf } from './matchers.js';
import { chordFrom, locate } from './nearness.js';

function isDuring(window, zone) {
    const [from, to, orStartsFrom] = [window.from, window.to, window.orStartsFrom ?? window.from].map((local) =>
        whenClockReaches(local, zone),
    );
    return sql`posts.starts_at < ${to} and (posts.ends_at > ${from} or posts.starts_at >= ${orStartsFrom})`;
}

function isNamed(q) {
    const words = wordsOf(q);
    if (words.length === 0) return sql`strpos(posts.title, ${q}) > 0`;
    return startsWords(sql`(' ' || posts.search_title || ' ' || venues.search_name)`, words);
}

/** One page of the events that answer an `eventSearchQuery`, those under way included. */
export async function searchEvents(ctx, query) {
    const { city, origin } = locate(query);
    const window = eventWindow(query, toLocal(ctx.now, city.zone));
    const events = selectPostCards(ctx).where(
        allOf([
            sql`posts.kind = 'event'`,
            postIsLive(ctx.now),
            venueFilters(query, ctx.now),
            window && isDuring(window, city.zone),
            query.q && isNamed(query.q),
        ]),
    );
    const order = [
        ...(query.sort === 'nearest' ? [chordFrom(origin, sql`posts.venue_position`)] : []),
        'posts.startsAt',
        'posts.id',
    ];
    const { items, nextCursor } = await selectPage(events, query, order, 'asc');
    return { items: items.map((row) => toPostCard(row, ctx.now, origin)), nextCursor };
}
