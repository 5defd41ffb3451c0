import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { addImportedPlace } from '../../testing/importedPlace.js';
import { everyDay, useTestServer } from '../../testing/testServer.js';
import { makeOperator } from '../accounts/service.js';
import { hideVenue } from './service.js';

const server = useTestServer();

const NORTE = { name: 'Café Norte', category: 'cafe', city: 'madrid', address: 'Calle Mayor 1', lat: 40.42, lng: -3.7 };
const PIN = { lat: 40.4331, lng: -3.7003 };

describe('venues', () => {
    let owner;
    before(async () => (owner = await server.signUp('Olga')));

    test('a new venue is pending, and seen only by its owner until the pin is confirmed', async () => {
        const { id, status } = await owner.post('/venues', NORTE);
        assert.equal(status, 'pending');
        await assert.rejects(server.guest.get(`/venues/${id}`), { status: 404 });
        await assert.rejects(owner.patch(`/venues/${id}`, { status: 'live' }), { code: 'pin_unconfirmed' });
        await assert.rejects(owner.post(`/venues/${id}/confirm-pin`, { lat: 41.39, lng: 2.17 }), { status: 400 });

        await owner.post(`/venues/${id}/confirm-pin`, PIN);
        const place = await server.guest.get(`/venues/${id}`);
        assert.deepEqual([place.status, place.lat, place.area], ['live', PIN.lat, 'Chamberí']);
        assert.deepEqual([place.openState.status, place.reservable, place.isOwner], ['unknown', false, false]);
        await assert.rejects(owner.delete(`/venues/${id}`), { code: 'venue_published' });
    });

    test('a pending venue can be discarded', async () => {
        const { id } = await owner.post('/venues', NORTE);
        await owner.delete(`/venues/${id}`);
        await assert.rejects(owner.get(`/venues/${id}`), { status: 404 });
    });

    test('an edit shows in search, and marks only what changed as edited', async () => {
        const { id, name } = await server.openVenue(owner);
        const changes = { name, website: 'prueba.example', cuisines: ['Basque', 'basque'] };
        const venue = await owner.patch(`/venues/${id}`, changes);
        assert.deepEqual([venue.website, venue.cuisines], ['https://prueba.example', ['basque']]);
        assert.equal((await server.guest.get('/venues', { city: 'madrid', q: 'basque' })).items[0].id, id);

        const row = await server.db.selectFrom('venues').selectAll().where('id', '=', id).executeTakeFirst();
        assert.deepEqual(row.editedFields.sort(), ['cuisines', 'status', 'website']);
    });

    test('contact details that would not open are refused', async () => {
        const { id } = await server.openVenue(owner);
        for (const changes of [{ website: 'javascript:alert(1)' }, { phone: 'call us' }, { name: null }]) {
            await assert.rejects(owner.patch(`/venues/${id}`, changes), { status: 400 });
        }
    });

    test('an owner can hide and show a venue, unless an operator hid it', async () => {
        const { id } = await server.openVenue(owner);
        await owner.patch(`/venues/${id}`, { status: 'hidden' });
        await assert.rejects(server.guest.get(`/venues/${id}`), { status: 404 });
        assert.equal((await owner.patch(`/venues/${id}`, { status: 'live' })).status, 'live');

        await hideVenue(server.ctx(), id);
        await assert.rejects(owner.patch(`/venues/${id}`, { status: 'live' }), { code: 'venue_suspended' });
        assert.equal((await owner.post(`/venues/${id}/confirm-pin`, PIN)).status, 'hidden');
    });
});

