import { sql } from 'kysely';
import { selectPage } from '../../db/paging.js';
import { isSold, seatsLeft } from './stock.js';
import { selectTickets, toTicket } from './view.js';

/** For each ticket type: seats sold, left and admitted, and the money kept after refunds. */
export async function readSales({ db, now }, postId) {
    const { rows } = await sql`
        select id, name, price_minor, currency, capacity, sold, ${seatsLeft(now)} as remaining,
            coalesce(revenue_minor, 0) as revenue_minor, coalesce(admitted, 0) as admitted
        from ticket_types left join (
            select ticket_type_id, sum(total_minor) as revenue_minor, sum(qty) filter (where status = 'used') as admitted
            from tickets where post_id = ${postId} and ${isSold} group by ticket_type_id
        ) totals on ticket_type_id = id
        where post_id = ${postId} order by position`.execute(db);
    return { ticketTypes: rows };
}

const selectOrders = (ctx) =>
    selectTickets(ctx).leftJoin('users', 'users.id', 'tickets.buyerId').select('users.displayName as buyerName');

export const readOrder = async (ctx, id) =>
    toTicket(await selectOrders(ctx).where('tickets.id', '=', id).executeTakeFirst(), ctx.now);

/** An event's paid and refunded orders, newest first. `q` is part of a buyer's name. */
export async function listOrders(ctx, postId, { q, ...paging }) {
    const query = selectOrders(ctx)
        .where('tickets.postId', '=', postId)
        .where('tickets.status', 'in', ['valid', 'used', 'refunded'])
        .where(q ? sql`strpos(lower(users.display_name), lower(${q})) > 0` : sql`true`);
    const page = await selectPage(query, paging, ['tickets.createdAt', 'tickets.id']);
    return { ...page, items: page.items.map((row) => toTicket(row, ctx.now)) };
}
