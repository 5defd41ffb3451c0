import { toVenueDetails } from '../venues/details.js';
import { requireVenue } from '../venues/service.js';
import { PARTS } from './parts.js';

async function isStaffOf({ db }, venue, viewer) {
    if (!viewer || !venue.ownerId) return false;
    const role = { venueId: venue.id, userId: viewer.id, status: 'active' };
    const found = db
        .selectFrom('staff')
        .select('id')
        .where((where) => where.and(role));
    return Boolean(await found.executeTakeFirst());
}

/** All that a place's screen shows. `at` moves only the open state, and `lat` and `lng` give the distance. */
export async function readPlace(ctx, id, viewer, { at, lat, lng }) {
    const venue = await requireVenue(ctx, id, viewer);
    const [isStaff, ...parts] = await Promise.all([
        isStaffOf(ctx, venue, viewer),
        ...PARTS.map((part) => part.read(ctx, venue, viewer)),
    ]);
    const origin = lat === undefined || lng === undefined ? null : { lat, lng };
    const details = toVenueDetails(venue, at ? new Date(at) : ctx.now, origin);
    return Object.assign(details, { isOwner: venue.ownerId === viewer?.id, isStaff }, ...parts);
}
