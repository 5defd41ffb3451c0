import pg from 'pg';
import { RecordQuery } from './rows.js';

const MAX_PREPARED_STATEMENTS = 600;

const statementNames = new Map();

/** Starts a statement whose best plan depends on its values, such as a search for a rare word or a common one. */
export const PLAN_EACH_TIME = '/* plan each time */';

function statementName(text) {
    if (text.startsWith(PLAN_EACH_TIME)) return undefined;
    if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
        statementNames.set(text, `s${statementNames.size}`);
    }
    return statementNames.get(text);
}

/** Prepares each statement once a connection. Parsing and planning cost more than most of our queries do. */
class PreparingClient extends pg.Client {
    query(text, values) {
        return new Promise((resolve, reject) => {
            const query = new RecordQuery(text, values, (error, result) =>
                error
                    ? reject(error)
                    : resolve({ command: result.command, rowCount: result.rowCount, rows: query.records }),
            );
            if (values?.length) query.name = statementName(text);
            super.query(query);
        });
    }
}

/** The one driver set-up, for both PostgreSQL and the embedded database. */
export function createPool(options) {
    const pool = new pg.Pool({ Client: PreparingClient, idleTimeoutMillis: 0, ...options });
    // A dropped connection fails the query that is using it; left unheard, the event would end the process too.
    pool.on('error', () => {});
    pool.on('connect', (client) => client.on('error', () => {}));
    return pool;
}

// Compiling a query to machine code, or starting workers to share it, takes longer than any of ours runs.
const SETTINGS = ['timezone=UTC', 'jit=off', 'max_parallel_workers_per_gather=0', 'random_page_cost=1.1'];

export const SESSION_SETTINGS = SETTINGS.flatMap((setting) => ['-c', setting]);

export const EVENT_CHANNEL = 'city_plans';
