import { selectPage } from '../../db/paging.js';
import { inTransaction } from '../../db/sql.js';
import { conflict, notFound } from '../../errors.js';
import { recordInteraction, withdrawInteraction } from '../interactions/service.js';
import { lockPeople } from '../people/person.js';
import { joinTarget, requireTarget, TARGET_COLUMNS, toTargetCard } from './targets.js';

// The app holds all of a person's saved ids, so that a card needs no request of its own.
const MAX_SAVES = 2000;

const savesOf = (db, userId) => joinTarget(db.selectFrom('saves'), 'saves.targetId').where('saves.userId', '=', userId);

export const save = (outer, user, { targetType, targetId }) =>
    inTransaction(outer, async (ctx) => {
        const target = await requireTarget(ctx, targetId);
        if (target.targetType !== targetType) throw notFound(targetType === 'venue' ? 'place' : 'post');
        await lockPeople(ctx, [user.id]);
        const key = { userId: user.id, targetId };
        const earlier = await ctx.db
            .selectFrom('saves')
            .selectAll()
            .where((where) => where.and(key))
            .executeTakeFirst();
        if (earlier) return { ...target, ...earlier };

        const added = { ...key, targetType, createdAt: ctx.now };
        await ctx.db.insertInto('saves').values(added).execute();
        const { count } = await savesOf(ctx.db, user.id).select(ctx.db.fn.countAll().as('count')).executeTakeFirst();
        if (count > MAX_SAVES) throw conflict('too_many_saves', `You can save ${MAX_SAVES} things. Remove one first.`);
        await recordInteraction(ctx, user.id, targetId, 'save');
        return { ...target, ...added };
    });

export const unsave = (outer, user, targetId) =>
    inTransaction(outer, async (ctx) => {
        const removed = await ctx.db
            .deleteFrom('saves')
            .where((where) => where.and({ userId: user.id, targetId }))
            .returning('targetId')
            .executeTakeFirst();
        if (removed) await withdrawInteraction(ctx, user.id, targetId, 'save');
    });

export async function listSaves({ db }, user, paging) {
    const query = savesOf(db, user.id).select(TARGET_COLUMNS);
    const { items, nextCursor } = await selectPage(query, paging, ['saves.createdAt', 'saves.targetId']);
    return { items: items.map(toTargetCard), nextCursor };
}

export async function savedIdsOf({ db }, user) {
    const rows = await db.selectFrom('saves').select('targetId').where('userId', '=', user.id).execute();
    return rows.map(({ targetId }) => targetId);
}
