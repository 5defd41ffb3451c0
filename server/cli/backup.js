import { writeBackup } from '../backup/writeBackup.js';
import { SetupError } from '../errors.js';
import { requireExistingData, withDatabase } from './withDatabase.js';

export default async function backup(file) {
    requireExistingData();
    const { mediaFiles } = await withDatabase((ctx) => writeBackup(ctx, file)).catch((error) => {
        throw error.syscall ? new SetupError(`${file} can't be written: ${error.message}.`) : error;
    });
    console.log(`Wrote the database and ${mediaFiles} media files to ${file}.`);
}
