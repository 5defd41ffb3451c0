import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@city-plans/rules/constants.js';
import { enter } from '../../demo/apiClient.js';
import { useTestServer } from '../../testing/testServer.js';

const server = useTestServer();

const PASSWORD = 'a long password';
const WRONG = { status: 401, code: 'wrong_credentials' };
const signUp = (email) => enter(server.app, '/auth/signup', { displayName: 'Ana Ruiz', email, password: PASSWORD });
const signIn = (email, password = PASSWORD) => enter(server.app, '/auth/signin', { email, password });

test('one address is one account whatever its case, also when it signs up twice at once', async () => {
    const outcomes = await Promise.allSettled(['Ana@Example.com', 'ana@example.COM'].map(signUp));
    assert.deepEqual(
        outcomes.flatMap(({ reason }) => reason?.code ?? []),
        ['email_taken'],
    );
    assert.equal((await signIn(' ANA@EXAMPLE.COM ')).email, 'ana@example.com');
});

test('namesakes get handles of their own', async () => {
    const [one, other] = await Promise.all(['one@example.com', 'other@example.com'].map(signUp));
    assert.notEqual(one.handle, other.handle);
});

test('a wrong password and an unknown address get one answer, and ten failures pause sign-in', async () => {
    const { email } = await server.signUp();
    await assert.rejects(signIn('nobody@example.com'), WRONG);
    for (let tries = 0; tries < 10; tries++) await assert.rejects(signIn(email, 'not my password'), WRONG);
    await assert.rejects(signIn(email), { status: 429 });

    server.clock.advance(16 * MINUTE_MS);
    await signIn(email);
});

test('signing out ends one session only', async () => {
    const phone = await server.signUp();
    const tablet = await signIn(phone.email);
    await phone.post('/auth/signout');
    await assert.rejects(phone.get('/me'), { status: 401 });
    await tablet.get('/me');
});

test('a session ends after 90 days without use', async () => {
    const [regular, absent] = [await server.signUp(), await server.signUp()];
    for (const days of [60, 31]) {
        server.clock.advance(days * DAY_MS);
        await regular.get('/me');
    }
    await assert.rejects(absent.get('/me'), { status: 401 });
});
