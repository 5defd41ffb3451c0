import { paging } from '@city-plans/rules/fields.js';
import * as yup from 'yup';
import { member } from '../../http/access.js';
import { anyObject, instant, object, page, string } from '../../http/shapes.js';
import { listNotices, markNoticesRead } from './service.js';

const notice = object({
    id: string,
    title: string,
    body: string,
    data: anyObject,
    createdAt: instant,
    readAt: instant,
});

export default [
    {
        method: 'GET',
        url: '/notices',
        summary: 'Your notices, newest first',
        access: member,
        query: yup.object(paging),
        returns: page(notice),
        handler: (ctx, { user, query }) => listNotices(ctx, user, query),
    },
    {
        method: 'POST',
        url: '/notices/read',
        summary: 'Mark all your notices as read',
        access: member,
        handler: (ctx, { user }) => markNoticesRead(ctx, user),
    },
];
