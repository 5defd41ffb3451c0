const words = (text) => text.split(' ');

// In order of precedence: a museum's cafe tagged as both is a cafe.
const KINDS = [
    ['amenity', 'restaurant', words('restaurant fast_food food_court')],
    ['amenity', 'bar', words('bar pub biergarten')],
    ['amenity', 'cafe', words('cafe ice_cream')],
    ['amenity', 'nightlife', words('nightclub casino music_venue karaoke_box hookah_lounge')],
    ['amenity', 'culture', words('theatre cinema arts_centre concert_hall exhibition_centre planetarium library')],
    ['tourism', 'culture', words('museum gallery aquarium')],
    ['tourism', 'outdoors', words('viewpoint zoo theme_park picnic_site')],
    ['leisure', 'outdoors', words('park garden nature_reserve beach_resort water_park')],
    ['leisure', 'nightlife', words('dance')],
    ['natural', 'outdoors', words('beach')],
    ['tourism', 'culture', words('attraction')],
    ['historic', 'culture', words('castle fort monument archaeological_site')],
];

/** A tag's values in lower case. OpenStreetMap separates several with semicolons, and some mappers with commas. */
export function valuesOf(tags, key) {
    const values = tags.get(key)?.toLowerCase().split(/[;,]/) ?? [];
    return values.map((value) => value.trim().replace(/\s+/g, '_')).filter(Boolean);
}

export function categoryOf(tags) {
    const kind = KINDS.find(([key, , values]) => valuesOf(tags, key).some((value) => values.includes(value)));
    return kind?.[1] ?? null;
}
