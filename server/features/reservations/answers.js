import { hasStarted, isActive } from '@city-plans/rules/reservations/status.js';
import { conflict } from '../../errors.js';
import { announce } from './announce.js';
import { declineRequest } from './decline.js';
import { releaseHold } from './holds.js';
import { withReservation } from './locks.js';
import { updateReservation } from './queries.js';
import { reminderTime } from './reminderTime.js';
import { cancelUntil } from './view.js';

const STANDING = {
    requested: 'is still waiting for an answer',
    confirmed: 'is already confirmed',
    declined: 'was declined',
    cancelled: 'was cancelled',
    no_show: 'was marked as a no-show',
};

const wrongStatus = ({ status }) => conflict('wrong_status', `This reservation ${STANDING[status]}.`);

/** Refuses unless the diner can still change or cancel it. */
export function requireOpenToGuest({ now }, venue, reservation) {
    if (!isActive(reservation)) throw wrongStatus(reservation);
    if (now <= cancelUntil(reservation.startsAt)) return;
    const message = `Changes and cancellations close an hour before the start. Please call ${venue.name}.`;
    throw conflict('too_late', message, { phone: venue.phone });
}

/** Each of these outcomes settles a change that was waiting. */
async function record(ctx, venue, { id, changedFrom }, changes, event) {
    if (changedFrom) await releaseHold(ctx, id);
    await announce(ctx, venue, await updateReservation(ctx, id, { ...changes, changedFrom: null }), event);
}

/** A repeat finds the reservation at `status` already, and changes nothing. */
const moveTo = (status, outerCtx, found, work) =>
    withReservation(outerCtx, found, (ctx, venue, reservation) =>
        reservation.status === status ? null : work(ctx, venue, reservation),
    );

export const acceptReservation = (outerCtx, found, { revision }) =>
    moveTo('confirmed', outerCtx, found, (ctx, venue, reservation) => {
        if (reservation.status !== 'requested') throw wrongStatus(reservation);
        if (revision && revision !== reservation.revision) {
            throw conflict('request_changed', 'The guest has just changed this request. Check it, then accept.');
        }
        const remindAt = reminderTime(venue, reservation, ctx.now);
        return record(ctx, venue, reservation, { status: 'confirmed', remindAt }, 'confirmed');
    });

export const declineReservation = (outerCtx, found, { reason }) =>
    moveTo('declined', outerCtx, found, (ctx, venue, reservation) => {
        if (reservation.status !== 'requested') throw wrongStatus(reservation);
        return declineRequest(ctx, venue, reservation, reason);
    });

/** Cancels an active reservation, with a notice to the other party. The caller holds the venue. */
export function cancelAs(cancelledBy, ctx, venue, reservation, reason) {
    const event = cancelledBy === 'venue' ? 'cancelledByVenue' : 'cancelledByGuest';
    return record(ctx, venue, reservation, { status: 'cancelled', cancelledBy, reason }, event);
}

export const cancelReservation = (outerCtx, user, found, { reason }) =>
    moveTo('cancelled', outerCtx, found, (ctx, venue, reservation) => {
        const isGuest = venue.ownerId !== user.id;
        if (isGuest) requireOpenToGuest(ctx, venue, reservation);
        if (!isActive(reservation)) throw wrongStatus(reservation);
        if (reservation.endsAt <= ctx.now) throw conflict('too_late', 'This reservation is already over.');
        return cancelAs(isGuest ? 'guest' : 'venue', ctx, venue, reservation, reason);
    });

export const markNoShow = (outerCtx, found) =>
    moveTo('no_show', outerCtx, found, (ctx, venue, reservation) => {
        if (reservation.status !== 'confirmed') throw wrongStatus(reservation);
        if (!hasStarted(reservation, ctx.now.getTime())) {
            throw conflict('too_early', 'You can mark a no-show once the reservation has started.');
        }
        return record(ctx, venue, reservation, { status: 'no_show' }, 'noShow');
    });
