import { randomUUID } from 'node:crypto';
import { API_URL } from '../config';

export const PASSWORD = 'a long password';

/** Calls the test's server behind the app's back, as somebody on another phone would. Throws on a refusal. */
function clientFor(token) {
    const call = (method) => async (path, body) => {
        const response = await fetch(API_URL + path, {
            method,
            headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
            body: JSON.stringify(body),
        });
        const text = await response.text();
        if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${text}`);
        return text ? JSON.parse(text) : null;
    };
    return { get: call('GET'), post: call('POST'), put: call('PUT'), patch: call('PATCH'), delete: call('DELETE') };
}

export const guest = clientFor(null);

async function enter(path, credentials) {
    const { token, user } = await guest.post(path, credentials);
    return { ...clientFor(token), token, user };
}

export const signUp = (displayName = 'Test Person') =>
    enter('/auth/signup', { displayName, email: `${randomUUID()}@example.com`, password: PASSWORD });

/** One of the demo's `member`, `owner`, `door` and `operator`. */
export async function signIn(role) {
    const { demoAccounts } = await guest.get('/config');
    const { email, password } = demoAccounts.find((account) => account.email.startsWith(`${role}@`));
    return enter('/auth/signin', { email, password });
}
