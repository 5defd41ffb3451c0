import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { noticeTitles, openRestaurant, table, TOMORROW } from '../../testing/bookings.js';
import { hireDoorStaff } from '../../testing/staff.js';
import { everyDay, TEST_NOW, useTestServer } from '../../testing/testServer.js';

const server = useTestServer();
const ONE_TABLE = { tables: [table('1', 1, 4)], instant: true };
const act = (person, { id }, action, body) => person.post(`/reservations/${id}/${action}`, body);
const read = (person, { id }) => person.get(`/reservations/${id}`);
const idsOf = ({ items }) => items.map(({ id }) => id);

describe('running the book', () => {
    let ana, ben;
    beforeEach(async () => {
        server.clock.set(TEST_NOW);
        ana = await server.signUp('Ana Ruiz');
        ben = await server.signUp('Ben');
    });

    test('the inbox lists requests soonest first, and each answer reaches the guest once', async () => {
        const { reserve, owner, path } = await openRestaurant(server);
        const [late, early] = [await reserve(ana, { date: '2027-01-13' }), await reserve(ana, { note: 'Window' })];
        const inbox = await owner.get(`${path}/requests`);
        assert.deepEqual([idsOf(inbox), inbox.total], [[early.id, late.id], 2]);
        assert.deepEqual(inbox.items[0].guest, { name: 'Ana Ruiz', phone: null, email: ana.email });

        await act(owner, early, 'accept');
        assert.equal((await act(owner, early, 'accept')).status, 'confirmed');
        await act(owner, late, 'decline', { reason: 'Private party' });
        await assert.rejects(act(owner, late, 'accept'), { code: 'wrong_status' });
        await server.runJobs();
        const pushed = server.adapters.notify.sent.filter(({ userId }) => userId === ana.id);
        assert.deepEqual(pushed.map(({ title }) => title).sort(), ['Reservation confirmed', 'Reservation declined']);
        assert.equal((await read(ana, late)).reason, 'Private party');
        assert.deepEqual(idsOf(await ana.get('/reservations', { segment: 'upcoming' })), [early.id]);
        assert.deepEqual(idsOf(await ana.get('/reservations', { segment: 'past' })), [late.id]);
        assert.deepEqual(idsOf(await owner.get('/reservations')), [late.id, early.id]);
    });

    test("nobody but the diner and that venue's owner can read or change a reservation", async () => {
        const { reserve, owner, venue, path } = await openRestaurant(server);
        const reservation = await reserve(ana);
        const url = `/reservations/${reservation.id}`;
        const outsiders = [ben, (await openRestaurant(server)).owner, await hireDoorStaff(server, owner, venue)];
        const ownersOnly = (person) => [
            ...['accept', 'decline', 'no-show'].map((action) => () => act(person, reservation, action)),
            ...['requests', 'reservations', 'booking'].map((part) => () => person.get(`${path}/${part}`)),
            () => person.put(`${url}/table`, { tableId: null }),
        ];
        for (const person of [...outsiders, server.guest]) {
            const shared = [
                () => person.get(url),
                () => person.patch(url, { partySize: 3 }),
                ...['cancel', 'calendar-link'].map((action) => () => act(person, reservation, action)),
            ];
            const status = person.token ? 403 : 401;
            for (const call of [...shared, ...ownersOnly(person)]) await assert.rejects(call(), { status });
        }
        for (const call of ownersOnly(ana)) await assert.rejects(call(), { status: 403 });
        for (const person of outsiders) {
            assert.deepEqual((await person.get('/reservations', { venueId: venue.id })).items, []);
        }
        assert.deepEqual(await read(ana, reservation), reservation);
    });

    test('the diner can cancel or change until an hour before; the venue can cancel after that', async () => {
        const { reserve, owner } = await openRestaurant(server, { instant: true });
        const [anas, bens] = [await reserve(ana), await reserve(ben)];
        server.clock.set('2027-01-12T19:00:00Z');
        assert.equal((await act(ben, bens, 'cancel')).cancelledBy, 'guest');
        server.clock.advance(1000);
        await assert.rejects(act(ana, anas, 'cancel'), { code: 'too_late' });
        await assert.rejects(ana.patch(`/reservations/${anas.id}`, { time: '23:00' }), { code: 'too_late' });
        assert.equal((await act(owner, anas, 'cancel', { reason: 'Power cut' })).cancelledBy, 'venue');
        assert.match((await ana.get('/notices')).items[0].body, /Tue 12 Jan, 21:00\. Reason: Power cut/);
        assert.equal((await noticeTitles(owner)).at(-1), 'Reservation cancelled');
    });

    test('a change goes back to a venue that answers by hand, which cannot accept the old one by mistake', async () => {
        const { reserve, owner } = await openRestaurant(server);
        const seen = await reserve(ana);
        await act(owner, seen, 'accept');
        assert.equal((await ana.patch(`/reservations/${seen.id}`, { note: 'Vegan' })).status, 'confirmed');
        const changed = await ana.patch(`/reservations/${seen.id}`, { partySize: 12 });
        assert.equal(changed.status, 'requested');
        await assert.rejects(act(owner, seen, 'accept', { revision: seen.revision }), { code: 'request_changed' });
        assert.equal((await act(owner, seen, 'accept', { revision: changed.revision })).status, 'confirmed');
    });

    test('a request unanswered at its start is declined with "no answer", and frees its table at once', async () => {
        const { reserve, owner } = await openRestaurant(server, { ...ONE_TABLE, instant: false });
        const [lunch, dinner] = [await reserve(ana, { time: '13:00' }), await reserve(ben)];
        server.clock.set('2027-01-12T12:00:00Z');
        const { status, reason } = await read(ana, lunch);
        assert.deepEqual([status, reason], ['declined', 'no answer']);
        await assert.rejects(act(owner, lunch, 'accept'), { code: 'wrong_status' });
        await reserve(ana, { time: '13:30' });
        assert.deepEqual(await noticeTitles(ana), ['Reservation declined']);

        server.clock.set('2027-01-12T20:00:00Z');
        await server.runJobs();
        assert.deepEqual((await ben.get('/notices')).items[0].data.params, { id: dinner.id });
    });

    test('one reminder comes on the day, and none for a cancelled booking', async () => {
        const { reserve } = await openRestaurant(server, { instant: true });
        await act(ana, await reserve(ana, { time: '20:00' }), 'cancel');
        await reserve(ana);
        const counts = [];
        for (const time of ['08:59', '09:00', '15:00']) {
            server.clock.set(`2027-01-12T${time}:00Z`);
            await server.runJobs();
            counts.push((await noticeTitles(ana)).length);
        }
        assert.deepEqual(counts, [0, 1, 1]);
    });

    test('a walk-in takes a table, a no-show frees one, and the day book adds them up', async () => {
        const tables = [table('Two', 2, 2), table('Four', 3, 4)];
        const { reserve, owner, path, dayBook, freeTimes } = await openRestaurant(server, { tables, instant: true });
        const add = (details) => owner.post(`${path}/reservations`, { name: 'Leo', date: TOMORROW, ...details });
        const booked = await reserve(ana, { partySize: 4 });
        await assert.rejects(act(owner, booked, 'no-show'), { code: 'too_early' });

        server.clock.set('2027-01-12T20:20:00Z');
        const walkIn = await add({ time: '21:10', partySize: 1 });
        assert.equal(walkIn.table.name, 'Two');
        assert.deepEqual(await freeTimes(), ['23:00']);
        await assert.rejects(add({ time: '21:20', partySize: 3 }), { code: 'no_table_free' });
        const atBar = await add({ time: '21:20', partySize: 3, tableId: null });
        const four = { tableId: (await read(owner, booked)).table.id };
        await assert.rejects(owner.put(`/reservations/${atBar.id}/table`, four), { code: 'table_taken' });

        await act(owner, booked, 'no-show');
        assert.equal((await owner.put(`/reservations/${atBar.id}/table`, four)).table.name, 'Four');
        const book = await dayBook();
        assert.deepEqual(idsOf(book), [booked.id, walkIn.id, atBar.id]);
        assert.deepEqual(book.totals, { reservations: 2, guests: 4, requests: 0 });
        assert.deepEqual(await noticeTitles(ana), ['Marked as a no-show']);
    });

    test("a booking cannot be put at another venue's table", async () => {
        const { reserve, owner } = await openRestaurant(server, ONE_TABLE);
        const { tables } = await (await openRestaurant(server)).configure(ONE_TABLE);
        const { id } = await reserve(ana);
        await assert.rejects(owner.put(`/reservations/${id}/table`, { tableId: tables[0].id }), { status: 400 });
    });

    test('removing a table moves its bookings where it can, and asks about the rest', async () => {
        const [a, b] = [table('A', 1, 2), table('B', 1, 4)];
        const { reserve, configure, owner, path } = await openRestaurant(server, { tables: [a, b], instant: true });
        const lunch = await reserve(ana, { time: '13:00', date: '2027-01-13' });
        const [anas, bens] = [await reserve(ana), await reserve(ben)];
        await assert.rejects(configure({ tables: [b] }), ({ code, bookings }) => {
            assert.deepEqual([code, idsOf({ items: bookings })], ['bookings_affected', [anas.id]]);
            return true;
        });
        assert.equal((await owner.get(`${path}/booking`)).tables.length, 2);

        await configure({ tables: [b], affected: 'cancel' });
        const after = await Promise.all([lunch, anas, bens].map((reservation) => read(owner, reservation)));
        assert.deepEqual(
            after.map(({ status }) => status),
            ['confirmed', 'cancelled', 'confirmed'],
        );
        assert.equal(after[0].table.name, 'B');
        assert.deepEqual(await noticeTitles(ana), ['Reservation cancelled by the venue']);
    });

    test('the first tables seat the bookings already made, and one that is kept is asked about once', async () => {
        const { reserve, configure, dayBook, freeTimes } = await openRestaurant(server);
        for (const diner of [ana, ben]) await reserve(diner);
        await assert.rejects(configure(ONE_TABLE), { code: 'bookings_affected', total: 1 });
        const { tables } = await configure({ ...ONE_TABLE, affected: 'keep' });
        assert.ok(!(await freeTimes()).includes('21:00'));
        await configure({ tables: [{ ...tables[0], name: 'Window' }] });
        const { items, totals } = await dayBook();
        assert.deepEqual([items.map((item) => item.table?.name).sort(), totals.guests], [['Window', undefined], 4]);
    });

    test('new hours or a closed day list the bookings left outside, and drop none silently', async () => {
        const { reserve, owner, path } = await openRestaurant(server, { instant: true });
        const [dinner, lunch] = [await reserve(ana), await reserve(ben, { time: '13:00' })];
        const hours = everyDay(['13:00', '16:00']);
        await assert.rejects(owner.put(`${path}/hours`, { hours }), { code: 'bookings_affected', total: 1 });
        await owner.put(`${path}/hours`, { hours, affected: 'keep' });
        assert.equal((await read(ana, dinner)).status, 'confirmed');

        const closeDay = (affected) => owner.put(`${path}/special-days/${TOMORROW}`, { hours: [], affected });
        await assert.rejects(closeDay(), { code: 'bookings_affected', total: 2 });
        await closeDay('cancel');
        assert.deepEqual(
            [(await read(ana, dinner)).status, (await read(ben, lunch)).status],
            ['cancelled', 'cancelled'],
        );
    });

    test("deleting an account cancels its bookings and leaves the venue nothing of the guest's", async () => {
        const { reserve, owner, dayBook } = await openRestaurant(server, ONE_TABLE);
        await reserve(ana, { note: 'Ask for Ana' });
        await assert.rejects(owner.delete('/me'), { status: 409 });
        await ana.delete('/me');
        const book = await dayBook();
        assert.equal(book.items[0].status, 'cancelled');
        assert.doesNotMatch(JSON.stringify([book, await owner.get('/notices')]), /Ana|example\.com/);
        assert.equal((await noticeTitles(owner)).at(-1), 'Reservation cancelled');
    });
});
