import { sql } from 'kysely';
import { notFound } from '../../errors.js';
import { instant, media, object, string } from '../../http/shapes.js';
import { toLocal } from '../../time/zone.js';

/* A target is what can be saved or gone to: a place, or one of its posts. */

/** For a query that joins the target's `venues` and, for a post, `posts`. */
export const TARGET_COLUMNS = [
    sql`coalesce(posts.id, venues.id)`.as('targetId'),
    sql`coalesce(posts.kind, 'place')`.as('kind'),
    sql`coalesce(posts.title, venues.name)`.as('title'),
    sql`coalesce(posts.cover, venues.cover)`.as('cover'),
    ...['venues.name as venueName', 'venues.category', 'venues.area', 'venues.zone', 'posts.startsAt'],
];

export const targetCard = object({
    targetId: string,
    targetType: string,
    kind: string,
    title: string,
    cover: media,
    venueName: string,
    category: string,
    area: string,
    startsAt: instant,
    startsLocal: string,
});

export const toTargetCard = (row) => ({
    ...row,
    targetType: row.kind === 'place' ? 'venue' : 'post',
    startsLocal: row.startsAt && toLocal(row.startsAt, row.zone),
});

/** The joined `posts` row is published and not over. */
export const isRunning = (now) => sql`(posts.status = 'published' and coalesce(posts.ends_at > ${now}, true))`;

/** Joins the live place, or its post that is not a draft, whose id is in `column`. Other rows drop out. */
export const joinTarget = (query, column) =>
    query
        .leftJoin('posts', (join) => join.onRef('posts.id', '=', column).on('posts.status', '<>', sql.lit('draft')))
        .innerJoin('venues', (join) =>
            join.on(sql`venues.id = coalesce(posts.venue_id, ${sql.ref(column)}) and venues.status = 'live'`),
        );

export async function requireTarget({ db, now }, targetId) {
    const target = await joinTarget(db.selectFrom(sql`(select ${targetId}::uuid as id)`.as('wanted')), 'wanted.id')
        .select([...TARGET_COLUMNS, 'venues.id as venueId', 'posts.id as postId', 'posts.endsAt'])
        .select(sql`posts.id is not null and not ${isRunning(now)}`.as('isOver'))
        .executeTakeFirst();
    if (!target) throw notFound('place or post');
    return toTargetCard(target);
}
