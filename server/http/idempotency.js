import { createHash } from 'node:crypto';
import { DAY_MS } from '@city-plans/rules/constants.js';
import { later } from '../clock.js';
import { inTransaction, json } from '../db/sql.js';
import { conflict, invalid } from '../errors.js';

export function idempotencyKeyOf(request) {
    const key = request.headers['idempotency-key'];
    if (key?.length > 200) throw invalid('Idempotency-Key', 'Idempotency-Key can have at most 200 characters.');
    return key || undefined;
}

export const keyReused = () =>
    conflict('idempotency_key_reused', 'That Idempotency-Key was already used for a different request.');

/**
 * Runs `work` once for a person's key, and gives a repeat the first answer. The key is written in the same
 * transaction as the work, so a concurrent repeat waits for it, and a refusal or a crash leaves the key unused.
 */
export function answerOnce(outerCtx, request, key, work) {
    const identity = { userId: request.user.id, route: request.routeOptions.url, key };
    const fingerprint = createHash('sha256')
        .update(JSON.stringify([request.params, request.body]))
        .digest();
    const thisKey = (where) => where.and(identity);

    return inTransaction(outerCtx, async (ctx) => {
        const isFirst = await ctx.db
            .insertInto('idempotencyKeys')
            .values({ ...identity, fingerprint, expiresAt: later(ctx.now, DAY_MS) })
            .onConflict((clash) => clash.doNothing())
            .returning('key')
            .executeTakeFirst();
        if (isFirst) {
            const answer = await work(ctx);
            await ctx.db
                .updateTable('idempotencyKeys')
                .set({ answer: json(answer) })
                .where(thisKey)
                .execute();
            return answer;
        }
        const first = await ctx.db.selectFrom('idempotencyKeys').selectAll().where(thisKey).executeTakeFirstOrThrow();
        if (first.fingerprint.equals(fingerprint)) return first.answer;
        throw keyReused();
    });
}
