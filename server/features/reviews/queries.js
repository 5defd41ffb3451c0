import { isId } from '@city-plans/rules/fields.js';
import { STARS } from '@city-plans/rules/reviews/schemas.js';
import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiledOnce.js';
import { decodeCursor, encodeCursor } from '../../db/paging.js';
import { amongIds } from '../../db/sql.js';
import { personJson } from '../people/person.js';
import { circleOf, isFriend, isNotBlocked } from '../privacy/rule.js';

/* The viewer's own review comes first, then their friends', then the rest. Within a tier, higher `rank` then newer. */
const TIERS = { own: 2, friend: 1, other: 0 };

const RANKS = {
    newest: sql`0::int`,
    helpful: sql`reviews.helpful_count`,
    highest: sql`reviews.stars`,
    lowest: sql`(-reviews.stars)`,
};

const isPosition = ([tier, rank, createdAt, id]) =>
    Object.values(TIERS).includes(tier) &&
    rank === (rank | 0) &&
    new Date(createdAt).toJSON() === createdAt &&
    isId(id);

const allOf = (conditions) => sql.join(conditions.filter(Boolean), sql` and `);

/** The reviews that the query `picked` gives, with all that a card shows. */
function describe(picked, viewerId, now) {
    const isHelpful = sql`exists (select from helpful_marks where user_id = ${viewerId} and review_id = picked.id)`;
    return sql`
        select picked.*, ${personJson} as author, ${viewerId ? isHelpful : sql`false`} as is_helpful,
            exists (
                select from reservations
                where user_id = picked.user_id and venue_id = picked.venue_id and status = 'confirmed' and starts_at <= ${now}
                union all
                select from tickets where buyer_id = picked.user_id and venue_id = picked.venue_id and status = 'used'
            ) as is_verified
        from (${picked}) picked left join users on users.id = picked.user_id
        order by tier desc, rank desc, picked.created_at desc, picked.id desc`;
}

const toReview = (row) =>
    Object.assign(row, {
        isMine: row.tier === TIERS.own,
        isFromFriend: row.tier === TIERS.friend,
        reply: row.replyText && { text: row.replyText, createdAt: row.repliedAt },
    });

const tierOf = (viewerId) => sql`case
    when reviews.user_id = ${viewerId} then ${sql.lit(TIERS.own)}
    when ${isFriend(viewerId, 'reviews.userId')} then ${sql.lit(TIERS.friend)}
    else ${sql.lit(TIERS.other)} end`;

export async function selectReview({ db, now }, viewerId, id) {
    const picked = sql`select *, ${tierOf(viewerId)} as tier, 0 as rank from reviews where id = ${id}`;
    const { rows } = await describe(picked, viewerId, now).execute(db);
    return rows.map(toReview)[0];
}

const findPage = compiledOnce((_db, given, { sort, byStars, unanswered, viewer, fromTier }) => {
    const viewerId = viewer === 'guest' ? null : given.viewerId;
    const rank = RANKS[sort];
    const keys = sql`${rank}, reviews.created_at, reviews.id`;
    const from = sql`${given.fromRank}::int, ${given.fromCreatedAt}::timestamptz, ${given.fromId}::uuid`;
    const wanted = [
        sql`reviews.venue_id = ${given.venueId}`,
        byStars && sql`reviews.stars = ${given.stars}`,
        unanswered && sql`reviews.reply_text is null`,
    ];
    const top = sql`order by tier desc, rank desc, created_at desc, id desc limit ${given.size}`;

    const isOutsideCircle = viewerId && sql`coalesce(reviews.user_id not in ${circleOf(viewerId)}, true)`;
    // An owner must be able to read and answer every review that the public sees.
    const isShown = viewer === 'member' && isNotBlocked(viewerId, 'reviews.userId');
    const isPastCursor = fromTier === TIERS.other && sql`(${keys}) < (${from})`;
    const others = sql`
        select *, ${sql.lit(TIERS.other)} as tier, ${rank} as rank from reviews
        where ${allOf([...wanted, isOutsideCircle, isShown, isPastCursor])} ${top}`;

    const circleTier = sql`case when circle.id = ${viewerId} then ${sql.lit(TIERS.own)} else ${sql.lit(TIERS.friend)} end`;
    const isLater = fromTier !== undefined && sql`(${circleTier}, ${keys}) < (${fromTier}::int, ${from})`;
    const withCircle = sql`
        select reviews.*, ${circleTier} as tier, ${rank} as rank
        from ${circleOf(viewerId)} circle,
            lateral (select * from reviews where user_id = circle.id and venue_id = ${given.venueId} offset 0) reviews
        where ${allOf([...wanted, isLater])}
        union all (${others}) ${top}`;
    return describe(viewerId ? withCircle : others, viewerId, given.now);
});

/**
 * One page of a venue's reviews, in one query. The viewer's circle is looked up person by person and everyone else
 * is read in index order, so the cost does not grow with the number of reviews.
 */
export async function selectReviews({ db, now }, venue, viewerId, { sort, stars, unanswered, limit, cursor }) {
    const [fromTier, fromRank, fromCreatedAt, fromId] = cursor ? decodeCursor(cursor, isPosition) : [];
    const signedInAs = viewerId === venue.ownerId ? 'owner' : 'member';
    const rows = await findPage(
        db,
        { now, venueId: venue.id, viewerId, stars, size: limit + 1, fromRank, fromCreatedAt, fromId },
        { sort, byStars: Boolean(stars), unanswered, viewer: viewerId ? signedInAs : 'guest', fromTier },
    );
    const last = rows.length > limit && rows[limit - 1];
    return {
        items: rows.slice(0, limit).map(toReview),
        nextCursor: last ? encodeCursor([last.tier, last.rank, last.createdAt, last.id]) : null,
    };
}

/** Writers of a venue's reviews take turns on its row, so that each count sees every write before it. */
export const lockVenues = (db, venueIds) =>
    db.selectFrom('venues').select('id').where(amongIds('id', venueIds)).orderBy('id').forNoKeyUpdate().execute();

/** Counts the venues' ratings afresh. Call it after the write, with `lockVenues` held. */
export function recountRatings(db, venueIds) {
    const histogram = STARS.map((stars) => sql`count(*) filter (where stars = ${sql.lit(stars)})`);
    return sql`
        update venues set (rating_count, rating_sum, rating_histogram) = (
            select count(*), coalesce(sum(stars), 0), array[${sql.join(histogram)}] from reviews where venue_id = venues.id
        ) where ${amongIds('id', venueIds)}`.execute(db);
}

/** Moves the helpful count of each review whose mark the statement `change` adds or removes. */
export const changeHelpfulMarks = (db, change, by) =>
    sql`
        with changed as (${change} returning review_id)
        update reviews set helpful_count = helpful_count + ${by} where id in (select review_id from changed)`.execute(
        db,
    );
