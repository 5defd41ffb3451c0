import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@city-plans/rules/constants.js';
import { addDays, timeOf } from '@city-plans/rules/hours/wallClock.js';
import { makeOperator } from '../server/features/accounts/service.js';
import { addImportedPlace } from '../server/testing/importedPlace.js';
import { everyDay } from '../server/testing/testServer.js';
import { toLocal } from '../server/time/zone.js';
import { button, fill, openTab, press, see } from './support/actions.js';
import { snap, useWorld } from './support/world.js';

const world = useWorld();

const MENU = 'Section,Dish,Price\nStarters,Gazpacho,6.50\nMains,Cocido,14.00';

test('an owner sets hours and imports a menu, a visitor reads them and writes a review, and the owner replies', async () => {
    const [olga, vera] = [await world.server.signUp('Olga'), await world.server.signUp('Vera')];
    const owner = await world.open({ as: olga, path: '/app/new-venue' });
    await fill(owner, { 'Venue name': 'Casa Olga', Address: 'Calle de Ponzano 12', Area: 'chamb' });
    await press(owner, 'Restaurant', 'Chamberí', 'Continue to the map');
    await owner.getByRole('group', { name: 'Map' }).click({ position: { x: 80, y: 80 } });
    await snap(owner, 'venue pin');
    await press(owner, 'Confirm pin and go live');
    await see(owner, 'Hours unknown');

    await press(owner, /^Opening hours/, /^Monday/, 'Add another opening');
    await fill(owner, { Opens: '13:00', Closes: '16:00', 'Opens, opening 2': '15:00', 'Closes, opening 2': '01:00' });
    await see(owner, /13:00–16:00 overlaps 15:00–01:00/);
    await snap(owner, 'hours overlap');
    await fill(owner, { 'Opens, opening 2': '20:00' });
    await press(owner, 'Every day', 'Done', 'Save hours');
    await see(owner, 'Hours saved');
    await press(owner, 'Add a special day');
    await fill(owner, { 'Note for guests (optional)': 'Private party' });
    await press(owner, 'Save');
    await see(owner, 'Closed · Private party');

    await press(owner, 'Back', /^Menus/, /^Import a spreadsheet/);
    const chooser = owner.waitForEvent('filechooser');
    await press(owner, 'Choose a file');
    await (await chooser).setFiles({ name: 'menu.csv', mimeType: 'text/csv', buffer: Buffer.from(MENU) });
    await press(owner, 'Import 2 items', 'Save menu');
    await button(owner, /^Cocido/).waitFor();

    const [{ id }] = (await olga.get('/me')).venues;
    const visitor = await world.open({ as: vera, path: `/app/place/${id}` });
    for (const text of [/Chamberí/, '20:00–01:00', 'Private party', 'Gazpacho', '€6.50', 'No reviews yet']) {
        await see(visitor, text);
    }
    await press(visitor, 'Write review');
    await visitor.getByRole('radio', { name: '5 stars' }).click();
    await fill(visitor, { 'Your review': 'The cocido is worth the trip.' });
    await press(visitor, 'Post review');
    await visitor.getByRole('img', { name: 'Rated 5.0 from 1 review' }).first().waitFor();

    await press(visitor, /^Rated 5.0/);
    await visitor.waitForFunction(() => [...document.querySelectorAll('div')].some((box) => box.scrollTop > 300));

    await owner.goto('/app/business');
    await press(owner, /^Reviews/, 'Reply');
    await fill(owner, { 'Your reply': 'Thank you, Vera.' });
    await press(owner, 'Publish reply');
    await button(owner, 'Edit reply').waitFor();
    await visitor.reload();
    await see(visitor, 'Thank you, Vera.');
});

test('the label follows the clock while offline, and never stays Open', async () => {
    const [hour, minute] = toLocal(Date.now(), 'Europe/Madrid').slice(11).split(':').map(Number);
    const hours = everyDay([timeOf((hour + 23) * 60 + minute), timeOf((hour + 4) * 60 + minute)]);
    const venue = await world.server.openVenue(await world.server.signUp(), { hours });
    const page = await world.open();
    await page.clock.install();
    await page.goto(`/app/place/${venue.id}`);
    await see(page, /Open · closes/);

    await page.context().setOffline(true);
    const jumpTo = async (ms) => page.clock.fastForward(ms - (await page.evaluate(() => Date.now())));
    const closing = Date.parse(venue.openState.closesAt);
    await jumpTo(closing - 25 * MINUTE_MS);
    await see(page, 'Closes in 25 min');
    await jumpTo(closing);
    await see(page, /Closed · opens/);
    await jumpTo(closing + 3 * DAY_MS);
    await see(page, 'Refresh for hours');
});

test('a closure lists the bookings in its way and asks what to do', async () => {
    const [olga, dina] = [await world.server.signUp('Olga'), await world.server.signUp('Dina')];
    const venue = await world.server.openVenue(olga);
    const wish = { venueId: venue.id, date: addDays(venue.today, 3), time: '21:00', partySize: 2 };
    const { id } = await dina.post('/reservations', wish);

    const page = await world.open({ as: olga, path: `/app/venue/${venue.id}/hours` });
    await press(page, 'Close temporarily', 'Save');
    await see(page, /Dina · 2 guests/);
    await press(page, 'Go back', 'Save', 'Save and cancel it');
    await see(page, 'Hours saved');
    assert.equal((await dina.get(`/reservations/${id}`)).status, 'cancelled');
});

test('onboarding offers an imported place, an operator hands it over, and its new owner edits it', async () => {
    const { id } = await addImportedPlace(world.server, { name: 'El Xampanyet' });
    const [ana, oona] = [await world.server.signUp('Ana'), await world.server.signUp('Oona')];
    await makeOperator(world.server.ctx(), oona.email);

    const page = await world.open({ as: ana, path: '/app/new-venue' });
    await fill(page, { 'Venue name': 'Xampanyet' });
    await press(page, 'Claim El Xampanyet');
    await fill(page, { 'How we can check': 'Ring the bar and ask for Ana.' });
    await press(page, 'Send claim');
    await see(page, 'Your claim is being checked');
    await see(page, '© OpenStreetMap contributors');
    assert.equal(await button(page, /^Reserve/).count(), 0);

    const operator = await world.open({ as: oona, path: '/app/operator' });
    await openTab(operator, 'Claims');
    await see(operator, /Ring the bar/);
    await snap(operator, 'claim queue');
    await press(operator, 'Approve', 'Hand it over');
    await see(operator, 'No claims to check');

    await see(page, 'Claim approved');
    await page.goto(`/app/place/${id}`);
    await press(page, 'Edit');
    await fill(page, { Address: 'Calle Mayor 22', 'Another cuisine': 'Catalan' });
    await press(page, 'Add', '€€', 'Save details');
    await see(page, 'Details saved');
    await press(page, 'Back');
    await see(page, /Catalan · €€/);
});
