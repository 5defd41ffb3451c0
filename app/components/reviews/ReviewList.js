import { REVIEW_SORTS } from '@city-plans/rules/reviews/schemas.js';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReviews } from '../../hooks/useReviews';
import { space } from '../../styles';
import { countOf } from '../../utils/words';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import RatingSummary from './RatingSummary';
import ReviewCard from './ReviewCard';

const SORT_LABELS = { newest: 'Newest', helpful: 'Most helpful', highest: 'Highest', lowest: 'Lowest' };

/** All of a place's reviews under their histogram. Its owner can also pick out those with no reply. */
export default function ReviewList({ place }) {
    const [filters, setFilters] = useState({ sort: 'newest', stars: null, unanswered: null });
    const query = useReviews(place.id, filters);
    const { sort, stars, unanswered } = filters;
    const change = (changes) => setFilters({ ...filters, ...changes });

    const header = (
        <View style={styles.header}>
            <RatingSummary
                place={place}
                selected={stars}
                onSelect={(chosen) => change({ stars: chosen === stars ? null : chosen })}
            />
            <ChipRow bleed>
                {stars && (
                    <Chip
                        icon={X}
                        title={countOf(stars, 'star')}
                        label={`${countOf(stars, 'star')} only`}
                        selected
                        onPress={() => change({ stars: null })}
                    />
                )}
                {place.isOwner && (
                    <Chip
                        icon={unanswered && Check}
                        title="Unanswered"
                        selected={Boolean(unanswered)}
                        onPress={() => change({ unanswered: unanswered ? null : true })}
                    />
                )}
                {REVIEW_SORTS.map((each) => (
                    <Chip
                        key={each}
                        title={SORT_LABELS[each]}
                        selected={each === sort}
                        onPress={() => change({ sort: each })}
                    />
                ))}
            </ChipRow>
        </View>
    );

    const empty = (
        <EmptyState
            compact
            title={unanswered ? 'All answered' : stars ? `No ${stars}-star reviews` : 'No reviews to show'}
            action={(stars || unanswered) && 'Show all reviews'}
            onAction={() => change({ stars: null, unanswered: null })}
        />
    );

    // The key stops a recycled row from keeping another review's unfolded text or open reply.
    const renderItem = ({ item }) => <ReviewCard key={item.id} review={item} place={place} />;
    return <PagedList query={query} header={header} empty={empty} gap={space.md} renderItem={renderItem} />;
}

const styles = StyleSheet.create({
    header: { gap: space.xs, marginTop: -space.sm, paddingBottom: space.sm },
});
