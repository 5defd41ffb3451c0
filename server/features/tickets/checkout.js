import { MINUTE_MS } from '@city-plans/rules/constants.js';
import { HOLD_MINUTES } from '@city-plans/rules/tickets/schemas.js';
import { sql } from 'kysely';
import { later } from '../../clock.js';
import { compiledOnce } from '../../db/compiledOnce.js';
import { inTransaction } from '../../db/sql.js';
import { conflict, notFound } from '../../errors.js';
import { keyReused } from '../../http/idempotency.js';
import { merged } from '../../merged.js';
import { paidSalesRefusal } from '../payments/service.js';
import { POST_SUMMARY_COLUMNS, postIsLive } from '../posts/card.js';
import { welcomeBuyer } from './news.js';
import {
    addTicket,
    expireHolds,
    moveTickets,
    newQrToken,
    overdueSeats,
    releaseHolds,
    STOCK_CONSTRAINT,
} from './stock.js';
import { readTicket, toTicket } from './view.js';

const TRIES = 5;

const holdEnd = (now) => later(now, HOLD_MINUTES * MINUTE_MS);

const soldOut = (remaining) =>
    conflict('sold_out', remaining > 0 ? `Sold out: only ${remaining} left.` : 'Sold out', { remaining });

const holdExpired = () => conflict('hold_expired', 'These tickets are no longer held for you. Choose them again.');

const earlierTicket = (condition, now) => sql`(
    select json_build_object(
        'id', id, 'ticketTypeId', ticket_type_id, 'qty', qty, 'isLive', hold_expires_at > ${now},
        'isPaying', exists (select from payments where ticket_id = tickets.id and status in ('started', 'pending'))
    ) from tickets where ${condition}
)`;

const findSale = compiledOnce((db, { now, ticketTypeId, buyerId, key }) => {
    const ownHold = sql`buyer_id = ${buyerId} and post_id = posts.id and status = 'pending_payment'`;
    return db
        .selectFrom('ticketTypes')
        .innerJoin('posts', 'posts.id', 'ticketTypes.postId')
        .innerJoin('venues', 'venues.id', 'posts.venueId')
        .select([...POST_SUMMARY_COLUMNS, 'venues.verifiedAt', 'venues.status as venueStatus'])
        .select(['ticketTypes.name as typeName', 'ticketTypes.priceMinor', 'ticketTypes.currency'])
        .select([
            sql`capacity - sold - held`.as('unclaimed'),
            overdueSeats(now).as('overdue'),
            postIsLive(now).as('isOnSale'),
            earlierTicket(ownHold, now).as('hold'),
            earlierTicket(sql`buyer_id = ${buyerId} and checkout_key = ${key}`, now).as('repeated'),
        ])
        .where('ticketTypes.id', '=', ticketTypeId);
});

/** All that a checkout must know, in one read that takes no lock: most of a rush is turned away on this alone. */
async function readSale({ db, now }, ticketTypeId, buyerId, key = null) {
    const [sale] = await findSale(db, { now, ticketTypeId, buyerId, key });
    if (sale?.venueStatus !== 'live' || sale.postStatus === 'draft') throw notFound('ticket type');
    return sale;
}

function requireOnSale(ctx, sale) {
    if (sale.cancelledAt) throw conflict('event_cancelled', 'This event has been cancelled.');
    if (!sale.isOnSale) throw conflict('sales_ended', 'Sales for this event have ended.');
    const refusal = sale.priceMinor > 0 && paidSalesRefusal(ctx, sale);
    if (refusal) throw refusal;
}

/** Refuses unless `qty` seats are there, counting those of the hold that they would replace. */
async function makeRoom(ctx, sale, { ticketTypeId, qty }) {
    const own = sale.hold?.isLive && sale.hold.ticketTypeId === ticketTypeId ? sale.hold.qty : 0;
    const remaining = sale.unclaimed + sale.overdue + own;
    if (qty > remaining) throw soldOut(remaining);
    if (sale.overdue > 0) await expireHolds(ctx, ticketTypeId);
}

