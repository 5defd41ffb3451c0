import { emailSignIn, emailSignUp } from '@city-plans/rules/accounts/schemas.js';
import { anyone, member } from '../../http/access.js';
import { array, boolean, extend, instant, object, person, string } from '../../http/shapes.js';
import { readMe, signInByEmail, signUpByEmail } from './service.js';
import { endSession } from './sessions.js';

const me = extend(person, {
    email: string,
    phone: string,
    bio: string,
    city: string,
    role: string,
    isPrivate: boolean,
    isOperator: boolean,
    createdAt: instant,
    venues: array(object({ id: string, name: string, role: string })),
});

const session = object({ token: string, user: me });

export default [
    {
        method: 'POST',
        url: '/auth/signup',
        summary: 'Create an account',
        access: anyone,
        body: emailSignUp,
        returns: session,
        handler: (ctx, { body, address }) => signUpByEmail(ctx, body, address),
    },
    {
        method: 'POST',
        url: '/auth/signin',
        summary: 'Sign in',
        access: anyone,
        body: emailSignIn,
        returns: session,
        handler: (ctx, { body, address }) => signInByEmail(ctx, body, address),
    },
    {
        method: 'POST',
        url: '/auth/signout',
        summary: 'End this session and close its sockets',
        access: member,
        handler: (ctx, { user }) => endSession(ctx, user),
    },
    {
        method: 'GET',
        url: '/me',
        summary: 'Your account',
        access: member,
        returns: me,
        handler: (ctx, { user }) => readMe(ctx, user.id),
    },
];
