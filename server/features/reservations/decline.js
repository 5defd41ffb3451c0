import { announce } from './announce.js';
import { undoChange } from './holds.js';
import { updateReservation } from './queries.js';

/** Turns a request down, with a notice. If it was a change, the booking that the venue had confirmed stands. */
export async function declineRequest(ctx, venue, request, reason) {
    const standing = await undoChange(ctx, venue, request);
    if (standing) return announce(ctx, venue, { ...standing, reason }, 'changeDeclined');
    const declined = await updateReservation(ctx, request.id, { status: 'declined', reason, changedFrom: null });
    return announce(ctx, venue, declined, 'declined');
}
