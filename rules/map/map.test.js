import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { boundsOf, fromScreen, panned, toScreen, zoomedAt } from './camera.js';
import { estimateDirections } from './directions.js';

const size = { width: 390, height: 600 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const cameras = fc.record({ lat: between(-65, 65), lng: between(-180, 180), span: between(0.002, 5) });
const spots = fc.record({ x: between(0, size.width), y: between(0, size.height) });

function assertSameSpot(actual, expected) {
    assert.ok(Math.hypot(actual.x - expected.x, actual.y - expected.y) < 0.01, JSON.stringify({ actual, expected }));
}

test('what is under the finger stays under it while the map pans and zooms', () => {
    const property = fc.property(cameras, spots, between(0.2, 5), (camera, spot, factor) => {
        const point = fromScreen(camera, size, spot);
        assertSameSpot(toScreen(camera, size, point), spot);
        assertSameSpot(toScreen(zoomedAt(camera, size, factor, spot), size, point), spot);
        assertSameSpot(toScreen(panned(camera, size, 40, -25), size, point), { x: spot.x + 40, y: spot.y - 25 });
    });
    fc.assert(property, { seed: 1 });
});

test('a view across the date line has its west beyond its east', () => {
    const { west, east } = boundsOf({ lat: -17, lng: 179.5, span: 2 }, size);
    assert.deepEqual([west, east], [178.5, -179.5]);
});

test('directions give a heading, and a walk only where one is sensible', () => {
    const sol = { lat: 40.4169, lng: -3.7035 };
    const headingTo = (lat, lng) => estimateDirections(sol, { lat, lng }).heading;
    assert.deepEqual(
        [headingTo(40.43, -3.7036), headingTo(40.4169, -3.68), headingTo(40.41, -3.7125)],
        ['north', 'east', 'south-west'],
    );
    assert.equal(estimateDirections(sol, { ...sol, lat: 40.4259 }).walkMinutes, 16);
    assert.equal(estimateDirections(sol, sol).walkMinutes, 1);
    assert.equal(estimateDirections(sol, { lat: 41.39, lng: 2.17 }).walkMinutes, null);
});
