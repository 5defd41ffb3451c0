import { array, boolean, object, string } from 'yup';
import { date, id, optionalText, paging, text, time, wholeNumber } from '../fields.js';
import {
    MAX_ARRIVALS,
    MAX_LAST_SLOT_MINUTES,
    MAX_NOTE_LENGTH,
    MAX_PARTY,
    MAX_SEATS,
    MAX_TABLES,
    STAY_MINUTES,
    USUAL_PARTY,
} from './limits.js';

export const partySize = () => wholeNumber(1, MAX_PARTY).label('Party size');

/** What to do with the bookings that a change of hours or tables would upset. Left out, the server asks. */
export const affectedChoice = () => string().oneOf(['keep', 'cancel']);

const note = optionalText(MAX_NOTE_LENGTH).label('Note');

export const slotsQuery = object({
    date: date(),
    time: time(),
    partySize: partySize().default(USUAL_PARTY),
    changing: id(),
});

export const reservationDetails = object({
    date: date().required('Choose a day.'),
    time: time().required('Choose a time.'),
    partySize: partySize().required(),
    note,
});

export const newReservation = reservationDetails.shape({ venueId: id().required() });

export const reservationChange = reservationDetails.partial();

export const reservationsQuery = object({ ...paging, segment: string().oneOf(['upcoming', 'past']), venueId: id() });

export const acceptance = object({ revision: wholeNumber(1, 1_000_000) });

export const withReason = object({ reason: optionalText(MAX_NOTE_LENGTH).label('Reason') });

export const tableChoice = object({ tableId: id().nullable().defined('Choose a table.') });

/** A phone or walk-in booking. With no `tableId` it takes the best free table; with a null one, none. */
export const venueBooking = reservationDetails.shape({
    name: text(1, 60).required().label('Name'),
    phone: optionalText(30).label('Phone'),
    partySize: wholeNumber(1, MAX_SEATS).required().label('Party size'),
    tableId: id().nullable(),
});

export const dayQuery = object({ date: date() });

export const diningTable = object({
    id: id(),
    name: text(1, 30).required().label('Table name'),
    minSeats: wholeNumber(1, MAX_SEATS).required().label('Fewest guests'),
    maxSeats: wholeNumber(1, MAX_SEATS)
        .required()
        .label('Most guests')
        .test('range', 'Most guests cannot be below fewest guests.', (most, { parent }) => !(most < parent.minSeats)),
});

/** A setting that is left out stays as it is. */
export const bookingSettings = object({
    enabled: boolean(),
    instant: boolean(),
    stayMinutes: wholeNumber(STAY_MINUTES.min, STAY_MINUTES.max).label('Stay time'),
    lastSlotMinutes: wholeNumber(0, MAX_LAST_SLOT_MINUTES).label('Last slot'),
    maxArrivals: wholeNumber(1, MAX_ARRIVALS).nullable().label('Guests per slot'),
    tables: array(diningTable.required()).max(MAX_TABLES).label('Tables'),
    affected: affectedChoice(),
});
