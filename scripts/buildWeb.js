import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import zlib from 'node:zlib';
import { EXPO_CLI, EXPO_ENV, root, runNode } from './run.js';
import { stampOf } from './stamp.js';

const app = path.join(root, 'app');
const dist = path.join(app, 'dist');
const { resolve } = createRequire(path.join(app, 'package.json'));

/** The server sends these copies as they are, so that no request waits for compression. */
function compressFiles() {
    const files = fs.readdirSync(dist, { recursive: true }).filter((file) => /\.(js|css|ttf|wasm)$/.test(file));
    for (const file of files.map((name) => path.join(dist, name))) {
        const bytes = fs.readFileSync(file);
        const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 };
        fs.writeFileSync(`${file}.gz`, zlib.gzipSync(bytes, { level: 9 }));
        fs.writeFileSync(`${file}.br`, zlib.brotliCompressSync(bytes, { params }));
    }
}

const stamp = stampOf('app/dist/.stamp', ['app', 'rules', 'package-lock.json']);
if (!stamp.isFresh) {
    // All progress goes to stderr: `npm pack` runs this, and scripts read the file name from its stdout.
    console.error('Building the web app…');
    const stdio = ['ignore', process.stderr, process.stderr];
    runNode([EXPO_CLI, 'export', '--platform', 'web'], { cwd: app, env: EXPO_ENV, stdio });
    // expo-camera would fetch its QR decoder from a CDN; the app points it at this copy.
    fs.copyFileSync(resolve('zxing-wasm/reader/zxing_reader.wasm'), path.join(dist, 'zxing_reader.wasm'));
    compressFiles();
    stamp.save();
}
