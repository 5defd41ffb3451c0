import { randomUUID } from 'node:crypto';
import { reseat } from '@city-plans/rules/reservations/tables.js';
import { sql } from 'kysely';
import { amongIds, json } from '../../db/sql.js';
import { settleAffected } from './affected.js';
import { withVenue } from './locks.js';
import { tablesOf, upcomingOf } from './queries.js';

export const readSettings = async (ctx, venue) => ({
    venue,
    hasHours: venue.schedule !== null,
    enabled: venue.takesReservations,
    instant: venue.confirmsInstantly,
    stayMinutes: venue.stayMinutes,
    lastSlotMinutes: venue.lastSlotMinutes,
    maxArrivals: venue.maxArrivals,
    tables: await tablesOf(ctx, venue.id),
});

/** Gives each listed table the id of the stored one that it is, by id or else by name, so that it keeps its bookings. */
function identify(listed, stored) {
    const unclaimed = new Set(stored);
    function claim(field, table) {
        const match = [...unclaimed].find((candidate) => candidate[field] === table[field]);
        unclaimed.delete(match);
        return match?.id;
    }
    const byId = listed.map((table) => claim('id', table));
    return listed.map((table, position) => ({
        ...table,
        position,
        id: byId[position] ?? claim('name', table) ?? randomUUID(),
    }));
}

async function storeTables({ db }, venueId, tables) {
    const ids = tables.map(({ id }) => id);
    await db
        .deleteFrom('diningTables')
        .where('venueId', '=', venueId)
        .where(sql`not ${amongIds('id', ids)}`)
        .execute();
    await sql`
        insert into dining_tables (id, venue_id, position, name, min_seats, max_seats)
        select id, ${venueId}, position, name, "minSeats", "maxSeats" from jsonb_to_recordset(${json(tables)})
            as listed (id uuid, position int, name text, "minSeats" int, "maxSeats" int)
        on conflict (id) do update set position = excluded.position, name = excluded.name,
            min_seats = excluded.min_seats, max_seats = excluded.max_seats`.execute(db);
}

async function storeMoves({ db }, moves) {
    const ids = moves.map(({ id }) => id);
    // Cleared first, or a booking could meet one that is about to leave its new table.
    await db.updateTable('reservations').set({ tableId: null }).where(amongIds('id', ids)).execute();
    await sql`
        update reservations set table_id = moved."tableId"
        from jsonb_to_recordset(${json(moves)}) as moved (id uuid, "tableId" uuid)
        where reservations.id = moved.id`.execute(db);
}

/** Bookings that lose their table move to another if one is free. The owner decides about the rest. */
async function replaceTables(ctx, venue, listed, choice) {
    const stored = await tablesOf(ctx, venue.id);
    const tables = identify(listed, stored);
    const upcoming = new Map((await upcomingOf(ctx, venue.id)).map((reservation) => [reservation.id, reservation]));
    const before = new Map(stored.map((table) => [table.id, table]));
    const stays = [...upcoming.values()].map(({ id, tableId, partySize, startsAt, endsAt }) => ({
        id,
        tableId,
        // The venue may have squeezed a party onto a table; that is no reason to move it now.
        partySize: Math.min(partySize, before.get(tableId)?.maxSeats ?? partySize),
        start: startsAt.getTime(),
        end: endsAt.getTime(),
    }));
    const moves = reseat(tables, stays);

    const areFirstTables = stored.length === 0 && tables.length > 0;
    const stranded = moves
        .filter(({ tableId }) => !tableId)
        .map(({ id }) => upcoming.get(id))
        .filter(({ tableId, startsAt }) => (tableId || areFirstTables) && startsAt > ctx.now);
    await storeTables(ctx, venue.id, tables);
    await storeMoves(ctx, moves);
    // Last, since a declined change goes back to the table that its hold has just moved to.
    await settleAffected(ctx, venue, stranded, choice, 'We no longer have a table for this booking.');
}

/** Bookings already made keep their times and their length of stay. */
export const saveSettings = (outerCtx, venueId, { tables, affected, enabled, instant, ...limits }) =>
    withVenue(outerCtx, venueId, async (ctx, venue) => {
        if (tables) await replaceTables(ctx, venue, tables, affected);
        const saved = await ctx.db
            .updateTable('venues')
            .set({ ...limits, takesReservations: enabled ?? venue.takesReservations, confirmsInstantly: instant })
            .where('id', '=', venueId)
            .returningAll()
            .executeTakeFirst();
        return readSettings(ctx, saved);
    });
