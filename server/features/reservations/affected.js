import { isDeepStrictEqual } from 'node:util';
import { isOpenAt, openingsOn } from '@city-plans/rules/hours/schedule.js';
import { eveningOfSlot } from '@city-plans/rules/reservations/slots.js';
import { lockRow } from '../../db/lockRow.js';
import { amongIds } from '../../db/sql.js';
import { conflict } from '../../errors.js';
import { cancelAs } from './answers.js';
import { declineRequest } from './decline.js';
import { upcomingOf } from './queries.js';
import { selectReservations, toView } from './view.js';

const MAX_LISTED = 200;

async function askAbout(ctx, venue, ids) {
    const rows = await selectReservations(ctx)
        .where(amongIds('reservations.id', ids))
        .orderBy('reservations.startsAt')
        .limit(MAX_LISTED)
        .execute();
    const bookings = rows.map((row) => {
        const { id, date, time, partySize, status, guest } = toView(row, ctx.now, venue.ownerId);
        return { id, date, time, partySize, status, guestName: guest.name };
    });
    const count = ids.length === 1 ? 'One booking is' : `${ids.length} bookings are`;
    return conflict('bookings_affected', `${count} affected. Choose to keep or cancel.`, {
        bookings,
        total: ids.length,
    });
}

/** Keeps or cancels reservations as the owner chose. With no choice yet, refuses and lists them. */
export async function settleAffected(ctx, venue, reservations, choice, reason) {
    if (reservations.length === 0 || choice === 'keep') return;
    const ids = [...new Set(reservations.map(({ id, heldFor }) => heldFor ?? id))];
    if (choice !== 'cancel') throw await askAbout(ctx, venue, ids);
    for (const id of ids) {
        const reservation = await lockRow(ctx, 'reservations', id);
        const isOnlyTheChange = reservation.changedFrom && !reservations.some(({ heldFor }) => heldFor === id);
        if (isOnlyTheChange) await declineRequest(ctx, venue, reservation, reason);
        else await cancelAs('venue', ctx, venue, reservation, reason);
    }
}

function isUpsetBy(schedule, venue, booking) {
    const isSlotIn = (hours) => eveningOfSlot(hours, booking, venue.lastSlotMinutes) !== null;
    const isOpenIn = (hours) => isOpenAt(hours, `${booking.date}T${booking.time}`);
    if (isOpenIn(schedule)) return isSlotIn(venue.schedule) && !isSlotIn(schedule);
    // One that the owner already keeps outside the hours comes up again only when its own day changes.
    const [before, after] = [venue.schedule, schedule].map((hours) => openingsOn(hours, booking.evening));
    return isOpenIn(venue.schedule) || !isDeepStrictEqual(before, after);
}

/**
 * Deals with the bookings that a new schedule leaves outside the hours. Call it in the transaction that saves the
 * schedule, with the venue's row locked and as it was before.
 */
export async function settleScheduleChange(ctx, venue, schedule, choice) {
    const upcoming = await upcomingOf(ctx, venue.id);
    const affected = upcoming.filter((booking) => booking.startsAt > ctx.now && isUpsetBy(schedule, venue, booking));
    await settleAffected(ctx, venue, affected, choice, 'Our opening hours have changed.');
}
