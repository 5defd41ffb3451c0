import { covers, dayPlanOn } from './schedule.js';
import { addDays, DAY_MINUTES, localAt, minuteOf } from './wallClock.js';

const DAYS_TO_NEXT_OPENING = 9;
const DAYS_TO_NEXT_SEASON = 380;

const inOpenEnd = (openings, minute) => !!openings?.some(([, close, latest]) => close <= minute && minute < latest);

function stateAt(eve, day, minute) {
    const lateMinute = minute + DAY_MINUTES;
    if (covers(day.openings, minute) || covers(eve.openings, lateMinute)) return { status: 'open' };
    if (inOpenEnd(day.openings, minute) || inOpenEnd(eve.openings, lateMinute)) {
        return { status: 'unknown', reason: 'open_end' };
    }
    if (!day.openings) return { status: 'unknown' };
    return day.kind === 'closure' ? { status: 'closed', reason: 'closure' } : { status: 'closed' };
}

/** The minutes of a day, from `first` on, at which the state can change. */
function turningPoints(eve, day, first) {
    const minutes = [...(day.openings ?? []).flat(), ...(eve.openings ?? []).flat().map((at) => at - DAY_MINUTES)];
    return [first, ...minutes.filter((at) => at > first && at < DAY_MINUTES).sort((a, b) => a - b)];
}

/**
 * The run of open, closed and unknown spells from a wall-clock time through `days` dates, as
 * [{ status, reason, endsLocal, lastClosedDate }]. The last spell's end is looked for further ahead,
 * and is null when there is none in sight.
 */
export function phasesFrom(schedule, local, days) {
    const isIrregular = schedule.closures?.length || schedule.specialDays?.length || schedule.seasons;
    const horizon = isIrregular ? DAYS_TO_NEXT_SEASON : DAYS_TO_NEXT_OPENING;
    const phases = [];
    let current;
    let date = local.slice(0, 10);
    let eve = dayPlanOn(schedule, addDays(date, -1));

    for (let index = 0; index < (current?.status === 'closed' ? horizon : days + 1); index += 1) {
        const day = dayPlanOn(schedule, date);
        for (const minute of turningPoints(eve, day, index === 0 ? minuteOf(local.slice(11)) : 0)) {
            const state = stateAt(eve, day, minute);
            if (state.status !== current?.status || state.reason !== current.reason) {
                if (current) current.endsLocal = localAt(date, minute);
                current = { ...state, endsLocal: null };
                phases.push(current);
                // One spell past the window is kept, since a label tells what comes next.
                if (index >= days && state.status !== 'closed') return phases;
            }
            if (state.reason === 'closure') current.lastClosedDate = day.lastDate;
        }
        eve = day;
        date = addDays(date, 1);
    }
    return phases;
}
