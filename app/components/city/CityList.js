import { CITIES, findCity } from '@city-plans/rules/cities/index.js';
import { foldText } from '@city-plans/rules/search/fold.js';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { View } from 'react-native';
import { useConfig } from '../../hooks/useConfig';
import { colors, layout } from '../../styles';
import { joinFacts } from '../../utils/words';
import EmptyState from '../EmptyState';
import ListRow from '../ListRow';
import SearchField from '../SearchField';

const MOST_SHOWN = 20;

/** Cities that hold places come first, then names that start with the search. */
function matchCities(search, withPlaces) {
    const wanted = foldText(search);
    if (!wanted) return withPlaces.map(findCity).filter(Boolean);
    const rank = (city) => (withPlaces.includes(city.id) ? 0 : 2) + (foldText(city.name).startsWith(wanted) ? 0 : 1);
    return CITIES.filter((city) => foldText(city.name).includes(wanted)).sort((a, b) => rank(a) - rank(b));
}

/** A search over the bundled cities. `value` is the chosen city's id; `onChange` gets an id. */
export default function CityList({ value, onChange }) {
    const { cities: withPlaces } = useConfig();
    const [search, setSearch] = useState('');
    const cities = matchCities(search, withPlaces).slice(0, MOST_SHOWN);

    return (
        <View style={layout.tight}>
            <SearchField label="Search cities" value={search} onChangeText={setSearch} />
            {cities.map((city) => (
                <ListRow
                    key={city.id}
                    icon={MapPin}
                    title={city.name}
                    subtitle={joinFacts(city.countryName, !withPlaces.includes(city.id) && 'No places yet')}
                    right={city.id === value ? <Check size={20} color={colors.link} /> : undefined}
                    onPress={() => onChange(city.id)}
                />
            ))}
            {cities.length === 0 && search !== '' && (
                <EmptyState compact title="No city matches" message="Try its English name, or a large city nearby." />
            )}
        </View>
    );
}
