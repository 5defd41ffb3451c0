import { useEffect } from 'react';
import { http } from '../services/http';

// Counting is never worth an error on screen, so a report that fails is dropped.
const report = (targetId, kind) => http.post('/interactions', { targetId, kind }, { background: true }).catch(() => {});

/** Counts one view when a screen opens. A refetch, or coming back to the screen, is not another. */
export function useRecordView(targetId) {
    useEffect(() => {
        if (targetId) report(targetId, 'view');
    }, [targetId]);
}

export const recordTap = (targetId) => report(targetId, 'tap');
