import { replyInput, reviewInput, reviewsQuery } from '@city-plans/rules/reviews/schemas.js';
import { anyone, authorOf, member, ownerOf } from '../../http/access.js';
import { requireVenue } from '../venues/service.js';
import { removeReview, reviewsOf, setHelpful, setReply, writeReview } from './service.js';
import { review, reviewPage } from './shapes.js';

export default [
    {
        method: 'GET',
        url: '/venues/:id/reviews',
        summary: "A place's reviews: yours first, then those of people you follow, then the rest",
        access: anyone,
        query: reviewsQuery,
        returns: reviewPage,
        handler: async (ctx, { user, params, query }) =>
            reviewsOf(ctx, await requireVenue(ctx, params.id, user), user, query),
    },
    {
        method: 'POST',
        url: '/reviews',
        summary: 'Review a place, or edit your review of it',
        access: member,
        body: reviewInput,
        returns: review,
        handler: (ctx, { user, body }) => writeReview(ctx, user, body),
    },
    {
        method: 'DELETE',
        url: '/reviews/:id',
        summary: 'Delete your review',
        access: authorOf('reviews', 'params.id'),
        handler: (ctx, { record }) => removeReview(ctx, record.id),
    },
    {
        method: 'PUT',
        url: '/reviews/:id/helpful',
        summary: 'Mark a review as helpful',
        access: member,
        returns: review,
        handler: (ctx, { user, params }) => setHelpful(ctx, user, params.id, true),
    },
    {
        method: 'DELETE',
        url: '/reviews/:id/helpful',
        summary: 'Take back your helpful mark',
        access: member,
        returns: review,
        handler: (ctx, { user, params }) => setHelpful(ctx, user, params.id, false),
    },
    {
        method: 'PUT',
        url: '/reviews/:id/reply',
        summary: "Write or change the venue's one public reply to a review",
        access: ownerOf('reviews', 'params.id'),
        body: replyInput,
        returns: review,
        handler: (ctx, { venue, record, body }) => setReply(ctx, venue, record, body.text),
    },
    {
        method: 'DELETE',
        url: '/reviews/:id/reply',
        summary: "Remove the venue's reply",
        access: ownerOf('reviews', 'params.id'),
        handler: (ctx, { venue, record }) => setReply(ctx, venue, record, null),
    },
];
