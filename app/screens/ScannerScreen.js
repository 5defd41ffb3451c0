import CalendarX from 'lucide-react-native/icons/calendar-x';
import EventDoor from '../components/door/EventDoor';
import EventSwitch from '../components/door/EventSwitch';
import EmptyState from '../components/EmptyState';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import { useDoorEvents } from '../hooks/useDoor';
import { formatDateTime } from '../utils/time';

export default function ScannerScreen({ navigation, route }) {
    const { venueId, postId } = route.params;
    const query = useDoorEvents(venueId);
    const events = query.data?.items ?? [];
    const event = events.find(({ id }) => id === postId) ?? events[0];

    if (!event) {
        const message = 'An event appears here as soon as it is published.';
        return (
            <Screen title="Scanner">
                <QueryState query={query}>
                    {() => <EmptyState icon={CalendarX} title="No events to scan" message={message} />}
                </QueryState>
            </Screen>
        );
    }

    const change = events.length > 1 && (
        <EventSwitch events={events} value={event.id} onChange={(id) => navigation.setParams({ postId: id })} />
    );
    return (
        <Screen title={event.title} subtitle={formatDateTime(event.startsLocal)} right={change} scroll={false}>
            <EventDoor key={event.id} postId={event.id} />
        </Screen>
    );
}
