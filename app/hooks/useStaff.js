import { http } from '../services/http';
import { useApiQuery, useWrite } from './useApi';

const invalidates = [['notices'], ['me']];

// Both lists are under `notices`, because an invitation or its answer arrives with one, which refreshes them.
export const useStaff = (venueId) =>
    useApiQuery(['notices', 'staff', venueId], `/venues/${venueId}/staff`, { staleTime: 0 });

export const useStaffInvitations = () => useApiQuery(['notices', 'staff invitations'], '/staff/invitations');

export const useInviteStaff = (venueId) =>
    useWrite((invitation) => http.post(`/venues/${venueId}/staff`, invitation), { invalidates, quiet: true });

export const useAcceptInvitation = () =>
    useWrite((id) => http.post(`/staff/${id}/accept`), {
        invalidates,
        success: 'The scanner is in your Business tab',
    });

export const useRemoveStaff = () => useWrite((id) => http.delete(`/staff/${id}`), { invalidates });
