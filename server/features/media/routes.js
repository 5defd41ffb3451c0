import { HOUR_MS } from '@city-plans/rules/constants.js';
import { galleryOrder, uploadFields } from '@city-plans/rules/media/schemas.js';
import { spendAllowance } from '../../db/allowances.js';
import { wholeList } from '../../db/paging.js';
import { notFound, Refusal } from '../../errors.js';
import { anyone, enforceAccess, member, ownerOf } from '../../http/access.js';
import { media, page } from '../../http/shapes.js';
import { validate } from '../../http/validation.js';
import { requireVenue } from '../venues/service.js';
import { receiveUpload } from './receive.js';
import { galleryOf, removeFromGallery, reorderGallery, storeUpload } from './service.js';

const UPLOADS = { name: 'uploads', limit: 200, windowMs: HOUR_MS, message: 'Too many uploads. Try again in an hour.' };
const FILE_NAME = /^[0-9a-f-]{36}(-thumb)?\.(jpg|mp4|pdf)$/;
const DISK_FULL = ['ENOSPC', 'EDQUOT'];

async function upload(ctx, { user, request }) {
    await spendAllowance(ctx, UPLOADS, user.id);
    try {
        return await ctx.adapters.media.withScratch(async (folder) => {
            const { fields, ...files } = await receiveUpload(request, folder);
            const body = validate(uploadFields, fields);
            if (body.venueId) await enforceAccess(ctx, ownerOf('venues', 'body.venueId'), { user, body });
            return storeUpload(ctx, user, { ...files, ...body, folder });
        });
    } catch (error) {
        if (!DISK_FULL.includes(error.code)) throw error;
        throw new Refusal(507, 'storage_full', 'There is no room to store uploads right now. Try again later.');
    }
}

async function serveFile({ adapters }, { params, request, reply }) {
    if (!FILE_NAME.test(params.name)) throw notFound('file');
    const { statusCode, headers, stream } = await adapters.media.read(params.name, request.raw);
    if (statusCode < 400) return reply.code(statusCode).headers(headers).send(stream);
    if (statusCode === 404) throw notFound('file');
    if (statusCode === 416) reply.header('content-range', headers['Content-Range']);
    throw new Refusal(statusCode, 'cannot_send', "That part of the file can't be sent.");
}

export default [
    {
        method: 'POST',
        url: '/media',
        summary: "Upload a photo, video or PDF as `file`, with a video's `poster`; `venueId` adds it to that gallery",
        access: member,
        upload: true,
        returns: media,
        handler: upload,
    },
    {
        method: 'GET',
        url: '/media/:name',
        summary: 'A stored file, whole or by range',
        access: anyone,
        returns: 'application/octet-stream',
        handler: serveFile,
    },
    {
        method: 'DELETE',
        url: '/media/:id',
        summary: "Delete a photo or video from a venue's gallery",
        access: ownerOf('media', 'params.id'),
        handler: (ctx, { record }) => removeFromGallery(ctx, record),
    },
    {
        method: 'GET',
        url: '/venues/:id/media',
        summary: "A venue's photos and videos",
        access: anyone,
        returns: page(media),
        handler: async (ctx, { user, params }) =>
            wholeList(await galleryOf(ctx, (await requireVenue(ctx, params.id, user)).id)),
    },
    {
        method: 'PUT',
        url: '/venues/:id/media',
        summary: "Reorder a venue's gallery; its first photo is the cover",
        access: ownerOf('venues', 'params.id'),
        body: galleryOrder,
        returns: page(media),
        handler: async (ctx, { venue, body }) => wholeList(await reorderGallery(ctx, venue.id, body.ids)),
    },
];
