import { object } from 'yup';
import { id, wholeNumber } from '../fields.js';

export const MAX_TICKETS_PER_ORDER = 10;
export const HOLD_MINUTES = 10;

export const checkoutSchema = object({
    ticketTypeId: id().required(),
    qty: wholeNumber(1, MAX_TICKETS_PER_ORDER).required().label('Quantity'),
});

export const paymentSchema = object({ ticketId: id().required() });
