import { sql } from 'kysely';
import { selectPage } from '../../db/paging.js';
import { upcomingAt } from './queries.js';
import { selectReservations, toView } from './view.js';

const IN_TIME_ORDER = ['reservations.startsAt', 'reservations.id'];

async function pageOf(ctx, viewer, query, paging, direction) {
    const page = await selectPage(query, paging, IN_TIME_ORDER, direction);
    return { ...page, items: page.items.map((row) => toView(row, ctx.now, viewer.id)) };
}

/** A `segment` of the person's own reservations. With none, all that they may see: their venues' too, latest first. */
export function listReservations(ctx, user, { segment, venueId, ...paging }) {
    const all = selectReservations(ctx).$if(Boolean(venueId), (query) =>
        query.where('reservations.venueId', '=', venueId),
    );
    if (!segment) {
        const visible = sql`(reservations.user_id = ${user.id}
            or reservations.venue_id = any(array(select id from venues where owner_id = ${user.id})))`;
        return pageOf(ctx, user, all.where(visible), paging, 'desc');
    }
    const own = all.where('reservations.userId', '=', user.id);
    return segment === 'upcoming'
        ? pageOf(ctx, user, own.where(upcomingAt(ctx.now)), paging, 'asc')
        : pageOf(ctx, user, own.where(sql`not ${upcomingAt(ctx.now)}`), paging, 'desc');
}

/** The requests that a venue has yet to answer, soonest first. */
export async function listRequests(ctx, owner, venue, paging) {
    const waiting = selectReservations(ctx)
        .where('reservations.venueId', '=', venue.id)
        .where('reservations.status', '=', 'requested')
        .where('reservations.startsAt', '>', ctx.now);
    const { total } = await waiting
        .clearSelect()
        .select(sql`count(*)`.as('total'))
        .executeTakeFirst();
    return { ...(await pageOf(ctx, owner, waiting, paging, 'asc')), total };
}
