import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@city-plans/rules/constants.js';
import fc from 'fast-check';
import { Refusal } from '../../errors.js';
import { publishEvent } from '../../testing/events.js';
import { dyingAfter, steeredProcessor, survive } from '../../testing/processor.js';
import { TEST_NOW, useTestServer } from '../../testing/testServer.js';
import { cancelEvent } from '../posts/editing.js';
import { checkOut } from './checkout.js';
import { pay, reconcilePayments } from './paying.js';
import { refundTicket } from './refunds.js';
import { releaseHold } from './service.js';
import { readTicket } from './view.js';

const processor = steeredProcessor();
const server = useTestServer({ adapters: { payments: processor.adapter } });

const CAPACITY = 6;
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

const payById = async (ctx, { id }) => pay(ctx, await readTicket(ctx, id));

const ACTIONS = {
    checkOut: ({ ctx, buyer, event, qty }) => checkOut(ctx, buyer, { ticketTypeId: event.type.id, qty }),
    pay: ({ ctx, ticket }) => ticket && payById(ctx, ticket),
    buy: async (step) => payById(step.ctx, await ACTIONS.checkOut(step)),
    release: ({ ctx, ticket }) => ticket && releaseHold(ctx, ticket.id),
    refund: ({ ctx, ticket }) => ticket && refundTicket(ctx, ticket.id),
    scan: ({ owner, event, ticket }) =>
        ticket?.qrToken &&
        owner.post('/tickets/scan', { postId: event.id, qrToken: ticket.qrToken, scanId: ticket.id }),
    wait: ({ qty }) => server.clock.advance(qty * 4 * MINUTE_MS),
    finishPaying: ({ qty }) => processor.finish(qty === 1 ? 'declined' : 'approved'),
    reconcile: ({ ctx }) => reconcilePayments(ctx),
    cancel: ({ ctx, owner, event, qty }) => qty === 1 && cancelEvent(ctx, owner, event.id),
};

const step = fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS), 'buy', 'buy', 'buy', 'pay', 'wait'),
    pick: fc.nat(11),
    qty: fc.integer({ min: 1, max: 4 }),
    answer: fc.constantFrom('approved', 'approved', 'declined', 'pending', 'pending', 'unanswered', 'unreachable'),
    diesAfter: fc.oneof(fc.constant(Infinity), fc.nat(12)),
});

// The steps of one round run at the same time.
const rounds = fc.array(fc.array(step, { minLength: 1, maxLength: 3 }), { minLength: 8, maxLength: 16 });

test('money taken less money refunded is always the value of valid and used tickets', async () => {
    const [owner, ...buyers] = await Promise.all([1, 2, 3, 4, 5].map(() => server.signUp()));
    const venue = await server.openVenue(owner);
    const seen = new Set();

    async function play(script) {
        server.clock.set(TEST_NOW);
        processor.reset();
        const event = await publishEvent(server, owner, venue, { capacity: CAPACITY });
        const readTickets = () =>
            server.db.selectFrom('tickets').selectAll().where('postId', '=', event.id).orderBy('createdAt').execute();

        for (const round of script) {
            server.clock.advance(1000);
            const tickets = await readTickets();
            processor.next = round[0].answer;
            const run = async ({ action, pick, qty, diesAfter }) => {
                const who = { owner, buyer: buyers[pick % buyers.length], ticket: tickets[pick % tickets.length] };
                await ACTIONS[action]({ ctx: dyingAfter(server.ctx(), diesAfter), event, qty, ...who });
            };
            await Promise.all(
                round.map((one) => run(one).catch((error) => error instanceof Refusal || survive(error))),
            );
        }

        processor.finish();
        server.clock.advance(2 * HOUR_MS);
        await server.runJobs();
        const tickets = await readTickets();
        const sold = tickets.filter(({ status }) => status === 'valid' || status === 'used');
        assert.equal(sum(processor.amounts('approved')), sum(sold.map(({ totalMinor }) => totalMinor)));
        const seats = sum(sold.map(({ qty }) => qty));
        const stock = await event.stock();
        assert.deepEqual([stock.sold, stock.remaining], [seats, CAPACITY - seats]);
        if ((await owner.get(`/posts/${event.id}`)).cancelledAt) assert.equal(seats, 0);
        for (const { status, reason } of tickets) seen.add(reason ?? status);
    }

    await fc.assert(fc.asyncProperty(rounds, play), { seed: 6, numRuns: 80, endOnFailure: true });
    const everyEnding = ['event_cancelled', 'expired', 'organiser', 'paid_late', 'released', 'used', 'valid'];
    assert.deepEqual([...seen].sort(), everyEnding);
});
