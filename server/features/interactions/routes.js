import { id } from '@city-plans/rules/fields.js';
import * as yup from 'yup';
import { anyone, ownerOf } from '../../http/access.js';
import { array, extend, integer, object, string } from '../../http/shapes.js';
import { readMetrics } from './metrics.js';
import { reportInteraction } from './service.js';

const counts = object({ views: integer, saves: integer, goings: integer, taps: integer });

export default [
    {
        method: 'POST',
        url: '/interactions',
        summary: 'Report that a place or post was opened, or that its card or action was pressed',
        access: anyone,
        body: yup.object({ targetId: id().required(), kind: yup.string().oneOf(['view', 'tap']).required() }),
        handler: (ctx, { user, body }) => reportInteraction(ctx, user, body),
    },
    {
        method: 'GET',
        url: '/metrics/:postId',
        summary: "A post's views, saves, going marks and taps for each of the venue's last 7 or 30 days",
        access: ownerOf('posts', 'params.postId'),
        query: yup.object({ days: yup.number().oneOf([7, 30]).default(7) }),
        returns: object({ title: string, totals: counts, days: array(extend(counts, { day: string })) }),
        handler: (ctx, { record, venue, query }) => readMetrics(ctx, record, venue, query.days),
    },
];
