import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { DAY_MS } from '@city-plans/rules/constants.js';
import { publishEvent } from '../../testing/events.js';
import { TEST_NOW, useTestServer } from '../../testing/testServer.js';
import { friendsGoing } from './service.js';

const server = useTestServer();
const TOMORROW = '2027-01-12';
let owner, ana, venue;

const go = (person, target, date = TOMORROW) => person.post('/going', { targetId: target.id, date });
const plansOf = async (person) =>
    (await person.get(`/users/${person.id}`)).plans.map(({ title, date }) => [title, date]);
const earned = async (person) => (await person.get('/me')).achievements.map(({ code }) => code).sort();
const openVenues = (count, details) =>
    Promise.all(Array.from({ length: count }, () => server.openVenue(owner, details)));

async function startAfresh() {
    server.clock.set(TEST_NOW);
    [owner, ana] = [await server.signUp('Owner'), await server.signUp('Ana')];
    venue = await server.openVenue(owner);
}

describe('saving', () => {
    beforeEach(startAfresh);

    test('places and posts are saved once, listed latest first, and can be removed', async () => {
        const event = await publishEvent(server, owner, venue);
        await Promise.all([1, 2, 3].map(() => ana.post('/saves', { targetType: 'venue', targetId: venue.id })));
        server.clock.advance(1000);
        await ana.post('/saves', { targetType: 'post', targetId: event.id });
        assert.deepEqual(
            (await ana.get('/saves')).items.map(({ kind, id }) => [kind, id]),
            [
                ['event', event.id],
                ['place', venue.id],
            ],
        );
        assert.equal((await owner.get(`/metrics/${event.id}`)).totals.saves, 1);

        await ana.delete(`/saves/${event.id}`);
        assert.deepEqual((await ana.get('/me/marks')).saved, [venue.id]);
        assert.equal((await owner.get(`/metrics/${event.id}`)).totals.saves, 0);
    });

    test('a draft, or an id of the other type, is not found', async () => {
        const draft = await publishEvent(server, owner, venue, { status: 'draft' });
        for (const { id } of [draft, venue]) {
            await assert.rejects(ana.post('/saves', { targetType: 'post', targetId: id }), { status: 404 });
        }
        await assert.rejects(go(ana, draft), { status: 404 });
    });
});

describe('going', () => {
    beforeEach(startAfresh);

    test('a place has a mark for each date, lists the person once, and each mark can be undone', async () => {
        await go(ana, venue, '2027-01-20');
        await Promise.all([go(ana, venue), go(ana, venue)]);
        const { items, count } = await server.guest.get('/going', { targetId: venue.id });
        assert.deepEqual([count, items.map(({ id, date }) => [id, date])], [1, [[ana.id, TOMORROW]]]);

        await ana.delete(`/going/${venue.id}`, { date: TOMORROW });
        assert.deepEqual(await plansOf(ana), [['Casa Prueba', '2027-01-20']]);
        await ana.delete(`/going/${venue.id}`);
        assert.deepEqual((await ana.get('/me/marks')).going, []);
    });

    test('a past or distant date is refused', async () => {
        for (const date of ['2027-01-10', '2028-02-01', '2999-12-31', '1900-01-01', '2027-02-30']) {
            await assert.rejects(go(ana, venue, date), { status: 400 }, date);
        }
    });

    test("a plan lasts through its night, by the venue's clock", async () => {
        await go(ana, venue, '2027-01-11');
        server.clock.set('2027-01-12T04:59:00Z');
        assert.equal((await plansOf(ana)).length, 1);
        server.clock.set('2027-01-12T05:00:00Z');
        assert.deepEqual(await plansOf(ana), []);
    });

    test('an event has one mark, on its own date, until it ends', async () => {
        const event = await publishEvent(server, owner, venue);
        await go(ana, event, '2027-03-01');
        await ana.post('/going', { targetId: event.id });
        assert.deepEqual(await plansOf(ana), [['Late Night Disco', '2027-01-13']]);

        server.clock.advance(3 * DAY_MS);
        assert.deepEqual(await plansOf(ana), []);
        await assert.rejects(go(owner, event), { code: 'ended' });
    });

    test('an offer takes only the days on which it runs', async () => {
        const times = { startsAt: '2027-01-14T11:00:00Z', endsAt: '2027-01-16T22:00:00Z' };
        const offer = await publishEvent(server, owner, venue, { kind: 'offer', ticketTypes: [], ...times });
        for (const date of ['2027-01-13', '2027-01-17']) await assert.rejects(go(ana, offer, date), { status: 400 });
        assert.equal((await ana.post('/going', { targetId: offer.id })).date, '2027-01-14');
    });

    test('booking and buying mark nothing', async () => {
        await ana.post('/reservations', { venueId: venue.id, date: TOMORROW, time: '21:00', partySize: 2 });
        await (await publishEvent(server, owner, venue)).buy(ana);
        assert.deepEqual(await plansOf(ana), []);
    });

    test('friends going counts each friend once, with three faces, and only what lies ahead', async () => {
        const friends = await Promise.all([1, 2, 3, 4].map((n) => server.signUp(`Friend ${n}`)));
        for (const friend of friends) {
            await ana.post('/follows', { followeeId: friend.id });
            await go(friend, venue);
        }
        await go(friends[0], venue, '2027-01-20');
        await go(owner, venue);
        const going = async () => (await friendsGoing(server.ctx(), ana.id, [venue.id])).get(venue.id);

        const { count, friends: faces } = await going();
        assert.deepEqual([count, faces.length], [4, 3]);
        assert.equal((await ana.get('/plans')).items.length, 5);
        server.clock.advance(3 * DAY_MS);
        assert.equal((await going()).count, 1);
    });
});

describe('achievements', () => {
    beforeEach(startAfresh);

    test('a first review earns one, with one notice, and deleting it takes nothing back', async () => {
        const review = { venueId: venue.id, stars: 5, text: 'Worth the journey.' };
        await ana.delete(`/reviews/${(await ana.post('/reviews', review)).id}`);
        assert.deepEqual(await earned(ana), ['first_review']);
        await ana.post('/reviews', review);
        assert.deepEqual(
            (await ana.get('/notices')).items.map(({ title }) => title),
            ['Achievement earned: First review'],
        );
    });

    test('toggling one mark counts once', async () => {
        const [club] = await openVenues(1, { category: 'nightlife' });
        for (let toggles = 0; toggles < 11; toggles++) {
            await ana.delete(`/going/${club.id}`);
            await go(ana, club);
        }
        assert.deepEqual(await earned(ana), []);
    });

    test('three nights out, also when they are marked at the same moment', async () => {
        const clubs = await openVenues(3, { category: 'nightlife' });
        await Promise.all(clubs.map((club) => go(ana, club)));
        assert.deepEqual(await earned(ana), ['night_owl']);
    });

    test('ten plans at one place are not five places', async () => {
        for (let day = 12; day < 21; day++) await go(ana, venue, `2027-01-${day}`);
        assert.deepEqual(await earned(ana), []);
        await go(ana, venue, '2027-01-21');
        assert.deepEqual(await earned(ana), ['ten_plans']);
    });

    test('five places, by going, reserving or buying', async () => {
        const others = await openVenues(4);
        for (const place of others.slice(1)) await go(ana, place);
        await (await publishEvent(server, owner, others[0])).buy(ana);
        assert.deepEqual(await earned(ana), []);
        await ana.post('/reservations', { venueId: venue.id, date: TOMORROW, time: '21:00', partySize: 2 });
        assert.deepEqual(await earned(ana), ['five_new_places']);
    });
});
