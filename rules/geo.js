export const EARTH_RADIUS_KM = 6371.0088;

export const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** The great-circle distance between two `{lat, lng}` points. */
export function distanceKm(a, b) {
    const haversine =
        Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
        Math.cos(toRadians(a.lat)) * Math.cos(toRadians(b.lat)) * Math.sin(toRadians(b.lng - a.lng) / 2) ** 2;
    return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The member of `candidates` closest to `point`, or null when there are none. */
export function nearestTo(point, candidates) {
    let nearest = null;
    let shortest = Infinity;
    for (const candidate of candidates) {
        const km = distanceKm(point, candidate);
        if (km < shortest) {
            nearest = candidate;
            shortest = km;
        }
    }
    return nearest;
}

/** "650 m", "1.2 km", "14 km": no more precise than a phone's position is, and never split over two lines. */
export function formatDistance(km) {
    const metres = Math.max(10, Math.round(km * 100) * 10);
    if (metres < 1000) return `${metres}\u00a0m`;
    return `${km < 10 ? Math.round(km * 10) / 10 : Math.round(km)}\u00a0km`;
}
