import { readFile } from 'node:fs/promises';
import decode from 'heic-decode';
import { enforceLimits } from './refusals.js';

/** Upright RGBA pixels. The size is read from the header first, so that a bomb is never decoded. */
export default async function decodeHeic({ source }) {
    const [image] = await decode.all({ buffer: await readFile(source) });
    enforceLimits({ pixels: image.width * image.height });
    const { data, width, height } = await image.decode();
    return { pixels: data, width, height };
}
