import { array, boolean, instant, integer, media, object, page, person, string } from '../../http/shapes.js';

export const review = object({
    id: string,
    venueId: string,
    userId: string,
    author: person,
    stars: integer,
    text: string,
    photos: array(media),
    createdAt: instant,
    editedAt: instant,
    isVerified: boolean,
    isMine: boolean,
    isFromFriend: boolean,
    helpfulCount: integer,
    isHelpful: boolean,
    reply: object({ text: string, createdAt: instant }),
});

/** `histogram` counts all of the venue's reviews, from one star to five, whatever the page is filtered by. */
export const reviewPage = page(review, { histogram: array(integer) });
