import { after, before } from 'node:test';
import { loadAdapters } from '../adapters/index.js';
import { buildApp } from '../app.js';
import { beginOperation, movableClock } from '../clock.js';
import { readConfig } from '../config.js';
import { openDatabase } from '../db/index.js';
import { throwawayData } from './dataFolders.js';
import { apiFixtures } from './fixtures.js';

/** Monday, 12:00 in Madrid. */
export const TEST_NOW = '2027-01-11T11:00:00Z';

export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

export { everyDay } from './fixtures.js';

/**
 * The real server on a throwaway database, or on `data` that a test made itself. Its clock stands at `now`, and background work waits for `runJobs`.
 * With `live` it runs as in production instead: real time, its worker on, and listening at `server.url`.
 */
export async function startTestServer(options = {}) {
    const { mode = 'demo', live = false, demoCity = false, now = live || demoCity ? new Date() : TEST_NOW } = options;
    const data = options.data ?? (await throwawayData({ demoCity }));
    const config = readConfig({ LOG_LEVEL: 'error', ...data.env, ...options.env }, mode);
    const database = await openDatabase(config);
    const clock = movableClock(now, { running: live });
    const adapters = { ...(await loadAdapters(config, database.db)), ...options.adapters };
    const { app, worker, services } = await buildApp({ config, database, clock, adapters });

    const server = {
        ...services,
        app,
        ctx: () => beginOperation(services),
        runJobs: worker.runAll,
        ...apiFixtures(app),
        listen: async () => (server.url ??= await app.listen({ host: '127.0.0.1', port: 0 })),
        async close() {
            const closing = app.close();
            app.server.closeAllConnections();
            await closing;
            await database.close();
            await data.discard();
        },
    };
    if (live) {
        await server.listen();
        worker.start();
    }
    return server;
}

/** One server for a test file, started before its tests and closed after them. */
export function useTestServer(options) {
    const server = {};
    before(async () => Object.assign(server, await startTestServer(options)));
    after(() => server.close?.());
    return server;
}
