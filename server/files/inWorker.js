import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { Refusal } from '../errors.js';

const resourceLimits = { maxOldGenerationSizeMb: 128, maxYoungGenerationSizeMb: 4 };
const takeTurn = pLimit(2);

function outcomeOf(worker, giveUp) {
    return new Promise((resolve, reject) => {
        worker.once('message', ({ result, failure }) => {
            if (!failure) resolve(result);
            else if (failure.status) reject(new Refusal(failure.status, failure.code, failure.message));
            else reject(Object.assign(new Error(failure.message), failure));
        });
        worker.once('error', (error) => reject(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? giveUp() : error));
        worker.once('exit', () => reject(giveUp()));
    });
}

/**
 * Runs the default export of the module at `url` on a thread of its own. File readers are JavaScript, so a large or
 * crafted file would otherwise stall every request, and their memory goes back when the thread ends.
 * `giveUp` makes the refusal for a file that runs out of time or memory.
 */
export const inWorker = (url, input, { deadlineMs, giveUp }) =>
    takeTurn(async () => {
        const workerData = { module: String(url), input };
        const worker = new Worker(new URL('./worker.js', import.meta.url), {
            workerData,
            resourceLimits,
            execArgv: [],
        });
        const deadline = setTimeout(() => worker.terminate(), deadlineMs);
        try {
            return await outcomeOf(worker, giveUp);
        } finally {
            clearTimeout(deadline);
            await worker.terminate();
        }
    });
