import { MINUTE_MS } from '@city-plans/rules/constants.js';
import { sql } from 'kysely';
import { spendAllowance } from '../../db/allowances.js';
import { selectPage } from '../../db/paging.js';
import { inTransaction } from '../../db/sql.js';
import { notFound } from '../../errors.js';
import { personJson } from '../people/person.js';
import { isNotBlocked } from '../privacy/rule.js';
import { requireVenue } from '../venues/service.js';

const COMMENTS = {
    name: 'comments',
    limit: 5,
    windowMs: MINUTE_MS,
    message: 'You can post 5 comments a minute. Wait a moment and try again.',
};

const selectComments = (db, venue) =>
    db
        .selectFrom('comments')
        .innerJoin('users', 'users.id', 'comments.userId')
        .selectAll('comments')
        .select([personJson.as('author'), sql`coalesce(comments.user_id = ${venue.ownerId}, false)`.as('byVenue')])
        .where('comments.venueId', '=', venue.id);

const findComment = (db, venue, id) =>
    selectComments(db, venue)
        .where('comments.id', '=', id)
        .executeTakeFirstOrThrow(() => notFound('comment'));

/**
 * Newest first. A hidden comment still shows to its author, marked as such. The owner sees every comment:
 * otherwise anyone could put theirs beyond hiding by blocking the owner.
 */
export function commentsOf({ db }, venue, viewer, paging) {
    const viewerId = viewer?.id ?? null;
    const all = selectComments(db, venue);
    const isShown = sql`(not comments.hidden or comments.user_id = ${viewerId})`;
    const visible =
        viewer && viewerId === venue.ownerId
            ? all
            : all.where(isShown).where(isNotBlocked(viewerId, 'comments.userId'));
    return selectPage(visible, paging, ['comments.createdAt', 'comments.id'], 'desc');
}

export const postComment = (outer, user, { venueId, text }) =>
    inTransaction(outer, async (ctx) => {
        const venue = await requireVenue(ctx, venueId, user);
        await spendAllowance(ctx, COMMENTS, user.id);
        const row = { venueId, userId: user.id, text, createdAt: ctx.now };
        const { id } = await ctx.db.insertInto('comments').values(row).returning('id').executeTakeFirst();
        return findComment(ctx.db, venue, id);
    });

export async function setHidden({ db }, venue, id, hidden) {
    await db.updateTable('comments').set({ hidden }).where('id', '=', id).execute();
    return findComment(db, venue, id);
}

export const removeComment = ({ db }, id) => db.deleteFrom('comments').where('id', '=', id).execute();
