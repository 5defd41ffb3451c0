import { foldText } from '@city-plans/rules/search/fold.js';
import { sql } from 'kysely';
import { lockRow } from '../../db/lockRow.js';
import { selectPage } from '../../db/paging.js';
import { inTransaction, unseen } from '../../db/sql.js';
import { notFound } from '../../errors.js';
import { notify } from '../notices/service.js';

/** Without its spaces, as the trigram index holds the name. */
function isNamedLike(typed) {
    const pattern = `%${foldText(typed).replaceAll(' ', '')}%`;
    return sql`replace(venues.search_name, ' ', '') like ${unseen(pattern, 'text')}`;
}

/** The venues that have an owner, newest first, with what an operator needs to check who that is. */
export function listOwnedVenues({ db }, { q, ...paging }) {
    const query = db
        .selectFrom('venues')
        .innerJoin('users', 'users.id', 'venues.ownerId')
        .select(['venues.id', 'name', 'venues.city', 'address', 'venues.phone', 'status', 'verifiedAt'])
        .select(['displayName as ownerName', sql`coalesce(users.email, users.phone)`.as('ownerContact')])
        .where('ownerId', 'is not', null)
        .$if(Boolean(q), (named) => named.where(isNamedLike(q)));
    return selectPage(query, paging, ['venues.createdAt', 'venues.id']);
}

export const setVerified = (outerCtx, id, verified) =>
    inTransaction(outerCtx, async (ctx) => {
        const venue = await lockRow(ctx, 'venues', id);
        if (!venue?.ownerId) throw notFound('venue');
        if (Boolean(venue.verifiedAt) === verified) return;

        await ctx.db
            .updateTable('venues')
            .set({ verifiedAt: verified ? ctx.now : null })
            .where('id', '=', id)
            .execute();
        const [title, body] = verified
            ? [`${venue.name} is verified`, 'You can now sell paid tickets.']
            : [`${venue.name} is no longer verified`, 'Its paid tickets are off sale.'];
        await notify(ctx, venue.ownerId, title, body, { screen: 'Business' });
    });
