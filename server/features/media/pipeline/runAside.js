import { inWorker } from '../../../files/inWorker.js';
import { blameFile, unreadable } from './refusals.js';

const LIMITS = { deadlineMs: 60_000, giveUp: unreadable };

/** Runs one of this folder's decoders off the main thread. */
export const runAside = (module, input) => inWorker(new URL(module, import.meta.url), input, LIMITS).catch(blameFile);
