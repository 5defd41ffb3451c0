import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { Pool } from 'undici';
import { apiClient } from '../demo/apiClient.js';
import { apiFixtures } from './fixtures.js';

const CLI = fileURLToPath(new URL('../cli/index.js', import.meta.url));

/** Starts a `city-plans` command with only the settings in `env`. `ended` gives its exit code. */
export function spawnCli(args, env, { nodeOptions = [], cli = CLI } = {}) {
    const child = spawn(process.execPath, [...nodeOptions, cli, ...args], {
        cwd: env.DATA_DIR,
        env: { PATH: process.env.PATH, PORT: '0', ...env },
    });
    const command = { child, output: '', ended: once(child, 'close').then(([code]) => code) };
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (command.output += text));
    const killChild = () => child.kill('SIGKILL');
    process.on('exit', killChild).setMaxListeners(0);
    child.on('close', () => process.off('exit', killChild));
    return command;
}

export async function runCli(args, env) {
    const command = spawnCli(args, env);
    return { code: await command.ended, output: command.output };
}

async function encodeBody(payload) {
    if (payload === undefined || typeof payload === 'string') return { bytes: payload };
    if (!(payload instanceof FormData)) return { type: 'application/json', bytes: JSON.stringify(payload) };
    // undici cannot send Node's own FormData.
    const encoded = new Response(payload);
    return { type: encoded.headers.get('content-type'), bytes: Buffer.from(await encoded.arrayBuffer()) };
}

/** Stands in for Fastify's `inject`, over HTTP, so that the same API clients work on another process. */
export function overHttp(address, connections = 64) {
    const pool = new Pool(address, { connections });
    async function inject({ method, url, query, payload, headers }) {
        const { type, bytes } = await encodeBody(payload);
        const reply = await pool.request({
            method,
            path: query ? `${url}?${new URLSearchParams(query)}` : url,
            headers: { ...(type && { 'content-type': type }), ...headers },
            body: bytes,
        });
        const rawPayload = Buffer.from(await reply.body.arrayBuffer());
        const body = rawPayload.toString();
        return { statusCode: reply.statusCode, headers: reply.headers, rawPayload, body, json: () => JSON.parse(body) };
    }
    return { inject, close: () => pool.destroy() };
}

/**
 * The server as its own process, on the data that `env` names (see `throwawayData`). It has the fixtures of the
 * in-process test server, `as(person)` to call it as someone who signed in elsewhere, and `stop(signal)`.
 */
export async function startServerProcess(env, { args = ['demo', '--empty'], ...how } = {}) {
    const command = spawnCli(args, env, how);
    const url = await new Promise((resolve, reject) => {
        command.child.stdout.on('data', () => {
            const address = /running at (\S+)\n/.exec(command.output)?.[1];
            if (address) resolve(address);
        });
        command.ended.then(() => reject(new Error(`The server did not start:\n${command.output}`)));
    });
    const app = overHttp(url);
    return {
        ...apiFixtures(app),
        url,
        pid: command.child.pid,
        output: () => command.output,
        as: (person) => ({ ...person, ...apiClient(app, person.token) }),
        async stop(signal = 'SIGTERM') {
            command.child.kill(signal);
            const code = await command.ended;
            await app.close();
            return code;
        },
    };
}
