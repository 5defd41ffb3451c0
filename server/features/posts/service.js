import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiledOnce.js';
import { selectPage } from '../../db/paging.js';
import { notFound } from '../../errors.js';
import { array } from '../../http/shapes.js';
import { paidSalesRefusal } from '../payments/service.js';
import { isHeld, seatsLeft } from '../tickets/stock.js';
import { postCard, postIsLive, selectPostCards, toPostCard } from './card.js';
import { readRichText } from './richText.js';

const MOST_ON_A_PLACE = 20;

const listTicketTypes = ({ db, now }, postId) =>
    db
        .selectFrom('ticketTypes')
        .select(['id', 'postId', 'name', 'priceMinor', 'currency', 'capacity', 'sold', seatsLeft(now).as('remaining')])
        .where('postId', '=', postId)
        .orderBy('position')
        .execute();

const findHold = ({ db, now }, postId, buyerId) =>
    db
        .selectFrom('tickets')
        .select(['id', 'ticketTypeId', 'qty', 'holdExpiresAt'])
        .where((where) => where.and({ postId, buyerId }))
        .where(isHeld)
        .where('holdExpiresAt', '>', now)
        .executeTakeFirst();

/** A post in full, with the viewer's own hold. Drafts, and posts of a venue that is not live, are the owner's alone. */
export async function readPost(ctx, id, viewer) {
    const row = await selectPostCards(ctx)
        .select(['posts.body', 'venues.ownerId', 'venues.verifiedAt', 'venues.status as venueStatus'])
        .where('posts.id', '=', id)
        .executeTakeFirst();
    const isOwner = Boolean(viewer) && row?.ownerId === viewer.id;
    if (!isOwner && (row?.venueStatus !== 'live' || row.postStatus === 'draft')) throw notFound('post');

    const hasTickets = row.ticketOffer !== null;
    return {
        ...toPostCard(row, ctx.now),
        isOwner,
        body: row.body,
        richText: readRichText(row.body),
        coverId: row.postCover?.id ?? null,
        ticketTypes: hasTickets ? await listTicketTypes(ctx, id) : [],
        paidSalesOff: paidSalesRefusal(ctx, row)?.message ?? null,
        hold: (hasTickets && viewer && (await findHold(ctx, id, viewer.id))) || null,
    };
}

const findCurrent = compiledOnce((db, { venueId, now }) => {
    const firstOf = (kind) =>
        db
            .selectFrom('posts')
            .select('id')
            .where('venueId', '=', venueId)
            .where('kind', '=', kind)
            .where(postIsLive(now))
            .where(sql`(kind = 'event' or starts_at is null or starts_at <= ${now})`)
            .orderBy('startsAt')
            .limit(MOST_ON_A_PLACE);
    return selectPostCards({ db, now })
        .where(sql`posts.id = any(array(${firstOf('offer')} union all ${firstOf('event')}))`)
        .orderBy('posts.startsAt')
        .orderBy('posts.createdAt');
});

/** A place's `offers` that have begun and its `events` that have not ended, soonest first, as cards. */
async function postsOfVenue(ctx, venueId) {
    const rows = await findCurrent(ctx.db, { venueId, now: ctx.now });
    const cards = rows.map((row) => toPostCard(row, ctx.now));
    return {
        offers: cards.filter((card) => card.kind === 'offer'),
        events: cards.filter((card) => card.kind === 'event'),
    };
}

export const placePart = {
    shape: { offers: array(postCard), events: array(postCard) },
    column: (_db, { id: venueId, now }) =>
        sql`exists (select from posts where venue_id = ${venueId} and ${postIsLive(now)})`.as('hasPosts'),
    read: (ctx, venue) => (venue.ownerId && venue.hasPosts ? postsOfVenue(ctx, venue.id) : { offers: [], events: [] }),
};

/** The owner's list: `live` posts soonest first; `draft`, `ended` or all of them newest first. */
export async function listOwnPosts(ctx, venueId, { state, ...paging }) {
    const conditions = {
        live: postIsLive(ctx.now),
        draft: sql`posts.status = 'draft'`,
        ended: sql`posts.status <> 'draft' and not ${postIsLive(ctx.now)}`,
    };
    const query = selectPostCards(ctx)
        .where('posts.venueId', '=', venueId)
        .where(conditions[state] ?? sql`true`);
    const by = [sql`coalesce(posts.starts_at, posts.created_at)`, 'posts.id'];
    const page = await selectPage(query, paging, by, state === 'live' ? 'asc' : 'desc');
    return { ...page, items: page.items.map((row) => toPostCard(row, ctx.now)) };
}
