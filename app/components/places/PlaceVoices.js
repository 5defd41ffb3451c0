import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles';
import CommentsTab from '../comments/CommentsTab';
import ReviewsTab from '../reviews/ReviewsTab';
import Segments from '../Segments';

const TABS = [
    { value: 'reviews', label: 'Reviews' },
    { value: 'community', label: 'Community' },
];

export default function PlaceVoices({ place, ref }) {
    const [tab, setTab] = useState('reviews');
    return (
        <View ref={ref} collapsable={false} style={layout.stack}>
            <Segments options={TABS} value={tab} onChange={setTab} />
            {tab === 'reviews' ? <ReviewsTab place={place} /> : <CommentsTab place={place} />}
        </View>
    );
}
