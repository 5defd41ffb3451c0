import { useIsRestoring, useQuery } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { http } from '../services/http';
import { logger } from '../services/logger';
import { forgetAccount, queryClient } from '../services/queryClient';
import { isPromptingSignIn, promptSignIn } from '../services/signInPrompt';
import { getToken, loadToken, setToken, subscribeToToken } from '../services/token';

const SessionContext = createContext(null);

export const ME_QUERY = {
    queryKey: ['me'],
    queryFn: ({ signal }) => http.get('/me', {}, { signal }),
    meta: { persist: true },
};

/** Runs `action` now for a member. A guest gets sign-up first, and the action is dropped if they close it. */
async function gate(action) {
    if (getToken()) return action();
    // A second tap, made before the screen covered the button, must not run the action twice.
    if (isPromptingSignIn()) return undefined;
    return (await promptSignIn('signUp')) ? action() : undefined;
}

async function beginSession({ token, user }) {
    // An expired session leaves its tickets on the phone, for that person only.
    const previous = queryClient.getQueryData(['me']);
    if (previous && previous.id !== user.id) {
        await setToken(null);
        await forgetAccount();
    }
    queryClient.setQueryData(['me'], user);
    await setToken(token);
    queryClient.invalidateQueries();
}

async function endSession() {
    await setToken(null);
    await forgetAccount();
}

function signOut() {
    // Leaving must work with no signal too, so the server is told without waiting for it.
    http.post('/auth/signout').catch(logger.warn);
    return endSession();
}

export function SessionProvider({ children }) {
    const [isLoaded, setLoaded] = useState(false);
    const isRestoring = useIsRestoring();
    const token = useSyncExternalStore(subscribeToToken, getToken);
    const { data: me } = useQuery({ ...ME_QUERY, enabled: token !== null });

    useEffect(() => {
        loadToken().then(() => setLoaded(true));
    }, []);

    const session = useMemo(() => {
        const isSignedIn = token !== null;
        const user = (isSignedIn && me) || null;
        // Signing out forgets the person, so one who is known without a token was signed out by the server.
        const expiredUser = (!isSignedIn && me) || null;
        return { token, isSignedIn, user, expiredUser, gate, beginSession, endSession, signOut };
    }, [token, me]);

    return <SessionContext value={session}>{isLoaded && !isRestoring ? children : null}</SessionContext>;
}

export const useSession = () => useContext(SessionContext);
