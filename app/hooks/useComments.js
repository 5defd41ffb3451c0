import { useRef } from 'react';
import { http, newIdempotencyKey } from '../services/http';
import { usePagedQuery, useWrite } from './useApi';

const keyOf = (venueId) => ['comments', venueId];

export const useComments = (venueId) =>
    usePagedQuery(keyOf(venueId), `/venues/${venueId}/comments`, { query: { limit: 10 } });

export function usePostComment(venueId) {
    // Sending the same words again after a timeout must not post them twice.
    const attempt = useRef(null);
    async function post(text) {
        if (attempt.current?.text !== text) attempt.current = { text, idempotencyKey: newIdempotencyKey() };
        await http.post('/comments', { venueId, text }, { idempotencyKey: attempt.current.idempotencyKey });
        attempt.current = null;
    }
    return useWrite(post, { invalidates: [keyOf(venueId)], quiet: true });
}

export const useHideComment = ({ id, venueId }) =>
    useWrite((hidden) => http.patch(`/comments/${id}`, { hidden }), { invalidates: [keyOf(venueId)] });

export const useDeleteComment = ({ id, venueId }) =>
    useWrite(() => http.delete(`/comments/${id}`), { invalidates: [keyOf(venueId)] });
