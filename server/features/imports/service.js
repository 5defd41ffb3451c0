import { toPlace } from './osmPlaces.js';
import { savePlaces } from './savePlaces.js';

/** Adds or updates the places among `records`, which come from `readOsmFile`. */
export function importPlaces(ctx, city, records, onProgress) {
    const read = records.map((record) => toPlace(record, city, ctx.now));
    return savePlaces(ctx, city, read, onProgress);
}
