import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drawPicture } from '../server/demo/art/index.js';
import { button, fill, press, see, shown, signUp } from './support/actions.js';
import { SMALL_PHONE } from './support/browser.js';
import { snap, useWorld } from './support/world.js';

const world = useWorld();
const TEXT = 'The croquetas are worth the trip.';

const cards = (page) => page.getByRole('article');
const textBox = (page) => page.getByRole('textbox', { name: 'Your review' });
const rate = (page, name) => page.getByRole('radio', { name }).click();

async function openPlace() {
    const owner = await world.server.signUp('Owner');
    const { id } = await world.server.openVenue(owner);
    return { id, owner, path: `/app/place/${id}` };
}

async function addPhoto(page) {
    const buffer = await drawPicture({ category: 'restaurant', seed: 'review' });
    const chooser = page.waitForEvent('filechooser');
    await press(page, 'Add photo');
    await (await chooser).setFiles({ name: 'dish.jpg', mimeType: 'image/jpeg', buffer });
    await button(page, 'Remove photo 1').waitFor();
}

test('a guest reviews with a photo, the owner replies, and the author edits and deletes', async () => {
    const place = await openPlace();
    const page = await world.open({ path: place.path });
    await see(page, 'No reviews yet');
    await rate(page, '4 stars');
    await signUp(page, 'Lucía');
    await textBox(page).fill('Too short');
    await press(page, 'Post review');
    await see(page, 'Your review needs at least 10 characters.');
    await textBox(page).fill(TEXT);
    await addPhoto(page);
    await press(page, 'Post review');
    await page.getByRole('img', { name: '4.0 out of 5, from 1 review' }).waitFor();
    await press(page, 'Open photo 1 of 1', 'Close');

    const owners = await world.open({ as: place.owner, path: `/app/venue/${place.id}/reviews` });
    await press(owners, 'Unanswered', 'Reply');
    await owners.getByLabel('Your reply').fill('Thank you. See you soon.');
    await press(owners, 'Publish reply');
    await see(owners, 'All answered');

    await shown(page, 'Casa Prueba replied').click();
    await see(page, 'Thank you. See you soon.');
    await press(page, 'Edit');
    assert.equal(await textBox(page).inputValue(), TEXT);
    await rate(page, '5 stars');
    await press(page, 'Save review');
    await see(page, /Edited/);
    await snap(page, 'reviews own');

    await press(page, 'Delete review', 'Delete');
    await see(page, 'No reviews yet');
});

test('a draft survives a failed send, a restart and a sign-in', async () => {
    const [place, ana] = [await openPlace(), await world.server.signUp('Ana')];
    const page = await world.open({ as: ana, path: place.path, viewport: SMALL_PHONE });
    await rate(page, '2 stars');
    await textBox(page).fill(TEXT);
    await rate(page, '3 stars');
    await addPhoto(page);

    await page.context().setOffline(true);
    await press(page, 'Post review');
    await see(page, /You're offline/);
    await snap(page, 'reviews offline');
    await page.context().setOffline(false);
    await page.reload();
    assert.equal(await textBox(page).inputValue(), TEXT);

    await ana.post('/auth/signout');
    await fill(page, { Email: ana.email, Password: ana.password });
    await press(page, 'Sign in', 'Post review');
    await see(page, 'Review posted');

    const [{ stars, text, photos }] = (await world.server.guest.get(`/venues/${place.id}/reviews`)).items;
    assert.deepEqual([stars, text, photos.length], [3, TEXT, 1]);
});

test('the list filters by the histogram, sorts, pages, and takes helpful marks and reports', async () => {
    const place = await openPlace();
    for (let n = 0; n < 24; n++) {
        const stars = { 0: 1, 7: 2 }[n] ?? 5;
        const text = n === 7 ? 'A long story. '.repeat(40) : `Review number ${n}.`;
        await (await world.server.signUp(`Diner ${n}`)).post('/reviews', { venueId: place.id, stars, text });
    }
    const page = await world.open({ as: await world.server.signUp('Reader'), path: place.path });
    await press(page, 'See all 24 reviews', '2 stars, 1 review', 'Read more', 'Show less', 'Helpful');
    await page.getByRole('button', { name: 'Helpful (1)', pressed: true }).waitFor();
    assert.equal(await cards(page).count(), 1);
    await snap(page, 'reviews filtered');

    await press(page, '3 stars, 0 reviews');
    await see(page, 'No 3-star reviews');
    await press(page, 'Show all reviews', 'Lowest');
    await see(cards(page).first(), 'Review number 0.');

    await press(page, 'Newest');
    await see(page, 'Review number 23.');
    await page.mouse.move(200, 600);
    while (!(await shown(page, 'Review number 0.').isVisible())) await page.mouse.wheel(0, 600);

    await press(cards(page).filter({ hasText: 'Review number 0.' }), /^Report/);
    await press(page, 'Spam', 'Send report');
    await see(page, /^Thank you/);
});
