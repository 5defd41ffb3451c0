/** Rejects if `promise` takes longer than `milliseconds`. For adapters, which may hang. */
export function withDeadline(promise, milliseconds) {
    let timer;
    const late = new Promise((_, reject) => {
        timer = setTimeout(() => reject(new Error(`No answer within ${milliseconds} ms`)), milliseconds).unref();
    });
    return Promise.race([promise, late]).finally(() => clearTimeout(timer));
}
