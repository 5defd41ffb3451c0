import { isDeepStrictEqual } from 'node:util';
import { CITY_RADIUS_KM, findCity } from '@city-plans/rules/cities/index.js';
import { distanceKm } from '@city-plans/rules/geo.js';
import { possibleWeekMinutes, scheduleFromHours } from '@city-plans/rules/hours/schedule.js';
import { foldText } from '@city-plans/rules/search/fold.js';
import { findRow } from '../../db/findRow.js';
import { lockRow } from '../../db/lockRow.js';
import { inTransaction } from '../../db/sql.js';
import { conflict, invalid, notFound } from '../../errors.js';
import { nearestArea } from '../cities/service.js';

const MAX_VENUES_AN_OWNER = 200;

/** Adds the columns that follow from a name, cuisines or a schedule. Every write of those goes through this. */
export function withDerivedColumns(columns) {
    const { name, cuisines, schedule } = columns;
    const ranges = schedule ? possibleWeekMinutes(schedule).map(([start, end]) => `[${start},${end})`) : [];
    return {
        ...columns,
        ...(name !== undefined && { searchName: foldText(name) }),
        ...(cuisines !== undefined && { searchCuisines: foldText(cuisines.join(' ')) }),
        ...(schedule !== undefined && { openMinutes: `{${ranges}}` }),
    };
}

/** `venue`, if it is live or the viewer owns it. */
export function requireShown(venue, viewer) {
    if (venue?.status === 'live' || (viewer && venue?.ownerId === viewer.id)) return venue;
    throw notFound('place');
}

export const requireVenue = async ({ db }, id, viewer) => requireShown(await findRow(db, 'venues', id), viewer);

export const startsWithReservations = (category) => category !== 'outdoors';

function checkWithinCity(cityId, pin) {
    const city = findCity(cityId);
    if (distanceKm(city, pin) <= CITY_RADIUS_KM) return;
    throw invalid('lat', `The pin is more than ${CITY_RADIUS_KM} km from the centre of ${city.name}.`);
}

export async function createVenue({ db, now }, owner, { hours, ...details }) {
    checkWithinCity(details.city, details);
    const { owned } = await db
        .selectFrom('venues')
        .select(db.fn.countAll().as('owned'))
        .where('ownerId', '=', owner.id)
        .executeTakeFirst();
    if (owned >= MAX_VENUES_AN_OWNER) {
        throw conflict('too_many_venues', `One account can have at most ${MAX_VENUES_AN_OWNER} venues.`);
    }

    const { zone, currency } = findCity(details.city);
    const columns = withDerivedColumns({
        ...details,
        schedule: scheduleFromHours(hours),
        zone,
        currency,
        ownerId: owner.id,
        status: 'pending',
        takesReservations: startsWithReservations(details.category),
        createdAt: now,
    });
    return db.insertInto('venues').values(columns).returningAll().executeTakeFirst();
}

/**
 * Locks a venue, and saves the columns that `edit(ctx, venue)` gives. Those that really changed are marked as the
 * owner's, so that a later import leaves them alone.
 */
export const editVenue = (outerCtx, id, edit) =>
    inTransaction(outerCtx, async (ctx) => {
        const venue = await lockRow(ctx, 'venues', id);
        if (!venue) throw notFound('place');

        const changes = Object.entries(await edit(ctx, venue)).filter(
            ([column, value]) => value !== undefined && !isDeepStrictEqual(value, venue[column]),
        );
        if (changes.length === 0) return venue;

        const editedFields = [...new Set([...venue.editedFields, ...changes.map(([column]) => column)])];
        const columns = withDerivedColumns({ ...Object.fromEntries(changes), editedFields });
        return ctx.db.updateTable('venues').set(columns).where('id', '=', id).returningAll().executeTakeFirst();
    });

export const confirmPin = (ctx, id, pin) =>
    editVenue(ctx, id, (_, venue) => {
        checkWithinCity(venue.city, pin);
        const area = venue.area ?? nearestArea(venue.city, pin)?.name;
        return { ...pin, area, status: venue.status === 'pending' ? 'live' : venue.status };
    });

export const changeDetails = (ctx, id, changes) =>
    editVenue(ctx, id, (_, venue) => {
        if (changes.status && venue.status === 'pending') {
            throw conflict('pin_unconfirmed', 'Confirm the pin on the map first.');
        }
        if (changes.status === 'live' && venue.suspendedAt) {
            throw conflict('venue_suspended', 'An operator has hidden this venue, so it cannot be listed.');
        }
        return changes.area === null ? { ...changes, area: nearestArea(venue.city, venue)?.name } : changes;
    });

/** Drops a venue that never went live. One that did has other people's records, and is hidden instead. */
export async function discardVenue({ db }, id) {
    const draft = db.deleteFrom('venues').where('id', '=', id).where('status', '=', 'pending');
    if (await draft.returning('id').executeTakeFirst()) return;
    throw conflict('venue_published', 'A venue that has been live can be hidden, but not deleted.');
}

/** Takes a venue out of every list, in a way that neither its owner nor an import can undo. */
export const hideVenue = (ctx, id) => editVenue(ctx, id, () => ({ status: 'hidden', suspendedAt: ctx.now }));
