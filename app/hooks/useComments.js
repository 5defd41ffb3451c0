import { http } from '../services/http';
import { usePagedQuery, useWrite } from './useApi';
import { useRetriedPost } from './useRetriedPost';

const keyOf = (venueId) => ['comments', venueId];

export const useComments = (venueId) =>
    usePagedQuery(keyOf(venueId), `/venues/${venueId}/comments`, { query: { limit: 10 } });

export function usePostComment(venueId) {
    const post = useRetriedPost();
    return useWrite((text) => post('/comments', { venueId, text }), { invalidates: [keyOf(venueId)], quiet: true });
}

export const useHideComment = ({ id, venueId }) =>
    useWrite((hidden) => http.patch(`/comments/${id}`, { hidden }), { invalidates: [keyOf(venueId)] });

export const useDeleteComment = ({ id, venueId }) =>
    useWrite(() => http.delete(`/comments/${id}`), { invalidates: [keyOf(venueId)] });
