import Pencil from 'lucide-react-native/icons/pencil';
import IconButton from '../components/IconButton';
import QueryState from '../components/QueryState';
import NoReviews from '../components/reviews/NoReviews';
import ReviewList from '../components/reviews/ReviewList';
import Screen from '../components/Screen';
import { usePlace } from '../hooks/usePlace';
import { mayReview, useOpenReviewForm } from '../hooks/useReviews';

export default function ReviewsScreen({ route }) {
    const { venueId } = route.params;
    // The histogram comes with the place, and must agree with the list under it.
    const query = usePlace(venueId, { refetchOnMount: 'always' });
    const openForm = useOpenReviewForm(venueId);
    const write = query.data && mayReview(query.data) && (
        <IconButton icon={Pencil} label="Write review" onPress={() => openForm()} />
    );

    return (
        <Screen title="Reviews" subtitle={query.data?.name} right={write} scroll={false}>
            <QueryState query={query}>
                {(place) => (place.ratingCount === 0 ? <NoReviews place={place} /> : <ReviewList place={place} />)}
            </QueryState>
        </Screen>
    );
}
