import { onlineManager } from '@tanstack/react-query';
import { REQUEST_TIMEOUT_MS } from '../config';
import ApiError, { offlineError } from './ApiError';

// A server that is processing a long video answers well after the last byte was sent.
const UPLOAD_SILENCE_MS = 60_000;

function noAnswer({ signal, timedOut }) {
    if (signal?.aborted) return new ApiError({ code: 'dismissed', message: 'Cancelled.' });
    if (!onlineManager.isOnline()) return offlineError();
    if (timedOut) return new ApiError({ code: 'timeout', message: 'That took too long. Try again.' });
    return new ApiError({ code: 'unreachable', message: "You're offline, or the server can't be reached." });
}

/** Calls `abort` when the caller's signal fires, or after `ms` without a `touch`. */
function watchdog(abort, signal, ms) {
    let timer;
    const watch = {
        signal,
        timedOut: false,
        touch() {
            clearTimeout(timer);
            timer = setTimeout(() => {
                watch.timedOut = true;
                abort();
            }, ms);
        },
        stop() {
            clearTimeout(timer);
            signal?.removeEventListener('abort', abort);
        },
    };
    if (signal?.aborted) throw noAnswer(watch);
    signal?.addEventListener('abort', abort);
    watch.touch();
    return watch;
}

export async function sendJson(url, { method, headers, body, signal }) {
    const controller = new AbortController();
    const watch = watchdog(() => controller.abort(), signal, REQUEST_TIMEOUT_MS);
    try {
        const response = await fetch(url, {
            method,
            headers: body === undefined ? headers : { ...headers, 'Content-Type': 'application/json' },
            body: JSON.stringify(body),
            signal: controller.signal,
        });
        return { status: response.status, text: await response.text() };
    } catch {
        throw noAnswer(watch);
    } finally {
        watch.stop();
    }
}

/** Expo's fetch refuses a `{uri, name, type}` part and reports no progress; XMLHttpRequest does both. */
export function sendForm(url, { method, headers, body, signal, onProgress }) {
    return new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        const watch = watchdog(() => request.abort(), signal, UPLOAD_SILENCE_MS);
        request.open(method, url);
        Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
        request.upload.onprogress = ({ loaded, total }) => {
            watch.touch();
            if (total > 0) onProgress?.(loaded / total);
        };
        request.onloadend = () => {
            watch.stop();
            if (request.status > 0) resolve({ status: request.status, text: request.responseText });
            else reject(noAnswer(watch));
        };
        request.send(body);
    });
}
