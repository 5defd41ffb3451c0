import { DAY_MS, HOUR_MS } from '../constants.js';

export const SLOT_MINUTES = 30;
export const DAYS_AHEAD = 60;
export const MAX_PARTY = 20;
export const USUAL_PARTY = 2;
export const MAX_NOTE_LENGTH = 200;
export const MAX_TABLES = 200;
export const MAX_SEATS = 50;
export const STAY_MINUTES = { min: 15, max: 480 };
export const MAX_LAST_SLOT_MINUTES = 240;
export const MAX_ARRIVALS = 1000;

/** How far from the time that someone wants a slot still counts as near it. */
export const SEARCH_REACH_MINUTES = 120;

/** How long before its start a diner can still change or cancel a reservation. */
export const CANCEL_CUTOFF_MS = HOUR_MS;

/** How long a venue has to answer a request. */
export const ANSWER_WITHIN_MS = DAY_MS;
