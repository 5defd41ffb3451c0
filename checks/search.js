// Looks up real places' names as people type them: without accents or punctuation, and with one typo.
import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { readOsmFile } from '../server/features/imports/osmFile.js';
import { importPlaces } from '../server/features/imports/service.js';
import { startTestServer } from '../server/testing/testServer.js';
import { placeFiles } from './support/placeFiles.js';

const NAMES = 500;
const TOP = 5;
const TARGETS = { plain: 0.99, typo: 0.95 };
const SEED = Number(process.env.SEED ?? 1);
const KEYBOARD = 'abcdefghijklmnopqrstuvwxyz';
const SPELT_OUT = { æ: 'ae', ø: 'o', œ: 'oe', ß: 'ss' };

/** Written apart from the product's own folding. Some people leave punctuation out; others put a space for it. */
const typePlainly = (name, dice) =>
    name
        .toLowerCase()
        .normalize('NFD')
        .replace(/\p{M}/gu, '')
        .replace(/[æøœß]/g, (letter) => SPELT_OUT[letter])
        .replace(/[^\p{L}\p{N} ]/gu, dice % 2 ? ' ' : '')
        .replace(/ +/g, ' ')
        .trim();

/** One wrong, missing, extra or swapped character, anywhere. */
function mistype(text, [kind, place, key]) {
    const letters = [...text];
    const at = place % (letters.length - 1);
    const other = [...KEYBOARD].filter((letter) => letter !== letters[at])[key % (KEYBOARD.length - 1)];
    const edits = [[1, other], [1], [0, other], [2, letters[at + 1], letters[at]]];
    return letters.toSpliced(at, ...edits[kind % edits.length]).join('');
}

async function measure(server, city) {
    const rows = await server.db.selectFrom('venues').select('name').distinct().where('city', '=', city.id).execute();
    const names = rows.map(({ name }) => name).sort();
    const draw = (arbitrary, numRuns) => fc.sample(fc.noBias(arbitrary), { seed: SEED, numRuns });
    const [chosen] = draw(fc.shuffledSubarray(names, { minLength: NAMES, maxLength: NAMES }), 1);
    const rolls = draw(fc.tuple(fc.nat(), fc.nat(), fc.nat(), fc.nat()), NAMES);

    const misses = { plain: [], typo: [] };
    for (const [index, name] of chosen.entries()) {
        const plain = typePlainly(name, rolls[index][3]);
        for (const [way, q] of Object.entries({ plain, typo: mistype(plain, rolls[index]) })) {
            const { items } = await server.guest.get('/venues', { city: city.id, q, limit: TOP });
            if (!items.some((item) => item.name === name)) misses[way].push(`"${q}" for ${name}`);
        }
    }
    return misses;
}

const server = await startTestServer();
try {
    for (const { city, file } of placeFiles(process.argv[2])) {
        await importPlaces(server.ctx(), city, readOsmFile(readFileSync(file)));
        for (const [way, missed] of Object.entries(await measure(server, city))) {
            const share = 1 - missed.length / NAMES;
            const how = way === 'plain' ? 'without accents or punctuation' : 'with one typo';
            console.log(`${city.name}: ${(share * 100).toFixed(1)}% of ${NAMES} names in the top ${TOP}, typed ${how}`);
            for (const miss of missed) console.log(`  missed ${miss}`);
            if (share < TARGETS[way]) process.exitCode = 1;
        }
    }
    const [first] = (await server.guest.get('/venues', { city: 'barcelona', q: 'xampanyet' })).items;
    console.log(`"xampanyet" finds ${first?.name}`);
    if (first?.name !== 'El Xampanyet') process.exitCode = 1;
} finally {
    await server.close();
}
