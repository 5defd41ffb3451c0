import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@city-plans/rules/constants.js';
import { payFor, publishEvent } from '../../testing/events.js';
import { dyingAfter, steeredProcessor, survive } from '../../testing/processor.js';
import { TEST_NOW, useTestServer } from '../../testing/testServer.js';
import { openSocket } from '../../testing/testSocket.js';
import { pay } from './paying.js';
import { readTicket } from './view.js';

const processor = steeredProcessor();
const server = useTestServer({ adapters: { payments: processor.adapter } });
let owner, venue, ana, ben;

beforeEach(async () => {
    server.clock.set(TEST_NOW);
    processor.reset();
    owner ??= await server.signUp('Carmen');
    venue ??= await server.openVenue(owner);
    [ana, ben] = await Promise.all([server.signUp('Ana'), server.signUp('Ben')]);
});

const publish = (fields) => publishEvent(server, owner, venue, fields);
const key = (value) => ({ 'idempotency-key': value });
const reread = (buyer, ticket) => buyer.get(`/tickets/${ticket.id}`);
const noticesOf = async (person) => (await person.get('/notices')).items.map(({ title }) => title);

async function counts(event) {
    const { sold, remaining } = await event.stock();
    return { sold, remaining };
}

describe('holding', () => {
    test('20 buyers at once for 5 seats make five holds, and the rest are told it is sold out', async () => {
        const event = await publish({ capacity: 5 });
        const buyers = await Promise.all(Array.from({ length: 20 }, () => server.signUp()));
        const ends = await Promise.all(buyers.map((buyer) => event.hold(buyer).catch((error) => error)));
        assert.equal(ends.filter(({ status }) => status === 'pending_payment').length, 5);
        assert.equal(ends.filter(({ code, message }) => code === 'sold_out' && message === 'Sold out').length, 15);
        assert.deepEqual(processor.amounts('approved'), []);
    });

    test('with 6 of 10 held, 6 more are refused saying that 4 remain, and 4 works', async () => {
        const event = await publish();
        const hold = await event.hold(ana, 6);
        assert.deepEqual([hold.totalMinor, hold.qrToken], [9000, null]);
        assert.equal(hold.holdExpiresAt, '2027-01-11T11:10:00.000Z');
        await assert.rejects(event.hold(ben, 6), { code: 'sold_out', remaining: 4, message: /Sold out.*4/ });
        assert.equal((await event.hold(ben, 4)).status, 'pending_payment');
    });

    test('an expired or abandoned hold frees its seats with no job run', async () => {
        const event = await publish({ capacity: 2 });
        const first = await event.hold(ana, 2);
        server.clock.advance(10 * MINUTE_MS);
        assert.equal((await event.stock()).remaining, 2);
        assert.equal((await reread(ana, first)).status, 'cancelled');
        const second = await event.hold(ben, 2);
        await ben.post(`/tickets/${second.id}/release`);
        assert.equal((await event.stock()).remaining, 2);
        await assert.rejects(payFor(ben, second), { code: 'hold_expired' });
    });

    test('a person has one hold on an event, and a change that fails keeps it', async () => {
        const event = await publish({ capacity: 5 });
        await Promise.all([1, 2, 3].map((qty) => event.hold(ana, qty)));
        const hold = await event.hold(ana, 4);
        await event.hold(ben, 1);
        await assert.rejects(event.hold(ana, 5), { code: 'sold_out', remaining: 4 });
        assert.deepEqual(
            (await ana.get('/tickets')).items.map(({ id }) => id),
            [hold.id],
        );
        assert.equal((await ana.get(`/posts/${event.id}`)).hold.id, hold.id);
        assert.equal((await ben.get(`/posts/${event.id}`)).hold.qty, 1);
    });

    test('free tickets skip payment, and a repeated key gets the same ones', async () => {
        const event = await publish({ priceMinor: 0 });
        const tickets = await Promise.all([1, 2, 3].map(() => event.hold(ana, 2, key('once'))));
        assert.equal(new Set(tickets.map(({ id }) => id)).size, 1);
        assert.equal((await payFor(ana, tickets[0])).qrToken, tickets[0].qrToken);
        await assert.rejects(event.hold(ana, 3, key('once')), { code: 'idempotency_key_reused' });
        assert.deepEqual([await counts(event), processor.amounts('approved')], [{ sold: 2, remaining: 8 }, []]);
    });

    test('bad quantities, drafts and ended events sell nothing', async () => {
        const event = await publish();
        for (const qty of [0, 11, 1.5, 'two']) await assert.rejects(event.hold(ana, qty), { status: 400 });
        await assert.rejects((await publish({ status: 'draft' })).hold(ana), { status: 404 });
        server.clock.set(Date.parse(event.endsAt) - MINUTE_MS);
        const hold = await event.hold(ana);
        server.clock.advance(MINUTE_MS);
        await assert.rejects(event.hold(ben), { code: 'sales_ended' });
        await assert.rejects(payFor(ana, hold), { code: 'sales_ended' });
    });

    test('the database itself refuses to oversell', async () => {
        const { type } = await publish({ capacity: 3 });
        const oversell = server.db.updateTable('ticketTypes').set({ sold: 2, held: 2 }).where('id', '=', type.id);
        await assert.rejects(oversell.execute(), { constraint: 'ticket_types_stock' });
    });
});

