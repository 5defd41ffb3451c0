import { array, media, string } from '../../http/shapes.js';
import { galleryJson } from '../media/service.js';
import { placePart as menus } from '../menus/service.js';
import { placePart as posts } from '../posts/service.js';
import { placePart as reviews } from '../reviews/service.js';

const gallery = {
    shape: { media: array(media), mediaIds: array(string) },
    column: (db, { id }) => galleryJson(db, id).as('media'),
    read: (_ctx, venue) => ({ mediaIds: venue.media.map(({ id }) => id) }),
};

/**
 * What other features add to a place's page. Each is `{shape, read(ctx, venue, viewer)}` over the same fields, and may
 * add a `column(db, {id, now})` to the venue's row, where that spares it a query.
 */
export const PARTS = [gallery, menus, reviews, posts];
