import { boolean, number, object, string } from 'yup';
import { cityId } from '../cities/index.js';
import { CATEGORIES, DIETS } from '../constants.js';
import { date, latitude, localTime, longitude, paging, text, time, wholeNumber } from '../fields.js';
import { MAX_PARTY } from '../reservations/limits.js';

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 100;
const SORTS = ['best', 'nearest', 'rating'];
const EVENT_TIMES = ['tonight', 'tomorrow', 'weekend'];

/** 'west,south,east,north' as an object, or null when it is not that. West beyond east crosses the date line. */
export function parseBbox(value) {
    const parts = value.split(',').map((part) => (part.trim() ? Number(part) : NaN));
    const [west, south, east, north] = parts;
    const isOnEarth = Math.abs(west) <= 180 && Math.abs(east) <= 180 && south >= -90 && north <= 90;
    return parts.length === 4 && isOnEarth && south <= north ? { west, south, east, north } : null;
}

/** In a query string, `category=` means that no category was chosen. */
const choice = (schema) => schema.transform((value, given) => (given === '' ? undefined : value));

const allOrNone = (names) => ({
    name: names.join(),
    message: `Give ${names.join(', ')} together.`,
    test: (query) => new Set(names.map((name) => query[name] === undefined)).size === 1,
});

const whereFields = { city: choice(cityId()), lat: latitude(), lng: longitude() };

const browsingFields = {
    q: choice(text(0, MAX_SEARCH_LENGTH)),
    category: choice(string().oneOf(CATEGORIES)),
    area: choice(text(0, 80)),
};

/** What narrows a list of places, in Explore and on the map. */
export const venueFilterFields = {
    ...whereFields,
    ...browsingFields,
    bbox: string()
        .max(200)
        .test('bbox', '${path} must be west,south,east,north in degrees.', (box) => box == null || !!parseBbox(box)),
    openNow: boolean(),
    openAt: localTime(),
    price: string().matches(/^[1-4](,[1-4]){0,3}$/, '${path} must be levels from 1 to 4, such as 1,2.'),
    minRating: number().min(1).max(5),
    maxKm: number().min(0.05).max(100),
    diet: choice(string().oneOf(DIETS)),
    wheelchair: boolean(),
    outdoorSeating: boolean(),
};

const located = (fields) => object(fields).test(allOrNone(['lat', 'lng']));

const inSomeCity = (fields) =>
    located({ ...whereFields, ...fields }).test('where', 'Give a city, or lat and lng.', ({ city, lat }) => {
        return city !== undefined || lat !== undefined;
    });

export const venueSearchQuery = located({
    ...venueFilterFields,
    ...paging,
    sort: string().oneOf(SORTS).default('best'),
    partySize: wholeNumber(1, MAX_PARTY),
    date: date(),
    time: time(),
}).test(allOrNone(['partySize', 'date', 'time']));

export const eventSearchQuery = inSomeCity({
    ...browsingFields,
    ...paging,
    when: choice(string().oneOf(EVENT_TIMES)),
    date: date(),
    sort: string().oneOf(['soonest', 'nearest']).default('soonest'),
}).test('day', 'Give when or date, not both.', (query) => !(query.when && query.date));

// A feed's cursor also carries the cards that friends lifted ahead of their turn.
export const feedQuery = inSomeCity({ ...paging, cursor: string().max(8000) });
