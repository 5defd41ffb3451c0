import { useEffect } from 'react';
import { useCity } from '../context/CityContext';
import { useApiQuery, usePagedQuery } from './useApi';

const ROWS_ON_SCREEN = 6;

/**
 * Places or events (`resource` is 'venues' or 'events') in the chosen city. Each set of filters has its own key,
 * so a slow reply to an earlier one cannot replace a later one.
 */
export function useSearch(resource, filters) {
    const { city, position } = useCity();
    const query = { city: city.id, ...position, ...filters };
    const results = usePagedQuery([resource, query], `/${resource}`, {
        query,
        // The last rows stay while the next letter's load, but never stand in for another city, day or table.
        placeholderData: (previous, { queryKey } = {}) =>
            queryKey && withoutText(queryKey) === withoutText([resource, query]) ? previous : undefined,
    });

    // The server ends a page early when it has looked at many places and found few; there is nothing to scroll yet.
    const { items, hasNextPage, isFetching, isError, isPlaceholderData, fetchNextPage } = results;
    const isShort = hasNextPage && items.length < ROWS_ON_SCREEN && !isError && !isPlaceholderData;
    useEffect(() => {
        if (isShort && !isFetching) fetchNextPage();
    }, [isShort, isFetching, fetchNextPage]);

    const isUnsettled = isShort || isPlaceholderData;
    const isStuck = isPlaceholderData && results.fetchStatus === 'paused';
    return isStuck || (isUnsettled && items.length === 0) ? { ...results, data: undefined, items: [] } : results;
}

const withoutText = ([resource, query]) => JSON.stringify([resource, { ...query, q: null }]);

export const useAreas = (cityId) => useApiQuery(['areas', cityId], `/cities/${cityId}/areas`);
