import { useSession } from '../context/SessionContext';
import { usePagedQuery } from './useApi';

export const useWhoIsGoing = (targetId) =>
    usePagedQuery(['plans', 'going', targetId], '/going', { query: { targetId } });

/** One person's upcoming plans or, with no `userId`, those of everyone whom the viewer follows. */
export function usePlans(userId) {
    const { user } = useSession();
    // Other people's plans are not kept on the phone: they can withdraw the right to see them.
    const meta = { persist: Boolean(userId) && userId === user?.id };
    return usePagedQuery(['plans', userId ?? 'friends'], userId ? `/users/${userId}/plans` : '/plans', { meta });
}
