import multipart from '@fastify/multipart';
import compileSerializer from 'fast-json-stringify';
import Fastify from 'fastify';
import { loadJobs, loadRoutes } from './features/index.js';
import { registerSockets } from './features/realtime/sockets.js';
import { describeError, sendFailure } from './http/failures.js';
import { mountRoute } from './http/mountRoute.js';
import { registerOpenApi } from './http/openapi.js';
import { registerProtection } from './http/protection.js';
import { registerWebApp } from './http/webApp.js';
import { createWorker } from './jobs/worker.js';

/** Compiling every reply's serialiser up front would add a second to each start. */
function compileOnFirstUse({ schema }) {
    let serialize;
    return (value) => (serialize ??= compileSerializer(schema))(value);
}

/** The route's pattern, not its URL, which can hold a position, a search or a calendar file's token. */
const describeRequest = ({ method, routeOptions }) => ({ method, route: routeOptions.url });

/** Many clients label every request as JSON, also those with no body. */
function acceptEmptyJson(app) {
    const parse = app.getDefaultJsonParser('error', 'error');
    app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
        body === '' ? done(null) : parse(request, body, done),
    );
}

/** Builds the HTTP app and its background worker. Nothing listens or runs until the caller says so. */
export async function buildApp({ config, database, clock, adapters }) {
    const app = Fastify({
        logger: { level: config.logLevel, serializers: { err: describeError, req: describeRequest } },
        trustProxy: config.trustProxy && ((_address, hop) => hop === 0),
        bodyLimit: 256 * 1024,
        requestTimeout: 10 * 60_000,
        frameworkErrors: sendFailure,
        return503OnClosing: false,
    });
    const services = { config, db: database.db, events: database.events, clock, adapters, log: app.log };

    app.decorateRequest('user', null);
    app.setErrorHandler(sendFailure);
    app.setSerializerCompiler(compileOnFirstUse);
    acceptEmptyJson(app);
    await registerProtection(app, config);
    await registerOpenApi(app);
    await app.register(multipart);
    await registerSockets(app, services);
    await registerWebApp(app);
    for (const route of await loadRoutes()) mountRoute(app, services, route);

    const { tasks, timers } = await loadJobs();
    const worker = createWorker(services, { tasks, timers: [...timers, ...database.upkeep] });
    app.addHook('onClose', () => worker.stop());
    return { app, worker, services };
}
