/* eslint-disable no-console -- the one place that writes to the console */
export const logger = {
    warn: (...details) => __DEV__ && console.warn(...details),
    error: (...details) => console.error(...details),
};
