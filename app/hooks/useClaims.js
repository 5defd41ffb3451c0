import { http } from '../services/http';
import { useApiQuery, useWrite } from './useApi';
import { useDebounced } from './useDebounced';

const MIN_NAME_LENGTH = 3;

/** Listed places with no owner and a name like the one being typed. */
export function useClaimablePlaces(city, typedName) {
    const name = useDebounced(typedName.trim());
    const enabled = Boolean(city) && name.length >= MIN_NAME_LENGTH;
    const { data } = useApiQuery(['venues', 'claimable', city, name], '/claimable-venues', {
        query: { city, name },
        enabled,
        placeholderData: (previous) => previous,
    });
    return (enabled && data?.items) || [];
}

export const useClaimPlace = (id) =>
    useWrite((claim) => http.post(`/venues/${id}/claims`, claim), { invalidates: [['place', id]], quiet: true });
