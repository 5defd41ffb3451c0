import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { enter } from '../../demo/apiClient.js';
import { drawPicture } from '../../demo/art/index.js';
import { publishEvent } from '../../testing/events.js';
import { hireDoorStaff } from '../../testing/staff.js';
import { useTestServer } from '../../testing/testServer.js';

const server = useTestServer({ adapters: { sendCode: async () => {} } });

const TOMORROW = '2027-01-12';
const reserve = (guest, venue, more) =>
    guest.post('/reservations', { venueId: venue.id, date: TOMORROW, time: '21:00', partySize: 2, ...more });
const review = (author, venue, stars) => author.post('/reviews', { venueId: venue.id, stars, text: 'A fine evening.' });
const rowOf = (table, id) => server.db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();

async function openBusiness() {
    const owner = await server.signUp('Carmen');
    return { owner, venue: await server.openVenue(owner) };
}

/** The tables in which any row, in any column, mentions one of `traces`. */
async function tablesMentioning(traces) {
    const { rows: tables } = await sql`select tablename from pg_tables where schemaname = current_schema()`.execute(
        server.db,
    );
    const found = [];
    for (const { tablename } of tables) {
        const { rows } = await sql`
            select 1 from ${sql.table(tablename)} kept
            where kept::text ilike any(${traces.map((trace) => `%${trace}%`)}::text[])`.execute(server.db);
        if (rows.length > 0) found.push(tablename);
    }
    return found;
}

test('a deleted member leaves no trace, while the venue keeps its records', async () => {
    const { owner, venue } = await openBusiness();
    const event = await publishEvent(server, owner, venue);
    const zoe = await hireDoorStaff(server, owner, await server.openVenue(owner));
    const photo = await zoe.upload('/media', await drawPicture({ category: 'cafe', seed: 1 }), 'me.jpg');
    const profile = { displayName: 'Zoraida Quintanar', handle: 'zoraq', avatarId: photo.id };
    const { handle, email, avatarUrl } = await zoe.patch('/me', profile);
    await owner.patch('/me', { isPrivate: true });

    await zoe.post('/follows', { followeeId: owner.id });
    await owner.post('/follows', { followeeId: zoe.id });
    await zoe.post('/saves', { targetType: 'venue', targetId: venue.id });
    await zoe.post('/going', { targetId: venue.id, date: TOMORROW });
    await zoe.post('/comments', { venueId: venue.id, text: 'Zoraida was here' });
    await zoe.post('/reports', { targetType: 'venue', targetId: venue.id, reason: 'other' });
    await zoe.post('/auth/forgot-password', { email });
    const written = await review(zoe, venue, 4);
    const reservation = await reserve(zoe, venue, { note: 'Under the name Quintanar' });
    const ticket = await event.buy(zoe, 2);
    await event.hold(zoe, 3);
    const traces = [zoe.id, zoe.displayName, 'Zoraida', 'Quintanar', handle, email];
    assert.ok((await tablesMentioning(traces)).length > 10);

    await zoe.delete('/me');

    assert.deepEqual(await tablesMentioning(traces), []);
    await assert.rejects(zoe.get('/me'), { status: 401 });
    assert.equal((await rowOf('reviews', written.id)).userId, null);
    assert.equal((await server.guest.get(`/venues/${venue.id}`)).ratingAvg, 4);
    assert.equal((await rowOf('tickets', ticket.id)).status, 'valid');
    assert.equal((await event.stock()).remaining, 8);
    assert.equal((await rowOf('reservations', reservation.id)).status, 'cancelled');
    assert.match((await owner.get('/notices')).items[0].title, /cancel/i);
    await server.runJobs();
    await assert.rejects(server.guest.get(avatarUrl), { status: 404 });
    await server.guest.post('/auth/signup', { displayName: 'Someone New', email, password: 'a long password' });
});

test('reviews can go too, and the rating follows', async () => {
    const { venue } = await openBusiness();
    const leaver = await enter(server.app, '/auth/verify-code', { phone: '+34655443322', code: '000000' });
    await review(await server.signUp('Ben'), venue, 5);
    await review(leaver, venue, 1);

    await leaver.delete('/me', { deleteReviews: 'true' });

    const { ratingAvg, ratingCount } = await server.guest.get(`/venues/${venue.id}`);
    assert.deepEqual([ratingAvg, ratingCount], [5, 1]);
    assert.deepEqual(await tablesMentioning(['655443322']), []);
});

test('an owner must first settle reservations, then sold tickets', async () => {
    const { owner, venue } = await openBusiness();
    const guest = await server.signUp('Ben');
    const unsettled = { status: 409, code: 'venues_unsettled' };

    const reservation = await reserve(guest, venue);
    await assert.rejects(owner.delete('/me'), unsettled);
    await owner.post(`/reservations/${reservation.id}/decline`);

    const ticket = await (await publishEvent(server, owner, venue)).buy(guest, 1);
    await assert.rejects(owner.delete('/me'), unsettled);
    await owner.post(`/tickets/${ticket.id}/refund`);
    await server.runJobs();

    await owner.delete('/me');
    await assert.rejects(guest.get(`/venues/${venue.id}`), { status: 404 });
    assert.equal((await rowOf('venues', venue.id)).phone, null);
    assert.equal((await guest.get(`/tickets/${ticket.id}`)).status, 'refunded');
});

test('a reservation and its owner leaving never both succeed', async () => {
    for (let round = 0; round < 5; round++) {
        const [{ owner, venue }, guest] = [await openBusiness(), await server.signUp('Ben')];
        const outcomes = await Promise.allSettled([reserve(guest, venue), owner.delete('/me')]);
        const refusals = outcomes.filter(({ status }) => status === 'rejected');
        assert.equal(refusals.length, 1);
        assert.ok(refusals[0].reason.status < 500);
    }
});
