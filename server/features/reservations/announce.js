import { dayAndMonth, shortWeekday } from '@city-plans/rules/hours/label.js';
import { notify } from '../notices/service.js';
import { publish } from '../realtime/service.js';

// These never name the guest: a notice outlives the account that it is about.
const TO_VENUE = {
    requested: 'New reservation request',
    booked: 'New reservation',
    changed: 'Reservation changed',
    changeRequested: 'Change to confirm',
    cancelledByGuest: 'Reservation cancelled',
};

const TO_GUEST = {
    confirmed: 'Reservation confirmed',
    declined: 'Reservation declined',
    changeDeclined: 'Change declined: your booking stands',
    cancelledByVenue: 'Reservation cancelled by the venue',
    noShow: 'Marked as a no-show',
    reminder: 'Your reservation is coming up',
};

function summarise(venue, { partySize, date, time, reason }) {
    const facts = `${venue.name} · party of ${partySize} · ${shortWeekday(date)} ${dayAndMonth(date)}, ${time}`;
    return reason ? `${facts}. Reason: ${reason}` : facts;
}

/** Refreshes the reservation in these people's open apps. */
export const publishUpdate = (ctx, userIds, { id, venueId, status }) =>
    publish(ctx, userIds, 'reservation.updated', { id, venueId, status });

/** Updates both parties' open apps, and sends a notice of `event` to the party that did not cause it. */
export async function announce(ctx, venue, reservation, event) {
    await publishUpdate(ctx, [reservation.userId, venue.ownerId], reservation);
    const body = summarise(venue, reservation);
    if (event in TO_GUEST) {
        const link = { screen: 'Booking', params: { id: reservation.id } };
        return notify(ctx, reservation.userId, TO_GUEST[event], body, link);
    }
    const link = { screen: 'DayBook', params: { venueId: venue.id, date: reservation.evening } };
    return notify(ctx, venue.ownerId, TO_VENUE[event], body, link);
}
