import { parentPort, workerData } from 'node:worker_threads';

const { default: run } = await import(workerData.module);

try {
    const result = await run(workerData.input);
    parentPort.postMessage({ result }, result.pixels ? [result.pixels.buffer] : []);
} catch ({ status, code, syscall, message }) {
    parentPort.postMessage({ failure: { status, code, syscall, message } });
}
