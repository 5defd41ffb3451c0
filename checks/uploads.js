// Puts real phone uploads, and a made-up 100 MB video, through the media pipeline.
import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { VIDEO_MAX_BYTES } from '@city-plans/rules/media/limits.js';
import * as bunny from 'mediabunny';
import sharp from 'sharp';
import { processUpload } from '../server/features/media/pipeline/index.js';
import { writeVideo } from '../server/features/media/testing/files.js';

const MB = 1024 * 1024;
const LOCATION = /©xyz|ISO6709|loci|[+-]\d\d\.\d{3,}[+-]\d{3}\.\d{3,}/;
const uploads = join(process.argv[2], 'uploads');
const folder = await mkdtemp(join(tmpdir(), 'city-plans-uploads-'));

const greys = (image) => image.resize(32, 32, { fit: 'fill' }).greyscale().raw().toBuffer();

/** Mean difference from the original as its own orientation tag says to show it, out of 255. */
async function differenceFrom(source, served) {
    const [wanted, got] = await Promise.all([greys(sharp(source).autoOrient()), greys(sharp(served))]);
    return wanted.reduce((sum, value, index) => sum + Math.abs(value - got[index]), 0) / wanted.length;
}

async function photoFaults(source, { files, width, height }) {
    const faults = [];
    const { autoOrient: shown, format } = await sharp(source).metadata();
    if (Math.abs(width / height - shown.width / shown.height) > 0.01) faults.push('wrong shape');
    for (const path of Object.values(files)) {
        const { exif, xmp, iptc, orientation } = await sharp(path).metadata();
        if (exif || xmp || iptc || orientation) faults.push('metadata kept');
        if (format !== 'heif' && (await differenceFrom(source, path)) > 4) faults.push('not upright');
    }
    return faults;
}

async function describeVideo(path) {
    const input = new bunny.Input({ formats: bunny.ALL_FORMATS, source: new bunny.FilePathSource(path) });
    const track = await input.getPrimaryVideoTrack();
    const facts = {
        rotation: await track.getRotation(),
        codec: await track.getCodec(),
        frames: (await track.computePacketStats()).packetCount,
        sound: Boolean(await input.getPrimaryAudioTrack()),
    };
    input.dispose();
    return facts;
}

async function videoFaults(source, { files }) {
    const [before, after] = await Promise.all([source, files.full].map(describeVideo));
    const faults = Object.keys(before).filter((fact) => before[fact] !== after[fact]);
    return LOCATION.test(await readFile(files.full, 'latin1')) ? [...faults, 'location kept'] : faults;
}

async function checkMemory() {
    const source = join(folder, 'large.mp4');
    await writeVideo(source, { seconds: 59, bytes: VIDEO_MAX_BYTES - MB });
    const before = process.memoryUsage.rss();
    let peak = before;
    const watch = setInterval(() => (peak = Math.max(peak, process.memoryUsage.rss())), 5);
    await processUpload({ source, folder });
    clearInterval(watch);
    const added = Math.round((peak - before) / MB);
    console.log(`A ${Math.round((await stat(source)).size / MB)} MB video added ${added} MB of memory (limit 100).`);
    if (added >= 100) process.exitCode = 1;
}

try {
    await checkMemory();
    for (const name of await readdir(uploads)) {
        const source = join(uploads, name);
        const result = await processUpload({ source, folder });
        const faults = await (result.type === 'photo' ? photoFaults : videoFaults)(source, result);
        console.log(
            `${name}: ${result.type} ${result.width}x${result.height}, ${faults.join(', ') || 'upright, no GPS'}`,
        );
        if (faults.length) process.exitCode = 1;
    }
} finally {
    await rm(folder, { recursive: true });
}
