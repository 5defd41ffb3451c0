import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { http, newIdempotencyKey } from '../services/http';
import { queryClient } from '../services/queryClient';
import { useApiQuery, usePagedQuery, useWrite } from './useApi';

const LIVE_EVERY_MS = 5000;
const SHOWN_IN = [['post'], ['posts'], ['sales'], ['place'], ['feed'], ['events'], ['door']];

// The socket speaks only to the people concerned, and anybody's purchase moves these counts.
function useLiveCounts(hasCounts) {
    const isFocused = useIsFocused();
    return { staleTime: 0, refetchInterval: ({ state }) => isFocused && hasCounts(state.data) && LIVE_EVERY_MS };
}

const isSelling = (post) => post?.status === 'published' && post.ticketTypes.length > 0;

export const usePost = (id) => useApiQuery(['post', id], `/posts/${id}`, useLiveCounts(isSelling));

export const useVenuePosts = (venueId, state) =>
    usePagedQuery(['posts', venueId, state], `/venues/${venueId}/posts`, { query: { state } });

export const useSales = (id) => useApiQuery(['sales', id], `/posts/${id}/sales`, useLiveCounts(Boolean));

export function useOrders(id, q) {
    // A refetch loads every page again, so a list that has been scrolled far is left to rest.
    const live = useLiveCounts((list) => list?.pages.length === 1);
    return usePagedQuery(['sales', id, 'orders', q], `/posts/${id}/orders`, { query: { q }, ...live });
}

/** Creates a post when there is no `id`. Sending a new one again after a timeout does not make a second. */
export function useSavePost(id) {
    const [idempotencyKey] = useState(newIdempotencyKey);
    const save = (fields) =>
        id ? http.patch(`/posts/${id}`, fields) : http.post('/posts', fields, { idempotencyKey });
    return useWrite(save, {
        quiet: true,
        invalidates: SHOWN_IN,
        onSuccess: (post) => queryClient.setQueryData(['post', post.id], post),
    });
}

export function usePostActions(id) {
    const useAction = (call, success) => useWrite(call, { invalidates: SHOWN_IN, success });
    return {
        publish: useAction(() => http.patch(`/posts/${id}`, { status: 'published' }), 'Published'),
        end: useAction(() => http.patch(`/posts/${id}`, { status: 'ended' }), 'Post ended'),
        cancel: useAction(() => http.post(`/posts/${id}/cancel`), 'Event cancelled'),
        remove: useAction(() => http.delete(`/posts/${id}`), 'Draft deleted'),
    };
}

export const useRefund = (ticketId) =>
    useWrite(() => http.post(`/tickets/${ticketId}/refund`), {
        invalidates: [['sales'], ['post'], ['posts']],
        success: 'Ticket refunded',
    });
