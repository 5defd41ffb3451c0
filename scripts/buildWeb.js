import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import zlib from 'node:zlib';
import { EXPO_CLI, EXPO_ENV, root, runNode, SHOW_ON_STDERR } from './run.js';
import { stampOf } from './stamp.js';

const app = path.join(root, 'app');
const dist = path.join(app, 'dist');
const { resolve } = createRequire(path.join(app, 'package.json'));

/** The server sends these copies as they are, so that no request waits for compression. */
function compressFiles() {
    const files = fs.readdirSync(dist, { recursive: true }).filter((file) => /\.(js|css|wasm)$/.test(file));
    for (const file of files.map((name) => path.join(dist, name))) {
        const bytes = fs.readFileSync(file);
        const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 };
        fs.writeFileSync(`${file}.gz`, zlib.gzipSync(bytes, { level: 9 }));
        fs.writeFileSync(`${file}.br`, zlib.brotliCompressSync(bytes, { params }));
    }
}

const stamp = stampOf('app/dist/.stamp', ['app', 'rules', 'package-lock.json']);
if (!stamp.isFresh) {
    console.error('Building the web app…');
    runNode([EXPO_CLI, 'export', '--platform', 'web'], { cwd: app, env: EXPO_ENV, stdio: SHOW_ON_STDERR });
    // expo-camera would fetch its QR decoder from a CDN; the app points it at this copy.
    fs.copyFileSync(resolve('zxing-wasm/reader/zxing_reader.wasm'), path.join(dist, 'zxing_reader.wasm'));
    compressFiles();
    stamp.save();
}
