import { MINUTE_MS } from '@city-plans/rules/constants.js';
import { useSession } from '../context/SessionContext';
import { http } from '../services/http';
import { invalidate, queryClient } from '../services/queryClient';
import { useApiQuery, usePagedQuery, useWrite } from './useApi';

const MARKS = ['marks'];
const NO_MARKS = { saved: [], going: [] };

/** One request serves every heart and Going button in the app. */
function useMarks(select) {
    const { isSignedIn } = useSession();
    const options = { select, enabled: isSignedIn, staleTime: 5 * MINUTE_MS, meta: { persist: true } };
    const { data } = useApiQuery(MARKS, '/me/marks', options);
    return isSignedIn && data !== undefined ? data : select(NO_MARKS);
}

const selectSaved = ({ saved }) => saved;

export const useSavedIds = () => useMarks(selectSaved);

export const useIsSaved = (targetId) => useMarks(({ saved }) => saved.includes(targetId));

/** The upcoming dates on which the viewer is going to a place or a post. */
export const useGoingDates = (targetId) =>
    useMarks(({ going }) => going.filter((mark) => mark.targetId === targetId).map(({ date }) => date));

export const useSaves = () => usePagedQuery(['saves'], '/saves', { meta: { persist: true } });

function showSaved(targetId, isSaved) {
    queryClient.setQueryData(MARKS, (marks = NO_MARKS) => ({
        ...marks,
        saved: [...marks.saved.filter((id) => id !== targetId), ...(isSaved ? [targetId] : [])],
    }));
}

/** The heart changes at once. Quick taps are sent in order, and the server has the last word. */
export const useSetSaved = () =>
    useWrite(
        ({ isSaved, ...target }) => (isSaved ? http.post('/saves', target) : http.delete(`/saves/${target.targetId}`)),
        {
            mutationKey: MARKS,
            scope: { id: 'saves' },
            invalidates: [['saves']],
            async onMutate({ targetId, isSaved }) {
                await queryClient.cancelQueries({ queryKey: MARKS });
                showSaved(targetId, isSaved);
            },
            onError: (_error, { targetId, isSaved }) => showSaved(targetId, !isSaved),
            onSettled() {
                if (queryClient.isMutating({ mutationKey: MARKS }) === 1) invalidate([MARKS]);
            },
        },
    );

/** It stays pending until the marks are read again, so that a button never shows its old state in between. */
export const useSetGoing = (targetId) =>
    useWrite(
        async ({ isGoing, date }) => {
            if (isGoing) await http.post('/going', { targetId, date });
            else await http.delete(`/going/${targetId}`, undefined, { query: { date } });
            await invalidate([MARKS]);
        },
        { invalidates: [['plans'], ['people'], ['me']] },
    );
