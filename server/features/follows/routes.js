import { id, paging } from '@city-plans/rules/fields.js';
import * as yup from 'yup';
import { member } from '../../http/access.js';
import { instant, object, page, person, string } from '../../http/shapes.js';
import { followablePerson } from '../people/person.js';
import {
    approveRequest,
    block,
    endFollow,
    follow,
    FOLLOW_LISTS,
    listBlocked,
    listFollows,
    unblock,
} from './service.js';

const followState = object({ followerId: string, followeeId: string, status: string, createdAt: instant });

export default [
    {
        method: 'GET',
        url: '/follows',
        summary: 'Your followers, the people you follow, or the requests that wait for you',
        access: member,
        query: yup.object({ list: yup.string().oneOf(FOLLOW_LISTS).default('following'), ...paging }),
        returns: page(followablePerson),
        handler: (ctx, { user, query }) => listFollows(ctx, user, query),
    },
    {
        method: 'POST',
        url: '/follows',
        summary: 'Follow someone, or ask to if their account is private',
        access: member,
        body: yup.object({ followeeId: id().required() }),
        returns: followState,
        handler: (ctx, { user, body }) => follow(ctx, user, body.followeeId),
    },
    {
        method: 'DELETE',
        url: '/follows/:followeeId',
        summary: 'Stop following someone, or withdraw your request',
        access: member,
        handler: (ctx, { user, params }) => endFollow(ctx, { followerId: user.id, followeeId: params.followeeId }),
    },
    {
        method: 'POST',
        url: '/follows/:followerId/approve',
        summary: 'Approve a request to follow you',
        access: member,
        returns: followState,
        handler: (ctx, { user, params }) => approveRequest(ctx, user, params.followerId),
    },
    {
        method: 'POST',
        url: '/follows/:followerId/decline',
        summary: 'Decline a request to follow you',
        access: member,
        handler: (ctx, { user, params }) =>
            endFollow(ctx, { followerId: params.followerId, followeeId: user.id, status: 'pending' }),
    },
    {
        method: 'DELETE',
        url: '/followers/:followerId',
        summary: 'Remove one of your followers',
        access: member,
        handler: (ctx, { user, params }) => endFollow(ctx, { followerId: params.followerId, followeeId: user.id }),
    },
    {
        method: 'GET',
        url: '/blocks',
        summary: 'The people you have blocked',
        access: member,
        query: yup.object(paging),
        returns: page(person),
        handler: (ctx, { user, query }) => listBlocked(ctx, user, query),
    },
    {
        method: 'POST',
        url: '/blocks',
        summary: 'Block someone: follows end both ways, and neither sees the other',
        access: member,
        body: yup.object({ userId: id().required() }),
        handler: (ctx, { user, body }) => block(ctx, user, body.userId),
    },
    {
        method: 'DELETE',
        url: '/blocks/:userId',
        summary: 'Unblock someone',
        access: member,
        handler: (ctx, { user, params }) => unblock(ctx, user, params.userId),
    },
];
