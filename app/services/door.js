import { TOKEN_HASH_LENGTH } from '@city-plans/rules/door/schemas.js';
import { describeVerdict, judgeOffline } from '@city-plans/rules/door/verdicts.js';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { logEntry, readDoorLog, trimDoorLog } from './doorLog';
import { http } from './http';
import { accountKey, readStored, writeStored } from './storage';

// A queue cannot wait out the usual timeout on a weak signal.
const PATIENCE_MS = 3000;

// The server may have used a ticket without our hearing so. Sending the same id again gets the same answer.
const unansweredScanIds = new Map();

const listKey = (postId) => accountKey(`doorList.${postId}`);
const isUnanswered = (error) => !error.status || error.status >= 500 || error.status === 429;
const withMessage = (verdict) => ({ ...verdict, message: describeVerdict(verdict) });

/** The event's list from the server, or with no answer the last one that this phone stored, marked `isStored`. */
export async function loadDoorList(postId) {
    const askedAt = Date.now();
    try {
        const fresh = await http.get(`/posts/${postId}/door`);
        // The first scan wins, so doors must agree on the time even if a phone's clock is off.
        const list = {
            ...fresh,
            fetchedAt: new Date().toISOString(),
            clockErrorMs: Date.now() - Date.parse(fresh.syncedAt),
        };
        await writeStored(listKey(postId), list);
        await trimDoorLog(postId, askedAt);
        return list;
    } catch (error) {
        const stored = isUnanswered(error) && (await readStoredDoorList(postId));
        if (!stored) throw error;
        return { ...stored, isStored: true };
    }
}

const readStoredDoorList = (postId) => readStored(listKey(postId));

async function askServer(scan) {
    const impatience = new AbortController();
    const timer = setTimeout(() => impatience.abort(), PATIENCE_MS);
    try {
        return await http.post('/tickets/scan', scan, { signal: impatience.signal });
    } catch (error) {
        if (isUnanswered(error)) return null;
        throw error;
    } finally {
        clearTimeout(timer);
    }
}

/** Gives `{result, message}` for a code: the server's verdict, or this phone's own when the server does not answer. */
export async function checkTicket(postId, qrToken) {
    const tokenHash = (await digestStringAsync(CryptoDigestAlgorithm.SHA256, qrToken)).slice(0, TOKEN_HASH_LENGTH);
    const list = await readStoredDoorList(postId);
    const own = (await readDoorLog()).filter((scan) => scan.postId === postId && scan.tokenHash === tokenHash);
    const offline = withMessage(judgeOffline(list, own, tokenHash));
    // The server has not yet heard of that entry, and would let the ticket in again.
    if (own.some((scan) => !scan.sentAt)) return offline;

    const scanId = unansweredScanIds.get(tokenHash) ?? randomUUID();
    const online = await askServer({ postId, qrToken, scanId });
    const verdict = online ?? offline;
    if (online || verdict.result === 'valid') unansweredScanIds.delete(tokenHash);
    else unansweredScanIds.set(tokenHash, scanId);

    if (verdict.result === 'valid') {
        const scannedAt = online?.scannedAt ?? new Date(Date.now() - list.clockErrorMs).toISOString();
        await logEntry({
            postId,
            scanId,
            tokenHash,
            qty: verdict.qty,
            scannedAt,
            sentAt: online ? Date.now() : undefined,
        });
    }
    return verdict;
}
