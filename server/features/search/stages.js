import { sql } from 'kysely';
import { allOf } from './filters.js';
import { chordFrom } from './nearness.js';

const WORST_RATED_LAST = sql`(-venues.rating_rank)`;
const RATED = sql`venues.rating_count > 0`;

/*
 * A list is a run of stages, such as exact matches, then prefixes, then typos. Each holds its own venues in an order
 * that an index can give, so a page costs the same however many venues match. `keys` are two numbers to sort by,
 * ascending and ahead of the id; `lead` is what the index is walked by.
 */

function byDistance(origin, where, { matchers = [], isRare = false } = {}) {
    if (!origin) return byRating(where, matchers);
    const chord = chordFrom(origin);
    // Adding zero hides the order from the planner, which then finds the few matches first and sorts those.
    return { where, matchers, keys: [chord, WORST_RATED_LAST], lead: isRare ? sql`${chord} + 0` : chord };
}

const byRating = (where, matchers) => ({
    where,
    matchers,
    keys: [WORST_RATED_LAST, sql`0::float8`],
    lead: sql`${WORST_RATED_LAST}, venues.id`,
});

function byBestMatch(matchers, origin) {
    return matchers.map((matcher, index) => {
        const notEarlier = matchers.slice(0, index).map(({ where }) => sql`(${where}) is not true`);
        return byDistance(origin, allOf([matcher.where, ...notEarlier]), { ...matcher, matchers: [matcher] });
    });
}

export function stagesFor(sort, matchers, origin) {
    if (matchers.length > 0 && sort === 'best') return byBestMatch(matchers, origin);

    const matching = matchers.map(({ where }) => sql`select venues.id from venues where ${where}`);
    const isMatch = matchers.length > 0 && sql`venues.id in (${sql.join(matching, sql` union all `)})`;
    const options = { matchers, isRare: matchers.length > 0 };
    if (sort !== 'rating' && origin) return [byDistance(origin, isMatch, options)];
    return [
        byRating(allOf([RATED, isMatch]), matchers),
        byDistance(origin, allOf([sql`venues.rating_count = 0`, isMatch]), options),
    ];
}
