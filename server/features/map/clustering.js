import { toRadians } from '@city-plans/rules/geo.js';
import { merged } from '../../merged.js';

const FINEST_CELLS_A_DEGREE = 2 ** 17;
// Markers nearer than this share of a cell would overlap on the screen.
const CROWDED = 0.8;
// When there are few enough places for each to be a pin, they may stand this much closer.
const SPARSE_DETAIL = 2;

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

function tallyCells(groups, box, { perLng, perLat }) {
    const cells = new Map();
    const [firstColumn, firstRow] = [Math.floor(box.west * perLng), Math.floor(box.south * perLat)];
    const rows = cellsBetween(box.south, box.north, perLat);
    for (const [west, east] of longitudeRanges(box)) {
        for (const { lats, lngs } of groups) {
            for (let index = 0; index < lats.length; index++) {
                const lat = lats[index];
                const lng = lngs[index];
                if (lat < box.south || lat > box.north || lng < west || lng > east) continue;
                const column = Math.floor(lng * perLng);
                const row = Math.floor(lat * perLat);
                const key = (column - firstColumn) * rows + row - firstRow;
                let cell = cells.get(key);
                if (!cell) {
                    cell = {
                        count: 0,
                        latSum: 0,
                        lngSum: 0,
                        west: column,
                        east: column + 1,
                        south: row,
                        north: row + 1,
                    };
                    cells.set(key, cell);
                }
                cell.count++;
                cell.latSum += lat;
                cell.lngSum += lng;
            }
        }
    }
    return cells;
}

/**
 * Gathers the positions in a box, given as groups of `{lats, lngs}`, into at most `limit` markers
 * `{lat, lng, count, bbox}` that keep clear of each other. Each position is counted in exactly one.
 */
export function clusterPositions(groups, box, limit) {
    const markers = clusterOnGrid(groups, box, gridFor(box, limit));
    const total = markers.reduce((sum, { count }) => sum + count, 0);
    return total > limit ? markers : clusterOnGrid(groups, box, gridFor(box, limit * SPARSE_DETAIL));
}

function clusterOnGrid(groups, box, grid) {
    const { perLng, perLat } = grid;
    const cells = tallyCells(groups, box, grid);

    function gap(a, b) {
        const [from, to] = [centreOf(a), centreOf(b)];
        return Math.sqrt(((from.lng - to.lng) * perLng) ** 2 + ((from.lat - to.lat) * perLat) ** 2);
    }

    const clusters = [];
    for (let cell of [...cells.values()].sort((a, b) => b.count - a.count || a.west - b.west || a.south - b.south)) {
        for (let near; (near = clusters.findIndex((other) => gap(other, cell) < CROWDED)) >= 0;) {
            cell = joined(cell, ...clusters.splice(near, 1));
        }
        clusters.push(cell);
    }
    return clusters.map((cluster) =>
        merged(centreOf(cluster), {
            count: cluster.count,
            bbox: [
                Math.max(-180, cluster.west / perLng),
                Math.max(-90, cluster.south / perLat),
                Math.min(180, cluster.east / perLng),
                Math.min(90, cluster.north / perLat),
            ].join(),
        }),
    );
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
