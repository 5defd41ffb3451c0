import { amongIds, inTransaction } from '../../db/sql.js';
import { conflict } from '../../errors.js';
import { attachUploads } from '../media/service.js';
import { removeNoticesAbout } from '../notices/service.js';
import { forgetGuest, hasUpcomingReservations } from '../reservations/service.js';
import { forgetReviewer } from '../reviews/service.js';
import { forgetBuyer, hasUnsettledTickets } from '../tickets/service.js';
import { hideVenue } from '../venues/service.js';
import { forgetCode } from './codes.js';
import { endAllSessions } from './sessions.js';

async function closeVenues(ctx, ownerId) {
    // Locked, so that no booking slips in between the check and the closing.
    const venues = await ctx.db.selectFrom('venues').select('id').where('ownerId', '=', ownerId).forUpdate().execute();
    const ids = venues.map((venue) => venue.id);
    if (ids.length === 0) return;

    if ((await hasUpcomingReservations(ctx, ids)) || (await hasUnsettledTickets(ctx, ids))) {
        throw conflict(
            'venues_unsettled',
            'Your venue has upcoming reservations or sold tickets. Cancel or refund them in the Business tab first.',
        );
    }
    for (const id of ids) await hideVenue(ctx, id);
    // A small venue's number is often its owner's own.
    await ctx.db.updateTable('venues').set({ phone: null, verifiedAt: null }).where(amongIds('id', ids)).execute();
}

/** The schema does most of this: a person's own rows go with them, and records that others need lose the link. */
export const deleteAccount = (outerCtx, userId, choices) =>
    inTransaction(outerCtx, async (ctx) => {
        // Venues before their owner, the order in which a booking takes them.
        await closeVenues(ctx, userId);
        // Waits for the person's writes in flight, and holds off new ones.
        await ctx.db.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
        await forgetGuest(ctx, userId);
        await forgetBuyer(ctx, userId);
        await removeNoticesAbout(ctx, userId);
        await forgetReviewer(ctx, userId, choices);
        await attachUploads(ctx, { id: userId }, 'avatar', userId, []);
        await endAllSessions(ctx, userId);

        const user = await ctx.db.deleteFrom('users').where('id', '=', userId).returningAll().executeTakeFirst();
        if (user) await forgetCode(ctx, user.email ?? user.phone);
    });
