import assert from 'node:assert/strict';
import { before, beforeEach, describe, test } from 'node:test';
import { noticeTitles, openRestaurant, table, TOMORROW } from '../../testing/bookings.js';
import { everyDay, TEST_NOW, useTestServer } from '../../testing/testServer.js';
import { freeTimesForVenues } from './service.js';

const server = useTestServer();
const ONE_TABLE = { tables: [table('1', 2, 4)], stayMinutes: 90, instant: true };
const FRIDAY_NIGHT = { hours: { fri: [['20:00', '02:00']] } };
const timesOf = ({ items }) => items.map(({ time }) => time);

describe('reserving', () => {
    let ana, ben, cai;
    before(async () => ([ana, ben, cai] = await Promise.all(['Ana', 'Ben', 'Cai'].map((name) => server.signUp(name)))));
    beforeEach(() => server.clock.set(TEST_NOW));

    test('slots follow split hours, and end half an hour before each closing', async () => {
        const { slots, reserve } = await openRestaurant(server);
        const day = await slots();
        assert.equal(
            timesOf(day).join(' '),
            '13:00 13:30 14:00 14:30 15:00 15:30 20:00 20:30 21:00 21:30 22:00 22:30 23:00',
        );
        assert.equal(day.items[0].startsAt, '2027-01-12T12:00:00.000Z');
        for (const time of ['17:00', '21:15', '23:30']) {
            await assert.rejects(reserve(ana, { time }), { code: 'not_a_slot' });
        }
    });

    test('the last bookable Friday runs to 01:30 on Saturday, and Saturday evening has none', async () => {
        const { slots, reserve } = await openRestaurant(server, null, { hours: everyDay(['20:00', '02:00']) });
        const friday = await slots({ date: '2027-03-12' });
        assert.equal(friday.lastDate, '2027-03-12');
        assert.deepEqual(
            friday.items.slice(-5).map(({ date, time }) => `${date} ${time}`),
            ['2027-03-12 23:30', '2027-03-13 00:00', '2027-03-13 00:30', '2027-03-13 01:00', '2027-03-13 01:30'],
        );
        assert.deepEqual((await slots({ date: '2027-03-13' })).items, []);
        assert.equal((await reserve(ana, { date: '2027-03-13', time: '01:30' })).evening, '2027-03-12');
        await assert.rejects(reserve(ben, { date: '2027-03-13', time: '20:00' }), { code: 'too_far_ahead' });
    });

    test('at 21:10 the first slot is 21:30, and a request for 21:00 creates nothing', async () => {
        const { slots, reserve, dayBook } = await openRestaurant(server);
        server.clock.set('2027-01-12T20:10:00Z');
        assert.equal(timesOf(await slots())[0], '21:30');
        await assert.rejects(reserve(ana), { code: 'in_the_past' });
        assert.deepEqual((await dayBook()).items, []);
    });

    test("after midnight, the rest of last night's slots come first", async () => {
        const { path, slots } = await openRestaurant(server, null, FRIDAY_NIGHT);
        server.clock.set('2027-01-15T23:40:00Z');
        const night = await server.guest.get(`${path}/slots`);
        assert.deepEqual([night.date, night.today, timesOf(night)], ['2027-01-15', '2027-01-16', ['01:00', '01:30']]);
        assert.equal((await slots({ date: '2027-01-16', time: '01:00' })).date, '2027-01-15');
    });

    test('times that a clock change skips are neither offered nor booked', async () => {
        const { slots, reserve } = await openRestaurant(server, null, { hours: { sat: [['23:00', '04:00']] } });
        server.clock.set('2027-02-01T11:00:00Z');
        assert.deepEqual(timesOf(await slots({ date: '2027-03-27' })).slice(-3), ['01:30', '03:00', '03:30']);
        await assert.rejects(reserve(ana, { date: '2027-03-28', time: '02:30' }), { code: 'not_a_slot' });
    });

    test("today is the venue's today", async () => {
        const details = { city: 'mexico-city', lat: 19.43, lng: -99.13, hours: everyDay(['09:00', '22:00']) };
        const { reserve } = await openRestaurant(server, null, details);
        server.clock.set('2027-01-12T01:00:00Z');
        assert.equal((await reserve(ana, { date: '2027-01-11' })).startsAt, '2027-01-12T03:00:00.000Z');
    });

    test('one active reservation an evening, counting the small hours with the night before', async () => {
        const { reserve, dayBook } = await openRestaurant(server, null, { hours: everyDay(['20:00', '02:00']) });
        const first = await reserve(ana);
        const late = { date: '2027-01-13', time: '01:00' };
        await assert.rejects(reserve(ana, late), { code: 'duplicate_reservation', reservationId: first.id });
        assert.equal((await dayBook()).items.length, 1);
        await reserve(ana, { date: '2027-01-13', time: '21:00' });
        await ana.post(`/reservations/${first.id}/cancel`);
        assert.equal((await reserve(ana, late)).status, 'requested');
    });

    test('one table for 2–4 takes a party of 4, and tells a party of 6 why not', async () => {
        const { reserve, slots, venue } = await openRestaurant(server, ONE_TABLE);
        const refusal = { code: 'party_too_large', message: 'The largest party that can book here is 4.' };
        await assert.rejects(reserve(ana, { partySize: 6 }), { ...refusal, phone: venue.phone });
        await assert.rejects(reserve(ana, { partySize: 1 }), { code: 'no_table_fits' });
        assert.deepEqual((await slots({ partySize: 6 })).problem, refusal);
        assert.equal((await reserve(ana, { partySize: 4 })).status, 'confirmed');
    });

    test('a 90-minute stay at 20:00 blocks 19:00 and 21:00, but not 18:30 or 21:30', async () => {
        const { reserve, freeTimes } = await openRestaurant(server, ONE_TABLE, { hours: everyDay(['18:00', '23:00']) });
        await reserve(ana, { time: '20:00' });
        assert.deepEqual(await freeTimes(), ['18:00', '18:30', '21:30', '22:00', '22:30']);
        await assert.rejects(reserve(ben, { time: '19:00' }), { code: 'slot_taken' });
        await assert.rejects(reserve(ben, { time: '21:00' }), {
            alternatives: ['21:30', '22:00', '22:30'].map((time) => ({ date: TOMORROW, time })),
        });
        await reserve(ben, { time: '18:30' });
        await reserve(cai, { time: '21:30' });
    });

    test('a party takes the smallest free table that fits', async () => {
        const tables = [table('Six', 1, 6), table('Two', 1, 2), table('Four', 1, 4)];
        const { reserve, dayBook } = await openRestaurant(server, { tables });
        for (const diner of [ana, ben]) await reserve(diner);
        assert.deepEqual((await dayBook()).items.map((item) => item.table.name).sort(), ['Four', 'Two']);
    });

    test('the limit on arrivals and the last slot are the owner’s to set', async () => {
        const { reserve, freeTimes } = await openRestaurant(server, { maxArrivals: 6, lastSlotMinutes: 90 });
        await reserve(ana, { partySize: 4 });
        assert.deepEqual((await freeTimes({ partySize: 3 })).slice(4), ['20:00', '20:30', '21:30', '22:00']);
        await assert.rejects(reserve(ben, { partySize: 3 }), { code: 'slot_taken' });
        await reserve(ben, { partySize: 2 });
    });

    test('a full or closed day names the next with room', async () => {
        const hours = { tue: [['21:00', '22:00']] };
        const { reserve, slots, path } = await openRestaurant(server, ONE_TABLE, { hours });
        await reserve(ana);
        const [full, closed] = [await slots(), await slots({ date: '2027-01-13' })];
        assert.deepEqual([full.problem.code, full.nextDate], ['full', '2027-01-19']);
        assert.deepEqual([closed.problem.code, closed.nextDate], ['closed', '2027-01-19']);
        assert.equal((await server.guest.get(`${path}/slots`)).date, '2027-01-19');
    });

    test('parks, unknown hours and a venue that switched off take none', async () => {
        const setUps = [[null, { category: 'outdoors' }], [null, { hours: null }], [{ enabled: false }]];
        for (const setUp of setUps) {
            const { reserve, slots } = await openRestaurant(server, ...setUp);
            assert.deepEqual((await slots()).items, []);
            await assert.rejects(reserve(ana), { code: 'not_reservable' });
        }
    });

    test('bad input is refused with its field', async () => {
        const { reserve } = await openRestaurant(server);
        const inputs = [{ partySize: 0 }, { partySize: 21 }, { note: 'x'.repeat(201) }, { date: '2027-02-30' }];
        for (const input of [...inputs, { partySize: 2.5 }, { time: '9pm' }]) {
            await assert.rejects(reserve(ana, input), ({ fields }) => Object.keys(input)[0] in fields);
        }
    });

    test('a repeat with the same key gets the first answer, and makes one reservation', async () => {
        const { reserve, dayBook, owner } = await openRestaurant(server);
        const tap = () => reserve(ana, {}, { 'idempotency-key': 'one-tap' });
        const answers = [...(await Promise.all([tap(), tap()])), await tap()];
        for (const answer of answers) assert.deepEqual(answer, answers[0]);
        assert.equal((await dayBook()).items.length, 1);
        assert.deepEqual(await noticeTitles(owner), ['New reservation request']);
    });

    test('a change can overlap its own old time, and a failed one keeps the old booking', async () => {
        const { reserve, slots, freeTimes } = await openRestaurant(server, ONE_TABLE);
        const { id } = await reserve(ana, { time: '20:00', note: 'Window' });
        await reserve(ben, { time: '22:00' });
        const eight = async (viewer) => (await slots({ changing: id }, viewer)).items[6].available;
        assert.deepEqual([await eight(ana), await eight(ben)], [true, false]);

        const moved = await ana.patch(`/reservations/${id}`, { time: '20:30', partySize: 3 });
        assert.deepEqual([moved.time, moved.partySize, moved.status, moved.note], ['20:30', 3, 'confirmed', 'Window']);
        for (const change of [{ time: '21:30' }, { partySize: 6 }, { time: '17:00', note: 'Lost' }]) {
            await assert.rejects(ana.patch(`/reservations/${id}`, change), { status: 409 });
        }
        assert.deepEqual(await ana.get(`/reservations/${id}`), moved);
        assert.ok(!(await freeTimes()).includes('20:30'));
    });

    test('a table search gives each venue with room its nearest three times', async () => {
        const [busy, open, shut, late] = [
            await openRestaurant(server, ONE_TABLE),
            await openRestaurant(server),
            await openRestaurant(server, null, FRIDAY_NIGHT),
            await openRestaurant(server, null, { hours: everyDay(['22:30', '03:00']) }),
        ];
        await busy.reserve(ana);
        const ids = [busy, open, shut, late].map(({ venue }) => venue.id);
        const rows = await server.db.selectFrom('venues').selectAll().where('id', 'in', ids).execute();
        async function search(date, time) {
            const found = await freeTimesForVenues(server.ctx(), rows, { date, time, partySize: 2 });
            return ids.map((id) =>
                found
                    .get(id)
                    ?.map((slot) => slot.time)
                    .join(' '),
            );
        }
        assert.deepEqual(await search(TOMORROW, '21:00'), [
            '22:30 23:00',
            '20:30 21:00 21:30',
            undefined,
            '22:30 23:00',
        ]);
        assert.equal((await search('2027-01-13', '00:00'))[3], '23:30 00:00 00:30');
    });

    test('the calendar link opens without a session, for a few minutes', async () => {
        const { reserve } = await openRestaurant(server, null, { name: 'Sal; Mar, y\nTierra' });
        const { id } = await reserve(ana);
        const { url } = await ana.post(`/reservations/${id}/calendar-link`);
        const file = await server.guest.get(url);
        assert.match(file, /DTSTART:20270112T200000Z\r\nDTEND:20270112T213000Z/);
        assert.match(file, /SUMMARY:Sal\\; Mar\\, y(\\n| )Tierra\\, party of 2/);
        assert.ok(!url.includes(ana.token));
        server.clock.advance(6 * 60_000);
        await assert.rejects(server.guest.get(url), { status: 404 });
    });
});
