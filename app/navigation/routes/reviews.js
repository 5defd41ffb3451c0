import ReviewsScreen from '../../screens/ReviewsScreen';
import WriteReviewScreen from '../../screens/WriteReviewScreen';

export default [
    { name: 'Reviews', getComponent: () => ReviewsScreen, path: 'app/place/:venueId/reviews' },
    { name: 'WriteReview', getComponent: () => WriteReviewScreen, path: 'app/place/:venueId/review' },
    { name: 'VenueReviews', getComponent: () => ReviewsScreen, path: 'app/venue/:venueId/reviews' },
];
