import { scanInput, staffInvitation, syncInput } from '@city-plans/rules/door/schemas.js';
import { authorOf, authorOrOwnerOf, doorOf, member, ownerOf } from '../../http/access.js';
import { array, instant, integer, object, page, person, string } from '../../http/shapes.js';
import { listDoorEvents, readDoorList } from './list.js';
import { scanTicket, syncScans } from './scanning.js';
import { acceptInvitation, inviteStaff, listInvitations, listStaff, removeStaff } from './staff.js';

const staffMember = object({ id: string, venueId: string, userId: string, role: string, status: string, person });

const doorList = object({
    syncedAt: instant,
    offsets: array(object({ fromAt: instant, minutes: integer })),
    sold: integer,
    inside: integer,
    tickets: array(object({ hash: string, qty: integer, status: string, usedTime: string })),
    conflicts: array(
        object({ scanId: string, kind: string, qty: integer, time: string, firstTime: string, scannedByName: string }),
    ),
});

export default [
    {
        method: 'POST',
        url: '/tickets/scan',
        summary: 'Check a ticket at the door, and use it if it is valid',
        access: doorOf('posts', 'body.postId'),
        body: scanInput,
        returns: object({ result: string, message: string, qty: integer, scannedAt: instant }),
        handler: (ctx, { user, record, venue, body }) => scanTicket(ctx, { user, post: record, venue }, body),
    },
    {
        method: 'POST',
        url: '/tickets/scan/sync',
        summary: 'Report the entries that a door allowed while offline',
        access: doorOf('posts', 'body.postId'),
        body: syncInput,
        handler: (ctx, { user, record, body }) => syncScans(ctx, { user, post: record }, body.scans),
    },
    {
        method: 'GET',
        url: '/posts/:id/door',
        summary: "An event's ticket hashes for offline scanning, with its head count and conflicts",
        access: doorOf('posts', 'params.id'),
        returns: doorList,
        handler: (ctx, { record, venue }) => readDoorList(ctx, record, venue),
    },
    {
        method: 'GET',
        url: '/venues/:id/door-events',
        summary: 'The events that the scanner can work, the current or next one first',
        access: doorOf('venues', 'params.id'),
        returns: page(object({ id: string, title: string, startsLocal: string })),
        handler: (ctx, { venue }) => listDoorEvents(ctx, venue),
    },
    {
        method: 'GET',
        url: '/venues/:id/staff',
        summary: "A venue's door staff and open invitations",
        access: ownerOf('venues', 'params.id'),
        returns: page(staffMember),
        handler: (ctx, { venue }) => listStaff(ctx, venue),
    },
    {
        method: 'POST',
        url: '/venues/:id/staff',
        summary: 'Invite someone to scan tickets',
        access: ownerOf('venues', 'params.id'),
        body: staffInvitation,
        returns: staffMember,
        handler: (ctx, { venue, body }) => inviteStaff(ctx, venue, body.handle),
    },
    {
        method: 'GET',
        url: '/staff/invitations',
        summary: 'Your open invitations to work a door',
        access: member,
        returns: page(object({ id: string, venueId: string, venueName: string })),
        handler: (ctx, { user }) => listInvitations(ctx, user),
    },
    {
        method: 'POST',
        url: '/staff/:id/accept',
        summary: 'Accept an invitation',
        access: authorOf('staff', 'params.id'),
        handler: (ctx, { user, record, venue }) => acceptInvitation(ctx, user, record, venue),
    },
    {
        method: 'DELETE',
        url: '/staff/:id',
        summary: 'Remove someone from the door staff, or decline or leave it yourself',
        access: authorOrOwnerOf('staff', 'params.id'),
        handler: (ctx, { user, record, venue }) => removeStaff(ctx, user, record, venue),
    },
];
