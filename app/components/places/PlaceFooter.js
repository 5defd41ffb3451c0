import { View } from 'react-native';
import { openLink } from '../../services/links';
import { layout } from '../../styles';
import Button from '../Button';
import ReportButton from '../moderation/ReportButton';
import Text from '../Text';

const OSM_COPYRIGHT = 'https://www.openstreetmap.org/copyright';

/** Where the details came from, and what to do if they are wrong. */
export default function PlaceFooter({ place }) {
    return (
        <View style={layout.center}>
            {place.osmId && (
                <Button title="© OpenStreetMap contributors" variant="link" onPress={() => openLink(OSM_COPYRIGHT)} />
            )}
            {!place.ownerId && (
                <Text variant="meta" center>
                    No owner looks after this page, so it takes no reservations.
                </Text>
            )}
            {!place.isOwner && <ReportButton targetType="venue" targetId={place.id} title="Report this place" />}
        </View>
    );
}
