import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { noticeTitles, openRestaurant, table, TOMORROW } from '../../testing/bookings.js';
import { everyDay, TEST_NOW, useTestServer } from '../../testing/testServer.js';

const DAY_AFTER = '2027-01-13';
const STANDS = 'Change declined: your booking stands';

const server = useTestServer();
let ana, ben, place, booked;

const answer = (verb) => place.owner.post(`/reservations/${booked.id}/${verb}`);
const change = (changes) => ana.patch(`/reservations/${booked.id}`, changes);

async function standing() {
    const { status, date, time, partySize } = await ana.get(`/reservations/${booked.id}`);
    return `${status} ${date} ${time} for ${partySize}`;
}
const AS_CONFIRMED = `confirmed ${TOMORROW} 21:00 for 2`;

// Ana has the only table, at a venue that answers by hand.
beforeEach(async () => {
    server.clock.set(TEST_NOW);
    [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
    place = await openRestaurant(server, { tables: [table('1', 1, 4)], instant: false });
    booked = await place.reserve(ana);
    await answer('accept');
});

test('the table is kept while a change waits, and a decline leaves the booking as it was', async () => {
    await change({ time: '21:30' });
    const { changedFrom } = await change({ time: '14:00', partySize: 4 });
    assert.deepEqual(changedFrom, { date: TOMORROW, time: '21:00', partySize: 2 });
    await assert.rejects(place.reserve(ben), { code: 'slot_taken' });
    assert.equal((await ana.get('/reservations', { segment: 'upcoming' })).items.length, 1);
    assert.deepEqual((await place.dayBook()).totals, { reservations: 1, guests: 4, requests: 1 });

    await place.configure({ enabled: false });
    assert.equal((await answer('decline')).table.name, '1');
    assert.equal(await standing(), AS_CONFIRMED);
    assert.equal((await noticeTitles(ana)).at(-1), STANDS);
});

for (const verb of ['accept', 'cancel']) {
    test(`the old table is freed once the venue chooses to ${verb}`, async () => {
        await change({ time: '14:00' });
        await answer(verb);
        assert.equal((await place.reserve(ben)).time, '21:00');
    });
}

test('asking for the confirmed time again withdraws the change', async () => {
    await change({ time: '14:00' });
    await change({ time: '21:00' });
    assert.equal(await standing(), AS_CONFIRMED);
    assert.equal((await place.reserve(ben, { time: '14:00' })).time, '14:00');
});

test("a held day counts as the diner's one reservation of that day", async () => {
    await change({ date: DAY_AFTER });
    const refusal = { code: 'duplicate_reservation', reservationId: booked.id };
    await assert.rejects(place.reserve(ana, { time: '13:00' }), refusal);
});

for (const [wanted, now] of [
    [{ time: '13:00' }, `${TOMORROW}T12:00:00Z`],
    [{ date: DAY_AFTER }, `${TOMORROW}T20:00:00Z`],
]) {
    test(`a change to ${Object.values(wanted)} with no answer lapses at the earlier start, and the booking stands`, async () => {
        await change(wanted);
        server.clock.set(now);
        await server.runJobs();
        assert.equal(await standing(), AS_CONFIRMED);
        assert.equal((await noticeTitles(ana)).at(-1), STANDS);
    });
}

test('new hours that rule out only the change leave the booking, and those that rule out the booking ask first', async () => {
    const setHours = (opening, affected) =>
        place.owner.put(`${place.path}/hours`, { hours: everyDay(opening), affected });
    await change({ time: '14:00' });
    await assert.rejects(setHours(['13:00', '16:00']), { code: 'bookings_affected', total: 1 });
    await setHours(['20:00', '23:30'], 'cancel');
    assert.equal(await standing(), AS_CONFIRMED);
});

test('a held booking moves when its table is replaced', async () => {
    await change({ time: '14:00' });
    await place.configure({ tables: [table('Window', 1, 4)] });
    assert.equal((await answer('decline')).table.name, 'Window');
});

test('deleting the account frees both tables', async () => {
    await change({ time: '14:00' });
    await ana.delete('/me');
    assert.ok((await place.freeTimes({ partySize: 2 })).includes('21:00'));
});
