import axe from 'axe-core';
import { button } from '../support/actions.js';
import { comeToRest } from '../support/rest.js';
import { layoutFaults } from './layoutFaults.js';

const USUAL_FONT_SIZE = 16;

/** The browser's own setting for the size of text, from the next load on. */
export async function setTextScale(page, scale) {
    const session = await page.context().newCDPSession(page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: USUAL_FONT_SIZE * scale } });
}

export async function axeFaults(page) {
    if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
    const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`));
}

/** Presses each of `steps`, a button's name or a function of the page, and waits for the result. */
export async function follow(page, steps) {
    for (const step of steps) {
        await (typeof step === 'function' ? step(page) : button(page, step).first().click());
        await comeToRest(page);
    }
}

export const visibleFaults = (page) => page.evaluate(layoutFaults);
