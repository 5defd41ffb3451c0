import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import { DAY_MS, HOUR_MS } from '@city-plans/rules/constants.js';
import { VENUE_MAX_MEDIA } from '@city-plans/rules/media/limits.js';
import { later } from '../../clock.js';
import { lockRow } from '../../db/lockRow.js';
import { inTransaction } from '../../db/sql.js';
import { conflict, invalid } from '../../errors.js';
import { enqueueAll } from '../../jobs/outbox.js';
import { processUpload } from './pipeline/index.js';
import * as queries from './queries.js';

const EXTENSIONS = { photo: 'jpg', video: 'mp4', document: 'pdf' };

const HOLDERS = {
    avatar: { column: 'avatarUserId', types: ['photo'] },
    review: { column: 'reviewId', types: ['photo'] },
    post: { column: 'postId', types: ['photo'] },
    menu: { column: 'menuId', types: ['photo'] },
    menuFile: { column: 'menuFileVenueId', types: ['photo', 'document'] },
};

export const REMOVE_FILE = 'remove media file';

function removeFilesOf(ctx, deleted) {
    const urls = deleted.flatMap(({ url, thumbUrl }) => [url, thumbUrl]).filter(Boolean);
    return enqueueAll(
        ctx,
        REMOVE_FILE,
        urls.map((url) => ({ name: basename(url) })),
    );
}

/** A venue's photos and videos in the owner's order. */
export const galleryOf = ({ db }, venueId) => queries.selectGallery(db, venueId);

export { galleryJson } from './queries.js';

/** Saves the list that `change` makes of the gallery. Its first photo is the venue's cover. */
const changeGallery = (outer, venueId, change) =>
    inTransaction(outer, async (ctx) => {
        await lockRow(ctx, 'venues', venueId);
        const items = await change(await galleryOf(ctx, venueId), ctx);
        await queries.saveGallery(ctx.db, venueId, items);
        return items;
    });

/** Stores a file from a scratch folder, and adds it to a venue's gallery if one is named. */
export async function storeUpload(ctx, user, { venueId, ...upload }) {
    const { files, ...facts } = await processUpload(upload);
    if (venueId && facts.type === 'document') throw invalid('file', 'The gallery takes photos and videos.');
    const id = randomUUID();
    const url = `/media/${id}.${EXTENSIONS[facts.type]}`;
    const thumbUrl = files.thumb && `/media/${id}-thumb.jpg`;

    // The row comes first: after a crash, the sweep then knows of any file that was stored.
    const row = { ...facts, id, url, thumbUrl, uploadedBy: user.id, createdAt: ctx.now };
    const media = await queries.insertMedia(ctx.db, row);
    await ctx.adapters.media.put(basename(url), files.full);
    if (thumbUrl) await ctx.adapters.media.put(basename(thumbUrl), files.thumb);
    if (!venueId) return media;

    await changeGallery(ctx, venueId, (items) => {
        if (items.length < VENUE_MAX_MEDIA) return [...items, media];
        throw conflict('gallery_full', `A place can have ${VENUE_MAX_MEDIA} photos and videos. Delete one first.`);
    });
    return media;
}

/** Puts `ids` first, in that order. Whatever they leave out, such as an upload from another phone, follows. */
export function reorderGallery(ctx, venueId, ids) {
    const rank = ({ id }) => (ids.includes(id) ? ids.indexOf(id) : ids.length);
    return changeGallery(ctx, venueId, (items) => items.toSorted((a, b) => rank(a) - rank(b)));
}

export const removeFromGallery = (outer, { id, venueId }) =>
    changeGallery(outer, venueId, async (items, ctx) => {
        await removeFilesOf(ctx, await queries.deleteOne(ctx.db, id));
        return items.filter((item) => item.id !== id);
    });

/**
 * Makes `ids` the uploads of one holder, and gives them in that order. Each must be the holder's already, or an unused
 * upload by `user`. Whatever else it held is deleted. `holderId` is the id of the user for an `avatar`, of the `review`,
 * `post` or `menu` (all its dishes' photos), and of the venue for a `menuFile`.
 */
export const attachUploads = (outer, user, holder, holderId, ids) =>
    inTransaction(outer, async (ctx) => {
        const { column, types } = HOLDERS[holder];
        const held = await queries.takeHold(ctx.db, { column, types, holderId, ids, userId: user.id });
        const byId = new Map(held.map((media) => [media.id, media]));
        if (!ids.every((id) => byId.has(id))) throw invalid('mediaIds', "An upload can't be used here. Add it again.");
        await removeFilesOf(ctx, await queries.deleteHeldExcept(ctx.db, column, holderId, ids));
        return [...new Set(ids)].map((id) => byId.get(id));
    });

/** An upload gets a day to be attached, which covers a form left open overnight. */
export async function sweepUploads(outer) {
    await inTransaction(outer, async (ctx) =>
        removeFilesOf(ctx, await queries.deleteUnheld(ctx.db, later(ctx.now, -DAY_MS))),
    );
    await outer.adapters.media.clearScratch(HOUR_MS);
}
