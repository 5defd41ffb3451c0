import { DAY_MS } from '@city-plans/rules/constants.js';
import { spendAllowance } from '../../db/allowances.js';
import { wholeList } from '../../db/paging.js';
import { inTransaction, onViolation } from '../../db/sql.js';
import { invalid } from '../../errors.js';
import { notify } from '../notices/service.js';
import { isNotBlocked } from '../privacy/rule.js';

const INVITATIONS = { name: 'invite staff', limit: 50, windowMs: DAY_MS, message: 'You can invite 50 people a day.' };

export async function listStaff({ db }, venue) {
    const staff = await db
        .selectFrom('staff')
        .innerJoin('users', 'users.id', 'staff.userId')
        .select(['staff.id', 'venueId', 'userId', 'status', 'role', 'displayName', 'handle', 'avatarUrl'])
        .where('venueId', '=', venue.id)
        .orderBy('displayName')
        .execute();
    return wholeList(staff.map((row) => ({ ...row, person: { ...row, id: row.userId } })));
}

export async function listInvitations({ db }, user) {
    const invitations = await db
        .selectFrom('staff')
        .innerJoin('venues', 'venues.id', 'staff.venueId')
        .select(['staff.id', 'venueId', 'venues.name as venueName'])
        .where('userId', '=', user.id)
        .where('staff.status', '=', 'invited')
        .orderBy('staff.createdAt')
        .execute();
    return wholeList(invitations);
}

/** By handle, which is public. An e-mail address would let anyone with a venue learn whose it is. */
export async function inviteStaff(outerCtx, venue, handle) {
    await spendAllowance(outerCtx, INVITATIONS, venue.ownerId);
    return inTransaction(outerCtx, async (ctx) => {
        const person = await ctx.db
            .selectFrom('users')
            .selectAll()
            .where('handle', '=', handle.replace(/^@/, '').toLowerCase())
            .where(isNotBlocked(venue.ownerId, 'users.id'))
            .executeTakeFirst();
        if (!person) throw invalid('handle', 'Nobody has that handle. It is under their name on their Profile.');
        if (person.id === venue.ownerId) throw invalid('handle', 'You can scan already: you own this venue.');

        const invitation = await ctx.db
            .insertInto('staff')
            .values({ venueId: venue.id, userId: person.id, status: 'invited', createdAt: ctx.now })
            .returningAll()
            .executeTakeFirst()
            .catch(onViolation('staff_once', () => invalid('handle', `${person.displayName} is on the list already.`)));
        const body = `${venue.name} invites you to scan tickets at the door.`;
        await notify(ctx, person.id, 'Door staff invitation', body, { screen: 'Profile' });
        return { ...invitation, person };
    });
}

export function acceptInvitation(outerCtx, user, invitation, venue) {
    return inTransaction(outerCtx, async (ctx) => {
        const { numUpdatedRows } = await ctx.db
            .updateTable('staff')
            .set({ status: 'active' })
            .where((where) => where.and({ id: invitation.id, status: 'invited' }))
            .executeTakeFirst();
        if (!numUpdatedRows) return;
        const body = `${user.displayName} can now scan tickets at ${venue.name}.`;
        await notify(ctx, venue.ownerId, 'Invitation accepted', body, {
            screen: 'Staff',
            params: { venueId: venue.id },
            about: user.id,
        });
    });
}

export function removeStaff(outerCtx, user, member, venue) {
    return inTransaction(outerCtx, async (ctx) => {
        await ctx.db.deleteFrom('staff').where('id', '=', member.id).execute();
        if (member.status !== 'active' || member.userId === user.id) return;
        const body = `You no longer scan tickets for ${venue.name}.`;
        await notify(ctx, member.userId, 'Door role ended', body, { screen: 'Profile' });
    });
}
