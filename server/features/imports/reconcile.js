import { isDeepStrictEqual } from 'node:util';
import { distanceKm, nearestTo } from '@city-plans/rules/geo.js';
import { foldText } from '@city-plans/rules/search/fold.js';

const SAME_SPOT_KM = 0.05;

/** Each column that an import writes, with the fields whose editing by an owner protects it. */
export const IMPORTED_COLUMNS = {
    ...Object.fromEntries(
        [
            'name',
            'category',
            'address',
            'schedule',
            'cuisines',
            'diets',
            'wheelchair',
            'outdoorSeating',
            'phone',
            'website',
        ].map((field) => [field, [field]]),
    ),
    lat: ['lat', 'lng'],
    lng: ['lat', 'lng'],
    area: ['area', 'lat', 'lng'],
};

const differs = (venue, place) =>
    Object.entries(IMPORTED_COLUMNS).some(
        ([column, guards]) =>
            !guards.some((field) => venue.editedFields.includes(field)) &&
            !isDeepStrictEqual(venue[column], JSON.parse(JSON.stringify(place[column]))),
    );

/** Finds, once each, the venue of the same name at the same spot: a place whose id has changed or was left out. */
function twinFinder(venues) {
    const byName = new Map();
    for (const venue of venues) {
        if (!byName.has(venue.searchName)) byName.set(venue.searchName, new Set());
        byName.get(venue.searchName).add(venue);
    }
    return (place) => {
        const namesakes = byName.get(foldText(place.name)) ?? new Set();
        const twin = nearestTo(place, namesakes);
        return twin && distanceKm(place, twin) < SAME_SPOT_KM && namesakes.delete(twin) ? twin : undefined;
    };
}

/** Sorts a file's places against the `venues` that we hold into `{added, updated, unchanged, skipped}`. */
export function reconcile(places, venues, city) {
    const osmIds = new Set(places.map(({ osmId }) => osmId));
    const byOsmId = new Map(venues.map((venue) => [venue.osmId, venue]));
    const findTwin = twinFinder(
        venues.filter(({ osmId, status }) => !osmIds.has(osmId) && (osmId || status === 'live')),
    );
    const outcome = { added: [], updated: [], unchanged: [], skipped: [] };

    for (const place of places) {
        if (!osmIds.delete(place.osmId)) {
            outcome.skipped.push('repeated in the file');
            continue;
        }
        const venue = byOsmId.get(place.osmId) ?? findTwin(place);
        if (!venue) outcome.added.push(place);
        else if (venue.city !== city.id) outcome.skipped.push('already listed in another city');
        else if (!venue.osmId) outcome.skipped.push('already listed by its owner');
        else outcome[differs(venue, place) ? 'updated' : 'unchanged'].push({ ...place, id: venue.id });
    }
    return outcome;
}
