import { sql } from 'kysely';
import { conflict, invalid } from '../../errors.js';
import { expireHolds, STOCK_CONSTRAINT } from '../tickets/stock.js';

/** Clears away the lapsed holds of a post, or of one of its types, and refuses if anything else has been ordered. */
export async function discardUnsold({ db }, postId, type) {
    const theirs = (where) => where.and({ postId, ...(type && { ticketTypeId: type.id }) });
    await db
        .deleteFrom('tickets')
        .where(theirs)
        .where('status', '=', 'cancelled')
        .where(sql`not exists (select from payments where ticket_id = tickets.id and status <> 'declined')`)
        .execute();
    if (!(await db.selectFrom('tickets').select('id').where(theirs).limit(1).executeTakeFirst())) return;
    throw conflict(
        'has_tickets',
        type
            ? `${type.name} has orders, so it can't be removed. Lower its capacity instead.`
            : 'This event has orders. End it or cancel it instead.',
    );
}

async function changeType(ctx, stored, type, field) {
    if (type.currency && type.currency !== stored.currency) {
        throw invalid(`${field}.currency`, "A ticket type's currency can't change.");
    }
    const { name, priceMinor, capacity, position } = type;
    await ctx.db
        .updateTable('ticketTypes')
        .set({ name, priceMinor, capacity, position })
        .where('id', '=', stored.id)
        .execute()
        .catch((error) => {
            if (error.constraint !== STOCK_CONSTRAINT) throw error;
            const message = `Capacity can't go below what is sold (${stored.sold}) or being paid for.`;
            throw conflict('capacity_below_sold', message, { fields: { [`${field}.capacity`]: message } });
        });
}

/** Makes a post's ticket types match `types`: one with an id changes, one without is added, and the rest go. */
export async function saveTicketTypes(ctx, postId, venue, types) {
    const stored = await ctx.db.selectFrom('ticketTypes').selectAll().where('postId', '=', postId).execute();
    for (const type of stored.filter(({ held }) => held > 0)) await expireHolds(ctx, type.id);
    const unmatched = new Map(stored.map((type) => [type.id, type]));

    for (const [position, { id, ...type }] of types.entries()) {
        const field = `ticketTypes[${position}]`;
        if (id) {
            if (!unmatched.has(id)) throw invalid(`${field}.id`, 'That ticket type is not part of this event.');
            await changeType(ctx, unmatched.get(id), { ...type, position }, field);
            unmatched.delete(id);
        } else {
            const currency = type.currency || venue.currency;
            await ctx.db
                .insertInto('ticketTypes')
                .values({ ...type, currency, postId, position })
                .execute();
        }
    }
    for (const type of unmatched.values()) {
        await discardUnsold(ctx, postId, type);
        await ctx.db.deleteFrom('ticketTypes').where('id', '=', type.id).execute();
    }
}
