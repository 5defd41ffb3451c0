import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

export const EXPO_CLI = `${root}node_modules/expo/bin/cli`;

/** Expo's tools work without the network, and report nothing. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** `npm pack` installs and builds too, and scripts read the packed file's name from its stdout. */
export const SHOW_ON_STDERR = ['ignore', process.stderr, process.stderr];

/** Runs a Node script with its output shown, and ends this process if it fails. */
export function runNode(args, { cwd = root, env, stdio = 'inherit' } = {}) {
    const { status } = spawnSync(process.execPath, args, { cwd, stdio, env: { ...process.env, ...env } });
    if (status !== 0) process.exit(status ?? 1);
}
