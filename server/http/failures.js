import { notFound, Refusal } from '../errors.js';

const NETWORK_CODES = new Set(['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT', 'ENOTFOUND', 'EHOSTUNREACH']);
const FOREIGN_KEY_VIOLATION = '23503';

// SQLSTATE classes 08, 53 and 57 are a lost connection, exhausted resources and a shutdown.
const isDatabaseAway = ({ code, message }) =>
    NETWORK_CODES.has(code) ||
    /^(08|53|57)...$/.test(code) ||
    /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection)/.test(
        message,
    );

const CLIENT_FAULTS = {
    413: ['too_large', 'That request is too large.'],
    415: ['unsupported_type', 'Send JSON, or multipart form data for a file.'],
};

function asRefusal(error) {
    if (error instanceof Refusal) return error;
    if (error.statusCode >= 400 && error.statusCode < 500) {
        const [code, message] = CLIENT_FAULTS[error.statusCode] ?? ['bad_request', "The request can't be read."];
        return new Refusal(error.statusCode, code, message);
    }
    if (isDatabaseAway(error)) return new Refusal(503, 'unavailable', "We can't do that right now. Try again shortly.");
    // What the request points to was deleted while it ran.
    if (error.code === FOREIGN_KEY_VIOLATION) return notFound('item');
    // SQLSTATE class 22 is a value that its column cannot hold, as in a forged cursor.
    if (/^22...$/.test(error.code)) return new Refusal(400, 'invalid_input', 'A value is out of range.');
    return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again.');
}

export function sendFailure(error, request, reply) {
    const { status, code, message, details } = asRefusal(error);
    if (status >= 500) request.log.error({ err: error, route: request.routeOptions?.url }, 'A request failed');
    return reply
        .code(status)
        .type('application/json')
        .send({ code, message, ...details });
}

/** A database error's `detail` quotes the row, so logs take only these fields. */
export const describeError = ({ name, code, message, stack }) => ({ name, code, message, stack });
