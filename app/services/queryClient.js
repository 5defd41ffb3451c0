import { DAY_MS, MINUTE_MS } from '@city-plans/rules/constants.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { accountKey, wipeAccountStorage } from './storage';

// A ticket bought weeks ago, and the scanner's events, must still open with no signal.
// Other stored replies only make a start quick.
const LASTING = ['tickets', 'reservations', 'door', 'me', 'config'];
const STORED_FOR_MS = 7 * DAY_MS;

const isLasting = ({ queryKey }) => LASTING.includes(queryKey[0]);
const isRefusal = ({ status }) => status >= 400 && status < 500;

export const queryClient = new QueryClient({
    defaultOptions: {
        queries: {
            staleTime: 15_000,
            gcTime: 30 * MINUTE_MS,
            retry: (failures, error) => failures < 1 && !isRefusal(error) && error.code !== 'timeout',
        },
        // A write fails at once when offline, instead of waiting to be sent later.
        mutations: { networkMode: 'always' },
    },
});
LASTING.forEach((resource) => queryClient.setQueryDefaults([resource], { gcTime: Infinity }));

/** Android refuses a stored value of over 2 MB, so a long scroll keeps only its first page. */
function forStorage(query) {
    const { data } = query.state;
    const kept =
        data.pages && !isLasting(query)
            ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
            : data;
    // A failed refresh does not spoil what was loaded before it.
    const state = { ...query.state, data: kept, status: 'success', error: null, fetchFailureReason: null };
    return { ...query, state, promise: undefined };
}

export const persistOptions = {
    persister: createAsyncStoragePersister({
        storage: AsyncStorage,
        key: accountKey('queries'),
        throttleTime: 250,
        serialize: (stored) =>
            JSON.stringify({
                ...stored,
                clientState: { mutations: [], queries: stored.clientState.queries.map(forStorage) },
            }),
    }),
    maxAge: Infinity,
    dehydrateOptions: {
        shouldDehydrateQuery: (query) =>
            query.meta?.persist === true &&
            query.state.data != null &&
            (isLasting(query) || Date.now() - query.state.dataUpdatedAt < STORED_FOR_MS),
    },
};

export const invalidate = (queryKeys) =>
    Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));

/** Drops all that was loaded or stored for the last person, from memory and from the phone. */
export async function forgetAccount() {
    queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'config' });
    await wipeAccountStorage();
}
