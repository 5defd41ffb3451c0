import { lockRow } from '../../db/lockRow.js';
import { inTransaction } from '../../db/sql.js';
import { notFound } from '../../errors.js';
import { declineUnansweredAt } from './timed.js';

/**
 * Runs `work(ctx, venue)` in a transaction that has the venue's book to itself, and up to date. Whatever changes its
 * bookings, tables or hours holds its row first, so each sees the others' whole result.
 */
export const withVenue = (outerCtx, venueId, work) =>
    inTransaction(outerCtx, async (ctx) => {
        const venue = await lockRow(ctx, 'venues', venueId);
        if (!venue) throw notFound('place');
        await declineUnansweredAt(ctx, venue);
        return work(ctx, venue);
    });

/** Likewise `work(ctx, venue, reservation)`, with the reservation as it stands now. */
export const withReservation = (outerCtx, { id, venueId }, work) =>
    withVenue(outerCtx, venueId, async (ctx, venue) => work(ctx, venue, await lockRow(ctx, 'reservations', id)));
