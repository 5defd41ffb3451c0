import { randomInt } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@city-plans/rules/constants.js';
import { foldText } from '@city-plans/rules/search/fold.js';
import { hash, verify } from '@node-rs/argon2';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { refundAllowance, spendAllowance } from '../../db/allowances.js';
import { inTransaction, onViolation } from '../../db/sql.js';
import { conflict, Refusal } from '../../errors.js';
import { startSession } from './sessions.js';

const message = 'Too many attempts. Wait a few minutes and try again.';
const FAILURES_FROM_ONE_PLACE = { name: 'sign-in', limit: 10, windowMs: 15 * MINUTE_MS, message };
const FAILURES_ON_ONE_ACCOUNT = { name: 'sign-in account', limit: 100, windowMs: HOUR_MS, message };
const FAILURES_BY_ONE_ADDRESS = { name: 'sign-in address', limit: 100, windowMs: 15 * MINUTE_MS, message };
const SIGN_UPS_BY_ONE_ADDRESS = { name: 'sign-up address', limit: 200, windowMs: HOUR_MS, message };

export async function readMe({ db }, userId) {
    const me = await db
        .selectFrom('users')
        .selectAll()
        .select([
            jsonArrayFrom(sql`(
                select id, name, 'owner' as role from venues where owner_id = users.id
                union all
                select venues.id, name, role from staff join venues on venues.id = venue_id
                where user_id = users.id and staff.status = 'active'
                order by role, name)`).as('venues'),
        ])
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
    return { ...me, role: me.venues.some((venue) => venue.role === 'owner') ? 'business' : 'member' };
}

const signInAs = async (ctx, userId) => ({ token: await startSession(ctx, userId), user: await readMe(ctx, userId) });

/** Adds the account with a handle made from its name, numbered if someone has that already. */
async function addUser({ db, now }, fields) {
    const stem = foldText(fields.displayName)
        .replace(/[^a-z0-9]/g, '')
        .slice(0, 20);
    for (let handle = stem.length >= 3 ? stem : `member${randomInt(1e6)}`; ;) {
        const user = await db
            .insertInto('users')
            .values({ ...fields, handle, createdAt: now })
            .onConflict((clash) => clash.column('handle').doNothing())
            .returning('id')
            .executeTakeFirst();
        if (user) return user.id;
        handle = `${stem || 'member'}${randomInt(100, 1e6)}`;
    }
}

function emailTaken() {
    const text = 'That e-mail already has an account. Sign in instead.';
    return conflict('email_taken', text, { fields: { email: text } });
}

export async function signUpByEmail(outerCtx, { email, password, displayName }, address) {
    await spendAllowance(outerCtx, SIGN_UPS_BY_ONE_ADDRESS, address);
    const passwordHash = await hash(password);
    return inTransaction(outerCtx, async (ctx) =>
        signInAs(ctx, await addUser(ctx, { email, passwordHash, displayName })),
    ).catch(onViolation('users_email_unique', emailTaken));
}

export async function signInByEmail(ctx, { email, password }, address) {
    // The tight limit is for one address, so that a stranger cannot easily lock someone out.
    const counts = [
        [FAILURES_BY_ONE_ADDRESS, address],
        [FAILURES_FROM_ONE_PLACE, `${email} ${address}`],
        [FAILURES_ON_ONE_ACCOUNT, email],
    ];
    for (const count of counts) await spendAllowance(ctx, ...count);

    const user = await ctx.db
        .selectFrom('users')
        .select(['id', 'passwordHash'])
        .where('email', '=', email)
        .executeTakeFirst();
    // An unknown e-mail costs the same time as a wrong password.
    const matches = user?.passwordHash ? await verify(user.passwordHash, password) : !(await hash(password));
    if (!matches) throw new Refusal(401, 'wrong_credentials', 'That e-mail and password do not match.');

    for (const count of counts) await refundAllowance(ctx, ...count);
    return signInAs(ctx, user.id);
}

/** False if no account has that e-mail. */
export async function makeOperator({ db }, email) {
    const changed = await db
        .updateTable('users')
        .set({ isOperator: true })
        .where('email', '=', email)
        .returning('id')
        .execute();
    return changed.length > 0;
}
