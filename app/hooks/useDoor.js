import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { messageOf } from '../services/ApiError';
import { checkTicket, loadDoorList } from '../services/door';
import { readDoorLog } from '../services/doorLog';
import { haptics } from '../services/haptics';
import { useApiQuery } from './useApi';

const REFRESH_MS = 30_000;
const OUT_OF_SIGHT_MS = 3000;

export const useDoorEvents = (venueId) =>
    useApiQuery(['door', 'events', venueId], `/venues/${venueId}/door-events`, {
        meta: { persist: true },
        staleTime: 0,
        refetchInterval: ({ state }) => state.data?.items.length === 0 && REFRESH_MS,
    });

// These read what the phone has stored, so they run with no signal too.
const LOCAL = { networkMode: 'always', staleTime: 0 };

export const useDoorList = (postId, options) =>
    useQuery({
        queryKey: ['door', 'list', postId],
        queryFn: () => loadDoorList(postId),
        refetchOnReconnect: true,
        ...LOCAL,
        ...options,
    });

const whyUnchecked = (error) =>
    error.status === 403 ? 'You are not on this door' : (messageOf(error) ?? 'Sign in to scan');

/** One event's door: its list, this phone's entries that the list does not show yet, and the latest verdict. */
export function useDoor(postId) {
    const list = useDoorList(postId, { refetchInterval: REFRESH_MS });
    const entries = useQuery({
        queryKey: ['door', 'entries', postId, list.dataUpdatedAt],
        queryFn: async () => (await readDoorLog()).filter((scan) => scan.postId === postId),
        gcTime: 0,
        ...LOCAL,
    });
    const [verdict, setVerdict] = useState(null);
    const lastSeen = useRef(new Map());

    function show(outcome) {
        setVerdict((previous) => ({ ...outcome, turn: (previous?.turn ?? 0) + 1 }));
        (outcome.result === 'valid' ? haptics.success : haptics.error)();
        entries.refetch();
    }

    const { mutate: check, isPending } = useMutation({
        // One at a time, so that two reads of a code cannot both find it unused.
        scope: { id: 'door' },
        mutationFn: (code) => checkTicket(postId, code.trim()),
        onSuccess: show,
        onError: (error) => show({ result: 'failed', message: whyUnchecked(error) }),
    });

    /** The camera reports a code many times a second. It counts again only once it has been out of sight. */
    function checkSighting(code) {
        const seenAt = lastSeen.current.get(code) ?? 0;
        lastSeen.current.set(code, Date.now());
        if (Date.now() - seenAt > OUT_OF_SIGHT_MS) check(code);
    }

    return { list, entries: entries.data ?? [], verdict, isChecking: isPending, check, checkSighting };
}
