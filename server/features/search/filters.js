import { isOpenAt } from '@city-plans/rules/hours/schedule.js';
import { DAY_MINUTES, minuteOf, weekdayOf } from '@city-plans/rules/hours/wallClock.js';
import { parseBbox } from '@city-plans/rules/search/schemas.js';
import { sql } from 'kysely';
import { invalid } from '../../errors.js';
import { toLocal } from '../../time/zone.js';
import { boxRegion, circleRegion, locate } from './nearness.js';

export const allOf = (conditions) => sql.join(conditions.filter(Boolean), sql` and `);

export const weekMinuteOf = (local) => weekdayOf(local.slice(0, 10)) * DAY_MINUTES + minuteOf(local.slice(11));

/** Written into the statement, so that the planner can choose that category's own index. */
export const isInCategory = (category) => sql`venues.category = ${sql.lit(category)}`;

const couldBeOpenAt = (local) => sql`venues.open_minutes @> ${weekMinuteOf(local)}::int`;

/** The filters that choose an index to walk. */
const routeFilters = (query, city) => [
    sql`venues.status = 'live'`,
    city && sql`venues.city = ${city.id}`,
    query.category && isInCategory(query.category),
    query.area && sql`venues.area = ${query.area}`,
    query.wheelchair && sql`venues.wheelchair = 'yes'`,
    query.outdoorSeating && sql`venues.outdoor_seating`,
];

/**
 * The planner takes any region for a few venues, and would read them all before it used a text's index. So only a
 * search with no text lets the nearness index see its region.
 */
function regionFilters({ bbox, maxKm, q }, origin) {
    const regions = [bbox && boxRegion(parseBbox(bbox)), maxKm && circleRegion(origin, maxKm)].filter(Boolean);
    return regions.flatMap(({ rough, exact }) => [!q && rough, exact]);
}

/** The part of `venueFilters` that shortens a walk in the list's order, since the index passes over the rest. */
export const walkFilters = (query) => allOf(routeFilters(query, locate(query).city));

/**
 * The SQL condition on `venues` for a query's filters (`venueFilterFields`), apart from `q`.
 * For `openNow` and `openAt` it only rules out the usual closed hours; `isOpenAsAsked` has the last word.
 */
export function venueFilters(query, now) {
    const { city, origin } = locate(query);
    if (query.maxKm && !origin) throw invalid('maxKm', 'To filter by distance, give a city, or lat and lng.');
    return allOf([
        ...routeFilters(query, city),
        ...regionFilters(query, origin),
        query.openNow && (city ? couldBeOpenAt(toLocal(now, city.zone)) : sql`not isempty(venues.open_minutes)`),
        query.openAt && couldBeOpenAt(query.openAt),
        query.price && sql`venues.price_level = any(${query.price.split(',')}::smallint[])`,
        query.minRating &&
            sql`venues.rating_count > 0 and venues.rating_sum::float8 / nullif(venues.rating_count, 0) >= ${query.minRating}`,
        query.diet && sql`(venues.diets || venues.menu_diets) @> ${[query.diet]}::text[]`,
    ]);
}

/** Whether a row with `schedule` and `zone` passes `openNow` and `openAt`, special days and closures included. */
export const isOpenAsAsked = ({ schedule, zone }, { openNow, openAt }, now) =>
    (!openNow || isOpenAt(schedule, toLocal(now, zone))) && (!openAt || isOpenAt(schedule, openAt));
