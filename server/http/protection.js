import { MINUTE_MS } from '@city-plans/rules/constants.js';
import cors from '@fastify/cors';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import helmet from 'helmet';
import { Refusal } from '../errors.js';
import { remoteAddress } from './address.js';

const WEB_APP_POLICY = {
    // The QR reader is WebAssembly; picked files and placeholders are blob: and data: addresses.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    mediaSrc: ["'self'", 'data:', 'blob:'],
    connectSrc: ["'self'", 'data:', 'blob:'],
    styleSrc: ["'self'", "'unsafe-inline'"],
    fontSrc: ["'self'", 'data:'],
    upgradeInsecureRequests: null,
};

/** Helmet's headers never vary here, so they are worked out once and not for each request. */
function securityHeaders() {
    const headers = {};
    const collector = { setHeader: (name, value) => (headers[name] = value), removeHeader() {} };
    const policies = {
        contentSecurityPolicy: { directives: WEB_APP_POLICY },
        crossOriginResourcePolicy: { policy: 'cross-origin' },
    };
    helmet(policies)({}, collector, () => {});
    return headers;
}

/** Browser security headers and the overall limit on one address's requests. */
export async function registerProtection(app, config) {
    const headers = securityHeaders();
    app.addHook('onRequest', (_request, reply, done) => {
        reply.headers(headers);
        done();
    });
    // Only Expo's dev server puts the web app on another origin than the API.
    if (config.lan) await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
    await app.register(rateLimit, {
        max: config.requestsPerMinute,
        timeWindow: MINUTE_MS,
        // A client that has already hung up has no address.
        keyGenerator: (request) => normalizeIP(request.ip ?? '', 64),
        allowList: (request) => remoteAddress(request) === null,
        errorResponseBuilder: () => new Refusal(429, 'rate_limited', 'Too many requests. Wait a minute and try again.'),
    });
}
