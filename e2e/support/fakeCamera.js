import path from 'node:path';
import sharp from 'sharp';
import { removeFolder, temporaryFolder } from '../../server/testing/dataFolders.js';
import { launchChromium } from './browser.js';

/** A browser whose camera sees `picture` and nothing else, until the test ends. */
export async function browserLookingAt(testContext, picture) {
    const folder = temporaryFolder();
    const video = path.join(folder, 'camera.mjpeg');
    await sharp(picture).resize(640, 480, { fit: 'contain' }).jpeg().toFile(video);
    const browser = await launchChromium([
        '--use-fake-ui-for-media-stream',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${video}`,
    ]);
    testContext.after(() => browser.close().finally(() => removeFolder(folder)));
    return { browser, permissions: ['camera'] };
}
