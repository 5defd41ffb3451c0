import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import { version } from '../version.js';
import { anyone } from './access.js';
import { anyObject, object, string } from './shapes.js';

const FAILURE = { ...object({ code: string, message: string, fields: anyObject }), description: 'A refusal' };
const FILE = { type: 'string', format: 'binary' };
const KEY_HEADER = { type: 'object', properties: { 'Idempotency-Key': { type: 'string', maxLength: 200 } } };

function describeSuccess(returns) {
    if (!returns) return { 204: { type: 'null', description: 'Done' } };
    if (typeof returns === 'string')
        return { 200: { description: 'A file', content: { [returns]: { schema: FILE } } } };
    return { 200: { ...returns, description: 'Done' } };
}

function describe(route) {
    return {
        summary: route.summary,
        description: `Access: ${route.access.who.join(' or ')}.`,
        tags: [route.feature],
        security: route.access === anyone ? [{}, { session: [] }] : [{ session: [] }],
        ...(route.params && { params: convertSchema(route.params) }),
        ...(route.query && { querystring: convertSchema(route.query) }),
        ...(route.body && { body: convertSchema(route.body) }),
        ...(route.upload && { consumes: ['multipart/form-data'], body: object({ file: FILE }) }),
        ...(route.idempotent && { headers: KEY_HEADER }),
        response: { ...describeSuccess(route.returns), '4XX': FAILURE },
    };
}

/** Adds `app.swagger()`, which builds the OpenAPI document from the same entries that serve the routes. */
export const registerOpenApi = (app) =>
    app.register(swagger, {
        openapi: {
            info: { title: 'City Plans', version },
            components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
        },
        transform: ({ url, route: { config } }) => ({
            url,
            schema: config?.route ? describe(config.route) : { hide: true },
        }),
    });
