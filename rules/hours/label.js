import dayjs from 'dayjs';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants.js';
import { addDays, daysBetween, WEEKDAY_NAMES, weekdayOf } from './wallClock.js';

const label = (tone, headline, detail = null) => ({
    tone,
    headline,
    detail,
    text: detail ? `${headline} · ${detail}` : headline,
});

export const shortWeekday = (date) => WEEKDAY_NAMES[weekdayOf(date)].slice(0, 3);

/** '2027-02-03' is '3 Feb'. Noon keeps the date clear of any clock change on the phone. */
export const dayAndMonth = (date) => dayjs(`${date}T12:00`).format('D MMM');

/** The date at the venue. Past the days that `openState` lists, it is counted on in whole days. */
export function venueDateAt({ days }, nowMs) {
    const today = days.find((day) => nowMs < Date.parse(day.endsAt));
    if (today || days.length === 0) return today?.date ?? null;
    const last = days[days.length - 1];
    return addDays(last.date, 1 + Math.floor((nowMs - Date.parse(last.endsAt)) / DAY_MS));
}

function whileOpen([phase, next], { nowMs, formatTime }) {
    const msLeft = phase.endsAt ? Date.parse(phase.endsAt) - nowMs : Infinity;
    if (msLeft > DAY_MS) return label('open', 'Open 24 hours');
    if (next.status === 'unknown') return label('open', 'Open', 'closing time varies');
    if (msLeft < HOUR_MS) return label('soon', `Closes in ${Math.ceil(msLeft / MINUTE_MS)} min`);
    return label('open', 'Open', `closes ${formatTime(phase.endsLocal.slice(11))}`);
}

function whileClosed(phases, { today, formatTime }) {
    const [{ lastClosedDate }] = phases;
    if (lastClosedDate) return label('closed', `Temporarily closed until ${dayAndMonth(lastClosedDate)}`);

    const reopening = phases.findIndex((phase) => phase.status !== 'closed');
    if (phases[reopening]?.status !== 'open') return label('closed', 'Closed');

    const [date, time] = phases[reopening - 1].endsLocal.split('T');
    const daysAway = daysBetween(today, date);
    if (daysAway > 6) return label('closed', 'Closed', `opens ${dayAndMonth(date)}`);
    return label('closed', 'Closed', `opens ${daysAway > 0 ? `${shortWeekday(date)} ` : ''}${formatTime(time)}`);
}

/**
 * The open-now label at any moment after the server worked out `openState`: { tone, headline, detail, text }.
 * `formatTime` turns 'HH:mm' into the phone's own way of writing it.
 */
export function openLabelAt(openState, nowMs, formatTime = (time) => time) {
    if (!openState?.phases?.length) return label('unknown', 'Hours unknown');
    if (nowMs >= Date.parse(openState.days[openState.days.length - 1].endsAt)) {
        return label('unknown', 'Refresh for hours');
    }

    const phases = openState.phases.filter((phase) => !phase.endsAt || nowMs < Date.parse(phase.endsAt));
    const moment = { nowMs, today: venueDateAt(openState, nowMs), formatTime };
    if (phases[0].status === 'open') return whileOpen(phases, moment);
    if (phases[0].status === 'closed') return whileClosed(phases, moment);
    return phases[0].reason === 'open_end'
        ? label('unknown', 'May be open', 'closing time varies')
        : label('unknown', 'Hours unknown today');
}
