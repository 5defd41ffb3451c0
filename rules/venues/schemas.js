import { array, boolean, object, string } from 'yup';
import { cityId } from '../cities/index.js';
import { CATEGORIES, DIETS } from '../constants.js';
import { instant, latitude, longitude, optionalText, text, wholeNumber } from '../fields.js';
import { weeklyHours } from '../hours/schemas.js';

export const MAX_CUISINES = 8;

const PHONE = /^\+?(?:[ ().\-/]*\d){3,20}[ )]*$/;
const WEB_ADDRESS = /^https?:\/\/[^\s/?#@.]+(\.[^\s/?#@.]+)+([/?#]\S*)?$/i;
const HAS_SCHEME = /^[a-z][a-z\d+-]*:/i;

const withScheme = (address) =>
    typeof address !== 'string' || !address || HAS_SCHEME.test(address) ? address : `https://${address}`;

const setOf = (item) =>
    array(item.required()).transform((list) =>
        Array.isArray(list) ? [...new Set(list.map((value) => item.cast(value, { assert: false })))] : list,
    );

export const pin = object({ lat: latitude().required(), lng: longitude().required() });

const details = object({
    name: text(2, 80).label('Name'),
    category: string().oneOf(CATEGORIES, 'Choose a category.').label('Category'),
    description: optionalText(500).label('Description'),
    area: optionalText(80).label('Area'),
    address: text(1, 200).label('Address'),
    phone: optionalText(30).matches(PHONE, 'Enter a phone number such as +34 910 000 000.').label('Phone'),
    website: optionalText(300)
        .transform(withScheme)
        .matches(WEB_ADDRESS, 'Enter a web address such as example.com.')
        .label('Website'),
    cuisines: setOf(text(1, 40).lowercase()).max(MAX_CUISINES).label('Cuisines'),
    diets: setOf(string().oneOf(DIETS)).max(DIETS.length).label('Diets'),
    priceLevel: wholeNumber(1, 4).nullable().label('Price level'),
    wheelchair: string().oneOf(['yes', 'limited', 'no']).nullable().label('Wheelchair access'),
    outdoorSeating: boolean().nullable().label('Outdoor seating'),
});

const required = (...names) => Object.fromEntries(names.map((name) => [name, details.fields[name].required()]));

/** What onboarding asks first. The position follows, on the map. */
export const venueBasics = details.shape({
    ...required('name', 'category', 'address'),
    city: cityId().required().label('City'),
    hours: weeklyHours(),
});

export const newVenue = venueBasics.concat(pin);

export const venueChanges = details.shape({ status: string().oneOf(['live', 'hidden']).label('Status') });

export const placeQuery = object({ at: instant(), lat: latitude(), lng: longitude() });

export const claimableQuery = object({ city: cityId().required(), name: text(2, 80).required() });

export const newClaim = object({ evidence: text(10, 500).required().label('How we can check') });
