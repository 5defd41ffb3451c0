import fs from 'node:fs';
import { CITIES, findCity } from '@city-plans/rules/cities/index.js';
import { foldText } from '@city-plans/rules/search/fold.js';
import { systemClock } from '../clock.js';
import { SetupError } from '../errors.js';
import { readOsmFile } from '../features/imports/osmFile.js';
import { readPlacesAside } from '../features/imports/readPlacesAside.js';
import { savePlaces } from '../features/imports/savePlaces.js';
import { withDatabase } from './withDatabase.js';

const MAX_MEGABYTES = 300;

const count = (number) => number.toLocaleString('en');

function requireCity(given) {
    const id = foldText(given).replaceAll(' ', '-');
    if (findCity(id)) return findCity(id);
    const similar = CITIES.filter((city) => city.id.startsWith(id.slice(0, 3))).map((city) => city.id);
    const advice =
        similar.length > 0 ? `Similar ids: ${similar.slice(0, 8).join(', ')}.` : 'Ids look like mexico-city.';
    throw new SetupError(`"${given}" is not a city that we list. ${advice}`);
}

function readRecords(file) {
    try {
        if (fs.statSync(file).size > MAX_MEGABYTES * 1e6) {
            throw new SetupError(`The file is over ${MAX_MEGABYTES} MB. Export it in parts.`);
        }
        return readOsmFile(fs.readFileSync(file));
    } catch (error) {
        if (!(error instanceof SetupError) && !error.syscall) throw error;
        throw new SetupError(`Nothing was imported from ${file}. ${error.message}`);
    }
}

export default async function run(file, options) {
    const city = requireCity(options.city);
    const records = readRecords(file);
    console.log(`Read ${count(records.length)} records. Importing into ${city.name}…`);

    const reading = readPlacesAside(records, city, systemClock.now());
    const showProgress = (done, total) => console.log(`  ${count(done)} of ${count(total)}`);
    const { added, updated, unchanged, skipped } = await withDatabase(async (ctx) =>
        savePlaces(ctx, city, await reading, showProgress),
    );

    const reasons = Object.entries(skipped).sort((a, b) => b[1] - a[1]);
    const skippedCount = reasons.reduce((sum, [, number]) => sum + number, 0);
    console.log(`Added ${added}, updated ${updated}, unchanged ${unchanged}, skipped ${skippedCount}.`);
    for (const [reason, number] of reasons) console.log(`  ${reason}: ${number}`);
    if (skippedCount === records.length) {
        console.log(`No place was imported. Check that the file covers ${city.name}, with names and positions.`);
    }
    console.log('Place data © OpenStreetMap contributors, under the Open Database License.');
}
