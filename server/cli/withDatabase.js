import fs from 'node:fs';
import path from 'node:path';
import { beginOperation, systemClock } from '../clock.js';
import { readConfig } from '../config.js';
import { openDatabase } from '../db/index.js';
import { SetupError } from '../errors.js';

/** For a command that must not make a new database when it is run from the wrong folder. */
export function requireExistingData() {
    const { dataDir, databaseUrl } = readConfig(process.env);
    if (databaseUrl || fs.existsSync(path.join(dataDir, 'database'))) return;
    throw new SetupError(`${dataDir} holds no data. Run this where the server runs, or set DATA_DIR.`);
}

/** Runs `work(ctx)` for a command that needs the data but no HTTP server. */
export async function withDatabase(work, options) {
    const config = readConfig(process.env);
    const { db, close } = await openDatabase(config, options);
    try {
        return await work(beginOperation({ config, db, clock: systemClock }));
    } finally {
        await close();
    }
}
