import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import { join } from 'node:path';
import { before, describe, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { DAY_MS } from '@city-plans/rules/constants.js';
import { decode } from 'blurhash';
import { BufferSource, Input, MP4 } from 'mediabunny';
import sharp from 'sharp';
import { useTestServer } from '../../testing/testServer.js';
import { attachUploads, sweepUploads } from './service.js';
import { pixelBomb, plainPhoto, sidewaysPhoto, writeVideo } from './testing/files.js';

const server = useTestServer();
const MB = 1024 * 1024;

const fetchFile = (url, headers) => server.guest.request({ url, headers });
const bytesOf = async (url) => (await fetchFile(url)).rawPayload;
const statusOf = async (url) => (await fetchFile(url)).statusCode;
const scratchFolders = () => readdir(join(server.config.dataDir, 'media/.incoming'));
const uploadPhoto = async (person, fields) => person.upload('/media', await plainPhoto(), 'photo.jpg', fields);

async function video(options) {
    const path = join(server.config.dataDir, 'clip.mp4');
    await writeVideo(path, options);
    return readFile(path);
}

describe('uploading', () => {
    let ana;
    before(async () => (ana = await server.signUp('Ana')));

    test('a 400×300 JPEG with orientation 6 and GPS comes out upright, with no GPS', async () => {
        const original = await sidewaysPhoto();
        const { orientation, exif } = await sharp(original).metadata();
        assert.ok(orientation === 6 && exif.includes('N\0'));

        const media = await ana.upload('/media', original, 'photo.jpg');
        assert.deepEqual([media.type, media.width, media.height], ['photo', 300, 400]);
        const renditions = [decode(media.blurhash, 8, 8)];
        for (const url of [media.url, media.thumbUrl]) {
            const image = sharp(await bytesOf(url));
            const served = await image.metadata();
            assert.deepEqual([served.width, served.height, served.exif, served.xmp], [300, 400, undefined, undefined]);
            renditions.push(await image.ensureAlpha().raw().toBuffer());
        }
        for (const rgba of renditions) {
            const isRed = (at) => rgba[at] > rgba[at + 2];
            assert.deepEqual([isRed(7 * 4), isRed(rgba.length - 8 * 4)], [true, false]);
        }
    });

    test('the type comes from the content, not the name', async () => {
        const transparent = { create: { width: 3000, height: 10, channels: 4, background: '#0000' } };
        const media = await ana.upload('/media', await sharp(transparent).png().toBuffer(), 'clip.mp4');
        assert.deepEqual([media.type, media.width], ['photo', 1600]);
        const grey = await sharp(await plainPhoto())
            .toColourspace('grey16')
            .png()
            .toBuffer();
        assert.ok((await ana.upload('/media', grey, 'grey.png')).blurhash);
        for (const text of ['<svg xmlns="http://www.w3.org/2000/svg"/>', '<html></html>', '']) {
            await assert.rejects(ana.upload('/media', text, 'photo.jpg'), { status: 415, code: 'unsupported_file' });
        }
    });

    test('a refusal states the limit', async () => {
        const heavy = Buffer.concat([await plainPhoto(), Buffer.alloc(10 * MB)]);
        await assert.rejects(ana.upload('/media', heavy, 'a.jpg'), { status: 413, message: /10 MB/ });
        await assert.rejects(ana.upload('/media', await pixelBomb(), 'a.png'), {
            status: 413,
            message: /52 megapixels/,
        });
        await assert.rejects(ana.upload('/media', await video({ seconds: 61 }), 'a.mp4'), {
            status: 413,
            message: /60 seconds/,
        });
        const large = await video({ seconds: 5, bytes: 101 * MB });
        await assert.rejects(ana.upload('/media', large, 'a.mp4'), { status: 413, message: /100 MB/ });
    });

    test('damaged files and malformed requests get a 4xx and leave nothing behind', async () => {
        const heicHeader = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
        for (const bytes of [
            (await sidewaysPhoto()).subarray(0, 900),
            (await video({ seconds: 1 })).subarray(0, 900),
            heicHeader,
        ]) {
            await assert.rejects(ana.upload('/media', bytes, 'a'), ({ status }) => status === 415 || status === 422);
        }
        await assert.rejects(ana.post('/media', { file: 'x' }), { code: 'bad_upload' });
        const cutShort = '--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
        await assert.rejects(ana.post('/media', cutShort, { 'content-type': 'multipart/form-data; boundary=x' }), {
            status: 400,
        });
        await assert.rejects(ana.post('/media', new FormData()), { status: 400 });
        assert.deepEqual(await scratchFolders(), []);
    });

    test('an upload that is cut off leaves nothing behind', async () => {
        const headers = { authorization: `Bearer ${ana.token}`, 'content-type': 'multipart/form-data; boundary=x' };
        const request = httpRequest(`${await server.listen()}/media`, { method: 'POST', headers }).on(
            'error',
            () => {},
        );
        request.write(`--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n${'a'.repeat(MB)}`);
        while ((await scratchFolders()).length === 0) await pause(10);
        request.destroy();
        for (let tries = 0; tries < 500 && (await scratchFolders()).length > 0; tries++) await pause(10);
        assert.deepEqual(await scratchFolders(), []);
    });

    test('a video keeps its rotation, loses its location and takes the poster that came with it', async () => {
        const original = await video({ seconds: 2, rotation: 90 });
        assert.ok(original.includes('+40.4168'));
        const form = new FormData();
        form.append('file', new Blob([original]), 'clip');
        form.append('poster', new Blob([await plainPhoto()]), 'poster');
        const media = await ana.post('/media', form);

        assert.deepEqual([media.type, media.width, media.height], ['video', 360, 640]);
        assert.equal((await sharp(await bytesOf(media.thumbUrl)).metadata()).width, 120);
        const served = await bytesOf(media.url);
        assert.ok(!served.includes('+40.4168'));
        const track = await new Input({ formats: [MP4], source: new BufferSource(served) }).getPrimaryVideoTrack();
        assert.equal(await track.getRotation(), 90);
    });

    test('files are served by range and cached for good', async () => {
        const { url, thumbUrl } = await ana.upload('/media', await video({ seconds: 1 }), 'clip');
        const part = await fetchFile(url, { range: 'bytes=4-7' });
        assert.deepEqual([part.statusCode, part.body, part.headers['content-type']], [206, 'ftyp', 'video/mp4']);
        assert.match(part.headers['cache-control'], /max-age=31536000, immutable/);
        assert.equal((await fetchFile(url, { 'if-none-match': part.headers.etag })).statusCode, 304);
        assert.equal((await fetchFile(url, { range: 'bytes=99999999-' })).statusCode, 416);
        assert.equal(await statusOf(thumbUrl), 200);
        assert.equal(await statusOf('/media/..%2F.incoming'), 404);
    });

    test('a full disk refuses cleanly', async (context) => {
        const full = Object.assign(new Error('no space'), { code: 'ENOSPC', syscall: 'write' });
        context.mock.method(server.adapters.media, 'put', () => Promise.reject(full));
        await assert.rejects(uploadPhoto(ana), { status: 507, code: 'storage_full' });
        assert.deepEqual(await scratchFolders(), []);
    });
});

describe("a venue's gallery", () => {
    test('its first photo is the cover through uploads, reordering and deletion', async () => {
        const owner = await server.signUp();
        const { id: venueId } = await server.openVenue(owner);
        const coverId = async () => (await server.guest.get(`/venues/${venueId}`)).cover?.id;
        const clip = await owner.upload('/media', await video({ seconds: 1 }), 'clip', { venueId });
        const first = await uploadPhoto(owner, { venueId });
        const second = await uploadPhoto(owner, { venueId });
        assert.equal(await coverId(), first.id);

        const { items } = await owner.put(`/venues/${venueId}/media`, { ids: [second.id] });
        assert.deepEqual(items, [second, clip, first]);
        assert.equal(await coverId(), second.id);

        await owner.delete(`/media/${second.id}`);
        await server.runJobs();
        assert.deepEqual(
            [await coverId(), await statusOf(second.url), await statusOf(second.thumbUrl)],
            [first.id, 404, 404],
        );
    });

    test('only its owner adds to it, and only up to 30 photos and videos', async () => {
        const owner = await server.signUp();
        const { id: venueId } = await server.openVenue(owner);
        await assert.rejects(uploadPhoto(await server.signUp(), { venueId }), { status: 403 });
        await assert.rejects(owner.upload('/media', '%PDF-1.7\n', 'menu.pdf', { venueId }), { status: 400 });
        const outcomes = await Promise.allSettled(Array.from({ length: 32 }, () => uploadPhoto(owner, { venueId })));
        assert.deepEqual(outcomes.map(({ reason }) => reason?.code).filter(Boolean), ['gallery_full', 'gallery_full']);
        assert.equal((await server.guest.get(`/venues/${venueId}/media`)).items.length, 30);
    });
});

describe('attaching', () => {
    test("only the uploader's unused upload of the right type can be attached, and the rest are swept", async () => {
        const [ana, ben] = [await server.signUp(), await server.signUp()];
        const setAvatar = (person, ...uploads) =>
            attachUploads(
                server.ctx(),
                person,
                'avatar',
                person.id,
                uploads.map(({ id }) => id),
            );
        const [replaced, kept, unused] = [await uploadPhoto(ana), await uploadPhoto(ana), await uploadPhoto(ana)];
        const inGallery = await uploadPhoto(ana, { venueId: (await server.openVenue(ana)).id });
        const pdf = await ana.upload('/media', '%PDF-1.7\n', 'menu.pdf');

        for (const [person, upload] of [
            [ben, kept],
            [ana, inGallery],
            [ana, pdf],
        ]) {
            await assert.rejects(setAvatar(person, upload), { status: 400 });
        }
        await setAvatar(ana, replaced);
        assert.deepEqual(await setAvatar(ana, kept), [kept]);

        async function statusesAfterSweep() {
            await sweepUploads(server.ctx());
            await server.runJobs();
            return Promise.all([replaced, kept, unused, inGallery].map(({ url }) => statusOf(url)));
        }
        assert.deepEqual(await statusesAfterSweep(), [404, 200, 200, 200]);
        server.clock.advance(DAY_MS + 1);
        assert.deepEqual(await statusesAfterSweep(), [404, 200, 404, 200]);
    });
});
