import fs from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Left to itself, the library would download its decoder.
const decoder = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: fs.readFileSync(decoder) } });

/** The text of the QR code in a PNG, or undefined. */
export async function readQrCode(png) {
    const [code] = await readBarcodes(png, { formats: ['QRCode'], tryInvert: false });
    return code?.text;
}
