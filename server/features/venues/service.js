import { findCity } from '@city-plans/rules/cities/index.js';
import { possibleWeekMinutes, scheduleFromHours } from '@city-plans/rules/hours/schedule.js';
import { foldText } from '@city-plans/rules/search/fold.js';
import { notFound } from '../../errors.js';
import { nearestArea } from '../cities/service.js';

/** Adds the columns that follow from a name or a schedule. Every write of either goes through this. */
export function withDerivedColumns(columns) {
    const { name, schedule } = columns;
    const ranges = schedule ? possibleWeekMinutes(schedule).map(([start, end]) => `[${start},${end})`) : [];
    return {
        ...columns,
        ...(name !== undefined && { searchName: foldText(name) }),
        ...(schedule !== undefined && { openMinutes: `{${ranges}}` }),
    };
}

/** A venue's row, if it is live or the viewer owns it. */
export async function requireVenue({ db }, id, viewer) {
    const venue = await db.selectFrom('venues').selectAll().where('id', '=', id).executeTakeFirst();
    if (venue?.status === 'live' || (viewer && venue?.ownerId === viewer.id)) return venue;
    throw notFound('place');
}

export function createVenue({ db, now }, owner, { hours, ...details }) {
    const { zone, currency } = findCity(details.city);
    const columns = withDerivedColumns({
        ...details,
        area: details.area ?? nearestArea(details.city, details)?.name,
        schedule: scheduleFromHours(hours),
        zone,
        currency,
        ownerId: owner.id,
        status: 'pending',
        takesReservations: details.category !== 'outdoors',
        createdAt: now,
    });
    return db.insertInto('venues').values(columns).returningAll().executeTakeFirst();
}

export const confirmPin = ({ db }, venue, pin) =>
    db
        .updateTable('venues')
        .set({ ...pin, status: venue.status === 'pending' ? 'live' : venue.status })
        .where('id', '=', venue.id)
        .returningAll()
        .executeTakeFirst();
