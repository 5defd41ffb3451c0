import { array, object, string } from 'yup';
import { id, instant, localTime, text, wholeNumber } from '../fields.js';
import { isCurrency, MAX_PRICE_MINOR } from '../money.js';

export const MAX_TICKET_TYPES = 10;
const MAX_BODY_LENGTH = 5000;
export const ASSUMED_EVENT_HOURS = 6;

export const ticketTypeSchema = object({
    id: id(),
    name: text(1, 60).required().label('Name'),
    priceMinor: wholeNumber(0, MAX_PRICE_MINOR).required().label('Price'),
    currency: string().test('currency', 'Use a currency code such as EUR.', (code) => !code || isCurrency(code)),
    capacity: wholeNumber(1, 100_000).required().label('Capacity'),
});

/** Any of a post's fields. A time comes as an instant, or as the venue's wall clock. */
export const postChangesSchema = object({
    title: text(1, 80).label('Title'),
    body: text(0, MAX_BODY_LENGTH).nullable().label('Description'),
    coverId: id().nullable(),
    startsAt: instant().nullable(),
    endsAt: instant().nullable(),
    startsLocal: localTime().nullable(),
    endsLocal: localTime().nullable(),
    status: string().oneOf(['draft', 'published', 'ended']),
    ticketTypes: array(ticketTypeSchema.required()).max(MAX_TICKET_TYPES).nullable().label('Ticket types'),
});

export const newPostSchema = postChangesSchema.shape({
    venueId: id().required(),
    kind: string().oneOf(['offer', 'event']).required(),
    title: postChangesSchema.fields.title.required(),
    status: postChangesSchema.fields.status.default('published'),
});

/** What is wrong with a post's times, as `{field, message}`, or null. They are both Dates or both wall clocks. */
export function timesProblem(kind, starts, ends) {
    if (kind === 'event' && !starts) return { field: 'starts', message: 'An event needs a start time.' };
    if (starts && ends && ends <= starts) return { field: 'ends', message: 'The end must come after the start.' };
    return null;
}
