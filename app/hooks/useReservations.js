import { keepPreviousData } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { http } from '../services/http';
import { queryClient } from '../services/queryClient';
import { useApiQuery, usePagedQuery, useWrite } from './useApi';
import { useRetriedPost } from './useRetriedPost';

const STALE_AFTER_WRITE = [['reservations'], ['slots']];
const STORED = { persist: true };

const reservationKey = (id) => ['reservations', 'one', id];

/** The member's own reservations: `upcoming` soonest first, or `past` latest first. */
export function useReservations(segment) {
    const { isSignedIn } = useSession();
    const options = { query: { segment }, enabled: isSignedIn, meta: STORED };
    return usePagedQuery(['reservations', 'mine', segment], '/reservations', options);
}

const listed = (id) =>
    queryClient
        .getQueriesData({ queryKey: ['reservations', 'mine'] })
        .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
        .find((reservation) => reservation.id === id);

/** Starts from the stored lists, and keeps the upcoming one fresh, so that a new booking opens with no signal too. */
export function useReservation(id) {
    useReservations('upcoming');
    return useApiQuery(reservationKey(id), `/reservations/${id}`, { initialData: () => listed(id), staleTime: 0 });
}

/** The last day's slots stay while the next load, so that the sheet does not jump. */
export const useSlots = (venueId, query) =>
    useApiQuery(['slots', venueId, query], `/venues/${venueId}/slots`, {
        query,
        staleTime: 0,
        gcTime: 0,
        placeholderData: keepPreviousData,
    });

/** A write that answers with the reservation. A refusal usually means that our copy is old, so that refetches too. */
export function useReservationWrite(send, options) {
    return useWrite(send, {
        invalidates: STALE_AFTER_WRITE,
        onSuccess: (reservation) => queryClient.setQueryData(reservationKey(reservation.id), reservation),
        onError: () => STALE_AFTER_WRITE.forEach((queryKey) => queryClient.invalidateQueries({ queryKey })),
        ...options,
    });
}

export function useNewReservation(path) {
    const post = useRetriedPost();
    return useReservationWrite((body) => post(path, body), { quiet: true });
}

export const useChangeReservation = (id) =>
    useReservationWrite((details) => http.patch(`/reservations/${id}`, details), {
        quiet: true,
        success: 'Booking changed',
    });

/** `action` is accept, decline, cancel or no-show. */
export const useReservationAction = (id, action, options) =>
    useReservationWrite((body) => http.post(`/reservations/${id}/${action}`, body ?? {}), options);
