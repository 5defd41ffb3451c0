import path from 'node:path';
import { DateTime } from 'luxon';
import sharp from 'sharp';
import { launchChromium, openPhonePage, PHONE } from '../e2e/support/browser.js';
import { startTestServer } from '../server/testing/testServer.js';
import { root } from './run.js';

// Makes the README's strip from the demo, as its member sees it this evening. Run `npm run build:web` first.
const GAP = 12;
const evening = DateTime.now().setZone('Europe/Madrid').set({ hour: 20, minute: 40 }).toJSDate();

const server = await startTestServer({ live: true, demoCity: true, now: new Date(Math.max(evening, Date.now())) });
const member = await server.signIn('member');
const [place] = (await member.get('/venues', { city: 'madrid', q: 'casa almez' })).items;
const [ticket] = (await member.get('/tickets', { segment: 'upcoming' })).items;

const browser = await launchChromium();
const page = await openPhonePage(browser, server.url, []);
await page.clock.setSystemTime(server.clock.now());
await page.addInitScript((token) => {
    globalThis.localStorage.setItem('city', JSON.stringify({ cityId: 'madrid' }));
    globalThis.localStorage.setItem('sessionToken', token);
}, member.token);

const shots = [];
async function capture(screen, prepare) {
    await page.goto(`/app/${screen}`, { waitUntil: 'networkidle' });
    await prepare?.();
    // For pictures to fade in and sheets to settle.
    await page.waitForTimeout(3000);
    shots.push(await page.screenshot());
}

await capture('feed');
await capture(`place/${place.id}`);
await capture(`place/${place.id}/menu`);
await capture(`place/${place.id}`, async () => {
    await page.getByRole('button', { name: 'Reserve', exact: true }).click();
    await page.getByText('22:00', { exact: true }).click();
});
await capture(`ticket/${ticket.id}`);
await browser.close();
await server.close();

const step = PHONE.width + GAP;
const ground = { width: shots.length * step + GAP, height: PHONE.height + 2 * GAP, channels: 3, background: '#0d0a10' };
await sharp({ create: ground })
    .composite(shots.map((input, index) => ({ input, left: GAP + index * step, top: GAP })))
    .png({ palette: true })
    .toFile(path.join(root, 'docs/screens.png'));
