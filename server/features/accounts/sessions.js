import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@city-plans/rules/constants.js';
import { CompiledQuery } from 'kysely';
import { later } from '../../clock.js';
import { closeSockets } from '../realtime/service.js';

const LIFETIME_MS = 90 * DAY_MS;
const RENEW_WHEN_LEFT_MS = 83 * DAY_MS;

// Written out, because this runs before every signed-in request.
const FIND_SESSION = `
    select users.id, display_name, handle, avatar_url, city, is_private, is_operator,
        sessions.id as session_id, expires_at < $3 as renew
    from sessions join users on users.id = user_id
    where token_hash = $1 and expires_at > $2 and suspended_at is null`;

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
    const parameters = [hashOf(token), now, later(now, RENEW_WHEN_LEFT_MS)];
    const [user] = (await db.executeQuery(CompiledQuery.raw(FIND_SESSION, parameters))).rows;
    if (user?.renew) {
        const expiresAt = later(now, LIFETIME_MS);
        await db.updateTable('sessions').set({ expiresAt }).where('id', '=', user.sessionId).execute();
    }
    return user ?? null;
}

export async function endSession(ctx, user) {
    await ctx.db.deleteFrom('sessions').where('id', '=', user.sessionId).execute();
    await closeSockets(ctx, user.id, user.sessionId);
}

export async function endAllSessions(ctx, userId) {
    await ctx.db.deleteFrom('sessions').where('userId', '=', userId).execute();
    await closeSockets(ctx, userId);
}
