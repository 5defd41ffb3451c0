import { HOUR_MS } from '@city-plans/rules/constants.js';
import { ASSUMED_EVENT_HOURS, timesProblem } from '@city-plans/rules/posts/schemas.js';
import { foldText } from '@city-plans/rules/search/fold.js';
import { later } from '../../clock.js';
import { lockRow } from '../../db/lockRow.js';
import { inTransaction, json } from '../../db/sql.js';
import { conflict, invalid, notFound } from '../../errors.js';
import { toInstant, toLocal } from '../../time/zone.js';
import { attachUploads } from '../media/service.js';
import { announceNewTime, beginCancelling, continueCancelling } from '../tickets/eventChanges.js';
import { readPost } from './service.js';
import { discardUnsold, saveTicketTypes } from './ticketTypes.js';

/** The `starts` or `ends` that the input asks for. A wall clock that is sent back unchanged keeps its instant. */
function readTime(input, name, current, zone) {
    const local = input[`${name}Local`];
    const given = input[`${name}At`];
    if (given) return new Date(given);
    if (!local) return local === null || given === null ? null : current;
    if (current && toLocal(current, zone) === local) return current;
    const time = toInstant(local, zone);
    if (!time) throw invalid(`${name}Local`, 'The clocks go forward over that time. Choose another.');
    return time;
}

function readTimes(input, post, zone) {
    const startsAt = readTime(input, 'starts', post.startsAt ?? null, zone);
    const endsAt = readTime(input, 'ends', post.endIsAssumed ? null : (post.endsAt ?? null), zone);
    const problem = timesProblem(post.kind, startsAt, endsAt);
    if (problem) throw invalid(`${problem.field}At`, problem.message);
    const endIsAssumed = post.kind === 'event' && !endsAt;
    return { startsAt, endsAt: endIsAssumed ? later(startsAt, ASSUMED_EVENT_HOURS * HOUR_MS) : endsAt, endIsAssumed };
}

function toColumns({ now }, venue, post, input) {
    const { title = post.title, body = post.body, status = post.status } = input;
    if (post.kind === 'offer' && input.ticketTypes?.length) throw invalid('ticketTypes', 'Only an event has tickets.');
    return {
        ...{ title, searchTitle: foldText(title), body: body ?? '', status },
        ...readTimes(input, post, venue.zone),
        publishedAt: post.publishedAt ?? (status === 'published' ? now : null),
    };
}

async function saveParts(ctx, owner, venue, id, { coverId, ticketTypes }) {
    if (coverId !== undefined) {
        const [cover] = await attachUploads(ctx, owner, 'post', id, coverId ? [coverId] : []);
        await ctx.db
            .updateTable('posts')
            .set({ cover: json(cover) })
            .where('id', '=', id)
            .execute();
    }
    if (ticketTypes !== undefined) await saveTicketTypes(ctx, id, venue, ticketTypes ?? []);
    return readPost(ctx, id, owner);
}

async function lockPost(ctx, id) {
    const post = await lockRow(ctx, 'posts', id);
    if (!post) throw notFound('post');
    return post;
}

export const createPost = (outerCtx, owner, venue, input) =>
    inTransaction(outerCtx, async (ctx) => {
        const post = { kind: input.kind, venueId: venue.id, createdAt: ctx.now };
        const { id } = await ctx.db
            .insertInto('posts')
            .values({ ...post, ...toColumns(ctx, venue, post, input) })
            .returning('id')
            .executeTakeFirst();
        return saveParts(ctx, owner, venue, id, input);
    });

export const changePost = (outerCtx, owner, venue, id, input) =>
    inTransaction(outerCtx, async (ctx) => {
        const post = await lockPost(ctx, id);
        if (post.cancelledAt) throw conflict('event_cancelled', "A cancelled event can't be changed.");
        const columns = toColumns(ctx, venue, post, input);
        if (columns.status === 'draft' && post.status !== 'draft') await discardUnsold(ctx, id);
        await ctx.db.updateTable('posts').set(columns).where('id', '=', id).execute();
        if (Number(columns.startsAt) !== Number(post.startsAt) || Number(columns.endsAt) !== Number(post.endsAt)) {
            await announceNewTime(ctx, id);
        }
        return saveParts(ctx, owner, venue, id, input);
    });

/** Only a draft: people may have saved, or plan to go to, anything that is public. */
export const deleteDraft = (outerCtx, id) =>
    inTransaction(outerCtx, async (ctx) => {
        const { status } = await lockPost(ctx, id);
        if (status !== 'draft') throw conflict('not_a_draft', 'Only a draft can be deleted. End this post instead.');
        await discardUnsold(ctx, id);
        await ctx.db.deleteFrom('posts').where('id', '=', id).execute();
    });

/** Stops an event's sales, then refunds and tells its buyers. Asking again changes nothing. */
export async function cancelEvent(outerCtx, owner, id) {
    await inTransaction(outerCtx, async (ctx) => {
        const post = await lockPost(ctx, id);
        if (post.cancelledAt) return;
        if (post.kind !== 'event' || post.status === 'draft') {
            throw conflict('not_cancellable', 'Only a published event can be cancelled.');
        }
        await ctx.db.updateTable('posts').set({ status: 'ended', cancelledAt: ctx.now }).where('id', '=', id).execute();
        await beginCancelling(ctx, id);
    });
    await continueCancelling(outerCtx, { postId: id });
    return readPost(outerCtx, id, owner);
}
