import { DAY_MS } from '@city-plans/rules/constants.js';

const FAVOURITE_SHARE = 0.25;
const NEW_FOR_DAYS = 7;
const NEAR_KM = 3;

const LIKES = {
    restaurant: 'restaurants',
    bar: 'bars',
    cafe: 'cafes',
    culture: 'culture',
    outdoors: 'the outdoors',
    nightlife: 'nightlife',
};

/** Why a card is in the feed: the most personal of the things that raised its score. */
export function reasonFor({ category, chord, addedAt, kind }, { friendCount, affinity, city, isLocated, now }) {
    if (friendCount > 0) return `${friendCount} ${friendCount === 1 ? 'friend' : 'friends'} going`;
    if (affinity >= FAVOURITE_SHARE) return `You like ${LIKES[category]}`;
    if (kind !== 'place' && now - addedAt < NEW_FOR_DAYS * DAY_MS) return 'Just announced';
    if (chord < NEAR_KM) return isLocated ? 'Near you' : 'Near the centre';
    return now - addedAt < NEW_FOR_DAYS * DAY_MS ? 'Recently added' : `In ${city.name}`;
}
