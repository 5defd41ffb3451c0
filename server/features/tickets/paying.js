import { sql } from 'kysely';
import { beginOperation } from '../../clock.js';
import { compiledOnce } from '../../db/compiledOnce.js';
import { inTransaction } from '../../db/sql.js';
import { conflict, Refusal } from '../../errors.js';
import { merged } from '../../merged.js';
import * as payments from '../payments/service.js';
import { postIsLive } from '../posts/card.js';
import { confirmHold } from './checkout.js';
import { showChange, tellBuyer, welcomeBuyer } from './news.js';
import { lockTicket, refundTickets } from './refunds.js';
import { expireHolds, isHeld, moveTickets, newQrToken, ticketMove } from './stock.js';
import { readTicket, toTicket } from './view.js';

const RECONCILE_BATCH = 25;

const issued = (paymentRef, qrToken = newQrToken()) => ({ status: 'valid', reason: null, qrToken, paymentRef });

const issueHeld = compiledOnce((_db, { id, ticketId, qrToken, now }) => {
    const isOnSale = sql`exists (select from posts where posts.id = tickets.post_id and ${postIsLive(now)})`;
    return ticketMove(sql`id = ${ticketId} and ${isHeld} and ${isOnSale}`, issued(id, qrToken));
});

const issueFromHold = async ({ db, now }, { id, ticketId }) =>
    (await issueHeld(db, { id, ticketId, qrToken: newQrToken(), now }))[0];

/** Money came for seats that are no longer held: the buyer gets them if they are still there, or else a refund. */
async function issueLateOrRefund(outerCtx, payment) {
    const { ticketTypeId, postId, paymentRef } = await readTicket(outerCtx, payment.ticketId);
    if (paymentRef) return undefined;
    await expireHolds(outerCtx, ticketTypeId);

    return inTransaction(outerCtx, async (ctx) => {
        // Shared, so that the event can't be cancelled between this look and the commit.
        const { isOnSale } = await ctx.db
            .selectFrom('posts')
            .select(postIsLive(ctx.now).as('isOnSale'))
            .where('id', '=', postId)
            .forShare()
            .executeTakeFirst();
        const ticket = await lockTicket(ctx, payment.ticketId);
        if (ticket.paymentRef) return undefined;
        const { unclaimed } = await ctx.db
            .selectFrom('ticketTypes')
            .select(sql`capacity - sold - held`.as('unclaimed'))
            .where('id', '=', ticketTypeId)
            .forNoKeyUpdate()
            .executeTakeFirst();

        const thisTicket = sql`id = ${ticket.id}`;
        const hasSeats = ticket.status === 'pending_payment' || ticket.qty <= unclaimed;
        if (isOnSale && hasSeats && ticket.buyerId) return (await moveTickets(ctx, thisTicket, issued(payment.id)))[0];
        return refundTickets(ctx, postId, thisTicket, { reason: 'paid_late', paymentRef: payment.id });
    });
}

/** Acts on the processor's answer. Any number of callers may do so at once; the one that issued the ticket gets it. */
async function settle(services, payment, outcome) {
    if (!outcome) return undefined;
    const ctx = beginOperation(services);
    const isApproved = outcome.status === 'approved';
    const ticket = isApproved && ((await issueFromHold(ctx, payment)) ?? (await issueLateOrRefund(ctx, payment)));
    await payments.recordOutcome(ctx, payment, outcome);
    if (ticket) await welcomeBuyer(ctx, ticket);
    return ticket;
}

const declined = (reason) => new Refusal(402, 'payment_declined', payments.declineReason({ reason }));

async function chargeFor(ctx, ticket, idempotencyKey) {
    const payment = await payments.beginAttempt(ctx, ticket, idempotencyKey);
    if (payment.status === 'declined') throw declined(payment.declineReason);
    if (!payments.isOpen(payment)) return undefined;
    const outcome = await payments.charge(ctx, payment);
    const issuedTicket = await settle(ctx, payment, outcome);
    if (outcome?.status === 'declined') throw declined(outcome.reason);
    return issuedTicket;
}

/**
 * Pays for a held ticket from `readTicket`, and is safe to repeat. The ticket comes back `valid`, or still `pending_payment` with its
 * `payment` either `pending` at a `url` or `started`, which means that the processor has not answered yet.
 */
export async function pay(ctx, ticket, idempotencyKey) {
    if (ticket.status === 'pending_payment' || ticket.status === 'cancelled') {
        await confirmHold(ctx, ticket);
        const issuedTicket = await chargeFor(ctx, ticket, idempotencyKey);
        const payment = { status: 'approved', url: null, declineReason: null };
        if (issuedTicket) return toTicket(merged(ticket, issuedTicket, { payment }), ctx.now);
        ticket = await readTicket(beginOperation(ctx), ticket.id);
    }
    if (ticket.status === 'refunded') throw conflict('ticket_refunded', 'This order has been refunded in full.');
    return ticket;
}

/** The ticket, after asking the processor about any attempt that is still open. It never charges. */
export async function checkPayment(ctx, ticketId) {
    const payment = ctx.adapters.payments && (await payments.findOpenAttempt(ctx, ticketId));
    if (payment) await settle(ctx, payment, await payments.askStatus(ctx, payment));
    return readTicket(beginOperation(ctx), ticketId);
}

async function reconcileOne(ctx, payment) {
    const outcome = await payments.askStatus(ctx, payment);
    const wasIssued = await settle(ctx, payment, outcome);
    if (!wasIssued && outcome?.status !== 'declined') return;
    const ticket = await readTicket(ctx, payment.ticketId);
    if (wasIssued)
        await tellBuyer(ctx, ticket, 'Your ticket is ready', `The payment for ${ticket.title} went through.`);
    else await showChange(ctx, ticket);
}

/** Finishes the payments that a crash, a timeout or a buyer on the processor's page left open. */
export async function reconcilePayments(ctx) {
    if (!ctx.adapters.payments) return;
    for (let batch; (batch = await payments.claimUnsettled(ctx, RECONCILE_BATCH)).length > 0;) {
        await Promise.all(batch.map((payment) => reconcileOne(ctx, payment)));
    }
}
