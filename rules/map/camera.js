import { toRadians } from '../geo.js';

/*
 * A camera is `{lat, lng, span}`: the middle of a Mercator map, and the degrees of longitude across its width.
 * `size` is the map's `{width, height}` in points.
 */

export const CLOSEST_SPAN = 0.0008;
const WIDEST_SPAN = 60;
const MAX_LAT = 85;

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));
const wrap = (lng) => ((((lng + 180) % 360) + 360) % 360) - 180;
const northing = (lat) => (Math.asinh(Math.tan(toRadians(clamp(lat, -MAX_LAT, MAX_LAT)))) * 180) / Math.PI;
const latitudeAt = (y) => clamp((Math.atan(Math.sinh(toRadians(y))) * 180) / Math.PI, -MAX_LAT, MAX_LAT);

export function toScreen(camera, { width, height }, { lat, lng }) {
    const scale = width / camera.span;
    return {
        x: width / 2 + wrap(lng - camera.lng) * scale,
        y: height / 2 - (northing(lat) - northing(camera.lat)) * scale,
    };
}

export function fromScreen(camera, { width, height }, { x, y }) {
    const step = camera.span / width;
    return {
        lat: latitudeAt(northing(camera.lat) - (y - height / 2) * step),
        lng: wrap(camera.lng + (x - width / 2) * step),
    };
}

/** The camera after the map is dragged by so many points. */
export const panned = (camera, size, dx, dy) => ({
    ...camera,
    ...fromScreen(camera, size, { x: size.width / 2 - dx, y: size.height / 2 - dy }),
});

export const zoomed = (camera, factor) => ({ ...camera, span: clamp(camera.span / factor, CLOSEST_SPAN, WIDEST_SPAN) });

/** Zooms so that whatever is at `focus` on the screen stays there. */
export function zoomedAt(camera, size, factor, focus) {
    const next = zoomed(camera, factor);
    const drifted = toScreen(next, size, fromScreen(camera, size, focus));
    return panned(next, size, focus.x - drifted.x, focus.y - drifted.y);
}

/** What the camera sees, and `margin` points around it. */
export function boundsOf(camera, size, margin = 0) {
    const { lat: north, lng: west } = fromScreen(camera, size, { x: -margin, y: -margin });
    const { lat: south, lng: east } = fromScreen(camera, size, { x: size.width + margin, y: size.height + margin });
    return { west, south, east, north };
}
