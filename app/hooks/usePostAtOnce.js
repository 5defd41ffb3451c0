import { useMemo } from 'react';
import { cachedCard } from '../services/cachedCard';
import { usePost } from './usePosts';

/** As `usePost`, with `post` standing in from the tapped card until the page arrives, or if it cannot. */
export function usePostAtOnce(id) {
    const card = useMemo(() => cachedCard(id, 'startsLocal'), [id]);
    const query = usePost(id);
    return { query, post: query.error?.status === 404 ? undefined : (query.data ?? card) };
}
