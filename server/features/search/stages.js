import { sql } from 'kysely';
import { amongIds } from '../../db/sql.js';
import { merged } from '../../merged.js';
import { allOf } from './filters.js';
import { chordFrom } from './nearness.js';
import { selectHits } from './queries.js';

const MOST_HITS = 500;
const WORST_RATED_LAST = sql`(-venues.rating_rank)`;

/*
 * A list is a run of stages, such as exact matches, then prefixes, then typos. Each holds its own venues in an order
 * that an index can give, so a page costs about the same however many venues match. `keys` are two numbers to sort
 * by, ascending and ahead of the id; `lead(first key)` is the index's order; `number` places the stage in a cursor.
 * A stage of a text search has its `matchers`, and their conditions as `where` and as `indexed`.
 */

const byRating = (stage) => ({
    ...stage,
    keys: [WORST_RATED_LAST, sql`0::float8`],
    lead: (key) => sql`${key}, venues.id`,
});

const byDistance = (centre, stage) =>
    centre ? merged(stage, { keys: [chordFrom(centre), WORST_RATED_LAST], lead: (key) => key }) : byRating(stage);

function listed(matcher, ids) {
    const where = amongIds('venues.id', ids);
    return { ...matcher, ids, where, indexed: where, hits: sql`select unnest(${ids}::uuid[])` };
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
            if (ids.length > 0) yield { ...listed(matchers[next], ids), number: next };
        }
        if (idsOf(cutShort).length >= MOST_HITS / 2) yield { ...matchers[cutShort], number: next++ };
    }
}

async function* byBestMatch(db, matchers, centre) {
    const earlier = [];
    for await (const matcher of weigh(db, matchers)) {
        // Lists of ids already leave each other out.
        const overlapping = earlier.filter(({ ids }) => !ids || !matcher.ids);
        const isNew = overlapping.map(({ where }) => sql`(${where}) is not true`);
        yield byDistance(centre, {
            number: matcher.number,
            matchers: [matcher],
            where: !matcher.ids && allOf([matcher.where, ...isNew]),
            indexed: allOf([matcher.indexed, ...isNew]),
            hasText: !matcher.ids || overlapping.length > 0,
        });
        earlier.push(matcher);
    }
}

/** For a list that mixes all matches. Once one is common a walk is short, so the rest are tried on it unweighed. */
async function worthTrying(db, matchers) {
    const found = [];
    for await (const matcher of weigh(db, matchers)) {
        found.push(matcher);
        if (!matcher.ids) return [...found, ...matchers.slice(matcher.number + 1)];
    }
    return found;
}

function matchingAny(matchers) {
    const either = (form, separator) =>
        sql`(${sql.join(
            matchers.map((matcher) => matcher[form]),
            separator,
        )})`;
    return {
        matchers,
        where: matchers.some(({ ids }) => !ids) && either('where', sql` or `),
        indexed: matchers.length === 1 ? matchers[0].indexed : sql`venues.id in ${either('hits', sql` union all `)}`,
        hasText: true,
    };
}

/** The stages of a list in `sort` order, outwards from `centre`. `matchers` is null when nothing was typed. */
export async function* stagesFor(db, matchers, { sort, centre, bbox, maxKm }) {
    if (matchers && sort === 'best') return yield* byBestMatch(db, matchers, centre);

    const found = await worthTrying(db, matchers ?? []);
    if (matchers && found.length === 0) return;

    const stage = { number: 0, matchers: [], ...(matchers && matchingAny(found)) };
    if (sort !== 'rating' && centre) return yield byDistance(centre, stage);
    // A region can hold a few venues or the whole city, as a text can, and the planner cannot tell which.
    const inRegion = (bbox || maxKm) && { where: sql`true`, indexed: sql`true` };
    yield byRating({ ...inRegion, ...stage, scope: sql`venues.rating_count > 0` });
    yield byDistance(centre, { ...stage, number: 1, scope: sql`venues.rating_count = 0` });
}
