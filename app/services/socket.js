import { focusManager, onlineManager } from '@tanstack/react-query';
import { API_URL } from '../config';

const SIGNED_OUT = 4401;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;

/** Keeps a socket open until the returned function is called. `onReady` fires on every connection. */
export function openSocket(token, { onReady, onEvent, onSignedOut }) {
    let socket;
    let retry;
    let failures = 0;

    function drop() {
        clearTimeout(retry);
        if (!socket) return;
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
    }

    function connect() {
        drop();
        if (!onlineManager.isOnline()) return;
        socket = new WebSocket(`${API_URL.replace(/^http/, 'ws')}/ws`);
        socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token }));
        socket.onmessage = (message) => {
            const event = JSON.parse(message.data);
            if (event.type !== 'ready') return onEvent(event);
            failures = 0;
            onReady();
        };
        socket.onclose = ({ code }) => {
            if (code === SIGNED_OUT) return onSignedOut();
            // The jitter spreads the phones out when a restarted server drops them all at once.
            const wait = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
            retry = setTimeout(connect, wait * (0.5 + Math.random() / 2));
        };
    }

    // A socket can die unnoticed while the network changes or the app sleeps.
    const stopOnline = onlineManager.subscribe(connect);
    const stopFocus = focusManager.subscribe((focused) => focused && connect());
    connect();

    return () => {
        stopOnline();
        stopFocus();
        drop();
    };
}
