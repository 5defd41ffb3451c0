import { resolve } from 'node:path';
import { findCity } from '@city-plans/rules/cities/index.js';

const FILES = { barcelona: 'barcelona.json', copenhagen: 'copenhagen.geojson' };

/** The real cities in the data folder, as `[{city, file}]`. */
export const placeFiles = (folder) =>
    Object.entries(FILES).map(([id, name]) => ({ city: findCity(id), file: resolve(folder, 'places', name) }));
