import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { VIDEO_MAX_BYTES } from '@city-plans/rules/media/limits.js';
import { invalid, Refusal } from '../../errors.js';

const FILE_PARTS = ['file', 'poster'];

// A file is cut off one byte over the largest limit, so that the pipeline can name the limit for its type.
const OPTIONS = {
    limits: { fileSize: VIDEO_MAX_BYTES + 1, files: FILE_PARTS.length, fields: 10, fieldSize: 200 },
    throwFileSizeLimit: false,
};

/** Streams a multipart request's files into `folder`. Gives their paths, and the text fields. */
export async function receiveUpload(request, folder) {
    const paths = {};
    const fields = {};
    try {
        for await (const part of request.parts(OPTIONS)) {
            if (part.type === 'field') fields[part.fieldname] = part.value;
            else if (!FILE_PARTS.includes(part.fieldname)) part.file.resume();
            else await pipeline(part.file, createWriteStream((paths[part.fieldname] = join(folder, part.fieldname))));
        }
    } catch (error) {
        // A sender that is still sending reads no reply until the rest has been taken from it.
        request.raw.unpipe().resume();
        throw error.syscall ? error : new Refusal(400, 'bad_upload', 'Send one file, as multipart form data.');
    }
    if (!paths.file) throw invalid('file', 'Choose a file to upload.');
    return { source: paths.file, poster: paths.poster, fields };
}
