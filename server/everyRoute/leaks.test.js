import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadRoutes } from '../features/index.js';
import { useRehearsal } from '../testing/rehearsal.js';
import { nameOf, sampleInput, sampleRows, toRequest } from '../testing/sampleRequests.js';

// These show who somebody is, which is public. What they must not show is where that person is going.
const ABOUT_PEOPLE = ['GET /users', 'GET /users/:id', 'GET /users/:id/plans', 'GET /follows', 'POST /follows'];

const routes = await loadRoutes();
let rows, zelda, strangers, friend, secrets;

const stage = useRehearsal(async (server) => {
    rows = await sampleRows(server, await server.signIn('owner'));
    const { token } = await server.guest.post('/auth/signup', { phone: '+34612345678' }).then(() =>
        server.guest.post('/auth/verify-code', {
            phone: '+34612345678',
            code: '000000',
            displayName: 'Zelda Hidden',
        }),
    );
    const me = await server.guest.request({ url: '/me', headers: { authorization: `Bearer ${token}` } });
    zelda = await server.clientOf(me.json().id);
    await zelda.patch('/me', { isPrivate: true });

    const { date } = sampleInput(
        routes.find((route) => nameOf(route) === 'POST /going'),
        rows,
        server.clock.now(),
    ).body;
    await zelda.post('/going', { targetId: rows.venues.id, date });
    await zelda.post('/going', { targetId: rows.posts.id });
    const { id: ticketId } = await zelda.post('/tickets/checkout', { ticketTypeId: rows.ticketTypes.id, qty: 1 });
    rows = { ...rows, users: zelda, tickets: await zelda.post('/payments/intent', { ticketId }) };

    const [pending, rival] = [await server.signUp(), await server.signUp()];
    friend = await server.signUp();
    await server.openVenue(rival);
    for (const follower of [pending, friend]) await follower.post('/follows', { followeeId: zelda.id });
    await zelda.post(`/follows/${friend.id}/approve`);
    strangers = {
        guest: server.guest,
        member: await server.signUp(),
        pending,
        rival,
        door: await server.signIn('door'),
    };

    const users = await server.db.selectFrom('users').select(['email', 'phone', 'passwordHash']).execute();
    const tickets = await server.db.selectFrom('tickets').select('qrToken').execute();
    secrets = [...users, ...tickets].flatMap(Object.values).filter(Boolean);
});

/** What `person` is told by every route, asked once about the place and once about the event. */
async function repliesTo(person) {
    const replies = [];
    for (const route of routes.filter(({ url }) => url !== '/config')) {
        for (const targetId of [rows.venues.id, rows.posts.id]) {
            const input = sampleInput(route, rows, stage.clock.now());
            const query = { ...input.query, targetId, limit: 100, ...(route.url === '/users' && { q: 'zelda' }) };
            if (targetId === rows.posts.id) delete query.date;
            const { body } = await stage.attempt(person, toRequest(route, { ...input, query }));
            replies.push({ name: nameOf(route), body });
        }
    }
    return replies;
}

function showsHerPlans({ name, body }) {
    const clues = ABOUT_PEOPLE.includes(name) ? [rows.venues.id, rows.posts.id] : [zelda.id, 'Zelda'];
    return clues.some((clue) => body.includes(clue));
}

test("no reply to a stranger holds a private person's plan, or anybody else's e-mail, phone or QR token", async () => {
    const leaks = [];
    for (const [role, person] of Object.entries(strangers)) {
        for (const reply of await repliesTo(person)) {
            const secret = secrets.find((text) => text !== person.email && reply.body.includes(`"${text}"`));
            if (secret || showsHerPlans(reply)) leaks.push(`${reply.name} to ${role}: ${secret ?? 'her plans'}`);
        }
    }
    assert.deepEqual(leaks, []);
});

test('the same search does find her plans in the replies to an approved follower', async () => {
    const showing = (await repliesTo(friend)).filter(showsHerPlans).map((reply) => reply.name);
    for (const name of ['GET /going', 'GET /users/:id', 'GET /plans', 'GET /feed'])
        assert.ok(showing.includes(name), name);
});
