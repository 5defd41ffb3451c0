import assert from 'node:assert/strict';
import { test } from 'node:test';
import { object } from 'yup';
import { intervalsFrom, isOpenAt, kitchenOpeningsOn, scheduleFromHours, weekFromHours } from './schedule.js';
import { weeklyHours } from './schemas.js';
import { weekView } from './weekView.js';

const SPLIT = [
    ['13:00', '16:00'],
    ['20:00', '23:30'],
];

const problemsWith = (hours) =>
    object({ hours: weeklyHours() })
        .validate({ hours }, { abortEarly: false, stripUnknown: true })
        .then(
            () => [],
            (error) => error.errors,
        );

test('the single pair of the spec means the same as a list of one', async () => {
    assert.deepEqual(await weeklyHours().validate({ fri: ['09:00', '17:00'] }), { fri: [['09:00', '17:00']] });
});

test('overlaps are named, within a day and across the end of the week', async () => {
    assert.deepEqual(await problemsWith({ mon: [SPLIT[0], ['15:00', '18:00']] }), [
        'Monday 13:00–16:00 overlaps 15:00–18:00.',
    ]);
    assert.deepEqual(await problemsWith({ sun: ['20:00', '03:00'], mon: ['02:00', '05:00'] }), [
        'Monday 02:00–05:00 overlaps Sunday 20:00–03:00.',
    ]);
    assert.deepEqual(await problemsWith({ sun: ['20:00', '03:00'], mon: ['03:00', '24:00'] }), []);
});

test('a misspelt day or a broken time is refused rather than read as closed', async () => {
    for (const hours of [{ friday: SPLIT }, { fri: [['9', '17']] }, { fri: [['09:00']] }, { fri: [null] }, []]) {
        assert.notDeepEqual(await problemsWith(hours), [], JSON.stringify(hours));
    }
});

test('a night belongs to the day it began, so closing Saturday keeps Friday whole', () => {
    const schedule = {
        ...scheduleFromHours({ fri: ['20:00', '03:00'], sat: ['20:00', '03:00'] }),
        specialDays: [{ date: '2027-01-16', openings: [] }],
    };
    assert.equal(isOpenAt(schedule, '2027-01-16T02:59'), true);
    assert.equal(isOpenAt(schedule, '2027-01-17T01:00'), false);
    assert.deepEqual(intervalsFrom(schedule, '2027-01-16', 2), [
        { opensLocal: '2027-01-15T20:00', closesLocal: '2027-01-16T03:00' },
    ]);
});

test('the kitchen never serves while the venue is shut', () => {
    const schedule = { ...scheduleFromHours({ mon: SPLIT }), kitchen: weekFromHours({ mon: ['12:00', '22:00'] }) };
    assert.deepEqual(kitchenOpeningsOn(schedule, '2027-01-11'), [
        [780, 960],
        [1200, 1320],
    ]);
});

test('the week starts from today, joins equal days and flags special ones', () => {
    const schedule = {
        ...scheduleFromHours({ wed: SPLIT, thu: SPLIT, fri: ['00:00', '00:00'], sat: ['00:00', '24:00'] }),
        specialDays: [{ date: '2027-01-17', openings: [[780, 1020]], note: 'Street party' }],
    };
    const rows = weekView(schedule, '2027-01-13').map((row) => [row.name, row.times.join(', '), row.flag, row.note]);
    assert.deepEqual(rows, [
        ['Today', '13:00–16:00, 20:00–23:30', null, null],
        ['Thursday', '13:00–16:00, 20:00–23:30', null, null],
        ['Fri – Sat', 'Open 24 hours', null, null],
        ['Sunday', '13:00–17:00', 'special hours', 'Street party'],
        ['Mon – Tue', 'Closed', null, null],
    ]);
});
