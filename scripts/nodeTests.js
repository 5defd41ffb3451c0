import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { templateFolder } from '../server/testing/dataFolders.js';
import { root, runNode } from './run.js';

// Runs every *.test.js under the folders given. Node 20's runner takes no file patterns.
const { values, positionals: folders } = parseArgs({
    allowPositionals: true,
    options: { postgres: { type: 'boolean' }, concurrency: { type: 'string' } },
});

if (values.postgres && !process.env.TEST_DATABASE_URL) {
    console.error('Set TEST_DATABASE_URL to a PostgreSQL server on which the tests may create databases.');
    process.exit(1);
}

const files = folders.flatMap((folder) =>
    fs
        .readdirSync(path.join(root, folder), { recursive: true })
        .filter((file) => file.endsWith('.test.js'))
        .map((file) => path.join(folder, file)),
);

// Made here, so that test files running side by side do not each make their own.
if (!values.postgres) for (const demoCity of [false, true]) await templateFolder(demoCity);

const concurrency = values.concurrency ? [`--test-concurrency=${values.concurrency}`] : [];
runNode(['--test', '--test-reporter=spec', ...concurrency, ...files.sort()], {
    env: values.postgres ? {} : { TEST_DATABASE_URL: '' },
});
