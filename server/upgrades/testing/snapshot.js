import fs from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { gunzipSync, gzipSync } from 'node:zlib';
import tar from 'tar-stream';

/** Holds a folder for each release: its backup, unpacked so that it can be read and compared in git. */
export const RELEASES = fileURLToPath(new URL('releases', import.meta.url));

// A backup lists each table after those that it points to, and a folder has no order of its own.
const ORDER = 'order.txt';

export async function unpackBackup(file, folder) {
    for await (const entry of tar.extract().end(gunzipSync(fs.readFileSync(file)))) {
        const target = path.join(folder, entry.header.name);
        fs.mkdirSync(path.dirname(target), { recursive: true });
        fs.writeFileSync(target, await buffer(entry));
        fs.appendFileSync(path.join(folder, ORDER), `${entry.header.name}\n`);
    }
}

/** A snapshot's files, as a map from each one's name in the backup to its bytes. */
export function readSnapshot(folder) {
    const names = fs.readFileSync(path.join(folder, ORDER), 'utf8').trim().split(/\s+/);
    return new Map(names.map((name) => [name, fs.readFileSync(path.join(folder, name))]));
}

export async function packBackup(files, file) {
    const archive = tar.pack();
    for (const [name, bytes] of files) archive.entry({ name }, bytes);
    archive.finalize();
    fs.writeFileSync(file, gzipSync(await buffer(archive)));
}
