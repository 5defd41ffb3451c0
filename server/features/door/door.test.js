import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { judgeOffline, venueTime } from '@city-plans/rules/door/verdicts.js';
import { publishEvent } from '../../testing/events.js';
import { hireDoorStaff } from '../../testing/staff.js';
import { useTestServer } from '../../testing/testServer.js';

// The event runs from Friday 23:00 to Saturday 05:00 in Madrid, which is an hour ahead of UTC.
const NIGHT = { startsAt: '2027-01-15T22:00:00Z', endsAt: '2027-01-16T04:00:00Z' };
const friday = (time) => new Date(`2027-01-15T${time}:00+01:00`).toISOString();
const hashOf = (ticket) => createHash('sha256').update(ticket.qrToken).digest('hex').slice(0, 32);

const server = useTestServer();
let owner, venue, event, doorA, doorB;

beforeEach(async () => {
    server.clock.set(friday('20:00'));
    owner = await server.signUp();
    venue = await server.openVenue(owner);
    event = await publishEvent(server, owner, venue, { capacity: 50, ...NIGHT });
    [doorA, doorB] = [await hireDoorStaff(server, owner, venue), await hireDoorStaff(server, owner, venue)];
});

const buy = async (qty = 1, from = event) => from.buy(await server.signUp(), qty);
const scan = (door, { qrToken }, more) =>
    door.post('/tickets/scan', { postId: event.id, qrToken, scanId: randomUUID(), ...more });
const readList = () => doorA.get(`/posts/${event.id}/door`);
const sync = (door, ticket, time) =>
    door.post('/tickets/scan/sync', {
        postId: event.id,
        scans: [{ scanId: `${door.id} ${time}`, tokenHash: hashOf(ticket), scannedAt: friday(time) }],
    });

test('a ticket is valid once, also after midnight, and then says when it was used', async () => {
    const ticket = await buy(3);
    server.clock.set('2027-01-16T00:30:00Z');
    assert.equal((await scan(doorA, ticket)).message, 'Valid · admit 3');
    server.clock.advance(60_000);
    const again = await scan(doorB, ticket);
    assert.deepEqual([again.result, again.message], ['already_used', 'Already used at 01:30']);
});

test('a scan that is sent again gets its first answer, and its id serves no other ticket', async () => {
    const [ticket, other] = [await buy(), await buy()];
    assert.equal((await scan(doorA, ticket, { scanId: 'one' })).result, 'valid');
    assert.equal((await scan(doorA, ticket, { scanId: 'one' })).result, 'valid');
    await assert.rejects(scan(doorA, other, { scanId: 'one' }), { code: 'scan_id_reused' });
    assert.equal((await scan(doorA, other)).result, 'valid');
});

test('of simultaneous scans, one is valid', async () => {
    const ticket = await buy();
    const verdicts = await Promise.all([doorA, doorB, owner, doorA, doorB].map((door) => scan(door, ticket)));
    assert.equal(verdicts.filter(({ result }) => result === 'valid').length, 1);
});

test('a refusal names its reason and never uses the ticket up', async () => {
    const otherNight = await publishEvent(server, owner, venue, NIGHT);
    const otherVenue = await publishEvent(server, owner, await server.openVenue(owner), NIGHT);
    const [early, elsewhere, refunded] = [await buy(1, otherNight), await buy(1, otherVenue), await buy()];
    await owner.post(`/tickets/${refunded.id}/refund`);

    const messages = [];
    for (const ticket of [early, elsewhere, refunded, { qrToken: 'https://example.com/menu' }]) {
        messages.push((await scan(doorA, ticket)).message);
    }
    assert.deepEqual(messages, ['Wrong event', 'Wrong venue', 'Refunded', 'Not a ticket']);
    assert.equal((await scan(owner, early, { postId: otherNight.id })).result, 'valid');
    assert.equal((await scan(owner, elsewhere, { postId: otherVenue.id })).result, 'valid');
});

