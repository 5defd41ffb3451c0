import ApiError from '../services/ApiError';
import { http } from '../services/http';
import { openLink } from '../services/links';
import { useWrite } from './useApi';

/** `path` is the route that gives a short-lived link to the calendar file, which the system then opens. */
export const useAddToCalendar = (path) =>
    useWrite(async () => {
        const link = await http.post(path, {});
        if (await openLink(link.url)) return;
        throw new ApiError({ code: 'no_calendar', message: "The calendar file couldn't be opened on this device." });
    });
