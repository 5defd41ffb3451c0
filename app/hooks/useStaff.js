import { http } from '../services/http';
import { useApiQuery, useWrite } from './useApi';

const invalidates = [['staff'], ['me']];

export const useStaff = (venueId) => useApiQuery(['staff', venueId], `/venues/${venueId}/staff`, { staleTime: 0 });

// Under `notices`, because an invitation arrives with one and that refreshes them.
export const useStaffInvitations = () => useApiQuery(['notices', 'staff invitations'], '/staff/invitations');

export const useInviteStaff = (venueId) =>
    useWrite((invitation) => http.post(`/venues/${venueId}/staff`, invitation), { invalidates, quiet: true });

export const useAcceptInvitation = () =>
    useWrite((id) => http.post(`/staff/${id}/accept`), {
        invalidates: [...invalidates, ['notices']],
        success: 'The scanner is in your Business tab',
    });

export const useRemoveStaff = () =>
    useWrite((id) => http.delete(`/staff/${id}`), { invalidates: [...invalidates, ['notices']] });
