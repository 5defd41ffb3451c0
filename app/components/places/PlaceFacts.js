import { formatDistance } from '@city-plans/rules/geo.js';
import { CATEGORY_DETAILS } from '../../constants/categories';
import { cuisineName, priceSigns } from '../../utils/places';
import { joinFacts } from '../../utils/words';
import Text from '../Text';

/** "Spanish · €€ · Chamberí · 650 m". Other props go to the Text. */
export default function PlaceFacts({ place, mostCuisines = 1, ...props }) {
    const cuisines = (place.cuisines ?? []).slice(0, mostCuisines).map(cuisineName).join(', ');
    return (
        <Text variant="meta" {...props}>
            {joinFacts(
                cuisines || CATEGORY_DETAILS[place.category]?.label,
                place.priceLevel && priceSigns(place.priceLevel, place.city),
                place.area,
                place.distanceKm != null && formatDistance(place.distanceKm),
            )}
        </Text>
    );
}
