import { isId } from '@city-plans/rules/fields.js';
import { beginOperation } from '../clock.js';
import { notFound, signInRequired } from '../errors.js';
import { bearerToken, findSession } from '../features/accounts/sessions.js';
import { anyone, enforceAccess } from './access.js';
import { remoteAddress } from './address.js';
import { answerOnce, idempotencyKeyOf } from './idempotency.js';
import { queryValidator, validate } from './validation.js';

const isIdName = (name) => name === 'id' || name.endsWith('Id');

function readInput(route, readQuery, request) {
    if (Object.entries(request.params).some(([name, value]) => isIdName(name) && !isId(value))) throw notFound('item');
    return {
        params: route.params ? validate(route.params, request.params) : request.params,
        query: readQuery?.(request.query),
        body: route.body && validate(route.body, request.body),
    };
}

/**
 * Serves one entry of a feature's routes.js:
 *   method, url, summary
 *   access               a rule from access.js
 *   impersonal           true when everyone gets the same reply, so that no session is looked up
 *   params, query, body  yup schemas. Path parameters named `id` or `…Id` are checked without one.
 *   upload               true when the body is multipart; the handler reads it from `request`
 *   returns              the reply's shape, or a content type for a file; with neither, the reply is 204.
 *                        A handler that gives a Buffer has written the JSON of that shape itself.
 *   idempotent           true to run the handler in one transaction, once per Idempotency-Key;
 *                        'byHandler' when the handler honours the key itself
 *   handler(ctx, {user, params, query, body, record, venue, address, request, reply})
 */
export function mountRoute(app, services, route) {
    const { method, url, access, returns } = route;
    if (!access) throw new Error(`${method} ${url} states no access rule`);
    const readQuery = route.query && queryValidator(route.query);

    // Before the body is read, so that a stranger cannot make us parse one.
    async function identify(request) {
        const token = !route.impersonal && bearerToken(request);
        request.user = token ? await findSession(beginOperation(services), token) : null;
        if (!request.user && access !== anyone) throw signInRequired();
    }

    async function handler(request, reply) {
        const ctx = beginOperation(services);
        const found = await enforceAccess(ctx, access, request);
        const input = {
            user: request.user,
            address: remoteAddress(request),
            request,
            reply,
            ...found,
            ...readInput(route, readQuery, request),
        };
        const key = route.idempotent === true && idempotencyKeyOf(request);
        const work = (workCtx) => route.handler(workCtx, input);
        const answer = await (key ? answerOnce(ctx, request, key, work) : work(ctx));
        if (!returns) return reply.code(204).send();
        if (typeof returns === 'string' && answer !== reply) reply.type(returns);
        else if (Buffer.isBuffer(answer)) reply.type('application/json; charset=utf-8');
        return answer;
    }

    const schema = typeof returns === 'object' ? { response: { 200: returns } } : {};
    app.route({ method, url, schema, config: { route }, onRequest: identify, handler });
}
