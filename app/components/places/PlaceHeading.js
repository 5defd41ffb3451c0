import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';
import { callPhone, openLink } from '../../services/links';
import { openScreen } from '../../services/navigation';
import { layout, space } from '../../styles';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import DirectionsChip from '../map/DirectionsChip';
import Note from '../Note';
import WriteReviewChip from '../reviews/WriteReviewChip';
import Text from '../Text';
import PlaceFacts from './PlaceFacts';
import Rating from './Rating';

export default function PlaceHeading({ place }) {
    return (
        <View style={styles.heading}>
            <View style={layout.tight}>
                <View style={[layout.wrap, styles.nameLine]}>
                    <Text variant="display" role="heading" style={layout.shrink}>
                        {place.name}
                    </Text>
                    <Rating average={place.ratingAvg} count={place.ratingCount} />
                </View>
                <PlaceFacts place={place} mostCuisines={3} />
            </View>
            {place.isOwner && place.status !== 'live' && (
                <Note tone="warning" icon={EyeOff}>
                    This place is not listed, so only you can see it.
                </Note>
            )}
            <ChipRow bleed>
                {place.isOwner && (
                    <Chip title="Edit" icon={Pencil} onPress={() => openScreen('EditVenue', { venueId: place.id })} />
                )}
                <DirectionsChip place={place} />
                {place.phone ? <Chip title="Call" icon={Phone} onPress={() => callPhone(place.phone)} /> : null}
                <WriteReviewChip place={place} />
                {place.website ? <Chip title="Website" icon={Globe} onPress={() => openLink(place.website)} /> : null}
            </ChipRow>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { gap: space.sm, marginBottom: -space.xs },
    nameLine: { justifyContent: 'space-between', rowGap: space.xs },
});
