import { useState } from 'react';
import { http, newIdempotencyKey } from '../services/http';
import { queryClient } from '../services/queryClient';
import { useWrite } from './useApi';

/** An owner's write that replies with the venue. Its page shows the change at once, and every list is refetched. */
export const useVenueWrite = (send, options) =>
    useWrite(send, {
        invalidates: [['place'], ['venues'], ['feed'], ['slots'], ['reservations'], ['me']],
        onSuccess: (venue) => queryClient.setQueryData(['place', venue.id], (place) => place && { ...place, ...venue }),
        ...options,
    });

export function useCreateVenue() {
    // One key for the whole form, so that a retry after a timeout cannot make a second venue.
    const [idempotencyKey] = useState(newIdempotencyKey);
    return useVenueWrite((venue) => http.post('/venues', venue, { idempotencyKey }), { quiet: true });
}

export const useChangeVenue = (id, options) =>
    useVenueWrite((changes) => http.patch(`/venues/${id}`, changes), options);

export const useConfirmPin = (id) => useVenueWrite((pin) => http.post(`/venues/${id}/confirm-pin`, pin));

export const useDiscardVenue = (id) => useWrite(() => http.delete(`/venues/${id}`), { invalidates: [['me']] });
