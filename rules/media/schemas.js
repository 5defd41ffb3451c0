import { array, object } from 'yup';
import { id } from '../fields.js';
import { VENUE_MAX_MEDIA } from './limits.js';

export const uploadFields = object({ venueId: id() });

export const galleryOrder = object({ ids: array(id().required()).max(VENUE_MAX_MEDIA).required() });
