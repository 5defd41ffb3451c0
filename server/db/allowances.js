import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { later } from '../clock.js';
import { Refusal } from '../errors.js';

// Hashed, because a subject is often an e-mail address or a phone number.
const keyOf = (allowance, subject) => createHash('sha256').update(`${allowance.name}\n${subject}`).digest();

/**
 * Counts one use of `{name, limit, windowMs, message}` by `subject`, or refuses with 429. The window slides, and the
 * count is shared by all processes. A null subject, such as a caller on this machine, is not counted.
 */
export async function spendAllowance({ db, now }, allowance, subject) {
    if (subject === null) return;
    const since = later(now, -allowance.windowMs);
    const recent = sql`array(select used from unnest(allowances.uses) used where used > ${since})`;
    const { rows } = await sql`
        insert into allowances (key, uses, expires_at)
        values (${keyOf(allowance, subject)}, array[${now}::timestamptz], ${later(now, allowance.windowMs)})
        on conflict (key) do update set uses = ${recent} || excluded.uses, expires_at = excluded.expires_at
        where cardinality(${recent}) < ${allowance.limit}
        returning 1`.execute(db);
    if (rows.length === 0) throw new Refusal(429, 'rate_limited', allowance.message);
}

/** Takes back the use counted at `ctx.now`, for limits that only failures should run up. */
export async function refundAllowance({ db, now }, allowance, subject) {
    if (subject === null) return;
    await db
        .updateTable('allowances')
        .set({ uses: sql`array_remove(uses, ${now}::timestamptz)` })
        .where('key', '=', keyOf(allowance, subject))
        .execute();
}
