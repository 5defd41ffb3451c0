import { beginOperation, systemClock } from '../clock.js';
import { readConfig } from '../config.js';
import { openDatabase } from '../db/index.js';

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
