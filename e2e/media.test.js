import assert from 'node:assert/strict';
import { test } from 'node:test';
import { plainPhoto } from '../server/features/media/testing/files.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const button = (page, name) => page.getByRole('button', { name, exact: true });
const photo = async (colour) => ({ name: `${colour}.jpg`, mimeType: 'image/jpeg', buffer: await plainPhoto(colour) });

async function addFiles(page, files, opener = 'Add photos or videos') {
    const chooser = page.waitForEvent('filechooser');
    await button(page, opener).click();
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
    await page.getByText('3 of 30').waitFor();
    await page.getByRole('alert').getByText('Photos can be up to 10 MB.').waitFor();
    const [, green, blue] = (await readPlace()).media;

    await button(page, 'Make cover: photo 3').click();
    await button(page, 'Delete photo 2').click();
    const deleted = page.waitForResponse((response) => response.request().method() === 'DELETE');
    await button(page, 'Delete').click();
    await deleted;
    const { media, cover } = await readPlace();
    assert.deepEqual({ media, cover }, { media: [blue, green], cover: blue });

    const visitor = await world.open({ path: `/app/place/${id}` });
    await visitor.getByText('1/2').waitFor();
    await button(visitor, 'Open photo 1 of 2').click();
    await button(visitor, 'Next').click();
    await visitor.getByText('2 of 2').waitFor();
    await button(visitor, 'Close').click();
    await visitor.getByText('2 of 2').waitFor({ state: 'detached' });
});

test('a video goes up with its poster, plays muted and can seek', async () => {
    const { page, readPlace } = await openGallery();
    await addFiles(page, {
        name: 'clip.mp4',
        mimeType: 'video/mp4',
        buffer: Buffer.from(await page.evaluate(recordClip)),
    });
    await button(page, 'Open video 1').click();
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
    await button(page, 'Save').click();
    await page.getByText('Wait for the photo to finish uploading.').first().waitFor();

    await upload.abort();
    await button(page, 'Try the upload again').click();
    await button(page, 'Remove photo 1').waitFor();
    await button(page, 'Save').click();
    await page.waitForURL((url) => !url.pathname.endsWith('edit-profile'));
    assert.match((await ana.get('/me')).avatarUrl, /^\/media\//);
});
