import { DAY_MS, MINUTE_MS } from '@city-plans/rules/constants.js';
import { sql } from 'kysely';
import { later } from '../../clock.js';
import { wholeList } from '../../db/paging.js';
import { merged } from '../../merged.js';
import { toLocal } from '../../time/zone.js';
import { timeAt, TOKEN_HASH } from './scanning.js';

const OFFSET_STEP_MS = 30 * MINUTE_MS;
const OFFSET_SPAN_MS = 3 * DAY_MS;
const MOST_EVENTS = 50;

/** The venue's distance from UTC over the next days, so that an offline door tells the time across a clock change. */
function offsetsFrom(now, zone) {
    const offsets = [];
    const start = now - (now % OFFSET_STEP_MS);
    for (let moment = start; moment <= start + OFFSET_SPAN_MS; moment += OFFSET_STEP_MS) {
        const minutes = (Date.parse(`${toLocal(moment, zone)}Z`) - moment) / MINUTE_MS;
        if (offsets.at(-1)?.minutes !== minutes) offsets.push({ fromAt: new Date(moment), minutes });
    }
    return offsets;
}

/** Entries that should not have happened: all but the first on a ticket, and any on one refunded before it was used. */
async function findConflicts(db, post, venue) {
    const { rows } = await sql`
        select scan_id, qty, entry.scanned_at, tickets.scanned_at as first_at, display_name as scanned_by_name,
            case when tickets.scanned_at is null then 'refunded' else 'duplicate' end as kind
        from (
            select *, row_number() over (partition by ticket_id order by scanned_at, scan_id) as turn
            from scans where post_id = ${post.id}
        ) entry
        join tickets on tickets.id = ticket_id
        left join users on users.id = scanned_by
        where turn > 1 or tickets.scanned_at is null
        order by entry.scanned_at desc`.execute(db);
    return rows.map((row) => ({ ...row, time: timeAt(venue, row.scannedAt), firstTime: timeAt(venue, row.firstAt) }));
}

/** All that a door needs to work offline. It holds hashes, so a lost phone gives away no ticket. */
export async function readDoorList({ db, now }, post, venue) {
    const rows = await db
        .selectFrom('tickets')
        .select([TOKEN_HASH.as('hash'), 'qty', 'status', 'scannedAt'])
        .select(sql`exists (select from scans where ticket_id = tickets.id)`.as('isInside'))
        .where('postId', '=', post.id)
        .where('status', 'in', ['valid', 'used', 'refunded'])
        .execute();
    const seats = (tickets) => tickets.reduce((sum, ticket) => sum + ticket.qty, 0);
    return {
        syncedAt: now,
        offsets: offsetsFrom(now, venue.zone),
        sold: seats(rows.filter((row) => row.status !== 'refunded')),
        inside: seats(rows.filter((row) => row.isInside)),
        tickets: rows.map((row) => merged(row, { usedTime: timeAt(venue, row.scannedAt) ?? undefined })),
        conflicts: await findConflicts(db, post, venue),
    };
}

/** The events that a door can work: the one under way or next comes first, and last night's come last. */
export async function listDoorEvents({ db, now }, venue) {
    const events = await db
        .selectFrom('posts')
        .select(['id', 'title', 'startsAt'])
        .where((where) => where.and({ venueId: venue.id, kind: 'event' }))
        .where('status', '<>', 'draft')
        .where('endsAt', '>', later(now, -DAY_MS))
        .orderBy(sql`status = 'ended' or ends_at <= ${now}`)
        .orderBy('startsAt')
        .limit(MOST_EVENTS)
        .execute();
    return wholeList(events.map((event) => ({ ...event, startsLocal: toLocal(event.startsAt, venue.zone) })));
}
