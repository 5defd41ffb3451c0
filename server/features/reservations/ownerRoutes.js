import { paging } from '@city-plans/rules/fields.js';
import {
    acceptance,
    bookingSettings,
    dayQuery,
    tableChoice,
    venueBooking,
    withReason,
} from '@city-plans/rules/reservations/schemas.js';
import * as yup from 'yup';
import { ownerOf } from '../../http/access.js';
import { array, boolean, integer, object, page, string } from '../../http/shapes.js';
import { acceptReservation, declineReservation, markNoShow } from './answers.js';
import { addVenueBooking, moveToTable, readDayBook } from './dayBook.js';
import { listRequests } from './lists.js';
import { readSettings, saveSettings } from './settings.js';
import { reservationShape, thenView, viewReservation } from './view.js';

const venueName = object({ id: string, name: string });
const tables = array(object({ id: string, name: string, minSeats: integer, maxSeats: integer }));

const settings = object({
    venue: venueName,
    hasHours: boolean,
    enabled: boolean,
    instant: boolean,
    stayMinutes: integer,
    lastSlotMinutes: integer,
    maxArrivals: integer,
    tables,
});

const dayBook = page(reservationShape, {
    venue: venueName,
    date: string,
    today: string,
    nowLocal: string,
    tables,
    totals: object({ reservations: integer, guests: integer, requests: integer }),
});

const owner = ownerOf('venues', 'params.id');

const onReservation = (method, path, summary, body, act) => ({
    method,
    url: `/reservations/:id/${path}`,
    summary,
    access: ownerOf('reservations', 'params.id'),
    body,
    returns: reservationShape,
    handler: thenView((ctx, input) => act(ctx, input.record, input.body)),
});

export default [
    onReservation('POST', 'accept', 'Confirm a request', acceptance, acceptReservation),
    onReservation('POST', 'decline', 'Decline a request, with an optional reason', withReason, declineReservation),
    onReservation('POST', 'no-show', 'Mark that the guests did not come', undefined, markNoShow),
    onReservation('PUT', 'table', 'Move a reservation to another table, or to none', tableChoice, moveToTable),
    {
        method: 'GET',
        url: '/venues/:id/requests',
        summary: "A venue's unanswered reservation requests, soonest first",
        access: owner,
        query: yup.object(paging),
        returns: page(reservationShape, { total: integer }),
        handler: (ctx, { user, venue, query }) => listRequests(ctx, user, venue, query),
    },
    {
        method: 'GET',
        url: '/venues/:id/reservations',
        summary: "The day's book: one evening's reservations in time order, with totals",
        access: owner,
        query: dayQuery,
        returns: dayBook,
        handler: (ctx, { venue, query }) => readDayBook(ctx, venue, query.date),
    },
    {
        method: 'POST',
        url: '/venues/:id/reservations',
        summary: 'Add a phone or walk-in booking',
        access: owner,
        body: venueBooking,
        returns: reservationShape,
        idempotent: true,
        handler: async (ctx, { user, venue, body }) =>
            viewReservation(ctx, (await addVenueBooking(ctx, venue.id, body)).id, user),
    },
    {
        method: 'GET',
        url: '/venues/:id/booking',
        summary: "A venue's tables and booking settings",
        access: owner,
        returns: settings,
        handler: (ctx, { venue }) => readSettings(ctx, venue),
    },
    {
        method: 'PUT',
        url: '/venues/:id/booking',
        summary: "Set a venue's tables and booking settings; what is left out stays as it is",
        access: owner,
        body: bookingSettings,
        returns: settings,
        handler: (ctx, { venue, body }) => saveSettings(ctx, venue.id, body),
    },
];
