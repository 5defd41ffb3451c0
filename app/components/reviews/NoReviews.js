import Star from 'lucide-react-native/icons/star';
import { mayReview } from '../../hooks/useReviews';
import EmptyState from '../EmptyState';

export default function NoReviews({ place, compact }) {
    const message = mayReview(place)
        ? 'Be the first to say what it is like.'
        : 'When a guest writes one, it will show here.';
    return <EmptyState icon={Star} title="No reviews yet" message={message} compact={compact} />;
}
