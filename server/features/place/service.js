import { sql } from 'kysely';
import { batched } from '../../db/batched.js';
import { isClaiming } from '../claims/service.js';
import { toVenueDetails, VENUE_DETAIL_COLUMNS } from '../venues/details.js';
import { requireShown } from '../venues/service.js';
import { PARTS } from './parts.js';

const findPlace = batched({ id: 'uuid', viewerId: 'uuid', now: 'timestamptz' }, (db, { id, viewerId, now }) => {
    const works = sql`exists (select from staff where venue_id = ${id} and user_id = ${viewerId} and status = 'active')`;
    return db
        .selectFrom('venues')
        .select([...VENUE_DETAIL_COLUMNS, 'menuUrl', 'ratingHistogram'])
        .select([
            sql`owner_id is null and ${isClaiming(viewerId, id)}`.as('isClaimPending'),
            sql`owner_id is not null and ${works}`.as('isStaff'),
            ...PARTS.flatMap((part) => part.column?.(db, { id, now }) ?? []),
        ])
        .where('id', '=', id);
});

/** All that a place's screen shows. `at` moves only the open state, and `lat` and `lng` give the distance. */
export async function readPlace(ctx, id, viewer, { at, lat, lng }) {
    const row = await findPlace(ctx.db, { id, viewerId: viewer?.id, now: ctx.now });
    const venue = requireShown(row, viewer);
    const parts = await Promise.all(PARTS.map((part) => part.read(ctx, venue, viewer)));
    const origin = lat === undefined || lng === undefined ? null : { lat, lng };
    const details = toVenueDetails(venue, at ? new Date(at) : ctx.now, origin);
    return Object.assign(details, { isOwner: venue.ownerId === viewer?.id }, ...parts);
}
