import { sql } from 'kysely';
import { selectPage } from '../../db/paging.js';
import { amongIds } from '../../db/sql.js';
import { extend, person, string } from '../../http/shapes.js';
import { PERSON_COLUMNS, personJson } from '../people/person.js';
import { postIsLive } from '../posts/card.js';
import { isFriend, maySeePlans } from '../privacy/rule.js';
import { requireTarget, TARGET_COLUMNS, targetCard, toTargetCard } from './targets.js';

const AVATARS_ON_A_CARD = 3;

export const plan = extend(targetCard, { date: string, person });

/** The marks that still lie ahead, joined to their `posts`. */
export const upcomingGoings = ({ db, now }) =>
    db
        .selectFrom('goings')
        .leftJoin('posts', 'posts.id', 'goings.postId')
        .where(sql`(goings.ends_at is null or goings.ends_at > ${now})`)
        .where(sql`(goings.post_id is null or ${postIsLive(now)})`);

/**
 * The viewer's friends with upcoming plans: a Map of target id to `{count, friends}`, with a few of them for avatars.
 * Without `targetIds` it covers every place and post that a friend is going to.
 */
export async function friendsGoing(ctx, viewerId, targetIds) {
    if (!viewerId) return new Map();
    const marks = upcomingGoings(ctx)
        .select(['goings.targetId', 'goings.userId'])
        .distinct()
        .where(isFriend(viewerId, 'goings.userId'))
        .$if(targetIds !== undefined, (query) => query.where(amongIds('goings.targetId', targetIds)));
    const { rows } = await sql`
        select marks.target_id, count(*) as count,
            to_json((array_agg(${personJson} order by users.id))[1:${sql.lit(AVATARS_ON_A_CARD)}]) as friends
        from ${marks} marks join users on users.id = marks.user_id
        group by marks.target_id`.execute(ctx.db);
    return new Map(rows.map(({ targetId, ...going }) => [targetId, going]));
}

/** Who is going: the viewer, their friends, then the rest. Those whose plans they may not see are only counted. */
export async function listGoing(ctx, viewer, { targetId, date, ...paging }) {
    const viewerId = viewer?.id ?? null;
    const target = await requireTarget(ctx, targetId);
    const isEvent = target.kind === 'event';
    const marks = upcomingGoings(ctx)
        .select(['goings.userId', sql`min(goings.date)`.as('date')])
        .where('goings.targetId', '=', targetId)
        .$if(Boolean(date) && !isEvent, (query) => query.where('goings.date', '=', date))
        .groupBy('goings.userId');
    const people = ctx.db.selectFrom(marks.as('marks')).innerJoin('users', 'users.id', 'marks.userId');

    const totals = await people
        .select([
            sql`count(*)`.as('count'),
            sql`count(*) filter (where not ${maySeePlans(viewerId)})`.as('othersCount'),
        ])
        .executeTakeFirst();
    const closeness = sql`case when users.id = ${viewerId} then 0 when ${isFriend(viewerId, 'users.id')} then 1 else 2 end`;
    const { items, nextCursor } = await selectPage(
        people.select([...PERSON_COLUMNS, 'marks.date']).where(maySeePlans(viewerId)),
        paging,
        [closeness, 'marks.date', 'users.id'],
        'asc',
    );
    const eventDate = isEvent && target.startsLocal?.slice(0, 10);
    return { ...totals, items: eventDate ? items.map((item) => ({ ...item, date: eventDate })) : items, nextCursor };
}

/** A page of the upcoming plans that meet `whose` and that the viewer may see, soonest first. */
async function listPlans(ctx, viewerId, whose, paging) {
    const query = upcomingGoings(ctx)
        .innerJoin('venues', (join) => join.on(sql`venues.id = goings.venue_id and venues.status = 'live'`))
        .innerJoin('users', 'users.id', 'goings.userId')
        .select([...TARGET_COLUMNS, 'goings.date', personJson.as('person')])
        .where(whose)
        .where(maySeePlans(viewerId));
    const order = [
        sql`coalesce(goings.ends_at, posts.starts_at, goings.created_at)`,
        'goings.targetId',
        'goings.userId',
    ];
    const { items, nextCursor } = await selectPage(query, paging, order, 'asc');

    const toPlan = (card) => ({
        ...card,
        id: `${card.person.id}:${card.targetId}:${card.date}`,
        // An event may have been moved since it was marked.
        date: (card.kind === 'event' && card.startsLocal?.slice(0, 10)) || card.date,
    });
    return { items: items.map(toTargetCard).map(toPlan), nextCursor };
}

export const listPlansOf = (ctx, viewer, userId, paging) =>
    listPlans(ctx, viewer?.id ?? null, sql`goings.user_id = ${userId}`, paging);

export const listFriendsPlans = (ctx, user, paging) =>
    listPlans(ctx, user.id, isFriend(user.id, 'goings.userId'), paging);

export const goingMarksOf = (ctx, user) =>
    upcomingGoings(ctx)
        .select(['goings.targetId', 'goings.date'])
        .where('goings.userId', '=', user.id)
        .orderBy('goings.date')
        .execute();
