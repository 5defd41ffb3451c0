import { distanceKm } from '@city-plans/rules/geo.js';
import { useCallback, useMemo } from 'react';
import { useCity } from '../context/CityContext';
import { cachedCard } from '../services/cachedCard';
import { useApiQuery } from './useApi';

/** A place's whole page. */
export const usePlace = (id, options) => useApiQuery(['place', id], `/venues/${id}`, options);

/** As `usePlace`, with `place` standing in from the tapped card until the page arrives, or if it cannot. */
export function usePlaceAtOnce(id) {
    const { position } = useCity();
    const card = useMemo(() => cachedCard(id, 'openState'), [id]);
    const select = useCallback(
        (place) => ({ ...place, distanceKm: position ? distanceKm(position, place) : (card?.distanceKm ?? null) }),
        [position, card],
    );
    const query = usePlace(id, { select });
    return { query, place: query.error?.status === 404 ? undefined : (query.data ?? card) };
}
