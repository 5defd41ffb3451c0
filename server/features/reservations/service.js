import { isActive } from '@city-plans/rules/reservations/status.js';
import { amongIds } from '../../db/sql.js';
import { cancelAs } from './answers.js';
import { withReservation } from './locks.js';
import { upcomingAt } from './queries.js';

export { settleScheduleChange } from './affected.js';
export { freeTimesForVenues } from './availability.js';

export async function hasUpcomingReservations({ db, now }, venueIds) {
    const upcoming = db.selectFrom('reservations').select('id').where(amongIds('venueId', venueIds));
    return Boolean(await upcoming.where(upcomingAt(now)).limit(1).executeTakeFirst());
}

/** For an account that is being deleted: cancels its future reservations with a notice, and drops free text, which may name them. */
export async function forgetGuest(outerCtx, userId) {
    const { db, now } = outerCtx;
    const future = await db
        .selectFrom('reservations')
        .select(['id', 'venueId'])
        .where('userId', '=', userId)
        .where('startsAt', '>', now)
        .where('heldFor', 'is', null)
        .where(upcomingAt(now))
        .orderBy('venueId')
        .execute();
    for (const found of future) {
        await withReservation(outerCtx, found, (ctx, venue, reservation) =>
            isActive(reservation) ? cancelAs('guest', ctx, venue, reservation, null) : null,
        );
    }
    await db.updateTable('reservations').set({ note: null, reason: null }).where('userId', '=', userId).execute();
}
