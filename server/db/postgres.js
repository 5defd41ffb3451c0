import pg from 'pg';
import { SetupError } from '../errors.js';
import { createPool, EVENT_CHANNEL, SESSION_SETTINGS } from './pool.js';

const RECONNECT_MS = 500;

/** Connects to a PostgreSQL server. `events` gets every notification, and `resumed` after a gap in them. */
export async function openPostgres({ databaseUrl, databaseConnections }, events) {
    const connection = {
        connectionString: databaseUrl,
        options: SESSION_SETTINGS.join(' '),
        connectionTimeoutMillis: 10_000,
        keepAlive: true,
    };
    let listener;
    let retry;
    let closed = false;

    async function listen() {
        listener = new pg.Client(connection);
        listener.on('error', () => {});
        listener.on('notification', ({ payload }) => events.emit('notification', payload));
        await listener.connect();
        await listener.query(`listen ${EVENT_CHANNEL}`);
        listener.once('end', listenAgain);
    }

    function listenAgain() {
        if (closed) return;
        retry = setTimeout(() => listen().then(() => events.emit('resumed'), listenAgain), RECONNECT_MS);
    }

    await listen().catch((error) => {
        throw new SetupError(`Can't connect to the database in DATABASE_URL: ${error.message || error.code}.`);
    });

    return {
        pool: createPool({ ...connection, max: databaseConnections }),
        async close() {
            closed = true;
            clearTimeout(retry);
            await listener.end();
        },
    };
}
