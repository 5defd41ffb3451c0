import { DAY_MS } from '@city-plans/rules/constants.js';
import { toLocalDate } from '../time/zone.js';
import { everyDay } from './fixtures.js';

const VENUE_TABLES = [
    'posts',
    'tickets',
    'reservations',
    'reviews',
    'comments',
    'media',
    'staff',
    'menus',
    'menuSections',
    'menuItems',
];

const TABLE_OF_NAME = {
    venueId: 'venues',
    targetId: 'venues',
    postId: 'posts',
    ticketId: 'tickets',
    ticketTypeId: 'ticketTypes',
    userId: 'users',
    followeeId: 'users',
    followerId: 'users',
};

/** A row of each table that routes point at. Those that belong to a venue belong to one of the demo owner's. */
export async function sampleRows({ db }, owner) {
    const first = (query) => query.selectAll().limit(1).executeTakeFirst();
    const owned = db.selectFrom('venues').select('id').where('ownerId', '=', owner.id);
    const rows = {
        venues: await first(db.selectFrom('venues').where('name', '=', 'Casa Almez')),
        users: await first(db.selectFrom('users').where('email', '=', 'local1@example.com')),
        claims: await first(db.selectFrom('claims')),
        reports: await first(db.selectFrom('reports')),
    };
    for (const table of VENUE_TABLES) rows[table] = await first(db.selectFrom(table).where('venueId', 'in', owned));
    rows.posts = await first(db.selectFrom('posts').where('id', '=', rows.tickets.postId));
    rows.ticketTypes = await first(db.selectFrom('ticketTypes').where('id', '=', rows.tickets.ticketTypeId));
    return rows;
}

function knownValues(now) {
    const day = (days) => toLocalDate(now.getTime() + days * DAY_MS, 'Europe/Madrid');
    return {
        ...{ date: day(3), from: day(3), to: day(4), time: '21:00', days: 7 },
        ...{ startsAt: `${day(3)}T19:00:00Z`, endsAt: `${day(3)}T23:00:00Z`, scannedAt: `${day(0)}T00:00:00Z` },
        ...{ city: 'madrid', lat: 40.42, lng: -3.7, currency: 'EUR', hours: everyDay(['12:00', '23:00']) },
        ...{ email: 'new@example.com', password: 'a long password', code: '000000' },
    };
}

function sampleValue(name, field, known) {
    const limit = (key) => field.tests?.find((test) => test.params?.[key] !== undefined)?.params[key];
    if (name in known && !(name === 'hours' && field.type === 'array')) return known[name];
    if (field.oneOf?.length > 0) return field.oneOf[0];
    if (field.type === 'object') return sampleFields(field, known);
    if (field.type === 'array') return field.innerType?.type === 'object' ? [sampleFields(field.innerType, known)] : [];
    if (field.type === 'number') return Math.max(limit('min') ?? 0, 2);
    if (field.type === 'boolean') return true;
    return 'sample text'.padEnd(limit('length') ?? 0, '.');
}

/** The required fields, the lists, and the optional ones that have a known good value. */
function sampleFields({ fields }, known) {
    const wanted = ([name, field]) => !field.optional || name in known || field.innerType?.type === 'object';
    return Object.fromEntries(
        Object.entries(fields)
            .filter(wanted)
            .map(([name, field]) => [name, sampleValue(name, field, known)]),
    );
}

/** Plausible input for any route, made from its own schemas: `{params, query, body}`. */
export function sampleInput(route, rows, now) {
    const ids = Object.fromEntries(Object.entries(TABLE_OF_NAME).map(([name, table]) => [name, rows[table].id]));
    const known = { ...knownValues(now), ...ids };
    const idOfPath = rows[route.access.table ?? route.url.split('/')[1]]?.id;
    const names = [...route.url.matchAll(/:(\w+)/g)].map(([, name]) => name);
    return {
        params: Object.fromEntries(names.map((name) => [name, (name === 'id' ? idOfPath : known[name]) ?? 'sample'])),
        query: route.query ? sampleFields(route.query.describe(), known) : {},
        body: route.body && sampleFields(route.body.describe(), known),
    };
}

export const toRequest = ({ method, url }, { params, query, body }) => ({
    method,
    url: `${url.replace(/:(\w+)/g, (_, name) => encodeURIComponent(String(params[name]).toWellFormed()))}?${new URLSearchParams(query)}`,
    ...(body && { payload: JSON.stringify(body), headers: { 'content-type': 'application/json' } }),
});

export const nameOf = (route) => `${route.method} ${route.url}`;
