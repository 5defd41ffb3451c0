import assert from 'node:assert/strict';
import { after, afterEach, before } from 'node:test';
import { fileURLToPath } from 'node:url';
import { startTestServer } from '../../server/testing/testServer.js';
import { launchChromium, openPhonePage } from './browser.js';
import { countCalls } from './rest.js';

const SCREENSHOTS = fileURLToPath(new URL('../screenshots/', import.meta.url));

export const snap = (page, name) => page.screenshot({ path: `${SCREENSHOTS}${name.replace(/\W+/g, '-')}.png` });

/** Runs in the page before the app, once: a reload must find what the app itself has stored since. */
function install(stored) {
    if (!location.protocol.startsWith('http') || localStorage.getItem('installed')) return;
    for (const [key, value] of Object.entries({ ...stored, installed: 'yes' })) localStorage.setItem(key, value);
}

/**
 * A live server and a browser for one test file. A test fails if a page throws or tries to leave loopback.
 * Each page is closed when its test ends, and its last screen is left in e2e/screenshots.
 */
export function useWorld({ chromiumArgs, ...serverOptions } = {}) {
    const faults = [];
    const pages = [];
    const world = {
        /** Opens the app, signed in `as` an API client if one is given. `city: null` is a first run. */
        async open({ as, path = '/', city = 'madrid', browser = world.browser, ...contextOptions } = {}) {
            const page = await openPhonePage(browser, world.server.url, faults, contextOptions);
            pages.push(page);
            await page.addInitScript(install, {
                ...(city && { city: JSON.stringify({ cityId: city }) }),
                ...(as && { sessionToken: as.token }),
            });
            await page.addInitScript(countCalls);
            await page.goto(path);
            return page;
        },
    };

    before(async () => {
        world.server = await startTestServer({ ...serverOptions, live: true });
        world.browser = await launchChromium(chromiumArgs);
    });
    afterEach(async (context) => {
        for (const [index, page] of pages.splice(0).entries()) {
            if (!page.isClosed()) await snap(page, `last ${context.name} ${index + 1}`).catch(() => {});
            await page.context().close();
        }
        assert.deepEqual(faults.splice(0), []);
    });
    after(async () => {
        await world.browser?.close();
        await world.server?.close();
    });
    return world;
}
