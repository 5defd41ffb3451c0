import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useAddToCalendar } from '../../hooks/useAddToCalendar';
import Button from '../Button';

export default function CalendarButton({ url }) {
    const { mutate, isPending } = useAddToCalendar(url);
    return (
        <Button
            title="Add to calendar"
            icon={CalendarPlus}
            variant="secondary"
            busy={isPending}
            onPress={() => mutate()}
        />
    );
}
