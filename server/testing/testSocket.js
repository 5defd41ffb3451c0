import { once } from 'node:events';
import WebSocket from 'ws';

/** Opens `/ws` as the app does. `events` holds all that came, and `next(type)` waits for one not yet taken. */
export async function openSocket(serverUrl, token) {
    const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/ws`);
    const events = [];
    const taken = new Set();
    const closed = new Promise((resolve) => socket.on('close', resolve));
    socket.on('message', (message) => events.push(JSON.parse(message)));
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'auth', token }));

    async function next(type) {
        for (;;) {
            const event = events.find((candidate) => candidate.type === type && !taken.has(candidate));
            if (event) return taken.add(event) && event;
            await once(socket, 'message', { signal: AbortSignal.timeout(20_000) });
        }
    }

    await Promise.race([once(socket, 'message'), closed]);
    return { events, next, closed, close: () => socket.close() };
}
