/** A failed call. `message` is fit to show, and `status` is 0 when no answer came. */
export default class ApiError extends Error {
    constructor({ code, message, fields, ...details }, status = 0) {
        super(message);
        Object.assign(this, { code, fields, details, status });
    }
}

export const offlineError = () => new ApiError({ code: 'offline', message: "You're offline. Connect and try again." });

/** What to tell the user about a failure; null when they chose it, by closing the sign-in screen or cancelling. */
export function messageOf(error) {
    if (error.code === 'dismissed') return null;
    return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}
