import { array, media, string } from '../../http/shapes.js';
import { galleryOf } from '../media/service.js';
import { placePart as menus } from '../menus/service.js';
import { placePart as posts } from '../posts/service.js';
import { placePart as reviews } from '../reviews/service.js';

const gallery = {
    shape: { media: array(media), mediaIds: array(string) },
    async read(ctx, venue) {
        const items = venue.hasGallery ? await galleryOf(ctx, venue.id) : [];
        return { media: items, mediaIds: items.map((item) => item.id) };
    },
};

/** What other features add to a place's page. Each is `{shape, read(ctx, venue, viewer)}` over the same fields. */
export const PARTS = [gallery, menus, reviews, posts];
