import assert from 'node:assert/strict';
import { test } from 'node:test';
import { plainPhoto } from '../server/features/media/testing/files.js';
import { button, press, see } from './support/actions.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const photo = async (colour) => ({ name: `${colour}.jpg`, mimeType: 'image/jpeg', buffer: await plainPhoto(colour) });

async function addFiles(page, files, opener = 'Add photos or videos') {
    const chooser = page.waitForEvent('filechooser');
    await press(page, opener);
    await (await chooser).setFiles(files);
}

/** Runs in the page: records two seconds of a canvas, so that the test needs no video file. */
async function recordClip() {
    const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 180 });
    const pen = canvas.getContext('2d');
    const recorder = new MediaRecorder(canvas.captureStream(20), { mimeType: 'video/mp4' });
    const recorded = new Promise((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data.arrayBuffer())));
    recorder.start();
    for (let frame = 0; frame < 40; frame++) {
        pen.fillStyle = `hsl(${frame * 9} 70% 50%)`;
        pen.fillRect(0, 0, 320, 180);
        await new Promise((resolve) => setTimeout(resolve, 50));
    }
    recorder.stop();
    return [...new Uint8Array(await recorded)];
}

async function openGallery() {
    const owner = await world.server.signUp();
    const { id } = await world.server.openVenue(owner);
    const page = await world.open({ as: owner, path: `/app/business/${id}/media` });
    return { page, id, readPlace: () => owner.get(`/venues/${id}`) };
}

test('an owner adds photos, picks the cover and deletes one, and a visitor pages through the rest', async () => {
    const { page, id, readPlace } = await openGallery();
    const heavy = { ...(await photo('black')), buffer: Buffer.alloc(11 * 1024 * 1024) };
    await addFiles(page, [await photo('red'), heavy, await photo('green'), await photo('blue')]);
    await see(page, '3 of 30');
    await page.getByRole('alert').getByText('Photos can be up to 10 MB.').waitFor();
    const [, green, blue] = (await readPlace()).media;

    const reordered = page.waitForResponse((response) => response.request().method() === 'PUT');
    await press(page, 'Make cover: photo 3');
    await reordered;
    await press(page, 'Delete photo 2');
    const deleted = page.waitForResponse((response) => response.request().method() === 'DELETE');
    await press(page, 'Delete');
    await deleted;
    const { media, cover } = await readPlace();
    assert.deepEqual({ media, cover }, { media: [blue, green], cover: blue });

    const visitor = await world.open({ path: `/app/place/${id}` });
    await see(visitor, '1/2');
    await press(visitor, 'Open photo 1 of 2');
    await press(visitor, 'Next');
    await see(visitor, '2 of 2');
    await press(visitor, 'Close');
    await visitor.getByText('2 of 2').waitFor({ state: 'detached' });
});

test('a video goes up with its poster, plays muted and can seek', async () => {
    const { page, readPlace } = await openGallery();
    await addFiles(page, {
        name: 'clip.mp4',
        mimeType: 'video/mp4',
        buffer: Buffer.from(await page.evaluate(recordClip)),
    });
    await press(page, 'Open video 1');
    await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
    const player = await page
        .locator('video')
        .evaluate((video) => ({ muted: video.muted, canSeek: video.controls && video.seekable.end(0) > 1 }));
    assert.deepEqual(player, { muted: true, canSeek: true });

    const [{ thumbUrl }] = (await readPlace()).media;
    const posterWidth = (url) =>
        fetch(url)
            .then((reply) => reply.blob())
            .then(createImageBitmap)
            .then(({ width }) => width);
    assert.equal(await page.evaluate(posterWidth, thumbUrl), 320);
});

test('a form waits for its photo, and a failed upload can be sent again', async () => {
    const ana = await world.server.signUp();
    const page = await world.open({ as: ana, path: '/app/edit-profile' });
    const stalled = new Promise((resolve) => page.route('**/media', resolve, { times: 1 }));
    await addFiles(page, await photo('red'), 'Add photo');
    const upload = await stalled;
    await press(page, 'Save');
    await see(page, 'Wait for the photo to finish uploading.');

    await upload.abort();
    await press(page, 'Try the upload again');
    await button(page, 'Remove photo 1').waitFor();
    await press(page, 'Save');
    await page.waitForURL((url) => !url.pathname.endsWith('edit-profile'));
    assert.match((await ana.get('/me')).avatarUrl, /^\/media\//);
});
