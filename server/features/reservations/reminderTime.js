import { HOUR_MS } from '@city-plans/rules/constants.js';
import { later } from '../../clock.js';
import { whenClockReaches } from '../../time/zone.js';

/** 10:00 on the day, or two hours before a booking that is earlier than noon or was made since. Else null. */
export function reminderTime(venue, { evening, startsAt }, now) {
    const latest = later(startsAt, -2 * HOUR_MS);
    const morning = whenClockReaches(`${evening}T10:00`, venue.zone);
    return [morning, latest].find((moment) => now < moment && moment <= latest) ?? null;
}
