import { boolean, object, string } from 'yup';
import { cityId } from '../cities/index.js';
import { id, text } from '../fields.js';

export const PHONE_ADVICE = 'Enter the number with its country code, such as +34 612 345 678.';
export const BIO_MAX = 160;

const email = () =>
    text(1, 254)
        .transform((value) => (typeof value === 'string' ? value.toLowerCase() : value))
        .email('Enter an email address such as ana@example.com.')
        .label('Email');

const password = () => string().max(200).label('Password');

const newPassword = () => password().min(8, '${path} needs at least ${min} characters.');

const displayName = () => text(2, 40).label('Name');

const phone = () =>
    text(0, 30)
        .matches(/^\+[\d\s().-]{7,}$/, PHONE_ADVICE)
        .label('Phone number');

const code = () =>
    string()
        .trim()
        .matches(/^\d{6}$/, 'Enter the six digits that we sent you.')
        .label('Code');

const requiredWithoutPhone = (field) =>
    field.when('phone', ([number], schema) => (number ? schema : schema.required()));

export const signUp = object({
    displayName: requiredWithoutPhone(displayName()),
    email: requiredWithoutPhone(email()),
    password: requiredWithoutPhone(newPassword()),
    phone: phone(),
});

export const signIn = object({
    email: requiredWithoutPhone(email()),
    password: requiredWithoutPhone(password()),
    phone: phone(),
});

/** The name is used only if the number has no account yet. */
export const phoneEntry = object({ phone: phone().required(), displayName: displayName() });

export const codeEntry = phoneEntry.shape({ code: code().required() });

export const resetRequest = object({ email: email().required() });

export const passwordReset = resetRequest.shape({ code: code().required(), password: newPassword().required() });

export const profileChanges = object({
    displayName: displayName(),
    handle: text(3, 30)
        .lowercase()
        .matches(/^\w*$/, 'A handle has only letters from a to z, digits and _.')
        .label('Handle'),
    bio: text(0, BIO_MAX).label('Bio'),
    city: cityId().nullable(),
    isPrivate: boolean(),
    avatarId: id().nullable(),
});

export const profileForm = profileChanges.shape({
    displayName: profileChanges.fields.displayName.required(),
    handle: profileChanges.fields.handle.required(),
});

export const deletionChoices = object({ deleteReviews: boolean().default(false) });
