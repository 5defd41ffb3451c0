import { sql } from 'kysely';
import { broadcast, inTransaction, json } from '../db/sql.js';

/**
 * Records work to do once the current transaction commits: `tasks[kind](ctx, payload)` from a feature's jobs.js.
 * It runs at least once, through crashes and failures, so the task must be safe to repeat.
 */
export const enqueue = (ctx, kind, payload, runAt) => enqueueAll(ctx, kind, [payload], runAt);

export async function enqueueAll({ db, now }, kind, payloads, runAt = now) {
    if (payloads.length === 0) return;
    await sql`
        with added as (
            insert into outbox (kind, payload, run_at)
            select ${kind}, payload, ${runAt} from jsonb_array_elements(${json(payloads)}) payload
        )
        select ${broadcast('outbox', kind)}`.execute(db);
}

/** Makes a task that only writes to the database run once: its row goes in the same transaction as its work. */
export const exactlyOnce = (task) => (outerCtx, payload, id) =>
    inTransaction(outerCtx, async (ctx) => {
        const row = await ctx.db.deleteFrom('outbox').where('id', '=', id).returning('id').executeTakeFirst();
        if (row) await task(ctx, payload);
    });

/** Takes due rows for one worker until `leaseEnd`. If it dies, they fall due again then. */
export async function claimDue({ db, now }, kind, limit, leaseEnd) {
    const { rows } = await sql`
        update outbox set run_at = ${leaseEnd}, attempts = attempts + 1
        where id = any(array(
            select id from outbox where kind = ${kind} and run_at <= ${now}
            order by run_at, id limit ${limit} for update skip locked
        ))
        returning id, payload, attempts`.execute(db);
    return rows;
}

export async function dueKinds({ db, now }) {
    const rows = await db.selectFrom('outbox').select('kind').distinct().where('runAt', '<=', now).execute();
    return rows.map((row) => row.kind);
}

export const removeDone = ({ db }, ids) =>
    db
        .deleteFrom('outbox')
        .where(sql`id = any(${ids}::bigint[])`)
        .execute();

export const postpone = ({ db }, id, runAt) => db.updateTable('outbox').set({ runAt }).where('id', '=', id).execute();
