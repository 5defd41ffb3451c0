import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { useDiscardVenue } from '../../hooks/useVenues';
import { openScreen } from '../../services/navigation';
import { layout, radii } from '../../styles';
import Badge from '../Badge';
import Button from '../Button';
import Card from '../Card';
import OpenLabel from '../hours/OpenLabel';
import Picture from '../media/Picture';
import Rating from '../places/Rating';
import Text from '../Text';

/** How a venue stands now. A listed or hidden one opens as guests see it; a pending one asks for its pin. */
export default function VenueCard({ venue }) {
    if (venue.status === 'pending') return <PendingCard venue={venue} />;
    const isLive = venue.status === 'live';
    return (
        <Card onPress={() => openScreen('Place', { id: venue.id })} style={styles.card}>
            <Picture
                media={venue.cover}
                category={venue.category}
                seed={venue.id}
                size="thumb"
                style={styles.picture}
            />
            <View style={[layout.fill, layout.tight]}>
                <View style={layout.between}>
                    <Text variant="name" numberOfLines={2} style={layout.shrink}>
                        {venue.name}
                    </Text>
                    <Badge title={isLive ? 'Live' : 'Hidden'} tone={isLive ? 'success' : 'warning'} />
                </View>
                <OpenLabel openState={venue.openState} />
                <Rating average={venue.ratingAvg} count={venue.ratingCount} />
            </View>
        </Card>
    );
}

function PendingCard({ venue }) {
    const discard = useDiscardVenue(venue.id);
    const confirm = useConfirm();

    async function handleDiscard() {
        const question = { title: `Discard ${venue.name}?`, confirmLabel: 'Discard', destructive: true };
        if (await confirm(question)) discard.mutate();
    }

    return (
        <Card>
            <Text variant="name">{venue.name} is not listed yet</Text>
            <Text color="secondary">It goes live as soon as you confirm its pin on the map.</Text>
            <Button title="Place the pin" onPress={() => openScreen('VenuePin', { venueId: venue.id })} />
            <Button title="Discard this venue" variant="link" busy={discard.isPending} onPress={handleDiscard} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center' },
    picture: { width: 64, height: 64, borderRadius: radii.slot },
});
