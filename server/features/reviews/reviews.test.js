import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@city-plans/rules/constants.js';
import { REVIEW_SORTS } from '@city-plans/rules/reviews/schemas.js';
import fc from 'fast-check';
import sharp from 'sharp';
import { publishEvent } from '../../testing/events.js';
import { hireDoorStaff } from '../../testing/staff.js';
import { TEST_NOW, useTestServer } from '../../testing/testServer.js';

const server = useTestServer();
const TEXT = 'Worth crossing the city for.';
let owner, venue, people;

const write = (person, stars, more) => person.post('/reviews', { venueId: venue.id, stars, text: TEXT, ...more });
const list = (viewer, query) => viewer.get(`/venues/${venue.id}/reviews`, query);
const signUpMany = (count) => Promise.all(Array.from({ length: count }, (_, n) => server.signUp(`Person ${n}`)));

async function rating() {
    const { ratingAvg, ratingCount, reviews } = await server.guest.get(`/venues/${venue.id}`);
    return { ratingAvg, ratingCount, histogram: reviews.histogram };
}

async function uploadPhoto(person) {
    const picture = sharp({ create: { width: 40, height: 30, channels: 3, background: 'purple' } });
    return (await person.upload('/media', await picture.jpeg().toBuffer(), 'dish.jpg')).id;
}

