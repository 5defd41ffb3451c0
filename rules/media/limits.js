const MB = 1024 * 1024;

const PHOTO_MAX_BYTES = 10 * MB;
const PHOTO_MAX_PIXELS = 52_000_000;
export const VIDEO_MAX_BYTES = 100 * MB;
const VIDEO_MAX_SECONDS = 60;
const DOCUMENT_MAX_BYTES = 10 * MB;
export const VENUE_MAX_MEDIA = 30;

// A phone told to stop recording at 60 s writes a few frames more.
const VIDEO_GRACE_SECONDS = 0.5;

const MAX_BYTES = { photo: PHOTO_MAX_BYTES, video: VIDEO_MAX_BYTES, document: DOCUMENT_MAX_BYTES };

export const LIMITS_TEXT = {
    photo: `Photos can be up to ${PHOTO_MAX_BYTES / MB} MB.`,
    video: `Videos can be up to ${VIDEO_MAX_SECONDS} seconds and ${VIDEO_MAX_BYTES / MB} MB.`,
    document: `PDFs can be up to ${DOCUMENT_MAX_BYTES / MB} MB.`,
};

/** The limit that a file breaks, as `{code, message}`, or null. What is not known about the file is not judged. */
export function brokenLimit({ type, bytes, seconds, pixels }) {
    if (bytes > MAX_BYTES[type]) return { code: 'file_too_large', message: LIMITS_TEXT[type] };
    if (seconds > VIDEO_MAX_SECONDS + VIDEO_GRACE_SECONDS)
        return { code: 'video_too_long', message: LIMITS_TEXT.video };
    if (pixels > PHOTO_MAX_PIXELS) {
        return { code: 'too_many_pixels', message: `Photos can be up to ${PHOTO_MAX_PIXELS / 1e6} megapixels.` };
    }
    return null;
}
