import { optionalText, paging } from '@city-plans/rules/fields.js';
import { checkoutSchema, paymentSchema } from '@city-plans/rules/tickets/schemas.js';
import * as yup from 'yup';
import { authorOf, member, ownerOf } from '../../http/access.js';
import { idempotencyKeyOf } from '../../http/idempotency.js';
import { array, integer, object, page, string } from '../../http/shapes.js';
import { calendarLink } from '../calendar/service.js';
import { checkOut } from './checkout.js';
import { checkPayment, pay } from './paying.js';
import { refundTicket } from './refunds.js';
import { listOrders, readOrder, readSales } from './sales.js';
import { listTickets, offerTicketCalendar, releaseHold } from './service.js';
import { ownTicket, readTicket, TICKET_FIELDS } from './view.js';

const buyerOf = (idAt) => authorOf('tickets', idAt, 'buyerId', readTicket);

const order = object({ ...TICKET_FIELDS, buyerName: string });

const typeSales = object({
    ...{ id: string, name: string, priceMinor: integer, currency: string },
    ...{ capacity: integer, sold: integer, remaining: integer, revenueMinor: integer, admitted: integer },
});

// Checkout and payment keep their Idempotency-Key on the ticket and the attempt. The shared wrapper would
// hold the stock's lock for longer, and would put the charge inside a transaction.
export default [
    {
        method: 'POST',
        url: '/tickets/checkout',
        summary: 'Hold seats for ten minutes, or get free ones at once',
        idempotent: 'byHandler',
        access: member,
        body: checkoutSchema,
        returns: ownTicket,
        handler: (ctx, { user, body, request }) => checkOut(ctx, user, body, idempotencyKeyOf(request)),
    },
    {
        method: 'POST',
        url: '/payments/intent',
        summary: 'Pay for a held ticket',
        idempotent: 'byHandler',
        access: buyerOf('body.ticketId'),
        body: paymentSchema,
        returns: ownTicket,
        handler: (ctx, { record, request }) => pay(ctx, record, idempotencyKeyOf(request)),
    },
    {
        method: 'GET',
        url: '/tickets/:id/payment',
        summary: 'The ticket, after asking the processor what became of its payment',
        access: buyerOf('params.id'),
        returns: ownTicket,
        handler: (ctx, { params }) => checkPayment(ctx, params.id),
    },
    {
        method: 'POST',
        url: '/tickets/:id/release',
        summary: 'Give up a hold',
        access: buyerOf('params.id'),
        returns: ownTicket,
        handler: (ctx, { params }) => releaseHold(ctx, params.id),
    },
    {
        method: 'GET',
        url: '/tickets',
        summary: "The caller's tickets and live holds",
        access: member,
        query: yup.object({ segment: yup.string().oneOf(['upcoming', 'past']), ...paging }),
        returns: page(ownTicket),
        handler: (ctx, { user, query }) => listTickets(ctx, user, query),
    },
    {
        method: 'GET',
        url: '/tickets/:id',
        summary: 'One ticket, with its QR token',
        access: buyerOf('params.id'),
        returns: ownTicket,
        handler: (_ctx, { record }) => record,
    },
    {
        method: 'POST',
        url: '/tickets/:id/calendar-link',
        summary: "A short-lived link to the event's calendar file",
        access: buyerOf('params.id'),
        returns: calendarLink,
        handler: (ctx, { user, record }) => offerTicketCalendar(ctx, user, record),
    },
    {
        method: 'POST',
        url: '/tickets/:id/refund',
        summary: 'Refund a ticket in full and free its seats',
        access: ownerOf('tickets', 'params.id'),
        returns: order,
        handler: (ctx, { params }) => refundTicket(ctx, params.id).then(() => readOrder(ctx, params.id)),
    },
    {
        method: 'GET',
        url: '/posts/:id/sales',
        summary: 'Sold, revenue and admitted for each ticket type',
        access: ownerOf('posts', 'params.id'),
        returns: object({ ticketTypes: array(typeSales) }),
        handler: (ctx, { params }) => readSales(ctx, params.id),
    },
    {
        method: 'GET',
        url: '/posts/:id/orders',
        summary: "An event's orders, newest first",
        access: ownerOf('posts', 'params.id'),
        query: yup.object({ q: optionalText(40), ...paging }),
        returns: page(order),
        handler: (ctx, { params, query }) => listOrders(ctx, params.id, query),
    },
];
