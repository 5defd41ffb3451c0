import { useSession } from '../context/SessionContext';
import { http } from '../services/http';
import { invalidate, queryClient } from '../services/queryClient';
import { useWrite } from './useApi';

const AUTH_PATHS = {
    signUp: '/auth/signup',
    signIn: '/auth/signin',
    verifyCode: '/auth/verify-code',
    forgotPassword: '/auth/forgot-password',
    resetPassword: '/auth/reset-password',
};

/** Returns `send(step, values)`, for a step of AUTH_PATHS. An answer that holds a token begins the session. */
export function useAuth() {
    const { beginSession } = useSession();
    return async (step, values) => {
        const answer = await http.post(AUTH_PATHS[step], values);
        if (answer.token) await beginSession(answer);
    };
}

/** A write that meets a 401 is repeated after sign-in. One to `/me` must not land on somebody else's account. */
function forThisPersonOnly() {
    const currentId = () => queryClient.getQueryData(['me'])?.id;
    const id = currentId();
    return { mayRepeat: () => currentId() === id };
}

export const useUpdateProfile = () =>
    useWrite((changes) => http.patch('/me', changes, forThisPersonOnly()), {
        onSuccess: (me) => queryClient.setQueryData(['me'], me),
        // The name and the photo show in reviews, comments and lists of people, so everything is stale.
        invalidates: [[]],
        quiet: true,
    });

/** Going public approves every waiting request, so `mayApprove(count)` is asked first, with a fresh count. */
export const useSetPrivate = (mayApprove) =>
    useWrite(async (isPrivate) => {
        const options = forThisPersonOnly();
        const waiting = isPrivate ? 0 : (await http.get('/me')).followRequestCount;
        if (!options.mayRepeat() || (waiting > 0 && !(await mayApprove(waiting)))) return;
        await http.patch('/me', { isPrivate }, options);
        await invalidate([['me'], ['follows'], ['people']]);
    });

export function useDeleteAccount() {
    const { endSession } = useSession();
    return useWrite((query) => http.delete('/me', undefined, { query, ...forThisPersonOnly() }), {
        onSuccess: endSession,
        success: 'Your account was deleted',
        quiet: true,
    });
}
