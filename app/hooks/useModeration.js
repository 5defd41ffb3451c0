import { keepPreviousData } from '@tanstack/react-query';
import { http } from '../services/http';
import { usePagedQuery, useWrite } from './useApi';

export const useFileReport = () =>
    useWrite((report) => http.post('/reports', report), {
        invalidates: [['reports']],
        success: 'Thank you. We will look into it.',
        quiet: true,
    });

export const useReports = (status) => usePagedQuery(['reports', status], '/reports', { query: { status } });

// A decision can remove nearly anything, so everything is stale after it.
export const useDecideReport = (id) =>
    useWrite((decision) => http.post(`/reports/${id}/${decision}`), { invalidates: [[]] });

export const useOwnedVenues = (q) =>
    usePagedQuery(['ownedVenues', q], '/operator/venues', { query: { q }, placeholderData: keepPreviousData });

export const useVerifyVenue = (id) =>
    useWrite((verified) => http.put(`/venues/${id}/verification`, { verified }), { invalidates: [['ownedVenues']] });
