import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useTestServer } from '../../testing/testServer.js';

const server = useTestServer();

async function openPlace() {
    const [owner, ana] = [await server.signUp('Olga'), await server.signUp('Ana')];
    const venue = await server.openVenue(owner);
    const url = `/venues/${venue.id}/comments`;
    const say = (person, text, headers) => person.post('/comments', { venueId: venue.id, text }, headers);
    const seenBy = async (person) => (await person.get(url)).items.map(({ text }) => text);
    return { owner, ana, url, say, seenBy };
}

test("comments are paged newest first, and the venue's own are marked", async () => {
    const { owner, ana, url, say } = await openPlace();
    await say(ana, '  Is the <b>terrace</b> open?  ');
    server.clock.advance(1000);
    await say(owner, 'From March.');

    const first = await server.guest.get(url, { limit: 1 });
    const second = await server.guest.get(url, { limit: 1, cursor: first.nextCursor });
    const shown = [...first.items, ...second.items].map(({ author, byVenue, text }) => [
        author.displayName,
        byVenue,
        text,
    ]);
    assert.deepEqual(shown, [
        ['Olga', true, 'From March.'],
        ['Ana', false, 'Is the <b>terrace</b> open?'],
    ]);
    assert.equal(second.nextCursor, null);
});

test('a comment has 1 to 500 characters, and a retry posts it once', async () => {
    const { ana, say, seenBy } = await openPlace();
    for (const text of [' ', 'a'.repeat(501)]) await assert.rejects(say(ana, text), { code: 'invalid_input' });
    const headers = { 'Idempotency-Key': 'one-comment' };
    assert.deepEqual(await say(ana, 'a'.repeat(500), headers), await say(ana, 'a'.repeat(500), headers));
    assert.equal((await seenBy(ana)).length, 1);
});

test('a person posts five a minute, across places, at once, and whatever they delete', async () => {
    const { owner, ana, say } = await openPlace();
    const elsewhere = await openPlace();
    const results = await Promise.allSettled(Array.from({ length: 8 }, () => say(ana, 'Hello')));
    assert.deepEqual(results.map(({ reason }) => reason?.status).filter(Boolean), [429, 429, 429]);

    await ana.delete(`/comments/${results.find(({ value }) => value).value.id}`);
    server.clock.advance(59_000);
    await assert.rejects(elsewhere.say(ana, 'Hello'), { code: 'rate_limited' });
    await say(owner, 'Others are not held up');
    server.clock.advance(1000);
    await say(ana, 'Hello again');
});

test('the owner hides and unhides, and only the author deletes', async () => {
    const { owner, ana, say, seenBy } = await openPlace();
    const path = `/comments/${(await say(ana, 'Spam')).id}`;

    assert.equal((await owner.patch(path, { hidden: true })).hidden, true);
    const people = [server.guest, await server.signUp('Ben'), ana, owner];
    assert.deepEqual(await Promise.all(people.map(seenBy)), [[], [], ['Spam'], ['Spam']]);
    await assert.rejects(ana.patch(path, { hidden: false }), { status: 403 });
    await owner.patch(path, { hidden: false });
    assert.deepEqual(await seenBy(server.guest), ['Spam']);

    await assert.rejects(owner.delete(path), { status: 403 });
    await ana.delete(path);
    assert.deepEqual(await seenBy(owner), []);
});

test("a block parts two people's comments, but never keeps one from the owner", async () => {
    const { owner, ana, say, seenBy } = await openPlace();
    const ben = await server.signUp('Ben');
    await say(ana, 'From Ana');
    server.clock.advance(1000);
    await say(ben, 'From Ben');
    for (const { id } of [ben, owner]) await ana.post('/blocks', { userId: id });

    assert.deepEqual(await seenBy(ana), ['From Ana']);
    assert.deepEqual(await seenBy(ben), ['From Ben']);
    assert.deepEqual(await seenBy(owner), ['From Ben', 'From Ana']);
});
