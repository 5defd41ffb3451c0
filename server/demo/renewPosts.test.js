import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@city-plans/rules/constants.js';
import { useTestServer } from '../testing/testServer.js';
import { renewPosts } from './renewPosts.js';

const server = useTestServer({ demoCity: true });

test('a demo that is started again months later has events to buy tickets for, each once', async () => {
    const comingUp = async () => (await server.guest.get('/events', { city: 'madrid', limit: 100 })).items;
    const atFirst = await comingUp();
    server.clock.advance(100 * DAY_MS);
    assert.deepEqual(await comingUp(), []);

    const restart = () => renewPosts({ ...server, database: { ...server, upkeep: [] } });
    await restart();
    await restart();
    const titles = (await comingUp()).map(({ title }) => title);
    assert.equal(new Set(titles).size, titles.length);
    assert.deepEqual(
        atFirst.filter(({ title }) => !titles.includes(title)),
        [],
    );

    const member = await server.signIn('member');
    const disco = (await comingUp()).find(({ title }) => title === 'Late Night Disco');
    const [{ id: ticketTypeId }] = (await member.get(`/posts/${disco.id}`)).ticketTypes;
    assert.equal((await member.post('/tickets/checkout', { ticketTypeId, qty: 2 })).status, 'pending_payment');
});
