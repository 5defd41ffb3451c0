import { EventEmitter } from 'node:events';
import fs from 'node:fs';
import { Kysely, PostgresDialect } from 'kysely';
import { SetupError } from '../errors.js';
import { migrate } from './migrate.js';
import { SnakeCaseNames } from './rows.js';

function makeDataFolder(dataDir) {
    try {
        fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
        fs.accessSync(dataDir, fs.constants.W_OK);
    } catch (error) {
        throw new SetupError(`DATA_DIR must be a folder that can be written to, but ${dataDir} gives ${error.code}.`);
    }
}

/**
 * Opens PostgreSQL when the config names one and the embedded database otherwise, then migrates it.
 * Gives `db` (Kysely), `events` (what any process broadcasts), `upkeep` (timers to run) and `close`.
 */
export async function openDatabase(config, { schemaVersion } = {}) {
    makeDataFolder(config.dataDir);
    const events = new EventEmitter();
    const engine = config.databaseUrl
        ? await (await import('./postgres.js')).openPostgres(config, events)
        : await (await import('./embedded.js')).openEmbedded(config, events);
    events.on('notification', (payload) => {
        const { topic, message } = JSON.parse(payload);
        events.emit(topic, message);
    });

    const db = new Kysely({
        dialect: new PostgresDialect({ pool: engine.pool }),
        plugins: [new SnakeCaseNames()],
    });
    async function close() {
        await db.destroy();
        await engine.close();
    }

    try {
        await migrate(db, schemaVersion);
    } catch (error) {
        await close();
        throw error;
    }
    return { db, events, upkeep: engine.upkeep ? [engine.upkeep] : [], close };
}
