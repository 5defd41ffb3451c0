import { distanceKm } from '@city-plans/rules/geo.js';
import { array, boolean, integer, media, number, object, string } from '../../http/shapes.js';
import { merged } from '../../merged.js';
import { openStateOf, openStateShape } from '../hours/openState.js';

/** The columns that `toVenueCard` reads. */
export const VENUE_CARD_COLUMNS = [
    ...['id', 'name', 'category', 'city', 'area', 'address', 'lat', 'lng', 'cover', 'cuisines', 'priceLevel'],
    ...['ratingCount', 'ratingSum', 'takesReservations', 'schedule', 'zone'],
].map((column) => `venues.${column}`);

export const venueCard = object({
    id: string,
    name: string,
    category: string,
    city: string,
    area: string,
    address: string,
    lat: number,
    lng: number,
    cover: media,
    cuisines: array(string),
    priceLevel: integer,
    ratingAvg: number,
    ratingCount: integer,
    distanceKm: number,
    openState: openStateShape,
    reservable: boolean,
});

/** A venue's row as lists show it. `origin` is where the viewer is, if that is known. */
export const toVenueCard = (venue, now, origin) =>
    merged(venue, {
        ratingAvg: venue.ratingCount > 0 ? venue.ratingSum / venue.ratingCount : null,
        distanceKm: origin ? distanceKm(origin, venue) : null,
        openState: openStateOf(venue.schedule, venue.zone, now),
        reservable: venue.takesReservations && Boolean(venue.schedule?.week),
    });
