import { eventSearchQuery, venueSearchQuery } from '@city-plans/rules/search/schemas.js';
import { anyone } from '../../http/access.js';
import { page } from '../../http/shapes.js';
import { postCard } from '../posts/card.js';
import { foundPlaces } from './cardTexts.js';
import { searchEvents } from './events.js';
import { searchPlaces } from './places.js';

export default [
    {
        method: 'GET',
        url: '/venues',
        summary: 'Search and filter live places; with partySize, date and time, only those with a free table',
        access: anyone,
        impersonal: true,
        query: venueSearchQuery,
        returns: foundPlaces,
        handler: (ctx, { query }) => searchPlaces(ctx, query),
    },
    {
        method: 'GET',
        url: '/events',
        summary: 'Events in a city: tonight, tomorrow, this weekend, on a date or all to come',
        access: anyone,
        impersonal: true,
        query: eventSearchQuery,
        returns: page(postCard),
        handler: (ctx, { query }) => searchEvents(ctx, query),
    },
];
