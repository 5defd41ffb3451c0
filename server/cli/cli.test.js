import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';
import { inspectData } from '../testing/contents.js';
import { throwawayData } from '../testing/dataFolders.js';
import { runCli, startServerProcess } from '../testing/serverProcess.js';

const SERVE = { args: ['serve'] };
let data;

beforeEach(async () => (data = await throwawayData()));
afterEach(() => data.discard());

async function assertOneLine(args, env, pattern) {
    const { code, output } = await runCli(args, { ...data.env, ...env });
    assert.equal(code, 1);
    assert.match(output, /^(Opening the database…\n)?city-plans: [^\n]+\n$/);
    assert.match(output, pattern);
}

test('every command has --help', async () => {
    for (const command of ['demo', 'serve', 'import-places', 'add-operator', 'backup', 'restore']) {
        const { code, output } = await runCli([command, '--help'], data.env);
        assert.equal(code, 0);
        assert.match(output, new RegExp(`^Usage: city-plans ${command}`));
    }
});

test('a bad setting gets one clear line', async () => {
    await assertOneLine(['serve'], { PORT: 'eighty' }, /PORT must be a whole number/);
    await assertOneLine(['serve'], { DATABASE_URL: 'mysql://x' }, /DATABASE_URL must start with postgres/);
    await assertOneLine(['serve'], { ADAPTERS: 'missing.js' }, /ADAPTERS can't be loaded/);
});

test('a .env file is read whole, however an editor saved it', async () => {
    const text = '\ufeffLOG_LEVEL=info\r\n  \r\nTRUST_PROXY=maybe\r\n';
    for (const encoding of ['utf8', 'utf16le']) {
        fs.writeFileSync(path.join(data.env.DATA_DIR, '.env'), text, encoding);
        await assertOneLine(['serve'], {}, /TRUST_PROXY must be one of/);
    }
});

test('a data folder that is in use, or holds no data, gets one clear line', async () => {
    const locked = await throwawayData({ embedded: true });
    const env = { ...locked.env, DATABASE_URL: '' };
    await inspectData(env, () => assertOneLine(['serve'], env, /is in use by another city-plans process/));
    const elsewhere = { ...env, DATA_DIR: path.join(env.DATA_DIR, 'database') };
    await assertOneLine(['add-operator', 'ana@example.com'], elsewhere, /holds no data/);
    await locked.discard();
});

test('the demo stays on loopback, keeps its data across a restart, and will not share it with serve', async () => {
    let server = await startServerProcess({ ...data.env, HOST: '0.0.0.0' });
    assert.match(server.output(), /ignores HOST and listens on 127\.0\.0\.1/);
    await assertOneLine(['demo'], { PORT: new URL(server.url).port }, /Port \d+ is in use/);
    const ana = await server.signUp('Ana');
    assert.equal(await server.stop(), 0);

    await assertOneLine(['serve'], {}, /belongs to "demo"/);
    await assertOneLine(['add-operator', 'nobody@example.com'], {}, /No account has the e-mail/);
    assert.equal((await runCli(['add-operator', ana.email.toUpperCase()], data.env)).code, 0);

    server = await startServerProcess(data.env);
    assert.equal((await server.as(ana).get('/me')).isOperator, true);
    await server.stop();
});

test('serve has no stand-ins until .env names an adapter module, and keeps its data from the demo', async () => {
    const offered = async (server) => {
        const { demo, phoneSignIn, payments, demoAccounts } = await server.guest.get('/config');
        await server.stop();
        return { demo, phoneSignIn, payments, demoAccounts };
    };
    const plain = { demo: false, phoneSignIn: false, payments: 'off', demoAccounts: [] };
    assert.deepEqual(await offered(await startServerProcess(data.env, SERVE)), plain);
    await assertOneLine(['demo'], {}, /belongs to "serve"/);

    fs.writeFileSync(path.join(data.env.DATA_DIR, 'ours.mjs'), 'export async function sendCode() {}');
    fs.writeFileSync(path.join(data.env.DATA_DIR, '.env'), 'ADAPTERS=ours.mjs\n');
    assert.deepEqual(await offered(await startServerProcess(data.env, SERVE)), { ...plain, phoneSignIn: true });
});
