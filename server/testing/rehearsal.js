import { after, before } from 'node:test';
import { sql } from 'kysely';
import { loadAdapters } from '../adapters/index.js';
import { buildApp } from '../app.js';
import { beginOperation, movableClock } from '../clock.js';
import { readConfig } from '../config.js';
import { openDatabase } from '../db/index.js';
import { apiClient } from '../demo/apiClient.js';
import { startSession } from '../features/accounts/sessions.js';
import { throwawayData } from './dataFolders.js';
import { apiFixtures } from './fixtures.js';

/**
 * The demo city's server inside one open transaction, for tests that try every route. `attempt` sends a request and
 * then takes back all that it did, so that each one meets the same data.
 */
export function useRehearsal(setUp) {
    const stage = {};
    before(async () => {
        const data = await throwawayData({ demoCity: true });
        const config = readConfig({ ...data.env, LOG_LEVEL: 'error' }, 'demo');
        const database = await openDatabase(config);
        const db = await database.db.startTransaction().execute();
        const adapters = { ...(await loadAdapters(config, db)), sendCode: async () => {} };
        const clock = movableClock(new Date());
        const { app, services } = await buildApp({ config, database: { ...database, db }, clock, adapters });

        Object.assign(stage, services, apiFixtures(app), {
            ctx: () => beginOperation(services),
            clientOf: async (id) => ({ id, ...apiClient(app, await startSession(stage.ctx(), id)) }),
            async attempt(person, request) {
                await sql`savepoint attempt`.execute(db);
                const reply = await person.request(request);
                await sql`rollback to attempt; release attempt`.execute(db);
                return reply;
            },
            async close() {
                await app.close();
                await db.rollback().execute();
                await database.close();
                await data.discard();
            },
        });
        await setUp(stage);
    });
    after(() => stage.close?.());
    return stage;
}
