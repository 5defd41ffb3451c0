import { useEffect } from 'react';
import { useSession } from '../context/SessionContext';
import { invalidate } from '../services/queryClient';
import { openSocket } from '../services/socket';

/** What an event makes stale, by the first word of its type. */
const STALE_AFTER = {
    reservation: [['reservations'], ['slots']],
    ticket: [['tickets']],
    follow: [['follows'], ['me'], ['people'], ['plans']],
    notice: [['notices'], ['me']],
};

export function useRealtime() {
    const { token } = useSession();
    useEffect(() => {
        if (!token) return undefined;
        return openSocket(token, {
            // Events sent while the socket was down are not repeated.
            onReady: () => invalidate(Object.values(STALE_AFTER).flat()),
            onEvent: ({ type }) => invalidate(STALE_AFTER[type.split('.')[0]] ?? []),
            // The refetch meets the 401, which opens sign-in.
            onSignedOut: () => invalidate([['me']]),
        });
    }, [token]);
}
