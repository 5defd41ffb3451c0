import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addDays } from '@city-plans/rules/hours/wallClock.js';
import { openRestaurant, table } from '../server/testing/bookings.js';
import { everyDay } from '../server/testing/testServer.js';
import { toLocal } from '../server/time/zone.js';
import { button, fill, openTab, press, see } from './support/actions.js';
import { SMALL_PHONE } from './support/browser.js';
import { snap, useWorld } from './support/world.js';

const world = useWorld();
const ONE_TABLE = { tables: [table('1', 1, 4)], instant: true };

const inDays = (days) => addDays(toLocal(world.server.clock.now(), 'Europe/Madrid').slice(0, 10), days);

async function setUp(booking, details) {
    const restaurant = await openRestaurant(world.server, booking, details);
    const reserve = (diner, wanted) => restaurant.reserve(diner, { date: inDays(1), ...wanted });
    const ana = await world.server.signUp('Ana Ruiz');
    async function openSheet(options) {
        const page = await world.open({ as: ana, path: `/app/place/${restaurant.venue.id}`, ...options });
        await press(page, 'Reserve', /, Tomorrow$/);
        return page;
    }
    return { ...restaurant, reserve, ana, openSheet, dayBook: () => restaurant.dayBook(inDays(1)) };
}

async function openInbox(owner) {
    const page = await world.open({ as: owner });
    await openTab(page, 'Business');
    await see(page, /^Requests/);
    return page;
}

