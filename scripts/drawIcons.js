// Draws the app's icon and its mark (splash screen, Android's adaptive icon): a map pin holding a spark.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const PIN = 'M512 850C420 760 262 622 262 436a250 250 0 0 1 500 0c0 186-158 324-250 414Z';
const SPARK = 'M512 286c16 96 54 134 150 150-96 16-134 54-150 150-16-96-54-134-150-150 96-16 134-54 150-150Z';

const picture = ({ ground, scale }) => `
<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
    <linearGradient id="pin" x1="0" y1="0" x2="1" y2="1">
        <stop stop-color="#CC31E8"/><stop offset=".55" stop-color="#9333EA"/><stop offset="1" stop-color="#667EEA"/>
    </linearGradient>
    <radialGradient id="ground"><stop stop-color="#45235C"/><stop offset="1" stop-color="#201925"/></radialGradient>
    ${ground ? '<rect width="1024" height="1024" fill="url(#ground)"/>' : ''}
    <g transform="translate(512 512) scale(${scale}) translate(-512 -518)">
        <path d="${PIN}" fill="url(#pin)"/><path d="${SPARK}" fill="#FFFFFF"/>
    </g>
</svg>`;

const draw = (options) => sharp(Buffer.from(picture(options))).png({ compressionLevel: 9 });
const asset = (name) => fileURLToPath(new URL(`../app/assets/${name}`, import.meta.url));

await draw({ ground: true, scale: 1 }).removeAlpha().toFile(asset('icon.png'));
await draw({ ground: false, scale: 0.78 }).toFile(asset('mark.png'));
