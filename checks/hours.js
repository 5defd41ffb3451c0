// Reads real OpenStreetMap opening hours and compares them with the reference evaluator's answers.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { findCity } from '@city-plans/rules/cities/index.js';
import { intervalsFrom, isKnownFrom } from '@city-plans/rules/hours/schedule.js';
import { readOsmHours } from '../server/features/hours/osmHours.js';

const MIN_MATCHED = 0.995;
const MIN_SHOWN = 0.95;
const [MONDAY, NEXT_MONDAY] = ['2027-01-11', '2027-01-18'];
const PLACE_FILES = { barcelona: 'barcelona.json', copenhagen: 'copenhagen.geojson' };

const read = (...path) => readFileSync(join(process.argv[2], ...path), 'utf8');
const percent = (share) => `${(share * 100).toFixed(2)}%`;

function verdictOn({ text, open }, city) {
    const schedule = readOsmHours(text, city, MONDAY);
    if (!isKnownFrom(schedule, MONDAY, 7)) return 'unknown';
    const week = intervalsFrom(schedule, MONDAY, 7).map(({ opensLocal, closesLocal }) => [
        opensLocal < MONDAY ? `${MONDAY}T00:00` : opensLocal,
        closesLocal > NEXT_MONDAY ? `${NEXT_MONDAY}T00:00` : closesLocal,
    ]);
    return isDeepStrictEqual(week, open) ? 'matched' : 'wrong';
}

for (const [cityId, placeFile] of Object.entries(PLACE_FILES)) {
    const city = findCity(cityId);
    const answers = read('hours', `${cityId}.jsonl`).trim().split('\n').map(JSON.parse);
    const texts = { matched: [], unknown: [], wrong: [] };
    for (const answer of answers) texts[verdictOn(answer, city)].push(answer.text);

    const { elements, features } = JSON.parse(read('places', placeFile));
    const carried = (elements ?? features)
        .map((place) => (place.tags ?? place.properties)?.opening_hours)
        .filter(Boolean);
    const shown = carried.filter((text) => readOsmHours(text, city, MONDAY)).length / carried.length;
    const matched = texts.matched.length / answers.length;

    console.log(
        `${city.name}: ${percent(matched)} of ${answers.length} answers match, ${texts.unknown.length} unknown, ` +
            `${texts.wrong.length} wrong; ${percent(shown)} of ${carried.length} places with hours show some`,
    );
    for (const text of texts.wrong) console.log(`  wrong: ${text}`);
    if (matched < MIN_MATCHED || texts.wrong.length > 0 || shown < MIN_SHOWN) process.exitCode = 1;
}
