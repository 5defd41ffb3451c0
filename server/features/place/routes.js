import { placeQuery } from '@city-plans/rules/venues/schemas.js';
import { anyone } from '../../http/access.js';
import { boolean, extend } from '../../http/shapes.js';
import { venueDetails } from '../venues/details.js';
import { PARTS } from './parts.js';
import { readPlace } from './service.js';

const place = extend(
    venueDetails,
    Object.assign({ isOwner: boolean, isStaff: boolean, isClaimPending: boolean }, ...PARTS.map((part) => part.shape)),
);

export default [
    {
        method: 'GET',
        url: '/venues/:id',
        summary: 'A place, with its hours, pictures, menu, posts and reviews',
        access: anyone,
        query: placeQuery,
        returns: place,
        handler: (ctx, { user, params, query }) => readPlace(ctx, params.id, user, query),
    },
];
