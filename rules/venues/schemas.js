import { array, boolean, object, string } from 'yup';
import { cityId } from '../cities/index.js';
import { CATEGORIES, DIETS } from '../constants.js';
import { latitude, longitude, optionalText, text, wholeNumber } from '../fields.js';
import { weeklyHours } from '../hours/schemas.js';

export const pin = object({ lat: latitude().required(), lng: longitude().required() });

export const newVenue = pin.shape({
    name: text(2, 80).required().label('Name'),
    category: string().oneOf(CATEGORIES).required().label('Category'),
    description: optionalText(500).label('Description'),
    city: cityId().required(),
    area: optionalText(80).label('Area'),
    address: text(1, 200).required().label('Address'),
    phone: optionalText(30).label('Phone'),
    website: optionalText(300).label('Website'),
    cuisines: array(text(1, 40).required()).max(8),
    diets: array(string().oneOf(DIETS).required()).max(DIETS.length),
    priceLevel: wholeNumber(1, 4).nullable(),
    wheelchair: string().oneOf(['yes', 'limited', 'no']).nullable(),
    outdoorSeating: boolean().nullable(),
    hours: weeklyHours(),
});
