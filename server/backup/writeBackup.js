import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { createGzip } from 'node:zlib';
import tar from 'tar-stream';
import { schemaVersionOf } from '../db/migrate.js';
import { describeTables, readChunks, readSequences } from './tables.js';

export const FORMAT = 'city-plans backup 1';

function addDatabase(db, archive) {
    const add = promisify(archive.entry.bind(archive));
    // One snapshot, so that a server which is running meanwhile cannot leave the tables out of step.
    return db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(async (snapshot) => {
            const manifest = {
                format: FORMAT,
                schemaVersion: await schemaVersionOf(snapshot),
                sequences: await readSequences(snapshot),
            };
            await add({ name: 'manifest.json' }, JSON.stringify(manifest));
            for (const table of await describeTables(snapshot)) {
                let count = 0;
                for await (const chunk of readChunks(snapshot, table))
                    await add({ name: `tables/${table.name}/${++count}.json` }, chunk);
            }
        });
}

async function addMedia(dataDir, archive) {
    const folder = path.join(dataDir, 'media');
    const names = fs.existsSync(folder) ? fs.readdirSync(folder, { recursive: true }) : [];
    let count = 0;
    for (const name of names.filter((candidate) => !candidate.startsWith('.'))) {
        const file = path.join(folder, name);
        // A running server may delete a file between the listing and here.
        const found = fs.statSync(file, { throwIfNoEntry: false });
        if (!found?.isFile()) continue;
        const header = { name: `media/${name.replaceAll(path.sep, '/')}`, size: found.size };
        await pipeline(fs.createReadStream(file, { fd: fs.openSync(file) }), archive.entry(header));
        count++;
    }
    return count;
}

/** Writes a gzipped tar of the manifest, the tables and the media. It takes `file`'s place only once it is whole. */
export async function writeBackup({ db, config }, file) {
    const draft = `${file}.partial`;
    const output = fs.createWriteStream(draft, { fd: fs.openSync(draft, 'w', 0o600), flush: true });
    const archive = tar.pack();
    async function fill() {
        await addDatabase(db, archive);
        const mediaFiles = await addMedia(config.dataDir, archive);
        archive.finalize();
        return { mediaFiles };
    }
    try {
        const [summary] = await Promise.all([fill(), pipeline(archive, createGzip({ level: 1 }), output)]);
        fs.renameSync(draft, file);
        return summary;
    } finally {
        archive.destroy();
        fs.rmSync(draft, { force: true });
    }
}
