import {
    newReservation,
    reservationChange,
    reservationsQuery,
    slotsQuery,
    withReason,
} from '@city-plans/rules/reservations/schemas.js';
import { isActive } from '@city-plans/rules/reservations/status.js';
import { conflict } from '../../errors.js';
import { anyone, authorOf, authorOrOwnerOf, member } from '../../http/access.js';
import { boolean, instant, integer, object, page, string } from '../../http/shapes.js';
import { calendarLink, offerCalendarFile } from '../calendar/service.js';
import { requireVenue } from '../venues/service.js';
import { cancelReservation } from './answers.js';
import { listSlots } from './availability.js';
import { listReservations } from './lists.js';
import ownerRoutes from './ownerRoutes.js';
import { changeReservation, reserve } from './reserve.js';
import { reservationShape, thenView, viewReservation } from './view.js';

const slot = object({ date: string, time: string, startsAt: instant, available: boolean, cancelUntilLocal: string });

const slots = page(slot, {
    date: string,
    partySize: integer,
    today: string,
    firstDate: string,
    lastDate: string,
    nextDate: string,
    instant: boolean,
    problem: object({ code: string, message: string }),
    venue: object({ id: string, name: string, category: string, phone: string }),
});

const diner = authorOf('reservations', 'params.id');
const eitherParty = authorOrOwnerOf('reservations', 'params.id');

export default [
    {
        method: 'GET',
        url: '/venues/:id/slots',
        summary: "An evening's reservation slots, and which are free for a party",
        access: anyone,
        query: slotsQuery,
        returns: slots,
        handler: async (ctx, { user, params, query }) =>
            listSlots(ctx, await requireVenue(ctx, params.id, user), user, query),
    },
    {
        method: 'POST',
        url: '/reservations',
        summary: 'Reserve a slot',
        access: member,
        body: newReservation,
        returns: reservationShape,
        idempotent: true,
        handler: async (ctx, { user, body }) => viewReservation(ctx, (await reserve(ctx, user, body)).id, user),
    },
    {
        method: 'GET',
        url: '/reservations',
        summary: 'Your upcoming or past reservations; with no segment, also those at your venues',
        access: member,
        query: reservationsQuery,
        returns: page(reservationShape),
        handler: (ctx, { user, query }) => listReservations(ctx, user, query),
    },
    {
        method: 'GET',
        url: '/reservations/:id',
        summary: 'A reservation',
        access: eitherParty,
        returns: reservationShape,
        handler: (ctx, { user, record }) => viewReservation(ctx, record.id, user),
    },
    {
        method: 'PATCH',
        url: '/reservations/:id',
        summary: "Change a reservation's time, party or note; a refusal keeps it as it was",
        access: diner,
        body: reservationChange,
        returns: reservationShape,
        handler: thenView((ctx, { record, body }) => changeReservation(ctx, record, body)),
    },
    {
        method: 'POST',
        url: '/reservations/:id/cancel',
        summary: 'Cancel a reservation: the diner until an hour before, the venue until it is over',
        access: eitherParty,
        body: withReason,
        returns: reservationShape,
        handler: thenView((ctx, { user, record, body }) => cancelReservation(ctx, user, record, body)),
    },
    {
        method: 'POST',
        url: '/reservations/:id/calendar-link',
        summary: "A short-lived link to a reservation's calendar file",
        access: diner,
        returns: calendarLink,
        handler(ctx, { user, record, venue }) {
            if (!isActive(record)) throw conflict('wrong_status', 'This reservation is no longer active.');
            const title = `${venue.name}, party of ${record.partySize}`;
            return offerCalendarFile(ctx, user, { ...record, title, venue, description: venue.phone });
        },
    },
    ...ownerRoutes,
];
