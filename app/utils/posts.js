import { formatDistance } from '@city-plans/rules/geo.js';
import { formatMoney } from '@city-plans/rules/money.js';
import { formatDate, formatDay, formatTime, wallClock } from './time';
import { joinFacts } from './words';

export const FEW_TICKETS = 20;

export const formatPrice = (minor, currency, options) => (minor === 0 ? 'Free' : formatMoney(minor, currency, options));

/** In a few words: "Today, 23:00" for an event, "Until Fri 8 Jan" for an offer. Null for an offer with no dates. */
export function postWhen({ kind, startsAt, startsLocal, endsLocal, venueToday }) {
    if (kind === 'event') return `${formatDay(startsLocal, venueToday)}, ${formatTime(startsLocal)}`;
    if (Date.parse(startsAt) > Date.now()) return `From ${formatDate(startsLocal)}`;
    return endsLocal && `Until ${formatDate(endsLocal)}`;
}

/** "Sala Lechuza · Malasaña · 1.2 km". */
export const postWhere = ({ venue, distanceKm }) =>
    joinFacts(venue.name, venue.area, distanceKm != null && formatDistance(distanceKm));

/** "23:00 – 05:00". The end's date is named only when it is a day or more after the start. */
export function eventHours({ startsLocal, endsLocal, endIsAssumed }) {
    if (endIsAssumed) return `From ${formatTime(startsLocal)}`;
    const isLong = wallClock(endsLocal).diff(wallClock(startsLocal), 'day') > 0;
    return `${formatTime(startsLocal)} – ${isLong ? `${formatDate(endsLocal)}, ` : ''}${formatTime(endsLocal)}`;
}

/** The badge for a post that is not simply running, or null. */
export function postStanding({ status, cancelledAt }) {
    if (cancelledAt) return { title: 'Cancelled', tone: 'danger' };
    return { draft: { title: 'Draft' }, ended: { title: 'Ended' } }[status] ?? null;
}

/** Seats of a type that the viewer can have, counting those that they already hold. */
export const seatsFor = ({ hold }, type) => type.remaining + (hold?.ticketTypeId === type.id ? hold.qty : 0);
