import { before, describe, test } from 'node:test';
import { DateTime } from 'luxon';
import { PHONE, SMALL_PHONE } from '../../support/browser.js';
import { snap, useWorld } from '../../support/world.js';
import { barcelona } from './barcelona.js';
import { demo } from './demo.js';

/** Forwards only, since the demo city has a past that leads up to the present. */
function moveToEvening(clock) {
    const now = DateTime.fromJSDate(clock.now(), { zone: 'Europe/Madrid' });
    const evening = now.set({ hour: 20, minute: 5, second: 0 });
    clock.set((evening < now ? evening.plus({ days: 1 }) : evening).toJSDate());
}

const world = useWorld({ demoCity: true });
const loaded = new Map();

/** The clock is set and each city loaded once, however many walks a file has. */
function load(city) {
    if (loaded.size === 0) moveToEvening(world.server.clock);
    if (!loaded.has(city)) loaded.set(city, city.load(world.server));
    return loaded.get(city);
}

async function openOnServerTime({ path = '/', ...options }) {
    const page = await world.open({ ...options, path: 'about:blank' });
    await page.clock.setSystemTime(world.server.clock.now());
    await page.goto(path);
    return page;
}

/** Runs in the page. A spinner's animation never ends, so it is not waited for. */
const picturesAreIn = () =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy') &&
    document
        .getAnimations()
        .every(({ playState, effect }) => playState !== 'running' || effect.getTiming().iterations > 1);

/**
 * Runs `steps` as four tests: on the demo and on imported Barcelona, at both phone sizes. They share one server, and
 * start a little after 20:00 whatever the real hour. `steps` is given node's test context second, and first:
 * - `server`, and `city` (its `id`, `name`, `lat`, `lng`, and `picture(category)`, which gives a JPEG's bytes);
 * - `places`: those of the city that have an `owner` to act as;
 * - `open(options)`: as `world.open`, in this city, at this size and on the server's clock;
 * - `snap(page, step)`: a numbered screenshot in e2e/screenshots.
 */
export function walk(name, steps) {
    for (const city of [demo, barcelona]) {
        describe(`${name}, on ${city.title}`, { skip: city.skip }, () => {
            before(() => load(city));
            for (const viewport of [PHONE, SMALL_PHONE]) {
                test(`${name} in ${city.name} at ${viewport.width}x${viewport.height}`, async (context) => {
                    const prefix = `walk ${name} ${city.id} ${viewport.width}`;
                    let shots = 0;
                    const run = {
                        server: world.server,
                        city,
                        places: await load(city),
                        open: (options) => openOnServerTime({ city: city.id, viewport, ...options }),
                        async snap(page, step) {
                            await page.waitForFunction(picturesAreIn);
                            await snap(page, `${prefix} ${String(++shots).padStart(2, '0')} ${step}`);
                        },
                    };
                    await steps(run, context);
                });
            }
        });
    }
}
