import { findCity } from '@city-plans/rules/cities/index.js';
import { readOsmFile } from '../features/imports/osmFile.js';
import { importPlaces } from '../features/imports/service.js';

let nodes = 0;

/** Imports one bar in Madrid from OpenStreetMap tags, and gives its row. */
export async function addImportedPlace(server, tags) {
    const id = ++nodes;
    const node = {
        type: 'node',
        id,
        lat: 40.42,
        lon: -3.7,
        tags: { amenity: 'bar', opening_hours: '12:00-23:00', ...tags },
    };
    const records = readOsmFile(Buffer.from(JSON.stringify({ elements: [node] })));
    await importPlaces(server.ctx(), findCity('madrid'), records);
    return server.db.selectFrom('venues').selectAll().where('osmId', '=', `node/${id}`).executeTakeFirstOrThrow();
}
