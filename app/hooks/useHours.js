import { http } from '../services/http';
import { useAffectedBookings } from './useAffectedBookings';
import { useVenueWrite } from './useVenues';

/** An owner's changes of hours. Each resolves once it is saved, and otherwise rejects for its caller to show why. */
export function useHoursChanges(venueId) {
    const askAffected = useAffectedBookings();
    const { mutateAsync: change } = useVenueWrite(
        ({ method, path, body }) =>
            askAffected((affected) => {
                const url = `/venues/${venueId}/${path}`;
                return body
                    ? http[method](url, { ...body, affected })
                    : http[method](url, undefined, { query: { affected } });
            }),
        { quiet: true, success: 'Hours saved' },
    );

    return {
        saveUsualHours: (body) => change({ method: 'put', path: 'hours', body }),
        saveSpecialDay: ({ date, ...body }) => change({ method: 'put', path: `special-days/${date}`, body }),
        saveClosure: (body) => change({ method: 'post', path: 'closures', body }),
        removeException: ({ kind, from }) =>
            change({ method: 'delete', path: `${kind === 'special' ? 'special-days' : 'closures'}/${from}` }),
    };
}
