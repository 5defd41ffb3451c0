import { DAY_MS } from '@city-plans/rules/constants.js';
import { sql } from 'kysely';
import { later } from '../../clock.js';
import { compiledOnce } from '../../db/compiledOnce.js';
import { conflict } from '../../errors.js';
import { withDeadline } from '../../jobs/deadline.js';
import { merged } from '../../merged.js';

/*
 * Our record of each attempt to charge, and the only caller of the payment adapter. It knows nothing of seats.
 */

// Shorter than the app's own wait, so that the buyer gets our answer rather than a timeout.
const ANSWER_WITHIN_MS = 10_000;
const GIVE_UP_AFTER_MS = DAY_MS;
const OPEN = ['started', 'pending', 'unreceived'];

export const isOpen = (payment) => OPEN.includes(payment.status);

/** Why a venue can't take money, as a refusal, or null when it can. */
export function paidSalesRefusal({ adapters, config }, venue) {
    if (!adapters.payments) return conflict('payments_off', "Paid tickets aren't available on this service yet.");
    if (config.mode !== 'serve' || venue.verifiedAt) return null;
    return conflict('venue_not_verified', 'Paid tickets go on sale once this venue has been verified.');
}

const insertAttempt = compiledOnce((db, { ticketId, amountMinor, currency, idempotencyKey, now }) =>
    db
        .insertInto('payments')
        .values({ ticketId, amountMinor, currency, idempotencyKey, status: 'started', triedAt: now, checkAt: now })
        .onConflict((clash) => clash.doNothing())
        .returningAll(),
);

/**
 * The attempt to charge for a ticket now. A ticket has one at most that was not declined, so every tap, retry and
 * process arrives at the same `ref`. A key that was used before gives that attempt, even a declined one.
 */
export async function beginAttempt({ db, now }, ticket, idempotencyKey = null) {
    const attempt = { ticketId: ticket.id, amountMinor: ticket.totalMinor, currency: ticket.currency, idempotencyKey };
    for (;;) {
        const [started] = await insertAttempt(db, merged(attempt, { now }));
        const found = started ?? (await resumeAttempt({ db, now }, ticket.id, idempotencyKey));
        // Neither, when the attempt that was in the way has just been settled.
        if (found) return found;
    }
}

async function resumeAttempt(ctx, ticketId, idempotencyKey) {
    const earlier = await ctx.db
        .selectFrom('payments')
        .selectAll()
        .where('ticketId', '=', ticketId)
        .where(sql`(status <> 'declined' or idempotency_key = ${idempotencyKey})`)
        .orderBy(sql`status <> 'declined'`)
        .executeTakeFirst();
    if (!earlier || !isOpen(earlier)) return earlier;
    const again = { status: 'started', triedAt: ctx.now, checkAt: ctx.now };
    return updateIfOpen(ctx, earlier, again).returningAll().executeTakeFirst();
}

export const findOpenAttempt = ({ db }, ticketId) =>
    db
        .selectFrom('payments')
        .selectAll()
        .where('ticketId', '=', ticketId)
        .where('status', 'in', OPEN)
        .executeTakeFirst();

const updateIfOpen = ({ db }, payment, changes) =>
    db.updateTable('payments').set(changes).where('id', '=', payment.id).where('status', 'in', OPEN);

const isWebAddress = (url) => typeof url === 'string' && /^https?:\/\//.test(url);

/** The processor's answer, or null when it failed, was too slow or made no sense: the money may have moved or not. */
async function ask(ctx, call, ...args) {
    try {
        const outcome = await withDeadline(ctx.adapters.payments[call](...args), ANSWER_WITHIN_MS);
        const isKnown = ['approved', 'declined', 'unknown'].includes(outcome.status);
        if (isKnown || (outcome.status === 'pending' && isWebAddress(outcome.url))) return outcome;
        throw new Error(`Unexpected status: ${outcome.status}`);
    } catch (error) {
        ctx.log.warn({ err: error, call }, 'The payment adapter gave no usable answer');
        return null;
    }
}

export const charge = (ctx, payment) => ask(ctx, 'charge', payment.amountMinor, payment.currency, payment.id);

export const askStatus = (ctx, payment) => ask(ctx, 'status', payment.id);

export const declineReason = ({ reason }) =>
    typeof reason === 'string' && reason ? reason.slice(0, 200) : 'The payment was declined.';

/** Writes down the processor's answer. An approval must be written last, once its ticket or refund is safe. */
export function recordOutcome(ctx, payment, outcome) {
    const { status, url } = outcome;
    const record = (changes) => updateIfOpen(ctx, payment, { status, ...changes });
    if (status === 'pending') return record({ url }).execute();
    if (status === 'approved') return record({ checkAt: null }).execute();
    if (status === 'declined') return record({ declineReason: declineReason(outcome), checkAt: null }).execute();
    // A charge can still be on its way, so we go on asking about an unknown one for a day.
    const checkAt = sql`case when tried_at > ${later(ctx.now, -GIVE_UP_AFTER_MS)} then check_at end`;
    return record({ status: 'unreceived', checkAt })
        .where('triedAt', '<=', later(ctx.now, -ANSWER_WITHIN_MS))
        .execute();
}

/** Takes attempts that are due another look. The older one is, the less often it is asked about. */
export async function claimUnsettled({ db, now }, limit) {
    const { rows } = await sql`
        update payments
        set check_at = ${now}::timestamptz + greatest('5 seconds', least('1 hour', (${now}::timestamptz - tried_at) / 10))
        where id = any(array(
            select id from payments where check_at <= ${now} order by check_at limit ${limit} for update skip locked
        ))
        returning *`.execute(db);
    return rows;
}

/** An outbox task, so it is tried until the processor takes it. */
export async function returnMoney({ db, adapters }, { ref }) {
    await adapters.payments.refund(ref);
    await db.updateTable('payments').set({ status: 'refunded', checkAt: null }).where('id', '=', ref).execute();
}
