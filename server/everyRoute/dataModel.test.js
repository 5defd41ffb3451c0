import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { publishEvent } from '../testing/events.js';
import { useTestServer } from '../testing/testServer.js';

const server = useTestServer();

const letters = (count) => 'a'.repeat(count);

describe("the specification's data model", () => {
    let ana, owner, venue, event;

    const review = (fields) => ana.post('/reviews', { venueId: venue.id, stars: 4, text: letters(10), ...fields });
    const comment = (text) => ana.post('/comments', { venueId: venue.id, text });
    const reserve = async (fields) =>
        (await server.signUp()).post('/reservations', {
            venueId: venue.id,
            date: '2027-01-12',
            time: '21:00',
            partySize: 2,
            ...fields,
        });

    before(async () => {
        [ana, owner] = [await server.signUp(), await server.signUp()];
        venue = await server.openVenue(owner);
        event = await publishEvent(server, owner, venue, { capacity: 100 });
    });

    test('replies carry its fields', async () => {
        const post = await ana.get(`/posts/${event.id}`);
        const records = {
            'id displayName handle avatarUrl bio isPrivate city role createdAt': await ana.get('/me'),
            'followerId followeeId status createdAt': await ana.post('/follows', { followeeId: owner.id }),
            'id ownerId name category area lat lng address hours menuUrl mediaIds ratingAvg ratingCount status':
                await ana.get(`/venues/${venue.id}`),
            'id venueId kind title body startsAt endsAt status': post,
            'id postId name priceMinor currency capacity sold': post.ticketTypes[0],
            'id ticketTypeId buyerId qty qrToken status paymentRef scannedAt': await event.buy(ana, 1),
            'id venueId userId date time partySize note status createdAt': await reserve(),
            'userId targetType targetId createdAt': await ana.post('/saves', { targetType: 'post', targetId: post.id }),
            'userId targetId date': await ana.post('/going', { targetId: post.id }),
            'id venueId userId stars text createdAt editedAt': await review(),
            'id venueId userId text createdAt hidden': await comment('Hello'),
            'venueId userId role': await owner.post(`/venues/${venue.id}/staff`, { handle: ana.handle }),
            'code earnedAt': (await ana.get('/me')).achievements[0],
            'day views saves goings taps': (await owner.get(`/metrics/${post.id}`, { days: 7 })).days[0],
        };
        for (const [fields, record] of Object.entries(records)) {
            assert.deepEqual(
                fields.split(' ').filter((field) => !(field in record)),
                [],
                fields,
            );
        }
    });

    const BOUNDS = [
        ["a person's name", 2, 40, (size) => ana.patch('/me', { displayName: letters(size) })],
        ['a bio', 0, 160, (size) => ana.patch('/me', { bio: letters(size) })],
        ["a venue's name", 2, 80, (size) => owner.patch(`/venues/${venue.id}`, { name: letters(size) })],
        ["a post's title", 1, 80, (size) => publishEvent(server, owner, venue, { title: letters(size) })],
        ['stars', 1, 5, (stars) => review({ stars })],
        ['a review', 10, 1000, (size) => review({ text: letters(size) })],
        ['a comment', 1, 500, (size) => comment(letters(size))],
        ['a party', 1, 20, (partySize) => reserve({ partySize })],
        ["a reservation's note", 0, 200, (size) => reserve({ note: letters(size) })],
        ['an order', 1, 10, (qty) => event.hold(ana, qty)],
    ];

    for (const [name, least, most, send] of BOUNDS) {
        test(`${name} runs from ${least} to ${most}`, async () => {
            for (const size of [least, most]) await send(size);
            for (const size of [least - 1, most + 1].filter((size) => size >= 0)) {
                await assert.rejects(send(size), { status: 400 });
            }
        });
    }
});
