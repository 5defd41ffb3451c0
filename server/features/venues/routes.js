import { newVenue, pin, venueChanges } from '@city-plans/rules/venues/schemas.js';
import { member, ownerOf } from '../../http/access.js';
import { toVenueDetails, venueDetails } from './details.js';
import { changeDetails, confirmPin, createVenue, discardVenue } from './service.js';

const owner = ownerOf('venues', 'params.id');

export default [
    {
        method: 'POST',
        url: '/venues',
        summary: 'Create a venue, pending until its pin is confirmed',
        access: member,
        body: newVenue,
        idempotent: true,
        returns: venueDetails,
        handler: async (ctx, { user, body }) => toVenueDetails(await createVenue(ctx, user, body), ctx.now),
    },
    {
        method: 'POST',
        url: '/venues/:id/confirm-pin',
        summary: "Confirm or move a venue's position. The first time makes it live",
        access: owner,
        body: pin,
        returns: venueDetails,
        handler: async (ctx, { venue, body }) => toVenueDetails(await confirmPin(ctx, venue.id, body), ctx.now),
    },
    {
        method: 'PATCH',
        url: '/venues/:id',
        summary: "Change a venue's details, or hide or show it",
        access: owner,
        body: venueChanges,
        returns: venueDetails,
        handler: async (ctx, { venue, body }) => toVenueDetails(await changeDetails(ctx, venue.id, body), ctx.now),
    },
    {
        method: 'DELETE',
        url: '/venues/:id',
        summary: 'Discard a venue that is still pending',
        access: owner,
        handler: (ctx, { venue }) => discardVenue(ctx, venue.id),
    },
];
