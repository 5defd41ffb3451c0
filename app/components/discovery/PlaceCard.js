import { useNavigation } from '@react-navigation/native';
import { CATEGORY_DETAILS } from '../../constants/categories';
import OpenLabel from '../hours/OpenLabel';
import PlaceFacts from '../places/PlaceFacts';
import FeedCard from './FeedCard';
import PlaceTitle from './PlaceTitle';

export default function PlaceCard({ place }) {
    const navigation = useNavigation();
    return (
        <FeedCard
            card={place}
            tag={CATEGORY_DETAILS[place.category].label}
            status={<OpenLabel openState={place.openState} />}
            onPress={() => navigation.navigate('Place', { id: place.id })}
        >
            <PlaceTitle place={place} />
            <PlaceFacts place={place} />
        </FeedCard>
    );
}
