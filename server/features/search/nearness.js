import { findCity, nearestCity } from '@city-plans/rules/cities/index.js';
import { distanceKm, EARTH_RADIUS_KM } from '@city-plans/rules/geo.js';
import { parseBbox } from '@city-plans/rules/search/schemas.js';
import { sql } from 'kysely';

const DIAMETER_KM = 2 * EARTH_RADIUS_KM;
const ROUNDING_KM = 0.001;

const middleOf = ({ west, south, east, north }) => ({
    lat: (south + north) / 2,
    lng: (west + east) / 2 + (west > east ? 180 : 0),
});

/**
 * The city that a query is about; the `origin` to measure from, which is the viewer's position or else the city's
 * centre; and the `centre` to list outwards from, which is that or else the middle of its box.
 */
export function locate({ city: cityId, lat, lng, bbox }) {
    const position = lat === undefined ? null : { lat, lng };
    const city = findCity(cityId) ?? (position && !bbox ? nearestCity(position) : null);
    const origin = position ?? (city && { lat: city.lat, lng: city.lng });
    return { city, origin, centre: origin ?? (bbox && middleOf(parseBbox(bbox))) };
}

// As a subquery it is worked out once, not for each row.
const earthPoint = ({ lat, lng }) => sql`(select earth_point(${lat}, ${lng}))`;

/** The straight line from a point to a venue, in kilometres. Ordering by it walks the index, nearest first. */
export const chordFrom = (point, position = sql`venues.position`) => sql`(${position} <-> ${earthPoint(point)})`;

/** A chord as the distance over the Earth's surface. */
export const chordToKm = (chord) =>
    sql`(${sql.lit(DIAMETER_KM)}::float8 * asin(least(1, ${chord} / ${sql.lit(DIAMETER_KM)}::float8)))`;

/** True for every venue within `km`, and a few beyond: the part of the question that the index can answer. */
const roughlyWithin = (point, km) =>
    sql`venues.position <@ (select cube_enlarge(${earthPoint(point)}, ${km + ROUNDING_KM}, 3))`;

/* A region is two conditions: an `exact` one, and a `rough` one for the index where there can be one. */

export const circleRegion = (point, km) => ({
    rough: roughlyWithin(point, km),
    exact: sql`${chordToKm(chordFrom(point))} <= ${km}`,
});

export function boxRegion({ west, south, east, north }) {
    const latitudes = sql`venues.lat between ${south} and ${north}`;
    if (west > east) return { exact: sql`${latitudes} and (venues.lng >= ${west} or venues.lng <= ${east})` };
    const exact = sql`${latitudes} and venues.lng between ${west} and ${east}`;

    // In a box up to half the globe wide, no point is farther from the middle than a corner is.
    if (east - west > 180) return { exact };
    const middle = middleOf({ west, south, east, north });
    const reach = Math.max(...[south, north].map((lat) => distanceKm(middle, { lat, lng: east })));
    return { rough: roughlyWithin(middle, reach), exact };
}
