import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { recordTap } from '../../hooks/useInteractions';
import { colors } from '../../styles';
import { eventHours } from '../../utils/posts';
import { formatDateTime, formatDay } from '../../utils/time';
import { joinFacts } from '../../utils/words';
import Panel from '../Panel';
import DetailRow from '../places/DetailRow';
import Text from '../Text';

function describeTime(post) {
    const { kind, startsLocal, endsLocal, venueToday } = post;
    if (kind === 'event') return joinFacts(formatDay(startsLocal, venueToday), eventHours(post));
    const from = startsLocal && `From ${formatDateTime(startsLocal)}`;
    const until = endsLocal && `Until ${formatDateTime(endsLocal)}`;
    return [from, until].filter(Boolean).join('\n');
}

export default function PostFacts({ post }) {
    const navigation = useNavigation();
    const { venue } = post;
    const when = describeTime(post);

    function handleOpenPlace() {
        recordTap(post.id);
        navigation.navigate('Place', { id: venue.id });
    }

    return (
        <Panel>
            {when ? (
                <DetailRow icon={CalendarDays} title="When">
                    <Text bold>{when}</Text>
                </DetailRow>
            ) : null}
            <DetailRow
                icon={MapPin}
                title="Where"
                onPress={handleOpenPlace}
                right={<ChevronRight size={18} color={colors.secondary} />}
            >
                <Text bold>{venue.name}</Text>
                <Text variant="meta">{joinFacts(venue.address, venue.area)}</Text>
            </DetailRow>
        </Panel>
    );
}
