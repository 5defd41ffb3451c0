import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import Chip from '../components/Chip';
import ChipRow from '../components/ChipRow';
import EventDoor from '../components/door/EventDoor';
import EmptyState from '../components/EmptyState';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import { useDoorEvents } from '../hooks/useDoor';
import { formatDateTime } from '../utils/time';

export default function ScannerScreen({ route }) {
    const query = useDoorEvents(route.params.venueId);
    const [chosenId, setChosenId] = useState(null);
    const events = query.data?.items ?? [];
    const event = events.find(({ id }) => id === chosenId) ?? events[0];

    return (
        <Screen title="Scanner" subtitle={event && `${event.title} · ${formatDateTime(event.startsLocal)}`}>
            {events.length > 1 && (
                <ChipRow bleed>
                    {events.map(({ id, title }) => (
                        <Chip key={id} title={title} selected={id === event.id} onPress={() => setChosenId(id)} />
                    ))}
                </ChipRow>
            )}
            <QueryState query={query}>
                {() =>
                    event ? (
                        <EventDoor key={event.id} postId={event.id} />
                    ) : (
                        <EmptyState
                            icon={CalendarX}
                            title="No events to scan"
                            message="Published events appear here."
                        />
                    )
                }
            </QueryState>
        </Screen>
    );
}
