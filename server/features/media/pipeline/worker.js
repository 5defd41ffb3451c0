import { parentPort, workerData } from 'node:worker_threads';
import { blameFile } from './refusals.js';

const { default: run } = await import(workerData.module);

try {
    const result = await run(workerData.input).catch(blameFile);
    parentPort.postMessage({ result }, result.pixels ? [result.pixels.buffer] : []);
} catch ({ status, code, syscall, message }) {
    parentPort.postMessage({ failure: { status, code, syscall, message } });
}
