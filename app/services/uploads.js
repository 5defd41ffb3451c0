import { brokenLimit } from '@city-plans/rules/media/limits.js';
import { Platform } from 'react-native';
import ApiError from './ApiError';
import { http } from './http';
import { makePoster } from './videoPoster';

// The picker gives a video's length in milliseconds on a phone, and in seconds in a browser.
const DURATION_UNITS_A_SECOND = Platform.OS === 'web' ? 1 : 1000;

function factsOf({ type, mimeType, fileSize, size, duration }) {
    const bytes = fileSize ?? size;
    if (type === 'video') return { type, bytes, seconds: duration / DURATION_UNITS_A_SECOND };
    return { type: mimeType === 'application/pdf' ? 'document' : 'photo', bytes };
}

/** A picker's asset as a part for a form. A browser gives a File; a phone reads the `uri` as it sends. */
export const formFile = ({ file, uri, name = 'upload', mimeType }) =>
    file ?? { uri, name, type: mimeType ?? 'application/octet-stream' };

/**
 * Uploads an asset from the image or document picker, and resolves with its media record. A file over a limit is
 * refused before it is sent. Options: `onProgress`, `signal`, and `venueId` to add it to that venue's gallery.
 */
export async function uploadMedia(asset, { venueId, ...options } = {}) {
    const broken = brokenLimit(factsOf(asset));
    if (broken) throw new ApiError(broken, 413);

    const form = new FormData();
    if (venueId) form.append('venueId', venueId);
    // A video is still worth having without its poster.
    const poster = asset.type === 'video' && (await makePoster(asset).catch(() => null));
    if (poster) form.append('poster', poster);
    form.append('file', formFile(asset));
    return http.upload('/media', form, options);
}
