import { eventSearchQuery, venueSearchQuery } from '@city-plans/rules/search/schemas.js';
import { anyone } from '../../http/access.js';
import { array, extend, object, page, string } from '../../http/shapes.js';
import { postCard } from '../posts/card.js';
import { venueCard } from '../venues/card.js';
import { searchEvents } from './events.js';
import { searchPlaces } from './places.js';

const foundPlace = extend(venueCard, {
    match: object({ kind: string, text: string }),
    freeTimes: array(object({ date: string, time: string })),
});

export default [
    {
        method: 'GET',
        url: '/venues',
        summary: 'Search and filter live places; with partySize, date and time, only those with a free table',
        access: anyone,
        query: venueSearchQuery,
        returns: page(foundPlace),
        handler: (ctx, { query }) => searchPlaces(ctx, query),
    },
    {
        method: 'GET',
        url: '/events',
        summary: 'Events in a city: tonight, tomorrow, this weekend, on a date or all to come',
        access: anyone,
        query: eventSearchQuery,
        returns: page(postCard),
        handler: (ctx, { query }) => searchEvents(ctx, query),
    },
];