describe('paying', () => {
    test('Pay tapped four times for 2 × €15 makes one charge of 3000', async () => {
        const event = await publish();
        const hold = await event.hold(ana, 2);
        const replies = await Promise.all(['a', 'a', 'b', null].map((name) => payFor(ana, hold, name && key(name))));
        assert.deepEqual(
            replies.map(({ status }) => status),
            Array(4).fill('valid'),
        );
        assert.equal(new Set(replies.map(({ qrToken }) => qrToken)).size, 1);
        assert.match(replies[0].qrToken, /^[\w-]{32}$/);
        assert.deepEqual([processor.amounts('approved'), (await event.stock()).sold], [[3000], 2]);
    });

    test('the price is the one at the time of the hold', async () => {
        const event = await publish({ ticketTypes: [{ name: 'Seat', priceMinor: 800, currency: 'JPY', capacity: 9 }] });
        const hold = await event.hold(ana, 3);
        await owner.patch(`/posts/${event.id}`, { ticketTypes: [{ ...event.type, priceMinor: 5000 }] });
        assert.equal((await payFor(ana, hold)).currency, 'JPY');
        assert.deepEqual(processor.amounts('approved'), [2400]);
    });

    test('a decline gives its reason and keeps the hold; its key repeats it, and a new key tries again', async () => {
        const event = await publish();
        const hold = await event.hold(ana, 2);
        processor.next = 'declined';
        const decline = { status: 402, code: 'payment_declined', message: 'Not enough funds.' };
        await assert.rejects(payFor(ana, hold, key('first')), decline);
        assert.deepEqual(await counts(event), { sold: 0, remaining: 8 });
        processor.next = 'approved';
        await assert.rejects(payFor(ana, hold, key('first')), decline);
        assert.equal((await payFor(ana, hold, key('second'))).status, 'valid');
    });

    test('a pending charge gives its address, bars a second order, and settles when asked about', async () => {
        const event = await publish();
        processor.next = 'pending';
        const ticket = await event.buy(ana, 2);
        assert.deepEqual([ticket.status, ticket.payment.status], ['pending_payment', 'pending']);
        await assert.rejects(event.hold(ana, 3), { code: 'payment_in_progress', ticketId: ticket.id });
        processor.finish('approved', ticket.payment.url);
        assert.equal((await ana.get(`/tickets/${ticket.id}/payment`)).status, 'valid');
    });

    test('a charge that never arrived is reported as such, and can be tried again', async () => {
        const event = await publish();
        processor.next = 'unreachable';
        const ticket = await event.buy(ana);
        assert.equal((await ana.get(`/tickets/${ticket.id}/payment`)).payment.status, 'started');
        server.clock.advance(MINUTE_MS);
        assert.equal((await ana.get(`/tickets/${ticket.id}/payment`)).payment.status, 'unreceived');
        processor.next = 'approved';
        assert.equal((await payFor(ana, ticket)).status, 'valid');
    });

    test('Pay after the hold ran out takes the seat if it is free, and charges nothing if it is not', async () => {
        const event = await publish({ capacity: 2 });
        const holds = [await event.hold(ana), await event.hold(ben)];
        server.clock.advance(11 * MINUTE_MS);
        await event.buy(owner);
        assert.equal((await payFor(ana, holds[0])).status, 'valid');
        await assert.rejects(payFor(ben, holds[1]), { code: 'sold_out' });
        assert.deepEqual(processor.amounts('approved'), [1500, 1500]);
    });

    async function payLate(meanwhile) {
        const event = await publish({ capacity: 1 });
        processor.next = 'pending';
        const ticket = await event.buy(ana);
        server.clock.advance(11 * MINUTE_MS);
        await server.runJobs();
        processor.next = 'approved';
        await meanwhile?.(event);
        processor.finish();
        server.clock.advance(2 * MINUTE_MS);
        await Promise.all([server.runJobs(), meanwhile && ana.get(`/tickets/${ticket.id}/payment`)]);
        await server.runJobs();
        return [(await reread(ana, ticket)).status, await noticesOf(ana), processor.amounts('refunded')];
    }

    test('a payment that lands late gets the last seat if it is still free', async () => {
        assert.deepEqual(await payLate(), ['valid', ['Your ticket is ready'], []]);
    });

    test('a payment that lands after the seat was resold gets one refund and a notice', async () => {
        assert.deepEqual(await payLate((event) => event.buy(ben)), ['refunded', ['Payment refunded'], [1500]]);
    });

    test('a payment that lands after the event was cancelled is refunded', async () => {
        const cancel = (event) => owner.post(`/posts/${event.id}/cancel`);
        assert.deepEqual(await payLate(cancel), ['refunded', ['Payment refunded'], [1500]]);
    });

    test('wherever the server dies in a payment, it ends as a ticket or no charge, with no stranded hold', async () => {
        const endings = new Set();
        for (let statements = 0; statements < 12; statements++) {
            processor.reset();
            const event = await publish({ capacity: 2 });
            const hold = await event.hold(ana, 2);
            await pay(dyingAfter(server.ctx(), statements), await readTicket(server.ctx(), hold.id)).catch(survive);
            await server.runJobs();
            const { status } = await reread(ana, hold);
            server.clock.advance(10 * MINUTE_MS);
            const expected = status === 'valid' ? [[3000], { sold: 2, remaining: 0 }] : [[], { sold: 0, remaining: 2 }];
            assert.deepEqual([processor.amounts('approved'), await counts(event)], expected);
            endings.add(status);
        }
        assert.deepEqual([...endings], ['pending_payment', 'valid']);
    });
});

