import { ANSWER_WITHIN_MS, CANCEL_CUTOFF_MS } from '@city-plans/rules/reservations/limits.js';
import { asOf } from '@city-plans/rules/reservations/status.js';
import { sql } from 'kysely';
import { later } from '../../clock.js';
import { instant, integer, media, number, object, string } from '../../http/shapes.js';
import { merged } from '../../merged.js';
import { toLocal } from '../../time/zone.js';

export const reservationShape = object({
    id: string,
    venueId: string,
    userId: string,
    date: string,
    time: string,
    evening: string,
    startsAt: instant,
    startsLocal: string,
    endsAt: instant,
    partySize: integer,
    note: string,
    status: string,
    reason: string,
    cancelledBy: string,
    revision: integer,
    changedFrom: object({ date: string, time: string, partySize: integer }),
    answerDueAt: instant,
    cancelUntilAt: instant,
    cancelUntilLocal: string,
    createdAt: instant,
    venue: object({
        id: string,
        name: string,
        category: string,
        area: string,
        address: string,
        lat: number,
        lng: number,
        phone: string,
        cover: media,
    }),
    guest: object({ name: string, phone: string, email: string }),
    table: object({ id: string, name: string }),
});

export const cancelUntil = (startsAt) => later(startsAt, -CANCEL_CUTOFF_MS);

/** Reservations with all that `toView` reads. */
export const selectReservations = ({ db }) =>
    db
        .selectFrom('reservations')
        .innerJoin('venues', 'venues.id', 'reservations.venueId')
        .leftJoin('users', 'users.id', 'reservations.userId')
        .leftJoin('diningTables', 'diningTables.id', 'reservations.tableId')
        .where('reservations.heldFor', 'is', null)
        .selectAll('reservations')
        .select(['venues.ownerId', 'venues.zone', 'diningTables.name as tableName'])
        .select(['users.displayName', 'users.email', 'users.phone'])
        .select(
            sql`json_build_object('id', venues.id, 'name', venues.name, 'category', venues.category,
                'area', venues.area, 'address', venues.address, 'lat', venues.lat, 'lng', venues.lng,
                'phone', venues.phone, 'cover', venues.cover)`.as('venue'),
        );

const forVenueOnly = (row) => ({
    guest: {
        name: row.displayName ?? row.guestName ?? 'Deleted account',
        phone: row.phone ?? row.guestPhone,
        email: row.email,
    },
    table: row.tableId && { id: row.tableId, name: row.tableName },
});

export const toView = (row, now, viewerId) =>
    merged(asOf(row, now.getTime()), {
        startsLocal: `${row.date}T${row.time}`,
        answerDueAt: later(row.requestedAt, ANSWER_WITHIN_MS),
        cancelUntilAt: cancelUntil(row.startsAt),
        cancelUntilLocal: toLocal(cancelUntil(row.startsAt), row.zone),
        ...(row.ownerId === viewerId && forVenueOnly(row)),
    });

export async function viewReservation(ctx, id, viewer) {
    const row = await selectReservations(ctx).where('reservations.id', '=', id).executeTakeFirstOrThrow();
    return toView(row, ctx.now, viewer.id);
}

/** A route's handler that acts on its reservation, then answers with the result. */
export const thenView = (act) => async (ctx, input) => {
    await act(ctx, input);
    return viewReservation(ctx, input.record.id, input.user);
};
