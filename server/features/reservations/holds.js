import { insertReservation, updateReservation } from './queries.js';
import { reminderTime } from './reminderTime.js';

/*
 * Asking for a change must not cost a diner their table. While the venue has yet to answer, the booking that it had
 * confirmed stays as a hold: a copy whose `heldFor` is the reservation. It takes room as any booking does.
 */

const SLOT = ['date', 'time', 'evening', 'startsAt', 'endsAt', 'partySize', 'tableId'];

const slotOf = (reservation) => Object.fromEntries(SLOT.map((column) => [column, reservation[column]]));

export function holdBooking(ctx, reservation) {
    const { id, venueId, userId } = reservation;
    return insertReservation(ctx, { ...slotOf(reservation), venueId, userId, heldFor: id, status: 'confirmed' });
}

/** Frees the table that was held for a reservation, and gives the hold if there was one. */
export const releaseHold = ({ db }, id) =>
    db.deleteFrom('reservations').where('heldFor', '=', id).returningAll().executeTakeFirst();

/** Drops a waiting change and gives the reservation as it was confirmed, or null if nothing was held for it. */
export async function undoChange(ctx, venue, { id, revision }) {
    const hold = await releaseHold(ctx, id);
    if (!hold) return null;
    return updateReservation(ctx, id, {
        ...slotOf(hold),
        status: 'confirmed',
        remindAt: reminderTime(venue, hold, ctx.now),
        changedFrom: null,
        revision: revision + 1,
    });
}
