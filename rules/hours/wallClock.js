import { DAY_MS, MINUTE_MS } from '../constants.js';

// A wall clock has no zone, so it is counted as if it were UTC: every day has 1,440 minutes.

export const DAY_MINUTES = 1440;
export const WEEK_MINUTES = 7 * DAY_MINUTES;
export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

const twoDigits = (number) => String(number).padStart(2, '0');

/** 0 for Monday to 6 for Sunday. */
export const weekdayOf = (date) => (new Date(date).getUTCDay() + 6) % 7;

export const addDays = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** '21:30' is 1290. */
export const minuteOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** 1290 is '21:30', and 1530, on the next day, is '01:30'. */
export const timeOf = (minute) => `${twoDigits(Math.floor(minute / 60) % 24)}:${twoDigits(minute % 60)}`;

/** The wall clock, 'YYYY-MM-DDTHH:mm', so many minutes after a date's midnight. */
export const localAt = (date, minute) => new Date(Date.parse(date) + minute * MINUTE_MS).toISOString().slice(0, 16);

/** Sorts [start, end] ranges and joins those that touch or overlap. */
export function mergeRanges(ranges) {
    const merged = [];
    for (const [start, end] of [...ranges].sort((a, b) => a[0] - b[0])) {
        const last = merged[merged.length - 1];
        if (last && start <= last[1]) last[1] = Math.max(last[1], end);
        else merged.push([start, end]);
    }
    return merged;
}
