import { formatMoney } from '@city-plans/rules/money.js';
import { sql } from 'kysely';
import { inTransaction } from '../../db/sql.js';
import { conflict } from '../../errors.js';
import { enqueueAll } from '../../jobs/outbox.js';
import { tellBuyer } from './news.js';
import { moveTickets } from './stock.js';

const NEWS = {
    organiser: (event) => ['Ticket refunded', `The organiser has refunded your ticket for ${event}.`],
    event_cancelled: (event) => ['Event cancelled', `${event} has been cancelled.`],
    paid_late: (event) => ['Payment refunded', `Your payment for ${event} arrived after the tickets had gone.`],
};

/**
 * Inside a transaction: frees the seats of one event's tickets that meet `condition`, queues the return of their money
 * and tells their buyers. `changes` holds the `reason`.
 */
export async function refundTickets(ctx, postId, condition, changes) {
    const { title } = await ctx.db.selectFrom('posts').select('title').where('id', '=', postId).executeTakeFirst();
    const tickets = await moveTickets(ctx, condition, { status: 'refunded', ...changes });
    const refunds = tickets.filter((ticket) => ticket.paymentRef).map((ticket) => ({ ref: ticket.paymentRef }));
    await enqueueAll(ctx, 'refund', refunds);

    const [heading, news] = NEWS[changes.reason](title);
    for (const ticket of tickets) {
        const money = ` ${formatMoney(ticket.totalMinor, ticket.currency)} is on its way back to you.`;
        await tellBuyer(ctx, ticket, heading, ticket.paymentRef ? news + money : news);
    }
}

export const lockTicket = ({ db }, id) =>
    db.selectFrom('tickets').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirstOrThrow();

/** The organiser's refund of a whole ticket, used or not. Asking again changes nothing. */
export const refundTicket = (outerCtx, id) =>
    inTransaction(outerCtx, async (ctx) => {
        const { status, postId } = await lockTicket(ctx, id);
        if (status === 'refunded') return;
        if (status !== 'valid' && status !== 'used') throw conflict('not_paid', 'This ticket was never paid for.');
        await refundTickets(ctx, postId, sql`id = ${id}`, { reason: 'organiser' });
    });
