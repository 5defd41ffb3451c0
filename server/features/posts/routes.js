import { paging } from '@city-plans/rules/fields.js';
import { newPostSchema, postChangesSchema } from '@city-plans/rules/posts/schemas.js';
import * as yup from 'yup';
import { anyone, ownerOf } from '../../http/access.js';
import { array, boolean, extend, instant, integer, object, page, string } from '../../http/shapes.js';
import { postCard } from './card.js';
import { cancelEvent, changePost, createPost, deleteDraft } from './editing.js';
import { richText } from './richText.js';
import { listOwnPosts, readPost } from './service.js';

const ticketType = object({
    id: string,
    postId: string,
    name: string,
    priceMinor: integer,
    currency: string,
    capacity: integer,
    sold: integer,
    remaining: integer,
});

const post = extend(postCard, {
    body: string,
    richText,
    coverId: string,
    isOwner: boolean,
    ticketTypes: array(ticketType),
    paidSalesOff: string,
    hold: object({ id: string, ticketTypeId: string, qty: integer, holdExpiresAt: instant }),
});

const organiser = ownerOf('posts', 'params.id');

export default [
    {
        method: 'POST',
        url: '/posts',
        summary: 'Create an offer, or an event with its ticket types',
        access: ownerOf('venues', 'body.venueId'),
        idempotent: true,
        body: newPostSchema,
        returns: post,
        handler: (ctx, { user, venue, body }) => createPost(ctx, user, venue, body),
    },
    {
        method: 'GET',
        url: '/posts/:id',
        summary: 'An offer or event, with the seats that remain of each ticket type',
        access: anyone,
        returns: post,
        handler: (ctx, { user, params }) => readPost(ctx, params.id, user),
    },
    {
        method: 'PATCH',
        url: '/posts/:id',
        summary: 'Change a post. `ticketTypes` is the whole new list, and buyers are told of a new time',
        access: organiser,
        body: postChangesSchema,
        returns: post,
        handler: (ctx, { user, venue, params, body }) => changePost(ctx, user, venue, params.id, body),
    },
    {
        method: 'DELETE',
        url: '/posts/:id',
        summary: 'Delete a draft',
        access: organiser,
        handler: (ctx, { params }) => deleteDraft(ctx, params.id),
    },
    {
        method: 'POST',
        url: '/posts/:id/cancel',
        summary: 'Cancel an event, which refunds and tells every buyer',
        access: organiser,
        returns: post,
        handler: (ctx, { user, params }) => cancelEvent(ctx, user, params.id),
    },
    {
        method: 'GET',
        url: '/venues/:id/posts',
        summary: "A venue's own list of its posts",
        access: ownerOf('venues', 'params.id'),
        query: yup.object({ state: yup.string().oneOf(['live', 'draft', 'ended']), ...paging }),
        returns: page(postCard),
        handler: (ctx, { venue, query }) => listOwnPosts(ctx, venue.id, query),
    },
];
