import { findCity } from '@city-plans/rules/cities/index.js';
import { useState } from 'react';
import { createOnce } from '../services/creation';
import { http } from '../services/http';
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

/** A venue's city cannot be changed, so one that was made from older details is discarded and made anew. */
function venueCreator() {
    let createAnew;
    return createOnce('/venues', async ({ id }, venue) => {
        await http.delete(`/venues/${id}`).catch((error) => error.status === 404 || Promise.reject(error));
        createAnew ??= venueCreator();
        return createAnew(venue);
    });
}

export function useCreateVenue() {
    const [create] = useState(venueCreator);
    return useVenueWrite((venue) => create({ ...venue, ...roughPosition(venue) }), { quiet: true });
}

export const useChangeVenue = (id, options) =>
    useVenueWrite((changes) => http.patch(`/venues/${id}`, changes), options);

export const useConfirmPin = (id) => useVenueWrite((pin) => http.post(`/venues/${id}/confirm-pin`, pin));

export const useDiscardVenue = (id) => useWrite(() => http.delete(`/venues/${id}`), { invalidates: [['me']] });
