import { addDays } from '@city-plans/rules/hours/wallClock.js';
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import { evaluatorFor, parseRules, weekUnder } from './osmRules.js';

const MAX_TEXT_LENGTH = 500;
const YEARS_AHEAD = 10;
const LEAP_YEAR = 2028;
const MOVES_BETWEEN_YEARS = /\d{4}|easter|week|PH|SH|\[/;

const datesBySelector = new LRUCache({ max: 500 });
const schedules = new LRUCache({ max: 20_000 });
const countriesWithNoCalendar = new Set();

/** The dates, within a run of years, that a selector such as "Jun-Aug" or "PH" picks. */
function datesPickedBy(selector, country, firstYear, lastYear) {
    const key = [selector, country, firstYear, lastYear].join('|');
    if (!datesBySelector.has(key)) {
        // The evaluator works in the process's zone, so its answers are read back in that zone too.
        const range = [new Date(firstYear, 0, 1), new Date(lastYear + 1, 0, 1)];
        const dates = evaluatorFor(`${selector} open`, country)
            .getOpenIntervals(...range)
            .map((interval) => interval.slice(0, 2).map((edge) => DateTime.fromJSDate(edge).toISODate()))
            .flatMap(([first, end]) => datesFrom(first, end));
        datesBySelector.set(key, new Set(dates));
    }
    return datesBySelector.get(key);
}

function datesFrom(first, end) {
    const dates = [];
    for (let date = first; date < end; date = addDays(date, 1)) dates.push(date);
    return dates;
}

const LEAP_YEAR_DAYS = datesFrom(`${LEAP_YEAR}-01-01`, `${LEAP_YEAR + 1}-01-01`).map((date) => date.slice(5));

/** A country's national holidays: 'MM-DD' for the fixed ones, dates for those that move. */
function holidaysOf(country, [firstYear, lastYear]) {
    if (countriesWithNoCalendar.has(country)) return [];
    try {
        const dates = [...datesPickedBy('PH', country, firstYear, lastYear)];
        const isFixed = (date) => dates.filter((other) => other.endsWith(date.slice(4))).length > lastYear - firstYear;
        return [...new Set(dates.map((date) => (isFixed(date) ? date.slice(5) : date)))];
    } catch {
        // Remembered because the library prints a complaint each time. `mayDifferOnHolidays` still warns.
        countriesWithNoCalendar.add(country);
        return [];
    }
}

/** Groups days by the calendar selectors that hold on them, as [{ selectors, spans }]. */
function groupDays(days, selectorsOn, dayAfter) {
    const groups = new Map();
    for (const day of days) {
        const selectors = selectorsOn(day);
        if (selectors.length === 0) continue;
        const key = selectors.join('|');
        if (!groups.has(key)) groups.set(key, { selectors, spans: [] });
        const { spans } = groups.get(key);
        if (spans.length > 0 && dayAfter(spans.at(-1)[1]) === day) spans.at(-1)[1] = day;
        else spans.push([day, day]);
    }
    return [...groups.values()];
}

/** Selectors that repeat each year are kept as days of the year; those that move are worked out date by date. */
function calendarOf(rules, country, years) {
    const selectors = [...new Set(rules.flatMap((rule) => rule.calendar))];
    if (selectors.length === 0) return { groups: [] };

    const moving = selectors.filter((selector) => MOVES_BETWEEN_YEARS.test(selector));
    const yearly = selectors.filter((selector) => !moving.includes(selector));
    const yearlyOn = (day) =>
        yearly.filter((selector) => datesPickedBy(selector, country, LEAP_YEAR, LEAP_YEAR).has(`${LEAP_YEAR}-${day}`));
    const selectorsOn = (date) => [
        ...moving.filter((selector) => datesPickedBy(selector, country, ...years).has(date)),
        ...yearlyOn(date.slice(5)),
    ];
    const movingDates = new Set(moving.flatMap((selector) => [...datesPickedBy(selector, country, ...years)]));

    return {
        knownUntil: moving.length > 0 ? `${years[1]}-12-31` : undefined,
        groups: [
            ...groupDays([...movingDates].sort(), selectorsOn, (date) => addDays(date, 1)),
            ...groupDays(LEAP_YEAR_DAYS, yearlyOn, (day) => LEAP_YEAR_DAYS[LEAP_YEAR_DAYS.indexOf(day) + 1]),
        ],
    };
}

function weeksUnder(rules, selectors) {
    const holds = (selector) => selectors.includes(selector);
    const [week, holidayWeek] = [false, true].map((isHoliday) => weekUnder(rules, { holds, isHoliday }));
    return JSON.stringify(week) === JSON.stringify(holidayWeek) ? { week } : { week, holidayWeek };
}

const isVagueAboutHolidays = (rule) => rule.openings.length === 0 && rule.days.some((days) => days.onHolidays);

function buildSchedule(text, country, years) {
    const allRules = parseRules(text);
    if (allRules.some((rule) => rule.isFallback && rule.openings.length > 0)) return null;

    const rules = allRules.filter((rule) => !rule.isFallback);
    const { groups, knownUntil } = calendarOf(rules, country, years);
    const usual = weeksUnder(rules, []);
    const seasons = groups.map(({ selectors, spans }) => ({ spans, ...weeksUnder(rules, selectors) }));

    // "Su off" alone gives no hours, and must not read as closed for ever.
    const everyWeek = [usual, ...seasons].flatMap(({ week, holidayWeek = [] }) => [week, holidayWeek]);
    if (!everyWeek.flat().some((openings) => openings?.length > 0)) return null;

    const note = [...new Set(allRules.map((rule) => rule.comment).filter(Boolean))].join('; ');
    const hasHolidayHours = [usual, ...seasons].some((weeks) => weeks.holidayWeek);
    return {
        ...usual,
        ...(seasons.length > 0 && { seasons }),
        ...(hasHolidayHours && { holidays: holidaysOf(country, years) }),
        // Only national holidays are known here, never a region's or a town's.
        ...((hasHolidayHours || rules.some(isVagueAboutHolidays)) && { mayDifferOnHolidays: true }),
        ...(knownUntil && { knownUntil }),
        ...(note && { note }),
    };
}

/** An OpenStreetMap `opening_hours` text as a schedule, or null when it gives no hours that can be trusted. */
export function readOsmHours(text, city, now) {
    if (typeof text !== 'string' || text.length > MAX_TEXT_LENGTH) return null;

    const year = new Date(now).getUTCFullYear();
    const key = [city.country, year, text].join('|');
    if (!schedules.has(key)) {
        try {
            schedules.set(key, { schedule: buildSchedule(text, city.country, [year - 1, year + YEARS_AHEAD]) });
        } catch {
            // Mappers write free text here too; the parser throws on whatever is not the syntax.
            schedules.set(key, { schedule: null });
        }
    }
    return schedules.get(key).schedule;
}
