import assert from 'node:assert/strict';
import { once } from 'node:events';
import { before, describe, test } from 'node:test';
import { parseBbox } from '@city-plans/rules/search/schemas.js';
import fc from 'fast-check';
import { sql } from 'kysely';
import { everyDay, useTestServer } from '../../testing/testServer.js';
import { gridFor } from './clustering.js';

const server = useTestServer();
const MADRID = '-3.8,40.35,-3.6,40.5';
const markers = (query) => server.guest.get('/venues/markers', { bbox: MADRID, ...query });
const namesOf = ({ items }) => items.map((item) => item.name).sort();

describe('a few places', () => {
    let owner;
    let cafe;

    before(async () => {
        owner = await server.signUp();
        const open = (details) => server.openVenue(owner, { hours: everyDay(['09:00', '18:00']), ...details });
        cafe = await open({ name: 'Cafe', category: 'cafe', address: 'Calle del León 13', lat: 40.41, lng: -3.7 });
        await open({ name: 'Night bar', category: 'bar', lat: 40.45, lng: -3.65, hours: everyDay(['20:00', '02:00']) });
        await open({ name: 'Unknown hours', lat: 40.38, lng: -3.75, hours: null });
        const shutToday = await open({ name: 'Shut today', lat: 40.48, lng: -3.75 });
        await owner.put(`/venues/${shutToday.id}/special-days/2027-01-11`, { hours: [] });
        const shutTomorrow = await open({ name: 'Shut tomorrow', lat: 40.37, lng: -3.63 });
        await owner.put(`/venues/${shutTomorrow.id}/special-days/2027-01-12`, { hours: [] });
        await owner.post('/venues', { ...cafe, name: 'Pending', address: 'Calle Secreta 1', hours: null });
    });

    test('each live place that stands alone is a pin', async () => {
        const all = await markers();
        assert.deepEqual(namesOf(all), ['Cafe', 'Night bar', 'Shut today', 'Shut tomorrow', 'Unknown hours']);
        const pin = { id: cafe.id, name: 'Cafe', category: 'cafe', lat: 40.41, lng: -3.7, count: 1 };
        assert.deepEqual(await markers({ category: 'cafe' }), { items: [pin], total: 1 });
    });

    test('open now respects special days, and never guesses', async () => {
        assert.deepEqual(namesOf(await markers({ openNow: true })), ['Cafe', 'Shut tomorrow']);
    });

    test('a box is required and must be on Earth', async () => {
        for (const bbox of ['', '1,2,3', '0,91,1,92', 'a,b,c,d'])
            await assert.rejects(markers({ bbox }), { status: 400 });
    });

    test('geocoding finds areas and live addresses, ignoring accents and order', async () => {
        const labels = async (q, city = 'madrid') =>
            (await server.guest.get('/geocode', { q, city })).items.map((item) => item.label);
        assert.deepEqual(await labels('13, LEON'), ['Calle del León 13']);
        assert.deepEqual(await labels('malasana'), ['Malasaña']);
        assert.deepEqual(await labels('malasana', ''), ['Malasaña']);
        assert.deepEqual(await labels('ponzano'), ['Calle de Ponzano 12']);
        for (const q of ['secreta', '%%', '__', '\\\\']) assert.deepEqual(await labels(q), []);
    });

    test('directions are labelled as an estimate', async () => {
        const way = await server.guest.get('/directions', { venueId: cafe.id, lat: 40.419, lng: -3.7 });
        assert.deepEqual([way.heading, way.distanceKm.toFixed(1), way.walkMinutes], ['south', '1.0', 16]);
        assert.match(way.note, /straight line.*estimate/);
    });
});

describe('a crowded city', () => {
    const between = (min, max) => fc.double({ min, max, noNaN: true });
    const edges = (min, max) =>
        fc.tuple(between(min, max), between(min, max)).map((pair) => pair.sort((a, b) => a - b));

    test('any viewport is at most 200 markers, whose counts add up to the places in it', async () => {
        const { rows: places } = await sql`
            insert into venues (status, name, search_name, category, city, zone, currency, open_minutes, created_at, lat, lng)
            select 'live', 'Bar ' || n, 'bar', 'bar', 'barcelona', 'Europe/Madrid', 'EUR', '{}', ${server.clock.now()},
                41.39 + sin(n) * (n % 97) / 2000, 2.17 + cos(n * 7) * (n % 97) / 2000
            from generate_series(1, 3000) n returning lat, lng`.execute(server.db);

        const boxes = fc
            .tuple(edges(0, 1000), edges(0, 1000))
            .map(([lngs, lats]) =>
                [2.1 + lngs[0] / 7000, 41.33 + lats[0] / 8000, 2.1 + lngs[1] / 7000, 41.33 + lats[1] / 8000].join(),
            );
        const property = fc.asyncProperty(boxes, async (bbox) => {
            const { west, south, east, north } = parseBbox(bbox);
            const inside = places.filter(({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east);
            const { items, total } = await markers({ bbox });
            assert.ok(items.length <= 200);
            assert.equal(total, inside.length);
            assert.ok(items.every((item) => (item.count === 1 ? item.id : parseBbox(item.bbox))));
        });
        await fc.assert(property, { seed: 1, numRuns: 40, examples: [['2,41,3,42'], ['2.17,41.39,2.17,41.39']] });
        assert.equal((await markers({ bbox: '-180,-90,180,90', city: 'barcelona' })).total, 3000);
        assert.equal((await markers({ bbox: '0,-90,-170,90', limit: 10 })).total, 3000);
    });

    test('a change to a place shows at once in a city that is held in memory', async () => {
        const total = async () => (await markers({ bbox: '2,41,3,42' })).total;
        assert.equal(await total(), 3000);
        const announced = once(server.events, 'map');
        await server.db.updateTable('venues').set({ status: 'hidden' }).where('name', '=', 'Bar 7').execute();
        await announced;
        assert.equal(await total(), 2999);
    });

    test('a pan keeps the same grid', () => {
        const [here, there] = ['2.1,41.3,2.2,41.4', '2.103,41.302,2.203,41.402'].map((box) =>
            gridFor(parseBbox(box), 150),
        );
        assert.deepEqual(here, there);
    });
});
