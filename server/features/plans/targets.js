import { sql } from 'kysely';
import { notFound } from '../../errors.js';
import { instant, media, object, string } from '../../http/shapes.js';
import { toLocal } from '../../time/zone.js';
import { postIsLive } from '../posts/card.js';

/* A target is what can be saved or gone to: a place, or one of its posts. */

/** For a query that joins the target's `venues` and, for a post, `posts`. */
export const TARGET_COLUMNS = [
    sql`coalesce(posts.id, venues.id)`.as('targetId'),
    sql`coalesce(posts.kind, 'place')`.as('kind'),
    sql`coalesce(posts.title, venues.name)`.as('title'),
    sql`coalesce(posts.cover, venues.cover)`.as('cover'),
    ...[
        'venues.id as venueId',
        'venues.name as venueName',
        'venues.category',
        'venues.area',
        'venues.zone',
        'posts.startsAt',
    ],
];

export const targetCard = object({
    id: string,
    targetId: string,
    targetType: string,
    kind: string,
    title: string,
    cover: media,
    venueId: string,
    venueName: string,
    category: string,
    area: string,
    startsAt: instant,
    startsLocal: string,
});

export const toTargetCard = (row) => ({
    ...row,
    id: row.targetId,
    targetType: row.kind === 'place' ? 'venue' : 'post',
    startsLocal: row.startsAt && toLocal(row.startsAt, row.zone),
});

/** Joins the live place, or its post that is not a draft, whose id is in `column`. Other rows drop out. */
export const joinTarget = (query, column) =>
    query
        .leftJoin('posts', (join) => join.onRef('posts.id', '=', column).on('posts.status', '<>', sql.lit('draft')))
        .innerJoin('venues', (join) =>
            join.on(sql`venues.id = coalesce(posts.venue_id, ${sql.ref(column)}) and venues.status = 'live'`),
        );

export async function requireTarget({ db, now }, targetId) {
    const target = await joinTarget(db.selectFrom(sql`(select ${targetId}::uuid as id)`.as('wanted')), 'wanted.id')
        .select([...TARGET_COLUMNS, 'posts.id as postId', 'posts.endsAt'])
        .select(sql`posts.id is not null and not (${postIsLive(now)})`.as('isOver'))
        .executeTakeFirst();
    if (!target) throw notFound('place or post');
    return toTargetCard(target);
}
