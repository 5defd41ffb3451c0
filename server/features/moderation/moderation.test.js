import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { addImportedPlace } from '../../testing/importedPlace.js';
import { useTestServer } from '../../testing/testServer.js';
import { makeOperator } from '../accounts/service.js';

const server = useTestServer();

async function scene(details) {
    const [operator, owner, author, reader] = await Promise.all(['Olga', 'Carmen', 'Ana', 'Ben'].map(server.signUp));
    await makeOperator(server.ctx(), operator.email);
    const listed = async (targetId, status) =>
        (await operator.get('/reports', { limit: 100, ...status })).items.filter((item) => item.targetId === targetId);

    async function report(targetType, targetId, reporter = reader) {
        await reporter.post('/reports', { targetType, targetId, reason: 'spam' });
        const [waiting] = await listed(targetId);
        return { ...waiting, decide: (decision) => operator.post(`/reports/${waiting.id}/${decision}`) };
    }
    return { operator, owner, author, reader, listed, report, venue: await server.openVenue(owner, details) };
}

test('upholding a report deletes the review, corrects the rating and settles the other reports', async () => {
    const { owner, author, venue, listed, report } = await scene();
    const review = await author.post('/reviews', { venueId: venue.id, stars: 1, text: 'Buy cheap watches' });
    await report('review', review.id);
    await report('review', review.id);
    const waiting = await report('review', review.id, owner);
    assert.equal((await listed(review.id)).length, 2);
    assert.deepEqual([waiting.target.title, waiting.target.text], ['Ana on Casa Prueba', 'Buy cheap watches']);

    await waiting.decide('uphold');

    assert.equal((await server.guest.get(`/venues/${venue.id}`)).ratingCount, 0);
    assert.deepEqual(await listed(review.id), []);
    assert.equal((await listed(review.id, { status: 'upheld' }))[0].target, null);
    await assert.rejects(waiting.decide('dismiss'), { code: 'report_settled' });
    await assert.rejects(waiting.decide('undo'), { code: 'target_deleted' });
});

test('a comment stays when its report is dismissed, and goes when one is upheld', async () => {
    const { author, venue, report } = await scene();
    const comment = await author.post('/comments', { venueId: venue.id, text: 'Buy cheap watches' });
    const shown = async () => (await server.guest.get(`/venues/${venue.id}/comments`)).items.length;

    await (await report('comment', comment.id)).decide('dismiss');
    assert.equal(await shown(), 1);
    await (await report('comment', comment.id)).decide('uphold');
    assert.equal(await shown(), 0);
});

test('a suspended person is kept out, and their profile hidden, until reinstated', async () => {
    const { author, reader, report } = await scene();
    const signIn = () => server.guest.post('/auth/signin', { email: author.email, password: author.password });
    const waiting = await report('user', author.id);

    await waiting.decide('uphold');
    await assert.rejects(author.get('/me'), { status: 401 });
    await assert.rejects(signIn(), { status: 403, code: 'suspended' });
    await assert.rejects(reader.get(`/users/${author.id}`), { status: 404 });
    assert.deepEqual(
        (await reader.get('/users', { q: author.handle })).items.filter(({ id }) => id === author.id),
        [],
    );
    await waiting.decide('undo');
    await signIn();
    await reader.get(`/users/${author.id}`);
});

test('an operator cannot be suspended', async () => {
    const { operator, listed, report } = await scene();
    await assert.rejects((await report('user', operator.id)).decide('uphold'), { code: 'is_operator' });
    assert.equal((await listed(operator.id)).length, 1);
});

test('only the operator can list a hidden place again', async () => {
    const { owner, venue, report } = await scene();
    const waiting = await report('venue', venue.id);

    await waiting.decide('uphold');
    await assert.rejects(server.guest.get(`/venues/${venue.id}`), { status: 404 });
    await assert.rejects(owner.patch(`/venues/${venue.id}`, { status: 'live' }), { code: 'venue_suspended' });
    await waiting.decide('undo');
    await server.guest.get(`/venues/${venue.id}`);
});

