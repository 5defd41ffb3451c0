import { CITIES, nearestCity } from '@city-plans/rules/cities/index.js';
import { foldText } from '@city-plans/rules/search/fold.js';
import { parseBbox } from '@city-plans/rules/search/schemas.js';
import { merged } from '../../merged.js';
import { areasOf } from '../cities/service.js';
import { isOpenAsAsked, venueFilters } from '../search/filters.js';
import { clusterPositions } from './clustering.js';
import { positionsAround } from './positions.js';
import * as queries from './queries.js';

const MAX_ADDRESS_WORDS = 8;

/** Every live venue in a box, as at most `limit` markers: a pin for one that stands alone, else a cluster. */
export async function markersIn(ctx, { bbox, limit, ...filters }) {
    const box = parseBbox(bbox);
    // "Now" is one city's wall clock.
    if (filters.openNow)
        filters.city ??= nearestCity({ lat: (box.south + box.north) / 2, lng: (box.west + box.east) / 2 }).id;
    const markers = clusterPositions(await positionsAround(ctx, box, filters), box, limit);

    const alone = markers.filter((marker) => marker.count === 1);
    const found = alone.length > 0 ? await queries.selectVenuesAt(ctx.db, alone, venueFilters(filters, ctx.now)) : [];
    const venues = found.filter((venue) => isOpenAsAsked(venue, filters, ctx.now));
    const pinAt = ({ lat, lng }) => venues.filter((venue) => venue.lat === lat && venue.lng === lng).slice(0, 1);
    const items = markers.flatMap((marker) =>
        marker.count > 1 ? marker : pinAt(marker).map((venue) => merged(venue, { count: 1 })),
    );
    return { items, total: items.reduce((sum, item) => sum + item.count, 0) };
}

const foldedAreas = new Map();

function searchableAreasOf(city) {
    if (!foldedAreas.has(city)) {
        const describe = ({ name, lat, lng }) => ({
            label: name,
            area: name,
            city,
            lat,
            lng,
            folded: ` ${foldText(name)}`,
        });
        foldedAreas.set(city, areasOf(city).map(describe));
    }
    return foldedAreas.get(city);
}

function findAreas(q, city) {
    const words = foldText(q).split(' ').filter(Boolean);
    const areas = (city ? [city] : CITIES.map(({ id }) => id)).flatMap(searchableAreasOf);
    return areas
        .filter(({ folded }) => words.length > 0 && words.every((word) => folded.includes(` ${word}`)))
        .sort((a, b) => a.label.length - b.label.length);
}

/** Finds a position among the bundled areas and the addresses of live venues. */
export async function geocode({ db, now }, { q, city, limit }) {
    const words = (await queries.foldAddress(db, q)).split(' ').filter(Boolean).slice(0, MAX_ADDRESS_WORDS);
    const addresses =
        words.length > 0 ? await queries.selectAddresses(db, words, venueFilters({ city }, now), limit) : [];
    const ofKind = (kind) => (match) => ({ ...match, kind });
    return [...findAreas(q, city).slice(0, limit).map(ofKind('area')), ...addresses.map(ofKind('address'))].slice(
        0,
        limit,
    );
}
