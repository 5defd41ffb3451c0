import { array, object, string } from 'yup';
import { asPairs, openingsFromPairs } from './schedule.js';
import { DAY_MINUTES, timeOf, WEEKDAY_NAMES, WEEKDAYS } from './wallClock.js';

export const MAX_OPENINGS_A_DAY = 6;

const OPENS = /^([01]\d|2[0-3]):[0-5]\d$/;
const CLOSES = /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/;

const isPair = (pair) =>
    Array.isArray(pair) &&
    pair.length === 2 &&
    pair.every((time) => typeof time === 'string') &&
    OPENS.test(pair[0]) &&
    CLOSES.test(pair[1]);

const isDay = (pairs) => Array.isArray(pairs) && pairs.length <= MAX_OPENINGS_A_DAY && pairs.every(isPair);

const spanOf = ([open, close]) => `${timeOf(open)}–${timeOf(close)}`;

function overlapWithinDay(pairs) {
    const openings = openingsFromPairs(pairs);
    const later = openings.findIndex(([open], index) => index > 0 && open < openings[index - 1][1]);
    return later < 0 ? null : `${spanOf(openings[later - 1])} overlaps ${spanOf(openings[later])}.`;
}

function overlapWithNightBefore(hours, weekday) {
    const eve = (weekday + 6) % 7;
    const days = [hours[WEEKDAYS[eve]], hours[WEEKDAYS[weekday]]];
    if (!days.every(isDay)) return null;

    const [nights, [first]] = days.map(openingsFromPairs);
    const night = first && nights.find(([, close]) => close - DAY_MINUTES > first[0]);
    return night && `${WEEKDAY_NAMES[weekday]} ${spanOf(first)} overlaps ${WEEKDAY_NAMES[eve]} ${spanOf(night)}.`;
}

/** One day's list of ['HH:mm', 'HH:mm'] pairs; an empty list is closed. */
export const dayHours = (name = 'The day') =>
    array(array(string()))
        .label(name)
        .transform((value) => (Array.isArray(value) ? asPairs(value) : value))
        .max(MAX_OPENINGS_A_DAY, '${path} can have at most ${max} openings.')
        .test('openings', (pairs, { createError }) => {
            if (pairs == null || pairs.length > MAX_OPENINGS_A_DAY) return true;
            if (!isDay(pairs)) return createError({ message: '${path} needs times such as 09:00 and 17:00.' });
            const overlap = overlapWithinDay(pairs);
            return !overlap || createError({ message: `${name} ${overlap}` });
        });

/** `mon`…`sun` to that day's pairs. A missing day is closed, and null is unknown. */
export const weeklyHours = () =>
    object(Object.fromEntries(WEEKDAYS.map((day, index) => [day, dayHours(WEEKDAY_NAMES[index]).nullable()])))
        .label('Hours')
        .nullable()
        .default(undefined)
        .test('week', (hours, { createError, originalValue, path }) => {
            if (hours == null) return true;
            // A misspelt day would otherwise be dropped, and so read as closed.
            if (Object.keys(originalValue ?? hours).some((key) => !WEEKDAYS.includes(key))) {
                return createError({ message: `Days are named ${WEEKDAYS.join(', ')}.` });
            }
            for (const [weekday, day] of WEEKDAYS.entries()) {
                const message = overlapWithNightBefore(hours, weekday);
                if (message) return createError({ path: path ? `${path}.${day}` : day, message });
            }
            return true;
        });
