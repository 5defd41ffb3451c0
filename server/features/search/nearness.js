import { findCity, nearestCity } from '@city-plans/rules/cities/index.js';
import { distanceKm, EARTH_RADIUS_KM } from '@city-plans/rules/geo.js';
import { sql } from 'kysely';

const DIAMETER_KM = 2 * EARTH_RADIUS_KM;
const ROUNDING_KM = 0.001;

/** The city that a query is about and the point to measure from: the viewer's position, else the city's centre. */
export function locate({ city: cityId, lat, lng, bbox }) {
    const position = lat === undefined ? null : { lat, lng };
    const city = findCity(cityId) ?? (position && !bbox ? nearestCity(position) : null);
    return { city, origin: position ?? (city && { lat: city.lat, lng: city.lng }) };
}

// As a subquery it is worked out once, not for each row.
const earthPoint = ({ lat, lng }) => sql`(select earth_point(${lat}, ${lng}))`;

/** The straight line from a point to a venue, in kilometres. Ordering by it walks the index, nearest first. */
export const chordFrom = (point) => sql`(venues.position <-> ${earthPoint(point)})`;

/** A chord as the distance over the Earth's surface. */
export const chordToKm = (chord) =>
    sql`(${sql.lit(DIAMETER_KM)}::float8 * asin(least(1, ${chord} / ${sql.lit(DIAMETER_KM)}::float8)))`;

/** True for every venue within `km`, and a few beyond: the part of the question that the index can answer. */
const roughlyWithin = (point, km) =>
    sql`venues.position <@ (select cube_enlarge(${earthPoint(point)}, ${km + ROUNDING_KM}, 3))`;

export const withinKm = (point, km) => sql`${roughlyWithin(point, km)} and ${chordToKm(chordFrom(point))} <= ${km}`;

export function withinBox({ west, south, east, north }) {
    const latitudes = sql`venues.lat between ${south} and ${north}`;
    if (west > east) return sql`${latitudes} and (venues.lng >= ${west} or venues.lng <= ${east})`;
    const inside = sql`${latitudes} and venues.lng between ${west} and ${east}`;

    // In a box up to half the globe wide, no point is farther from the middle than a corner is.
    if (east - west > 180) return inside;
    const middle = { lat: (south + north) / 2, lng: (west + east) / 2 };
    const reach = Math.max(...[south, north].map((lat) => distanceKm(middle, { lat, lng: east })));
    return sql`${roughlyWithin(middle, reach)} and ${inside}`;
}
