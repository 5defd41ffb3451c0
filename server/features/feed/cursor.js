import { CATEGORIES } from '@city-plans/rules/constants.js';
import { isId } from '@city-plans/rules/fields.js';
import { decodeCursor, encodeCursor } from '../../db/paging.js';

// Bounds a cursor's length. Past this many cards with friends going, the earliest could come round again.
const MOST_LIFTED = 400;

const LATEST_MS = Date.UTC(3000, 0);

/*
 * A cursor freezes all that the first page was ranked by (`asOf`, `origin`, `affinities`), so that opening a card
 * cannot reorder the pages to come. Friends' plans are read afresh, so a card counts as shown when its base score
 * puts it before `after`, or when it is among the `lifted`: those that friends brought forward.
 */

const isWithin = (value, least, most) => Number.isFinite(value) && value >= least && value <= most;
const isList = (value, check) => Array.isArray(value) && value.every(check);

const isFeedCursor = ({ asOf, origin, affinities, after, lifted }) =>
    isWithin(asOf, 0, LATEST_MS) &&
    isWithin(origin.lat, -90, 90) &&
    isWithin(origin.lng, -180, 180) &&
    (affinities === null ||
        (isList(affinities, (share) => isWithin(share, 0, 1)) && affinities.length === CATEGORIES.length)) &&
    isList(after, (key, index) => (index < 2 ? Number.isFinite(key) : isId(key))) &&
    after.length === 4 &&
    isList(lifted, (tail) => typeof tail === 'string' && /^[0-9a-f]{8}$/.test(tail));

export const readFeedCursor = (cursor) => decodeCursor(cursor, isFeedCursor);

const positionOf = (card, score) => [-score, card.chord, card.venueId, card.id];

function isAfter(position, other) {
    const differing = position.findIndex((key, index) => key !== other[index]);
    return differing >= 0 && position[differing] > other[differing];
}

/** The cursor that follows a page of `cards`. */
export function nextFeedCursor({ asOf, origin, affinities, after: before, lifted }, cards) {
    const last = positionOf(cards.at(-1), cards.at(-1).score);
    // A plan that a friend has just made can rank a whole page above the one before it.
    const after = before && isAfter(before, last) ? before : last;
    const early = cards.filter((card) => isAfter(positionOf(card, card.base), after)).map(({ id }) => id.slice(-8));
    return encodeCursor({ asOf, origin, affinities, after, lifted: [...lifted, ...early].slice(-MOST_LIFTED) });
}
