import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@city-plans/rules/constants.js';
import { later } from '../../clock.js';
import { claimDue } from '../../jobs/outbox.js';
import { noticeTitles } from '../../testing/bookings.js';
import { publishEvent } from '../../testing/events.js';
import { useTestServer } from '../../testing/testServer.js';
import { tasks } from './jobs.js';

const server = useTestServer();

test('a buyer hears of a new time once, though the server dies just after telling them', async () => {
    const [owner, ana] = [await server.signUp(), await server.signUp()];
    const event = await publishEvent(server, owner, await server.openVenue(owner));
    await event.buy(ana, 1);
    await owner.patch(`/posts/${event.id}`, { startsAt: later(new Date(event.startsAt), HOUR_MS).toISOString() });

    // A worker that does the task and gets no further.
    const [{ id, payload }] = await claimDue(server.ctx(), 'newTime', 1, later(server.clock.now(), HOUR_MS));
    await tasks.newTime(server.ctx(), payload, id);
    server.clock.advance(HOUR_MS);
    await server.runJobs();
    assert.equal((await noticeTitles(ana)).filter((title) => title === 'New time').length, 1);
});
