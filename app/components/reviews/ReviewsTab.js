import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { mayReview, ownReviewOf, useOpenReviewForm } from '../../hooks/useReviews';
import { layout } from '../../styles';
import Button from '../Button';
import Panel from '../Panel';
import Tappable from '../Tappable';
import NoReviews from './NoReviews';
import RatingSummary from './RatingSummary';
import ReviewCard from './ReviewCard';
import StarPicker from './StarPicker';

const REVIEWS_SHOWN = 4;

export default function ReviewsTab({ place }) {
    const navigation = useNavigation();
    const openForm = useOpenReviewForm(place.id);
    if (!place.reviews) return null;

    const { ratingCount } = place;
    const handleOpenAll = () => navigation.push('Reviews', { venueId: place.id });

    return (
        <View style={layout.stack}>
            {ratingCount === 0 ? (
                <NoReviews place={place} compact />
            ) : (
                <Tappable accessibilityHint="Opens all reviews, to filter by stars" onPress={handleOpenAll}>
                    <RatingSummary place={place} />
                </Tappable>
            )}
            {place.reviews.items.slice(0, REVIEWS_SHOWN).map((review) => (
                <ReviewCard key={review.id} review={review} place={place} />
            ))}
            {ratingCount > 1 && (
                <Button variant="secondary" small title={`See all ${ratingCount} reviews`} onPress={handleOpenAll} />
            )}
            {mayReview(place) && !ownReviewOf(place) && (
                <Panel>
                    <StarPicker label="Been here?" value={null} onChange={openForm} />
                </Panel>
            )}
        </View>
    );
}
