import { randomInt } from 'node:crypto';
import { PHONE_ADVICE } from '@city-plans/rules/accounts/schemas.js';
import { HOUR_MS, MINUTE_MS } from '@city-plans/rules/constants.js';
import { foldText } from '@city-plans/rules/search/fold.js';
import { hash, verify } from '@node-rs/argon2';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { refundAllowance, spendAllowance } from '../../db/allowances.js';
import { inTransaction, onViolation } from '../../db/sql.js';
import { conflict, invalid, Refusal } from '../../errors.js';
import { personSearchName } from '../people/person.js';
import { allowCode, issueCode, redeemCode, wrongCode } from './codes.js';
import { readMe } from './profile.js';
import { endAllSessions, startSession } from './sessions.js';

const message = 'Too many attempts. Wait a few minutes and try again.';
const FAILURES_FROM_ONE_PLACE = { name: 'sign-in', limit: 10, windowMs: 15 * MINUTE_MS, message };
const FAILURES_ON_ONE_ACCOUNT = { name: 'sign-in account', limit: 100, windowMs: HOUR_MS, message };
const FAILURES_BY_ONE_ADDRESS = { name: 'sign-in address', limit: 100, windowMs: 15 * MINUTE_MS, message };
const SIGN_UPS_BY_ONE_ADDRESS = { name: 'sign-up address', limit: 200, windowMs: HOUR_MS, message };

const findUser = ({ db }, column, value) =>
    db.selectFrom('users').select(['id', 'passwordHash']).where(column, '=', value).executeTakeFirst();

async function signInAs(ctx, userId) {
    const user = await readMe(ctx, userId);
    if (user.suspendedAt) throw new Refusal(403, 'suspended', 'This account was suspended after a report.');
    return { token: await startSession(ctx, userId), user };
}

/** Adds the account with a handle made from its name, numbered if someone has that already. */
async function addUser({ db, now }, fields) {
    const stem = foldText(fields.displayName)
        .replace(/[^a-z0-9]/g, '')
        .slice(0, 20);
    for (let handle = stem.length >= 3 ? stem : `member${randomInt(1e6)}`; ;) {
        const user = await db
            .insertInto('users')
            .values({ ...fields, handle, searchName: personSearchName({ ...fields, handle }), createdAt: now })
            .onConflict((clash) => clash.column('handle').doNothing())
            .returning('id')
            .executeTakeFirst();
        if (user) return user.id;
        handle = `${stem || 'member'}${randomInt(100, 1e6)}`;
    }
}

function emailTaken() {
    const text = 'That email already has an account. Sign in instead.';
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

    const user = await findUser(ctx, 'email', email);
    // An unknown e-mail costs the same time as a wrong password.
    const matches = user?.passwordHash ? await verify(user.passwordHash, password) : !(await hash(password));
    if (!matches) throw new Refusal(401, 'wrong_credentials', 'That email and password do not match.');

    for (const count of counts) await refundAllowance(ctx, ...count);
    return signInAs(ctx, user.id);
}

/** One spelling for each number, so that spaces or a trunk zero make no second account. */
function canonicalPhone(typed) {
    const parsed = parsePhoneNumberFromString(typed);
    if (!parsed?.isPossible()) throw invalid('phone', PHONE_ADVICE);
    return parsed.number;
}

export async function sendSignInCode(ctx, { phone }, address) {
    const number = canonicalPhone(phone);
    await allowCode(ctx, number, address);
    await issueCode(ctx, number);
    return { codeSent: true };
}

/** A number that is new gets its account here, once it has proved itself. */
export async function signInByCode(ctx, { phone: typed, code, displayName = 'New member' }) {
    const phone = canonicalPhone(typed);
    await redeemCode(ctx, phone, code);
    const known = await findUser(ctx, 'phone', phone);
    if (known) return signInAs(ctx, known.id);
    return signInAs(
        ctx,
        await addUser(ctx, { phone, displayName }).catch(onViolation('users_phone_unique', wrongCode)),
    );
}

/** Answers alike whether or not the address has an account. */
export async function sendResetCode(ctx, { email }, address) {
    await allowCode(ctx, email, address);
    if (await findUser(ctx, 'email', email)) await issueCode(ctx, email);
    return { codeSent: true };
}

/** Also signs out every phone that knew the old password. */
export async function resetPassword(outerCtx, { email, code, password }) {
    await redeemCode(outerCtx, email, code);
    const passwordHash = await hash(password);
    return inTransaction(outerCtx, async (ctx) => {
        const user = await ctx.db
            .updateTable('users')
            .set({ passwordHash })
            .where('email', '=', email)
            .returning('id')
            .executeTakeFirst();
        if (!user) throw wrongCode();
        await endAllSessions(ctx, user.id);
        return signInAs(ctx, user.id);
    });
}
