/** A request that cannot be met. It reaches the caller as `{code, message, ...details}`; the message is fit to show. */
export class Refusal extends Error {
    constructor(status, code, message, details = {}) {
        super(message);
        Object.assign(this, { status, code, details });
    }
}

/** A problem that the person at the command line can fix. It is printed as one line, with no stack. */
export class SetupError extends Error {}

export const invalid = (field, message) => new Refusal(400, 'invalid_input', message, { fields: { [field]: message } });

export const signInRequired = () => new Refusal(401, 'sign_in_required', 'Sign in to continue.');

export const forbidden = (message = "You don't have access to this.") => new Refusal(403, 'forbidden', message);

export const notFound = (what) => new Refusal(404, 'not_found', `We can't find that ${what}.`);

export const conflict = (code, message, details) => new Refusal(409, code, message, details);
