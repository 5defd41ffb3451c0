import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drawPicture } from '../server/demo/art/index.js';
import { makeOperator } from '../server/features/accounts/service.js';
import { notify } from '../server/features/notices/service.js';
import { addImportedPlace } from '../server/testing/importedPlace.js';
import { button, fill, openTab, press, see } from './support/actions.js';
import { useWorld } from './support/world.js';

const codes = new Map();
const world = useWorld({ adapters: { sendCode: async (to, code) => codes.set(to, code) } });

async function openVenue(details) {
    const owner = await world.server.signUp('Carmen Vidal');
    return world.server.openVenue(owner, details);
}

test('a shared link opens for a newcomer, survives a reload, and has the tabs beneath it', async () => {
    const venue = await openVenue({ name: 'Casa Enlace' });
    const page = await world.open({ city: null, path: `/app/place/${venue.id}` });
    await page.getByRole('heading', { name: 'Casa Enlace' }).waitFor();
    await page.reload();
    await press(page, 'Back');

    await page.getByRole('button', { name: /^Madrid/ }).click();
    await openTab(page, 'Profile');
    await press(page, 'Sign up');
    await see(page, 'Create your account');
    await page.goBack();
    await see(page, 'Make it yours');
});

test('a guest action is dropped when sign-up is closed, and runs once when it is finished', async () => {
    const venue = await openVenue();
    const page = await world.open({ path: `/app/place/${venue.id}` });
    const saves = [];
    page.on('request', (request) => request.method() === 'POST' && request.url().endsWith('/saves') && saves.push(1));

    await press(page, 'Report this place');
    await see(page, 'Create your account');
    await press(page, 'Back');

    await press(page, 'Save');
    await press(page, 'Use phone instead');
    await fill(page, { Name: 'Eva Luna' });
    await fill(page, { 'Phone number': '+34 612 345 678' });
    await page.keyboard.press('Enter');
    await see(page, /^We sent a code/);
    await fill(page, { Code: codes.get('+34612345678') });
    await Promise.all([page.waitForResponse('**/saves'), button(page, 'Continue').click()]);

    await page.getByRole('button', { name: 'Save', pressed: true }).waitFor();
    assert.equal(saves.length, 1);
    assert.equal(await page.getByRole('dialog').count(), 0);
    assert.ok(page.url().endsWith(venue.id));
});

test('a forgotten password is reset with a code', async () => {
    const ana = await world.server.signUp('Ana Ruiz');
    const page = await world.open({ path: '/app/profile' });
    await press(page, 'Sign in');
    await fill(page, { Email: ana.email });
    await page.keyboard.press('Enter');
    await page.keyboard.type('not my password');
    await page.keyboard.press('Enter');
    await see(page, 'That email and password do not match.');

    await press(page, 'Forgot your password?');
    await press(page, 'Send code');
    await fill(page, { 'New password': 'a brand new password' });
    await fill(page, { Code: codes.get(ana.email) });
    await press(page, 'Set password and sign in');
    await see(page, `@${ana.handle}`);
});

test('a member edits their profile and photo, then deletes the account', async () => {
    const ana = await world.server.signUp('Ana Ruiz');
    const page = await world.open({ as: ana, path: '/app/profile' });
    await press(page, 'Edit profile');
    const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        page.getByRole('button', { name: /^Add/ }).click(),
    ]);
    const buffer = await drawPicture({ category: 'cafe', seed: 1 });
    await Promise.all([
        page.waitForResponse('**/media'),
        chooser.setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer }),
    ]);
    await fill(page, { Bio: 'Out most nights' });
    await page.getByRole('button', { name: /^Home city/ }).click();
    await fill(page, { 'Search cities': 'lisb' });
    await page.getByRole('button', { name: /^Lisbon/ }).click();
    await press(page, 'Save');
    await see(page, `@${ana.handle} · Lisbon`);
    assert.match((await ana.get('/me')).avatarUrl, /^\/media\//);

    await press(page, 'Delete account');
    await page.getByRole('switch', { name: 'Delete my reviews too' }).click();
    await press(page, 'Delete my account');
    await press(page, 'Delete for good');
    await see(page, 'Make it yours');
    await assert.rejects(ana.get('/me'), { status: 401 });
    await page.waitForFunction(() => !JSON.stringify(localStorage).includes('Ana Ruiz'));
});

