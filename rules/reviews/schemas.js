import { array, boolean, number, object, string } from 'yup';
import { id, paging, text, wholeNumber } from '../fields.js';

export const STARS = [1, 2, 3, 4, 5];
const REVIEW_MIN_LENGTH = 10;
export const REVIEW_MAX_LENGTH = 1000;
export const REVIEW_MAX_PHOTOS = 3;
export const REVIEW_SORTS = ['newest', 'helpful', 'highest', 'lowest'];

const CHOOSE_STARS = 'Choose from 1 to 5 stars.';

export const reviewContent = object({
    stars: number().typeError(CHOOSE_STARS).required(CHOOSE_STARS).oneOf(STARS, CHOOSE_STARS),
    text: text(REVIEW_MIN_LENGTH, REVIEW_MAX_LENGTH).required().label('Your review'),
});

/** An edit that leaves `mediaIds` out keeps the photos. */
export const reviewInput = reviewContent.shape({
    venueId: id().required(),
    mediaIds: array(id().required()).max(REVIEW_MAX_PHOTOS, 'A review can have at most ${max} photos.'),
});

export const replyInput = object({ text: text(1, REVIEW_MAX_LENGTH).required().label('Your reply') });

export const reviewsQuery = object({
    sort: string().oneOf(REVIEW_SORTS).default('newest'),
    stars: wholeNumber(1, 5),
    unanswered: boolean(),
    ...paging,
});
