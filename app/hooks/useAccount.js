import { useSession } from '../context/SessionContext';
import { http } from '../services/http';
import { queryClient } from '../services/queryClient';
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

export const useUpdateProfile = (options) =>
    useWrite((changes) => http.patch('/me', changes), {
        onSuccess: (me) => queryClient.setQueryData(['me'], me),
        // The name and the photo show in reviews, comments and lists of people, so everything is stale.
        invalidates: [[]],
        ...options,
    });

export function useDeleteAccount() {
    const { endSession } = useSession();
    return useWrite((query) => http.delete('/me', undefined, { query }), {
        onSuccess: endSession,
        success: 'Your account was deleted',
        quiet: true,
    });
}
