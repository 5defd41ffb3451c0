import { object, string } from 'yup';
import { date, id, text } from '../fields.js';

export const PLAN_DAYS_AHEAD = 365;
export const PEOPLE_SEARCH_MIN_LENGTH = 2;
export const PEOPLE_SEARCH_MAX_LENGTH = 60;

export const saveInput = object({
    targetType: string().oneOf(['venue', 'post']).required(),
    targetId: id().required(),
});

/** An event has its own date, so `date` is for a place or an offer. */
export const goingInput = object({ targetId: id().required(), date: date().nullable().label('Date') });

export const peopleSearch = object({
    q: text(PEOPLE_SEARCH_MIN_LENGTH, PEOPLE_SEARCH_MAX_LENGTH).required().label('The search'),
});
