import { DAY_MS, MINUTE_MS } from '@city-plans/rules/constants.js';
import { addDays } from '@city-plans/rules/hours/wallClock.js';
import { eveningAt } from '@city-plans/rules/reservations/slots.js';
import { guestsOf, isActive } from '@city-plans/rules/reservations/status.js';
import { freeTables, smallestTableWithRoom, stayFrom } from '@city-plans/rules/reservations/tables.js';
import { later } from '../../clock.js';
import { conflict, invalid } from '../../errors.js';
import { toLocal, toLocalDate, whenClockReaches } from '../../time/zone.js';
import { publishUpdate } from './announce.js';
import { withReservation, withVenue } from './locks.js';
import { insertReservation, loadFloor, tablesOf, updateReservation } from './queries.js';
import { requireStart } from './takeSlot.js';
import { selectReservations, toView } from './view.js';

const MAX_DAYS_AHEAD = 365;

/** One evening's reservations in time order, with totals. With no `date`, the evening under way. */
export async function readDayBook(ctx, venue, date) {
    const nowLocal = toLocal(ctx.now, venue.zone);
    const today = eveningAt(venue.schedule, { date: nowLocal.slice(0, 10), time: nowLocal.slice(11) });
    const evening = date ?? today;
    const midnight = whenClockReaches(`${evening}T00:00`, venue.zone);
    const rows = await selectReservations(ctx)
        .where('reservations.venueId', '=', venue.id)
        .where('reservations.evening', '=', evening)
        .where((where) => where.between('reservations.startsAt', midnight, later(midnight, 3 * DAY_MS)))
        .orderBy('reservations.startsAt')
        .orderBy('reservations.createdAt')
        .execute();
    const items = rows.map((row) => toView(row, ctx.now, venue.ownerId));
    const active = items.filter(isActive);
    const requests = active.filter(({ status }) => status === 'requested').length;
    return {
        venue,
        date: evening,
        today,
        nowLocal,
        items,
        nextCursor: null,
        tables: await tablesOf(ctx, venue.id),
        totals: { reservations: active.length, guests: guestsOf(active), requests },
    };
}

/** The table that the venue chose, if it is free; the best one when `tableId` is undefined; none when it is null. */
async function chooseTable(ctx, venue, stay, tableId, exceptId) {
    if (tableId === null) return null;
    const floor = await loadFloor(ctx, venue, { from: stay.start, to: stay.end, exceptId });
    if (tableId) {
        if (!floor.tables.some(({ id }) => id === tableId)) throw invalid('tableId', 'That table is no longer listed.');
        if (freeTables(floor, stay).some(({ id }) => id === tableId)) return tableId;
        throw conflict('table_taken', 'That table is taken at that time.');
    }
    if (floor.tables.length === 0) return null;
    const table = smallestTableWithRoom(floor, stay);
    if (table) return table.id;
    throw conflict('no_table_free', `No table for ${stay.partySize} is free then. Try another time, or hold no table.`);
}

/** A phone or walk-in booking. The venue knows best, so hours, half hours and the limit on arrivals do not bind it. */
export const addVenueBooking = (outerCtx, venueId, { name, phone, tableId, ...details }) =>
    withVenue(outerCtx, venueId, async (ctx, venue) => {
        const startsAt = requireStart(venue, details);
        const endsAt = later(startsAt, venue.stayMinutes * MINUTE_MS);
        if (endsAt <= ctx.now) throw invalid('time', 'That stay would already be over.');
        if (details.date > addDays(toLocalDate(ctx.now, venue.zone), MAX_DAYS_AHEAD)) {
            throw invalid('date', 'Choose a day within a year.');
        }
        const stay = stayFrom(startsAt.getTime(), details.partySize, venue.stayMinutes);
        const reservation = await insertReservation(ctx, {
            ...details,
            venueId,
            startsAt,
            endsAt,
            evening: eveningAt(venue.schedule, details),
            tableId: await chooseTable(ctx, venue, stay, tableId),
            status: 'confirmed',
            guestName: name,
            guestPhone: phone,
        });
        await publishUpdate(ctx, [venue.ownerId], reservation);
        return reservation;
    });

export const moveToTable = (outerCtx, found, { tableId }) =>
    withReservation(outerCtx, found, async (ctx, venue, reservation) => {
        if (!isActive(reservation)) throw conflict('wrong_status', 'Only an active reservation has a table.');
        const stay = { start: reservation.startsAt.getTime(), end: reservation.endsAt.getTime() };
        const changes = { tableId: await chooseTable(ctx, venue, stay, tableId, reservation.id) };
        await publishUpdate(ctx, [venue.ownerId], await updateReservation(ctx, reservation.id, changes));
    });
