import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { loadRoutes } from '../features/index.js';
import { useRehearsal } from '../testing/rehearsal.js';
import { nameOf, sampleInput, sampleRows, toRequest } from '../testing/sampleRequests.js';

const SEED = Number(process.env.TEST_SEED ?? 2027);
const TRIES_PER_FIELD = Number(process.env.TEST_TRIES ?? 6);

const nested = (depth) => (depth === 0 ? 1 : { a: nested(depth - 1) });
const cursorOf = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

const ODD_VALUES = [
    ...[
        null,
        true,
        [],
        {},
        [[]],
        [null],
        [{}],
        { length: 2 },
        '',
        ' ',
        '%',
        '_',
        '\\',
        "'; --",
        '__proto__',
        'constructor',
    ],
    ...[0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, '1e999', 'NaN', '-Infinity', '0x10', '1,2,3,4', '180,90,-180,-90'],
    ...['2027-02-30', '0000-00-00', '9999-12-31', '1900-01-01', '2999-12-31', '24:00', '25:61', '2027-03-28T02:30'],
    ...['2027-02-30T10:00:00Z', '2999-12-31T23:59:59+14:00', '00000000-0000-0000-0000-000000000000'],
    ...[
        '\ud800',
        '😀'.repeat(30),
        '\u0301\u0301',
        'x'.repeat(5000),
        ...[null, 1, [], ['a'], ['a', 'b'], ['a', 'b', 'c'], {}].map(cursorOf),
    ],
];

const routes = await loadRoutes();
let rows, owner, operator;

const stage = useRehearsal(async (server) => {
    [owner, operator] = [await server.signIn('owner'), await server.signIn('operator')];
    rows = await sampleRows(server, owner);
});

function callerOf({ access }) {
    if (access.column) return stage.clientOf(rows[access.table][access.column]);
    return access.who.includes('operator') ? operator : owner;
}

/** Every field of a schema, as a path of keys, down through objects and the first item of lists. */
const pathsIn = (field, path) => [
    path,
    ...Object.entries(field.fields ?? {}).flatMap(([name, inner]) => pathsIn(inner, [...path, name])),
    ...(field.innerType?.type ? pathsIn(field.innerType, [...path, 0]) : []),
];

function withValue(holder, [key, ...rest], value) {
    const copy = typeof key === 'number' ? [...(Array.isArray(holder) ? holder : [])] : { ...holder };
    copy[key] = rest.length === 0 ? value : withValue(holder?.[key], rest, value);
    return copy;
}

const fieldsOf = (route, input) => [
    ...Object.keys(input.params).map((name) => ['params', name]),
    ...['query', 'body'].flatMap((part) => (route[part] ? pathsIn(route[part].describe(), [part]).slice(1) : [])),
];

function isClearRefusal(reply) {
    const { code, message } = reply.headers['content-type']?.includes('json') ? reply.json() : {};
    return reply.statusCode >= 400 && reply.statusCode < 500 && typeof code === 'string' && typeof message === 'string';
}

test('an odd value in any field of any route is taken or clearly refused, never a 500', async () => {
    const faults = [];
    let seed = SEED;
    for (const route of routes) {
        const input = sampleInput(route, rows, stage.clock.now());
        const caller = await callerOf(route);
        for (const path of fieldsOf(route, input)) {
            const choices = fc.shuffledSubarray(ODD_VALUES, {
                minLength: Math.min(TRIES_PER_FIELD, ODD_VALUES.length),
            });
            for (const value of fc.sample(choices, { seed: seed++, numRuns: 1 })[0].slice(0, TRIES_PER_FIELD)) {
                const reply = await stage.attempt(caller, toRequest(route, withValue(input, path, value)));
                if (reply.statusCode < 300 || isClearRefusal(reply)) continue;
                faults.push(
                    `${nameOf(route)} ${path.join('.')}=${JSON.stringify(value).slice(0, 40)}: ${reply.statusCode}`,
                );
            }
        }
    }
    assert.deepEqual(faults, []);
});

test('a body that is broken, deep, oversized or holds a NUL is refused on every route that takes one', async () => {
    const faults = [];
    for (const route of routes.filter(({ body, upload }) => body || upload)) {
        const input = sampleInput(route, rows, stage.clock.now());
        const caller = await callerOf(route);
        const extended = (extra) => JSON.stringify({ ...input.body, extra });
        const bodies = {
            broken: '{"a":',
            list: '[1]',
            poisoned: '{"__proto__":{"isOperator":true}}',
            deep: extended(nested(500)),
            nul: extended('a\0b'),
            wide: extended(Array(50_000).fill(0)),
            oversized: extended('x'.repeat(3_000_000)),
        };
        for (const [kind, payload] of Object.entries(bodies)) {
            const request = { ...toRequest(route, input), payload, headers: { 'content-type': 'application/json' } };
            const reply = await stage.attempt(caller, request);
            if (!isClearRefusal(reply)) faults.push(`${nameOf(route)} ${kind}: ${reply.statusCode}`);
        }
    }
    assert.deepEqual(faults, []);
});

test('an unknown or malformed address is refused like anything else', async () => {
    for (const url of ['/nowhere', '/venues/%zz', `/venues/${'a'.repeat(500)}`, '/media/..%2F..%2Fdatabase.lock']) {
        assert.ok(isClearRefusal(await stage.guest.request({ url })), url);
    }
});
