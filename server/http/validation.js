import { LRUCache } from 'lru-cache';
import { ValidationError } from 'yup';
import { Refusal } from '../errors.js';

const MAX_DEPTH = 12;
const MAX_VALUES = 10_000;

const unreadable = (message) => new Refusal(400, 'invalid_input', message);

/** Refuses what would be slow to validate, or what yup lets through and PostgreSQL cannot store. */
function checkPlain(input) {
    let count = 0;
    (function visit(value, depth) {
        if (++count > MAX_VALUES) throw unreadable(`The request holds more than ${MAX_VALUES} values.`);
        if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
            throw unreadable("The text holds a character that can't be stored.");
        }
        if (typeof value === 'number' && !Number.isFinite(value)) throw unreadable('A number is too large.');
        if (typeof value !== 'object' || value === null) return;
        if (depth > MAX_DEPTH) throw unreadable(`The request is nested more than ${MAX_DEPTH} levels deep.`);
        for (const key of Object.keys(value)) {
            if (key in Object.prototype || key.includes('\0'))
                throw unreadable('A field has a name that is not allowed.');
            visit(value[key], depth + 1);
        }
    })(input, 1);
}

function toRefusal(error) {
    // A schema's transform can throw on a value of the wrong type before the type check names it.
    if (!ValidationError.isError(error)) return unreadable('A field holds a value of the wrong type.');
    const fields = {};
    for (const { path, message } of error.inner.slice(0, 50)) if (path) fields[path] ??= message;
    return new Refusal(400, 'invalid_input', error.errors[0], { fields });
}

/** Gives `input` as its yup schema casts it, without unknown fields, or refuses it with a message for each field. */
export function validate(schema, input) {
    if (input != null && (typeof input !== 'object' || Array.isArray(input))) throw unreadable('Send a JSON object.');
    checkPlain(input);
    try {
        return schema.validateSync({ ...input }, { abortEarly: false, stripUnknown: true, disableStackTrace: true });
    } catch (error) {
        throw toRefusal(error);
    }
}

const mayBeLeftOut = (field) =>
    field.deps.length === 0 && field.getDefault() === undefined && field.isValidSync(undefined);

/**
 * `validate` for a query string. A search has twenty filters and uses three, and yup spends as long on a field that is
 * left out as on one that is given, so each set of fields gets a schema of its own.
 */
export function queryValidator(schema) {
    const optional = Object.keys(schema.fields).filter((name) => mayBeLeftOut(schema.fields[name]));
    const narrowed = new LRUCache({ max: 100, memoMethod: (absent) => schema.omit(absent.split(',')) });
    return (query) => validate(narrowed.memo(optional.filter((name) => !(name in query)).join()), query);
}
