import { HOUR_MS } from '@city-plans/rules/constants.js';
import { sql } from 'kysely';
import { spendAllowance } from '../../db/allowances.js';
import { inTransaction, json } from '../../db/sql.js';
import { forbidden, notFound, Refusal } from '../../errors.js';
import { awardAchievements } from '../achievements/service.js';
import { attachUploads } from '../media/service.js';
import { notify } from '../notices/service.js';
import { areBlocked } from '../privacy/rule.js';
import { requireVenue } from '../venues/service.js';
import { changeHelpfulMarks, lockVenues, recountRatings, selectReview, selectReviews } from './queries.js';
import { reviewPage } from './shapes.js';

const FIRST_PAGE = { sort: 'newest', limit: 10 };

const NEW_REVIEWS = {
    name: 'review',
    limit: 30,
    windowMs: HOUR_MS,
    message: 'That is a lot of reviews at once. Try again in an hour.',
};

/** A page of reviews with the histogram, for a whole venue row. One query, or none for a place with no reviews. */
export async function reviewsOf(ctx, venue, viewer, query) {
    const histogram = venue.ratingHistogram;
    if (venue.ratingCount === 0) return { items: [], nextCursor: null, histogram };
    return { ...(await selectReviews(ctx, venue, viewer?.id ?? null, query)), histogram };
}

export const placePart = {
    shape: { reviews: reviewPage },
    read: async (ctx, venue, viewer) => ({ reviews: await reviewsOf(ctx, venue, viewer, FIRST_PAGE) }),
};

async function refuseOwnVenue({ db }, user, venue) {
    const worksThere =
        venue.ownerId === user.id ||
        (await db
            .selectFrom('staff')
            .select('id')
            .where((where) => where.and({ venueId: venue.id, userId: user.id, status: 'active' }))
            .executeTakeFirst());
    if (worksThere) throw new Refusal(403, 'own_venue', "You can't review a place that you run or work at.");
}

const updateReview = ({ db }, id, columns) =>
    db.updateTable('reviews').set(columns).where('id', '=', id).returning('id').executeTakeFirst();

async function addReview(ctx, user, venue, content) {
    await spendAllowance(ctx, NEW_REVIEWS, user.id);
    const review = await ctx.db
        .insertInto('reviews')
        .values({ ...content, venueId: venue.id, userId: user.id, createdAt: ctx.now })
        .returningAll()
        .executeTakeFirst();
    await awardAchievements(ctx, user.id, 'review');
    // The author goes unnamed, since the notice would outlive their account.
    const link = { screen: 'VenueReviews', params: { venueId: venue.id } };
    await notify(ctx, venue.ownerId, 'New review', `${venue.name} has a new ${content.stars}-star review.`, link);
    return review;
}

const idsOf = (photos) => photos.map(({ id }) => id).join();

/** Posts the person's review of a venue, or edits the one that they have. Sending the same again changes nothing. */
export const writeReview = (outer, user, { venueId, mediaIds, stars, text }) =>
    inTransaction(outer, async (ctx) => {
        const venue = await requireVenue(ctx, venueId, user);
        await refuseOwnVenue(ctx, user, venue);
        await lockVenues(ctx.db, [venueId]);
        const earlier = await ctx.db
            .selectFrom('reviews')
            .selectAll()
            .where((where) => where.and({ venueId, userId: user.id }))
            .executeTakeFirst();
        const stored = earlier ?? (await addReview(ctx, user, venue, { stars, text }));

        const photos = mediaIds ? await attachUploads(ctx, user, 'review', stored.id, mediaIds) : stored.photos;
        if (stars !== stored.stars || text !== stored.text || idsOf(photos) !== idsOf(stored.photos)) {
            await updateReview(ctx, stored.id, {
                stars,
                text,
                photos: json(photos),
                editedAt: earlier ? ctx.now : null,
            });
        }
        if (stars !== earlier?.stars) await recountRatings(ctx.db, [venueId]);
        return selectReview(ctx, user.id, stored.id);
    });

const deleteReviewsWhere = (outer, column, value) =>
    inTransaction(outer, async ({ db }) => {
        const reviews = await db.selectFrom('reviews').select('venueId').where(column, '=', value).execute();
        const venueIds = reviews.map(({ venueId }) => venueId);
        await lockVenues(db, venueIds);
        await db.deleteFrom('reviews').where(column, '=', value).execute();
        await recountRatings(db, venueIds);
    });

export const removeReview = (ctx, reviewId) => deleteReviewsWhere(ctx, 'id', reviewId);

/** For an account that is about to be deleted. Reviews that are not deleted lose their author with its row. */
export async function forgetReviewer(ctx, userId, { deleteReviews }) {
    if (deleteReviews) await deleteReviewsWhere(ctx, 'userId', userId);
    await changeHelpfulMarks(ctx.db, sql`delete from helpful_marks where user_id = ${userId}`, -1);
}

export const setHelpful = (outer, user, reviewId, isHelpful) =>
    inTransaction(outer, async (ctx) => {
        const review = await ctx.db
            .selectFrom('reviews')
            .select(['userId', 'venueId'])
            .where('id', '=', reviewId)
            .forNoKeyUpdate()
            .executeTakeFirst();
        if (!review || (await areBlocked(ctx, user.id, review.userId))) throw notFound('review');
        const venue = await requireVenue(ctx, review.venueId, user);
        if (isHelpful && review.userId === user.id) throw forbidden("You can't mark your own review as helpful.");
        if (isHelpful && venue.ownerId === user.id) throw forbidden("You can't rank the reviews of your own place.");

        const change = isHelpful
            ? sql`insert into helpful_marks (user_id, review_id) values (${user.id}, ${reviewId}) on conflict do nothing`
            : sql`delete from helpful_marks where user_id = ${user.id} and review_id = ${reviewId}`;
        await changeHelpfulMarks(ctx.db, change, isHelpful ? 1 : -1);
        return selectReview(ctx, user.id, reviewId);
    });

/** Sets the venue's one reply to a review, or removes it when `text` is null. The author hears of a first reply. */
export const setReply = (outer, venue, review, text) =>
    inTransaction(outer, async (ctx) => {
        const updated = await updateReview(ctx, review.id, { replyText: text, repliedAt: text && ctx.now });
        if (!updated) throw notFound('review');
        if (text && !review.replyText) {
            const link = { screen: 'Reviews', params: { venueId: venue.id } };
            await notify(ctx, review.userId, `${venue.name} replied`, 'Your review has a reply.', link);
        }
        return selectReview(ctx, venue.ownerId, review.id);
    });
