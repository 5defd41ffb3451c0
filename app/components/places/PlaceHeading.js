import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';
import { callPhone, openLink } from '../../services/links';
import { openScreen } from '../../services/navigation';
import { layout, sizes, space } from '../../styles';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import DirectionsChip from '../map/DirectionsChip';
import Note from '../Note';
import WriteReviewChip from '../reviews/WriteReviewChip';
import Tappable from '../Tappable';
import Text from '../Text';
import PlaceFacts from './PlaceFacts';
import Rating from './Rating';

export default function PlaceHeading({ place, onShowReviews }) {
    return (
        <View style={styles.heading}>
            <View style={layout.tight}>
                <View style={[layout.wrap, styles.nameLine]}>
                    <Text variant="display" role="heading" style={layout.shrink}>
                        {place.name}
                    </Text>
                    {place.ratingCount > 0 && (
                        <Tappable onPress={onShowReviews} accessibilityHint="Goes to the reviews" style={styles.rating}>
                            <Rating average={place.ratingAvg} count={place.ratingCount} />
                        </Tappable>
                    )}
                </View>
                <PlaceFacts place={place} full />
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
    // A full-size target that takes no more room than the name's line.
    rating: { minHeight: sizes.touch, justifyContent: 'center', marginVertical: -space.sm },
    nameLine: { justifyContent: 'space-between', rowGap: space.xs },
});
