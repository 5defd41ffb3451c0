import { PEOPLE_SEARCH_MIN_LENGTH } from '@city-plans/rules/social/schemas.js';
import { http } from '../services/http';
import { invalidate } from '../services/queryClient';
import { useApiQuery, usePagedQuery, useWrite } from './useApi';

const PEOPLE = [['follows'], ['people'], ['me']];

// Who follows or blocks whom decides which plans, reviews and comments show, and in what order.
const SEEN_THROUGH_PEOPLE = [['plans'], ['feed'], ['reviews'], ['comments'], ['place']];

export const useProfile = (id) => useApiQuery(['people', id], `/users/${id}`);

export const usePeopleSearch = (q) =>
    usePagedQuery(['people', 'search', q], '/users', { query: { q }, enabled: q.length >= PEOPLE_SEARCH_MIN_LENGTH });

/** `list` is followers, following or requests. */
export const useFollows = (list, options) =>
    usePagedQuery(['follows', list], '/follows', { query: { list }, ...options });

export const useBlocked = () => usePagedQuery(['follows', 'blocked'], '/blocks');

const CHANGES = {
    follow: (id) => http.post('/follows', { followeeId: id }),
    unfollow: (id) => http.delete(`/follows/${id}`),
    approve: (id) => http.post(`/follows/${id}/approve`),
    decline: (id) => http.post(`/follows/${id}/decline`),
    removeFollower: (id) => http.delete(`/followers/${id}`),
    block: (id) => http.post('/blocks', { userId: id }),
    unblock: (id) => http.delete(`/blocks/${id}`),
};

/** `mutate(change)` takes a key of CHANGES, and stays pending until the screen has the result. */
export const useChangeRelation = (personId) =>
    useWrite((change) => CHANGES[change](personId).then(() => invalidate(PEOPLE)), {
        invalidates: SEEN_THROUGH_PEOPLE,
    });
