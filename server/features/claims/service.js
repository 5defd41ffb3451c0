import { DAY_MS } from '@city-plans/rules/constants.js';
import { foldText } from '@city-plans/rules/search/fold.js';
import { sql } from 'kysely';
import { spendAllowance } from '../../db/allowances.js';
import { selectPage } from '../../db/paging.js';
import { inTransaction } from '../../db/sql.js';
import { conflict } from '../../errors.js';
import { notify } from '../notices/service.js';
import { removeReview } from '../reviews/service.js';
import { toVenueCard, VENUE_CARD_COLUMNS } from '../venues/card.js';
import { editVenue, requireVenue, startsWithReservations } from '../venues/service.js';

const MOST_SUGGESTIONS = 3;
const CLAIMS_A_DAY = { name: 'claims', limit: 10, windowMs: DAY_MS, message: 'You can claim 10 places a day.' };

const alreadyOwned = () => conflict('already_owned', 'This place already has an owner.');

/** Places with no owner whose name is like the one that an owner is about to add. */
export async function findClaimable({ db, now }, { city, name }) {
    const folded = foldText(name);
    const rows = await db
        .selectFrom('venues')
        .select(VENUE_CARD_COLUMNS)
        .where('city', '=', city)
        .where('status', '=', sql.lit('live'))
        .where('ownerId', 'is', null)
        // The first of these is the one that search has an index for.
        .where(sql`${folded} <% (' ' || search_name || ' ' || search_cuisines) and ${folded} <% search_name`)
        .orderBy(sql`similarity(${folded}, search_name)`, 'desc')
        .limit(MOST_SUGGESTIONS)
        .execute();
    return rows.map((row) => toVenueCard(row, now));
}

const pendingClaims = (db) => db.selectFrom('claims').where('claims.status', '=', sql.lit('pending'));

/** SQL for whether a person has asked to take a venue over, and is waiting for the answer. */
export const isClaiming = (userId, venueId) =>
    sql`exists (select from claims where status = 'pending' and venue_id = ${venueId} and user_id = ${userId})`;

/** Claiming again only replaces the evidence. */
export async function claimVenue(ctx, user, venueId, { evidence }) {
    const venue = await requireVenue(ctx, venueId, user);
    if (venue.ownerId) throw alreadyOwned();
    await spendAllowance(ctx, CLAIMS_A_DAY, user.id);
    return ctx.db
        .insertInto('claims')
        .values({ venueId, userId: user.id, evidence, status: 'pending', createdAt: ctx.now })
        .onConflict((clash) =>
            clash.columns(['venueId', 'userId']).where('status', '=', sql.lit('pending')).doUpdateSet({ evidence }),
        )
        .returningAll()
        .executeTakeFirst();
}

export function listPendingClaims({ db }, paging) {
    const claims = pendingClaims(db)
        .innerJoin('venues', 'venues.id', 'claims.venueId')
        .innerJoin('users', 'users.id', 'claims.userId')
        .selectAll('claims')
        .select(['venues.name as venueName', 'venues.address as venueAddress', 'venues.phone as venuePhone'])
        .select(['users.displayName', 'users.email', 'users.phone']);
    return selectPage(claims, paging, ['claims.createdAt', 'claims.id'], 'asc');
}

const settle = (db, status, match) =>
    db
        .updateTable('claims')
        .set({ status })
        .where((where) => where.and({ ...match, status: 'pending' }))
        .returning('userId')
        .execute();

async function settleOne(db, claim, status) {
    const settled = await settle(db, status, { id: claim.id });
    if (settled.length === 0) throw conflict('claim_decided', 'This claim has already been decided.');
}

function tellDeclined(ctx, userId, venue) {
    const body = `We couldn't confirm that you run ${venue.name}. You can claim it again with more detail.`;
    return notify(ctx, userId, 'Claim declined', body, { screen: 'Place', params: { id: venue.id } });
}

/** An owner's review of their own place is not allowed, whenever it was written. */
async function dropOwnReview(ctx, { venueId, userId }) {
    const own = ctx.db
        .selectFrom('reviews')
        .select('id')
        .where((where) => where.and({ venueId, userId }));
    const review = await own.executeTakeFirst();
    if (review) await removeReview(ctx, review.id);
}

/** Hands the place over, and declines whoever else was waiting for it. */
export const approveClaim = (outerCtx, claim) =>
    editVenue(outerCtx, claim.venueId, async (ctx, venue) => {
        await settleOne(ctx.db, claim, 'approved');
        if (venue.ownerId) throw alreadyOwned();
        await dropOwnReview(ctx, claim);
        for (const rival of await settle(ctx.db, 'declined', { venueId: venue.id })) {
            await tellDeclined(ctx, rival.userId, venue);
        }
        const body = `${venue.name} is now yours to manage. Start by checking its hours.`;
        await notify(ctx, claim.userId, 'Claim approved', body, { screen: 'EditHours', params: { venueId: venue.id } });
        return { ownerId: claim.userId, takesReservations: startsWithReservations(venue.category) };
    });

export const declineClaim = (outerCtx, claim, venue) =>
    inTransaction(outerCtx, async (ctx) => {
        await settleOne(ctx.db, claim, 'declined');
        await tellDeclined(ctx, claim.userId, venue);
    });
