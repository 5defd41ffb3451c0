import { createContext } from 'react';

/** Inside a sheet: `{setUnsaved}`, with which a form makes the sheet ask before it closes. Null elsewhere. */
export const SheetContext = createContext(null);
