import { DAY_MS } from '@city-plans/rules/constants.js';
import { sql } from 'kysely';
import { later } from '../../clock.js';
import { compiledOnce } from '../../db/compiledOnce.js';
import { notFound } from '../../errors.js';
import { toLocalDate } from '../../time/zone.js';

const METRIC_OF_KIND = { view: 'views', save: 'saves', going: 'goings', tap: 'taps' };
const KEEP_MS = 91 * DAY_MS;

const targetOf = (targetId, userId) => sql`
    select target.post_id, venues.category, venues.zone,
        coalesce(venues.owner_id = ${userId}, false) or exists (
            select from staff where venue_id = venues.id and user_id = ${userId} and status = 'active'
        ) as works_there
    from (
        select null::uuid as post_id, ${targetId}::uuid as venue_id
        union all
        select id, venue_id from posts where id = ${targetId} and status <> 'draft'
    ) target
    join venues on venues.id = target.venue_id`;

// A tap leads to a view, so ranking by both would count one interest twice.
const noteInterest = compiledOnce(
    (_db, { userId, targetId, kind, now }) => sql`
        with target as (${targetOf(targetId, userId)}), noted as (
            insert into interactions (user_id, target_id, category, kind, at)
            select ${userId}::uuid, ${targetId}::uuid, category, ${kind}::text, ${now}::timestamptz from target
            where ${userId}::uuid is not null and ${kind}::text <> 'tap'
        )
        select * from target`,
);

function countTowardsMetrics({ db, now }, { postId, zone }, metric) {
    return db
        .insertInto('metricsDaily')
        .values({ postId, day: toLocalDate(now, zone), [metric]: 1 })
        .onConflict((clash) =>
            clash.columns(['postId', 'day']).doUpdateSet({ [metric]: sql`${sql.ref(`metricsDaily.${metric}`)} + 1` }),
        )
        .execute();
}

/**
 * Notes a `view`, `tap`, `save`, `going` or `book` of a place or a post, for the person's feed and the post's
 * metrics. `userId` is null for a guest. False if there is no such place or published post.
 */
export async function recordInteraction(ctx, userId, targetId, kind) {
    const [target] = await noteInterest(ctx.db, { userId, targetId, kind, now: ctx.now });
    if (!target) return false;
    const metric = METRIC_OF_KIND[kind];
    if (metric && target.postId && !target.worksThere) await countTowardsMetrics(ctx, target, metric);
    return true;
}

/** Takes back the latest `save` or `going`, so that switching one on and off does not run the counts up. */
export async function withdrawInteraction({ db }, userId, targetId, kind) {
    const { rows } = await sql`
        delete from interactions where ctid = (
            select ctid from interactions
            where user_id = ${userId} and target_id = ${targetId} and kind = ${kind} order by at desc limit 1
        ) returning at`.execute(db);
    const target = rows[0] && (await targetOf(targetId, userId).execute(db)).rows[0];
    if (!target?.postId || target.worksThere) return;
    const metric = METRIC_OF_KIND[kind];
    await db
        .updateTable('metricsDaily')
        .set({ [metric]: sql`greatest(0, ${sql.ref(metric)} - 1)` })
        .where((where) => where.and({ postId: target.postId, day: toLocalDate(rows[0].at, target.zone) }))
        .execute();
}

export async function reportInteraction(ctx, user, { targetId, kind }) {
    if (!(await recordInteraction(ctx, user?.id ?? null, targetId, kind))) throw notFound('place or post');
}

export const removeOldInteractions = ({ db, now }) =>
    db.deleteFrom('interactions').where('at', '<', later(now, -KEEP_MS)).execute();
