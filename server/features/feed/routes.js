import { feedQuery } from '@city-plans/rules/search/schemas.js';
import { anyone } from '../../http/access.js';
import { array, extend, integer, number, page, person, string } from '../../http/shapes.js';
import { postCard } from '../posts/card.js';
import { venueCard } from '../venues/card.js';
import { readFeed } from './service.js';

// `kind` says which: a place has a venue card's fields, and an offer or event has a post card's.
const feedCard = extend(venueCard, {
    ...postCard.properties,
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
