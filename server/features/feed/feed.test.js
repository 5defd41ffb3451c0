import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, test } from 'node:test';
import { CITIES, findCity } from '@city-plans/rules/cities/index.js';
import { CATEGORIES, DAY_MS } from '@city-plans/rules/constants.js';
import { distanceKm } from '@city-plans/rules/geo.js';
import fc from 'fast-check';
import { later } from '../../clock.js';
import { publishEvent } from '../../testing/events.js';
import { allPages, insertVenues } from '../../testing/listings.js';
import { useTestServer } from '../../testing/testServer.js';

const TOMORROW = '2027-01-12';
const server = useTestServer();
const friends = [];
let viewer;

const daysAgo = (days) => later(server.clock.now(), -days * DAY_MS);
const near = (city, kmNorth, kmEast = 0) => ({
    city,
    lat: findCity(city).lat + kmNorth / 111,
    lng: findCity(city).lng + kmEast / 80,
});
const insertAll = (table, rows) => rows.length > 0 && server.db.insertInto(table).values(rows).execute();
const view = (person, { id }) => person.post('/interactions', { targetId: id, kind: 'view' });

/** The spec's formula, with nothing clever. */
function plainScore({ venue, ageDays, friendsGoing }, origin, interactions) {
    const proximity = Math.max(0, 1 - distanceKm(origin, venue) / 20);
    const recent = interactions.filter((interaction) => interaction.ageDays <= 90);
    if (recent.length === 0) return 0.7 * proximity + 0.3 * Math.max(0, 1 - ageDays / 30);
    const affinity = recent.filter(({ category }) => category === venue.category).length / recent.length;
    return 0.5 * affinity + 0.3 * proximity + 0.2 * Math.min(1, friendsGoing / 5);
}

/** Stores a generated city, and gives the cards that its feed should hold. */
async function buildCity(city, places) {
    const venues = await insertVenues(
        server,
        places.map(({ north, east, category, status, ageDays }) => {
            return { ...near(city, north, east), category, status, createdAt: daysAgo(ageDays) };
        }),
    );
    const placeCards = places.map((place, index) => ({ ...place, id: venues[index].id, venue: venues[index] }));
    const postCards = placeCards.flatMap(({ posts, venue, ageDays }) =>
        posts.map((post) => ({ ...post, id: randomUUID(), venue, ageDays: (ageDays * post.age) / 10 })),
    );
    await insertAll(
        'posts',
        postCards.map(({ id, venue, status, ageDays }) => ({
            ...{ id, venueId: venue.id, kind: 'offer', title: 'Offer', searchTitle: 'offer' },
            ...{ publishedAt: daysAgo(ageDays), createdAt: daysAgo(ageDays) },
            ...(status === 'over' ? { status: 'published', endsAt: daysAgo(1) } : { status }),
        })),
    );
    const cards = [...placeCards, ...postCards];
    const goingTo = ({ id, venue, friendsGoing }) =>
        friends.slice(0, friendsGoing).map((friend) => ({
            ...{ userId: friend.id, targetId: id, venueId: venue.id, postId: id === venue.id ? null : id },
            ...{ date: TOMORROW, endsAt: daysAgo(-2), createdAt: daysAgo(0) },
        }));
    await insertAll('goings', cards.flatMap(goingTo));
    return cards.filter(({ status, venue }) => venue.status === 'live' && ['live', 'published'].includes(status));
}

