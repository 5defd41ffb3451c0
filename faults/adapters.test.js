import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { inspectData } from '../server/testing/contents.js';
import { throwawayData } from '../server/testing/dataFolders.js';
import { payFor } from '../server/testing/events.js';
import { startServerProcess } from '../server/testing/serverProcess.js';
import { openSocket } from '../server/testing/testSocket.js';
import { eventually, openBusiness, openEvent, reserve } from './support.js';

const [HANGS, THROWS, SLOW] = [100, 200, 300];

// What each call does depends on the amount, or on the phone number's last digit.
const ADAPTERS = `
    import fs from 'node:fs';
    const never = () => new Promise(() => {});
    const note = (line) => fs.appendFileSync('calls.log', line + '\\n');
    export const notify = never;
    export async function sendCode(to, code) {
        note('code ' + code);
        if (to.endsWith('1')) return never();
        if (to.endsWith('2')) throw new Error('The gateway refused the message: ' + code);
    }
    export const payments = {
        async charge(amount) {
            note('charge ' + amount);
            if (amount === ${HANGS}) return never();
            if (amount === ${THROWS}) throw new Error('The processor is down');
            if (amount === ${SLOW}) await new Promise((resolve) => setTimeout(resolve, 1500));
            return { status: 'approved' };
        },
        status: async () => ({ status: 'unknown' }),
        refund: never,
    };`;

let data, server, business;
const secrets = [];
const calls = () => fs.readFileSync(path.join(data.env.DATA_DIR, 'calls.log'), 'utf8');
const start = () =>
    startServerProcess({ ...data.env, ADAPTERS: 'adapters.mjs', LOG_LEVEL: 'info' }, { args: ['serve'] });

before(async () => {
    data = await throwawayData();
    fs.writeFileSync(path.join(data.env.DATA_DIR, 'adapters.mjs'), ADAPTERS);
    const first = await start();
    const { owner, venue } = await openBusiness(first);
    await first.stop();
    await inspectData(data.env, (db) => db.updateTable('venues').set({ verifiedAt: new Date() }).execute());
    server = await start();
    business = { owner: server.as(owner), venue };
});
after(async () => {
    await server.stop('SIGKILL');
    await data.discard();
});

async function startPaying(priceMinor) {
    const event = await openEvent(business, { priceMinor });
    const buyer = await server.signUp();
    const hold = await event.hold(buyer);
    secrets.push(buyer.token, buyer.password);
    return { outcome: payFor(buyer, hold).catch((error) => error) };
}

test('adapters that hang or throw stall nothing else, and their callers get a clear answer', async () => {
    let isStillHanging = true;
    const askForCode = (phone) => server.guest.post('/auth/signup', { phone }).catch((error) => error);
    const hanging = [(await startPaying(HANGS)).outcome, askForCode('+34611111111')];
    Promise.race(hanging).then(() => (isStillHanging = false));
    await eventually(() => calls().includes(`charge ${HANGS}`));

    const socket = await openSocket(server.url, business.owner.token);
    const diner = await server.signUp();
    const { id } = await reserve(diner, business.venue, 2);
    await socket.next('notice');
    const ticket = await (await startPaying(1500)).outcome;
    assert.equal(ticket.status, 'valid');
    assert.ok(isStillHanging);

    const { url } = await diner.post(`/reservations/${id}/calendar-link`);
    await server.guest.get(url);
    secrets.push(ticket.qrToken, path.basename(url));

    const [unanswered, unsent] = await Promise.all(hanging);
    const [failed, refused] = [await (await startPaying(THROWS)).outcome, await askForCode('+34611111112')];
    for (const answer of [unanswered, unsent, failed, refused]) {
        assert.notEqual(answer.code, 'server_error');
        assert.notEqual(answer.status, 'valid');
    }
    assert.ok(unsent.message && refused.message);
});

test('the log holds no password, token or code', () => {
    const codes = [...calls().matchAll(/code (\d+)/g)].map(([, code]) => code);
    assert.match(server.output(), /request completed/);
    assert.deepEqual(
        [...secrets, ...codes].filter((secret) => new RegExp(`(?<![\\d.])${secret}(?!\\d)`).test(server.output())),
        [],
    );
});

test('SIGTERM lets a payment that is under way finish', async () => {
    const { outcome } = await startPaying(SLOW);
    await eventually(() => calls().includes(`charge ${SLOW}`));
    const exitCode = server.stop('SIGTERM');
    assert.equal((await outcome).status, 'valid');
    assert.equal(await exitCode, 0);
});
