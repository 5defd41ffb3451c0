import ReviewsScreen from '../../screens/ReviewsScreen';
import WriteReviewScreen from '../../screens/WriteReviewScreen';

export default [
    { name: 'Reviews', component: ReviewsScreen, path: 'app/place/:venueId/reviews' },
    { name: 'WriteReview', component: WriteReviewScreen, path: 'app/place/:venueId/review' },
    { name: 'VenueReviews', component: ReviewsScreen, path: 'app/venue/:venueId/reviews' },
];
