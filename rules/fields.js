import { number, setLocale, string } from 'yup';

// yup's own wording is written for programmers; these messages are shown beside a field.
setLocale({
    mixed: {
        required: '${path} is required.',
        notNull: '${path} is required.',
        oneOf: '${path} must be one of: ${values}.',
        notType: ({ path, label, type }) => `${label ?? path} is not a valid ${type === 'string' ? 'text' : type}.`,
    },
    string: { max: '${path} can have at most ${max} characters.' },
    number: {
        min: '${path} must be at least ${min}.',
        max: '${path} must be at most ${max}.',
        integer: '${path} must be a whole number.',
    },
    array: { min: '${path} needs at least ${min}.', max: '${path} can hold at most ${max}.' },
});

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DATE = /^(19|2\d)\d\d-\d\d-\d\d$/;
const TIME = /^([01]\d|2[0-3]):[0-5]\d$/;
const INSTANT = /^(.{10})T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

export const isId = (value) => typeof value === 'string' && UUID.test(value);

/** True for a day that exists: Date would roll 30 February over into March. */
const isDate = (value) => DATE.test(value) && new Date(value).toJSON()?.startsWith(value) === true;

const passes = (check) => (value) => value == null || check(value);
const blankToNull = (value) => (value === '' ? null : value);

export const id = () => string().matches(UUID, '${path} is not a valid id.');

export const date = () => string().test('date', '${path} must be a date such as 2027-01-31.', passes(isDate));

export const time = () => string().matches(TIME, '${path} must be a time such as 21:00.');

export const localTime = () =>
    string().test(
        'localTime',
        '${path} must be a date and time such as 2027-01-31T21:00.',
        passes((value) => isDate(value.slice(0, 10)) && value[10] === 'T' && TIME.test(value.slice(11))),
    );

export const instant = () =>
    string().test(
        'instant',
        '${path} must be an instant such as 2027-01-31T20:00:00Z.',
        passes((value) => isDate(INSTANT.exec(value)?.[1] ?? '')),
    );

export const text = (min, max) =>
    string()
        .transform((value) => (typeof value === 'string' ? value.trim() : value))
        .min(min, min === 1 ? '${path} is required.' : '${path} needs at least ${min} characters.')
        .max(max, '${path} can have at most ${max} characters.');

/** Text that may be left out; a blank becomes null. */
export const optionalText = (max) => text(0, max).transform(blankToNull).nullable();

export const wholeNumber = (min, max) => number().integer().min(min).max(max);

export const latitude = () => number().min(-90).max(90);

export const longitude = () => number().min(-180).max(180);

/** Spread into a list's query schema. */
export const paging = { limit: wholeNumber(1, 100).default(20), cursor: string().max(2000) };
