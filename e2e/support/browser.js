import fs from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium() {
    const candidates = process.env.PATH.split(path.delimiter).flatMap((folder) =>
        NAMES.map((name) => path.join(folder, name)),
    );
    const found = process.env.CHROMIUM ?? candidates.find((file) => fs.existsSync(file));
    if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its path.');
    return found;
}

export const launchOptions = (args = []) => ({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', ...args],
});

export const launchChromium = (args) => chromium.launch(launchOptions(args));

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };

const isOurs = (url) => url.hostname === '127.0.0.1' || ['data:', 'blob:'].includes(url.protocol);

/** A fresh install on a phone-sized screen. Page errors, and requests that try to leave loopback, go into `faults`. */
export async function openPhonePage(browser, baseURL, faults, options) {
    const context = await browser.newContext({
        baseURL,
        viewport: PHONE,
        hasTouch: true,
        locale: 'en-GB',
        timezoneId: 'Europe/Madrid',
        ...options,
    });
    context.setDefaultTimeout(30_000);
    await context.route(
        (url) => !isOurs(url),
        (route) => faults.push(`A request left loopback: ${route.request().url()}`) && route.abort(),
    );
    const page = await context.newPage();
    page.on('pageerror', (error) => faults.push(`The page threw: ${error.stack}`));
    return page;
}
