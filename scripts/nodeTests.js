import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { templateFolder } from '../server/testing/dataFolders.js';
import { startCluster } from '../server/testing/postgresCluster.js';
import { root } from './run.js';

// Runs every *.test.js under the folders given, since Node 20's runner takes no file patterns. With --postgres the
// tests use the server in TEST_DATABASE_URL, or a throwaway one.
const { values, positionals: folders } = parseArgs({
    allowPositionals: true,
    options: { postgres: { type: 'boolean' }, concurrency: { type: 'string' } },
});

const files = folders.flatMap((folder) =>
    fs
        .readdirSync(path.join(root, folder), { recursive: true })
        .filter((file) => file.endsWith('.test.js'))
        .map((file) => path.join(folder, file)),
);

// Made here, so that test files running side by side do not each make their own.
for (const demoCity of [false, true]) await templateFolder(demoCity);

const cluster = values.postgres && !process.env.TEST_DATABASE_URL ? await startCluster() : null;
const TEST_DATABASE_URL = values.postgres ? (cluster?.url ?? process.env.TEST_DATABASE_URL) : '';

const concurrency = values.concurrency ? [`--test-concurrency=${values.concurrency}`] : [];
const { status } = spawnSync(process.execPath, ['--test', '--test-reporter=spec', ...concurrency, ...files.sort()], {
    cwd: root,
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL },
});
await cluster?.discard();
process.exitCode = status ?? 1;
