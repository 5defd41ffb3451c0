import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadRoutes } from '../features/index.js';
import { anyone, member } from '../http/access.js';
import { mountRoute } from '../http/mountRoute.js';
import { useRehearsal } from '../testing/rehearsal.js';
import { nameOf, sampleInput, sampleRows, toRequest } from '../testing/sampleRequests.js';

const routes = await loadRoutes();
let people, rows;

const stage = useRehearsal(async (server) => {
    const [owner, rival] = [await server.signIn('owner'), await server.signUp('Rival Owner')];
    await server.openVenue(rival);
    const imported = await server.openVenue(rival);
    await server.db
        .updateTable('venues')
        .set({ ownerId: null, osmId: 'node/1' })
        .where('id', '=', imported.id)
        .execute();
    await rival.post(`/venues/${imported.id}/claims`, { evidence: 'My name is on the licence.' });
    rows = await sampleRows(server, owner);

    const staff = await server.signUp('Door Person');
    for (const venue of (await owner.get('/me')).venues) {
        const { id } = await owner.post(`/venues/${venue.id}/staff`, { handle: staff.handle });
        await staff.post(`/staff/${id}/accept`);
    }
    people = {
        guest: server.guest,
        member: await server.signUp(),
        staff,
        rival,
        owner,
        operator: await server.signIn('operator'),
    };
});

function expectedOutcome({ who }, role) {
    if (who.includes('anyone')) return 'admitted';
    if (role === 'guest') return 401;
    return who.includes('member') || who.includes(role) ? 'admitted' : 403;
}

function outcomeOf(reply) {
    const code = [401, 403].includes(reply.statusCode) && reply.json().code;
    return ['sign_in_required', 'forbidden'].includes(code) ? reply.statusCode : 'admitted';
}

test('each route admits exactly the people that its rule names', async () => {
    const wrong = [];
    for (const route of routes) {
        const { table, column } = route.access;
        const callers = { ...people, ...(column && { author: await stage.clientOf(rows[table][column]) }) };
        const request = toRequest(route, sampleInput(route, rows, stage.clock.now()));
        for (const [role, person] of Object.entries(callers)) {
            const reply = await stage.attempt(person, request);
            const isAsStated = outcomeOf(reply) === expectedOutcome(route.access, role) && reply.statusCode < 500;
            if (!isAsStated && !narrowedInside(route, role))
                wrong.push(`${nameOf(route)} as ${role}: ${reply.statusCode} ${reply.body.slice(0, 90)}`);
        }
    }
    assert.deepEqual(wrong, []);
});

// Routes for any member that turn some away for a reason of their own.
function narrowedInside(route, role) {
    if (nameOf(route) === 'GET /reservations') return ['member', 'staff', 'rival', 'operator'].includes(role);
    return ['POST /reviews', 'PUT /reviews/:id/helpful'].includes(nameOf(route)) && ['owner', 'staff'].includes(role);
}

test('a route with no access rule cannot be served', () => {
    assert.throws(() => mountRoute(null, null, { method: 'GET', url: '/new' }), /states no access rule/);
});

test('a guest can write nothing but a sign-in and a view', () => {
    const open = routes.filter((route) => route.access === anyone && route.method !== 'GET').map(nameOf);
    assert.deepEqual(
        open.filter((name) => !name.startsWith('POST /auth/')),
        ['POST /interactions'],
    );
});

test("only these routes let any member act on somebody else's record", () => {
    const open = routes.filter((route) => route.access === member && route.url.includes(':id')).map(nameOf);
    assert.deepEqual(open.sort(), [
        'DELETE /reviews/:id/helpful',
        'POST /venues/:id/claims',
        'PUT /reviews/:id/helpful',
    ]);
});

test('the OpenAPI document describes every route', async () => {
    const { paths } = await stage.guest.get('/openapi.json');
    const isDescribed = ({ method, url }) => paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()]?.summary;
    assert.deepEqual(routes.filter((route) => !isDescribed(route)).map(nameOf), []);
});
