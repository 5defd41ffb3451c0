import { findCity } from '@city-plans/rules/cities/index.js';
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

/** Where a new venue's pin starts. The venue stays pending until its owner has placed it. */
function roughPosition({ city, area }) {
    const areas = queryClient.getQueryData(['areas', city])?.items ?? [];
    const { lat, lng } = areas.find(({ name }) => name === area) ?? findCity(city);
    return { lat, lng };
}

export function useCreateVenue() {
    // One key for the whole form, so that a retry after a timeout cannot make a second venue.
    const [idempotencyKey] = useState(newIdempotencyKey);
    const send = (venue) => http.post('/venues', { ...venue, ...roughPosition(venue) }, { idempotencyKey });
    return useVenueWrite(send, { quiet: true });
}

export const useChangeVenue = (id, options) =>
    useVenueWrite((changes) => http.patch(`/venues/${id}`, changes), options);

export const useConfirmPin = (id) => useVenueWrite((pin) => http.post(`/venues/${id}/confirm-pin`, pin));

export const useDiscardVenue = (id) => useWrite(() => http.delete(`/venues/${id}`), { invalidates: [['me']] });
