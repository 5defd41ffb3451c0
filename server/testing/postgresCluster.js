import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import { removeFolder, temporaryFolder } from './dataFolders.js';

const DEBIAN = '/usr/lib/postgresql';

/** The folder of PostgreSQL's programs: on PATH, or where Debian keeps them. */
export function postgresPrograms() {
    const installed = fs.existsSync(DEBIAN) ? fs.readdirSync(DEBIAN).map((version) => `${DEBIAN}/${version}/bin`) : [];
    const found = [...process.env.PATH.split(path.delimiter), ...installed].find((folder) =>
        fs.existsSync(path.join(folder, 'pg_ctl')),
    );
    if (!found) throw new Error('PostgreSQL is not installed: pg_ctl is not on PATH.');
    // On PATH it may be a lone link, with the other programs beside its target.
    return path.dirname(fs.realpathSync(path.join(found, 'pg_ctl')));
}

export async function freePort() {
    const probe = net.createServer().listen(0, '127.0.0.1');
    await once(probe, 'listening');
    const { port } = probe.address();
    await once(probe.close(), 'close');
    return port;
}

/** PostgreSQL refuses to run as root. */
function account() {
    if (process.getuid?.() !== 0) return {};
    const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
    return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A throwaway PostgreSQL on loopback, with `settings` such as `shared_buffers=1GB`. It can `stop` and `start` again. */
export async function startCluster(settings = []) {
    const folder = temporaryFolder();
    const owner = account();
    if (owner.uid) fs.chownSync(folder, owner.uid, owner.gid);
    const run = (program, ...args) =>
        promisify(execFile)(path.join(postgresPrograms(), program), ['-D', 'data', ...args], { cwd: folder, ...owner });

    const port = await freePort();
    const options = [
        `port=${port}`,
        'listen_addresses=127.0.0.1',
        'unix_socket_directories=',
        'max_connections=200',
        ...settings,
    ];
    const cluster = {
        url: `postgres://postgres@127.0.0.1:${port}/postgres`,
        start: () => run('pg_ctl', '-l', 'log', '-o', options.map((option) => `-c ${option}`).join(' '), 'start'),
        stop: (mode = 'immediate') => run('pg_ctl', '-m', mode, 'stop'),
        discard: () => cluster.stop().finally(() => removeFolder(folder)),
    };
    await run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
    await cluster.start();
    return cluster;
}
