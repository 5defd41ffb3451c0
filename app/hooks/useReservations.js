import { usePagedQuery } from './useApi';

export const useReservations = (segment) =>
    usePagedQuery(['reservations', 'mine', segment], '/reservations', { query: { segment } });
