import MapPin from 'lucide-react-native/icons/map-pin';
import CityChip from '../components/city/CityChip';
import PlaceCard from '../components/discovery/PlaceCard';
import PostCard from '../components/discovery/PostCard';
import EmptyState from '../components/EmptyState';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import { useCity } from '../context/CityContext';
import { useFeed } from '../hooks/useFeed';
import { space } from '../styles';

const EVENING_HOUR = 17;

const renderCard = ({ item }) => (item.kind === 'place' ? <PlaceCard place={item} /> : <PostCard post={item} />);

export default function FeedScreen({ navigation }) {
    const { city } = useCity();
    const feed = useFeed();

    const empty = (
        <EmptyState
            icon={MapPin}
            title={`Nothing in ${city.name} yet`}
            message="Places appear here as they are added. Run one? List it for free from your profile."
            action="Choose another city"
            onAction={() => navigation.navigate('City')}
        />
    );

    return (
        <Screen title={new Date().getHours() < EVENING_HOUR ? 'Today' : 'Tonight'} right={<CityChip />} scroll={false}>
            <PagedList
                key={city.id}
                query={feed}
                renderItem={renderCard}
                getItemType={(item) => item.kind}
                gap={space.lg}
                empty={empty}
            />
        </Screen>
    );
}
