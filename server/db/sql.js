import { sql } from 'kysely';
import { merged } from '../merged.js';
import { EVENT_CHANNEL } from './pool.js';

const DEADLOCK = '40P01';
const TRIES = 4;

/**
 * Runs `work(ctx)` in one transaction, or joins the one that `ctx` is already in. A deadlock's loser starts again,
 * so `work` must have no effects outside the database.
 */
export async function inTransaction(ctx, work) {
    if (ctx.db.isTransaction) return work(ctx);
    for (let attempt = 1; ; attempt++) {
        try {
            return await ctx.db.transaction().execute((db) => work(merged(ctx, { db })));
        } catch (error) {
            if (error.code !== DEADLOCK || attempt === TRIES) throw error;
        }
    }
}

/** A parameter that the planner cannot see, so that it makes one plan for all values and keeps it. */
export const unseen = (value, type) => sql`(select ${value}::${sql.raw(type)})`;

/** The rows of a long statement that is all in snake_case already, which spares Kysely a copy of its every part. */
export const rowsOf = async (db, statement) => (await db.executeQuery(statement.compile(db.withoutPlugins()))).rows;

/** A field's column, for SQL that Kysely does not translate. */
export const columnName = (field) => field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

/** A jsonb parameter. The driver would send a bare array as a PostgreSQL array. */
export const json = (value) => sql`${value == null ? null : JSON.stringify(value)}::jsonb`;

/** The rows of a subquery, in its order, as one JSON list of objects with these `fields`. */
export const jsonList = (query, fields) => sql`(
    select coalesce(json_agg(json_build_object(${sql.join(fields.flatMap((field) => [sql.lit(field), sql.ref(field)]))})), '[]')
    from ${query} listed)`;

/** `column = any(ids)`: unlike `in`, one prepared statement serves every length, and an empty list is fine. */
export const amongIds = (column, ids) => sql`${sql.ref(column)} = any(${ids}::uuid[])`;

/** For a `.catch`: turns the breach of a named constraint or unique index into the refusal that `refuse` makes. */
export const onViolation = (constraint, refuse) => (error) => {
    throw error.constraint === constraint ? refuse() : error;
};

/** An expression that tells every process, when the transaction commits. Messages stop at 8,000 bytes: send ids. */
export const broadcast = (topic, message) => sql`pg_notify(${EVENT_CHANNEL}, ${JSON.stringify({ topic, message })})`;
