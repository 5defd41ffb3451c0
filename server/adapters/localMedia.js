import { mkdir, mkdtemp, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import send from '@fastify/send';

const discard = (path) => rm(path, { recursive: true, force: true });

async function flush(path) {
    const handle = await open(path, 'r+');
    await handle.sync().finally(() => handle.close());
}

async function flushFolder(path) {
    // Windows cannot open a folder, and makes a rename durable by itself.
    if (process.platform === 'win32') return;
    const handle = await open(path, 'r');
    await handle.sync().finally(() => handle.close());
}

/** Keeps media as files under DATA_DIR/media, which several server processes can share. */
export function createLocalMedia({ dataDir }) {
    const root = join(dataDir, 'media');
    // Inside the same folder, so that finishing an upload is a rename even when that folder is a mount.
    const incoming = join(root, '.incoming');
    const placeOf = (name) => `${name.slice(0, 2)}/${name}`;

    return {
        /** Runs `work(folder)` with an empty folder that is removed afterwards. */
        async withScratch(work) {
            await mkdir(incoming, { recursive: true });
            const folder = await mkdtemp(join(incoming, 'upload-'));
            return work(folder).finally(() => discard(folder));
        },

        /** Removes the scratch folders that a crash left behind. */
        async clearScratch(olderThanMs) {
            for (const name of await readdir(incoming).catch(() => [])) {
                const found = await stat(join(incoming, name)).catch(() => null);
                if (found && Date.now() - found.mtimeMs > olderThanMs) await discard(join(incoming, name));
            }
        },

        /** Moves a scratch file into the store. Once this resolves, it survives a power cut. */
        async put(name, source) {
            const target = join(root, placeOf(name));
            const isNewFolder = await mkdir(dirname(target), { recursive: true });
            await flush(source);
            await rename(source, target);
            await flushFolder(dirname(target));
            if (isNewFolder) await Promise.all([root, dataDir].map(flushFolder));
        },

        remove: (name) => discard(join(root, placeOf(name))),

        /** `{statusCode, headers, stream}` for a Node request, honouring its range and cache headers. */
        read: (name, request) => send(request, `/${placeOf(name)}`, { root, maxAge: '365d', immutable: true }),
    };
}
