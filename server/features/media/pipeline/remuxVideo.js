import { open } from 'node:fs/promises';
import { Conversion, FilePathSource, Input, MP4, Mp4OutputFormat, Output, QTFF, StreamTarget } from 'mediabunny';
import { enforceLimits, unreadable, unsupported } from './refusals.js';

const PLAYABLE_CODECS = ['avc', 'hevc', 'vp9', 'av1'];
const CHUNK_BYTES = 256 * 1024;

// mediabunny's own file target ignores a short write, which is how a disk that fills up first shows.
function targetFor(file) {
    async function write({ data, position }) {
        for (let done = 0; done < data.length;) {
            done += (await file.write(data, done, data.length - done, position + done)).bytesWritten;
        }
    }
    return new StreamTarget(new WritableStream({ write }), { chunked: true, chunkSize: CHUNK_BYTES });
}

/** Copies the picture and sound, with their rotation, into a fresh MP4. Tags and data tracks (GPS) stay behind. */
export default async function remuxVideo({ source, target }) {
    const input = new Input({
        formats: [MP4, QTFF],
        source: new FilePathSource(source, { maxCacheSize: 2 * CHUNK_BYTES }),
    });
    const file = await open(target, 'w');
    try {
        const track = await input.getPrimaryVideoTrack();
        if (!track || !PLAYABLE_CODECS.includes(await track.getCodec())) throw unsupported();
        const seconds = await input.computeDuration();
        enforceLimits({ seconds });

        const conversion = await Conversion.init({
            input,
            output: new Output({ format: new Mp4OutputFormat({ fastStart: false }), target: targetFor(file) }),
            tracks: 'primary',
            copy: { mode: 'forced', shiftTolerance: Infinity },
            tags: {},
            showWarnings: false,
        });
        if (!(seconds > 0) || !conversion.utilizedTracks.includes(track)) throw unreadable();
        await conversion.execute();
        return { width: await track.getDisplayWidth(), height: await track.getDisplayHeight() };
    } finally {
        input.dispose();
        await file.close();
    }
}
