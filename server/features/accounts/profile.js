import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { inTransaction, onViolation } from '../../db/sql.js';
import { conflict } from '../../errors.js';
import { approveAllRequests } from '../follows/service.js';
import { attachUploads } from '../media/service.js';
import { personSearchName } from '../people/person.js';
import { standingOf } from '../people/service.js';

export async function readMe(ctx, userId) {
    const me = await ctx.db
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
    const role = me.venues.some((venue) => venue.role === 'owner') ? 'business' : 'member';
    return { ...me, role, ...(await standingOf(ctx, userId)) };
}

function handleTaken() {
    const text = 'Someone has that handle already.';
    return conflict('handle_taken', text, { fields: { handle: text } });
}

async function replaceAvatar(ctx, user, avatarId) {
    const [photo] = await attachUploads(ctx, user, 'avatar', user.id, avatarId ? [avatarId] : []);
    return { avatarUrl: photo?.thumbUrl ?? null };
}

export const updateProfile = (outerCtx, user, { avatarId, ...fields }) =>
    inTransaction(outerCtx, async (ctx) => {
        const changes = { ...fields, ...(avatarId !== undefined && (await replaceAvatar(ctx, user, avatarId))) };
        const searchName = personSearchName({ ...user, ...changes });
        await ctx.db
            .updateTable('users')
            .set({ ...changes, searchName })
            .where('id', '=', user.id)
            .execute();
        if (changes.isPrivate === false) await approveAllRequests(ctx, user.id);
        return readMe(ctx, user.id);
    }).catch(onViolation('users_handle_unique', handleTaken));
