import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiledOnce.js';

/*
 * Every change to a ticket that takes or frees seats goes through this file. Each is one statement that writes the
 * tickets first and their type's counts last, so the row that a whole rush wants is locked only until its commit.
 * Asking for more seats than there are breaks the `ticket_types_stock` constraint, and nothing is written.
 */

export const STOCK_CONSTRAINT = 'ticket_types_stock';

export const newQrToken = () => randomBytes(24).toString('base64url');

export const isSold = sql`tickets.status in ('valid', 'used')`;
export const isHeld = sql`tickets.status = 'pending_payment'`;

const isOverdue = (now) => sql`${isHeld} and tickets.hold_expires_at <= ${now}`;

/** Seats on holds that have run out and are still counted in `ticket_types.held`. */
export const overdueSeats = (now) => sql`case when ticket_types.held = 0 then 0 else (
    select coalesce(sum(qty), 0) from tickets where ticket_type_id = ticket_types.id and ${isOverdue(now)}
) end`;

/** Seats of a `ticket_types` row that can be bought. A hold stops counting the moment it runs out. */
export const seatsLeft = (now) =>
    sql`(ticket_types.capacity - ticket_types.sold - ticket_types.held + ${overdueSeats(now)})`;

const change = (statuses) =>
    sql.raw(`sum(qty * ((status in (${statuses}))::int - coalesce(was in (${statuses}), false)::int))`);

const recount = sql`counted as (
    update ticket_types set sold = ticket_types.sold + change.sold, held = ticket_types.held + change.held
    from (
        select ticket_type_id, ${change("'valid', 'used'")} as sold, ${change("'pending_payment'")} as held
        from written group by ticket_type_id
    ) change
    where ticket_types.id = change.ticket_type_id
)`;

const columnsOf = (fields) => sql.join(fields.map((field) => sql.ref(field)));

const insertTicket = compiledOnce(
    (_db, ticket, fields) => sql`
        with written as (
            insert into tickets (${columnsOf(fields)}) values (${sql.join(fields.map((field) => ticket[field]))})
            on conflict do nothing returning *, null::text as was
        ), ${recount}
        select * from written`,
);

/** Gives the new ticket, or nothing when its buyer already has a hold on the event or has used its checkout key. */
export const addTicket = async ({ db }, ticket) => (await insertTicket(db, ticket, Object.keys(ticket)))[0];

/** The statement that applies `changes` to the tickets that still meet `condition` once locked, and gives them. */
export const ticketMove = (condition, changes) => sql`
    with locked as (
        select id, status from tickets where ${condition} order by id for no key update
    ), written as (
        update tickets set (${columnsOf(Object.keys(changes))}) = row(${sql.join(Object.values(changes))})
        from locked where tickets.id = locked.id returning tickets.*, locked.status as was
    ), ${recount}
    select * from written`;

export const moveTickets = async ({ db }, condition, changes) =>
    (await ticketMove(condition, changes).execute(db)).rows;

export const releaseHolds = (ctx, condition, reason = 'released') =>
    moveTickets(ctx, sql`${isHeld} and ${condition}`, { status: 'cancelled', reason });

export const expireHolds = (ctx, ticketTypeId) =>
    releaseHolds(ctx, sql`ticket_type_id = ${ticketTypeId} and ${isOverdue(ctx.now)}`, 'expired');

/** Housekeeping only: no count that anyone sees, and no sale, waits for it. */
export async function expireAllHolds(ctx) {
    const types = await ctx.db
        .selectFrom('tickets')
        .select('ticketTypeId')
        .distinct()
        .where(isOverdue(ctx.now))
        .execute();
    for (const { ticketTypeId } of types) await expireHolds(ctx, ticketTypeId);
}
