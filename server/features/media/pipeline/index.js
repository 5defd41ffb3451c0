import { rename, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileTypeFromFile } from 'file-type';
import { plainPoster, processPhoto } from './photo.js';
import { blameFile, enforceLimits, unsupported } from './refusals.js';
import { runAside } from './runAside.js';

const TYPES = {
    'image/jpeg': 'photo',
    'image/png': 'photo',
    'image/webp': 'photo',
    'image/gif': 'photo',
    'image/avif': 'photo',
    'image/heic': 'photo',
    'image/heif': 'photo',
    'video/mp4': 'video',
    'video/x-m4v': 'video',
    'video/quicktime': 'video',
    'application/pdf': 'document',
};

/** Judges a file by its bytes, never by its name or declared type. */
async function identify(source) {
    const mime = (await fileTypeFromFile(source).catch(blameFile))?.mime;
    const type = TYPES[mime];
    if (!type) throw unsupported();
    enforceLimits({ type, bytes: (await stat(source)).size });
    return { type, mime };
}

async function processPoster(source) {
    if (!source) return plainPoster();
    const { type, mime } = await identify(source);
    if (type !== 'photo') throw unsupported();
    return processPhoto(source, mime);
}

const PROCESSORS = {
    async photo({ source, mime, files }) {
        const { full, thumb, ...facts } = await processPhoto(source, mime);
        await Promise.all([writeFile(files.full, full), writeFile(files.thumb, thumb)]);
        return facts;
    },
    async video({ source, poster, files }) {
        const { full, blurhash } = await processPoster(poster);
        await writeFile(files.thumb, full);
        return { blurhash, ...(await runAside('./remuxVideo.js', { source, target: files.full })) };
    },
    async document({ source, files }) {
        await rename(source, files.full);
        return { width: null, height: null, blurhash: null };
    },
};

/**
 * Turns an uploaded file into what is served, written into `folder`. Gives `{type, width, height, blurhash}` and
 * `files: {full, thumb}`; a document has no thumbnail. `poster` is the path of a still that goes with a video.
 */
export async function processUpload({ source, poster, folder }) {
    const { type, mime } = await identify(source);
    const files = { full: join(folder, 'full'), thumb: type === 'document' ? null : join(folder, 'thumb') };
    return { type, files, ...(await PROCESSORS[type]({ source, mime, poster, files })) };
}
