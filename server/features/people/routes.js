import { peopleSearch } from '@city-plans/rules/social/schemas.js';
import { anyone, member } from '../../http/access.js';
import { array, boolean, extend, page, string } from '../../http/shapes.js';
import { plan } from '../plans/service.js';
import { followablePerson } from './person.js';
import { findPeople, readProfile, standingFields } from './service.js';

const profile = extend(followablePerson, {
    ...standingFields,
    bio: string,
    city: string,
    isPrivate: boolean,
    isBlocked: boolean,
    plansVisible: boolean,
    plans: array(plan),
});

export default [
    {
        method: 'GET',
        url: '/users',
        summary: 'Find people by name or handle',
        access: member,
        query: peopleSearch,
        returns: page(followablePerson),
        handler: (ctx, { user, query }) => findPeople(ctx, user, query.q),
    },
    {
        method: 'GET',
        url: '/users/:id',
        summary: "A person's profile, with their next plans and their achievements if you may see them",
        access: anyone,
        returns: profile,
        handler: (ctx, { user, params }) => readProfile(ctx, user, params.id),
    },
];
