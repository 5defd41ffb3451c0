import { phasesFrom } from '@city-plans/rules/hours/phases.js';
import { addDays } from '@city-plans/rules/hours/wallClock.js';
import { LRUCache } from 'lru-cache';
import { merged } from '../../merged.js';
import { QUARTER_MS, toLocal, whenClockReaches } from '../../time/zone.js';

// Today and tomorrow: a cached label stays true for at least 24 hours, then stops claiming anything.
const DAYS_COVERED = 2;

// Lists ask about the same timetables again and again, and an answer holds until its first phase or day ends.
// As JSON it takes less than half the memory.
const answers = new LRUCache({ maxSize: 6_000_000, sizeCalculation: ({ json }, key) => key.length + json.length });

const text = { type: 'string' };
const textOrNull = { type: ['string', 'null'] };
const status = { type: 'string', enum: ['open', 'closed', 'unknown'] };
const listOf = (properties) => ({ type: 'array', items: { type: 'object', properties } });

export const openStateShape = {
    type: 'object',
    properties: {
        status,
        opensAt: textOrNull,
        opensLocal: textOrNull,
        closesAt: textOrNull,
        closesLocal: textOrNull,
        phases: listOf({ status, reason: text, endsAt: textOrNull, endsLocal: textOrNull, lastClosedDate: text }),
        days: listOf({ date: text, endsAt: text }),
    },
};

/**
 * Whether a venue is open at an instant, with its next change. `phases` (the spells to come) and `days`
 * (the venue's dates) end at instants, so the app keeps its label true with no knowledge of time zones.
 */
export function openStateOf(schedule, zone, now) {
    if (!schedule) return { status: 'unknown', phases: [], days: [] };

    const nowMs = new Date(now).getTime();
    const key = zone + JSON.stringify(schedule);
    const known = answers.get(key);
    if (known && known.from <= nowMs && nowMs < known.until) return JSON.parse(known.json);

    const state = workOut(schedule, zone, nowMs);
    const ends = [state.phases[0].endsAt, state.days[0].endsAt].filter(Boolean).map(Date.parse);
    // Across a clock change the same wall clock means different instants, so no answer is kept for long.
    const until = Math.min(...ends, nowMs - (nowMs % QUARTER_MS) + QUARTER_MS);
    answers.set(key, { json: JSON.stringify(state), from: nowMs, until });
    return state;
}

function workOut(schedule, zone, nowMs) {
    const local = toLocal(nowMs, zone);
    const instantOf = (wall) => wall && whenClockReaches(wall, zone, nowMs).toISOString();

    const phases = phasesFrom(schedule, local, DAYS_COVERED).map((phase) =>
        merged(phase, { endsAt: instantOf(phase.endsLocal) }),
    );
    const days = Array.from({ length: DAYS_COVERED }, (_, index) => {
        const date = addDays(local.slice(0, 10), index);
        return { date, endsAt: instantOf(`${addDays(date, 1)}T00:00`) };
    });
    return { status: phases[0].status, ...nextChange(phases), phases, days };
}

function nextChange(phases) {
    const [current, next] = phases;
    if (current.status === 'open') {
        return next?.status === 'closed' ? { closesAt: current.endsAt, closesLocal: current.endsLocal } : {};
    }
    const lastShut = phases[phases.findIndex((phase) => phase.status === 'open') - 1];
    return lastShut ? { opensAt: lastShut.endsAt, opensLocal: lastShut.endsLocal } : {};
}
