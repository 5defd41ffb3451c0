// A browser has no keychain, so the origin's own storage stands in.
export const readSecret = async (key) => localStorage.getItem(key);
export const writeSecret = async (key, value) => localStorage.setItem(key, value);
export const deleteSecret = async (key) => localStorage.removeItem(key);
