import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { root } from '../scripts/run.js';
import { removeFolder, temporaryFolder } from '../server/testing/dataFolders.js';
import { startServerProcess } from '../server/testing/serverProcess.js';

// Installs the package as its users do, in an empty folder outside the checkout. It needs the npm registry.

const CAFE = { type: 'node', id: 1, lat: 40.42, lon: -3.7, tags: { amenity: 'cafe', name: 'Quiosco Importado' } };

// Without the variables of the npm that runs this check, which would point the inner one back at the checkout.
const env = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^npm_(package|lifecycle|config_local)/.test(name)),
);
const run = (cwd, command, ...args) =>
    execFileSync(command, args, { cwd, env, encoding: 'utf8', stdio: 'pipe' }).trim();

async function assertWebAppIsServed(server) {
    const page = await server.guest.get('/');
    const script = await server.guest.get(/<script src="([^"]+)"/.exec(page)[1]);
    const files = [...script.matchAll(/"(\/assets\/[^"]+\.woff2)"/g)].map(([, url]) => url);
    assert.ok(files.length > 0);
    for (const url of [...files, '/zxing_reader.wasm']) await server.guest.get(url);
}

async function assertTakesBooking(server) {
    const [place] = (await server.guest.get('/venues', { city: 'madrid', q: 'casa almez' })).items;
    const member = await server.signUp();
    const slots = [];
    for (let days = 10; slots.length === 0; days++) {
        const date = new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);
        const { items } = await member.get(`/venues/${place.id}/slots`, { date, partySize: 2 });
        slots.push(...items.filter((slot) => slot.available));
    }
    const { status } = await member.post('/reservations', { venueId: place.id, partySize: 2, ...slots[0] });
    assert.match(status, /^(requested|confirmed)$/);
}

const SOURCES = {
    'npm pack': (folder) => `./${run(root, 'npm', 'pack', '--silent', '--pack-destination', folder)}`,
    'a git URL': () => `git+${pathToFileURL(root)}`,
};

for (const [name, sourceIn] of Object.entries(SOURCES)) {
    test(`installed from ${name}, it imports places, serves the app and takes a booking`, async (t) => {
        const folder = temporaryFolder();
        t.after(() => removeFolder(folder));
        fs.writeFileSync(path.join(folder, 'package.json'), '{}');
        run(folder, 'npm', 'install', sourceIn(folder));

        fs.writeFileSync(path.join(folder, 'places.json'), JSON.stringify({ elements: [CAFE] }));
        run(folder, 'npx', 'city-plans', 'import-places', 'places.json', '--city', 'madrid');

        const cli = path.join(folder, 'node_modules/.bin/city-plans');
        const server = await startServerProcess(
            { DATA_DIR: path.join(folder, 'city-plans-data') },
            { args: ['demo'], cli },
        );
        try {
            await assertWebAppIsServed(server);
            await assertTakesBooking(server);
            const { items } = await server.guest.get('/venues', { city: 'madrid', q: 'quiosco importado' });
            assert.equal(items[0].name, CAFE.tags.name);
        } finally {
            await server.stop();
        }
    });
}
