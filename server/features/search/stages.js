import { sql } from 'kysely';
import { amongIds } from '../../db/sql.js';
import { allOf } from './filters.js';
import { chordFrom } from './nearness.js';
import { selectHits } from './queries.js';

const MOST_HITS = 500;
const WORST_RATED_LAST = sql`(-venues.rating_rank)`;

/*
 * A list is a run of stages, such as exact matches, then prefixes, then typos. Each holds its own venues in an order
 * that an index can give, so a page costs about the same however many venues match. `keys` are two numbers to sort
 * by, ascending and ahead of the id; `lead` is what the index is walked by; `number` places the stage in a cursor.
 */

const byRating = (stage) => ({
    ...stage,
    keys: [WORST_RATED_LAST, sql`0::float8`],
    lead: sql`${WORST_RATED_LAST}, venues.id`,
});

function byDistance(origin, stage) {
    if (!origin) return byRating(stage);
    const chord = chordFrom(origin);
    // Adding zero hides the order from the planner, which then fetches the few venues and sorts those.
    return { ...stage, keys: [chord, WORST_RATED_LAST], lead: stage.isFew ? sql`${chord} + 0` : chord };
}

/**
 * Yields each matcher that finds anything new. One that few venues meet comes with their `ids`. One that many meet
 * does not: walking outwards from the viewer soon fills a page with those. One query usually settles them all.
 */
async function* weigh(db, matchers) {
    const seen = new Set();
    let next = 0;
    while (next < matchers.length) {
        const hits = await selectHits(db, matchers, next, MOST_HITS);
        const cutShort = hits.length === MOST_HITS ? hits.at(-1).number : matchers.length;
        const idsOf = (number) => hits.filter((hit) => hit.number === number).map(({ id }) => id);
        for (; next < cutShort; next += 1) {
            const ids = idsOf(next).filter((id) => !seen.has(id) && seen.add(id));
            if (ids.length > 0) yield { ...matchers[next], number: next, ids, where: amongIds('venues.id', ids) };
        }
        if (idsOf(cutShort).length >= MOST_HITS / 2) yield { ...matchers[cutShort], number: next++ };
    }
}

async function* byBestMatch(db, matchers, origin, isNarrowed) {
    const earlier = [];
    for await (const matcher of weigh(db, matchers)) {
        // Lists of ids already leave each other out.
        const overlapping = earlier.filter(({ ids }) => !ids || !matcher.ids);
        yield byDistance(origin, {
            number: matcher.number,
            where: allOf([matcher.where, ...overlapping.map(({ where }) => sql`(${where}) is not true`)]),
            matchers: [matcher],
            // Filters or earlier stages may leave little of a common match, and a walk would cross the city to find it.
            isFew: Boolean(matcher.ids) || (matcher.isIndexed && (isNarrowed || earlier.some(({ ids }) => !ids))),
            hasText: !matcher.ids || overlapping.length > 0,
        });
        earlier.push(matcher);
    }
}

/** The stages of a list in `sort` order. `matchers` is null when nothing was typed; `isNarrowed`, that filters apply. */
export async function* stagesFor(db, matchers, { sort, origin, isNarrowed }) {
    if (matchers && sort === 'best') return yield* byBestMatch(db, matchers, origin, isNarrowed);

    const found = [];
    for await (const matcher of weigh(db, matchers ?? [])) found.push(matcher);
    if (matchers && found.length === 0) return;

    const conditions = found.map(({ ids, where, whereAmongOthers }) => (!ids && whereAmongOthers) || where);
    const isMatch = matchers && sql`(${sql.join(conditions, sql` or `)})`;
    const stage = {
        number: 0,
        matchers: found,
        hasText: Boolean(matchers),
        isFew: matchers && found.every(({ ids }) => ids),
    };
    if (sort !== 'rating' && origin) return yield byDistance(origin, { ...stage, where: isMatch });
    yield byRating({ ...stage, where: allOf([sql`venues.rating_count > 0`, isMatch]) });
    yield byDistance(origin, { ...stage, number: 1, where: allOf([sql`venues.rating_count = 0`, isMatch]) });
}
