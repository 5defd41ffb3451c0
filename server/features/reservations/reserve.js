import { json } from '../../db/sql.js';
import { notFound } from '../../errors.js';
import { awardAchievements } from '../achievements/service.js';
import { recordInteraction } from '../interactions/service.js';
import { announce } from './announce.js';
import { requireOpenToGuest } from './answers.js';
import { holdBooking, releaseHold, undoChange } from './holds.js';
import { withReservation, withVenue } from './locks.js';
import { insertReservation, updateReservation } from './queries.js';
import { takeSlot } from './takeSlot.js';

export const reserve = (outerCtx, user, { venueId, note, ...wanted }) =>
    withVenue(outerCtx, venueId, async (ctx, venue) => {
        if (venue.status !== 'live' && venue.ownerId !== user.id) throw notFound('place');
        const slot = await takeSlot(ctx, venue, user.id, wanted);
        const reservation = await insertReservation(ctx, { ...slot, venueId, note, userId: user.id });
        await recordInteraction(ctx, user.id, venueId, 'book');
        await awardAchievements(ctx, user.id, 'booking');
        await announce(ctx, venue, reservation, venue.confirmsInstantly ? 'booked' : 'requested');
        return reservation;
    });

const MOVING_FIELDS = ['date', 'time', 'partySize'];

/** What was last confirmed, which is held for as long as a change to it waits for an answer. */
async function keepConfirmed(ctx, current, slot) {
    if (slot.status === 'confirmed') {
        await releaseHold(ctx, current.id);
        return null;
    }
    if (current.status !== 'confirmed') return current.changedFrom;
    const { date, time, partySize } = await holdBooking(ctx, current);
    return { date, time, partySize };
}

/** A new time or party is booked as if afresh. Asking again for the one that is held withdraws the change. */
async function move(ctx, venue, current, wanted) {
    const isHeld = current.changedFrom && MOVING_FIELDS.every((field) => wanted[field] === current.changedFrom[field]);
    if (isHeld && (await undoChange(ctx, venue, current))) return {};
    const slot = await takeSlot(ctx, venue, current.userId, wanted, current.id);
    return { ...slot, requestedAt: ctx.now, changedFrom: json(await keepConfirmed(ctx, current, slot)) };
}

/** A refusal leaves the reservation as it was. */
export const changeReservation = (outerCtx, found, changes) =>
    withReservation(outerCtx, found, async (ctx, venue, current) => {
        const differs = (field) => changes[field] !== undefined && changes[field] !== current[field];
        const moves = MOVING_FIELDS.some(differs);
        requireOpenToGuest(ctx, venue, current);
        if (!moves && !differs('note')) return;

        const changed = await updateReservation(ctx, current.id, {
            ...(moves && (await move(ctx, venue, current, { ...current, ...changes }))),
            note: changes.note,
            revision: current.revision + 1,
        });
        await announce(ctx, venue, changed, changed.status === 'requested' ? 'changeRequested' : 'changed');
    });
