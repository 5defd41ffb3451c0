import { newReport, ownedVenueFilter, reportFilter, verification } from '@city-plans/rules/moderation/schemas.js';
import { member, operator } from '../../http/access.js';
import { instant, object, page, string } from '../../http/shapes.js';
import { decideReport, fileReport, listReports } from './service.js';
import { listOwnedVenues, setVerified } from './verification.js';

const report = object({
    id: string,
    targetType: string,
    targetId: string,
    reason: string,
    note: string,
    status: string,
    createdAt: instant,
    target: object({ title: string, text: string, userId: string, venueId: string }),
});

const ownedVenue = object({
    id: string,
    name: string,
    city: string,
    address: string,
    phone: string,
    status: string,
    verifiedAt: instant,
    ownerName: string,
    ownerContact: string,
});

const decisionRoute = (decision, summary) => ({
    method: 'POST',
    url: `/reports/:id/${decision}`,
    summary,
    access: operator,
    handler: (ctx, { params }) => decideReport(ctx, params.id, decision),
});

export default [
    {
        method: 'POST',
        url: '/reports',
        summary: 'Report a review, comment, person or place to the operator',
        access: member,
        body: newReport,
        handler: (ctx, { user, body }) => fileReport(ctx, user, body),
    },
    {
        method: 'GET',
        url: '/reports',
        summary: 'Reports that wait, or that were upheld',
        access: operator,
        query: reportFilter,
        returns: page(report),
        handler: (ctx, { query }) => listReports(ctx, query),
    },
    decisionRoute('uphold', 'Delete the review or comment, suspend the person or hide the place'),
    decisionRoute('dismiss', 'Close the reports about this target and change nothing'),
    decisionRoute('undo', 'Reinstate the person or list the place again'),
    {
        method: 'GET',
        url: '/operator/venues',
        summary: 'Venues that have an owner, and whether each is verified',
        access: operator,
        query: ownedVenueFilter,
        returns: page(ownedVenue),
        handler: (ctx, { query }) => listOwnedVenues(ctx, query),
    },
    {
        method: 'PUT',
        url: '/venues/:id/verification',
        summary: 'Allow or stop paid ticket sales by a venue',
        access: operator,
        body: verification,
        handler: (ctx, { params, body }) => setVerified(ctx, params.id, body.verified),
    },
];
