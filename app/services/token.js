import { logger } from './logger';
import { deleteSecret, readSecret, writeSecret } from './secrets';

const KEY = 'sessionToken';
const listeners = new Set();
let token = null;

function publish(value) {
    token = value;
    listeners.forEach((listener) => listener());
}

export const getToken = () => token;

export function subscribeToToken(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

export async function loadToken() {
    publish(await readSecret(KEY).catch(() => null));
}

export function setToken(value) {
    publish(value);
    return (value ? writeSecret(KEY, value) : deleteSecret(KEY)).catch(logger.error);
}
