import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '../context/DialogContext';
import { useSession } from '../context/SessionContext';
import { http } from '../services/http';
import { queryClient } from '../services/queryClient';
import { usePagedQuery, useWrite } from './useApi';

const DELETE_QUESTION = {
    title: 'Delete your review?',
    message: 'Its photos, its helpful marks and any reply go with it.',
    confirmLabel: 'Delete',
    destructive: true,
};

const reviewKeys = (venueId) => [
    ['reviews', venueId],
    ['place', venueId],
];

// A rating shows on every card of the place too.
const ratingKeys = (venueId) => [...reviewKeys(venueId), ['venues'], ['feed'], ['me']];

/** The first review is the viewer's own, if they have one. */
export const ownReviewOf = (place) => place.reviews?.items.find((review) => review.isMine);

export const mayReview = (place) => !place.isOwner && !place.isStaff;

export const useReviews = (venueId, filters) =>
    usePagedQuery(['reviews', venueId, filters], `/venues/${venueId}/reviews`, { query: filters });

/** Gives a function that opens the review form, after sign-up for a guest, with `stars` chosen if they are given. */
export function useOpenReviewForm(venueId) {
    const navigation = useNavigation();
    const { gate } = useSession();
    return (stars) =>
        gate(() => navigation.navigate('WriteReview', { venueId, ...(stars && { stars: String(stars) }) }));
}

export const useSendReview = (venueId) =>
    useWrite(
        ({ stars, text, photos }) =>
            http.post('/reviews', { venueId, stars, text, mediaIds: photos.map(({ id }) => id) }),
        { invalidates: ratingKeys(venueId), quiet: true },
    );

export function useDeleteReview({ id, venueId }) {
    const confirm = useConfirm();
    const { mutate } = useWrite(() => http.delete(`/reviews/${id}`), {
        invalidates: ratingKeys(venueId),
        success: 'Review deleted',
    });
    return async () => (await confirm(DELETE_QUESTION)) && mutate();
}

/** Swaps a review where it stands. A refetch could move it from under the reader's finger. */
function replaceReview(review) {
    const inPage = (page) => ({ ...page, items: page.items.map((each) => (each.id === review.id ? review : each)) });
    const [listKey, placeKey] = reviewKeys(review.venueId);
    queryClient.setQueriesData({ queryKey: listKey }, (list) => list && { ...list, pages: list.pages.map(inPage) });
    queryClient.setQueryData(placeKey, (place) => place?.reviews && { ...place, reviews: inPage(place.reviews) });
}

export const useMarkHelpful = (reviewId) =>
    useWrite((isHelpful) => http[isHelpful ? 'put' : 'delete'](`/reviews/${reviewId}/helpful`), {
        onSuccess: replaceReview,
    });

export const useSendReply = ({ id, venueId }) =>
    useWrite((reply) => http.put(`/reviews/${id}/reply`, reply), {
        invalidates: reviewKeys(venueId),
        success: 'Reply published',
        quiet: true,
    });

export const useDeleteReply = ({ id, venueId }) =>
    useWrite(() => http.delete(`/reviews/${id}/reply`), { invalidates: reviewKeys(venueId), success: 'Reply removed' });
