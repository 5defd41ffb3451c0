import { isId } from '@city-plans/rules/fields.js';
import { findRow } from '../db/findRow.js';
import { forbidden, invalid, notFound } from '../errors.js';

/*
 * Every route states one of these rules. A rule about a record names its table and where the request carries its id,
 * such as `ownerOf('posts', 'params.id')`; the handler then gets that row as `record`, and its venue as `venue`.
 */

export const anyone = { who: ['anyone'] };

export const member = { who: ['member'] };

export const operator = { who: ['operator'] };

/** The owner of the venue that the record is, or belongs to through `venue_id`. */
export const ownerOf = (table, idAt) => ({ who: ['owner'], table, idAt });

/** That venue's owner and its door staff. */
export const doorOf = (table, idAt) => ({ who: ['owner', 'staff'], table, idAt });

/** The person whose id is in the record's `column`. With `read(ctx, id)`, the handler gets its result and no venue. */
export const authorOf = (table, idAt, column = 'userId', read) => ({ who: ['author'], table, idAt, column, read });

export const authorOrOwnerOf = (...where) => ({ ...authorOf(...where), who: ['author', 'owner'] });

const ROLES = {
    anyone: () => true,
    member: () => true,
    operator: ({ user }) => user.isOperator,
    author: ({ user, record, rule }) => record[rule.column] === user.id,
    owner: ({ user, venue }) => venue?.ownerId === user.id,
    staff: ({ db, user, venue }) =>
        db
            .selectFrom('staff')
            .select('userId')
            .where((where) => where.and({ venueId: venue.id, userId: user.id, status: 'active' }))
            .executeTakeFirst(),
};

async function loadRecord(ctx, { table, idAt, read }, request) {
    const { db } = ctx;
    const [part, name] = idAt.split('.');
    const id = request[part]?.[name];
    if (!isId(id) && part !== 'params') throw invalid(name, `${name} is missing or not a valid id.`);
    if (read && isId(id)) return { record: await read(ctx, id) };
    const record = isId(id) && (await findRow(db, table, id));
    if (!record) throw notFound('item');
    const venue = table === 'venues' ? record : record.venueId && (await findRow(db, 'venues', record.venueId));
    return { record, venue };
}

/** Refuses a caller whom the rule does not admit. Gives `{record, venue}` for a rule about a record. */
export async function enforceAccess(ctx, rule, request) {
    const found = rule.table ? await loadRecord(ctx, rule, request) : {};
    for (const role of rule.who) {
        if (await ROLES[role]({ db: ctx.db, rule, user: request.user, ...found })) return found;
    }
    throw forbidden();
}