test('the list holds hashes only, and is enough to judge offline', async () => {
    const ticket = await buy(2);
    const list = await readList();
    assert.ok(!JSON.stringify(list).includes(ticket.qrToken));

    const tokenHash = hashOf(ticket);
    assert.equal(judgeOffline(list, [], tokenHash).result, 'valid');
    assert.deepEqual(judgeOffline(list, [{ tokenHash, scannedAt: friday('23:02') }], tokenHash), {
        result: 'already_used',
        usedTime: '23:02',
    });
    assert.equal(judgeOffline(list, [], hashOf({ qrToken: 'unlisted' })).result, 'unverified');
});

test("an offline door tells the venue's time across a clock change", async () => {
    server.clock.set('2027-03-27T21:10:00Z');
    const { offsets } = await readList();
    assert.deepEqual(
        ['2027-03-28T00:59:00Z', '2027-03-28T01:00:00Z'].map((at) => venueTime(at, offsets)),
        ['01:59', '03:00'],
    );
});

test('two offline doors admit one ticket: the first scan wins even if it syncs last', async () => {
    const buyer = await server.signUp();
    const ticket = await event.buy(buyer, 1);
    server.clock.set(friday('23:30'));
    for (let round = 0; round < 2; round++) {
        await sync(doorB, ticket, '23:05');
        await sync(doorA, ticket, '23:02');
    }
    assert.equal((await buyer.get(`/tickets/${ticket.id}`)).scannedAt, friday('23:02'));
    const { conflicts, inside } = await readList();
    assert.deepEqual(
        conflicts.map(({ kind, time, firstTime }) => [kind, time, firstTime]),
        [['duplicate', '23:05', '23:02']],
    );
    assert.equal(inside, 1);
});

test('a ticket refunded before an offline entry stays refunded, and is flagged', async () => {
    const ticket = await buy();
    server.clock.set(friday('21:10'));
    await owner.post(`/tickets/${ticket.id}/refund`);
    server.clock.set(friday('21:30'));
    await sync(doorA, ticket, '21:20');

    assert.deepEqual(
        (await readList()).conflicts.map(({ kind, time }) => [kind, time]),
        [['refunded', '21:20']],
    );
    assert.equal((await scan(doorB, ticket)).result, 'refunded');
});

test('ten sold; one door admits four, the other three and a repeat: seven are inside', async () => {
    const tickets = [];
    while (tickets.length < 10) tickets.push(await buy());
    for (const ticket of tickets.slice(0, 4)) await scan(doorA, ticket);
    for (const ticket of tickets.slice(3, 7)) await scan(doorB, ticket);
    const { sold, inside } = await readList();
    assert.deepEqual({ sold, inside }, { sold: 10, inside: 7 });
});

test('staff scan only between accepting and being removed', async () => {
    const ticket = await buy();
    const sam = await server.signUp('Sam Doorman');
    await assert.rejects(owner.post(`/venues/${venue.id}/staff`, { handle: 'nobody-at-all' }), { status: 400 });
    const { id } = await owner.post(`/venues/${venue.id}/staff`, { handle: `@${sam.handle.toUpperCase()}` });
    await assert.rejects(scan(sam, ticket), { status: 403 });

    await sam.post(`/staff/${(await sam.get('/staff/invitations')).items[0].id}/accept`);
    assert.deepEqual(
        (await sam.get(`/venues/${venue.id}/door-events`)).items.map((listed) => listed.id),
        [event.id],
    );

    const [listed] = (await owner.get(`/venues/${venue.id}/staff`)).items.filter((member) => member.id === id);
    assert.deepEqual([listed.venueId, listed.userId, listed.role], [venue.id, sam.id, 'scanner']);

    await owner.delete(`/staff/${id}`);
    await assert.rejects(scan(sam, ticket), { status: 403 });
});
