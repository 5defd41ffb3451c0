import { distanceKm, toRadians } from '../geo.js';

const COMPASS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];
const WALKING_KM_AN_HOUR = 4.8;
// How much longer a way along city streets typically is than the straight line.
const DETOUR = 1.3;
const LONGEST_WALK_KM = 15;

/** The straight line between two points, and a guess at the walk. `walkMinutes` is null when it is too far to walk. */
export function estimateDirections(from, to) {
    const [fromLat, toLat, lngGap] = [from.lat, to.lat, to.lng - from.lng].map(toRadians);
    const east = Math.sin(lngGap) * Math.cos(toLat);
    const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngGap);
    const headingDegrees = Math.round((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
    const km = distanceKm(from, to);
    return {
        distanceKm: km,
        headingDegrees,
        heading: COMPASS[Math.round(headingDegrees / 45) % COMPASS.length],
        walkMinutes: km > LONGEST_WALK_KM ? null : Math.max(1, Math.round((km * DETOUR * 60) / WALKING_KM_AN_HOUR)),
    };
}
