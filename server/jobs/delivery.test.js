import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@city-plans/rules/constants.js';
import { inTransaction } from '../db/sql.js';
import { notify } from '../features/notices/service.js';
import { publish } from '../features/realtime/service.js';
import { useTestServer } from '../testing/testServer.js';
import { openSocket } from '../testing/testSocket.js';

const push = { isDown: false, sent: [] };
const server = useTestServer({
    adapters: {
        async notify(userId, title) {
            if (push.isDown) throw new Error('The push service is down');
            push.sent.push([userId, title]);
        },
    },
});
const pushesTo = (person) => push.sent.filter(([userId]) => userId === person.id).map(([, title]) => title);

test('a notice waits in the inbox, newest first, until it is read', async () => {
    const ana = await server.signUp();
    for (const title of ['One', 'Two', 'Three']) await notify(server.ctx(), ana.id, title, 'Body', { screen: 'Feed' });

    const first = await ana.get('/notices', { limit: 2 });
    const second = await ana.get('/notices', { limit: 2, cursor: first.nextCursor });
    assert.deepEqual(
        [...first.items, ...second.items].map((notice) => [notice.title, notice.readAt]),
        [
            ['Three', null],
            ['Two', null],
            ['One', null],
        ],
    );
    assert.equal(second.nextCursor, null);

    await ana.post('/notices/read');
    assert.ok((await ana.get('/notices')).items.every((notice) => notice.readAt));
});

test('a change that is rolled back tells nobody', async () => {
    const ana = await server.signUp();
    const failing = inTransaction(server.ctx(), async (ctx) => {
        await notify(ctx, ana.id, 'Never', 'Body');
        throw new Error('Rolled back');
    });
    await assert.rejects(failing, /Rolled back/);
    await server.runJobs();
    assert.deepEqual((await ana.get('/notices')).items, []);
    assert.deepEqual(pushesTo(ana), []);
});

test('a push that fails is tried again, and goes once', async () => {
    const ana = await server.signUp();
    push.isDown = true;
    await notify(server.ctx(), ana.id, 'Confirmed', 'Body');
    await server.runJobs();
    push.isDown = false;
    assert.deepEqual(pushesTo(ana), []);

    for (let round = 0; round < 2; round++) {
        server.clock.advance(MINUTE_MS);
        await server.runJobs();
    }
    assert.deepEqual(pushesTo(ana), ['Confirmed']);
});

test('a socket gets only its own events, and closes at sign-out', async () => {
    const url = await server.listen();
    const [ana, ben] = [await server.signUp(), await server.signUp()];
    const [anaSocket, benSocket] = [await openSocket(url, ana.token), await openSocket(url, ben.token)];

    await publish(server.ctx(), [ana.id], 'ticket.updated', { id: 'hers' });
    await publish(server.ctx(), [ben.id], 'ticket.updated', { id: 'his' });
    assert.deepEqual((await anaSocket.next('ticket.updated')).data, { id: 'hers' });
    assert.deepEqual((await benSocket.next('ticket.updated')).data, { id: 'his' });

    await ana.post('/auth/signout');
    assert.equal(await anaSocket.closed, 4401);
    assert.equal(await (await openSocket(url, ana.token)).closed, 4401);
    benSocket.close();
});
