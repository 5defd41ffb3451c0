import { inWorker } from '../../../files/inWorker.js';
import { readMenuFile } from './readMenuFile.js';
import { tooMuch } from './refusals.js';
import { isZipped } from './sheets.js';

// Text up to this size reads in less time than a thread takes to start.
const SMALL_BYTES = 16 * 1024;
const LIMITS = { deadlineMs: 12_000, giveUp: tooMuch };

/** `readMenuFile` for a server: a large file takes seconds, which must not hold up other people's requests. */
export function readMenuAside(bytes, options) {
    if (bytes.length <= SMALL_BYTES && !isZipped(bytes)) return readMenuFile(bytes, options);
    return inWorker(new URL('readerThread.js', import.meta.url), { bytes, options }, LIMITS);
}
