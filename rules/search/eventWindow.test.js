import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventWindow } from './eventWindow.js';

test('tonight lasts until dawn, and in the small hours is still the night under way', () => {
    const fridayNight = { from: '2027-01-15T17:00', to: '2027-01-16T06:00' };
    for (const now of ['2027-01-15T09:00', '2027-01-16T01:30']) {
        assert.deepEqual(eventWindow({ when: 'tonight' }, now), fridayNight);
    }
});

test('this weekend is the coming one until its last night is over', () => {
    const weekend = { from: '2027-01-15T17:00', to: '2027-01-18T06:00' };
    for (const now of ['2027-01-11T09:00', '2027-01-17T22:00', '2027-01-18T01:00']) {
        assert.deepEqual(eventWindow({ when: 'weekend' }, now), weekend);
    }
    assert.equal(eventWindow({}, '2027-01-11T09:00'), null);
});
