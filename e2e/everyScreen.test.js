import assert from 'node:assert/strict';
import { test } from 'node:test';
import { axeFaults, follow, setTextScale, visibleFaults } from './access/inspect.js';
import { linkTo, PATHS } from './access/routes.js';
import { findRecords, paramsOf, SAMPLES } from './access/samples.js';
import { shown } from './support/actions.js';
import { PHONE, SMALL_PHONE } from './support/browser.js';
import { comeToRest } from './support/rest.js';
import { snap, useWorld } from './support/world.js';

const world = useWorld({ demoCity: true });
const FAILURE = /^(Something went wrong|This didn't load|Not available|Not your venue|Sign in to see this)$/;

let found;
const records = () => (found ??= findRecords(world.server));

const headings = (page) => page.getByRole('heading').allTextContents();

/** Looks at the screen and at each of its `views`, and gives what `checks` find there. */
async function tour(page, name, views, checks) {
    const faults = [];
    for (const [index, steps] of [[], ...views].entries()) {
        await follow(page, steps);
        if (process.env.SNAP) await snap(page, `${name} ${index}`);
        for (const check of checks) faults.push(...(await check(page)).map((fault) => `${name} ${index}: ${fault}`));
        if (index > 0) await follow(page, [() => page.keyboard.press('Escape')]);
    }
    return faults;
}

/** One visit on a small phone, then a reload on a usual one with text at 200%. */
async function visit(name, { views = [], ...opening }) {
    const page = await world.open({ ...opening, viewport: SMALL_PHONE });
    await comeToRest(page);
    assert.deepEqual(await shown(page, FAILURE).allTextContents(), []);
    const [title] = await headings(page);
    const faults = await tour(page, `${name} small`, views, [axeFaults, visibleFaults]);

    await page.setViewportSize(PHONE);
    await setTextScale(page, 2);
    await page.reload();
    await comeToRest(page);
    assert.equal(new URL(page.url()).pathname, opening.path.split('?')[0]);
    assert.equal((await headings(page))[0], title);
    faults.push(...(await tour(page, `${name} large`, views, [visibleFaults])));

    const errors = (await page.consoleMessages()).filter((message) => message.type() === 'error');
    assert.deepEqual([...faults, ...errors.map((error) => `${name}: ${error.text()} ${error.location().url}`)], []);
}

test('every route has a sample', () => {
    assert.deepEqual(Object.keys(SAMPLES).sort(), Object.keys(PATHS).sort());
});

test('the first run is accessible', () => visit('FirstRun', { path: '/', city: null }));

for (const [name, sample] of Object.entries(SAMPLES)) {
    test(`${name} opens from its link, survives a reload and is accessible`, async () => {
        const { people, ...ids } = await records();
        const path = sample.link ?? linkTo(name, paramsOf(sample, ids));
        await visit(name, { as: people[sample.as], path, views: sample.views });
    });
}
