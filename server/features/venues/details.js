import { hoursFromWeek } from '@city-plans/rules/hours/schedule.js';
import { anyObject, array, boolean, extend, instant, string } from '../../http/shapes.js';
import { merged } from '../../merged.js';
import { toLocalDate } from '../../time/zone.js';
import { toVenueCard, VENUE_CARD_COLUMNS, venueCard } from './card.js';

/** The columns that `toVenueDetails` reads. */
export const VENUE_DETAIL_COLUMNS = [
    ...VENUE_CARD_COLUMNS,
    ...['ownerId', 'status', 'description', 'phone', 'website', 'diets', 'wheelchair', 'outdoorSeating', 'currency'],
    ...['osmId', 'verifiedAt', 'suspendedAt'],
];

export const venueDetails = extend(venueCard, {
    ownerId: string,
    status: string,
    description: string,
    phone: string,
    website: string,
    diets: array(string),
    wheelchair: string,
    outdoorSeating: boolean,
    zone: string,
    currency: string,
    today: string,
    hours: anyObject,
    schedule: anyObject,
    osmId: string,
    verifiedAt: instant,
    isSuspended: boolean,
});

/** Pairs cannot tell of an unknown day or an open end, so a week with one is given only as `schedule`. */
const exactHours = (week) =>
    week?.every((day) => day?.every((opening) => opening.length === 2)) ? hoursFromWeek(week) : null;

/** A venue's own fields, for its page and its editors. */
export const toVenueDetails = (venue, now, origin) =>
    merged(toVenueCard(venue, now, origin), {
        today: toLocalDate(now, venue.zone),
        hours: exactHours(venue.schedule?.week),
        isSuspended: venue.suspendedAt !== null,
    });
