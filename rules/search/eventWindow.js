import { addDays, weekdayOf } from '../hours/wallClock.js';

const EVENING = '17:00';
const DAWN = '06:00';
const STILL_LAST_NIGHT_UNTIL = '04:00';
const FRIDAY = 4;

const nights = (firstDate, opens, count) => ({
    from: `${firstDate}T${opens}`,
    to: `${addDays(firstDate, count)}T${DAWN}`,
});

/**
 * The wall-clock span that "tonight", "tomorrow", "weekend" or a date means at `nowLocal`, or null for any time.
 * A day runs from dawn to dawn, so that Friday's 01:00 set is listed under Friday and its tail is not Saturday's.
 */
export function eventWindow({ when, date }, nowLocal) {
    const today = nowLocal.slice(0, 10);
    const evening = nowLocal.slice(11) < STILL_LAST_NIGHT_UNTIL ? addDays(today, -1) : today;
    if (when === 'tonight') return nights(evening, EVENING, 1);
    if (when === 'weekend') return nights(addDays(evening, FRIDAY - weekdayOf(evening)), EVENING, 3);

    const day = when === 'tomorrow' ? addDays(today, 1) : date;
    return day ? { ...nights(day, DAWN, 1), orStartsFrom: `${day}T00:00` } : null;
}
