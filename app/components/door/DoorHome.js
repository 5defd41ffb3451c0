import ScanLine from 'lucide-react-native/icons/scan-line';
import { useDoorEvents, useDoorList } from '../../hooks/useDoor';
import { openScreen } from '../../services/navigation';
import { formatDateTime } from '../../utils/time';
import { joinFacts } from '../../utils/words';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Text from '../Text';

/** The Business tab of someone who works a venue's door. */
export default function DoorHome({ venue }) {
    const next = useDoorEvents(venue.id).data?.items[0];
    return (
        <EmptyState icon={ScanLine} title={venue.name} message="You are on the door here.">
            {next && <NextEvent event={next} />}
            <Button title="Scan tickets" onPress={() => openScreen('Scanner', { venueId: venue.id })} />
        </EmptyState>
    );
}

function NextEvent({ event }) {
    // Fetched ahead, because the door itself may have no signal.
    useDoorList(event.id);
    return (
        <Text color="onChip" center numberOfLines={2}>
            {joinFacts(event.title, formatDateTime(event.startsLocal))}
        </Text>
    );
}
