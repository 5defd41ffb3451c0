import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findCity } from '@city-plans/rules/cities/index.js';
import { openLabelAt } from '@city-plans/rules/hours/label.js';
import { isOpenAt, openingsOn } from '@city-plans/rules/hours/schedule.js';
import { timeOf } from '@city-plans/rules/hours/wallClock.js';
import { describeOpenings } from '@city-plans/rules/hours/weekView.js';
import fc from 'fast-check';
import { openStateOf } from './openState.js';
import { readOsmHours } from './osmHours.js';
import { evaluatorFor } from './osmRules.js';

const read = (text, cityId = 'madrid') => readOsmHours(text, findCity(cityId), '2027-01-11');
const hoursOn = (text, date) => describeOpenings(openingsOn(read(text), date)).join(', ');

test('a later rule does not cut the night before at midnight', () => {
    assert.equal(isOpenAt(read('Mo-Th 09:00-02:00; Fr 09:00-03:00'), '2027-01-15T01:00'), true);
});

test('seasons and fixed holidays hold in every later year', () => {
    const text = '10:00-18:00; Jun-Aug 10:00-22:00; Dec 20-Jan 7 off; PH 11:00-14:00';
    assert.equal(hoursOn(text, '2050-07-04'), '10:00–22:00');
    assert.equal(hoursOn(text, '2050-01-03'), 'Closed');
    assert.equal(hoursOn(text, '2050-10-12'), '11:00–14:00');
    assert.equal(read(text).mayDifferOnHolidays, true);
});

test('days that move are worked out for years ahead, and unknown after that', () => {
    assert.equal(hoursOn('10:00-18:00; PH off', '2031-04-11'), 'Closed');
    assert.equal(hoursOn('Mo-Sa 10:00-18:00; Su[1] 12:00-17:00', '2030-06-02'), '12:00–17:00');
    assert.equal(hoursOn('Mo-Sa 10:00-18:00; Su[1] 12:00-17:00', '2030-06-09'), 'Closed');
    assert.equal(hoursOn('Mo-Sa 10:00-18:00; Su[1] 12:00-17:00', '2050-06-05'), 'Unknown');
});

test('a country with no holiday calendar keeps its hours, with a warning', () => {
    const schedule = read('Mo-Fr 09:00-17:00; PH off', 'kabul');
    assert.equal(isOpenAt(schedule, '2027-01-11T10:00'), true);
    assert.equal(schedule.mayDifferOnHolidays, true);
});

test('an open end is neither open nor closed for sure', () => {
    const labelAt = (now) => openLabelAt(openStateOf(read('18:00+'), 'UTC', now), Date.parse(now)).text;
    assert.equal(hoursOn('18:00+', '2027-01-11'), 'From 18:00');
    assert.equal(labelAt('2027-01-11T15:00Z'), 'Closed · opens 18:00');
    assert.equal(labelAt('2027-01-11T18:30Z'), 'Open · closing time varies');
    assert.equal(labelAt('2027-01-11T23:00Z'), 'May be open · closing time varies');
});

test('text that gives no hours is unknown, never a guess', () => {
    for (const text of ['Mo-Sa', 'Su off', '"by appointment"', 'sunrise-sunset', 'ask inside', '', undefined]) {
        assert.equal(read(text), null, text);
    }
    fc.assert(
        fc.property(fc.string(), (text) => void read(text)),
        { seed: 3 },
    );
});

test('daytime rules mean what the reference evaluator says they do', () => {
    const days = fc.constantFrom('', 'Mo-Fr', 'Sa,Su', 'We', 'Fr-Mo', 'Jan', 'Nov-Feb Th', 'PH', 'Su,PH', 'week 02');
    const times = fc
        .tuple(fc.integer({ min: 6, max: 14 }), fc.integer({ min: 1, max: 9 }))
        .map(([open, length]) => `${timeOf(open * 60)}-${timeOf((open + length) * 60)}`);
    const rule = fc.tuple(days, times, fc.constantFrom('', '', ' off')).map(([on, at, off]) => `${on} ${at}${off}`);
    const moments = fc.tuple(fc.integer({ min: 1, max: 17 }), fc.integer({ min: 6, max: 23 }));

    const check = (rules, [day, hour]) => {
        const text = rules.join('; ');
        const local = `2027-01-${String(day).padStart(2, '0')}T${timeOf(hour * 60)}`;
        assert.equal(isOpenAt(read(text), local), evaluatorFor(text, 'ES').getState(new Date(local)), text);
    };
    fc.assert(fc.property(fc.array(rule, { minLength: 1, maxLength: 4 }), moments, check), { seed: 3, numRuns: 200 });
});
