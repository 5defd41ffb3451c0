import { DAY_MS } from '@city-plans/rules/constants.js';
import { SCANS_PER_SYNC } from '@city-plans/rules/door/schemas.js';
import { http } from './http';
import { readStored, writeStored } from './storage';

/*
 * The entries that this phone has allowed: `{postId, scanId, tokenHash, qty, scannedAt, sentAt}`.
 * They outlive a sign-out, since one that is not yet sent is the only record that somebody went in.
 */
const KEY = 'doorLog';
const KEEP_MS = 30 * DAY_MS;

let lastChange = Promise.resolve();

export const readDoorLog = () => lastChange.then(() => readStored(KEY, []));

function changeLog(change) {
    const changed = readDoorLog().then((scans) => writeStored(KEY, change(scans)));
    lastChange = changed.catch(() => {});
    return changed;
}

export const logEntry = (scan) => changeLog((scans) => [...scans, scan]);

/** Drops entries that a list asked for at `askedAt` already shows, and any that nobody could send for a month. */
export const trimDoorLog = (postId, askedAt) =>
    changeLog((scans) =>
        scans.filter(
            (scan) =>
                !(scan.postId === postId && scan.sentAt < askedAt) && askedAt - Date.parse(scan.scannedAt) < KEEP_MS,
        ),
    );

async function sendBatch(postId, scans) {
    await http.post('/tickets/scan/sync', { postId, scans }, { background: true });
    const sent = new Set(scans.map((scan) => scan.scanId));
    await changeLog((all) => all.map((scan) => (sent.has(scan.scanId) ? { ...scan, sentAt: Date.now() } : scan)));
}

/** Sends what was scanned offline, and says whether anything went. What fails stays for the next try. */
export async function sendOfflineEntries() {
    const waiting = (await readDoorLog()).filter((scan) => !scan.sentAt);
    const batches = [];
    for (const postId of new Set(waiting.map((scan) => scan.postId))) {
        const scans = waiting.filter((scan) => scan.postId === postId);
        while (scans.length > 0) batches.push(sendBatch(postId, scans.splice(0, SCANS_PER_SYNC)));
    }
    return (await Promise.allSettled(batches)).some(({ status }) => status === 'fulfilled');
}
