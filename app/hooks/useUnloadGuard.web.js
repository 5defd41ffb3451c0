import { useEffect } from 'react';

/** Has the browser ask before a reload, a closed tab or another site loses unsaved work. */
export function useUnloadGuard(isUnsaved) {
    useEffect(() => {
        if (!isUnsaved) return undefined;
        const ask = (event) => event.preventDefault();
        addEventListener('beforeunload', ask);
        return () => removeEventListener('beforeunload', ask);
    }, [isUnsaved]);
}
