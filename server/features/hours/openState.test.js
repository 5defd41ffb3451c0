import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@city-plans/rules/constants.js';
import { openLabelAt } from '@city-plans/rules/hours/label.js';
import { isOpenAt, possibleWeekMinutes, scheduleFromHours } from '@city-plans/rules/hours/schedule.js';
import { addDays, DAY_MINUTES, mergeRanges, minuteOf, weekdayOf, WEEKDAYS } from '@city-plans/rules/hours/wallClock.js';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { toInstant, toLocal, toLocalDate } from '../../time/zone.js';
import { openStateOf } from './openState.js';

const MADRID = 'Europe/Madrid';
const RUNS = { seed: 3, numRuns: 500 };

const daily = (pairs) => scheduleFromHours(Object.fromEntries(WEEKDAYS.map((day) => [day, pairs])));
const labelAt = (schedule, now, zone = MADRID) => openLabelAt(openStateOf(schedule, zone, now), +new Date(now)).text;
const labelInMadrid = (schedule, local) => labelAt(schedule, toInstant(local, MADRID));

test('a bar open Friday 20:00–03:00 is open early on Saturday, not early on Friday', () => {
    const bar = scheduleFromHours({ fri: ['20:00', '03:00'] });
    assert.equal(labelInMadrid(bar, '2027-01-16T01:00'), 'Open · closes 03:00');
    assert.equal(labelInMadrid(bar, '2027-01-16T02:35'), 'Closes in 25 min');
    assert.equal(labelInMadrid(bar, '2027-01-16T03:00'), 'Closed · opens Fri 20:00');
    assert.equal(labelInMadrid(bar, '2027-01-15T01:00'), 'Closed · opens 20:00');
});

test("the label is in the venue's zone", () => {
    assert.equal(labelAt(daily(['09:00', '17:00']), '2027-01-11T20:00Z', 'America/Mexico_City'), 'Open · closes 17:00');
});

test('around the clock, unknown, a closure and a far reopening each have their words', () => {
    const always = daily(['00:00', '00:00']);
    const closures = [{ from: '2027-01-12', to: '2027-02-03' }];
    assert.equal(labelInMadrid(always, '2027-01-11T23:50'), 'Open 24 hours');
    assert.equal(labelInMadrid(null, '2027-01-11T12:00'), 'Hours unknown');
    assert.equal(labelInMadrid({ ...always, closures }, '2027-01-20T12:00'), 'Temporarily closed until 3 Feb');
    assert.equal(labelInMadrid({ week: null, closures }, '2027-01-20T12:00'), 'Temporarily closed until 3 Feb');
    assert.equal(labelInMadrid({ ...daily(['09:00', '17:00']), closures }, '2027-01-11T18:00'), 'Closed · opens 4 Feb');
});

test('the minutes left are real minutes across both clock changes', () => {
    assert.equal(labelAt(daily(['20:00', '03:00']), '2027-03-28T00:40Z'), 'Closes in 20 min');
    assert.equal(labelAt(daily(['20:00', '02:30']), '2027-03-28T00:40Z'), 'Closes in 20 min');
    assert.equal(labelAt(daily(['20:00', '03:00']), '2027-10-31T00:40Z'), 'Open · closes 03:00');
    assert.equal(labelAt(daily(['20:00', '03:00']), '2027-10-31T01:40Z'), 'Closes in 20 min');
    assert.equal(toInstant('2027-03-28T02:30', MADRID), null);
});

test('a cached state stops claiming anything once it has run out', () => {
    const now = Date.parse('2027-01-11T12:00Z');
    const cached = openStateOf(daily(['00:00', '00:00']), MADRID, now);
    assert.equal(openLabelAt(cached, now + 3 * DAY_MS).tone, 'unknown');
});

const opening = fc
    .tuple(fc.integer({ min: 0, max: 47 }), fc.integer({ min: 1, max: 48 }))
    .map(([start, length]) => [start * 30, start * 30 + length * 30]);
const day = fc.array(opening, { maxLength: 2 }).map(mergeRanges);
const schedules = fc.record({ week: fc.array(day, { minLength: 7, maxLength: 7 }), special: day, shut: fc.nat(9) });
const zones = fc.constantFrom(MADRID, 'America/Santiago', 'Asia/Kathmandu', 'Australia/Lord_Howe');
const minutesFrom = (date, days) => fc.nat(days * DAY_MINUTES).map((minute) => Date.parse(date) + minute * MINUTE_MS);

const withExceptions = ({ week, special, shut }, date) => ({
    week,
    specialDays: [{ date: addDays(date, 1), openings: special }],
    closures: [{ from: addDays(date, shut), to: addDays(date, shut + 2) }],
});

test('zones agree with luxon, and a wall clock leads back to itself', () => {
    const check = (zone, now) => {
        const local = toLocal(now, zone);
        assert.equal(local, DateTime.fromMillis(now, { zone }).toISO().slice(0, 16));
        assert.equal(toLocal(toInstant(local, zone), zone), local);
    };
    fc.assert(fc.property(zones, minutesFrom('2027-03-26', 12), check), RUNS);
});

test('the label, the filter and its prefilter agree at every moment', () => {
    const check = (parts, zone, now) => {
        const local = toLocal(now, zone);
        const schedule = withExceptions(parts, toLocalDate(now - DAY_MS, zone));
        const isOpen = isOpenAt(schedule, local);
        const minute = weekdayOf(local.slice(0, 10)) * DAY_MINUTES + minuteOf(local.slice(11));
        assert.equal(openStateOf(schedule, zone, now).status === 'open', isOpen);
        assert.ok(!isOpen || possibleWeekMinutes(schedule).some(([from, to]) => from <= minute && minute < to));
    };
    fc.assert(fc.property(schedules, zones, minutesFrom('2027-03-26', 12), check), RUNS);
});

test('for a day after it was cached, a label reads as a fresh one would', () => {
    const check = (parts, zone, then, minutesLater) => {
        const schedule = withExceptions(parts, toLocalDate(then, zone));
        const now = then + minutesLater * MINUTE_MS;
        assert.equal(openLabelAt(openStateOf(schedule, zone, then), now).text, labelAt(schedule, now, zone));
    };
    fc.assert(fc.property(schedules, zones, minutesFrom('2027-01-11', 7), fc.nat(DAY_MINUTES), check), RUNS);
});
