import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiledOnce.js';
import { notFound } from '../../errors.js';
import { boolean, instant, integer, object, string } from '../../http/shapes.js';
import { merged } from '../../merged.js';
import { toLocal } from '../../time/zone.js';
import { POST_SUMMARY_COLUMNS, postSummary, toPostSummary } from '../posts/card.js';

/** What both the buyer and the organiser may see of a ticket. */
export const TICKET_FIELDS = {
    id: string,
    postId: string,
    ticketTypeId: string,
    typeName: string,
    qty: integer,
    totalMinor: integer,
    currency: string,
    status: string,
    reason: string,
    createdAt: instant,
    scannedAt: instant,
    scannedLocal: string,
    payment: object({ status: string, url: string, declineReason: string }),
};

export const ownTicket = object({
    ...TICKET_FIELDS,
    buyerId: string,
    qrToken: string,
    paymentRef: string,
    holdExpiresAt: instant,
    holdSecondsLeft: integer,
    isUpcoming: boolean,
    post: postSummary,
});

const latestPayment = sql`(
    select json_build_object('status', status, 'url', url, 'declineReason', decline_reason) from payments
    where ticket_id = tickets.id order by status = 'declined', tried_at desc limit 1
)`;

export const selectTickets = ({ db }) =>
    db
        .selectFrom('tickets')
        .innerJoin('ticketTypes', 'ticketTypes.id', 'tickets.ticketTypeId')
        .innerJoin('posts', 'posts.id', 'tickets.postId')
        .innerJoin('venues', 'venues.id', 'tickets.venueId')
        .selectAll('tickets')
        .select([...POST_SUMMARY_COLUMNS, 'ticketTypes.name as typeName', latestPayment.as('payment')]);

/** A hold that has run out reads as cancelled, whether or not its row has been changed yet. */
export function toTicket(row, now) {
    const isHold = row.status === 'pending_payment';
    const holdSecondsLeft = isHold ? Math.max(0, Math.ceil((row.holdExpiresAt - now) / 1000)) : null;
    const lapsed = holdSecondsLeft === 0 && { status: 'cancelled', reason: 'expired' };
    return merged(row, lapsed, {
        holdSecondsLeft,
        scannedLocal: row.scannedAt && toLocal(row.scannedAt, row.zone),
        isUpcoming: row.endsAt > now && row.status !== 'refunded',
        payment: row.payment ?? null,
        post: toPostSummary(row, now),
    });
}

const findTicket = compiledOnce((db, { id }) =>
    selectTickets({ db }).select(['venues.verifiedAt', 'venues.status as venueStatus']).where('tickets.id', '=', id),
);

export async function readTicket({ db, now }, id) {
    const [row] = await findTicket(db, { id });
    if (!row) throw notFound('ticket');
    return toTicket(row, now);
}