describe('reviews', () => {
    beforeEach(async () => {
        server.clock.set(TEST_NOW);
        [owner, ...people] = await signUpMany(4);
        venue = await server.openVenue(owner);
    });

    test('a place with none has no average', async () => {
        assert.deepEqual(await rating(), { ratingAvg: null, ratingCount: 0, histogram: [0, 0, 0, 0, 0] });
    });

    test('scores 5 and 2, with the 2 edited to 4, are 4.5 from 2 at once and everywhere', async () => {
        const [ana, bea] = people;
        await write(ana, 5);
        const first = await write(bea, 2);
        const edited = await write(bea, 4);

        assert.equal(edited.id, first.id);
        assert.deepEqual([first.editedAt, Boolean(edited.editedAt)], [null, true]);
        assert.deepEqual(await rating(), { ratingAvg: 4.5, ratingCount: 2, histogram: [0, 0, 0, 1, 1] });
        for (const path of ['/venues', '/feed']) {
            const { items } = await ana.get(path, { city: 'madrid', limit: 100 });
            const card = items.find(({ id }) => id === venue.id);
            assert.deepEqual([card.ratingAvg, card.ratingCount], [4.5, 2], path);
        }
    });

    test('sending the same review again is not an edit, and deleting it takes its stars away', async () => {
        const [ana, bea] = people;
        await write(ana, 5);
        await write(bea, 1);
        const again = await write(bea, 1);
        assert.equal(again.editedAt, null);

        for (const other of [ana, owner]) await assert.rejects(other.delete(`/reviews/${again.id}`), { status: 403 });
        await bea.delete(`/reviews/${again.id}`);
        assert.deepEqual(await rating(), { ratingAvg: 5, ratingCount: 1, histogram: [0, 0, 0, 0, 1] });
    });

    test('the average and count are exact after writes that race', async () => {
        const crowd = await signUpMany(24);
        const posted = await Promise.all(crowd.map((person) => write(person, 1)));
        assert.equal((await rating()).ratingCount, 24);

        const newcomers = people.flatMap((person) => [write(person, 3), write(person, 3), write(person, 3)]);
        const changes = crowd.map((person, n) =>
            n % 3 ? write(person, 5) : person.delete(`/reviews/${posted[n].id}`),
        );
        await Promise.all([...newcomers, ...changes]);
        assert.deepEqual(await rating(), { ratingAvg: 89 / 19, ratingCount: 19, histogram: [0, 0, 3, 0, 16] });
    });

    test('stars and text must be within the limits, and the text stays as written', async () => {
        const [ana] = people;
        const wrongs = [
            { stars: 0 },
            { stars: 6 },
            { stars: 4.5 },
            { text: '  too short ' },
            { text: 'x'.repeat(1001) },
        ];
        for (const wrong of wrongs) {
            await assert.rejects(
                write(ana, 4, wrong),
                ({ status, fields }) => status === 400 && Object.keys(wrong)[0] in fields,
            );
        }
        const text = "<b>Good</b> & '100%' 🥘\nBack soon";
        assert.equal((await write(ana, 4, { text })).text, text);
    });

    test('the owner and staff cannot review their venue', async () => {
        const staff = await hireDoorStaff(server, owner, venue);
        for (const insider of [owner, staff])
            await assert.rejects(write(insider, 5), { status: 403, code: 'own_venue' });
        assert.equal((await rating()).ratingCount, 0);
    });

    test('every sort, filter and page size gives own, then followed, then the rest, each once', async () => {
        const [viewer, blocked] = people;
        const authors = [...(await signUpMany(11)), viewer, blocked];
        const rows = [];
        for (const [n, author] of authors.entries()) {
            // Some share an instant, so that ties are paged too.
            if (n % 3 === 0) server.clock.advance(MINUTE_MS);
            const review = await write(author, 1 + ((n * 3) % 5));
            const fans = authors.filter((fan) => fan !== author).slice(0, (n * 5) % 4);
            for (const fan of fans) await fan.put(`/reviews/${review.id}/helpful`);
            const isFollowed = n % 4 === 0 && author !== blocked;
            if (isFollowed) await viewer.post('/follows', { followeeId: author.id });
            rows.push({ ...review, helpfulCount: fans.length, tier: author === viewer ? 2 : Number(isFollowed) });
        }
        await viewer.post('/blocks', { userId: blocked.id });

        const ranks = {
            newest: () => 0,
            helpful: (r) => r.helpfulCount,
            highest: (r) => r.stars,
            lowest: (r) => -r.stars,
        };
        const choices = fc.record({
            isGuest: fc.boolean(),
            sort: fc.constantFrom(...REVIEW_SORTS),
            stars: fc.option(fc.integer({ min: 1, max: 5 }), { freq: 2 }),
            limit: fc.integer({ min: 1, max: 6 }),
        });
        const property = fc.asyncProperty(choices, async ({ isGuest, sort, stars, limit }) => {
            const key = (r) => [isGuest ? 0 : r.tier, 200 + ranks[sort](r), r.createdAt, r.id].join(' ');
            const expected = rows
                .filter((r) => (!stars || r.stars === stars) && (isGuest || r.userId !== blocked.id))
                .sort((a, b) => (key(a) < key(b) ? 1 : -1));
            const seen = [];
            let cursor;
            do {
                const query = { sort, limit, ...(stars && { stars }), ...(cursor && { cursor }) };
                const page = await list(isGuest ? server.guest : viewer, query);
                seen.push(...page.items);
                cursor = page.nextCursor;
            } while (cursor);
            assert.deepEqual(
                seen.map(({ id }) => id),
                expected.map(({ id }) => id),
            );
        });
        await fc.assert(property, { seed: 11, numRuns: 50 });

        const { reviews } = await viewer.get(`/venues/${venue.id}`);
        assert.deepEqual(
            [reviews.items.length, reviews.items[0].isMine, reviews.items[1].isFromFriend],
            [10, true, true],
        );
        await assert.rejects(list(viewer, { cursor: 'WzEsMiwzXQ' }), { status: 400 });
    });

    test('a visit is verified by a confirmed reservation that has passed, or a scanned ticket', async () => {
        const [diner, scanned, unscanned] = people;
        const booking = { venueId: venue.id, date: '2027-01-11', time: '21:00', partySize: 2 };
        await owner.post(`/reservations/${(await diner.post('/reservations', booking)).id}/accept`);
        await unscanned.post('/reservations', booking);
        const event = await publishEvent(server, owner, venue);
        const { qrToken } = await event.buy(scanned);
        await event.buy(unscanned);
        for (const person of people) assert.equal((await write(person, 4)).isVerified, false);

        server.clock.advance(2 * DAY_MS);
        await owner.post('/tickets/scan', { postId: event.id, qrToken, scanId: 'first-scan' });
        const verified = (await list(server.guest)).items.filter((review) => review.isVerified);
        assert.deepEqual(verified.map(({ userId }) => userId).sort(), [diner.id, scanned.id].sort());
    });

    test("up to three of the author's own photos, which an edit keeps unless it names others", async () => {
        const [ana, bea] = people;
        const mediaIds = await Promise.all([ana, ana, ana, ana].map(uploadPhoto));
        await assert.rejects(write(ana, 5, { mediaIds }), { status: 400 });
        await assert.rejects(write(bea, 5, { mediaIds: [mediaIds[0]] }), { status: 400 });
        assert.equal((await rating()).ratingCount, 0);

        const photoIds = ({ photos }) => photos.map(({ id }) => id);
        const posted = await write(ana, 5, { mediaIds: mediaIds.slice(1) });
        assert.deepEqual([photoIds(posted), posted.editedAt], [mediaIds.slice(1), null]);
        assert.deepEqual(photoIds(await write(ana, 4)), mediaIds.slice(1));
        assert.deepEqual(photoIds(await write(ana, 4, { mediaIds: [] })), []);
    });

    test('a helpful mark counts once, can be taken back, and is not for the author or the owner', async () => {
        const [ana, bea, cruz] = people;
        const path = `/reviews/${(await write(ana, 5)).id}/helpful`;
        await Promise.all([bea, bea, bea, cruz].map((person) => person.put(path)));
        for (const insider of [ana, owner]) await assert.rejects(insider.put(path), { status: 403 });
        const [seen] = (await list(bea)).items;
        assert.deepEqual([seen.helpfulCount, seen.isHelpful], [2, true]);

        await bea.delete(path);
        const after = await bea.delete(path);
        assert.deepEqual([after.helpfulCount, after.isHelpful], [1, false]);
    });

    test('the owner has one public reply, and it leaves the review as it was', async () => {
        const [ana, bea] = people;
        const review = await write(ana, 2);
        const other = await write(bea, 4);
        const path = `/reviews/${review.id}/reply`;
        await assert.rejects(bea.put(path, { text: 'Not mine to answer' }), { status: 403 });
        await owner.put(path, { text: 'Sorry.' });
        await owner.put(path, { text: 'We are sorry.', stars: 5 });
        await owner.post('/blocks', { userId: ana.id });

        const [shown] = (await list(server.guest, { stars: 2 })).items;
        assert.deepEqual([shown.text, shown.editedAt, shown.reply.text], [TEXT, null, 'We are sorry.']);
        assert.deepEqual(
            (await list(owner, { unanswered: true })).items.map(({ id }) => id),
            [other.id],
        );
        assert.equal((await ana.get('/notices')).items.filter(({ title }) => title.endsWith('replied')).length, 1);

        await owner.delete(path);
        assert.equal((await list(owner, { unanswered: true })).items.length, 2);
    });

    test('a deleted account leaves its review without a name, or takes it along, and its marks go', async () => {
        const [stays, goes, reader] = people;
        const kept = await write(stays, 5);
        await write(goes, 1);
        await goes.put(`/reviews/${kept.id}/helpful`);
        await stays.delete('/me');
        await goes.delete('/me', { deleteReviews: true });

        const { items } = await list(reader);
        assert.deepEqual(
            items.map(({ author, userId, helpfulCount }) => [author, userId, helpfulCount]),
            [[null, null, 0]],
        );
        assert.deepEqual(await rating(), { ratingAvg: 5, ratingCount: 1, histogram: [0, 0, 0, 0, 1] });
        assert.equal((await reader.put(`/reviews/${kept.id}/helpful`)).helpfulCount, 1);
    });
});
