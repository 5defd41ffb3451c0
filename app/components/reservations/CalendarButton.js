import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useWrite } from '../../hooks/useApi';
import ApiError from '../../services/ApiError';
import { http } from '../../services/http';
import { openLink } from '../../services/links';
import Button from '../Button';

async function openCalendarFile(path) {
    const link = await http.post(path, {});
    if (await openLink(link.url)) return;
    throw new ApiError({ code: 'no_calendar', message: "The calendar file couldn't be opened on this device." });
}

/** `url` is the route that gives a short-lived link to the calendar file, which the system then opens. */
export default function CalendarButton({ url }) {
    const { mutate, isPending } = useWrite(openCalendarFile);
    return (
        <Button
            title="Add to calendar"
            icon={CalendarPlus}
            variant="secondary"
            busy={isPending}
            onPress={() => mutate(url)}
        />
    );
}
