import { http } from '../services/http';
import { useAffectedBookings } from './useAffectedBookings';
import { useApiQuery, usePagedQuery, useWrite } from './useApi';
import { useOnline } from './useOnline';
import { useReservationWrite } from './useReservations';

// A failed refresh is tried again by itself: nobody on the floor has a hand free to pull down.
const RETRY_MS = 10_000;
const refetchInterval = ({ state }) => state.status === 'error' && RETRY_MS;

export const useRequests = (venueId) =>
    usePagedQuery(['reservations', 'requests', venueId], `/venues/${venueId}/requests`, {
        query: { limit: 5 },
        refetchInterval,
    });

/** With no `date`, the evening under way at the venue. */
export const useDayBook = (venueId, date) =>
    useApiQuery(['reservations', 'day', venueId, date ?? 'today'], `/venues/${venueId}/reservations`, {
        query: { date },
        refetchInterval,
    });

/** Whether the bookings that `query` has loaded are no longer being kept up to date. */
export function useIsOutOfDate({ data, isError }) {
    const isOnline = useOnline();
    return Boolean(data) && (isError || !isOnline);
}

export const useMoveTable = (id) =>
    useReservationWrite((tableId) => http.put(`/reservations/${id}/table`, { tableId }));

export const useBookingSettings = (venueId) =>
    useApiQuery(['bookingSettings', venueId], `/venues/${venueId}/booking`, { gcTime: 0 });

export function useSaveBookingSettings(venueId) {
    const askAffected = useAffectedBookings();
    const save = (settings) =>
        askAffected((affected) => http.put(`/venues/${venueId}/booking`, { ...settings, affected }));
    return useWrite(save, {
        quiet: true,
        success: 'Booking settings saved',
        invalidates: [['bookingSettings', venueId], ['place', venueId], ['venues'], ['reservations'], ['slots']],
    });
}
