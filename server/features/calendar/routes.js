import { text } from '@city-plans/rules/fields.js';
import { object } from 'yup';
import { anyone } from '../../http/access.js';
import { readCalendarFile } from './service.js';

export default [
    {
        method: 'GET',
        url: '/calendar-files/:token',
        summary: 'The calendar file behind a short-lived link',
        access: anyone,
        params: object({ token: text(1, 64).required() }),
        returns: 'text/calendar; charset=utf-8',
        async handler(ctx, { params, reply }) {
            const content = await readCalendarFile(ctx, params.token);
            reply.headers({ 'content-disposition': 'attachment; filename="plan.ics"', 'cache-control': 'no-store' });
            return content;
        },
    },
];
