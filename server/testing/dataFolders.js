import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { systemClock } from '../clock.js';
import { readConfig } from '../config.js';
import { openDatabase } from '../db/index.js';
import { seedDemo } from '../demo/seed.js';

const root = fileURLToPath(new URL('../..', import.meta.url));
const cache = path.join(root, 'node_modules/.cache/city-plans');

export const temporaryFolder = () => fs.mkdtempSync(path.join(os.tmpdir(), 'city-plans-'));
export const removeFolder = (folder) => fs.rmSync(folder, { recursive: true, force: true });

function fingerprint(folders) {
    const hash = createHash('sha1');
    for (const folder of folders) {
        const files = fs.readdirSync(path.join(root, folder), { recursive: true }).sort();
        for (const file of files.filter((name) => /(?<!\.test)\.(js|sql)$/.test(name))) {
            hash.update(fs.readFileSync(path.join(root, folder, file)));
        }
    }
    return hash.digest('hex');
}

async function prepare(env, demoCity) {
    const config = readConfig(env, 'demo');
    const database = await openDatabase(config);
    try {
        if (demoCity) await seedDemo({ config, database, clock: systemClock });
    } finally {
        await database.close();
    }
}

/** A data folder to copy, made once for the code as it stands. The demo city is dated, so its copy lasts an hour. */
export async function templateFolder(demoCity) {
    const kind = demoCity ? 'demo' : 'blank';
    const stamp = demoCity
        ? `${fingerprint(['server', 'rules'])}-${new Date().toISOString().slice(0, 13)}`
        : fingerprint(['server/migrations']);
    const template = path.join(cache, `${kind}-${stamp}`);
    if (fs.existsSync(template)) return template;

    const draft = path.join(cache, `draft-${randomUUID()}`);
    await prepare({ DATA_DIR: draft }, demoCity);
    await fs.promises.rename(draft, template).catch(() => removeFolder(draft));
    const older = fs.readdirSync(cache).filter((name) => name.startsWith(kind) && !name.includes(stamp.slice(0, 40)));
    for (const name of older) removeFolder(path.join(cache, name));
    return template;
}

async function administer(statement) {
    const client = new pg.Client(process.env.TEST_DATABASE_URL);
    await client.connect();
    await client.query(statement).finally(() => client.end());
}

/**
 * Settings for a throwaway database and media folder, and `discard` to remove them. The database is PostgreSQL when
 * TEST_DATABASE_URL names a server, unless `embedded` is asked for. One that is not `migrated` has no tables yet.
 */
export async function throwawayData({
    demoCity = false,
    embedded = !process.env.TEST_DATABASE_URL,
    migrated = true,
} = {}) {
    const DATA_DIR = temporaryFolder();
    if (embedded) {
        if (migrated) fs.cpSync(await templateFolder(demoCity), DATA_DIR, { recursive: true });
        return { env: { DATA_DIR }, discard: async () => removeFolder(DATA_DIR) };
    }

    const name = `test_${randomUUID().replaceAll('-', '')}`;
    await administer(`create database ${name}`);
    const env = {
        DATA_DIR,
        DATABASE_URL: Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href,
    };
    if (demoCity) await prepare(env, true);
    async function discard() {
        removeFolder(DATA_DIR);
        await administer(`drop database ${name} with (force)`);
    }
    return { env, discard };
}
