import { feedQuery } from '@city-plans/rules/search/schemas.js';
import { anyone } from '../../http/access.js';
import { array, extend, integer, number, page, person, string } from '../../http/shapes.js';
import { venueCard } from '../venues/card.js';
import { readFeed } from './service.js';

const feedCard = extend(venueCard, {
    type: string,
    score: number,
    reason: string,
    friendsGoing: array(person),
    friendsGoingCount: integer,
});

export default [
    {
        method: 'GET',
        url: '/feed',
        summary: 'Place, offer and event cards, ranked for the viewer',
        access: anyone,
        query: feedQuery,
        returns: page(feedCard),
        handler: (ctx, { user, query }) => readFeed(ctx, user, query),
    },
];
