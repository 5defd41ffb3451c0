import { MINUTE_MS } from '@city-plans/rules/constants.js';
import { STAY_MINUTES } from '@city-plans/rules/reservations/limits.js';
import { sql } from 'kysely';
import { amongIds } from '../../db/sql.js';

const LONGEST_STAY_MS = STAY_MINUTES.max * MINUTE_MS;

/** A reservation's id, which its hold (see holds.js) goes by too. */
export const bookingId = sql`coalesce(reservations.held_for, reservations.id)`;

/** Requested or confirmed, leaving out a request whose start has passed unanswered. */
export const activeAt = (now) =>
    sql`(reservations.status = 'confirmed' or (reservations.status = 'requested' and reservations.starts_at > ${now}))`;

/** Active, and not over yet. The bound on `starts_at` lets an index skip the past. */
export const upcomingAt = (now) =>
    sql`(${activeAt(now)} and reservations.ends_at > ${now}
        and reservations.starts_at > ${new Date(now - LONGEST_STAY_MS)})`;

export const updateReservation = ({ db }, id, changes) =>
    db.updateTable('reservations').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

export const insertReservation = ({ db, now }, columns) =>
    db
        .insertInto('reservations')
        .values({ ...columns, requestedAt: now, createdAt: now })
        .returningAll()
        .executeTakeFirst();

export const tablesOf = ({ db }, venueId) =>
    db.selectFrom('diningTables').selectAll().where('venueId', '=', venueId).orderBy('position').execute();

/** Holds are among them. */
export const upcomingOf = ({ db, now }, venueId) =>
    db.selectFrom('reservations').selectAll().where('venueId', '=', venueId).where(upcomingAt(now)).execute();

/**
 * Each venue's floor (see rules/reservations/tables.js) with its settings, in one query. It holds the stays that
 * could touch one starting between `from` and `to` (epoch milliseconds), but for the reservation `exceptId`.
 */
export async function loadFloors({ db, now }, venueIds, { from, to, exceptId = null }) {
    const tables = sql`(
        select coalesce(json_agg(json_build_object('id', id, 'minSeats', min_seats, 'maxSeats', max_seats)
            order by position), '[]')
        from dining_tables where venue_id = venues.id)`;
    const stays = sql`(
        select coalesce(json_agg(json_build_object('tableId', table_id, 'partySize', party_size,
            'start', date_part('epoch', starts_at) * 1000, 'end', date_part('epoch', ends_at) * 1000)), '[]')
        from reservations
        where venue_id = venues.id and ${activeAt(now)} and ${bookingId} is distinct from ${exceptId}::uuid
            and starts_at between ${new Date(from - LONGEST_STAY_MS)} and ${new Date(to + LONGEST_STAY_MS)}
            and ends_at > ${new Date(from)})`;
    const floors = await db
        .selectFrom('venues')
        .select(['id', 'stayMinutes', 'lastSlotMinutes', 'maxArrivals', tables.as('tables'), stays.as('stays')])
        .where(amongIds('id', venueIds))
        .execute();
    return new Map(floors.map((floor) => [floor.id, floor]));
}

export const loadFloor = async (ctx, venue, span) => (await loadFloors(ctx, [venue.id], span)).get(venue.id);
