import { isId } from '@city-plans/rules/fields.js';
import { foldText } from '@city-plans/rules/search/fold.js';
import { decodeCursor, encodeCursor } from '../../db/paging.js';
import { merged } from '../../merged.js';
import { writePage } from './cardTexts.js';
import { allOf, isOpenAsAsked, venueFilters, walkFilters } from './filters.js';
import { matchersFor, wordsOf } from './matchers.js';
import { locate } from './nearness.js';
import { selectStage } from './queries.js';
import { stagesFor } from './stages.js';
import { couldSeat, keepThoseWithRoom } from './tables.js';

// Few sizes make few prepared statements.
const BATCH_SIZES = [21, 32, 101];
// After ruling out this many by hours or tables, a page ends early, and its cursor carries on from there.
const MOST_REJECTED = 400;
// With only these, one plan suits every request.
const PLAIN_FIELDS = ['q', 'city', 'lat', 'lng', 'category', 'sort', 'limit', 'cursor'];

const isPosition = ([stage, firstKey, secondKey, id]) =>
    [stage, firstKey, secondKey].every(Number.isFinite) && isId(id);

/** Yields batches of rows in the list's order, each row with the `position` from which a cursor would go on. */
async function* candidates({ db, now }, query, centre) {
    const filters = allOf([venueFilters(query, now), query.partySize && couldSeat(query)]);
    const route = () => walkFilters(query);
    const isPlain = Object.keys(query).every((field) => PLAIN_FIELDS.includes(field));
    const needsHours = query.openNow || query.openAt || query.partySize;
    const columns = [...(needsHours ? ['schedule', 'zone'] : []), ...(query.q ? ['cuisines'] : [])];
    const matchers = query.q ? matchersFor(query, now) : null;
    const start = query.cursor ? decodeCursor(query.cursor, isPosition) : [0];
    const wanted = query.partySize ? Math.min(query.limit * 1.5, 100) : query.limit;
    let size = BATCH_SIZES.find((candidate) => candidate > wanted);

    for await (const stage of stagesFor(db, matchers, merged(query, { centre }))) {
        if (stage.number < start[0]) continue;
        let after = query.cursor && stage.number === start[0] ? start.slice(1) : null;
        do {
            const rows = await selectStage(db, stage, { filters, route, columns, after, size, isPlain });
            for (const row of rows) row.position = [stage.number, row.firstKey, row.secondKey, row.id];
            if (rows.length > 0) yield rows;
            after = rows.length === size ? rows.at(-1).position.slice(1) : null;
            if (after) size = BATCH_SIZES[BATCH_SIZES.indexOf(size) + 1] ?? size;
        } while (after);
    }
}

function nameTheCuisine({ match, cuisines }, q) {
    if (match?.kind !== 'cuisine') return match;
    const words = wordsOf(q);
    const named = cuisines.filter((cuisine) => words.some((word) => ` ${foldText(cuisine)}`.includes(` ${word}`)));
    return { kind: 'cuisine', text: named.join(', ').replaceAll('_', ' ') };
}

/** One page of the live venues that answer a `venueSearchQuery`, as JSON. */
export async function searchPlaces(ctx, query) {
    const { origin, centre } = locate(query);
    const found = [];
    let rejected = 0;
    let resumeAfter = null;

    for await (const rows of candidates(ctx, query, centre)) {
        const open = rows.filter((row) => isOpenAsAsked(row, query, ctx.now));
        const accepted = query.partySize ? await keepThoseWithRoom(ctx, open, query) : open;
        found.push(...accepted);
        rejected += rows.length - accepted.length;
        if (found.length > query.limit) resumeAfter = found[query.limit - 1];
        else if (rejected >= MOST_REJECTED) resumeAfter = rows.at(-1);
        if (resumeAfter) break;
    }

    const shown = found.slice(0, query.limit);
    for (const row of shown) row.match = nameTheCuisine(row, query.q);
    return writePage(ctx, shown, origin, resumeAfter && encodeCursor(resumeAfter.position));
}
