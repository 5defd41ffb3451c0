/**
 * `{ ...first, ...second }`, for hot paths. Node 20 gives an object that starts with a spread and then gains a field
 * a hidden class of its own, which makes it five times slower to build, and slower to read wherever it goes.
 */
export const merged = (...parts) => Object.assign({}, ...parts);
