import { STARS } from '@city-plans/rules/reviews/schemas.js';
import Store from 'lucide-react-native/icons/store';
import { useEffect, useState } from 'react';
import EmptyState from '../components/EmptyState';
import QueryState from '../components/QueryState';
import ReviewForm from '../components/reviews/ReviewForm';
import Screen from '../components/Screen';
import Spinner from '../components/Spinner';
import { usePlace } from '../hooks/usePlace';
import { useReviewDraft } from '../hooks/useReviewDraft';
import { mayReview } from '../hooks/useReviews';

export default function WriteReviewScreen({ navigation, route }) {
    const { venueId } = route.params;
    const query = usePlace(venueId);
    const draft = useReviewDraft(venueId);

    // The star that opened the form counts once: after a reload, the draft knows better.
    const [firstStars] = useState(() => STARS.find((stars) => String(stars) === route.params.stars) ?? null);
    useEffect(() => navigation.setParams({ stars: undefined }), [navigation]);

    // Just after sign-in the cached place is still a guest's, without the review that there may be to edit.
    // Once the form is up, it keeps its place: a later refetch must not take away what is being typed.
    const [place, setPlace] = useState(null);
    if (!place && query.data && !query.isFetching) setPlace(query.data);

    if (place && draft && mayReview(place)) {
        return <ReviewForm place={place} draft={draft} firstStars={firstStars} />;
    }
    return (
        <Screen title="Write a review" subtitle={query.data?.name}>
            <QueryState query={query}>{(known) => (mayReview(known) ? <Spinner /> : <OwnVenue />)}</QueryState>
        </Screen>
    );
}

function OwnVenue() {
    return <EmptyState icon={Store} title="Reviews are for guests" message="You run this place or work here." />;
}
