import { crc32 } from 'node:zlib';
import { EncodedPacket, EncodedVideoPacketSource, FilePathTarget, Mp4OutputFormat, Output } from 'mediabunny';
import sharp from 'sharp';

const FRAME_RATE = 30;

/** A well-formed 640×360 MP4 whose frames are filler, tagged with a location as a phone would. */
export async function writeVideo(path, { seconds, bytes = 20_000, rotation = 0 }) {
    const output = new Output({ format: new Mp4OutputFormat(), target: new FilePathTarget(path, { chunked: false }) });
    const source = new EncodedVideoPacketSource('vp9');
    output.addVideoTrack(source, { rotation });
    output.setMetadataTags({ raw: { '©xyz': '+40.4168-003.7038/' } });
    await output.start();
    const frames = seconds * FRAME_RATE;
    const filler = new Uint8Array(Math.floor(bytes / frames));
    const decoderConfig = { codec: 'vp09.00.10.08', codedWidth: 640, codedHeight: 360 };
    for (let frame = 0; frame < frames; frame++) {
        await source.add(new EncodedPacket(filler, 'key', frame / FRAME_RATE, 1 / FRAME_RATE), { decoderConfig });
    }
    await output.finalize();
}

const block = (width, height, background) => sharp({ create: { width, height, channels: 3, background } });

export const plainPhoto = (background = 'teal') => block(120, 80, background).jpeg().toBuffer();

/** 400×300 as stored, red on the left and blue on the right. Orientation 6 shows it 300×400 with red on top. */
export async function sidewaysPhoto() {
    return block(400, 300, 'blue')
        .composite([{ input: await block(200, 300, 'red').png().toBuffer(), left: 0, top: 0 }])
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 25/1 0/1' } })
        .jpeg()
        .toBuffer();
}

/** A tiny PNG whose header claims 40,000 × 40,000 pixels. */
export async function pixelBomb() {
    const png = await block(8, 8, 'black').png().toBuffer();
    png.writeUInt32BE(40_000, 16);
    png.writeUInt32BE(40_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    return png;
}
