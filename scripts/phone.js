import { spawn } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { loadEnvFile } from '../server/cli/loadEnvFile.js';
import { readConfig } from '../server/config.js';
import { EXPO_CLI, EXPO_ENV, root } from './run.js';

if (fs.existsSync('.env')) loadEnvFile('.env');

const server = spawn(process.execPath, ['server/cli/index.js', 'demo', '--lan'], {
    cwd: root,
    stdio: ['ignore', 'pipe', 'inherit'],
});
server.on('exit', (code) => process.exit(code));
server.stdout.pipe(process.stdout);
// Expo follows the server out, so stopping this process leaves nothing listening on the network.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill(signal));

// The app asks the computer that served its bundle for the API, so the port is all that it needs to be told.
server.stdout.on('data', function startExpoWhenReady(text) {
    if (!text.includes('running at')) return;
    server.stdout.off('data', startExpoWhenReady);
    const expo = spawn(process.execPath, [EXPO_CLI, 'start'], {
        cwd: path.join(root, 'app'),
        stdio: 'inherit',
        env: { ...process.env, ...EXPO_ENV, EXPO_PUBLIC_API_PORT: readConfig(process.env).port },
    });
    expo.on('exit', () => server.kill());
    process.on('exit', () => expo.kill());
});
