import { isId } from '@city-plans/rules/fields.js';
import { foldText } from '@city-plans/rules/search/fold.js';
import { decodeCursor, encodeCursor } from '../../db/paging.js';
import { toVenueCard } from '../venues/card.js';
import { allOf, isOpenAsAsked, venueFilters } from './filters.js';
import { matchersFor, wordsOf } from './matchers.js';
import { locate } from './nearness.js';
import { selectStage } from './queries.js';
import { stagesFor } from './stages.js';
import { couldSeat, keepThoseWithRoom } from './tables.js';

// Few sizes make few prepared statements.
const BATCH_SIZES = [21, 32, 51, 101];
// After ruling out this many by hours or tables, a page ends early, and its cursor carries on from there.
const MOST_REJECTED = 400;
const PLAIN_FIELDS = ['city', 'lat', 'lng', 'category', 'sort', 'limit', 'cursor'];

function readCursor(cursor, stages) {
    if (!cursor) return [0];
    const isPosition = ([stage, firstKey, secondKey, id]) =>
        Number.isInteger(stage) && stages[stage] && Number.isFinite(firstKey) && Number.isFinite(secondKey) && isId(id);
    return decodeCursor(cursor, isPosition);
}

/** Yields batches of rows in the list's order, each row with the `position` from which a cursor would go on. */
async function* candidates({ db, now }, query, origin) {
    const stages = stagesFor(query.sort, query.q ? matchersFor(query.q, now) : [], origin);
    const filters = allOf([venueFilters(query, now), query.partySize && couldSeat(query)]);
    const isPlain = Object.keys(query).every((field) => PLAIN_FIELDS.includes(field));
    const wanted = query.partySize ? Math.min(query.limit * 1.5, 100) : query.limit;
    let size = BATCH_SIZES.find((candidate) => candidate > wanted);
    let [stage, ...after] = readCursor(query.cursor, stages);

    while (stage < stages.length) {
        const rows = await selectStage(db, stages[stage], { filters, after: after.length > 0 && after, size, isPlain });
        for (const row of rows) row.position = [stage, row.firstKey, row.secondKey, row.id];
        if (rows.length > 0) yield rows;
        if (rows.length < size) {
            [stage, after] = [stage + 1, []];
        } else {
            after = rows.at(-1).position.slice(1);
            size = BATCH_SIZES.at(-1);
        }
    }
}

function nameTheCuisine({ match, cuisines }, q) {
    if (match?.kind !== 'cuisine') return match;
    const words = wordsOf(q);
    const named = cuisines.filter((cuisine) => words.some((word) => ` ${foldText(cuisine)}`.includes(` ${word}`)));
    return { kind: 'cuisine', text: named.join(', ').replaceAll('_', ' ') };
}

/** One page of the live venues that answer a `venueSearchQuery`. */
export async function searchPlaces(ctx, query) {
    const { origin } = locate(query);
    const found = [];
    let rejected = 0;
    let resumeAfter = null;

    for await (const rows of candidates(ctx, query, origin)) {
        const open = rows.filter((row) => isOpenAsAsked(row, query, ctx.now));
        const accepted = query.partySize ? await keepThoseWithRoom(ctx, open, query) : open;
        found.push(...accepted);
        rejected += rows.length - accepted.length;
        if (found.length > query.limit) resumeAfter = found[query.limit - 1];
        else if (rejected >= MOST_REJECTED) resumeAfter = rows.at(-1);
        if (resumeAfter) break;
    }

    const items = found.slice(0, query.limit).map((row) => {
        row.match = nameTheCuisine(row, query.q);
        return toVenueCard(row, ctx.now, origin);
    });
    return { items, nextCursor: resumeAfter && encodeCursor(resumeAfter.position) };
}
