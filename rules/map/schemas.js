import { object } from 'yup';
import { id, latitude, longitude, text, wholeNumber } from '../fields.js';
import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH, venueFilterFields } from '../search/schemas.js';

export const MAX_MARKERS = 200;

const { city, category, openNow, bbox } = venueFilterFields;

export const markersQuery = object({
    bbox: bbox.required(),
    city,
    category,
    openNow,
    limit: wholeNumber(10, MAX_MARKERS).default(MAX_MARKERS),
});

export const geocodeQuery = object({
    q: text(MIN_SEARCH_LENGTH, MAX_SEARCH_LENGTH).required(),
    city,
    limit: wholeNumber(1, 100).default(8),
});

export const directionsQuery = object({
    venueId: id().required(),
    lat: latitude().required(),
    lng: longitude().required(),
});
