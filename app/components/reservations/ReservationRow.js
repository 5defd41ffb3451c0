import { MINUTE_MS } from '@city-plans/rules/constants.js';
import { useNavigation } from '@react-navigation/native';
import { useNow } from '../../hooks/useNow';
import { formatDay, formatTime } from '../../utils/time';
import { countOf, joinFacts } from '../../utils/words';
import PostLine from '../posts/PostLine';
import Text from '../Text';
import StatusBadge from './StatusBadge';

/** Drawn as a ticket is, since the two share one list. */
export default function ReservationRow({ reservation }) {
    const { id, venue, venueId, startsLocal, partySize } = reservation;
    const navigation = useNavigation();
    const now = useNow(MINUTE_MS);

    return (
        <PostLine
            post={{ title: venue.name, cover: venue.cover, venue, venueId }}
            badge={<StatusBadge reservation={reservation} now={now} />}
            onPress={() => navigation.navigate('Booking', { id })}
        >
            <Text variant="meta" color="onChip">
                {formatDay(startsLocal)}, {formatTime(startsLocal)}
            </Text>
            <Text variant="meta">{joinFacts(countOf(partySize, 'guest'), venue.area)}</Text>
        </PostLine>
    );
}
