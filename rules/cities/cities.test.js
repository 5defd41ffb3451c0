import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceKm, formatDistance } from '../geo.js';
import { isCurrency } from '../money.js';
import { CITIES, findCity, nearestCity } from './index.js';

test('every city has its own id, a zone and a currency', () => {
    assert.equal(new Set(CITIES.map(({ id }) => id)).size, CITIES.length);
    for (const { id, zone, currency } of CITIES) {
        assert.match(id, /^[a-z]+(-[a-z]+)*$/);
        assert.doesNotThrow(() => new Intl.DateTimeFormat('en', { timeZone: zone }), id);
        assert.ok(isCurrency(currency), id);
    }
});

test('ids are English names, and the larger of two namesakes keeps the plain one', () => {
    assert.equal(findCity('mexico-city').zone, 'America/Mexico_City');
    assert.equal(findCity('sofia').currency, 'EUR');
    assert.deepEqual([findCity('hyderabad').country, findCity('hyderabad-pk').country], ['IN', 'PK']);
    assert.equal(findCity('constructor'), undefined);
});

test('finds the nearest city and measures the way there', () => {
    assert.equal(nearestCity({ lat: 40.68, lng: -73.95 }).id, 'new-york');
    assert.equal(Math.round(distanceKm(findCity('madrid'), findCity('barcelona'))), 504);
    assert.deepEqual(
        [0, 0.648, 0.996, 1.24, 14.4].map((km) => formatDistance(km).replace('\u00a0', ' ')),
        ['10 m', '650 m', '1 km', '1.2 km', '14 km'],
    );
});
