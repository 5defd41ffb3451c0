import assert from 'node:assert/strict';
import { test } from 'node:test';
import { publishEvent } from '../server/testing/events.js';
import { button, openTab, press, see, shown, signUp } from './support/actions.js';
import { SMALL_PHONE } from './support/browser.js';
import { snap, useWorld } from './support/world.js';

const world = useWorld();
const newMember = (name) => world.server.signUp(name);

async function openPlace(name) {
    const owner = await newMember('Owner');
    return { ...(await world.server.openVenue(owner, { name })), owner };
}

async function privatePerson(name) {
    const person = await newMember(name);
    await person.patch('/me', { isPrivate: true });
    return person;
}

test('acceptance check 1: Guest save', async () => {
    const place = await openPlace('Café Norte');
    const page = await world.open({ path: `/app/place/${place.id}` });
    await press(page, 'Save');
    await signUp(page, 'Ana');
    await page.getByRole('button', { name: 'Save', exact: true, pressed: true }).waitFor();

    await press(page, 'Back');
    await openTab(page, 'Profile');
    const saved = page.getByRole('region', { name: 'Saved' });
    await see(saved, 'Café Norte');

    await press(saved, 'Save Café Norte');
    await see(saved, /^Tap the heart/);
});

test('acceptance check 8: Private account', async () => {
    const [a, b, place] = [
        await privatePerson('Alba Privada'),
        await newMember('Bruno'),
        await openPlace('Bar Secreto'),
    ];
    await a.post('/going', { targetId: place.id });
    const albas = await world.open({ as: a, path: '/app/profile', viewport: SMALL_PHONE });
    const brunos = await world.open({ as: b, path: '/app/profile' });

    await press(brunos, 'Find people');
    await brunos.getByLabel('Name or handle').fill('alba');
    await press(brunos, 'Follow Alba Privada');
    await see(brunos, 'Requested');
    await shown(brunos, 'Alba Privada').click();
    await see(brunos, 'This account is private');
    assert.equal(await shown(brunos, 'Bar Secreto').count(), 0);
    await snap(brunos, 'social private profile');

    await button(albas, 'Approve Bruno').scrollIntoViewIfNeeded();
    await snap(albas, 'social request');
    await press(albas, 'Approve Bruno');
    await see(brunos, 'Following');
    await see(brunos.getByRole('region', { name: 'Plans', exact: true }), 'Bar Secreto');
});

test("acceptance check 9: Who's going", async () => {
    const place = await openPlace('Sala Lechuza');
    const event = await publishEvent(world.server, place.owner, place);
    const path = `/app/post/${event.id}`;
    await (await newMember('Pablo Público')).post('/going', { targetId: event.id });

    const hers = await world.open({ as: await privatePerson('Sara Secreta'), path, viewport: SMALL_PHONE });
    await press(hers, "I'm going");
    await see(hers, 'You');

    const theirs = await world.open({ as: await newMember('Someone Else'), path });
    await see(theirs, '+1 others');
    await see(theirs, 'Pablo Público');
    assert.ok(!(await theirs.content()).includes('Sara'));
});

test('acceptance check 10: Achievement', async () => {
    const place = await openPlace('Casa Almez');
    const page = await world.open({ as: await newMember('Ana'), path: `/app/place/${place.id}` });
    await press(page, 'Write review');
    await page.getByRole('radio', { name: '5 stars' }).click();
    await page.getByLabel('Your review').fill('Order the croquetas twice.');
    await press(page, 'Post review');

    await shown(page, 'Achievement earned: First review').click();
    await page.getByRole('img', { name: 'First review: earned' }).scrollIntoViewIfNeeded();
});

test('a guest says that they are going tomorrow, then takes it back', async () => {
    const place = await openPlace('La Azotea');
    const page = await world.open({ path: `/app/place/${place.id}`, viewport: SMALL_PHONE });
    await press(page, "I'm going");
    await signUp(page, 'Gael');
    await press(page, 'Tomorrow', "I'm going · Tomorrow");
    await see(page, 'You');

    await press(page, 'Going');
    await button(page, 'Not going Tomorrow').hover();
    await snap(page, 'social going');
    await press(page, 'Not going Tomorrow');
    await button(page, "I'm going").waitFor();
    assert.equal((await world.server.guest.get('/going', { targetId: place.id })).count, 0);
});

test('going public says how many requests it will approve', async () => {
    const person = await privatePerson('Nora');
    for (const name of ['Fan One', 'Fan Two'])
        await (await newMember(name)).post('/follows', { followeeId: person.id });
    const page = await world.open({ as: person, path: '/app/profile' });
    const privacy = page.getByRole('switch', { name: 'Private account' });

    await privacy.click();
    await see(page, /approves 2 waiting follow requests/);
    await press(page, 'Cancel');
    assert.equal((await person.get('/me')).isPrivate, true);

    await privacy.click();
    await press(page, 'Make public', /^2\s*Followers/, 'Remove Fan One', 'Remove');
    await shown(page, 'Fan One').waitFor({ state: 'hidden' });
    await see(page, 'Fan Two');
});

test("blocking hides a person's review, and the list lifts it", async () => {
    const [place, pest] = [await openPlace('Café Ruido'), await newMember('Pest')];
    await pest.post('/reviews', { venueId: place.id, stars: 1, text: 'Something unpleasant.' });
    const page = await world.open({ as: await newMember('Ana'), path: `/app/place/${place.id}` });

    await press(page, /^Pest/, 'Block Pest', 'Block');
    await see(page, 'You blocked this person');
    await press(page, 'Back');
    await page.getByText('Something unpleasant.').waitFor({ state: 'detached' });

    await press(page, 'Back');
    await openTab(page, 'Profile');
    await press(page, 'Blocked people', 'Unblock Pest');
    await see(page, 'Nobody is blocked');
});
