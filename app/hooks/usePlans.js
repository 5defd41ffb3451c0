import { usePagedQuery } from './useApi';

export const useWhoIsGoing = (targetId) =>
    usePagedQuery(['plans', 'going', targetId], '/going', { query: { targetId } });

/** One person's upcoming plans or, with no `userId`, those of everyone whom the viewer follows. */
export const usePlans = (userId) =>
    usePagedQuery(['plans', userId ?? 'friends'], userId ? `/users/${userId}/plans` : '/plans');
