import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@city-plans/rules/constants.js';
import { drawPicture } from '../../demo/art/index.js';
import { enter } from '../../demo/apiClient.js';
import { useTestServer } from '../../testing/testServer.js';

const codes = new Map();
let isSenderDown = false;

async function sendCode(to, code) {
    if (isSenderDown) throw new Error('No route');
    codes.set(to, code);
}

const server = useTestServer({ mode: 'serve', adapters: { sendCode }, env: { LOG_LEVEL: 'silent' } });

let numbers = 0;
const WRONG = { status: 400, code: 'wrong_code' };
const other = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const verify = (body) => enter(server.app, '/auth/verify-code', body);

async function askForCode(phone = `+3461100${String(++numbers).padStart(4, '0')}`) {
    assert.deepEqual(await server.guest.post('/auth/signin', { phone }), { codeSent: true });
    return { phone, code: codes.get(phone) };
}

describe('phone sign-in', () => {
    test('one number is one account, however it is written', async () => {
        await server.guest.post('/auth/signup', { phone: '+44 (0) 7911 123-456' });
        const first = await verify({ phone: '+447911123456', code: codes.get('+447911123456'), displayName: 'Eva' });
        const again = await verify({ ...(await askForCode('+447911123456')), displayName: 'Somebody Else' });

        const me = await again.get('/me');
        assert.equal(me.id, (await first.get('/me')).id);
        assert.deepEqual([me.displayName, me.phone, me.email], ['Eva', '+447911123456', null]);
    });

    test('a code works once, even when it is sent twice at the same moment', async () => {
        const entry = await askForCode();
        const outcomes = await Promise.allSettled([verify(entry), verify(entry)]);
        assert.deepEqual(outcomes.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
    });

    test('a code lasts ten minutes', async () => {
        const [early, late] = [await askForCode(), await askForCode()];
        server.clock.advance(10 * MINUTE_MS - 1);
        await verify(early);
        server.clock.advance(1);
        await assert.rejects(verify(late), WRONG);
    });

    test('the fifth try counts and the sixth does not', async () => {
        const miss = async (entry, times) => {
            for (let n = 0; n < times; n++) await assert.rejects(verify({ ...entry, code: other(entry.code) }), WRONG);
            return entry;
        };
        await verify(await miss(await askForCode(), 4));
        await assert.rejects(verify(await miss(await askForCode(), 5)), WRONG);
    });

    test("the demo's code and another number's code are refused", async () => {
        const { code } = await askForCode();
        await assert.rejects(verify({ phone: '+34699999999', code }), WRONG);
        await assert.rejects(verify({ phone: '+34699999999', code: '000000' }), WRONG);
    });

    test('a number gets five codes an hour', async () => {
        const { phone } = await askForCode();
        for (let n = 0; n < 4; n++) await askForCode(phone);
        await assert.rejects(askForCode(phone), { status: 429 });
        server.clock.advance(HOUR_MS);
        await verify(await askForCode(phone));
    });

    test('what is not a number is refused beside its field', async () => {
        for (const phone of ['612345678', '+999 1234 5678', '+34 6123 4567 8901 23', 'call me']) {
            await assert.rejects(askForCode(phone), ({ status, fields }) => status === 400 && 'phone' in fields);
        }
    });

    test('a sender that fails is a clear refusal', async (context) => {
        isSenderDown = true;
        context.after(() => (isSenderDown = false));
        await assert.rejects(askForCode(), { code: 'code_not_sent' });
    });
});

describe('a forgotten password', () => {
    test('is replaced with a code, which ends the old sessions', async () => {
        const ana = await server.signUp('Ana');
        const { email } = await ana.get('/me');
        await server.guest.post('/auth/forgot-password', { email: email.toUpperCase() });
        const reset = { email, code: codes.get(email), password: 'a new password' };

        await assert.rejects(server.guest.post('/auth/reset-password', { ...reset, code: other(reset.code) }), WRONG);
        await (await enter(server.app, '/auth/reset-password', reset)).get('/me');

        await assert.rejects(ana.get('/me'), { status: 401 });
        await assert.rejects(server.guest.post('/auth/signin', { email, password: 'a long password' }), {
            status: 401,
        });
        await server.guest.post('/auth/signin', { email, password: reset.password });
        await assert.rejects(server.guest.post('/auth/reset-password', reset), WRONG);
    });

    test('sends nothing to an address with no account, and answers the same', async () => {
        const email = 'nobody@example.com';
        assert.deepEqual(await server.guest.post('/auth/forgot-password', { email }), { codeSent: true });
        assert.equal(codes.has(email), false);
    });
});

describe('the profile', () => {
    test('changes only the fields that were sent and may be changed', async () => {
        const ana = await server.signUp('Ana');
        await ana.patch('/me', { bio: ' Out most nights ', city: 'madrid' });
        const me = await ana.patch('/me', { isPrivate: true, isOperator: true, email: 'x@example.com' });

        assert.deepEqual([me.bio, me.city, me.isPrivate, me.isOperator], ['Out most nights', 'madrid', true, false]);
        assert.deepEqual(await ana.patch('/me', {}), me);
        assert.notEqual(me.email, 'x@example.com');
    });

    test('refuses values out of bounds', async () => {
        const ana = await server.signUp('Ana');
        const bad = [
            { displayName: 'A' },
            { displayName: null },
            { bio: 'x'.repeat(161) },
            { handle: 'a b c' },
            { city: 'oz' },
        ];
        for (const changes of bad) await assert.rejects(ana.patch('/me', changes), { status: 400 });
    });

    test('a handle is unique whatever its case', async () => {
        const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
        assert.equal((await ana.patch('/me', { handle: 'Night_Owl' })).handle, 'night_owl');
        await assert.rejects(ben.patch('/me', { handle: 'NIGHT_OWL' }), { code: 'handle_taken' });
    });

    test("an avatar is one's own upload, and can be removed", async () => {
        const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
        const photo = await ana.upload('/media', await drawPicture({ category: 'cafe', seed: 1 }), 'me.jpg');

        await assert.rejects(ben.patch('/me', { avatarId: photo.id }), { status: 400 });
        await ana.patch('/me', { avatarId: photo.id });
        assert.equal((await ana.patch('/me', { bio: 'Hi' })).avatarUrl, photo.thumbUrl);
        assert.equal((await ana.patch('/me', { avatarId: null })).avatarUrl, null);
    });
});

test('with no sender, phone sign-in and reset are off', async (context) => {
    server.adapters.sendCode = undefined;
    context.after(() => (server.adapters.sendCode = sendCode));
    const off = { status: 403, code: 'codes_off' };
    await assert.rejects(askForCode(), off);
    await assert.rejects(verify({ phone: '+34699999999', code: '000000' }), off);
    await assert.rejects(server.guest.post('/auth/forgot-password', { email: 'a@example.com' }), off);
});