/** Runs `attempt` again when a rival got in between its read and its write. It gives nothing when that happens. */
async function untilSettled(attempt) {
    for (let tries = 0; tries < TRIES; tries++) {
        const result = await attempt().catch((error) => {
            if (![STOCK_CONSTRAINT, 'tickets_one_hold'].includes(error.constraint)) throw error;
        });
        if (result) return result;
    }
    throw conflict('try_again', 'Lots of people are buying right now. Try again.');
}

function newTicket({ now }, sale, order) {
    const { postId, venueId, currency, priceMinor } = sale;
    const state =
        priceMinor === 0
            ? { status: 'valid', qrToken: newQrToken() }
            : { status: 'pending_payment', holdExpiresAt: holdEnd(now) };
    return merged(order, state, { postId, venueId, currency, totalMinor: priceMinor * order.qty, createdAt: now });
}

// One transaction, so that a change that can't be met leaves the old hold standing.
const replaceHold = (outerCtx, hold, ticket) =>
    inTransaction(outerCtx, async (ctx) => {
        const [released] = await releaseHolds(ctx, sql`id = ${hold.id}`);
        return released && addTicket(ctx, ticket);
    });

/** Holds seats for a buyer in place of any other hold of theirs on the event. Free seats are issued at once. */
export const checkOut = (ctx, buyer, { ticketTypeId, qty }, checkoutKey = null) =>
    untilSettled(async () => {
        const sale = await readSale(ctx, ticketTypeId, buyer.id, checkoutKey);
        const { hold, repeated } = sale;
        const isSameOrder = (ticket) => ticket.ticketTypeId === ticketTypeId && ticket.qty === qty;
        if (repeated && !isSameOrder(repeated)) throw keyReused();
        if (repeated) return readTicket(ctx, repeated.id);

        requireOnSale(ctx, sale);
        if (hold?.isLive && isSameOrder(hold)) return readTicket(ctx, hold.id);
        if (hold?.isLive && hold.isPaying) {
            throw conflict('payment_in_progress', 'Your payment for this event is still going through.', {
                ticketId: hold.id,
            });
        }
        await makeRoom(ctx, sale, { ticketTypeId, qty });
        const values = newTicket(ctx, sale, { ticketTypeId, qty, buyerId: buyer.id, checkoutKey });
        const ticket = await (hold ? replaceHold(ctx, hold, values) : addTicket(ctx, values));
        if (ticket?.status === 'valid') await welcomeBuyer(ctx, ticket);
        return ticket && toTicket(merged(sale, ticket), ctx.now);
    });

/** Makes sure, before any charge, that a ticket from `readTicket` is on sale and its seats are held. */
export async function confirmHold(ctx, ticket) {
    const isOnSale = ticket.post.status === 'published' && ticket.venueStatus === 'live';
    if (ticket.status !== 'pending_payment' || !isOnSale || paidSalesRefusal(ctx, ticket)) await renewHold(ctx, ticket);
}

/** A hold that ran out is taken up again, if its seats and its price are still there. */
const renewHold = (ctx, ticket) =>
    untilSettled(async () => {
        const sale = await readSale(ctx, ticket.ticketTypeId, ticket.buyerId);
        requireOnSale(ctx, sale);
        const { status, reason } = await readTicket(ctx, ticket.id);
        if (status !== 'cancelled') return true;
        const isReplaced = sale.hold && sale.hold.id !== ticket.id;
        if (reason !== 'expired' || isReplaced || sale.priceMinor * ticket.qty !== ticket.totalMinor)
            throw holdExpired();
        await makeRoom(ctx, sale, ticket);
        const renewal = { status: 'pending_payment', reason: null, holdExpiresAt: holdEnd(ctx.now) };
        return (await moveTickets(ctx, sql`id = ${ticket.id} and reason = 'expired'`, renewal))[0];
    });
