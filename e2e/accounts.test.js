import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drawPicture } from '../server/demo/art/index.js';
import { makeOperator } from '../server/features/accounts/service.js';
import { notify } from '../server/features/notices/service.js';
import { useWorld } from './support/world.js';

const codes = new Map();
const world = useWorld({ adapters: { sendCode: async (to, code) => codes.set(to, code) } });

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, label) => page.getByLabel(label, { exact: true });
const tab = (page, name) => page.getByRole('tab', { name });

async function openVenue(details) {
    const owner = await world.server.signUp('Carmen Vidal');
    return world.server.openVenue(owner, details);
}

test('a shared link opens for a newcomer, survives a reload, and has the tabs beneath it', async () => {
    const venue = await openVenue({ name: 'Casa Enlace' });
    const page = await world.open({ city: null, path: `/app/place/${venue.id}` });
    await page.getByRole('heading', { name: 'Casa Enlace' }).waitFor();
    await page.reload();
    await button(page, 'Back').click();

    await page.getByRole('button', { name: /^Madrid/ }).click();
    await tab(page, 'Profile').click();
    await button(page, 'Sign up').click();
    await page.getByText('Create your account').waitFor();
    await page.goBack();
    await page.getByText('Make it yours').waitFor();
});

test('a guest action is dropped when sign-up is closed, and runs once when it is finished', async () => {
    const venue = await openVenue();
    const page = await world.open({ path: `/app/place/${venue.id}` });
    const saves = [];
    page.on('request', (request) => request.method() === 'POST' && request.url().endsWith('/saves') && saves.push(1));

    await button(page, 'Report this place').click();
    await page.getByText('Create your account').waitFor();
    await button(page, 'Back').click();

    await button(page, 'Save').click();
    await button(page, 'Use phone instead').click();
    await field(page, 'Name').fill('Eva Luna');
    await field(page, 'Phone number').fill('+34 612 345 678');
    await page.keyboard.press('Enter');
    await field(page, 'Code').waitFor();
    await field(page, 'Code').fill(codes.get('+34612345678'));
    await Promise.all([page.waitForResponse('**/saves'), button(page, 'Continue').click()]);

    await page.getByRole('button', { name: 'Save', pressed: true }).waitFor();
    assert.equal(saves.length, 1);
    assert.equal(await page.getByRole('dialog').count(), 0);
    assert.ok(page.url().endsWith(venue.id));
});

test('a forgotten password is reset with a code', async () => {
    const ana = await world.server.signUp('Ana Ruiz');
    const page = await world.open({ path: '/app/profile' });
    await button(page, 'Sign in').click();
    await field(page, 'Email').fill(ana.email);
    await page.keyboard.press('Enter');
    await page.keyboard.type('not my password');
    await page.keyboard.press('Enter');
    await page.getByText('That email and password do not match.').waitFor();

    await button(page, 'Forgot your password?').click();
    await button(page, 'Send code').click();
    await field(page, 'New password').fill('a brand new password');
    await field(page, 'Code').fill(codes.get(ana.email));
    await button(page, 'Set password and sign in').click();
    await page.getByText(`@${ana.handle}`).waitFor();
});

test('a member edits their profile and photo, then deletes the account', async () => {
    const ana = await world.server.signUp('Ana Ruiz');
    const page = await world.open({ as: ana, path: '/app/profile' });
    await button(page, 'Edit profile').click();
    const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        page.getByRole('button', { name: /^Add/ }).click(),
    ]);
    const buffer = await drawPicture({ category: 'cafe', seed: 1 });
    await Promise.all([
        page.waitForResponse('**/media'),
        chooser.setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer }),
    ]);
    await field(page, 'Bio').fill('Out most nights');
    await page.getByRole('button', { name: /^Home city/ }).click();
    await field(page, 'Search cities').fill('lisb');
    await page.getByRole('button', { name: /^Lisbon/ }).click();
    await button(page, 'Save').click();
    await page.getByText(`@${ana.handle} · Lisbon`).waitFor();
    assert.match((await ana.get('/me')).avatarUrl, /^\/media\//);

    await button(page, 'Delete account').click();
    await page.getByRole('switch', { name: 'Delete my reviews too' }).click();
    await button(page, 'Delete my account').click();
    await button(page, 'Delete for good').click();
    await page.getByText('Make it yours').waitFor();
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

    await button(page, 'Back').click();
    await tab(page, 'Profile').click();
    await button(page, 'Notices').waitFor();
});

test('a member reports a place; the operator verifies it, hides it and lists it again', async () => {
    const venue = await openVenue({ name: 'Bar Dudoso' });
    const member = await world.open({ as: await world.server.signUp('Ben'), path: `/app/place/${venue.id}` });
    await button(member, 'Report this place').click();
    await button(member, 'False or misleading').click();
    await field(member, 'Details (optional)').fill('It closed last year.');
    await button(member, 'Send report').click();
    await member.getByText('Thank you.').waitFor();

    const olga = await world.server.signUp('Olga');
    await makeOperator(world.server.ctx(), olga.email);
    const page = await world.open({ as: olga, path: '/app/profile' });
    await page.getByRole('button', { name: /^Operator/ }).click();
    await tab(page, 'Venues').click();
    await page.getByRole('switch').first().click();
    await page.getByRole('switch', { checked: true }).waitFor();

    await tab(page, 'Reports').click();
    await page.getByText('It closed last year.').waitFor();
    await button(page, 'Hide place').click();
    await button(page.getByRole('dialog'), 'Hide place').click();
    await page.getByText('No reports').waitFor();
    await assert.rejects(world.server.guest.get(`/venues/${venue.id}`), { status: 404 });

    await button(page, 'Acted on').click();
    await Promise.all([page.waitForResponse('**/undo'), button(page, 'List place again').click()]);
    await world.server.guest.get(`/venues/${venue.id}`);
});
