import { paging } from '@city-plans/rules/fields.js';
import { claimableQuery, newClaim } from '@city-plans/rules/venues/schemas.js';
import * as yup from 'yup';
import { wholeList } from '../../db/paging.js';
import { anyone, member, operator } from '../../http/access.js';
import { extend, instant, object, page, string } from '../../http/shapes.js';
import { venueCard } from '../venues/card.js';
import { approveClaim, claimVenue, declineClaim, findClaimable, listPendingClaims } from './service.js';

const claim = object({ id: string, venueId: string, evidence: string, status: string, createdAt: instant });

const claimToCheck = extend(claim, {
    venueName: string,
    venueAddress: string,
    venuePhone: string,
    displayName: string,
    email: string,
    phone: string,
});

const operatorOfClaim = { ...operator, table: 'claims', idAt: 'params.id' };

export default [
    {
        method: 'GET',
        url: '/claimable-venues',
        summary: 'Listed places with no owner and a similar name',
        access: anyone,
        query: claimableQuery,
        returns: page(venueCard),
        handler: async (ctx, { query }) => wholeList(await findClaimable(ctx, query)),
    },
    {
        method: 'POST',
        url: '/venues/:id/claims',
        summary: 'Ask to take over a place that has no owner',
        access: member,
        body: newClaim,
        returns: claim,
        handler: (ctx, { user, params, body }) => claimVenue(ctx, user, params.id, body),
    },
    {
        method: 'GET',
        url: '/claims',
        summary: 'The claims that await a decision, oldest first',
        access: operator,
        query: yup.object(paging),
        returns: page(claimToCheck),
        handler: (ctx, { query }) => listPendingClaims(ctx, query),
    },
    {
        method: 'POST',
        url: '/claims/:id/approve',
        summary: 'Make the claimant the owner',
        access: operatorOfClaim,
        handler: (ctx, { record }) => approveClaim(ctx, record),
    },
    {
        method: 'POST',
        url: '/claims/:id/decline',
        summary: 'Turn a claim down',
        access: operatorOfClaim,
        handler: (ctx, { record, venue }) => declineClaim(ctx, record, venue),
    },
];
