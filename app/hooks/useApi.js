import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useBanner } from '../context/BannerContext';
import { http } from '../services/http';
import { invalidate } from '../services/queryClient';

/** One GET. Options are react-query's, plus `query` for the query string, which the key must cover. */
export function useApiQuery(queryKey, path, { query, ...options } = {}) {
    return useQuery({ queryKey, queryFn: ({ signal }) => http.get(path, query, { signal }), ...options });
}

/** A list that comes as `{items, nextCursor}`: the infinite query, with every loaded page's `items` joined. */
export function usePagedQuery(queryKey, path, { query, ...options } = {}) {
    const result = useInfiniteQuery({
        queryKey,
        queryFn: ({ pageParam, signal }) => http.get(path, { ...query, cursor: pageParam }, { signal }),
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
        ...options,
    });
    const items = useMemo(() => result.data?.pages.flatMap((page) => page.items) ?? [], [result.data]);
    return { ...result, items };
}

/**
 * A write. Success refetches the `invalidates` keys and shows `success`; a failure drops a banner,
 * unless it is `quiet` because a form or the screen shows it.
 */
export function useWrite(
    mutationFn,
    { invalidates = [], success, quiet = false, onSuccess, onError, ...options } = {},
) {
    const { showBanner, showError } = useBanner();
    return useMutation({
        mutationFn,
        onSuccess: (...outcome) => {
            onSuccess?.(...outcome);
            invalidate(invalidates);
            if (success) showBanner({ title: success, tone: 'success' });
        },
        onError: (error, ...rest) => {
            onError?.(error, ...rest);
            if (!quiet) showError(error);
        },
        ...options,
    });
}
