import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { describeTables, readChunks } from '../backup/tables.js';
import { readConfig } from '../config.js';
import { openDatabase } from '../db/index.js';

/** Runs `work(db)` on the data that `env` names, while no server has it open or beside one on PostgreSQL. */
export async function inspectData(env, work) {
    const { db, close } = await openDatabase(readConfig(env));
    return work(db).finally(close);
}

/** Every row of every table, in a fixed order. */
export const allRows = (db) =>
    db.transaction().execute(async (transaction) => {
        const contents = {};
        for (const table of await describeTables(transaction)) {
            const rows = [];
            for await (const chunk of readChunks(transaction, table)) rows.push(...JSON.parse(chunk));
            contents[table.name] = rows.map((row) => JSON.stringify(row)).sort();
        }
        return contents;
    });

/** Each media file's name and checksum. */
export function allMedia({ DATA_DIR }) {
    const folder = path.join(DATA_DIR, 'media');
    const files = fs
        .readdirSync(folder, { recursive: true })
        .filter((name) => fs.statSync(path.join(folder, name)).isFile());
    const checksum = (name) =>
        createHash('sha1')
            .update(fs.readFileSync(path.join(folder, name)))
            .digest('hex');
    return files.sort().map((name) => `${name} ${checksum(name)}`);
}
