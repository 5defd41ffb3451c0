import { brokenLimit } from '@city-plans/rules/media/limits.js';
import { Refusal } from '../../../errors.js';

export const unsupported = () =>
    new Refusal(415, 'unsupported_file', 'Use a JPEG, PNG, WebP or HEIC photo, an MP4 or MOV video, or a PDF.');

export const unreadable = () =>
    new Refusal(422, 'unreadable_file', "We can't read that file. It may be damaged, so try another.");

export function enforceLimits(facts) {
    const broken = brokenLimit(facts);
    if (broken) throw new Refusal(413, broken.code, broken.message);
}

/** A decoder's complaint is the file's fault. A refusal or a failed system call passes through as it is. */
export function blameFile(error) {
    throw error instanceof Refusal || error.syscall ? error : unreadable();
}
