import assert from 'node:assert/strict';
import { test } from 'node:test';
import { axeFaults, follow, setTextScale, visibleFaults } from './access/inspect.js';
import { linkTo, PATHS } from './access/routes.js';
import { findRecords, OWNERS_SAMPLES, paramsOf, SAMPLES } from './access/samples.js';
import { button, shown } from './support/actions.js';
import { PHONE, SMALL_PHONE } from './support/browser.js';
import { comeToRest } from './support/rest.js';
import { snap, useWorld } from './support/world.js';

const world = useWorld({ demoCity: true });
const FAILURE = /^(Something went wrong|This didn't load|Not available|Not your venue|Sign in to see this)$/;

let finding;
const records = () => (finding ??= findRecords(world.server));

const headings = (page) => page.getByRole('heading').allTextContents();

/** Looks at the screen and at each of its `views`, and gives what `checks` find. `SNAP=1` keeps a picture of each. */
async function tour(page, name, views, checks) {
    const faults = [];
    for (const [index, steps] of [[], ...views].entries()) {
        await follow(page, steps);
        const found = [];
        for (const check of checks) found.push(...(await check(page)));
        if (found.length > 0 || process.env.SNAP) await snap(page, `${name} ${index}`);
        faults.push(...found.map((fault) => `${name} ${index}: ${fault}`));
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
        const { people, ids } = await records();
        const path = sample.link ?? linkTo(name, paramsOf(sample, ids));
        await visit(name, { as: people[sample.as], path, views: sample.views });
    });
}

test("an owner's link offers a guest sign-in, and a way back", async () => {
    const { ids } = await records();
    const page = await world.open({ path: linkTo('Business') });
    await button(page, 'Sign in').waitFor();
    for (const [name, sample] of Object.entries(OWNERS_SAMPLES)) {
        await page.goto(linkTo(name, paramsOf(sample, ids)));
        await comeToRest(page);
        assert.deepEqual([name, await button(page, /^(Back|Sign in)$/).count()], [name, 2]);
    }
});
