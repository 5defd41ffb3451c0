import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@city-plans/rules/constants.js';
import { plainPhoto } from '../server/features/media/testing/files.js';
import { payFor, publishEvent } from '../server/testing/events.js';
import { hireDoorStaff } from '../server/testing/staff.js';
import { button, fill, openTab, press, see, shown } from './support/actions.js';
import { checkCode } from './support/scanner.js';
import { useWorld } from './support/world.js';

const world = useWorld();

async function openAsOwner(pathOf, details) {
    const owner = await world.server.signUp('Olga');
    const venue = await world.server.openVenue(owner, details);
    return { owner, venue, page: await world.open({ as: owner, path: pathOf(venue.id) }) };
}

/** Presses a form's button while its request to `path` is lost: on the way there, or on the way back if it `arrives`. */
async function submitInVain(page, name, path, { arrives }) {
    const lose = async (route) => {
        if (arrives) await route.fetch();
        await route.abort();
    };
    await page.route((url) => url.pathname === path, lose, { times: 1 });
    await Promise.all([page.waitForEvent('requestfailed', (sent) => sent.method() === 'POST'), press(page, name)]);
    await see(page, /the server can't be reached/);
}

test('a new event that is edited after its answer was lost is made once, and keeps who has bought', async () => {
    const { owner, venue, page } = await openAsOwner((id) => `/app/venue/${id}/posts/new/event`);
    const listPosts = async () => (await owner.get(`/venues/${venue.id}/posts`)).items;
    await press(page, 'Add a ticket type');
    await fill(page, { Title: 'Jaz', 'Price (EUR)': '10', Capacity: '30' });
    await submitInVain(page, 'Publish', '/posts', { arrives: false });
    await fill(page, { Title: 'Jazz' });
    await submitInVain(page, 'Publish', '/posts', { arrives: true });

    const ana = await world.server.signUp('Ana');
    const [type] = (await ana.get(`/posts/${(await listPosts())[0].id}`)).ticketTypes;
    await payFor(ana, await ana.post('/tickets/checkout', { ticketTypeId: type.id, qty: 2 }));

    await fill(page, { Title: 'Jazz Jam', Capacity: '50' });
    await press(page, 'Publish');
    await see(page, '2 of 50');
    assert.deepEqual(
        (await listPosts()).map(({ title }) => title),
        ['Jazz Jam'],
    );
});

test('a new venue that is edited after its answer was lost is made once', async () => {
    const owner = await world.server.signUp('Olga');
    const page = await world.open({ as: owner, path: '/app/new-venue' });
    await fill(page, { 'Venue name': 'Bar Uno', Address: 'Calle Mayor 1' });
    await press(page, 'Bar');
    await submitInVain(page, 'Continue to the map', '/venues', { arrives: true });
    await fill(page, { 'Venue name': 'Bar Dos' });
    await press(page, 'Continue to the map', 'Confirm pin and go live', 'Yes, go live');
    await see(page, 'Bar Dos is live');
    assert.deepEqual(
        (await owner.get('/me')).venues.map(({ name }) => name),
        ['Bar Dos'],
    );
});

test('a menu item that is saved again after its answer was lost is added once', async () => {
    const owner = await world.server.signUp('Olga');
    const venue = await world.server.openVenue(owner);
    const [menu] = (await owner.post(`/venues/${venue.id}/menus`, { name: 'Food' })).items;
    const page = await world.open({ as: owner, path: `/app/business/${venue.id}/menus/${menu.id}/item` });
    await fill(page, { Name: 'Tortilla' });
    await submitInVain(page, 'Save item', `/menu-sections/${menu.sections[0].id}/items`, { arrives: true });
    await press(page, 'Save item');
    await button(page, 'Save item').waitFor({ state: 'detached' });
    await see(page, 'Tortilla');
    const [{ sections }] = (await owner.get(`/venues/${venue.id}/menus`)).items;
    assert.deepEqual(
        sections[0].items.map(({ name }) => name),
        ['Tortilla'],
    );
});

test('the inbox says why no request can come: no hours, or no signal', async () => {
    const { page } = await openAsOwner(() => '/app/business', { hours: null });
    await press(page, /^Guests can't reserve yet/, /^Monday/, 'Done', 'Save hours');
    await see(page, 'Hours saved');
    await press(page, 'Back');
    await see(page, 'No requests waiting');

    await page.context().setOffline(true);
    await see(page, /^You're offline, so new bookings/);
    assert.equal(await shown(page, 'No requests waiting').count(), 0);
    await page.context().setOffline(false);
    await see(page, 'No requests waiting');
});

test('an owner of two venues runs each, and the tab stays at the one chosen', async () => {
    const { owner, page } = await openAsOwner(() => '/app/business', { name: 'Bar Uno' });
    const second = await world.server.openVenue(owner, { name: 'Sala Dos' });
    await page.reload();
    await press(page, 'Sala Dos');
    await button(page, /^Sala Dos Live/).waitFor();
    await page.reload();
    await press(page, 'Day book');
    await see(page, /^Sala Dos · /);
    assert.ok(page.url().includes(second.id));
});

test('a venue left at the map stays unlisted, and its owner can go on from the Business tab', async () => {
    const owner = await world.server.signUp('Olga');
    const page = await world.open({ as: owner, path: '/app/business' });
    await press(page, 'Add your venue');
    const search = async () => (await world.server.guest.get('/venues', { city: 'madrid', q: 'Taberna' })).items;
    await fill(page, { 'Venue name': 'Taberna Tres', Address: 'Calle Mayor 3' });
    await press(page, 'Bar', 'Continue to the map');
    await see(page, 'Step 2 of 2');
    await press(page, 'Back');
    await openTab(page, 'Business');
    await see(page, 'Taberna Tres is not listed yet');
    assert.deepEqual(await search(), []);

    await press(page, 'Place the pin', 'Confirm pin and go live', 'Yes, go live');
    await button(page, /^Taberna Tres Live/).waitFor();
    assert.equal((await search()).length, 1);
});

test('a photo that could not be deleted offline is still shown', async () => {
    const { owner, venue, page } = await openAsOwner(() => '/app/business');
    await owner.upload('/media', await plainPhoto('red'), 'red.jpg', { venueId: venue.id });
    await press(page, /^Photos and videos/);
    await see(page, '1 of 30');
    await page.context().setOffline(true);
    await press(page, 'Delete photo 1', 'Delete');
    await see(page, /^You're offline\. Connect/);
    await see(page, '1 of 30');
});

test('a scanner that was opened in the afternoon still opens with no signal at night', async () => {
    const { owner, venue, page } = await openAsOwner(() => 'about:blank');
    const ticket = await (await publishEvent(world.server, owner, venue)).buy(await world.server.signUp(), 2);
    await page.clock.install();
    await page.goto('/app/business');
    await press(page, 'Scanner');
    await see(page, '0 of 2 inside');
    await press(page, 'Back');
    await page.context().setOffline(true);
    await page.clock.fastForward(5 * HOUR_MS);
    await press(page, 'Scanner');
    await checkCode(page, ticket.qrToken, 'Valid · admit 2');
});

test("a door refuses another venue's ticket, and stops once its owner removes the person", async () => {
    const { server } = world;
    const { owner, venue, page: office } = await openAsOwner((id) => `/app/venue/${id}/staff`);
    const ticketAt = async (place) => (await publishEvent(server, owner, place)).buy(await server.signUp());
    const [ours, theirs] = [await ticketAt(venue), await ticketAt(await server.openVenue(owner))];
    const door = await world.open({
        as: await hireDoorStaff(server, owner, venue),
        path: `/app/venue/${venue.id}/scanner`,
    });
    await checkCode(door, theirs.qrToken, 'Wrong venue');

    await press(office, 'Remove Door Person', 'Remove');
    await see(office, 'No door staff yet');
    await checkCode(door, ours.qrToken, 'You are not on this door');
});

test("a link to a draft offers sign-in, and then opens for the venue's owner", async () => {
    const owner = await world.server.signUp('Olga');
    const draft = await publishEvent(world.server, owner, await world.server.openVenue(owner), { status: 'draft' });
    const page = await world.open({ path: `/app/post/${draft.id}/manage` });
    await press(page, 'Sign in');
    await fill(page, { Email: owner.email, Password: 'a long password' });
    await press(page, 'Sign in');
    await see(page, 'Manage event');
});
