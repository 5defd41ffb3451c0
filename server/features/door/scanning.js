import { randomUUID } from 'node:crypto';
import { TOKEN_HASH_LENGTH } from '@city-plans/rules/door/schemas.js';
import { describeVerdict, resultOfStatus } from '@city-plans/rules/door/verdicts.js';
import { sql } from 'kysely';
import { inTransaction } from '../../db/sql.js';
import { conflict } from '../../errors.js';
import { toLocal } from '../../time/zone.js';
import { showChange } from '../tickets/news.js';

export const TOKEN_HASH = sql`left(encode(sha256(convert_to(qr_token, 'UTF8')), 'hex'), ${sql.lit(TOKEN_HASH_LENGTH)})`;

export const timeAt = (venue, instant) => instant && toLocal(instant, venue.zone).slice(11);

const lockTickets = (db) =>
    db
        .selectFrom('tickets')
        .select(['id', 'postId', 'venueId', 'buyerId', 'qty', 'status', 'scannedAt'])
        .orderBy('id')
        .forUpdate();

/** Records that a door let a ticket in. The earliest entry is the ticket's, and a refunded ticket stays refunded. */
async function admit(ctx, user, ticket, { scanId, scannedAt }) {
    const isNew = await ctx.db
        .insertInto('scans')
        .values({ postId: ticket.postId, scanId, ticketId: ticket.id, scannedBy: user.id, scannedAt })
        .onConflict((clash) => clash.doNothing())
        .returning('scanId')
        .executeTakeFirst();
    if (!isNew) return false;
    const used = await ctx.db
        .updateTable('tickets')
        .set({ status: 'used', scannedAt: sql`least(scanned_at, ${scannedAt})` })
        .where('id', '=', ticket.id)
        .where('status', 'in', ['valid', 'used'])
        .returning(['id', 'buyerId', 'status'])
        .executeTakeFirst();
    if (used) await showChange(ctx, used);
    return true;
}

function wasAdmittedBy({ db }, ticket, scanId) {
    const scan = { postId: ticket.postId, scanId, ticketId: ticket.id };
    return db
        .selectFrom('scans')
        .select('scanId')
        .where((where) => where.and(scan))
        .executeTakeFirst();
}

async function judge(ctx, { user, post, venue }, ticket, scanId) {
    const result = resultOfStatus(ticket?.status);
    if (result === 'unknown') return { result };
    if (ticket.venueId !== venue.id) return { result: 'wrong_venue' };
    if (ticket.postId !== post.id) return { result: 'wrong_event' };

    const { qty, scannedAt } = ticket;
    if (result === 'valid') {
        if (await admit(ctx, user, ticket, { scanId, scannedAt: ctx.now })) return { result, qty, scannedAt: ctx.now };
        throw conflict('scan_id_reused', 'That scanId was already used for another ticket.');
    }
    // A door that got no answer sends the same scan again, and must hear the same.
    if (result === 'already_used' && (await wasAdmittedBy(ctx, ticket, scanId)))
        return { result: 'valid', qty, scannedAt };
    return { result, qty, scannedAt, usedTime: timeAt(venue, scannedAt) };
}

/** `door` is who scans, and for which `post` and `venue`. Of two scans at once, the row lock lets one be valid. */
export function scanTicket(outerCtx, door, { qrToken, scanId = randomUUID() }) {
    return inTransaction(outerCtx, async (ctx) => {
        const ticket = await lockTickets(ctx.db).where('qrToken', '=', qrToken).executeTakeFirst();
        const verdict = await judge(ctx, door, ticket, scanId);
        return { ...verdict, message: describeVerdict(verdict) };
    });
}

/** Takes in the entries that a door allowed while it was offline. */
export function syncScans(outerCtx, { user, post }, scans) {
    return inTransaction(outerCtx, async (ctx) => {
        const tickets = await lockTickets(ctx.db)
            .select(TOKEN_HASH.as('hash'))
            .where('postId', '=', post.id)
            .where('status', 'in', ['valid', 'used', 'refunded'])
            .where(sql`${TOKEN_HASH} = any(${scans.map((scan) => scan.tokenHash)})`)
            .execute();
        for (const { scanId, tokenHash, scannedAt } of scans) {
            const ticket = tickets.find(({ hash }) => hash === tokenHash);
            const notInFuture = new Date(Math.min(Date.parse(scannedAt), ctx.now));
            if (ticket) await admit(ctx, user, ticket, { scanId, scannedAt: notInFuture });
        }
    });
}
