import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { DAY_MS } from '@city-plans/rules/constants.js';
import { testPaymentAdapter } from '../../adapters/paymentsContract.js';
import { drawPicture } from '../../demo/art/index.js';
import { payFor, publishEvent } from '../../testing/events.js';
import { dyingAfter, steeredProcessor, survive } from '../../testing/processor.js';
import { TEST_NOW, useTestServer } from '../../testing/testServer.js';
import { checkOut } from '../tickets/checkout.js';
import { cancelEvent } from './editing.js';

const server = useTestServer();
let owner, venue, ana, ben;

async function setScene() {
    server.clock.set(TEST_NOW);
    [owner, ana, ben] = await Promise.all(['Carmen', 'Ana', 'Ben'].map((name) => server.signUp(name)));
    venue = await server.openVenue(owner);
}

const publish = (fields) => publishEvent(server, owner, venue, fields);
const create = (fields) => owner.post('/posts', { venueId: venue.id, kind: 'offer', title: 'Two for one', ...fields });
const change = (post, fields) => owner.patch(`/posts/${post.id}`, fields);
const noticesOf = async (person) => (await person.get('/notices')).items.map(({ body }) => body);

describe('posts', () => {
    beforeEach(setScene);

    test('a place lists its begun offers and unended events, and a draft is for its owner alone', async () => {
        const draft = await create({ status: 'draft' });
        const offer = await create({ endsLocal: '2027-01-12T23:59' });
        await create({ startsLocal: '2027-03-01T12:00' });
        const event = await publish();
        const listed = async () => {
            const { offers, events } = await server.guest.get(`/venues/${venue.id}`);
            return [...offers, ...events].map(({ id }) => id);
        };
        assert.deepEqual(await listed(), [offer.id, event.id]);
        await assert.rejects(ana.get(`/posts/${draft.id}`), { status: 404 });
        server.clock.advance(3 * DAY_MS);
        assert.deepEqual(await listed(), []);
        assert.equal((await ana.get(`/posts/${event.id}`)).status, 'ended');

        const own = async (state) => (await owner.get(`/venues/${venue.id}/posts`, { state })).items.length;
        assert.deepEqual([await own('live'), await own('draft'), await own('ended')], [1, 1, 2]);
        await assert.rejects(owner.delete(`/posts/${offer.id}`), { code: 'not_a_draft' });
        await owner.delete(`/posts/${draft.id}`);
        assert.equal(await own('draft'), 0);
    });

    test('the card has the lowest price still on sale, and is sold out only when every type is', async () => {
        const ticketTypes = [900, 1400].map((priceMinor) => ({ name: 'Entry', priceMinor, capacity: 2 }));
        const event = await publish({ ticketTypes });
        const card = async () => {
            const { priceFromMinor, remaining, soldOut } = await ana.get(`/posts/${event.id}`);
            return [priceFromMinor, remaining, soldOut];
        };
        assert.deepEqual(await card(), [900, 4, false]);
        await event.buy(ana, 2);
        assert.deepEqual(await card(), [1400, 2, false]);
        await ben.post('/tickets/checkout', { ticketTypeId: event.ticketTypes[1].id, qty: 2 });
        assert.deepEqual(await card(), [900, 0, true]);
    });

    test('bad posts are refused, and nothing is made', async () => {
        const event = { kind: 'event', startsAt: '2027-02-01T20:00:00Z' };
        const type = { name: 'Entry', priceMinor: 100, capacity: 5 };
        const faults = [
            ...[{ title: ' ' }, { title: 'x'.repeat(81) }, { kind: 'event' }, { ticketTypes: [type] }],
            ...[{ startsLocal: '2027-03-28T02:30' }, { ...event, endsAt: event.startsAt }, { coverId: venue.id }],
            ...[{ priceMinor: -1 }, { priceMinor: 9.5 }, { capacity: 0 }, { currency: 'euro' }, { id: venue.id }].map(
                (fault) => ({ ...event, ticketTypes: [{ ...type, ...fault }] }),
            ),
        ];
        for (const fields of faults) await assert.rejects(create(fields), { status: 400 }, JSON.stringify(fields));
        assert.deepEqual((await owner.get(`/venues/${venue.id}/posts`)).items, []);
    });

    test('a picture stays through an edit until it is taken off', async () => {
        const jpeg = await drawPicture({ category: 'bar', seed: 'post' });
        const { id: coverId } = await owner.upload('/media', jpeg, 'cover.jpg');
        const post = await create({ coverId });
        assert.equal((await change(post, { title: 'Renamed' })).cover.id, coverId);
        assert.equal((await change(post, { coverId: null })).cover, null);
    });

    test('capacity stops at what is sold, and a type or an event with orders stays', async () => {
        const event = await publish();
        await event.buy(ana, 4);
        const resize = (capacity) => change(event, { ticketTypes: [{ ...event.type, capacity }] });
        await event.hold(ben, 2);
        await assert.rejects(resize(5), { code: 'capacity_below_sold' });
        server.clock.advance(DAY_MS);
        await assert.rejects(resize(3), { code: 'capacity_below_sold', message: /\(4\)/ });
        assert.equal((await resize(4)).soldOut, true);
        await assert.rejects(change(event, { ticketTypes: [] }), { code: 'has_tickets' });
        await assert.rejects(change(event, { status: 'draft' }), { code: 'has_tickets' });
    });

    test('a changed time tells each buyer once, and other edits tell nobody', async () => {
        const event = await publish();
        await event.buy(ana);
        await event.buy(ana);
        await change(event, { title: 'Disco', startsLocal: event.startsLocal, endsLocal: null });
        await change(event, { startsLocal: '2027-01-15T23:00', endsLocal: '2027-01-16T05:00' });
        await server.runJobs();
        assert.deepEqual(await noticesOf(ana), [
            'Disco is now on Fri 15 Jan at 23:00, until 05:00. Your ticket still stands.',
        ]);
    });

    test('sales count seats, revenue after refunds, and admissions', async () => {
        const event = await publish();
        const [admitted, refunded] = [await event.buy(ana, 2), await event.buy(ben, 3), await event.buy(ben, 1)];
        await owner.post('/tickets/scan', { postId: event.id, qrToken: admitted.qrToken, scanId: 'a' });
        await owner.post(`/tickets/${refunded.id}/refund`);
        const [sales] = (await owner.get(`/posts/${event.id}/sales`)).ticketTypes;
        assert.deepEqual([sales.sold, sales.revenueMinor, sales.admitted], [3, 4500, 2]);
        const { items } = await owner.get(`/posts/${event.id}/orders`, { q: 'AN' });
        assert.deepEqual(
            items.map(({ buyerName, status }) => [buyerName, status]),
            [['Ana', 'used']],
        );
    });

    test('a cancelled event refunds and tells every buyer, even if the server dies halfway', async () => {
        const event = await publish({ capacity: 200 });
        const tickets = [];
        for (let count = 0; count < 105; count++) tickets.push(await event.buy(ana));
        const hold = await event.hold(ben);
        await cancelEvent(dyingAfter(server.ctx(), 40), owner, event.id).catch(survive);
        assert.equal((await event.stock()).sold, 105);
        await assert.rejects(payFor(ben, hold), { code: 'event_cancelled' });

        await server.runJobs();
        await owner.post(`/posts/${event.id}/cancel`);
        for (const { paymentRef } of tickets) {
            assert.equal((await server.adapters.payments.status(paymentRef)).status, 'refunded');
        }
        const told = await server.db.selectFrom('notices').select('title').where('userId', '=', ana.id).execute();
        assert.deepEqual(told, Array(105).fill({ title: 'Event cancelled' }));
        assert.equal((await event.stock()).remaining, 200);
        await assert.rejects(change(event, { status: 'published' }), { code: 'event_cancelled' });
    });

    test('under serve, paid tickets need an adapter and a verified venue, and free ones need neither', async () => {
        const serve = (adapters) => ({ ...server.ctx(), config: { mode: 'serve' }, adapters });
        const order = ({ type }) => ({ ticketTypeId: type.id, qty: 1 });
        const [paid, free] = [order(await publish()), order(await publish({ priceMinor: 0 }))];
        await assert.rejects(checkOut(serve({}), ana, paid), { code: 'payments_off' });
        await assert.rejects(checkOut(serve(server.adapters), ana, paid), { code: 'venue_not_verified' });
        assert.equal((await checkOut(serve({}), ana, free)).status, 'valid');
        await server.db.updateTable('venues').set({ verifiedAt: TEST_NOW }).where('id', '=', venue.id).execute();
        assert.equal((await checkOut(serve(server.adapters), ana, paid)).status, 'pending_payment');
    });
});

describe('the local payment adapter', () => {
    const countCharges = async (ref) =>
        (await server.db.selectFrom('localCharges').select('ref').where('ref', '=', ref).execute()).length;
    testPaymentAdapter(() => server.adapters.payments, { declinedAmount: 1, countCharges });
});

describe('a processor with a payment page', () => {
    const processor = Object.assign(steeredProcessor(), { next: 'pending' });
    testPaymentAdapter(() => processor.adapter, { pay: (url) => processor.finish('approved', url) });
});