describe('reserving in the browser', () => {
    test('acceptance check 3: Reservation', async () => {
        const { owner, ana, openSheet } = await setUp();
        const business = await openInbox(owner);
        const diner = await openSheet();
        await press(diner, 'Increase Party', 'Increase Party', '21:00');
        await diner.getByLabel('Note for the venue').fill('One of us is coeliac.');
        await press(diner, /^Reserve for 4 · \w+ 21:00$/);
        await see(diner, 'Requested');

        const request = business.getByRole('group', { name: 'Request from Ana Ruiz' });
        for (const detail of [/21:00 · 4 guests/, 'One of us is coeliac.', ana.email]) await see(request, detail);
        await snap(business, 'reserving inbox');
        await press(request, 'Accept');

        await see(diner, 'Confirmed');
        await see(diner, 'Reservation confirmed');
        await world.server.runJobs();
        assert.ok(
            world.server.adapters.notify.sent.some((push) => push.userId === ana.id && /confirmed/.test(push.title)),
        );
    });

    test('acceptance check 4: Duplicate booking', async () => {
        const { owner, ana, reserve, openSheet, dayBook } = await setUp();
        await reserve(ana);
        const business = await openInbox(owner);
        await press(business, 'Accept');
        await see(business, 'No requests waiting');

        const diner = await openSheet();
        await press(diner, '14:00', /^Reserve for 2/);
        await see(diner, 'You already have a reservation at Casa Prueba that day, at 21:00.');
        await snap(diner, 'reserving duplicate');
        assert.equal((await dayBook()).items.length, 1);
        await press(diner, /View it$/);
        await see(diner, 'Confirmed');
    });

    test('a member books in three taps, a double tap books once, and the party size is remembered', async () => {
        const { ana, venue } = await setUp(ONE_TABLE, { hours: everyDay(['00:00', '00:00']) });
        const diner = await world.open({ as: ana, path: `/app/place/${venue.id}` });
        await press(diner, 'Reserve', '23:30');
        await button(diner, /^Reserve for 2/).dblclick();
        await see(diner, 'Confirmed');
        assert.equal((await ana.get('/reservations')).items.length, 1);

        await diner.goto(`/app/reserve/${venue.id}?date=${inDays(3)}&time=21:00&partySize=3`);
        await press(diner, /^Reserve for 3/);
        await see(diner, 'Confirmed');
        await diner.goto(`/app/reserve/${venue.id}?date=${inDays(4)}&time=21:00`);
        await button(diner, /^Reserve for 3/).waitFor();
    });

    test('a slot that goes while they decide offers the nearest times, and keeps the note', async () => {
        const { reserve, openSheet } = await setUp(ONE_TABLE);
        const diner = await openSheet();
        await press(diner, '21:00');
        await diner.getByLabel('Note for the venue').fill('By the window');
        await snap(diner, 'reserving sheet');
        await reserve(await world.server.signUp('Ben'));
        await press(diner, /^Reserve for 2/);
        await see(diner, 'Nearest times');
        assert.ok(await button(diner, '21:00, full').isDisabled());
        await snap(diner, 'reserving slot gone');
        await press(diner, '22:30', /^Reserve for 2 · \w+ 22:30/);
        await see(diner, 'Confirmed');
        await see(diner, 'By the window');
    });

    test('a retry after a lost answer makes one reservation', async () => {
        const { ana, openSheet } = await setUp();
        const diner = await openSheet();
        await diner.route('**/reservations', (route) => route.fetch().then(() => route.abort()), { times: 1 });
        await press(diner, '21:00', /^Reserve for 2/);
        await diner.getByRole('dialog').getByRole('alert').waitFor();
        await press(diner, /^Reserve for 2/);
        await see(diner, 'Requested');
        assert.equal((await ana.get('/reservations')).items.length, 1);
    });

    test('a full day offers the next with room, and a large party the phone', async () => {
        const { reserve, openSheet } = await setUp(ONE_TABLE, { hours: everyDay(['21:00', '22:00']) });
        await reserve(await world.server.signUp('Ben'));
        const diner = await openSheet({ viewport: SMALL_PHONE });
        await see(diner, 'Fully booked on this day.');
        await snap(diner, 'reserving full day');
        await press(diner, /^Next day with room/, '21:30', 'Increase Party', 'Increase Party', 'Increase Party');
        await see(diner, 'The largest party that can book here is 4.');
        await button(diner, 'Call +34 910 000 000').waitFor();
    });

    test('a diner changes the time, takes the calendar file, and cancels', async () => {
        const { ana, reserve } = await setUp(ONE_TABLE);
        const { id } = await reserve(ana, { note: 'By the window, please.' });
        const diner = await world.open({ as: ana, path: `/app/booking/${id}` });
        await press(diner, 'Change', '21:30', /^Change to 2 · \w+ 21:30/);
        await see(diner, 'Booking changed');
        await see(diner, '21:30');
        await snap(diner, 'reserving booking');

        const [download] = await Promise.all([diner.waitForEvent('download'), press(diner, 'Add to calendar')]);
        assert.equal(download.suggestedFilename(), 'plan.ics');
        await press(diner, 'Cancel booking', 'Yes, cancel it');
        await see(diner, 'You cancelled this booking.');
    });

    test('an owner enters tables, adds a phone booking, and decides about it when its table goes', async () => {
        const { owner, venue, dayBook } = await setUp();
        const settings = await world.open({ as: owner, path: `/app/booking-settings/${venue.id}` });
        await press(settings, 'Add tables', 'Increase Most guests', 'Increase Most guests', 'Add');
        await settings.getByRole('switch', { name: 'Confirm instantly' }).click();
        await press(settings, 'Save');
        await see(settings, 'Booking settings saved');

        const book = await world.open({ as: owner, path: `/app/day-book/${venue.id}` });
        await see(book, 'No bookings');
        await press(book, 'Next day');
        await see(book, /Tomorrow/);
        await press(book, 'Add a booking');
        await fill(book, { Name: 'Leo Marín', Time: '21:15' });
        await press(book, 'Add to the book');
        await see(book, 'Table 1');

        await press(settings, 'Decrease Tables for 1–4', 'Save');
        await see(settings, /21:15 · Leo Marín · 2 guests/);
        await snap(settings, 'reserving affected');
        await press(settings, 'Go back');
        assert.equal((await dayBook()).tables.length, 1);
        await press(settings, 'Save', 'Save and cancel it');
        await see(book, 'Cancelled');
    });
});
