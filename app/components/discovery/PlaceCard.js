import { CATEGORY_DETAILS } from '../../constants/categories';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import OpenLabel from '../hours/OpenLabel';
import PlaceFacts from '../places/PlaceFacts';
import FeedCard from './FeedCard';
import PlaceTitle from './PlaceTitle';

export default function PlaceCard({ place }) {
    const openPlace = useOpenPlace();
    return (
        <FeedCard
            card={place}
            tag={CATEGORY_DETAILS[place.category].label}
            status={<OpenLabel openState={place.openState} />}
            onPress={() => openPlace(place)}
        >
            <PlaceTitle place={place} />
            <PlaceFacts place={place} />
        </FeedCard>
    );
}
