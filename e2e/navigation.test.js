import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { linkTo } from './access/routes.js';
import { button, fill, openTab, press, see, signUp } from './support/actions.js';
import { comeToRest } from './support/rest.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const WIDE_WINDOW = { width: 1280, height: 800 };
const COLUMN = { left: 400, right: 880 };

let owner, venue, placeLink;
async function openVenue() {
    owner ??= await world.server.signUp('Olga');
    venue ??= await world.server.openVenue(owner);
    placeLink = linkTo('Place', { id: venue.id });
}

const dialog = (page, name) => page.getByRole('dialog', { name });
const closed = (page, name) => dialog(page, name).waitFor({ state: 'hidden' });
const isAt = (page, path) => page.waitForURL((url) => url.pathname === path);
const hasFocus = (locator) => locator.evaluate((element) => element.contains(document.activeElement));

async function browserBack(page) {
    await comeToRest(page);
    await page.evaluate(() => history.back());
}

async function openPlaceFromFeed(options) {
    await openVenue();
    const page = await world.open(options);
    await press(page, /^Casa Prueba/);
    await isAt(page, placeLink);
    return page;
}

test('Back from a shared link leads to the feed, by way of the first run for a newcomer', async () => {
    await openVenue();
    const page = await world.open({ path: placeLink, city: null });
    await see(page, 'Casa Prueba');
    await press(page, 'Back', /^Madrid/);
    await isAt(page, '/app/feed');
});

test('an unknown link, and one to something that has gone, say so and lead on', async () => {
    const page = await world.open({ path: '/app/no/such/screen' });
    await see(page, 'This link leads nowhere');
    await press(page, 'Explore');
    await isAt(page, '/app/explore');

    for (const id of [randomUUID(), 'cut-sho']) {
        await page.goto(linkTo('Post', { id }));
        await see(page, 'Not available');
        await press(page, 'Back');
        await isAt(page, '/app/feed');
    }
});

test("the browser's Back closes a sheet and leaves its screen, on a tab too", async () => {
    const page = await openPlaceFromFeed();
    await press(page, 'Directions');
    await browserBack(page);
    await closed(page, /^Getting to/);
    await isAt(page, placeLink);
    await browserBack(page);
    await isAt(page, '/app/feed');

    await openTab(page, 'Explore');
    await press(page, 'Sort and filter');
    await browserBack(page);
    await closed(page, 'Sort and filter');
    await isAt(page, '/app/explore');
});

test('a sheet with typed text asks before Back closes it, and Back answers "keep editing"', async () => {
    const page = await openPlaceFromFeed({ as: await world.server.signUp() });
    await press(page, 'Reserve');
    await fill(page, { 'Note for the venue': 'By the window' });
    await browserBack(page);
    await see(page, 'Discard your changes?');
    await browserBack(page);
    await closed(page, 'Discard your changes?');
    assert.equal(await page.getByLabel('Note for the venue').inputValue(), 'By the window');

    await browserBack(page);
    await press(page, 'Discard');
    await isAt(page, placeLink);
    await browserBack(page);
    await isAt(page, '/app/feed');
});

test('a form with typed text asks before Back or a reload loses it', async () => {
    const page = await world.open({ as: await world.server.signUp(), path: '/app/profile' });
    await press(page, 'Edit profile');
    await fill(page, { Bio: 'Out most nights' });

    const question = page.waitForEvent('dialog');
    await page.evaluate(() => void setTimeout(() => location.reload()));
    assert.equal((await question).type(), 'beforeunload');
    await (await question).dismiss();

    await browserBack(page);
    await press(page, 'Keep editing');
    await isAt(page, linkTo('EditProfile'));
    assert.equal(await page.getByLabel('Bio').inputValue(), 'Out most nights');

    await browserBack(page);
    await press(page, 'Discard');
    await isAt(page, '/app/profile');
});

test('a sheet waits beneath sign-in, and takes Back again afterwards', async () => {
    await openVenue();
    const page = await world.open({ path: linkTo('Reserve', { venueId: venue.id }) });
    await press(page, /, Tomorrow$/, '21:00', /^Reserve for 2/);
    await isAt(page, linkTo('SignIn'));
    await browserBack(page);
    await press(page, /^Reserve for 2/);
    await signUp(page, 'Vera');
    await see(page, 'Requested');
});

test('sheets and dialogs take focus, keep it, close on Escape and give it back', async () => {
    const page = await openPlaceFromFeed({ as: await world.server.signUp() });
    await openTab(page, 'Community');
    await press(page, 'Write a comment');
    const sheet = dialog(page, /^Comment on/);
    await comeToRest(page);
    assert.ok(await hasFocus(sheet));

    for (let presses = 0; presses < 8; presses++) {
        await page.keyboard.press('Tab');
        // As from a browser's own dialog, focus may leave for the address bar, but not for the screen beneath.
        assert.ok((await hasFocus(sheet)) || (await page.evaluate(() => document.activeElement === document.body)));
    }

    await fill(page, { 'Your comment': 'Half a thought' });
    await page.keyboard.press('Escape');
    await comeToRest(page);
    assert.ok(await hasFocus(dialog(page, 'Discard your changes?')));
    assert.ok(!(await hasFocus(button(page, 'Discard'))));
    await page.keyboard.press('Escape');
    await closed(page, 'Discard your changes?');
    await comeToRest(page);
    assert.ok(await hasFocus(sheet));

    await fill(page, { 'Your comment': '' });
    await page.keyboard.press('Escape');
    await closed(page, /^Comment on/);
    assert.ok(await hasFocus(button(page, 'Write a comment')));
});

test('on a wide window, screens, sheets, dialogs and banners keep to a centred column', async () => {
    const page = await openPlaceFromFeed({ as: await world.server.signUp(), viewport: WIDE_WINDOW });
    async function assertInColumn(locator) {
        const { x, width } = await locator.boundingBox();
        assert.ok(x >= COLUMN.left && x + width <= COLUMN.right, `${locator} spans ${x} to ${x + width}`);
    }

    await assertInColumn(button(page, 'Back'));
    await openTab(page, 'Community');
    await press(page, 'Write a comment');
    await assertInColumn(dialog(page, /^Comment on/));
    await fill(page, { 'Your comment': 'Is the terrace open?' });
    await press(page, 'Close');
    await assertInColumn(button(page, 'Discard'));
    await press(page, 'Keep editing', 'Close', 'Discard');

    await page.context().setOffline(true);
    await press(page, /^Save/);
    await assertInColumn(page.getByRole('alert').filter({ hasText: "You're offline" }));
});
