import { commentVisibility, newComment } from '@city-plans/rules/comments/schemas.js';
import { paging } from '@city-plans/rules/fields.js';
import { object as input } from 'yup';
import { anyone, authorOf, member, ownerOf } from '../../http/access.js';
import { boolean, instant, object, page, person, string } from '../../http/shapes.js';
import { requireVenue } from '../venues/service.js';
import { commentsOf, postComment, removeComment, setHidden } from './service.js';

const comment = object({
    id: string,
    venueId: string,
    userId: string,
    author: person,
    byVenue: boolean,
    text: string,
    hidden: boolean,
    createdAt: instant,
});

export default [
    {
        method: 'GET',
        url: '/venues/:id/comments',
        summary: "A place's comments, newest first",
        access: anyone,
        query: input(paging),
        returns: page(comment),
        handler: async (ctx, { user, params, query }) =>
            commentsOf(ctx, await requireVenue(ctx, params.id, user), user, query),
    },
    {
        method: 'POST',
        url: '/comments',
        summary: 'Comment on a place, at most five times a minute',
        access: member,
        body: newComment,
        returns: comment,
        idempotent: true,
        handler: (ctx, { user, body }) => postComment(ctx, user, body),
    },
    {
        method: 'PATCH',
        url: '/comments/:id',
        summary: 'Hide a comment on your venue, or show it again',
        access: ownerOf('comments', 'params.id'),
        body: commentVisibility,
        returns: comment,
        handler: (ctx, { venue, record, body }) => setHidden(ctx, venue, record.id, body.hidden),
    },
    {
        method: 'DELETE',
        url: '/comments/:id',
        summary: 'Delete your comment',
        access: authorOf('comments', 'params.id'),
        handler: (ctx, { record }) => removeComment(ctx, record.id),
    },
];