describe('hours', () => {
    let owner;
    before(async () => (owner = await server.signUp('Hugo')));

    const stateAt = async ({ id }, at) => (await server.guest.get(`/venues/${id}`, { at })).openState;
    const hoursOf = ({ id }, from, days) => server.guest.get(`/venues/${id}/hours`, { from, days });

    test('a bar open Friday 20:00–03:00 is open at 01:00 on Saturday only', async () => {
        const bar = await server.openVenue(owner, { hours: { fri: ['20:00', '03:00'] } });
        const { status, closesLocal } = await stateAt(bar, '2027-01-16T01:00+01:00');
        assert.deepEqual([status, closesLocal], ['open', '2027-01-16T03:00']);
        assert.equal((await stateAt(bar, '2027-01-16T03:00+01:00')).status, 'closed');
        assert.equal((await stateAt(bar, '2027-01-15T01:00+01:00')).status, 'closed');
        assert.deepEqual((await hoursOf(bar, '2027-01-16', 1)).intervals, [
            { opensLocal: '2027-01-15T20:00', closesLocal: '2027-01-16T03:00' },
        ]);
    });

    test('a cafe in Mexico City is open at 20:00 UTC', async () => {
        const details = { city: 'mexico-city', lat: 19.43, lng: -99.13, hours: everyDay(['09:00', '17:00']) };
        assert.equal((await stateAt(await server.openVenue(owner, details), '2027-01-11T20:00Z')).status, 'open');
    });

    test('between lunch and dinner a place opens at 20:00, and has no 17:00 slot', async () => {
        const venue = await server.openVenue(owner);
        const { status, opensLocal } = await stateAt(venue, '2027-01-11T17:00+01:00');
        assert.deepEqual([status, opensLocal], ['closed', '2027-01-11T20:00']);
        const { items } = await server.guest.get(`/venues/${venue.id}/slots`, { date: '2027-01-11', partySize: 2 });
        assert.deepEqual(
            ['17:00', '20:00'].map((time) => items.some((slot) => slot.time === time && slot.available)),
            [false, true],
        );
    });

    test('unknown hours stay unknown around a special day', async () => {
        const venue = await server.openVenue(owner, { hours: null });
        await owner.put(`/venues/${venue.id}/special-days/2027-01-12`, { hours: [['10:00', '14:00']] });
        assert.equal((await hoursOf(venue, '2027-01-12', 1)).known, true);
        assert.equal((await hoursOf(venue, '2027-01-12', 2)).known, false);
        assert.equal((await stateAt(venue, '2027-01-13T12:00Z')).status, 'unknown');
    });

    test('special days and closures survive a new week, feed the search filter, and can be removed', async () => {
        const venue = await server.openVenue(owner, { name: 'Bar Excepción' });
        const path = `/venues/${venue.id}`;
        const isFoundOpen = async () =>
            (await server.guest.get('/venues', { city: 'madrid', q: 'excepcion', openNow: true })).items.length > 0;
        const openDays = async () =>
            (await hoursOf(venue, '2027-01-11', 4)).intervals.map(({ opensLocal }) => opensLocal.slice(8));

        assert.equal(await isFoundOpen(), false);
        await owner.put(`${path}/special-days/2027-01-11`, { hours: [['09:00', '13:00']] });
        await owner.post(`${path}/closures`, { from: '2027-01-12', to: '2027-01-13', note: 'Works' });
        await owner.put(`${path}/hours`, { hours: everyDay(['18:00', '23:00']) });
        assert.equal(await isFoundOpen(), true);
        assert.deepEqual(await openDays(), ['11T09:00', '14T18:00']);
        await assert.rejects(owner.put(`${path}/special-days/2027-01-13`, { hours: [['09:00', '13:00']] }), {
            code: 'within_closure',
        });

        await owner.delete(`${path}/special-days/2027-01-11`);
        await owner.delete(`${path}/closures/2027-01-12`);
        assert.deepEqual(await openDays(), ['11T18:00', '12T18:00', '13T18:00', '14T18:00']);
    });

    test('special days saved at the same moment are all kept', async () => {
        const venue = await server.openVenue(owner);
        const days = ['2027-02-01', '2027-02-02', '2027-02-03', '2027-02-04'];
        await Promise.all(days.map((day) => owner.put(`/venues/${venue.id}/special-days/${day}`, { hours: [] })));
        assert.deepEqual((await hoursOf(venue, days[0], 4)).intervals, []);
    });

    test('closing a day that has a booking saves nothing until the owner decides', async () => {
        const venue = await server.openVenue(owner);
        const diner = await server.signUp('Dina');
        const wish = { venueId: venue.id, date: '2027-01-12', time: '21:00', partySize: 2 };
        const booking = await diner.post('/reservations', wish);
        const close = (affected) => owner.put(`/venues/${venue.id}/special-days/2027-01-12`, { hours: [], affected });

        await assert.rejects(close(), ({ bookings }) => bookings[0].id === booking.id);
        assert.equal((await hoursOf(venue, '2027-01-12', 1)).intervals.length, 2);
        await close('cancel');
        assert.equal((await diner.get(`/reservations/${booking.id}`)).status, 'cancelled');
    });

    test('impossible dates and backward closures are refused', async () => {
        const path = `/venues/${(await server.openVenue(owner)).id}`;
        await assert.rejects(owner.put(`${path}/special-days/2027-02-30`, { hours: [] }), { status: 400 });
        await assert.rejects(owner.post(`${path}/closures`, { from: '2027-02-03', to: '2027-02-01' }), { status: 400 });
        await assert.rejects(owner.put(`${path}/hours`, {}), { status: 400 });
    });
});

test('an imported place is offered, claimed, and handed to one claimant by an operator', async () => {
    const { id } = await addImportedPlace(server, { name: 'El Xampanyet' });
    const [ana, ben, operator] = await Promise.all(['Ana', 'Ben', 'Oona'].map((name) => server.signUp(name)));
    await makeOperator(server.ctx(), operator.email);
    const offered = async () =>
        (await ana.get('/claimable-venues', { city: 'madrid', name: 'Bar el Xampanyet' })).items;
    const claim = (person) => person.post(`/venues/${id}/claims`, { evidence: 'Ring the bar and ask for me.' });

    assert.deepEqual(
        (await offered()).map((place) => [place.id, place.reservable]),
        [[id, false]],
    );
    const [anas, , bens] = [await claim(ana), await claim(ana), await claim(ben)];
    assert.equal((await operator.get('/claims')).items.length, 2);
    assert.equal((await ana.get(`/venues/${id}`)).isClaimPending, true);
    await assert.rejects(ana.post(`/claims/${anas.id}/approve`), { status: 403 });

    await ana.post('/reviews', { venueId: id, stars: 5, text: 'The best bar in the city.' });
    await operator.post(`/claims/${anas.id}/approve`);
    const { isOwner, reservable, ratingCount } = await ana.get(`/venues/${id}`);
    assert.deepEqual([isOwner, reservable, ratingCount, await offered()], [true, true, 0, []]);
    assert.equal((await ben.get('/notices')).items[0].title, 'Claim declined');
    await assert.rejects(operator.post(`/claims/${bens.id}/approve`), { code: 'claim_decided' });
    await assert.rejects(claim(ben), { code: 'already_owned' });
});
