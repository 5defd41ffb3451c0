import { useApiQuery } from './useApi';

export const useMetrics = (postId, days) =>
    useApiQuery(['metrics', postId, days], `/metrics/${postId}`, { query: { days }, staleTime: 0 });
