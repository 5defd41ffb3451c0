import { distanceKm } from '@city-plans/rules/geo.js';
import { useCallback, useMemo } from 'react';
import { useCity } from '../context/CityContext';
import { queryClient } from '../services/queryClient';
import { useApiQuery } from './useApi';

// Deep enough for a paged feed: pages, a page, its items, a card, its venue.
const CARD_DEPTH = 5;

function findCard(data, id, depth) {
    if (typeof data !== 'object' || data === null) return undefined;
    if (data.id === id && data.openState && data.name) return data;
    if (depth === 0) return undefined;
    for (const part of Object.values(data)) {
        const card = findCard(part, id, depth - 1);
        if (card) return card;
    }
    return undefined;
}

/** The card of a place from whichever list last loaded it. */
function cachedCard(id) {
    const newestFirst = queryClient
        .getQueryCache()
        .getAll()
        .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
    const card = findCard(
        newestFirst.map((query) => query.state.data),
        id,
        CARD_DEPTH + 1,
    );
    return card && { ...card, isPartial: true };
}

/** A place's whole page. */
export const usePlace = (id, options) => useApiQuery(['place', id], `/venues/${id}`, options);

/** As `usePlace`, with `place` standing in from the tapped card until the page arrives, or if it cannot. */
export function usePlaceAtOnce(id) {
    const { position } = useCity();
    const card = useMemo(() => cachedCard(id), [id]);
    const select = useCallback(
        (place) => ({ ...place, distanceKm: position ? distanceKm(position, place) : (card?.distanceKm ?? null) }),
        [position, card],
    );
    const query = usePlace(id, { select });
    return { query, place: query.error?.status === 404 ? undefined : (query.data ?? card) };
}