describe('after the sale', () => {
    test('an event from Fri 23:00 to Sat 05:00 is upcoming and scans at 01:30, and is past at 05:00', async () => {
        const event = await publish({ startsAt: '2027-01-15T22:00:00Z', endsAt: '2027-01-16T04:00:00Z' });
        const { qrToken } = await event.buy(ana);
        const lengths = () =>
            Promise.all(
                ['upcoming', 'past'].map(async (segment) => (await ana.get('/tickets', { segment })).items.length),
            );
        server.clock.set('2027-01-16T00:30:00Z');
        assert.deepEqual(await lengths(), [1, 0]);
        assert.equal((await owner.post('/tickets/scan', { postId: event.id, qrToken, scanId: 'a' })).result, 'valid');
        server.clock.set('2027-01-16T04:00:00Z');
        assert.deepEqual(await lengths(), [0, 1]);
    });

    test('refunds that race each other and a scan free the seats once, and outlast an outage', async () => {
        const event = await publish();
        const { id, qrToken } = await event.buy(ana, 3);
        await event.buy(ben, 4);
        const socket = await openSocket(await server.listen(), ana.token);
        processor.refundsFail = true;
        const [reply] = await Promise.all([
            ...[1, 2, 3].map(() => owner.post(`/tickets/${id}/refund`)),
            owner.post('/tickets/scan', { postId: event.id, qrToken, scanId: 'a' }),
        ]);
        assert.deepEqual([reply.status, reply.qrToken], ['refunded', undefined]);
        assert.equal((await socket.next('ticket.updated')).data.id, id);
        socket.close();
        assert.deepEqual(await counts(event), { sold: 4, remaining: 6 });
        await server.runJobs();
        processor.refundsFail = false;
        server.clock.advance(HOUR_MS);
        await server.runJobs();
        assert.deepEqual([processor.amounts('refunded'), await noticesOf(ana)], [[4500], ['Ticket refunded']]);
    });

    test("a ticket is its buyer's alone, and its calendar file holds no token", async () => {
        const ticket = await (await publish()).buy(ana);
        for (const other of [ben, owner]) await assert.rejects(reread(other, ticket), { status: 403 });
        await assert.rejects(ana.post(`/tickets/${ticket.id}/refund`), { status: 403 });
        const file = await server.guest.get((await ana.post(`/tickets/${ticket.id}/calendar-link`)).url);
        assert.match(file, /DTSTART:20270113T110000Z[^]*SUMMARY:Late Night Disco/);
        assert.ok(!file.includes(ticket.qrToken));
    });
});
