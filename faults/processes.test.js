import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { removeFolder, temporaryFolder } from '../server/testing/dataFolders.js';
import { startCluster } from '../server/testing/postgresCluster.js';
import { startServerProcess } from '../server/testing/serverProcess.js';
import { openSocket } from '../server/testing/testSocket.js';
import { eventually, openBusiness, POSTGRES_ONLY, reserve } from './support.js';

const ADAPTERS = `
    import fs from 'node:fs';
    export const sendCode = async (to) => fs.appendFileSync('codes.log', to + '\\n');
    export const notify = async (userId) => fs.appendFileSync('pushes.log', userId + '\\n');`;

describe('two server processes on one PostgreSQL', POSTGRES_ONLY, () => {
    let cluster, folder, one, two;
    const countIn = (log, line) => fs.readFileSync(path.join(folder, log), 'utf8').split(`${line}\n`).length - 1;
    const outcomes = async (count, call) =>
        (await Promise.allSettled(Array.from({ length: count }, (_, turn) => call(turn % 2 ? one : two, turn)))).map(
            ({ reason }) => reason?.status ?? 200,
        );

    // Both start together on an empty database, so both try to migrate it.
    before(async () => {
        cluster = await startCluster();
        folder = temporaryFolder();
        fs.writeFileSync(path.join(folder, 'adapters.mjs'), ADAPTERS);
        const env = { DATABASE_URL: cluster.url, DATA_DIR: folder, ADAPTERS: 'adapters.mjs' };
        [one, two] = await Promise.all([1, 2].map(() => startServerProcess(env, { args: ['serve'] })));
    });
    after(async () => {
        await Promise.all([one?.stop(), two?.stop()]);
        await cluster.discard();
        removeFolder(folder);
    });

    test('an event and a sign-out cross from one to the other, and each notice is pushed once', async () => {
        const { owner, venue } = await openBusiness(one);
        const socket = await openSocket(two.url, owner.token);
        const diner = await one.signUp();
        await outcomes(8, (server, turn) => reserve(server.as(diner), venue, turn + 2));
        for (let turn = 0; turn < 8; turn++) await socket.next('reservation.updated');

        await eventually(() => countIn('pushes.log', owner.id) >= 8);
        await owner.post('/auth/signout');
        assert.equal(await socket.closed, 4401);
        await assert.rejects(two.as(owner).get('/me'), { status: 401 });
        assert.equal(countIn('pushes.log', owner.id), 8);
    });

    test('they share the limit of five comments a minute', async () => {
        const { venue } = await openBusiness(one);
        const ana = await one.signUp();
        const statuses = await outcomes(12, (server) =>
            server.as(ana).post('/comments', { venueId: venue.id, text: 'Hello' }),
        );
        assert.deepEqual(statuses.sort(), [...Array(5).fill(200), ...Array(7).fill(429)]);
    });

    test('they send no more codes together than one does alone', async () => {
        const ask = (server, phone) => server.guest.post('/auth/signup', { phone });
        await outcomes(20, () => ask(one, '+34611111111'));
        await outcomes(20, (server) => ask(server, '+34622222222'));
        assert.ok(countIn('codes.log', '+34611111111') < 20);
        assert.equal(countIn('codes.log', '+34622222222'), countIn('codes.log', '+34611111111'));
    });

    test('while PostgreSQL restarts under load they answer 503, then service and realtime return', async () => {
        const { owner, venue } = await openBusiness(one);
        const diner = await two.signUp();
        const before = await openSocket(one.url, owner.token);

        const seen = new Set();
        const enough = AbortSignal.timeout(60_000);
        let isRestarted = false;
        async function load(server) {
            while (!isRestarted && !enough.aborted) {
                const save = server.as(diner).post('/saves', { targetType: 'venue', targetId: venue.id });
                seen.add(
                    await save.then(
                        () => 'ok',
                        (error) => `${error.status} ${error.code}`,
                    ),
                );
            }
        }
        const loads = Promise.all([one, one, two, two].map(load));
        await eventually(() => seen.has('ok'));
        await cluster.stop();
        await assert.rejects(one.guest.get('/health'), { status: 503, code: 'unavailable' });
        await cluster.start();
        isRestarted = true;
        await loads;
        assert.deepEqual([...seen].sort(), ['503 unavailable', 'ok']);

        assert.equal(await before.closed, 1013);
        const socket = await openSocket(one.url, owner.token);
        const { id } = await eventually(() => reserve(diner, venue, 3));
        assert.equal((await socket.next('reservation.updated')).data.id, id);
        socket.close();
    });
});
