import { HOUR_MS } from '@city-plans/rules/constants.js';
import { NO_ANSWER } from '@city-plans/rules/reservations/status.js';
import { sql } from 'kysely';
import { later } from '../../clock.js';
import { amongIds, inTransaction } from '../../db/sql.js';
import { whenClockReaches } from '../../time/zone.js';
import { announce } from './announce.js';

const BATCH = 200;
const IS_REQUESTED = sql`status = 'requested'`;

/** 10:00 on the day, or two hours before a booking that is earlier than noon or was made since. Else null. */
export function reminderTime(venue, { evening, startsAt }, now) {
    const latest = later(startsAt, -2 * HOUR_MS);
    const morning = whenClockReaches(`${evening}T10:00`, venue.zone);
    return [morning, latest].find((moment) => now < moment && moment <= latest) ?? null;
}

const selectIds = (db) => db.selectFrom('reservations').select('id');

const updateAll = (db, ids, changes) =>
    db.updateTable('reservations').set(changes).where('id', 'in', ids).returningAll().execute();

async function announceAll(ctx, reservations, event) {
    if (reservations.length === 0) return;
    const venueIds = reservations.map(({ venueId }) => venueId);
    const venues = await ctx.db
        .selectFrom('venues')
        .select(['id', 'name', 'ownerId'])
        .where(amongIds('id', venueIds))
        .execute();
    const byId = new Map(venues.map((venue) => [venue.id, venue]));
    for (const reservation of reservations) await announce(ctx, byId.get(reservation.venueId), reservation, event);
}

/** Runs `work` on a batch of the due rows in each transaction, until none is left. Other processes take other rows. */
async function inBatches(ctx, due, work) {
    let count;
    do {
        count = await inTransaction(ctx, (inner) => work(inner, due(inner).limit(BATCH).forNoKeyUpdate().skipLocked()));
    } while (count === BATCH);
}

const unanswered = ({ db, now }) => selectIds(db).where(IS_REQUESTED).where('startsAt', '<=', now);

async function decline(ctx, ids) {
    const declined = await updateAll(ctx.db, ids, { status: 'declined', reason: NO_ANSWER });
    await announceAll(ctx, declined, 'declined');
    return declined.length;
}

export const declineUnanswered = (ctx) => inBatches(ctx, unanswered, decline);

/** Frees one venue's tables of such requests without waiting for the timer. */
export const declineUnansweredAt = (ctx, venue) =>
    decline(ctx, unanswered(ctx).where('venueId', '=', venue.id).forNoKeyUpdate());

export const sendReminders = (outerCtx) =>
    inBatches(
        outerCtx,
        ({ db, now }) => selectIds(db).where('remindAt', '<=', now),
        async (ctx, ids) => {
            const due = await updateAll(ctx.db, ids, { remindAt: null });
            const ahead = due.filter(({ status, startsAt }) => status === 'confirmed' && startsAt > ctx.now);
            await announceAll(ctx, ahead, 'reminder');
            return due.length;
        },
    );
