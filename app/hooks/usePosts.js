import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { createOnce } from '../services/creation';
import { http } from '../services/http';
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

/** The post may have been on sale meanwhile, so a ticket type that keeps its name keeps its buyers. */
async function amendNewPost({ id }, fields) {
    const saved = (await http.get(`/posts/${id}`)).ticketTypes;
    const ticketTypes = fields.ticketTypes.map((type) => {
        const index = saved.findIndex(({ name }) => name === type.name.trim());
        return index < 0 ? type : { ...type, id: saved.splice(index, 1)[0].id };
    });
    return http.patch(`/posts/${id}`, { ...fields, ticketTypes });
}

/** Creates a post when there is no `id`. */
export function useSavePost(id) {
    const [create] = useState(() => createOnce('/posts', amendNewPost));
    const save = (fields) => (id ? http.patch(`/posts/${id}`, fields) : create(fields));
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
