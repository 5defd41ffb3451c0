import { checkBackup, restoreBackup } from '../backup/restoreBackup.js';
import { withDatabase } from './withDatabase.js';

export default async function restore(file) {
    const manifest = await checkBackup(file);
    await withDatabase((ctx) => restoreBackup(ctx, file, manifest), { schemaVersion: manifest.schemaVersion });
    console.log(`Restored the database and media from ${file}.`);
}
