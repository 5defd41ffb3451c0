import { newVenue, pin } from '@city-plans/rules/venues/schemas.js';
import { anyone, member, ownerOf } from '../../http/access.js';
import { extend, string } from '../../http/shapes.js';
import { toVenueCard, venueCard } from './card.js';
import { confirmPin, createVenue, requireVenue } from './service.js';

const venueDetails = extend(venueCard, { status: string, phone: string, zone: string, currency: string });

export default [
    {
        method: 'POST',
        url: '/venues',
        summary: 'Create a venue, pending until its pin is confirmed',
        access: member,
        body: newVenue,
        returns: venueDetails,
        handler: async (ctx, { user, body }) => toVenueCard(await createVenue(ctx, user, body), ctx.now),
    },
    {
        method: 'POST',
        url: '/venues/:id/confirm-pin',
        summary: "Confirm a venue's position, which makes it live",
        access: ownerOf('venues', 'params.id'),
        body: pin,
        returns: venueDetails,
        handler: async (ctx, { venue, body }) => toVenueCard(await confirmPin(ctx, venue, body), ctx.now),
    },
    {
        method: 'GET',
        url: '/venues/:id',
        summary: 'A place',
        access: anyone,
        returns: venueDetails,
        handler: async (ctx, { user, params }) => toVenueCard(await requireVenue(ctx, params.id, user), ctx.now),
    },
];
