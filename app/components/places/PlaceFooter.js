import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { openLink } from '../../services/links';
import { layout } from '../../styles';
import Button from '../Button';
import ListRow from '../ListRow';
import ReportButton from '../moderation/ReportButton';
import Panel from '../Panel';
import ClaimSheet from './ClaimSheet';

const OSM_COPYRIGHT = 'https://www.openstreetmap.org/copyright';

/** Where the details came from, and what to do if they are wrong. */
export default function PlaceFooter({ place }) {
    return (
        <View style={layout.tight}>
            {!place.ownerId && <ClaimInvitation place={place} />}
            <View style={layout.center}>
                {place.osmId && (
                    <Button
                        title="© OpenStreetMap contributors"
                        variant="link"
                        onPress={() => openLink(OSM_COPYRIGHT)}
                    />
                )}
                {!place.isOwner && <ReportButton targetType="venue" targetId={place.id} title="Report this place" />}
            </View>
        </View>
    );
}

function ClaimInvitation({ place }) {
    const [isClaiming, setClaiming] = useState(false);
    const { gate } = useSession();
    const row = place.isClaimPending
        ? { title: 'Your claim is being checked', subtitle: "We'll tell you once it has been decided." }
        : {
              title: 'Is this your place?',
              subtitle: 'Claim it for free to update this page and take bookings.',
              onPress: () => gate(() => setClaiming(true)),
          };

    return (
        <Panel flush style={layout.gutter}>
            <ListRow icon={Store} divider={false} {...row} />
            {isClaiming && <ClaimSheet place={place} onClose={() => setClaiming(false)} />}
        </Panel>
    );
}
