import { array, object, string } from 'yup';
import { date, optionalText, wholeNumber } from '../fields.js';
import { asPairs, openingsFromPairs } from './schedule.js';
import { DAY_MINUTES, daysBetween, timeOf, WEEKDAY_NAMES, WEEKDAYS } from './wallClock.js';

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
const dayHours = (name) =>
    array(array(string()))
        .label(name)
        .transform((value) => (Array.isArray(value) ? asPairs(value) : value))
        .max(MAX_OPENINGS_A_DAY, 'A day can have at most ${max} openings.')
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

export const MAX_NOTE_LENGTH = 120;
const MAX_CLOSURE_DAYS = 366;

const note = optionalText(MAX_NOTE_LENGTH).label('Note');

export const usualHours = object({
    hours: weeklyHours().defined('Hours is required; null means unknown.'),
    kitchenHours: weeklyHours().label('Kitchen hours'),
});

export const specialDay = object({
    date: date().required().label('Date'),
    hours: dayHours('The opening').required(),
    note,
});

export const closure = object({
    from: date().required().label('First day'),
    to: date()
        .required()
        .label('Last day')
        .test('order', 'The last day cannot be before the first.', (to, { parent }) => !(to < parent.from))
        .test(
            'length',
            'A closure can last a year at most.',
            (to, { parent }) => !(daysBetween(parent.from, to) >= MAX_CLOSURE_DAYS),
        ),
    note,
});

export const hoursQuery = object({ from: date(), days: wholeNumber(1, 366).default(7) });

/** The editor's step: one day's hours, copied to each of `days`. */
export const hoursForDays = object({
    days: array(string().oneOf(WEEKDAYS)).min(1, 'Choose at least one day.'),
    pairs: dayHours('The opening').required(),
});
