import { date, paging } from '@city-plans/rules/fields.js';
import { goingInput, saveInput } from '@city-plans/rules/social/schemas.js';
import * as yup from 'yup';
import { anyone, member } from '../../http/access.js';
import { array, extend, instant, integer, object, page, person, string } from '../../http/shapes.js';
import { markGoing, unmarkGoing } from './goings.js';
import { listSaves, save, savedIdsOf, unsave } from './saves.js';
import { goingMarksOf, listFriendsPlans, listGoing, listPlansOf, plan } from './service.js';
import { targetCard } from './targets.js';

const pageQuery = yup.object(paging);
const goingMark = object({ targetId: string, date: string });

export default [
    {
        method: 'GET',
        url: '/saves',
        summary: 'The places and posts that you have saved, latest first',
        access: member,
        query: pageQuery,
        returns: page(targetCard),
        handler: (ctx, { user, query }) => listSaves(ctx, user, query),
    },
    {
        method: 'POST',
        url: '/saves',
        summary: 'Save a place or a post',
        access: member,
        body: saveInput,
        returns: extend(targetCard, { userId: string, createdAt: instant }),
        handler: (ctx, { user, body }) => save(ctx, user, body),
    },
    {
        method: 'DELETE',
        url: '/saves/:targetId',
        summary: 'Remove a place or a post from your saved items',
        access: member,
        handler: (ctx, { user, params }) => unsave(ctx, user, params.targetId),
    },
    {
        method: 'GET',
        url: '/going',
        summary: 'Who is going to a place or a post. People whose plans you may not see are only in `othersCount`',
        access: anyone,
        query: goingInput.shape(paging),
        returns: page(extend(person, { date: string }), { count: integer, othersCount: integer }),
        handler: (ctx, { user, query }) => listGoing(ctx, user, query),
    },
    {
        method: 'POST',
        url: '/going',
        summary: 'Say that you are going to an event, or to a place or an offer on a date',
        access: member,
        body: goingInput,
        returns: extend(goingMark, { userId: string }),
        handler: (ctx, { user, body }) => markGoing(ctx, user, body),
    },
    {
        method: 'DELETE',
        url: '/going/:targetId',
        summary: 'Take back your going mark for one date, or all that lie ahead',
        access: member,
        query: yup.object({ date: date() }),
        handler: (ctx, { user, params, query }) => unmarkGoing(ctx, user, params.targetId, query.date),
    },
    {
        method: 'GET',
        url: '/me/marks',
        summary: 'The ids of all that you have saved, and your upcoming going marks',
        access: member,
        returns: object({ saved: array(string), going: array(goingMark) }),
        handler: async (ctx, { user }) => ({
            saved: await savedIdsOf(ctx, user),
            going: await goingMarksOf(ctx, user),
        }),
    },
    {
        method: 'GET',
        url: '/plans',
        summary: 'The upcoming plans of the people you follow, soonest first',
        access: member,
        query: pageQuery,
        returns: page(plan),
        handler: (ctx, { user, query }) => listFriendsPlans(ctx, user, query),
    },
    {
        method: 'GET',
        url: '/users/:id/plans',
        summary: "A person's upcoming plans; none unless you may see them",
        access: anyone,
        query: pageQuery,
        returns: page(plan),
        handler: (ctx, { user, params, query }) => listPlansOf(ctx, user, params.id, query),
    },
];
