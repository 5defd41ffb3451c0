import { json } from '../../db/sql.js';
import { notFound } from '../../errors.js';
import { awardAchievements } from '../achievements/service.js';
import { recordInteraction } from '../interactions/service.js';
import { announce } from './announce.js';
import { requireOpenToGuest } from './answers.js';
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

/** What was last confirmed, for as long as a change to it waits for an answer. */
function fallbackFor({ status, date, time, partySize, changedFrom }, slot) {
    if (slot.status === 'confirmed') return null;
    return status === 'confirmed' ? { date, time, partySize } : changedFrom;
}

/** A new time or party is booked as if afresh, in place of the old one; a refusal leaves the old one as it was. */
export const changeReservation = (outerCtx, found, changes) =>
    withReservation(outerCtx, found, async (ctx, venue, current) => {
        const differs = (field) => changes[field] !== undefined && changes[field] !== current[field];
        const moves = ['date', 'time', 'partySize'].some(differs);
        requireOpenToGuest(ctx, venue, current);
        if (!moves && !differs('note')) return;

        const slot = moves && (await takeSlot(ctx, venue, current.userId, { ...current, ...changes }, current.id));
        const changed = await updateReservation(ctx, current.id, {
            ...(moves && { ...slot, requestedAt: ctx.now, changedFrom: json(fallbackFor(current, slot)) }),
            note: changes.note,
            revision: current.revision + 1,
        });
        await announce(ctx, venue, changed, changed.status === 'requested' ? 'changeRequested' : 'changed');
    });
