import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR_MS, MINUTE_MS } from '../constants.js';
import { isOpenAt, scheduleFromHours, weekFromHours } from '../hours/schedule.js';
import { addDays, localAt, timeOf, WEEKDAYS } from '../hours/wallClock.js';
import { eveningOfSlot, groupBySitting, slotMinutesOn } from './slots.js';
import { stageAt } from './status.js';
import { reseat, stayFrom, withMoreTables } from './tables.js';

const RUNS = { seed: 4, numRuns: 300 };
const MONDAY = '2027-01-11';
const timesOn = (schedule, evening, last = 30) => slotMinutesOn(schedule, evening, last).map(timeOf).join(' ');

test('slots fall on the half hour, whenever the doors open', () => {
    assert.equal(timesOn(scheduleFromHours({ mon: ['19:45', '21:45'] }), MONDAY), '20:00 20:30 21:00');
});

test('the last slot follows the kitchen', () => {
    const schedule = {
        ...scheduleFromHours({ mon: ['20:00', '02:00'] }),
        kitchen: weekFromHours({ mon: ['20:00', '22:00'] }),
    };
    assert.equal(timesOn(schedule, MONDAY), '20:00 20:30 21:00 21:30');
});

test('a place that never closes has no last slot', () => {
    const schedule = scheduleFromHours(Object.fromEntries(WEEKDAYS.map((day) => [day, ['00:00', '00:00']])));
    assert.equal(slotMinutesOn(schedule, MONDAY, 120).length, 48);
});

test('under any hours, a slot is open, and belongs to exactly one evening', () => {
    const quarter = fc.integer({ min: 0, max: 95 }).map((count) => timeOf(count * 15));
    const day = fc.array(fc.tuple(quarter, quarter), { maxLength: 2 });
    const hours = fc.record(Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, day])));
    const holds = (week, last) => {
        const schedule = scheduleFromHours(week);
        const seen = new Set();
        for (const evening of [0, 1, 2].map((days) => addDays(MONDAY, days))) {
            for (const local of slotMinutesOn(schedule, evening, last).map((minute) => localAt(evening, minute))) {
                const [date, time] = local.split('T');
                assert.ok(isOpenAt(schedule, local) && !seen.has(local), local);
                assert.equal(eveningOfSlot(schedule, { date, time }, last), evening);
                seen.add(local);
            }
        }
    };
    fc.assert(fc.property(hours, fc.constantFrom(0, 30, 90), holds), { ...RUNS, numRuns: 60 });
});

test('slots are headed by meal at a restaurant, and by part of the day elsewhere', () => {
    const slots = [
        ...['09:00', '14:00', '21:00'].map((time) => ({ date: MONDAY, time })),
        { date: '2027-01-12', time: '00:30' },
    ];
    const titles = (category) => groupBySitting(slots, MONDAY, category).map(({ title }) => title);
    assert.deepEqual(titles('restaurant'), ['Breakfast', 'Lunch', 'Dinner', 'After midnight']);
    assert.deepEqual(titles('bar'), ['Morning', 'Afternoon', 'Evening', 'After midnight']);
});

test('reseating never puts two parties at one table, or a party at a table too small', () => {
    const sizes = fc.array(fc.integer({ min: 1, max: 6 }), { maxLength: 4 });
    const parties = fc.array(fc.tuple(fc.nat(8), fc.integer({ min: 1, max: 6 })), { maxLength: 12 });
    const holds = (maxima, wanted) => {
        const tables = maxima.map((maxSeats, index) => ({ id: `t${index}`, minSeats: 1, maxSeats }));
        const stays = wanted.map(([slot, partySize]) => stayFrom(slot * 30 * MINUTE_MS, partySize, 90));
        const seated = reseat(tables, stays).filter(({ tableId }) => tableId);
        for (const stay of seated) {
            assert.ok(stay.partySize <= tables.find(({ id }) => id === stay.tableId).maxSeats);
            const sharing = seated.filter((other) => other.tableId === stay.tableId);
            assert.equal(sharing.filter((other) => other.start < stay.end && stay.start < other.end).length, 1);
        }
    };
    fc.assert(fc.property(sizes, parties, holds), RUNS);
});

test('new tables take the lowest free numbers', () => {
    const tables = withMoreTables([{ name: '2' }, { name: 'Window' }], 2, { minSeats: 1, maxSeats: 2 });
    assert.deepEqual(
        tables.map(({ name }) => name),
        ['2', 'Window', '1', '3'],
    );
});

test('a request reads as awaiting after 24 hours, and as declined from its start', () => {
    const asked = Date.parse('2027-01-11T11:00:00Z');
    const after = (hours) => new Date(asked + hours * HOUR_MS).toISOString();
    const request = { status: 'requested', answerDueAt: after(24), startsAt: after(48), endsAt: after(50) };
    const stages = [23.9, 24, 48].map((hours) => stageAt(request, asked + hours * HOUR_MS));
    assert.deepEqual(stages, ['requested', 'awaiting', 'declined']);
});
