import { STARS } from '@city-plans/rules/reviews/schemas.js';

/** The number of stars in a screen's params, which come from a link as text; null if there is none. */
export const starsIn = (params) => STARS.find((stars) => String(stars) === params.stars) ?? null;
