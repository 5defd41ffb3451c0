import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Refusal } from '../../errors.js';
import { noticeTitles, openRestaurant, table, TOMORROW } from '../../testing/bookings.js';
import { useTestServer } from '../../testing/testServer.js';
import { reserve as reserveFor } from './reserve.js';

// The embedded database takes these in turn; on PostgreSQL they really run at once.
const server = useTestServer();
const ACTIVE = ['requested', 'confirmed'];

const outcomeOf = (call) =>
    call.then(
        () => 'done',
        (error) => {
            if (!(error instanceof Refusal) && error.status !== 409) throw error;
            return error.code;
        },
    );

const count = (outcomes, wanted) => outcomes.filter((outcome) => outcome === wanted).length;

/** Rows only: hashing 200 passwords would take most of the test's time. */
function addDiners(total, prefix) {
    const people = Array.from({ length: total }, (_, index) => ({
        displayName: `Diner ${index}`,
        handle: `${prefix}${index}`,
        searchName: `diner ${index}`,
        createdAt: server.clock.now(),
    }));
    return server.db.insertInto('users').values(people).returning('id').execute();
}

const race = (diners, venue) =>
    Promise.all(
        diners.map((diner) =>
            outcomeOf(
                reserveFor(server.ctx(), diner, { venueId: venue.id, date: TOMORROW, time: '21:00', partySize: 2 }),
            ),
        ),
    );

test('200 diners racing for 10 tables get exactly 10 bookings', async () => {
    const tables = Array.from({ length: 10 }, (_, index) => table(`T${index}`, 1, 4));
    const { venue, dayBook } = await openRestaurant(server, { tables, instant: true });
    const outcomes = await race(await addDiners(200, 'racer'), venue);
    assert.deepEqual([count(outcomes, 'done'), count(outcomes, 'slot_taken')], [10, 190]);
    assert.equal(new Set((await dayBook()).items.map((item) => item.table.id)).size, 10);
});

test('a race cannot pass the limit on arrivals', async () => {
    const { venue } = await openRestaurant(server, { maxArrivals: 7 });
    assert.equal(count(await race(await addDiners(30, 'arrival'), venue), 'done'), 3);
});

test('one diner asking many times at once, with no key, gets one reservation', async () => {
    const { reserve } = await openRestaurant(server);
    const ana = await server.signUp('Ana');
    const outcomes = await Promise.all(
        ['20:00', '20:30', '21:00', '21:00'].map((time) => outcomeOf(reserve(ana, { time }))),
    );
    assert.deepEqual([count(outcomes, 'done'), count(outcomes, 'duplicate_reservation')], [1, 3]);
});

test('an accept racing a cancel ends cancelled, and the guest hears only of an accept that happened', async () => {
    const { reserve, owner, freeTimes } = await openRestaurant(server, { tables: [table('1', 1, 4)] });
    const ana = await server.signUp('Ana');
    let accepted = 0;
    for (let round = 0; round < 16; round += 1) {
        const { id } = await reserve(ana);
        const calls = { accept: owner, cancel: ana };
        const order = round % 2 ? ['accept', 'cancel'] : ['cancel', 'accept'];
        const outcomes = await Promise.all(
            order.map((action) => outcomeOf(calls[action].post(`/reservations/${id}/${action}`))),
        );
        assert.equal(outcomes[order.indexOf('cancel')], 'done');
        if (outcomes[order.indexOf('accept')] === 'done') accepted += 1;
        assert.equal((await owner.get(`/reservations/${id}`)).status, 'cancelled');
    }
    assert.equal((await noticeTitles(ana)).length, accepted);
    assert.ok((await freeTimes()).includes('21:00'));
});

test('the database itself refuses an overlap, and a second reservation of an evening', async () => {
    const { reserve } = await openRestaurant(server, { tables: [table('1', 1, 4)] });
    const { id } = await reserve(await server.signUp('Ana'));
    const row = await server.db.selectFrom('reservations').selectAll().where('id', '=', id).executeTakeFirst();
    const copy = (changes) =>
        server.db
            .insertInto('reservations')
            .values({ ...row, id: undefined, ...changes })
            .execute();
    await assert.rejects(copy({ userId: null }), { constraint: 'reservations_table_free' });
    await assert.rejects(copy({ tableId: null }), { constraint: 'reservations_one_an_evening' });
});

test('random book, change, cancel and decline steps never overlap a table, and slots tell the truth', async () => {
    const tables = [table('A', 1, 2), table('B', 2, 4), table('C', 3, 6)];
    const { owner, reserve, dayBook, freeTimes } = await openRestaurant(server, { tables, stayMinutes: 90 });
    const diners = await Promise.all(['Ana', 'Ben', 'Cai', 'Dev', 'Eli', 'Fay'].map((name) => server.signUp(name)));
    const activeNow = async () => (await dayBook()).items.filter(({ status }) => ACTIVE.includes(status));

    async function take({ action, who, ...wanted }, active) {
        const diner = diners[who];
        const held = active.find(({ userId }) => userId === diner.id);
        if (!held) {
            const isOffered = (await freeTimes({ partySize: wanted.partySize })).includes(wanted.time);
            return assert.equal((await outcomeOf(reserve(diner, wanted))) === 'done', isOffered);
        }
        const url = `/reservations/${held.id}`;
        const calls = {
            book: () => reserve(diner, wanted),
            change: () => diner.patch(url, wanted),
            cancel: () => diner.post(`${url}/cancel`),
            decline: () => owner.post(`${url}/decline`),
            accept: () => owner.post(`${url}/accept`),
        };
        if ((await outcomeOf(calls[action]())) !== 'done') assert.deepEqual(await owner.get(url), held);
    }

    function checkFloor(active) {
        assert.equal(new Set(active.map(({ userId }) => userId)).size, active.length);
        for (const stay of active) {
            const { minSeats, maxSeats } = tables.find(({ name }) => name === stay.table.name);
            assert.ok(minSeats <= stay.partySize && stay.partySize <= maxSeats);
            const sharing = active.filter((other) => other.table.id === stay.table.id);
            assert.deepEqual(
                sharing.filter((other) => other.startsAt < stay.endsAt && stay.startsAt < other.endsAt),
                [stay],
            );
        }
    }

    const step = fc.record({
        action: fc.constantFrom('book', 'change', 'change', 'cancel', 'decline', 'accept'),
        who: fc.nat(diners.length - 1),
        time: fc.constantFrom('20:00', '20:30', '21:00', '21:30', '22:00', '22:30'),
        partySize: fc.integer({ min: 1, max: 7 }),
    });
    async function holds(steps) {
        await server.db.deleteFrom('reservations').execute();
        let active = [];
        for (const next of steps) {
            await take(next, active);
            active = await activeNow();
            checkFloor(active);
        }
    }
    await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 30 }), holds), {
        seed: 4,
        numRuns: 12,
    });
});
