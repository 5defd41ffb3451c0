import { createContext } from 'react';

/** `cover()` tells a screen that a sheet lies over it, and gives the function that tells it so no longer. */
export const CoverContext = createContext(null);
