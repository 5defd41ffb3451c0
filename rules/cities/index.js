import { string } from 'yup';
import { nearestTo } from '../geo.js';
import { CITY_ROWS, COUNTRY_NAMES } from './list.js';

/** Every city that can be chosen, by name. `country` is an ISO 3166 code. */
export const CITIES = CITY_ROWS.map(([id, name, country, lat, lng, zone, currency]) => ({
    id,
    name,
    country,
    countryName: COUNTRY_NAMES[country],
    lat,
    lng,
    zone,
    currency,
}));

/** A place farther than this from the centre is not in the city. */
export const CITY_RADIUS_KM = 60;

const citiesById = new Map(CITIES.map((city) => [city.id, city]));

export const findCity = (id) => citiesById.get(id);

export const nearestCity = (point) => nearestTo(point, CITIES);

export const cityId = () =>
    string().test('city', '${path} is not a city that we list.', (id) => id == null || citiesById.has(id));
