/** Only a browser can be reloaded, or left for another site. */
export function useUnloadGuard() {}
