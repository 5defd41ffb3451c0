import { MINUTE_MS } from '@city-plans/rules/constants.js';
import { DAYS_AHEAD } from '@city-plans/rules/reservations/limits.js';
import { eveningOfSlot } from '@city-plans/rules/reservations/slots.js';
import { findRoom, partyProblem } from '@city-plans/rules/reservations/tables.js';
import { sql } from 'kysely';
import { later } from '../../clock.js';
import { conflict } from '../../errors.js';
import { toInstant } from '../../time/zone.js';
import { freeSlotsOn, lastEveningAt, loadEvenings, nearestTimes, venueProblem } from './availability.js';
import { activeAt, bookingId } from './queries.js';
import { reminderTime } from './reminderTime.js';

const refusal = ({ code, message }, venue) => conflict(code, message, { phone: venue.phone });

/** The start of a calendar date and time at the venue, unless its clocks skip it. */
export function requireStart(venue, { date, time }) {
    const startsAt = toInstant(`${date}T${time}`, venue.zone);
    if (startsAt) return startsAt;
    throw conflict('not_a_slot', `The clocks change that night, and skip ${time}.`);
}

function requireSlot({ now }, venue, wanted) {
    if (venueProblem(venue)) throw refusal(venueProblem(venue), venue);
    const startsAt = requireStart(venue, wanted);
    if (startsAt <= now) throw conflict('in_the_past', 'That time has passed. Choose a later one.');
    const evening = eveningOfSlot(venue.schedule, wanted, venue.lastSlotMinutes);
    if ((evening ?? wanted.date) > lastEveningAt(venue, now)) {
        throw conflict('too_far_ahead', `You can book up to ${DAYS_AHEAD} days ahead.`);
    }
    if (!evening) throw conflict('not_a_slot', `${venue.name} doesn't take reservations at ${wanted.time} that day.`);
    return { evening, startsAt };
}

async function refuseSecondOfEvening({ db, now }, venue, { userId, evening, exceptId = null }) {
    const held = await db
        .selectFrom('reservations')
        .select([bookingId.as('id'), 'time'])
        .where((where) => where.and({ userId, venueId: venue.id, evening }))
        .where(activeAt(now))
        .where(sql`${bookingId} is distinct from ${exceptId}::uuid`)
        .executeTakeFirst();
    if (!held) return;
    const message = `You already have a reservation at ${venue.name} that day, at ${held.time}.`;
    throw conflict('duplicate_reservation', message, { reservationId: held.id });
}

/** The columns that give a diner the slot they want, or a refusal that says why not. */
export async function takeSlot(ctx, venue, userId, wanted, exceptId) {
    const { date, time, partySize } = wanted;
    const slot = requireSlot(ctx, venue, wanted);
    await refuseSecondOfEvening(ctx, venue, { userId, evening: slot.evening, exceptId });

    const floor = await loadEvenings(ctx, venue, slot.evening, { exceptId });
    const problem = partyProblem(floor, partySize);
    if (problem) throw refusal(problem, venue);
    const room = findRoom(floor, slot.startsAt.getTime(), partySize);
    if (!room) {
        const alternatives = nearestTimes(freeSlotsOn(venue, floor, slot.evening, partySize, ctx.now), wanted);
        throw conflict('slot_taken', `${time} is no longer free for a party of ${partySize}.`, { alternatives });
    }
    return {
        ...slot,
        ...room,
        date,
        time,
        partySize,
        endsAt: later(slot.startsAt, venue.stayMinutes * MINUTE_MS),
        status: venue.confirmsInstantly ? 'confirmed' : 'requested',
        remindAt: venue.confirmsInstantly ? reminderTime(venue, slot, ctx.now) : null,
    };
}
