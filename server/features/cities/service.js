import { readFileSync } from 'node:fs';
import { nearestTo } from '@city-plans/rules/geo.js';

const areaRows = JSON.parse(readFileSync(new URL('./areasByCity.json', import.meta.url), 'utf8'));
const areasByCity = new Map(
    Object.entries(areaRows).map(([cityId, rows]) => [cityId, rows.map(([name, lat, lng]) => ({ name, lat, lng }))]),
);

/** A city's neighbourhoods and nearby towns, by name. Every listed city has at least one. */
export const areasOf = (cityId) => areasByCity.get(cityId) ?? [];

export const nearestArea = (cityId, point) => nearestTo(point, areasOf(cityId));
