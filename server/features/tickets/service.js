import { sql } from 'kysely';
import { selectPage } from '../../db/paging.js';
import { amongIds } from '../../db/sql.js';
import { offerCalendarFile } from '../calendar/service.js';
import { isHeld, isSold, releaseHolds } from './stock.js';
import { readTicket, selectTickets, toTicket } from './view.js';

/** A buyer's tickets and live holds: `upcoming` soonest first; `past` (ended or refunded) or all, latest first. */
export async function listTickets(ctx, buyer, { segment, ...paging }) {
    const isUpcoming = sql`(posts.ends_at > ${ctx.now} and tickets.status <> 'refunded')`;
    const query = selectTickets(ctx)
        .where('tickets.buyerId', '=', buyer.id)
        .where(sql`(tickets.status in ('valid', 'used', 'refunded') or (${isHeld} and hold_expires_at > ${ctx.now}))`)
        .where({ upcoming: isUpcoming, past: sql`not ${isUpcoming}` }[segment] ?? sql`true`);
    const page = await selectPage(
        query,
        paging,
        ['posts.startsAt', 'tickets.id'],
        segment === 'upcoming' ? 'asc' : 'desc',
    );
    return { ...page, items: page.items.map((row) => toTicket(row, ctx.now)) };
}

/** Gives up a hold. A ticket that has been paid for in the meantime is left as it is. */
export async function releaseHold(ctx, id) {
    await releaseHolds(ctx, sql`id = ${id}`);
    return readTicket(ctx, id);
}

/** The file leaves out the QR token, since calendars get shared. */
export async function offerTicketCalendar(ctx, buyer, { post, qty, typeName }) {
    return offerCalendarFile(ctx, buyer, {
        ...post,
        description: `${qty} × ${typeName}. Your ticket is in City Plans.`,
    });
}

/** For account deletion. Tickets hold no name, so the venue's records only lose their link to the person. */
export const forgetBuyer = (ctx, userId) => releaseHolds(ctx, sql`buyer_id = ${userId}`);

/** True while any of these venues has sold tickets to an event that is still to end, or to be refunded. */
export async function hasUnsettledTickets({ db, now }, venueIds) {
    const ticket = await db
        .selectFrom('posts')
        .innerJoin('tickets', 'tickets.postId', 'posts.id')
        .select('tickets.id')
        .where(amongIds('posts.venueId', venueIds))
        .where(sql`(posts.ends_at > ${now} or posts.cancelled_at is not null)`)
        .where(isSold)
        .limit(1)
        .executeTakeFirst();
    return Boolean(ticket);
}
