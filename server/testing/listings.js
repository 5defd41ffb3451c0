import { randomUUID } from 'node:crypto';
import { findCity } from '@city-plans/rules/cities/index.js';
import { scheduleFromHours } from '@city-plans/rules/hours/schedule.js';
import { withDerivedColumns } from '../features/venues/service.js';

/** Writes venues straight to the database, for tests that need hundreds. Gives them back with their ids. */
export async function insertVenues(server, details) {
    const usual = { name: 'A Place', category: 'bar', status: 'live', createdAt: server.clock.now() };
    const venues = details.map((venue) => ({ id: randomUUID(), ...usual, ...venue }));
    const rows = venues.map(({ hours, ...venue }) => {
        const { zone, currency } = findCity(venue.city);
        return withDerivedColumns({ schedule: scheduleFromHours(hours), zone, currency, ...venue });
    });
    await server.db.insertInto('venues').values(rows).execute();
    return venues;
}

/** Every item of a paged list. `between` runs after each page that has another to follow. */
export async function allPages(client, url, query, between) {
    const items = [];
    let cursor;
    do {
        const page = await client.get(url, { ...query, ...(cursor && { cursor }) });
        items.push(...page.items);
        cursor = page.nextCursor;
        if (cursor) await between?.(items);
    } while (cursor);
    return items;
}
