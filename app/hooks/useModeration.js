import { keepPreviousData } from '@tanstack/react-query';
import { http } from '../services/http';
import { invalidate } from '../services/queryClient';
import { usePagedQuery, useWrite } from './useApi';

export const useFileReport = () =>
    useWrite((report) => http.post('/reports', report), {
        invalidates: [['reports']],
        success: 'Thank you. We will look into it.',
        quiet: true,
    });

export const useReports = (status) => usePagedQuery(['reports', status], '/reports', { query: { status } });

/** A decision can change nearly anything. So can another operator's, which is why ours may have been refused. */
const useDecision = (path) =>
    useWrite((decision) => http.post(`${path}/${decision}`), { onSettled: () => invalidate([[]]) });

export const useDecideReport = (id) => useDecision(`/reports/${id}`);

export const usePendingClaims = () => usePagedQuery(['claims'], '/claims');

export const useDecideClaim = (id) => useDecision(`/claims/${id}`);

export const useOwnedVenues = (q) =>
    usePagedQuery(['ownedVenues', q], '/operator/venues', { query: { q }, placeholderData: keepPreviousData });

export const useVerifyVenue = (id) =>
    useWrite((verified) => http.put(`/venues/${id}/verification`, { verified }), { invalidates: [['ownedVenues']] });