test('notices sent while the app was closed, and live ones, drop as banners and lead to their screen', async () => {
    const ana = await world.server.signUp('Ana Ruiz');
    await notify(world.server.ctx(), ana.id, 'While you were out', 'Something happened.', { screen: 'Tickets' });
    const page = await world.open({ as: ana });
    await page.getByRole('alert').getByText('While you were out').click();
    await page.getByRole('tab', { name: 'Tickets', selected: true }).waitFor();

    await notify(world.server.ctx(), ana.id, 'Just now', 'Something else.');
    await page.getByRole('alert').getByText('Just now').click();
    await page.getByRole('heading', { name: 'Notices' }).waitFor();
    assert.equal(await page.getByText('New', { exact: true }).count(), 2);

    await press(page, 'Back');
    await openTab(page, 'Profile');
    await button(page, 'Notices').waitFor();
});

test('a member reports a place; the operator verifies it, hides it and lists it again', async () => {
    const venue = await openVenue({ name: 'Bar Dudoso' });
    const member = await world.open({ as: await world.server.signUp('Ben'), path: `/app/place/${venue.id}` });
    await press(member, 'Report this place');
    await press(member, 'False or misleading');
    await fill(member, { 'Details (optional)': 'It closed last year.' });
    await press(member, 'Send report');
    await member.getByText('Thank you.').waitFor();

    const olga = await world.server.signUp('Olga');
    await makeOperator(world.server.ctx(), olga.email);
    const page = await world.open({ as: olga, path: '/app/profile' });
    await page.getByRole('button', { name: /^Operator/ }).click();
    await openTab(page, 'Venues');
    await page.getByRole('switch').first().click();
    await page.getByRole('switch', { checked: true }).waitFor();

    await openTab(page, 'Reports');
    await see(page, 'It closed last year.');
    await press(page, 'Hide place');
    await button(page.getByRole('dialog'), 'Hide place').click();
    await see(page, 'No reports');
    await assert.rejects(world.server.guest.get(`/venues/${venue.id}`), { status: 404 });

    await press(page, 'Acted on');
    await Promise.all([page.waitForResponse('**/undo'), button(page, 'List place again').click()]);
    await world.server.guest.get(`/venues/${venue.id}`);
});

test('a claim that another operator has just decided says so, and leaves the queue', async () => {
    const [carmen, olga, omar] = await Promise.all(['Carmen', 'Olga', 'Omar'].map(world.server.signUp));
    for (const { email } of [olga, omar]) await makeOperator(world.server.ctx(), email);
    const place = await addImportedPlace(world.server, { name: 'Bodega Disputada' });
    const claim = await carmen.post(`/venues/${place.id}/claims`, { evidence: 'My name is on the licence.' });
    const page = await world.open({ as: olga, path: '/app/operator' });
    await openTab(page, 'Claims');
    await page.reload();
    await see(page, 'Bodega Disputada');

    await omar.post(`/claims/${claim.id}/approve`);
    await press(page, 'Decline');
    await see(page, 'This claim has already been decided.');
    await see(page, 'No claims to check');
});

test('a follow request made while the socket was down shows once it is back', async () => {
    const [ana, ben] = await Promise.all(['Ana', 'Ben'].map(world.server.signUp));
    await ana.patch('/me', { isPrivate: true });
    const page = await world.open({ as: ana, path: '/app/profile' });
    const line = { isUp: false };
    await page.routeWebSocket('**/ws', (socket) => (line.isUp ? socket.connectToServer() : socket.close()));
    await page.reload();
    await see(page, /^Tap the heart/);

    await ben.post('/follows', { followeeId: ana.id });
    line.isUp = true;
    await press(page, 'Decline Ben');
    await button(page, 'Decline Ben').waitFor({ state: 'hidden' });
    assert.equal((await ben.get(`/users/${ana.id}`)).followStatus, null);
});
