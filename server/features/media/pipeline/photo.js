import { encode } from 'blurhash';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { blameFile, enforceLimits } from './refusals.js';
import { runAside } from './runAside.js';

const FULL_EDGE = 1600;
const THUMB_EDGE = 480;
const BLURHASH_EDGE = 24;

// Each upload is read once, so libvips's cache would only hold memory and open files.
sharp.cache(false);
const takeTurn = pLimit(3);

const within = (edge) => ({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true });

async function openPhoto(source, mime) {
    if (mime.startsWith('image/hei')) {
        const { pixels, width, height } = await runAside('./decodeHeic.js', { source });
        return sharp(pixels, { raw: { width, height, channels: 4 } });
    }
    const { width, height } = await sharp(source, { limitInputPixels: false }).metadata();
    enforceLimits({ pixels: width * height });
    return sharp(source, { failOn: 'error' }).autoOrient();
}

/** Going through bare pixels is what guarantees that no metadata survives. */
async function renditionsOf(image) {
    const { data, info } = await image
        .resize(within(FULL_EDGE))
        .flatten({ background: '#ffffff' })
        .toColourspace('srgb')
        .raw({ depth: 'uchar' })
        .toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    const pixels = () => sharp(data, { raw: { width, height, channels } });
    const [full, thumb, tiny] = await Promise.all([
        pixels().jpeg({ quality: 84 }).toBuffer(),
        pixels().resize(within(THUMB_EDGE)).jpeg({ quality: 80 }).toBuffer(),
        pixels().resize(BLURHASH_EDGE, BLURHASH_EDGE, { fit: 'fill' }).ensureAlpha().raw().toBuffer(),
    ]);
    const components = width >= height ? [4, 3] : [3, 4];
    return { width, height, full, thumb, blurhash: encode(tiny, BLURHASH_EDGE, BLURHASH_EDGE, ...components) };
}

/** `{width, height, blurhash}` with upright `full` and `thumb` JPEG buffers. */
export const processPhoto = (source, mime) =>
    takeTurn(() => openPhoto(source, mime).then(renditionsOf).catch(blameFile));

/** Stands in for a video's poster when the sender made none: the server has no video decoder. */
export const plainPoster = () =>
    renditionsOf(sharp({ create: { width: 64, height: 40, channels: 3, background: '#2a1e30' } }));
