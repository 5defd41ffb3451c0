import CityChip from '../components/city/CityChip';
import Explorer from '../components/discovery/Explorer';
import Screen from '../components/Screen';
import { useCity } from '../context/CityContext';

export default function ExploreScreen() {
    const { city } = useCity();
    return (
        <Screen title="Explore" right={<CityChip />} scroll={false}>
            <Explorer key={city.id} />
        </Screen>
    );
}
