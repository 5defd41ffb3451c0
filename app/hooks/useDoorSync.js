import { useEffect } from 'react';
import { useSession } from '../context/SessionContext';
import { sendOfflineEntries } from '../services/doorLog';
import { invalidate } from '../services/queryClient';
import { useOnline } from './useOnline';

const RETRY_MS = 15_000;

/** Sends offline scans as soon as there is a signal, whichever screen is open. */
export function useDoorSync() {
    const { user, isSignedIn } = useSession();
    const canSend = useOnline() && isSignedIn && user?.venues.length > 0;

    useEffect(() => {
        if (!canSend) return undefined;
        const send = () => sendOfflineEntries().then((sent) => sent && invalidate([['door']]));
        send();
        const timer = setInterval(send, RETRY_MS);
        return () => clearInterval(timer);
    }, [canSend]);
}
