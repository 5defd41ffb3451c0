import { HOUR_MS } from '@city-plans/rules/constants.js';
import { useEffect, useMemo, useState } from 'react';
import { logger } from '../services/logger';
import { accountKey, readStored, writeStored } from '../services/storage';

// The server deletes an upload that has gone unused for a day.
const PHOTOS_KEEP_MS = 23 * HOUR_MS;

function revive(stored) {
    if (stored && Date.now() - stored.startedAt < PHOTOS_KEEP_MS) return stored;
    const { photos, ...words } = stored?.values ?? {};
    return { startedAt: Date.now(), values: stored && words };
}

/**
 * An unsent review, kept on the phone until it is sent or discarded, or its author signs out.
 * Null while it is read; then `{restored, keep(values), clear()}`.
 */
export function useReviewDraft(venueId) {
    const key = accountKey(`reviewDraft.${venueId}`);
    const [draft, setDraft] = useState(null);

    useEffect(() => {
        readStored(key).then((stored) => setDraft(revive(stored)));
    }, [key]);

    return useMemo(() => {
        const write = (value) => writeStored(key, value).catch(logger.warn);
        return (
            draft && { restored: draft.values, keep: (values) => write({ ...draft, values }), clear: () => write(null) }
        );
    }, [draft, key]);
}
