import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { sql } from 'kysely';
import tar from 'tar-stream';
import { migrate, migrationNames, schemaVersionOf } from '../db/migrate.js';
import { SetupError } from '../errors.js';
import { describeTables, switchTriggers, writeChunk, writeSequences } from './tables.js';
import { FORMAT } from './writeBackup.js';

const TABLE_ENTRY = /^tables\/(\w+)\/\d+\.json$/;
const MEDIA_ENTRY = /^media(\/\w[\w.-]*)+$/;

const entriesOf = (file) => pipeline(fs.createReadStream(file), createGunzip(), tar.extract(), () => {});

/** Reads the whole file before anything is changed, so that a cut or damaged one changes nothing. Gives its manifest. */
export async function checkBackup(file) {
    let manifest;
    try {
        for await (const entry of entriesOf(file)) {
            const { name } = entry.header;
            if (name === 'manifest.json') manifest = JSON.parse(await text(entry));
            else if (TABLE_ENTRY.test(name) || MEDIA_ENTRY.test(name)) entry.resume();
            else throw new Error(`it holds ${name}`);
        }
    } catch (error) {
        throw new SetupError(`${file} can't be read as a backup: ${error.message}.`);
    }
    if (manifest?.format !== FORMAT) throw new SetupError(`${file} is not a City Plans backup.`);
    if (!migrationNames().includes(manifest.schemaVersion)) throw new SetupError(`${file} needs a newer City Plans.`);
    return manifest;
}

async function requireEmpty(db, manifest) {
    const { rows } = await sql`select exists (select from users) or exists (select from venues) as used`.execute(db);
    if (rows[0].used || (await schemaVersionOf(db)) !== manifest.schemaVersion) {
        throw new SetupError('restore needs an unused database. Point DATA_DIR or DATABASE_URL at a new one.');
    }
}

/** Loads a checked backup into a database that is at the backup's schema version, and then upgrades it. */
export async function restoreBackup({ db, config }, file, manifest) {
    await db.transaction().execute(async (transaction) => {
        await requireEmpty(transaction, manifest);
        const tables = await describeTables(transaction);
        await sql`truncate ${sql.join(tables.map(({ name }) => sql.id(name)))}`.execute(transaction);
        await switchTriggers(transaction, tables, 'disable');

        for await (const entry of entriesOf(file)) {
            const { name } = entry.header;
            if (MEDIA_ENTRY.test(name)) {
                const target = path.join(config.dataDir, name);
                fs.mkdirSync(path.dirname(target), { recursive: true });
                await fs.promises.writeFile(target, entry, { flush: true });
            } else if (TABLE_ENTRY.test(name)) {
                const table = tables.find((candidate) => candidate.name === TABLE_ENTRY.exec(name)[1]);
                await writeChunk(transaction, table, await text(entry));
            } else {
                entry.resume();
            }
        }
        await sql`set constraints all immediate`.execute(transaction);
        await switchTriggers(transaction, tables, 'enable');
        await writeSequences(transaction, manifest.sequences);
    });
    await migrate(db);
    await sql`analyze`.execute(db);
}
