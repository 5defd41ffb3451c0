import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { DAY_MS } from '@city-plans/rules/constants.js';
import { hireDoorStaff } from '../../testing/staff.js';
import { TEST_NOW, useTestServer } from '../../testing/testServer.js';

const server = useTestServer();
let owner, venue, offer;

beforeEach(async () => {
    server.clock.set(TEST_NOW);
    owner = await server.signUp();
    venue = await server.openVenue(owner);
    offer = await owner.post('/posts', {
        venueId: venue.id,
        kind: 'offer',
        title: 'Two for one',
        body: 'All week',
        status: 'published',
    });
});

const report = (person, kind, targetId = offer.id) => person.post('/interactions', { targetId, kind });
const metrics = (days) => owner.get(`/metrics/${offer.id}`, { days });

test('guests and members count, the owner and staff do not, and a refetch is no view', async () => {
    const [ana, door] = [await server.signUp(), await hireDoorStaff(server, owner, venue)];
    for (const person of [ana, ana, server.guest, owner, door]) await report(person, 'view');
    await report(server.guest, 'tap');
    await ana.get(`/posts/${offer.id}`);
    assert.deepEqual((await metrics(7)).totals, { views: 3, saves: 0, goings: 0, taps: 1 });
});

test("days are the venue's, empty ones are zero, and older ones drop out", async () => {
    server.clock.set('2027-01-11T22:59:00Z');
    await report(server.guest, 'view');
    server.clock.set('2027-01-11T23:01:00Z');
    await report(server.guest, 'view');

    const { days } = await metrics(7);
    assert.deepEqual([days[0].day, days[6].day], ['2027-01-06', '2027-01-12']);
    assert.deepEqual(
        days.map((day) => day.views),
        [0, 0, 0, 0, 0, 1, 1],
    );

    server.clock.advance(6 * DAY_MS);
    assert.deepEqual([(await metrics(7)).totals.views, (await metrics(30)).totals.views], [1, 2]);
    await assert.rejects(metrics(8), { status: 400 });
});

test('saving, unsaving and saving again is one save', async () => {
    const ana = await server.signUp();
    const target = { targetType: 'post', targetId: offer.id };
    await ana.post('/saves', target);
    await ana.delete(`/saves/${offer.id}`);
    await ana.post('/saves', target);
    await ana.post('/saves', target);
    assert.equal((await metrics(7)).totals.saves, 1);
});

test('a view of nothing is refused', () => assert.rejects(report(server.guest, 'view', randomUUID()), { status: 404 }));
