import { conflict } from '../../errors.js';
import { endAllSessions } from './sessions.js';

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

/** Signs the person out everywhere and keeps them out, and hides their profile. What they wrote and bought stays. */
export async function suspendAccount(ctx, userId) {
    const user = await ctx.db
        .updateTable('users')
        .set({ suspendedAt: ctx.now })
        .where('id', '=', userId)
        .returning('isOperator')
        .executeTakeFirst();
    if (user?.isOperator) throw conflict('is_operator', "An operator can't be suspended.");
    await endAllSessions(ctx, userId);
}

export const reinstateAccount = ({ db }, userId) =>
    db.updateTable('users').set({ suspendedAt: null }).where('id', '=', userId).execute();
