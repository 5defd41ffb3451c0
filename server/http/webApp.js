import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { notFound } from '../errors.js';

const root = fileURLToPath(new URL('../../app/dist', import.meta.url));
const HASHED_NAME = /[.-][0-9a-f]{32}\./;

/** Serves the app's web build: its files, and its one page at `/` and at every `/app/…` link. */
export async function registerWebApp(app) {
    await app.register(fastifyStatic, {
        root,
        wildcard: false,
        index: false,
        preCompressed: true,
        cacheControl: false,
        suppressWarning: true,
        globIgnore: ['**/*.br', '**/*.gz'],
        setHeaders(response, file) {
            response.setHeader(
                'cache-control',
                HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
            );
            response.setHeader('vary', 'accept-encoding');
        },
    });
    for (const url of ['/', '/app', '/app/*']) app.get(url, (_request, reply) => reply.sendFile('index.html'));
    app.setNotFoundHandler(() => {
        throw notFound('page');
    });
}
