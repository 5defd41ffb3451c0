import Pencil from 'lucide-react-native/icons/pencil';
import { mayReview, ownReviewOf, useOpenReviewForm } from '../../hooks/useReviews';
import Chip from '../Chip';

export default function WriteReviewChip({ place }) {
    const openForm = useOpenReviewForm(place.id);
    if (!mayReview(place)) return null;
    return (
        <Chip icon={Pencil} title={ownReviewOf(place) ? 'Edit review' : 'Write review'} onPress={() => openForm()} />
    );
}
