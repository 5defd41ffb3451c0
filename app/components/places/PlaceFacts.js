import { formatDistance } from '@city-plans/rules/geo.js';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_DETAILS } from '../../constants/categories';
import { useCity } from '../../context/CityContext';
import { useIsLargeText } from '../../hooks/useTextScale';
import { layout } from '../../styles';
import { cuisineName, priceSigns } from '../../utils/places';
import { joinFacts } from '../../utils/words';
import Text from '../Text';

const MOST_CUISINES = 3;

/** "Spanish · €€ · Chamberí · 650 m". Unless `full` it keeps to one line, and a long area gives way to the distance. */
export default function PlaceFacts({ place, full = false }) {
    const { position } = useCity();
    const isLarge = useIsLargeText();
    const cuisines = (place.cuisines ?? [])
        .slice(0, full ? MOST_CUISINES : 1)
        .map(cuisineName)
        .join(', ');
    const facts = joinFacts(
        cuisines || CATEGORY_DETAILS[place.category]?.label,
        place.priceLevel && priceSigns(place.priceLevel, place.city),
        place.area,
    );
    const origin = full && !position ? ' from the centre' : '';
    const distance = place.distanceKm != null && formatDistance(place.distanceKm) + origin;

    if (full || isLarge) return <Text variant="meta">{joinFacts(facts, distance)}</Text>;
    return (
        <View style={styles.line}>
            <Text variant="meta" numberOfLines={1} style={layout.shrink}>
                {facts}
            </Text>
            {distance && <Text variant="meta" style={styles.distance}>{` · ${distance}`}</Text>}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row' },
    distance: { flexShrink: 0 },
});
