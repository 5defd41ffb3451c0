import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { useTestServer } from '../../testing/testServer.js';
import { openSocket } from '../../testing/testSocket.js';

const server = useTestServer();
let ana, bea, venue;

const follow = (person, other) => person.post('/follows', { followeeId: other.id });
const idsIn = async (person, list) => (await person.get('/follows', { list })).items.map(({ id }) => id);

/** The routes through which the viewer can learn of Ana's one plan. */
async function routesShowingPlan(viewer) {
    const has = async (path, query, text) =>
        JSON.stringify(await viewer.get(path, query).catch(() => '')).includes(text);
    const found = {
        profile: await has(`/users/${ana.id}`, {}, venue.id),
        plans: await has(`/users/${ana.id}/plans`, {}, venue.id),
        going: await has('/going', { targetId: venue.id }, ana.id),
        friends: await has('/plans', {}, venue.id),
        feed: await has('/feed', { city: 'madrid', limit: 100 }, ana.id),
    };
    return Object.keys(found).filter((route) => found[route]);
}

const PUBLIC_ROUTES = ['profile', 'plans', 'going'];
const FOLLOWERS_ROUTES = [...PUBLIC_ROUTES, 'friends', 'feed'];

describe('follows and privacy', () => {
    beforeEach(async () => {
        [ana, bea] = [await server.signUp('Ana'), await server.signUp('Bea')];
        venue = await server.openVenue(await server.signUp('Owner'));
        await ana.post('/going', { targetId: venue.id, date: '2027-01-12' });
    });

    test('a public account is followed at once, and only once', async () => {
        assert.deepEqual(await routesShowingPlan(server.guest), PUBLIC_ROUTES);
        for (const { status } of await Promise.all([follow(bea, ana), follow(bea, ana)]))
            assert.equal(status, 'active');
        assert.deepEqual(await routesShowingPlan(bea), FOLLOWERS_ROUTES);
        assert.deepEqual([await idsIn(ana, 'followers'), await idsIn(bea, 'following')], [[bea.id], [ana.id]]);

        await bea.delete(`/follows/${ana.id}`);
        assert.equal((await ana.get('/me')).followerCount, 0);
        await assert.rejects(follow(ana, ana), { status: 400 });
        await assert.rejects(follow(ana, venue), { status: 404 });
    });

    test("a private person's plan reaches only approved followers, and others get a count", async () => {
        await ana.patch('/me', { isPrivate: true });
        assert.equal((await follow(bea, ana)).status, 'pending');
        await follow(ana, bea);
        for (const viewer of [server.guest, bea]) {
            assert.deepEqual(await routesShowingPlan(viewer), []);
            const { items, othersCount } = await viewer.get('/going', { targetId: venue.id });
            assert.deepEqual([items, othersCount], [[], 1]);
        }
        assert.deepEqual(await routesShowingPlan(ana), PUBLIC_ROUTES);

        await ana.post(`/follows/${bea.id}/approve`);
        assert.deepEqual(await routesShowingPlan(bea), FOLLOWERS_ROUTES);
        await ana.delete(`/followers/${bea.id}`);
        assert.deepEqual(await routesShowingPlan(bea), []);
    });

    test('a request arrives live, can be declined, and cannot be approved by its sender', async () => {
        await ana.patch('/me', { isPrivate: true });
        const socket = await openSocket(await server.listen(), ana.token);
        await follow(bea, ana);
        assert.equal((await socket.next('follow.requested')).data.followerId, bea.id);
        socket.close();

        for (const { id } of [ana, bea]) await assert.rejects(bea.post(`/follows/${id}/approve`), { status: 404 });
        assert.deepEqual(await idsIn(ana, 'requests'), [bea.id]);
        await ana.post(`/follows/${bea.id}/decline`);
        assert.equal((await bea.get(`/users/${ana.id}`)).followStatus, null);
    });

    test('going public approves every request, even one that is made at that moment', async () => {
        await ana.patch('/me', { isPrivate: true });
        await follow(bea, ana);
        assert.equal((await ana.get('/me')).followRequestCount, 1);

        const crowd = await Promise.all([1, 2, 3, 4, 5, 6].map((n) => server.signUp(`Fan ${n}`)));
        await Promise.all([...crowd.map((fan) => follow(fan, ana)), ana.patch('/me', { isPrivate: false })]);
        const { followerCount, followRequestCount } = await ana.get('/me');
        assert.deepEqual([followerCount, followRequestCount], [7, 0]);
    });

    test('a block ends follows both ways and hides each from the other, until it is lifted', async () => {
        await follow(bea, ana);
        await follow(ana, bea);
        const review = await ana.post('/reviews', { venueId: venue.id, stars: 4, text: 'A good evening out.' });
        await ana.post('/blocks', { userId: bea.id });

        assert.deepEqual([await idsIn(ana, 'followers'), await idsIn(ana, 'following')], [[], []]);
        assert.deepEqual(await routesShowingPlan(bea), []);
        assert.deepEqual((await bea.get(`/venues/${venue.id}`)).reviews.items, []);
        assert.ok(!(await bea.get('/users', { q: ana.handle })).items.some(({ id }) => id === ana.id));
        await assert.rejects(bea.get(`/users/${ana.id}`), { status: 404 });
        await assert.rejects(bea.put(`/reviews/${review.id}/helpful`), { status: 404 });
        await assert.rejects(follow(ana, bea), { status: 404 });
        await bea.delete(`/blocks/${ana.id}`);
        await assert.rejects(follow(bea, ana), { status: 404 });

        assert.equal((await ana.get(`/users/${bea.id}`)).isBlocked, true);
        assert.deepEqual(
            (await ana.get('/blocks')).items.map(({ id }) => id),
            [bea.id],
        );
        await ana.delete(`/blocks/${bea.id}`);
        assert.deepEqual(await routesShowingPlan(bea), PUBLIC_ROUTES);
    });

    test('a follow that races a block does not survive it', async () => {
        const crowd = await Promise.all([1, 2, 3, 4, 5, 6].map((n) => server.signUp(`Pest ${n}`)));
        await Promise.allSettled(
            crowd.flatMap((pest) => [follow(pest, ana), ana.post('/blocks', { userId: pest.id })]),
        );
        assert.deepEqual(await idsIn(ana, 'followers'), []);
    });

    test('people are found by the start of any word of their name or handle', async () => {
        const alvaro = await server.signUp('Álvaro Núñez');
        await alvaro.patch('/me', { handle: 'tapas_king' });
        const find = async (q) => (await bea.get('/users', { q })).items.map(({ id }) => id);
        for (const q of ['alv', 'NUNEZ álv', '@tapas_king', 'king']) assert.deepEqual(await find(q), [alvaro.id], q);
        for (const q of ['varo', '%%', '__']) assert.deepEqual(await find(q), [], q);
    });
});
