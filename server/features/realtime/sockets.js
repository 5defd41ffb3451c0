import websocket from '@fastify/websocket';
import { beginOperation } from '../../clock.js';
import { bearerToken, findSession } from '../accounts/sessions.js';

const SIGNED_OUT = 4401;
const TRY_AGAIN = 1013;
const GREETING_MS = 10_000;
const HEARTBEAT_MS = 30_000;
const SOCKETS_PER_PERSON = 20;

function tokenIn(message) {
    try {
        const { token } = JSON.parse(message);
        return typeof token === 'string' ? token : '';
    } catch {
        return '';
    }
}

/**
 * `/ws`. The token comes as a bearer header or in the first message, `{type: 'auth', token}`, never in the URL,
 * where proxies would log it. The answer is `{type: 'ready'}`, and then that person's events.
 */
export async function registerSockets(app, services) {
    const peersByUser = new Map();
    const peersOf = (userId) => [...(peersByUser.get(userId) ?? [])];
    const allPeers = () => [...peersByUser.keys()].flatMap(peersOf);

    function join(socket, user) {
        const peer = { socket, sessionId: user.sessionId, alive: true };
        const peers = peersByUser.get(user.id) ?? new Set();
        if (peers.size >= SOCKETS_PER_PERSON) return socket.close(TRY_AGAIN, 'Too many connections');
        peersByUser.set(user.id, peers.add(peer));
        socket.on('pong', () => (peer.alive = true));
        socket.on('close', () => {
            peers.delete(peer);
            if (peers.size === 0) peersByUser.delete(user.id);
        });
        socket.send(JSON.stringify({ type: 'ready' }));
    }

    function greet(socket, request) {
        const impatience = setTimeout(() => socket.close(TRY_AGAIN, 'No token was sent'), GREETING_MS);
        socket.on('close', () => clearTimeout(impatience));
        async function signIn(token) {
            clearTimeout(impatience);
            try {
                const user = await findSession(beginOperation(services), token);
                if (!user) socket.close(SIGNED_OUT, 'Sign in to continue');
                else if (socket.readyState === socket.OPEN) join(socket, user);
            } catch {
                socket.close(TRY_AGAIN, 'Try again shortly');
            }
        }
        if (bearerToken(request)) signIn(bearerToken(request));
        else socket.once('message', (message) => signIn(tokenIn(message)));
    }

    const listeners = {
        event({ to, event }) {
            const text = JSON.stringify(event);
            for (const { socket } of to.flatMap(peersOf)) socket.send(text);
        },
        signedOut({ userId, sessionId }) {
            const ended = peersOf(userId).filter((peer) => !sessionId || peer.sessionId === sessionId);
            for (const { socket } of ended) socket.close(SIGNED_OUT, 'Signed out');
        },
        // Events were missed while the database was away. Clients refetch when they reconnect.
        resumed: () => allPeers().forEach(({ socket }) => socket.close(TRY_AGAIN, 'Reconnect')),
    };
    for (const [topic, listener] of Object.entries(listeners)) services.events.on(topic, listener);

    const heartbeat = setInterval(() => {
        for (const peer of allPeers()) {
            if (peer.alive) peer.socket.ping();
            else peer.socket.terminate();
            peer.alive = false;
        }
    }, HEARTBEAT_MS).unref();

    app.addHook('onClose', async () => {
        clearInterval(heartbeat);
        for (const [topic, listener] of Object.entries(listeners)) services.events.off(topic, listener);
    });
    await app.register(websocket, { options: { maxPayload: 1024, closeTimeout: 2000 } });
    app.get('/ws', { websocket: true }, greet);
}
