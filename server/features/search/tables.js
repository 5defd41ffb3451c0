import { WEEK_MINUTES } from '@city-plans/rules/hours/wallClock.js';
import { sql } from 'kysely';
import { SEARCH_REACH_MINUTES } from '@city-plans/rules/reservations/limits.js';
import { merged } from '../../merged.js';
import { freeTimesForVenues } from '../reservations/service.js';
import { weekMinuteOf } from './filters.js';

/** Rules out, in SQL, venues that take no bookings or are never open near that time of the week. */
export function couldSeat({ date, time }) {
    const wanted = weekMinuteOf(`${date}T${time}`);
    // The copies a week either side cover a span that runs over Sunday's midnight.
    const spans = [-WEEK_MINUTES, 0, WEEK_MINUTES].map(
        (shift) => `[${wanted + shift - SEARCH_REACH_MINUTES},${wanted + shift + SEARCH_REACH_MINUTES}]`,
    );
    return sql`venues.takes_reservations and venues.open_minutes && ${`{${spans}}`}::int4multirange`;
}

export async function keepThoseWithRoom(ctx, rows, table) {
    const freeTimes = await freeTimesForVenues(ctx, rows, table);
    return rows.filter(({ id }) => freeTimes.has(id)).map((row) => merged(row, { freeTimes: freeTimes.get(row.id) }));
}
