import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { HOUR_MS } from '@city-plans/rules/constants.js';
import fc from 'fast-check';
import { sql } from 'kysely';
import sharp from 'sharp';
import { inspectData } from '../server/testing/contents.js';
import { throwawayData } from '../server/testing/dataFolders.js';
import { payFor } from '../server/testing/events.js';
import { runCli, spawnCli, startServerProcess } from '../server/testing/serverProcess.js';
import { startTestServer } from '../server/testing/testServer.js';
import { eventually, openBusiness, openEvent, reserve } from './support.js';

const KILLS = 20;
const moments = fc
    .sample(fc.noBias(fc.integer({ min: 0, max: 1000 })), { seed: 2027, numRuns: KILLS })
    .map((n) => n / 1000);

/** Repeats `write` until the server dies, keeping what it acknowledged. */
async function keepWriting(acknowledged, write, most) {
    try {
        for (let turn = 1; turn <= most; turn++) acknowledged.push(await write(turn));
    } catch (error) {
        if (error.status) throw error;
    }
}

test('kill -9 during bookings, payments and uploads loses nothing that was acknowledged', async () => {
    const data = await throwawayData();
    const photo = await sharp({ create: { width: 640, height: 480, channels: 3, background: 'teal' } })
        .jpeg()
        .toBuffer();
    const [reservations, tickets, uploads] = [[], [], []];
    let business, event;

    for (const moment of moments) {
        const server = await startServerProcess(data.env);
        business ??= await openBusiness(server);
        event ??= await openEvent(business, { capacity: 50_000 });
        const people = await Promise.all([1, 2, 3].map(() => server.signUp()));
        const buy = async (buyer) => payFor(buyer, await event.hold(buyer, 2));
        const earlier = [reservations, tickets, uploads].map((list) => [list, list.length]);
        const work = Promise.all([
            keepWriting(
                reservations,
                (turn) => reserve(people[0], business.venue, turn + 1).then((made) => pause(30, made)),
                15,
            ),
            keepWriting(uploads, () => people[0].upload('/media', photo, 'photo.jpg'), 20),
            ...people.map((buyer) => keepWriting(tickets, () => buy(buyer), 200)),
        ]);
        await eventually(() => earlier.every(([list, length]) => list.length > length));
        await pause(moment * 300);
        await server.stop('SIGKILL');
        await work;
    }

    const server = await startTestServer({ data, now: Date.now() + HOUR_MS });
    try {
        await server.runJobs();
        const rowsOf = async (query) => (await sql.raw(query).execute(server.db)).rows;
        const missing = async (acknowledged, query) => {
            const stored = new Set((await rowsOf(query)).map((row) => row.id));
            return acknowledged.filter(({ id }) => !stored.has(id));
        };
        assert.deepEqual(await missing(reservations, 'select id from reservations'), []);
        assert.deepEqual(await missing(tickets, `select id from tickets where status = 'valid'`), []);
        assert.deepEqual(await missing(uploads, 'select id from media'), []);
        for (const url of uploads.flatMap((upload) => [upload.url, upload.thumbUrl])) {
            await sharp((await server.guest.request({ url })).rawPayload).stats();
        }

        const [totals] = await rowsOf(`select
            (select sum(amount_minor) from local_charges where status = 'approved') as taken,
            (select sum(total_minor) from tickets where status = 'valid') as value,
            (select sum(qty) from tickets where status = 'valid') as seats,
            (select count(*) from reservations) as requests,
            (select count(*) from notices where user_id = '${business.owner.id}') as told,
            (select count(*) from outbox where kind = 'notice') as undelivered,
            sold, held from ticket_types`);
        assert.equal(totals.taken, totals.value);
        assert.deepEqual([totals.sold, totals.held], [totals.seats, 0]);
        assert.deepEqual([totals.told, totals.undelivered], [totals.requests, 0]);
    } finally {
        await server.close();
    }
});

test('kill -9 during an import leaves all of it or none', async (t) => {
    const PLACES = 1500;
    const data = await throwawayData();
    t.after(data.discard);
    const file = path.join(data.env.DATA_DIR, 'places.json');
    const args = ['import-places', file, '--city', 'madrid'];

    function writePlaces(edition) {
        const place = (_, id) => ({
            type: 'node',
            id: id + 1,
            lat: 40.4 + id / 20_000,
            lon: -3.7,
            tags: { amenity: 'bar', name: `Bar ${id} ${edition}` },
        });
        fs.writeFileSync(file, JSON.stringify({ elements: Array.from({ length: PLACES }, place) }));
    }
    const editions = (db) =>
        sql`select split_part(name, ' ', 3) as edition, count(*) from venues group by 1`.execute(db);

    writePlaces('first');
    const startedAt = performance.now();
    assert.equal((await runCli(args, data.env)).code, 0);
    const duration = performance.now() - startedAt;

    for (const [round, moment] of moments.entries()) {
        writePlaces(`v${round}`);
        const command = spawnCli(args, data.env);
        await pause(duration * (0.4 + 0.6 * moment));
        command.child.kill('SIGKILL');
        const wasAcknowledged = (await command.ended) === 0;

        const { rows } = await inspectData(data.env, editions);
        assert.deepEqual(
            rows.map((row) => row.count),
            [PLACES],
        );
        if (wasAcknowledged) assert.equal(rows[0].edition, `v${round}`);
    }
});
