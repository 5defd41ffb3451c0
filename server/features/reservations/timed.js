import { NO_ANSWER } from '@city-plans/rules/reservations/status.js';
import { sql } from 'kysely';
import { amongIds, inTransaction } from '../../db/sql.js';
import { announce } from './announce.js';
import { declineRequest } from './decline.js';

const BATCH = 200;

async function eachWithVenue({ db }, reservations, work) {
    if (reservations.length === 0) return;
    const venueIds = reservations.map(({ venueId }) => venueId);
    const venues = await db
        .selectFrom('venues')
        .select(['id', 'name', 'ownerId', 'zone'])
        .where(amongIds('id', venueIds))
        .execute();
    const byId = new Map(venues.map((venue) => [venue.id, venue]));
    for (const reservation of reservations) await work(byId.get(reservation.venueId), reservation);
}

/** Runs `work` on a batch of the due rows in each transaction, until none is left. Other processes take other rows. */
async function inBatches(outerCtx, due, work) {
    let count;
    do {
        count = await inTransaction(outerCtx, async (ctx) => {
            const batch = await due(ctx).limit(BATCH).forNoKeyUpdate().skipLocked().execute();
            await work(ctx, batch);
            return batch.length;
        });
    } while (count === BATCH);
}

/** A request runs out at its start, and a change also at the start of the booking that is held for it. */
const unanswered = ({ db, now }) =>
    db
        .selectFrom('reservations')
        .selectAll()
        .where(
            sql`status = 'requested' and (starts_at <= ${now} or id = any(array(
                select held_for from reservations where held_for is not null and starts_at <= ${now})))`,
        );

const decline = (ctx, requests) =>
    eachWithVenue(ctx, requests, (venue, request) => declineRequest(ctx, venue, request, NO_ANSWER));

export const declineUnanswered = (ctx) => inBatches(ctx, unanswered, decline);

/** Frees one venue's tables of such requests without waiting for the timer. */
export const declineUnansweredAt = async (ctx, venue) =>
    decline(ctx, await unanswered(ctx).where('venueId', '=', venue.id).forNoKeyUpdate().execute());

export const sendReminders = (outerCtx) =>
    inBatches(
        outerCtx,
        ({ db, now }) => db.selectFrom('reservations').selectAll().where('remindAt', '<=', now),
        async (ctx, due) => {
            const ids = due.map(({ id }) => id);
            await ctx.db.updateTable('reservations').set({ remindAt: null }).where(amongIds('id', ids)).execute();
            const ahead = due.filter(({ status, startsAt }) => status === 'confirmed' && startsAt > ctx.now);
            await eachWithVenue(ctx, ahead, (venue, reservation) => announce(ctx, venue, reservation, 'reminder'));
        },
    );
