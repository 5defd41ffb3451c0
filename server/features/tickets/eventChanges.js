import { dayAndMonth, shortWeekday } from '@city-plans/rules/hours/label.js';
import { sql } from 'kysely';
import { amongIds, inTransaction } from '../../db/sql.js';
import { enqueue, enqueueAll } from '../../jobs/outbox.js';
import { tellBuyer } from './news.js';
import { refundTickets } from './refunds.js';
import { isHeld, isSold, releaseHolds } from './stock.js';
import { readTicket } from './view.js';

const BATCH = 100;

/** Call it in the transaction that cancels the event, so that the refunds go on through a crash. */
export const beginCancelling = (ctx, postId) => enqueue(ctx, 'cancelEvent', { postId });

/** Undoes the next batch of a cancelled event's orders, and queues itself again while there may be more. */
export const continueCancelling = (outerCtx, { postId }) =>
    inTransaction(outerCtx, async (ctx) => {
        const batch = await ctx.db
            .selectFrom('tickets')
            .select('id')
            .where('postId', '=', postId)
            .where(sql`(${isSold} or ${isHeld})`)
            .orderBy('id')
            .limit(BATCH)
            .forNoKeyUpdate()
            .execute();
        const inBatch = amongIds(
            'id',
            batch.map(({ id }) => id),
        );
        await releaseHolds(ctx, inBatch, 'event_cancelled');
        await refundTickets(ctx, postId, sql`${inBatch} and ${isSold}`, { reason: 'event_cancelled' });
        if (batch.length === BATCH) await beginCancelling(ctx, postId);
    });

/** Queues one notice for each person with a ticket, however many they have. */
export async function announceNewTime(ctx, postId) {
    const tickets = await ctx.db
        .selectFrom('tickets')
        .distinctOn('buyerId')
        .select('id as ticketId')
        .where('postId', '=', postId)
        .where(isSold)
        .execute();
    await enqueueAll(ctx, 'newTime', tickets);
}

export async function tellNewTime(ctx, { ticketId }) {
    const ticket = await readTicket(ctx, ticketId);
    if (ticket.status === 'refunded') return;
    const { title, startsLocal, endsLocal, endIsAssumed } = ticket.post;
    const [day, time] = startsLocal.split('T');
    const until = endIsAssumed ? '' : `, until ${endsLocal.slice(11)}`;
    const when = `${shortWeekday(day)} ${dayAndMonth(day)} at ${time}${until}`;
    await tellBuyer(ctx, ticket, 'New time', `${title} is now on ${when}. Your ticket still stands.`);
}
