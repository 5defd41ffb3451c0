import { http, newIdempotencyKey } from './http';

/**
 * Gives a function that posts a form's record to `path`, and makes one record however often it is called.
 * A try whose answer was lost may have gone through. If the form has changed since, `amend(record, body)` is asked
 * to bring the record that it made up to date.
 */
export function createOnce(path, amend) {
    const idempotencyKey = newIdempotencyKey();
    const tried = [];
    let made = null;

    // The server refuses a used key with any body but the one that used it, for which it repeats its answer.
    async function findMade([body, ...earlier]) {
        try {
            return { body, record: await http.post(path, body, { idempotencyKey }) };
        } catch (error) {
            if (error.code === 'idempotency_key_reused' && earlier.length > 0) return findMade(earlier);
            throw error;
        }
    }

    return async (body) => {
        if (!made) {
            tried.unshift(body);
            made = await findMade(tried);
        }
        return made.body === body ? made.record : amend(made.record, body);
    };
}
