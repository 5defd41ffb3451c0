import { DAY_MS, MINUTE_MS } from '@city-plans/rules/constants.js';
import { IANAZone } from 'luxon';

// Clocks change on a quarter of an hour, so one look-up serves a whole quarter.
export const QUARTER_MS = 15 * MINUTE_MS;
const MAX_CACHED_QUARTERS = 50_000;
const offsetsByZone = new Map();

function offsetAt(ms, zone) {
    if (!offsetsByZone.has(zone)) offsetsByZone.set(zone, new Map());
    const offsets = offsetsByZone.get(zone);
    const quarter = Math.floor(ms / QUARTER_MS);
    let offset = offsets.get(quarter);
    if (offset === undefined) {
        if (offsets.size >= MAX_CACHED_QUARTERS) offsets.clear();
        offset = Math.round(IANAZone.create(zone).offset(quarter * QUARTER_MS)) * MINUTE_MS;
        offsets.set(quarter, offset);
    }
    return offset;
}

/** The moments at which a wall clock could be read, under the offsets before and after any change nearby. */
function candidatesFor(local, zone) {
    const wall = Date.parse(`${local}Z`);
    const moments = [wall - offsetAt(wall - DAY_MS, zone), wall - offsetAt(wall + DAY_MS, zone)];
    return { moments, real: moments.filter((ms) => ms + offsetAt(ms, zone) === wall) };
}

/** An instant (a Date, milliseconds or ISO text) as a zone's wall clock, 'YYYY-MM-DDTHH:mm'. */
export function toLocal(instant, zone) {
    const ms = new Date(instant).getTime();
    return new Date(ms + offsetAt(ms, zone)).toISOString().slice(0, 16);
}

/** The Date at which a zone's clocks read `local`: the first if they read it twice, null if they skip it. */
export function toInstant(local, zone) {
    const [first] = candidatesFor(local, zone).real;
    return first === undefined ? null : new Date(first);
}

/** The first Date, from `notBefore` on, at which a zone's clocks reach `local` or jump over it. Never null. */
export function whenClockReaches(local, zone, notBefore = -Infinity) {
    const { moments, real } = candidatesFor(local, zone);
    if (real.length > 0) return new Date(real.find((ms) => ms >= notBefore) ?? real[0]);

    let jump = Math.ceil(moments[1] / QUARTER_MS) * QUARTER_MS;
    while (toLocal(jump, zone) < local) jump += QUARTER_MS;
    return new Date(jump);
}

/** The date on a zone's calendar at an instant, 'YYYY-MM-DD'. */
export const toLocalDate = (instant, zone) => toLocal(instant, zone).slice(0, 10);
