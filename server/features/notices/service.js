import { DAY_MS } from '@city-plans/rules/constants.js';
import { sql } from 'kysely';
import { later } from '../../clock.js';
import { selectPage } from '../../db/paging.js';
import { inTransaction, json } from '../../db/sql.js';
import { enqueue } from '../../jobs/outbox.js';
import { publish } from '../realtime/service.js';

const KEEP_MS = 90 * DAY_MS;

/**
 * Tells someone something, if and when the current transaction commits: it lands in their inbox, shows as a banner
 * in an open app, and goes through the outbox to the `notify` adapter. `data` is `{screen, params}`, where a tap
 * leads. A null `userId` (a deleted account, a walk-in guest) is passed over.
 */
export async function notify(outerCtx, userId, title, body, data = {}) {
    if (!userId) return;
    await inTransaction(outerCtx, async (ctx) => {
        const { id } = await ctx.db
            .insertInto('notices')
            .values({ userId, title, body, data: json(data), createdAt: ctx.now })
            .returning('id')
            .executeTakeFirst();
        await enqueue(ctx, 'notice', { id });
        await publish(ctx, [userId], 'notice', { id });
    });
}

export async function pushNotice({ db, adapters }, { id }) {
    const notice = await db.selectFrom('notices').selectAll().where('id', '=', id).executeTakeFirst();
    if (notice) await adapters.notify(notice.userId, notice.title, notice.body, notice.data);
}

export const listNotices = ({ db }, user, paging) =>
    selectPage(db.selectFrom('notices').selectAll().where('userId', '=', user.id), paging, ['position']);

export const markNoticesRead = ({ db, now }, user) =>
    db.updateTable('notices').set({ readAt: now }).where('userId', '=', user.id).where('readAt', 'is', null).execute();

export const removeOldNotices = ({ db, now }) =>
    db.deleteFrom('notices').where('createdAt', '<', later(now, -KEEP_MS)).execute();

export const removeNoticesAbout = ({ db }, userId) =>
    db
        .deleteFrom('notices')
        .where(sql`data ->> 'about' = ${userId}`)
        .execute();
