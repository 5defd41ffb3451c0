import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { sql } from 'kysely';
import { enter } from '../demo/apiClient.js';
import { allRows, inspectData } from '../testing/contents.js';
import { throwawayData } from '../testing/dataFolders.js';
import { runCli } from '../testing/serverProcess.js';
import { startTestServer } from '../testing/testServer.js';
import { PEOPLE } from './testing/sampleCity.js';
import { packBackup, readSnapshot, RELEASES } from './testing/snapshot.js';

const releases = fs.readdirSync(RELEASES);

async function restore(files, { env }) {
    const file = path.join(env.DATA_DIR, 'release.backup');
    await packBackup(files, file);
    return runCli(['restore', file], env);
}

/** The snapshot's rows as `[table, row]`. */
const storedRows = (files) =>
    [...files]
        .filter(([name]) => name.startsWith('tables/'))
        .flatMap(([name, bytes]) => JSON.parse(bytes).map((row) => [name.split('/')[1], row]));

for (const release of releases) {
    describe(`data made by ${release}`, () => {
        const files = readSnapshot(path.join(RELEASES, release));
        let server, ana, carmen, venue;

        before(async () => {
            const data = await throwawayData({ migrated: false });
            const { code, output } = await restore(files, data);
            assert.equal(code, 0, output);
            server = await startTestServer({ data });
        });
        after(() => server?.close());

        test('keeps every row and value through the later migrations', async () => {
            const now = await allRows(server.db);
            for (const [table, row] of storedRows(files)) {
                const columns = Object.keys(row);
                const kept = now[table]?.map((text) => JSON.parse(text)).map((it) => columns.map((name) => it[name]));
                const found = kept?.some((values) => JSON.stringify(values) === JSON.stringify(Object.values(row)));
                assert.ok(found, `${table} has lost or changed ${JSON.stringify(row)}`);
            }
        });

        test('signs its people in, and shows the place with its photo, menu and review', async () => {
            ana = await enter(server.app, '/auth/signin', PEOPLE.ana);
            carmen = await enter(server.app, '/auth/signin', PEOPLE.carmen);
            [venue] = (await ana.get('/venues', { city: 'madrid', q: 'prueba' })).items;
            assert.deepEqual([venue.name, venue.ratingAvg], ['Casa Prueba', 5]);

            const [photo] = (await ana.get(`/venues/${venue.id}/media`)).items;
            const { rawPayload } = await ana.request({ url: photo.url });
            assert.ok([...files.values()].some((bytes) => bytes.equals(rawPayload)));

            const [dish] = (await ana.get(`/venues/${venue.id}/menus`)).items[0].sections[0].items;
            assert.deepEqual([dish.name, dish.prices[0].priceMinor, dish.diets[0]], ['Gazpacho', 650, 'vegan']);
            const [review] = (await ana.get(`/venues/${venue.id}/reviews`)).items;
            assert.deepEqual([review.text, review.helpfulCount], ['The best gazpacho in Chamberí.', 1]);
        });

        test('honours its ticket and its bookings', async () => {
            const [{ id, post }] = (await ana.get('/tickets')).items;
            const { qrToken } = await ana.get(`/tickets/${id}`);
            const scan = await carmen.post('/tickets/scan', { postId: post.id, qrToken, scanId: 'after-the-upgrade' });
            assert.equal(scan.result, 'valid');

            const [booking] = (await ana.get('/reservations')).items;
            assert.deepEqual([booking.status, booking.startsLocal], ['confirmed', '2027-01-12T21:00']);
            const [change] = (await carmen.get(`/venues/${venue.id}/requests`)).items;
            const { status, time } = await carmen.post(`/reservations/${change.id}/decline`);
            assert.deepEqual([status, time], ['confirmed', '20:00']);
        });

        test('finishes the work that was waiting', async () => {
            await server.runJobs();
            assert.deepEqual((await allRows(server.db)).outbox, []);
            assert.ok(server.adapters.notify.sent.some(({ title }) => title === 'Reservation confirmed'));
        });
    });
}

test('an older backup is refused by a database that is already newer, which keeps its schema', async (t) => {
    const data = await throwawayData();
    t.after(() => data.discard());
    await inspectData(data.env, allRows);
    const { output } = await restore(readSnapshot(path.join(RELEASES, releases[0])), data);
    assert.match(output, /^city-plans: restore needs an unused database/);
    assert.deepEqual((await inspectData(data.env, allRows)).users, []);
});

describe('data made by a newer release', () => {
    const NEWER = '999-not-written-yet';
    let data;
    before(async () => (data = await throwawayData()));
    after(() => data.discard());

    test('is refused in one line as a backup', async () => {
        const files = readSnapshot(path.join(RELEASES, releases[0]));
        const manifest = { ...JSON.parse(files.get('manifest.json')), schemaVersion: NEWER };
        const { code, output } = await restore(files.set('manifest.json', JSON.stringify(manifest)), data);
        assert.equal(code, 1);
        assert.match(output, /^city-plans: .* needs a newer City Plans\.\n$/);
    });

    test('is refused in one line as a database', async () => {
        await inspectData(data.env, (db) =>
            sql`insert into kysely_migration values (${NEWER}, '2100-01-01')`.execute(db),
        );
        const { code, output } = await runCli(['serve'], data.env);
        assert.equal(code, 1);
        assert.equal(output, 'city-plans: This data was made by a newer City Plans. Upgrade to open it.\n');
    });
});
