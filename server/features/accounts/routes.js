import * as schemas from '@city-plans/rules/accounts/schemas.js';
import { anyone, member } from '../../http/access.js';
import { array, boolean, extend, instant, object, person, string } from '../../http/shapes.js';
import { ownStandingFields } from '../people/service.js';
import { deleteAccount } from './deletion.js';
import { readMe, updateProfile } from './profile.js';
import { endSession } from './sessions.js';
import { resetPassword, sendResetCode, sendSignInCode, signInByCode, signInByEmail, signUpByEmail } from './signIn.js';

const me = extend(person, {
    ...ownStandingFields,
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
const codeSent = object({ codeSent: boolean });
const sessionOrCodeSent = extend(session, codeSent.properties);

export default [
    {
        method: 'POST',
        url: '/auth/signup',
        summary: 'Create an account with an e-mail and password, or send a code to a phone',
        access: anyone,
        body: schemas.signUp,
        returns: sessionOrCodeSent,
        handler: (ctx, { body, address }) => (body.phone ? sendSignInCode : signUpByEmail)(ctx, body, address),
    },
    {
        method: 'POST',
        url: '/auth/signin',
        summary: 'Sign in with an e-mail and password, or send a code to a phone',
        access: anyone,
        body: schemas.signIn,
        returns: sessionOrCodeSent,
        handler: (ctx, { body, address }) => (body.phone ? sendSignInCode : signInByEmail)(ctx, body, address),
    },
    {
        method: 'POST',
        url: '/auth/verify-code',
        summary: 'Sign in with the code sent to a phone; a new number gets an account',
        access: anyone,
        body: schemas.codeEntry,
        returns: session,
        handler: (ctx, { body }) => signInByCode(ctx, body),
    },
    {
        method: 'POST',
        url: '/auth/forgot-password',
        summary: 'Send a code to an e-mail address, if it has an account',
        access: anyone,
        body: schemas.resetRequest,
        returns: codeSent,
        handler: (ctx, { body, address }) => sendResetCode(ctx, body, address),
    },
    {
        method: 'POST',
        url: '/auth/reset-password',
        summary: 'Set a new password with that code, and end all other sessions',
        access: anyone,
        body: schemas.passwordReset,
        returns: session,
        handler: (ctx, { body }) => resetPassword(ctx, body),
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
    {
        method: 'PATCH',
        url: '/me',
        summary: 'Change your profile. Going public approves every pending follow request',
        access: member,
        body: schemas.profileChanges,
        returns: me,
        handler: (ctx, { user, body }) => updateProfile(ctx, user, body),
    },
    {
        method: 'DELETE',
        url: '/me',
        summary: 'Delete your account. Your reviews lose your name, or go too',
        access: member,
        query: schemas.deletionChoices,
        handler: (ctx, { user, query }) => deleteAccount(ctx, user.id, query),
    },
];
