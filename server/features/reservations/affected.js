import { isOpenAt } from '@city-plans/rules/hours/schedule.js';
import { eveningOfSlot } from '@city-plans/rules/reservations/slots.js';
import { amongIds } from '../../db/sql.js';
import { conflict } from '../../errors.js';
import { cancelAs } from './answers.js';
import { upcomingOf } from './queries.js';
import { selectReservations, toView } from './view.js';

const MAX_LISTED = 200;

async function askAbout(ctx, venue, reservations) {
    const ids = reservations.map(({ id }) => id);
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
    if (choice !== 'cancel') throw await askAbout(ctx, venue, reservations);
    for (const reservation of reservations) await cancelAs('venue', ctx, venue, reservation, reason);
}

/**
 * Call in the transaction that replaces a venue's schedule, with its row locked and as it was. It deals with the
 * bookings that the new schedule leaves outside the hours; those that were outside already are not asked about again.
 */
export async function settleScheduleChange(ctx, venue, schedule, choice) {
    const tests = [
        (hours, { date, time }) => isOpenAt(hours, `${date}T${time}`),
        (hours, reservation) => eveningOfSlot(hours, reservation, venue.lastSlotMinutes),
    ];
    const affected = (await upcomingOf(ctx, venue.id))
        .filter(({ startsAt }) => startsAt > ctx.now)
        .filter((booking) => tests.some((holds) => holds(venue.schedule, booking) && !holds(schedule, booking)));
    await settleAffected(ctx, venue, affected, choice, 'Our opening hours have changed.');
}
