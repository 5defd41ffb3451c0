import fs from 'node:fs';
import path from 'node:path';
import { writeBackup } from '../backup/writeBackup.js';
import { readConfig } from '../config.js';
import { SetupError } from '../errors.js';
import { withDatabase } from './withDatabase.js';

export default async function backup(file) {
    const { dataDir, databaseUrl } = readConfig(process.env);
    // Run from the wrong folder, this would otherwise replace a good backup with an empty one.
    if (!databaseUrl && !fs.existsSync(path.join(dataDir, 'database'))) {
        throw new SetupError(`${dataDir} holds no data to back up. Check DATA_DIR.`);
    }
    const { mediaFiles } = await withDatabase((ctx) => writeBackup(ctx, file)).catch((error) => {
        throw error.syscall ? new SetupError(`${file} can't be written: ${error.message}.`) : error;
    });
    console.log(`Wrote the database and ${mediaFiles} media files to ${file}.`);
}
