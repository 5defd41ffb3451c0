import { object, string } from 'yup';
import { text } from '../fields.js';

export const email = () =>
    text(1, 254)
        .transform((value) => (typeof value === 'string' ? value.toLowerCase() : value))
        .email('Enter an e-mail address such as ana@example.com.')
        .label('E-mail');

export const password = () => string().max(200).label('Password');

export const newPassword = () => password().min(8, '${path} needs at least ${min} characters.');

export const displayName = () => text(2, 40).label('Name');

export const emailSignUp = object({
    displayName: displayName().required(),
    email: email().required(),
    password: newPassword().required(),
});

export const emailSignIn = object({ email: email().required(), password: password().required() });