test('a report needs a real target that is not the reporter, and members cannot read reports', async () => {
    const { reader, venue, report } = await scene();
    await assert.rejects(report('review', randomUUID()), { status: 404 });
    await assert.rejects(report('user', venue.id), { status: 404 });
    await assert.rejects(report('user', reader.id), { status: 400 });
    await assert.rejects(reader.get('/reports'), { status: 403 });
});

test('an operator finds a venue and verifies it, and its owner is told once', async () => {
    const { operator, owner, venue } = await scene({ name: 'Salón Ñandú' });
    const find = async () => (await operator.get('/operator/venues', { q: 'nandu' })).items;
    const path = `/venues/${venue.id}/verification`;
    await assert.rejects(owner.put(path, { verified: true }), { status: 403 });

    await operator.put(path, { verified: true });
    await operator.put(path, { verified: true });
    const [found, ...others] = await find();
    assert.deepEqual([found.ownerContact, Boolean(found.verifiedAt), others], [owner.email, true, []]);
    assert.equal((await owner.get('/notices')).items.length, 1);

    await operator.put(path, { verified: false });
    assert.equal((await find())[0].verifiedAt, null);
});

describe('two operators at once', () => {
    /** Each of two operators posts to one of `paths`. Exactly one must get through; gives which. */
    async function race(paths, refusal) {
        const operators = await Promise.all(['Olga', 'Omar'].map(server.signUp));
        for (const { email } of operators) await makeOperator(server.ctx(), email);
        const outcomes = await Promise.allSettled(paths.map((path, index) => operators[index].post(path)));
        assert.deepEqual(
            outcomes.flatMap(({ reason }) => reason?.code ?? []),
            [refusal],
        );
        return outcomes.findIndex(({ status }) => status === 'fulfilled');
    }

    async function claimedPlace(...names) {
        const place = await addImportedPlace(server, { name: `Bodega ${randomUUID()}` });
        const claims = [];
        for (const claimant of await Promise.all(names.map(server.signUp))) {
            const { id } = await claimant.post(`/venues/${place.id}/claims`, {
                evidence: 'My name is on the licence.',
            });
            const titles = async () => (await claimant.get('/notices')).items.map(({ title }) => title);
            const outcome = async () => [(await claimant.get('/me')).role, ...(await titles())];
            claims.push({ path: `/claims/${id}`, outcome });
        }
        return claims;
    }

    const APPROVED = ['business', 'Claim approved'];
    const DECLINED = ['member', 'Claim declined'];

    for (const decisions of [
        ['uphold', 'dismiss'],
        ['dismiss', 'uphold'],
        ['uphold', 'uphold'],
    ]) {
        test(`${decisions.join(' and ')} reports of one review: one decision stands`, async () => {
            const { owner, author, venue, listed, report } = await scene();
            const review = await author.post('/reviews', { venueId: venue.id, stars: 1, text: 'Buy cheap watches' });
            await report('review', review.id);
            await report('review', review.id, owner);
            const paths = (await listed(review.id)).map(({ id }, index) => `/reports/${id}/${decisions[index]}`);

            const winner = decisions[await race(paths, 'report_settled')];
            assert.equal((await server.guest.get(`/venues/${venue.id}`)).ratingCount, winner === 'uphold' ? 0 : 1);
            assert.deepEqual(await listed(review.id), []);
        });
    }

    for (const decisions of [
        ['approve', 'decline'],
        ['decline', 'approve'],
        ['approve', 'approve'],
    ]) {
        test(`${decisions.join(' and ')} one claim: the claimant hears one answer`, async () => {
            const [{ path, outcome }] = await claimedPlace('Carmen');
            const winner =
                decisions[
                    await race(
                        decisions.map((decision) => `${path}/${decision}`),
                        'claim_decided',
                    )
                ];
            assert.deepEqual(await outcome(), winner === 'approve' ? APPROVED : DECLINED);
        });
    }

    test('approve rival claims: the place gets one owner', async () => {
        const claims = await claimedPlace('Carmen', 'Ramón');
        const winner = await race(
            claims.map(({ path }) => `${path}/approve`),
            'claim_decided',
        );
        assert.deepEqual([await claims[winner].outcome(), await claims[1 - winner].outcome()], [APPROVED, DECLINED]);
    });
});
