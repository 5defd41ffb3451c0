import { eventWindow } from '@city-plans/rules/search/eventWindow.js';
import { sql } from 'kysely';
import { selectPage } from '../../db/paging.js';
import { toLocal, whenClockReaches } from '../../time/zone.js';
import { postIsLive, selectPostCards, toPostCard } from '../posts/card.js';
import { allOf, venueFilters } from './filters.js';
import { startsWords, venuesWithWord, wordsOf } from './matchers.js';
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
    // The longest word rules out most events before their venues are read.
    const [longest] = words;
    const inTitle = sql`' ' || posts.search_title like ${`% ${longest}%`}`;
    const couldMatch = sql`(${inTitle} or posts.venue_id in (${venuesWithWord(longest)}))`;
    return allOf([couldMatch, startsWords(sql`(' ' || posts.search_title || ' ' || venues.search_name)`, words)]);
}

/** Sorted ahead of the join, so that only a page's venues are read. */
const postsByDistance = (origin) =>
    sql`(select *, ${chordFrom(origin, sql`venue_position`)} as chord from posts order by chord, starts_at, id)`.as(
        'posts',
    );

/** One page of the events that answer an `eventSearchQuery`, those under way included. */
export async function searchEvents(ctx, query) {
    const { city, origin } = locate(query);
    const window = eventWindow(query, toLocal(ctx.now, city.zone));
    const isByDistance = query.sort === 'nearest';
    const events = selectPostCards(ctx, isByDistance ? postsByDistance(origin) : 'posts').where(
        allOf([
            sql`posts.kind = 'event'`,
            postIsLive(ctx.now),
            venueFilters(query, ctx.now),
            window && isDuring(window, city.zone),
            query.q && isNamed(query.q),
        ]),
    );
    const order = [...(isByDistance ? ['posts.chord'] : []), 'posts.startsAt', 'posts.id'];
    const { items, nextCursor } = await selectPage(events, query, order, 'asc');
    return { items: items.map((row) => toPostCard(row, ctx.now, origin)), nextCursor };
}
