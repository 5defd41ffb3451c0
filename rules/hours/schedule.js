import {
    addDays,
    DAY_MINUTES,
    localAt,
    mergeRanges,
    minuteOf,
    timeOf,
    WEEK_MINUTES,
    weekdayOf,
    WEEKDAYS,
} from './wallClock.js';

/*
 * A schedule is a venue's whole timetable, or null when nothing is known.
 *
 *   week          Seven days from Monday, or null. A day is a list of openings, or null when unknown.
 *   kitchen       Optional: a week of the times when food is served.
 *   specialDays   [{ date, openings, note }]
 *   closures      [{ from, to, note }], both dates included.
 *
 * Imported hours may also have:
 *
 *   seasons       [{ spans: [[from, to]], week, holidayWeek }]; the first to hold a date replaces both weeks.
 *   holidays      The days on which `holidayWeek` replaces `week`.
 *   knownUntil    The last date for which rules such as "week 30" were worked out.
 *   note, mayDifferOnHolidays
 *
 * A day in `spans` or `holidays` is a date, or 'MM-DD' for every year.
 *
 * An opening is [open, close] in minutes from its day's midnight. A night belongs to the day on which
 * it began, so a close may pass 1440. A third number marks an open end: the venue may stay open until then.
 */

/** "18:00+" names no closing time. This much of it counts as open, and the rest of the night as unknown. */
export const OPEN_END_SURE_MINUTES = 60;

const NO_OPENINGS = [];

/** A day's ['HH:mm', 'HH:mm'] pairs as openings. A close at or before its open is on the next day. */
export function openingsFromPairs(pairs) {
    return pairs
        .map(([opens, closes]) => [minuteOf(opens), minuteOf(closes)])
        .map(([open, close]) => [open, close <= open ? close + DAY_MINUTES : close])
        .sort((a, b) => a[0] - b[0]);
}

export const pairsFromOpenings = (openings) => openings.map(([open, close]) => [timeOf(open), timeOf(close)]);

/** Accepts one bare pair in place of a list of pairs. */
export const asPairs = (day) => (typeof day?.[0] === 'string' ? [day] : day);

export const weekFromHours = (hours) => hours && WEEKDAYS.map((day) => openingsFromPairs(asPairs(hours[day]) ?? []));

export const hoursFromWeek = (week) =>
    week ? Object.fromEntries(WEEKDAYS.map((day, index) => [day, pairsFromOpenings(week[index] ?? [])])) : null;

export const scheduleFromHours = (hours) => (hours ? { week: weekFromHours(hours) } : null);

function holds([from, to], date) {
    const day = date.slice(-from.length);
    return from <= day && day <= to;
}

/** What holds on one date: its openings (null when unknown), and which part of the schedule gave them. */
export function dayPlanOn(schedule, date) {
    if (!schedule) return { kind: 'usual', openings: null };

    const closure = schedule.closures?.find(({ from, to }) => from <= date && date <= to);
    if (closure) return { kind: 'closure', openings: NO_OPENINGS, note: closure.note, lastDate: closure.to };

    const special = schedule.specialDays?.find((day) => day.date === date);
    if (special) return { kind: 'special', openings: special.openings, note: special.note };

    if (date > schedule.knownUntil) return { kind: 'usual', openings: null };

    const season = schedule.seasons?.find(({ spans }) => spans.some((span) => holds(span, date))) ?? schedule;
    const isHoliday = season.holidayWeek && schedule.holidays.some((day) => date.endsWith(day));
    const week = isHoliday ? season.holidayWeek : season.week;
    return { kind: isHoliday ? 'holiday' : 'usual', openings: week?.[weekdayOf(date)] ?? null };
}

/** The openings that begin on a date, or null when that day is unknown. */
export const openingsOn = (schedule, date) => dayPlanOn(schedule, date).openings;

/**
 * When food is served: the kitchen's hours within the venue's. With no kitchen hours, and on a special
 * day, which the usual kitchen hours say nothing about, that is whenever the venue is open.
 */
export function kitchenOpeningsOn(schedule, date) {
    const { kind, openings } = dayPlanOn(schedule, date);
    if (!openings || !schedule.kitchen || kind === 'special') return openings;

    const nextDay = (openingsOn(schedule, addDays(date, 1)) ?? []).map((pair) => pair.map((at) => at + DAY_MINUTES));
    const open = openings.length > 0 ? mergeRanges([...openings, ...nextDay]) : [];
    return schedule.kitchen[weekdayOf(date)]
        .flatMap(([from, to]) => open.map(([start, end]) => [Math.max(from, start), Math.min(to, end)]))
        .filter(([from, to]) => from < to);
}

/** Whether one of a day's openings covers a minute counted from that day's midnight. */
export const covers = (openings, minute) => !!openings?.some(([open, close]) => open <= minute && minute < close);

/** True only when the venue is known to be open at a wall-clock time, 'YYYY-MM-DDTHH:mm'. */
export function isOpenAt(schedule, local) {
    const date = local.slice(0, 10);
    const minute = minuteOf(local.slice(11));
    return (
        covers(openingsOn(schedule, date), minute) ||
        covers(openingsOn(schedule, addDays(date, -1)), minute + DAY_MINUTES)
    );
}

/** Whether each of `days` days from a date has known hours. */
export const isKnownFrom = (schedule, from, days) =>
    Array.from({ length: days }, (_, day) => openingsOn(schedule, addDays(from, day))).every(Boolean);

/** Every opening that overlaps `days` days from a date, whole, with those that touch joined. */
export function intervalsFrom(schedule, from, days) {
    const ranges = [];
    const openEnds = new Set();
    for (let day = -1; day < days; day += 1) {
        const midnight = day * DAY_MINUTES;
        for (const [open, close, latest] of openingsOn(schedule, addDays(from, day)) ?? []) {
            if (midnight + close > 0) ranges.push([midnight + open, midnight + close]);
            if (latest) openEnds.add(midnight + close);
        }
    }
    return mergeRanges(ranges).map(([open, close]) => ({
        opensLocal: localAt(from, open),
        closesLocal: localAt(from, close),
        ...(openEnds.has(close) && { openEnded: true }),
    }));
}

/** [start, end) ranges of minutes from Monday 00:00 that cover every time at which the venue could be open. */
export function possibleWeekMinutes(schedule) {
    if (!schedule) return [];
    const weekdaysWithOpenings = [schedule, ...(schedule.seasons ?? [])]
        .flatMap(({ week, holidayWeek }) => [week, holidayWeek])
        .flatMap((week) => (week ?? []).map((openings, weekday) => [weekday, openings ?? []]))
        .concat((schedule.specialDays ?? []).map(({ date, openings }) => [weekdayOf(date), openings]));

    const ranges = weekdaysWithOpenings.flatMap(([weekday, openings]) =>
        openings.map(([open, close]) => [weekday * DAY_MINUTES + open, weekday * DAY_MINUTES + close]),
    );
    const intoMonday = ranges.filter(([, end]) => end > WEEK_MINUTES).map(([, end]) => [0, end - WEEK_MINUTES]);
    return mergeRanges([...ranges.map(([start, end]) => [start, Math.min(end, WEEK_MINUTES)]), ...intoMonday]);
}
