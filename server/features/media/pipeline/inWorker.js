import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { Refusal } from '../../../errors.js';
import { unreadable } from './refusals.js';

const DEADLINE_MS = 60_000;
const resourceLimits = { maxOldGenerationSizeMb: 128, maxYoungGenerationSizeMb: 1 };
const takeTurn = pLimit(2);

function outcomeOf(worker) {
    return new Promise((resolve, reject) => {
        worker.once('message', ({ result, failure }) => {
            if (!failure) resolve(result);
            else if (failure.status) reject(new Refusal(failure.status, failure.code, failure.message));
            else reject(Object.assign(new Error(failure.message), failure));
        });
        worker.once('error', (error) => reject(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? unreadable() : error));
        worker.once('exit', () => reject(unreadable()));
    });
}

/**
 * Runs the default export of a module in this folder on a thread of its own. These decoders are JavaScript, so a
 * large or crafted file would otherwise stall every request, and their memory goes back when the thread ends.
 */
export const inWorker = (module, input) =>
    takeTurn(async () => {
        const workerData = { module, input };
        const worker = new Worker(new URL('./worker.js', import.meta.url), {
            workerData,
            resourceLimits,
            execArgv: [],
        });
        const deadline = setTimeout(() => worker.terminate(), DEADLINE_MS);
        try {
            return await outcomeOf(worker);
        } finally {
            clearTimeout(deadline);
            await worker.terminate();
        }
    });
