import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';
import { layout, sizes, space } from '../../styles';
import Note from '../Note';
import Tappable from '../Tappable';
import Text from '../Text';
import PlaceFacts from './PlaceFacts';
import Rating from './Rating';

export default function PlaceHeading({ place, onShowReviews, children }) {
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
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { gap: space.sm, marginBottom: -space.xs },
    // A full-size target that takes no more room than the name's line.
    rating: { minHeight: sizes.touch, justifyContent: 'center', marginVertical: -space.sm },
    nameLine: { justifyContent: 'space-between', rowGap: space.xs },
});
