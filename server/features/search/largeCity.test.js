import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { findCity } from '@city-plans/rules/cities/index.js';
import { HOUR_MS } from '@city-plans/rules/constants.js';
import { distanceKm } from '@city-plans/rules/geo.js';
import fc from 'fast-check';
import { sql } from 'kysely';
import { publishEvent } from '../../testing/events.js';
import { allPages, insertVenues } from '../../testing/listings.js';
import { everyDay, useTestServer } from '../../testing/testServer.js';
import { dishWords } from '../menus/queries.js';

const server = useTestServer();
const madrid = findCity('madrid');
const venues = [];

// More than a search walks past before it changes its method.
const COUNT = 2800;

async function fillCity() {
    const spots = fc.sample(fc.noBias(fc.tuple(fc.nat(1e6), fc.nat(1e6))), { seed: 4, numRuns: COUNT });
    const details = spots.map(([north, east], index) => ({
        ...{ city: 'madrid', lat: madrid.lat + north / 1e7, lng: madrid.lng + east / 1e7 },
        name: index % 10 === 0 ? `Casa ${index}` : `Bodega ${index}`,
        priceLevel: index % 97 === 0 ? 4 : 1,
        ...{ ratingCount: 1000, ratingSum: 1000 + index },
    }));
    while (details.length > 0) venues.push(...(await insertVenues(server, details.splice(0, 600))));
    await sql`
        with menu as (
            insert into menus (venue_id, name, currency, position, updated_at)
            select id, 'Menu', 'EUR', 0, created_at from venues where rating_sum % 3 = 0 returning id, venue_id
        ), section as (
            insert into menu_sections (menu_id, venue_id, position) select id, venue_id, 0 from menu returning id, venue_id
        )
        insert into menu_items (section_id, venue_id, name, search_text, position)
        select id, venue_id, 'Tortilla de patatas', 'tortilla de patatas', 0 from section`.execute(server.db);
    await server.db
        .updateTable('venues')
        .set({ dishWords })
        .where(sql`rating_sum % 3 = 0`)
        .execute();
}

const ORDERS = {
    nearest: (a, b) => distanceKm(madrid, a) - distanceKm(madrid, b),
    rating: (a, b) => b.ratingSum - a.ratingSum,
};
const isBodega = ({ name }) => name.startsWith('Bodega');
const servesTortilla = ({ ratingSum }) => ratingSum % 3 === 0;

describe('a large city', () => {
    before(fillCity);

    for (const [query, isWanted] of [
        [{ q: 'bodega' }, isBodega],
        [{ q: 'bodega', price: 4 }, (venue) => isBodega(venue) && venue.priceLevel === 4],
        [{ q: 'pata torti' }, servesTortilla],
        [{ q: 'tortilla', price: 4 }, (venue) => servesTortilla(venue) && venue.priceLevel === 4],
        [{ maxKm: 1.5 }, (venue) => distanceKm(madrid, venue) <= 1.5],
    ]) {
        test(`${JSON.stringify(query)} gives every match in order, however common or rare`, async () => {
            for (const [sort, order] of Object.entries(ORDERS)) {
                const found = await allPages(server.guest, '/venues', { city: 'madrid', limit: 100, sort, ...query });
                const idsOf = (list) => list.map(({ id }) => id);
                assert.ok(found.length > 0);
                assert.deepEqual(idsOf(found), idsOf(venues.filter(isWanted).sort(order)), sort);
            }
        });
    }
});

test('a card in a list shows an edit at once, and the clock', async () => {
    const owner = await server.signUp();
    const venue = await server.openVenue(owner, { name: 'Quiosco', hours: everyDay(['09:00', '12:05']) });
    const card = async () => (await server.guest.get('/venues', { q: 'quiosco' })).items[0];
    assert.equal((await card()).openState.status, 'open');

    await owner.patch(`/venues/${venue.id}`, { name: 'Quiosco "Nuevo"' });
    assert.equal((await card()).name, 'Quiosco "Nuevo"');
    server.clock.advance(HOUR_MS / 10);
    assert.equal((await card()).openState.status, 'closed');
});

test('events are as near as their venue is now', async () => {
    const owner = await server.signUp();
    const at = (north) => ({ lat: madrid.lat + north, lng: madrid.lng });
    const [near, far] = [await server.openVenue(owner, at(0.01)), await server.openVenue(owner, at(0.02))];
    for (const venue of [far, near, far]) await publishEvent(server, owner, venue);
    const query = { city: 'madrid', sort: 'nearest', limit: 1 };
    const order = async () => (await allPages(server.guest, '/events', query)).map(({ venueId }) => venueId);
    assert.deepEqual(await order(), [near.id, far.id, far.id]);

    await owner.post(`/venues/${near.id}/confirm-pin`, at(0.03));
    assert.deepEqual(await order(), [far.id, far.id, near.id]);
});
