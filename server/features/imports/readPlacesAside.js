import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import { crc32 } from 'node:zlib';

const MOST_THREADS = 3;
const RECORDS_WORTH_A_THREAD = 1000;

async function readInThread(workerData) {
    const [read] = await once(new Worker(new URL('placesWorker.js', import.meta.url), { workerData }), 'message');
    return read.values();
}

/**
 * `toPlace` of each record, in their order. Reading opening hours takes seconds, and so does opening the embedded
 * database, so threads do it meanwhile. Records with the same hours go to the same thread, which reads them once.
 */
export async function readPlacesAside(records, city, now) {
    const count = Math.min(MOST_THREADS, availableParallelism(), Math.ceil(records.length / RECORDS_WORTH_A_THREAD));
    const threadOf = ({ tags }) => crc32(tags.get('opening_hours') ?? '') % count;
    const shares = Array.from({ length: count }, (_, thread) =>
        records.filter((record) => threadOf(record) === thread),
    );
    const read = await Promise.all(shares.map((share) => readInThread({ records: share, city, now })));
    return records.map((record) => read[threadOf(record)].next().value);
}