describe('a member who follows six people', () => {
    before(async () => {
        viewer = await server.signUp();
        for (let count = 0; count < 6; count += 1) {
            friends.push(await server.signUp());
            await viewer.post('/follows', { followeeId: friends.at(-1).id });
        }
    });

    test('the indexed plans give the plain formula’s order, page after page', async () => {
        const mostly = (usual, rare) => fc.oneof({ weight: 5, arbitrary: usual }, { weight: 1, arbitrary: rare });
        const category = fc.constantFrom(...CATEGORIES);
        const km = mostly(
            fc.integer({ min: -2500, max: 2500 }).map((hundredths) => hundredths / 100),
            fc.constant(1),
        );
        const friendsGoing = mostly(fc.constant(0), fc.nat(6));
        const post = fc.record({
            status: fc.constantFrom('published', 'published', 'draft', 'ended', 'over'),
            age: fc.nat(10),
            friendsGoing,
        });
        const place = fc.record({
            ...{ north: km, east: km, category, friendsGoing, ageDays: fc.nat(45) },
            status: mostly(fc.constant('live'), fc.constantFrom('pending', 'hidden')),
            posts: mostly(fc.constant([]), fc.array(post, { maxLength: 3 })),
        });
        const history = fc.oneof(
            fc.constant([]),
            fc.array(fc.record({ category, ageDays: fc.nat(120) }), { maxLength: 12 }),
        );
        const cities = CITIES.filter(({ id }) => !['madrid', 'vienna', 'oslo'].includes(id)).values();

        const places = fc.array(place, { minLength: 1, maxLength: 90, size: 'max' });
        const property = fc.asyncProperty(
            places,
            history,
            km,
            fc.integer({ min: 2, max: 12 }),
            async (places, interactions, north, limit) => {
                const where = near(cities.next().value.id, north);
                const cards = await buildCity(where.city, places);
                await server.db.deleteFrom('interactions').execute();
                await insertAll(
                    'interactions',
                    interactions.map(({ category, ageDays }) => {
                        return { userId: viewer.id, targetId: viewer.id, kind: 'view', category, at: daysAgo(ageDays) };
                    }),
                );
                const scores = new Map(cards.map((card) => [card.id, plainScore(card, where, interactions)]));
                const expected = [...scores.values()].sort((a, b) => b - a);

                const items = await allPages(viewer, '/feed', { ...where, limit });
                assert.deepEqual(items.map(({ id }) => id).sort(), [...scores.keys()].sort());
                for (const [index, { id, score }] of items.entries()) {
                    assert.ok(Math.abs(scores.get(id) - expected[index]) < 1e-9, `card ${index} is out of order`);
                    assert.ok(Math.abs(scores.get(id) - score) < 1e-9);
                }
            },
        );
        await fc.assert(property, { seed: 5, numRuns: 50, endOnFailure: true });
    });

    test('paging neither repeats nor skips while the viewer opens cards and friends change their plans', async () => {
        const places = await insertVenues(
            server,
            Array.from({ length: 40 }, (_, index) => ({
                ...near('vienna', index / 4),
                category: CATEGORIES[index % 3],
            })),
        );
        const [fickle, late] = [await server.signUp(), await server.signUp()];
        for (const { id } of [fickle, late]) await viewer.post('/follows', { followeeId: id });
        await view(viewer, places[0]);
        await fickle.post('/going', { targetId: places[30].id, date: TOMORROW });

        const items = await allPages(viewer, '/feed', { city: 'vienna', limit: 6 }, async (shown) => {
            for (const place of [places[2], places[5]]) await view(viewer, place);
            if (shown.some(({ id }) => id === places[30].id)) await fickle.delete(`/going/${places[30].id}`);
            await late.post('/going', { targetId: places[39 - shown.length].id, date: TOMORROW });
        });
        assert.deepEqual(items.map(({ id }) => id).sort(), places.map(({ id }) => id).sort());
    });
});

test('views and friends move cards up, and each card says why it is there', async () => {
    const [owner, ana, friend, recluse] = await Promise.all(['Owner', 'Ana', 'Lucía', 'Marta'].map(server.signUp));
    const bar = await server.openVenue(owner, { name: 'Near Bar', category: 'bar', ...near('madrid', 0.5) });
    const cafe = await server.openVenue(owner, { name: 'Far Cafe', category: 'cafe', ...near('madrid', 5) });
    const club = await server.openVenue(owner, { name: 'Club', category: 'nightlife', ...near('madrid', 2) });
    server.clock.advance(1000);
    const disco = await publishEvent(server, owner, club);
    const feed = async (person) => (await person.get('/feed', { city: 'madrid' })).items;
    const reasons = async (person) => (await feed(person)).map(({ name, reason }) => `${name}: ${reason}`);

    assert.deepEqual(await reasons(server.guest), [
        'Near Bar: Near the centre',
        'Late Night Disco: Just announced',
        'Club: Near the centre',
        'Far Cafe: Recently added',
    ]);

    await recluse.patch('/me', { isPrivate: true });
    for (const { id } of [friend, recluse]) await ana.post('/follows', { followeeId: id });
    await friend.post('/going', { targetId: disco.id });
    await recluse.post('/going', { targetId: bar.id, date: TOMORROW });
    await view(ana, cafe);

    assert.deepEqual((await reasons(ana)).slice(0, 3), [
        'Far Cafe: You like cafes',
        'Late Night Disco: 1 friend going',
        'Near Bar: Near the centre',
    ]);
    const [, event, barCard] = await feed(ana);
    assert.deepEqual([event.kind, event.priceFromMinor, event.friendsGoing[0].displayName], ['event', 1500, 'Lucía']);
    assert.deepEqual(barCard.friendsGoing, [], 'a pending follow reveals nothing');
});

test('it needs a city or a position, and a cursor of its own', async () => {
    assert.deepEqual(await server.guest.get('/feed', { lat: 59.9, lng: 10.7 }), { items: [], nextCursor: null });
    for (const query of [{}, { lat: 40 }, { city: 'oslo', cursor: 'W10' }]) {
        await assert.rejects(server.guest.get('/feed', query), { code: 'invalid_input' });
    }
});
