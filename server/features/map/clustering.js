import { toRadians } from '@city-plans/rules/geo.js';

const FINEST_CELLS_A_DEGREE = 2 ** 17;
// Markers nearer than this share of a cell would overlap on the screen.
const CROWDED = 0.8;

/** A box as ranges of longitude: two when it crosses the date line. */
export const longitudeRanges = ({ west, east }) =>
    west <= east
        ? [[west, east]]
        : [
              [west, 180],
              [-180, east],
          ];

const cellsBetween = (low, high, perDegree) => Math.floor(high * perDegree) - Math.floor(low * perDegree) + 1;

/**
 * The finest grid that covers the box with at most `limit` cells, as cells a degree each way. Grids come in fixed
 * steps and are pinned to the Earth, so that clusters hold still while the map pans. Cells are square on the screen.
 */
export function gridFor(box, limit) {
    const middle = Math.round((box.south + box.north) / 2);
    const stretch = 1 / Math.max(0.1, Math.cos(toRadians(middle)));
    for (let perLng = FINEST_CELLS_A_DEGREE; ; perLng /= 2 ** 0.25) {
        const perLat = perLng * stretch;
        const columns = longitudeRanges(box).reduce((sum, range) => sum + cellsBetween(...range, perLng), 0);
        if (columns * cellsBetween(box.south, box.north, perLat) <= limit) return { perLng, perLat };
    }
}

const centreOf = ({ count, latSum, lngSum }) => ({ lat: latSum / count, lng: lngSum / count });

/**
 * Turns tallies `{column, row, count, latSum, lngSum}`, several for a cell if need be, into markers
 * `{lat, lng, count, bbox}` that keep clear of each other. The counts add up to the same total.
 */
export function clusterCells(tallies, { perLng, perLat }) {
    const cells = new Map();
    for (const { column, row, ...sums } of tallies) {
        const key = `${column} ${row}`;
        const tally = { ...sums, west: column, east: column + 1, south: row, north: row + 1 };
        cells.set(key, cells.has(key) ? joined(cells.get(key), tally) : tally);
    }

    function gap(a, b) {
        const [from, to] = [centreOf(a), centreOf(b)];
        return Math.hypot((from.lng - to.lng) * perLng, (from.lat - to.lat) * perLat);
    }

    const clusters = [];
    for (let cell of [...cells.values()].sort((a, b) => b.count - a.count || a.west - b.west || a.south - b.south)) {
        for (let near; (near = clusters.findIndex((other) => gap(other, cell) < CROWDED)) >= 0;) {
            cell = joined(cell, ...clusters.splice(near, 1));
        }
        clusters.push(cell);
    }
    return clusters.map((cluster) => ({
        ...centreOf(cluster),
        count: cluster.count,
        bbox: [
            Math.max(-180, cluster.west / perLng),
            Math.max(-90, cluster.south / perLat),
            Math.min(180, cluster.east / perLng),
            Math.min(90, cluster.north / perLat),
        ].join(),
    }));
}

const joined = (a, b) => ({
    count: a.count + b.count,
    latSum: a.latSum + b.latSum,
    lngSum: a.lngSum + b.lngSum,
    west: Math.min(a.west, b.west),
    south: Math.min(a.south, b.south),
    east: Math.max(a.east, b.east),
    north: Math.max(a.north, b.north),
});
