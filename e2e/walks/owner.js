import assert from 'node:assert/strict';
import { payFor } from '../../server/testing/events.js';
import { button, fill, openTab, press, see, signUp } from '../support/actions.js';
import { checkCode } from '../support/scanner.js';

const AREAS = { madrid: 'Chamberí', barcelona: 'Gràcia' };

const MENU = `Section;Dish;Description;Price
Starters;Gazpacho;With cucumber and croutons;6,50
Starters;Croquetas;Six, of jamón;9,00
Mains;Arroz negro;Squid and alioli;17,50`;

async function chooseFile(page, opener, file) {
    const chooser = page.waitForEvent('filechooser');
    await press(page, opener);
    await (await chooser).setFiles(file);
}

const photoOf = async (city, category) => ({
    name: `${category}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await city.picture(category),
});

async function goLive(page, { city, snap }) {
    await openTab(page, 'Profile');
    await press(page, 'Sign up');
    await signUp(page, 'Olga Ferrer');
    await press(page, /^Add your venue/);
    await fill(page, { 'Venue name': 'Casa Olga', Address: 'Plaza Mayor 12', Area: AREAS[city.id] });
    await fill(page, { 'Phone (optional)': '+34 910 000 000' });
    await press(page, 'Restaurant', /^Monday/);
    await fill(page, { Opens: '19:00', Closes: '01:00' });
    await press(page, 'Every day', 'Done');
    await see(page, '19:00–01:00');
    await snap(page, 'new venue');
    await press(page, 'Continue to the map');
    await page.getByRole('group', { name: 'Map' }).click({ position: { x: 80, y: 80 } });
    await snap(page, 'pin');
    const venueId = page.url().split('/').at(-2);
    await press(page, 'Confirm pin and go live');
    await see(page, 'No requests waiting');
    await snap(page, 'live');
    return venueId;
}

async function furnish(page, { city, snap }) {
    await press(page, /^Photos and videos/);
    await chooseFile(page, 'Add photos or videos', await photoOf(city, 'restaurant'));
    await see(page, '1 of 30');

    await press(page, 'Back', /^Menus/, /^Import a spreadsheet/);
    await chooseFile(page, 'Choose a file', { name: 'menu.csv', mimeType: 'text/csv', buffer: Buffer.from(MENU) });
    await see(page, /^3 items found/);
    await snap(page, 'import');
    await press(page, 'Import 3 items', 'Save menu');
    await button(page, /^Gazpacho €6.50/).waitFor();
    await snap(page, 'menu');

    await press(page, 'Back', 'Back', /^Booking settings/, 'Add tables', 'Increase How many', 'Increase How many');
    await press(page, 'Increase Most guests', 'Increase Most guests', 'Add', 'Save');
    await see(page, 'Booking settings saved');
    await snap(page, 'tables');
    await press(page, 'Back');
}

async function publishPosts(page, { city, snap }, today) {
    await press(page, /^Offers and events/, 'New offer');
    await fill(page, { Title: 'Vermouth on the house', Description: 'With every table' });
    await page.getByLabel('Description').press('Control+a');
    await press(page, 'Bold', 'Publish');
    await see(page, 'Manage offer');

    await press(page, 'Back', 'New event');
    await fill(page, { Title: 'Flamenco after dinner', 'Start date': today, 'Start time': '23:00' });
    await chooseFile(page, /^Add photo/, await photoOf(city, 'nightlife'));
    await button(page, /^Remove photo/).waitFor();
    await press(page, 'Add a ticket type');
    await fill(page, { 'Price (EUR)': '12,50', Capacity: '40' });
    await snap(page, 'new event');
    await press(page, 'Publish');
    await see(page, 'No orders yet');
    await press(page, 'Back');
    await see(page, 'Flamenco after dinner');
    await snap(page, 'posts');
    await press(page, 'Back');
}

/** What other people do meanwhile: two ask for a table, and one of them also comments and buys two tickets. */
async function bringGuests(server, venueId, today) {
    const [ana, leo] = [await server.signUp('Ana Ruiz'), await server.signUp('Leo Marín')];
    const { offers, events } = await ana.get(`/venues/${venueId}`);
    const { body, id: targetId } = await ana.get(`/posts/${offers[0].id}`);
    assert.equal(body, '**With every table**');
    for (const guest of [ana, leo, server.guest]) await guest.post('/interactions', { targetId, kind: 'view' });
    await ana.post('/saves', { targetType: 'post', targetId });
    await leo.post('/comments', { venueId, text: 'Cheap watches at example.com' });

    const reserve = (guest, details) => guest.post('/reservations', { venueId, date: today, ...details });
    await reserve(ana, { time: '22:00', partySize: 4, note: 'A birthday' });
    await reserve(leo, { time: '22:30', partySize: 2 });
    const [type] = (await ana.get(`/posts/${events[0].id}`)).ticketTypes;
    const ticket = await payFor(ana, await ana.post('/tickets/checkout', { ticketTypeId: type.id, qty: 2 }));
    return { ana, leo, ticket };
}

async function runTheEvening(page, { snap }, { ana, leo, ticket }) {
    const request = (name) => page.getByRole('group', { name: `Request from ${name}` });
    await see(page, 'Requests (2)');
    await snap(page, 'requests');
    await press(request('Ana Ruiz'), 'Accept');
    await press(request('Leo Marín'), 'Decline');
    await fill(page, { 'Reason (optional)': 'The kitchen closes early' });
    await press(page, 'Decline request');
    await see(page, 'No requests waiting');
    const statusOf = async (guest) => (await guest.get('/reservations')).items[0].status;
    assert.deepEqual([await statusOf(ana), await statusOf(leo)], ['confirmed', 'declined']);

    await press(page, 'Day book', 'Add a booking');
    await fill(page, { Name: 'Two at the door' });
    await press(page, 'Add to the book', /^4 guests Ana Ruiz/, '3 · seats 4');
    await see(page, 'Table 3 · A birthday');
    await press(page, 'Close');
    await see(page, 'Two at the door');
    await snap(page, 'day book');

    await press(page, 'Back', 'Scanner');
    await checkCode(page, ticket.qrToken, 'Valid · admit 2');
    await see(page, '2 of 2 inside');

    await press(page, 'Back', /^Casa Olga/);
    await see(page, 'Gazpacho');
    await snap(page, 'own page');
    await openTab(page, 'Community');
    await press(page, 'Hide this comment');
    await see(page, /Only you and its author see it/);
    await press(page, 'Back');
}

async function readTheFigures(page, { snap }) {
    await press(page, /^Offers and events/, /^Flamenco after dinner/);
    await see(page, '2 of 40');
    await see(page, '€25.00');
    await snap(page, 'sales');
    await press(page, 'Back', /^Vermouth on the house/, 'Metrics');
    await button(page, 'Views: 3').waitFor();
    await page.getByRole('img', { name: /^Views by day.*: 3$/ }).waitFor();
    await snap(page, 'metrics');
    await openTab(page, '30 days');
    await press(page, 'Saves: 1');
    await page.getByRole('img', { name: /^Saves by day\.( [^,]+: 0,){29} [^,]+: 1$/ }).waitFor();
}

/** An owner goes from no account to a live venue, runs an evening and reads the metrics, all through the screens. */
export async function ownerWalk(run) {
    const page = await run.open();
    const venueId = await goLive(page, run);
    const { today } = await run.server.guest.get(`/venues/${venueId}`);
    await furnish(page, run);
    await publishPosts(page, run, today);
    await runTheEvening(page, run, await bringGuests(run.server, venueId, today));
    await readTheFigures(page, run);
}
