import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@city-plans/rules/constants.js';
import { later } from '../../clock.js';
import { batched } from '../../db/batched.js';
import { closeSockets } from '../realtime/service.js';

const LIFETIME_MS = 90 * DAY_MS;
const RENEW_WHEN_LEFT_MS = 83 * DAY_MS;

const lookUp = batched({ tokenHash: 'bytea' }, (db, { tokenHash }) =>
    db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .select(['users.id', 'displayName', 'handle', 'avatarUrl', 'city', 'isPrivate', 'isOperator'])
        .select(['sessions.id as sessionId', 'expiresAt as sessionExpiresAt'])
        .where('tokenHash', '=', tokenHash)
        .where('suspendedAt', 'is', null),
);

export const hashOf = (token) => createHash('sha256').update(token).digest();

export const bearerToken = (request) => /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Only the token's hash is stored, so a copy of the database signs nobody in. */
export async function startSession({ db, now }, userId) {
    const token = randomBytes(32).toString('base64url');
    await db
        .insertInto('sessions')
        .values({ tokenHash: hashOf(token), userId, expiresAt: later(now, LIFETIME_MS) })
        .execute();
    return token;
}

/** The person that a token signs in, or null. A session that is in use does not expire. */
export async function findSession({ db, now }, token) {
    const user = await lookUp(db, { tokenHash: hashOf(token) });
    if (!user || user.sessionExpiresAt <= now) return null;
    if (user.sessionExpiresAt < later(now, RENEW_WHEN_LEFT_MS)) {
        const expiresAt = later(now, LIFETIME_MS);
        await db.updateTable('sessions').set({ expiresAt }).where('id', '=', user.sessionId).execute();
    }
    return user;
}

export async function endSession(ctx, user) {
    await ctx.db.deleteFrom('sessions').where('id', '=', user.sessionId).execute();
    await closeSockets(ctx, user.id, user.sessionId);
}

export async function endAllSessions(ctx, userId) {
    await ctx.db.deleteFrom('sessions').where('userId', '=', userId).execute();
    await closeSockets(ctx, userId);
}
