import { useCallback, useEffect, useState } from 'react';
import { logger } from '../services/logger';
import { readStored, writeStored } from '../services/storage';

/** State that outlives the app: `[value, setValue, isLoaded]`. */
export function usePreference(key, fallback = null) {
    const [stored, setStored] = useState(null);

    useEffect(() => {
        readStored(key).then((value) => setStored((current) => (current?.key === key ? current : { key, value })));
    }, [key]);

    const setValue = useCallback(
        (value) => {
            setStored({ key, value });
            writeStored(key, value).catch(logger.warn);
        },
        [key],
    );

    const isLoaded = stored?.key === key;
    return [(isLoaded ? stored.value : null) ?? fallback, setValue, isLoaded];
}
