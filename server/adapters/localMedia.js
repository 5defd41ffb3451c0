export const createLocalMedia = (_config) => ({});
