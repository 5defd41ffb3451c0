import { dayAndMonth, shortWeekday } from './label.js';
import { dayPlanOn, kitchenOpeningsOn, OPEN_END_SURE_MINUTES } from './schedule.js';
import { addDays, DAY_MINUTES, mergeRanges, timeOf, WEEKDAY_NAMES, weekdayOf } from './wallClock.js';

const FLAGS = { special: 'special hours', holiday: 'public holiday', closure: 'temporarily' };

/** A day's openings as lines of text: ['13:00–16:00', '20:00–23:30'], ['Closed'], ['Open 24 hours']. */
export function describeOpenings(openings, formatTime = (time) => time) {
    if (!openings) return ['Unknown'];
    if (openings.length === 0) return ['Closed'];
    const [[first, last]] = mergeRanges(openings);
    if (first === 0 && last >= DAY_MINUTES) return ['Open 24 hours'];

    return openings.map(([open, close, latest], index) => {
        const opens = formatTime(timeOf(open));
        if (!latest) return `${opens}–${formatTime(timeOf(close))}`;
        if (close - open > OPEN_END_SURE_MINUTES) return `${opens}–${formatTime(timeOf(close))} or later`;
        return `${index === 0 ? 'From' : 'from'} ${opens}`;
    });
}

function rowFor(schedule, date, formatTime) {
    const { kind, openings, note } = dayPlanOn(schedule, date);
    const times = describeOpenings(openings, formatTime);
    const kitchen = describeOpenings(kitchenOpeningsOn(schedule, date), formatTime);
    return {
        times,
        kitchen: kitchen.join() === times.join() ? null : kitchen,
        flag: kind === 'special' && openings.length === 0 ? 'this day only' : (FLAGS[kind] ?? null),
        note: note ?? null,
    };
}

function nameOf(dates, today) {
    if (dates[0] === today) return 'Today';
    if (dates.length === 1) return WEEKDAY_NAMES[weekdayOf(dates[0])];
    return `${shortWeekday(dates[0])} – ${shortWeekday(dates[dates.length - 1])}`;
}

/** Seven days from today, as rows { dates, name, times, kitchen, flag, note }. Equal days after today are joined. */
export function weekView(schedule, today, formatTime) {
    const rows = [];
    for (let index = 0; index < 7; index += 1) {
        const date = addDays(today, index);
        const row = rowFor(schedule, date, formatTime);
        const previous = rows[rows.length - 1];
        if (index > 1 && JSON.stringify(previous.row) === JSON.stringify(row)) previous.dates.push(date);
        else rows.push({ dates: [date], row });
    }
    return rows.map(({ dates, row }) => ({ dates, name: nameOf(dates, today), ...row }));
}

/** Special days and closures that end on or after a date, soonest first, as { from, to, openings, note, kind }. */
export function exceptionsFrom(schedule, date) {
    const specialDays = (schedule?.specialDays ?? []).map(({ date: day, ...rest }) => ({
        kind: 'special',
        from: day,
        to: day,
        ...rest,
    }));
    const closures = (schedule?.closures ?? []).map((closure) => ({ kind: 'closure', openings: [], ...closure }));
    return [...specialDays, ...closures].filter(({ to }) => to >= date).sort((a, b) => a.from.localeCompare(b.from));
}

/** "Fri 8 Jan", "8 – 12 Jan" or "28 Jan – 3 Feb". */
export function nameDates(from, to) {
    if (from === to) return `${shortWeekday(from)} ${dayAndMonth(from)}`;
    return `${from.slice(0, 7) === to.slice(0, 7) ? Number(from.slice(8)) : dayAndMonth(from)} – ${dayAndMonth(to)}`;
}
