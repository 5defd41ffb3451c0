import { onlineManager } from '@tanstack/react-query';
import { API_URL } from '../config';
import ApiError, { offlineError } from './ApiError';
import { isPromptingSignIn, promptSignIn } from './signInPrompt';
import { getToken, setToken } from './token';
import { sendForm, sendJson } from './transport';

export { randomUUID as newIdempotencyKey } from 'expo-crypto';

const UNEXPECTED = { code: 'server_error', message: 'The server had a problem. Try again.' };

/** The full address of a path on the server, such as a photo's. Other addresses pass through. */
export function apiUrl(path, query = {}) {
    if (!path?.startsWith('/')) return path;
    const pairs = Object.entries(query)
        .filter(([, value]) => value != null && String(value) !== '')
        .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
    return API_URL + path + (pairs.length > 0 ? `?${pairs.join('&')}` : '');
}

function readReply({ status, text }) {
    let body;
    try {
        body = text ? JSON.parse(text) : null;
    } catch {
        throw new ApiError(UNEXPECTED, status);
    }
    if (status >= 400) throw new ApiError(body?.message ? body : UNEXPECTED, status);
    return body;
}

async function request(method, path, options) {
    const { send = sendJson, query, idempotencyKey, background = false, mayRepeat = () => true } = options;
    if (!onlineManager.isOnline()) throw offlineError();

    const token = getToken();
    const headers = {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
    };
    const reply = await send(apiUrl(path, query), { ...options, method, headers });
    if (reply.status !== 401 || path.startsWith('/auth/')) return readReply(reply);

    // A read never prompts a guest, or someone who has just signed out: closing the prompt would only bring it back.
    const isGuestRead = method === 'GET' && !(token && (getToken() || isPromptingSignIn()));
    // A slow refusal of an old token must not end the session that has replaced it.
    if (token && getToken() === token) setToken(null);
    if (background || isGuestRead) return readReply(reply);

    const signedIn = getToken() !== null || (await promptSignIn(token ? 'signIn' : 'signUp'));
    if (method !== 'GET' && !(signedIn && mayRepeat()))
        throw new ApiError({ code: 'dismissed', message: 'Sign in first.' }, 401);
    return request(method, path, { ...options, background: true });
}

const withBody = (method) => (path, body, options) => request(method, path, { ...options, body });

/**
 * Options: `signal`, `query`, `idempotencyKey`, and `background` for a call that must never open sign-in.
 * Otherwise a 401 opens sign-in, and the call is repeated once afterwards, unless it is a write and
 * `mayRepeat()` then says no: somebody else may have signed in.
 */
export const http = {
    get: (path, query, options) => request('GET', path, { ...options, query }),
    post: withBody('POST'),
    put: withBody('PUT'),
    patch: withBody('PATCH'),
    delete: withBody('DELETE'),
    /** Also takes `onProgress(fraction)`. */
    upload: (path, formData, options) => request('POST', path, { ...options, body: formData, send: sendForm }),
};
