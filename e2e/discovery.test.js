import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@city-plans/rules/constants.js';
import { publishEvent } from '../server/testing/events.js';
import { everyDay } from '../server/testing/testServer.js';
import { button, openTab, press } from './support/actions.js';
import { useWorld } from './support/world.js';

const world = useWorld();

async function openExplore(options) {
    const page = await world.open(options);
    await openTab(page, 'Explore');
    return page;
}

async function openVenues(...venues) {
    const owner = await world.server.signUp('Owner');
    const opened = [];
    for (const details of venues) opened.push({ ...(await world.server.openVenue(owner, details)), owner });
    return opened;
}

test('acceptance check 2: Search', async () => {
    await openVenues({ name: 'Café Norte', category: 'cafe' }, { name: 'Bar Sur', category: 'bar' });
    const page = await openExplore();
    await button(page, /^Bar Sur/).waitFor();

    const asked = [];
    page.on('request', (request) => asked.push(new URL(request.url()).searchParams.get('q')));
    await page.getByLabel('Search places').fill('n');
    await page.waitForTimeout(500);
    await page.getByLabel('Search places').fill('nor');
    await button(page, /^Bar Sur/).waitFor({ state: 'detached' });
    assert.deepEqual(asked.filter(Boolean), ['nor']);

    await button(page, /^Café Norte/).click();
    await page.waitForURL(/\/app\/place\//);
    await page.goBack();
    await press(page, 'Clear');
    await press(page, 'Search again for nor');
    assert.equal(await page.getByLabel('Search places').inputValue(), 'nor');
});

test('a slow earlier reply never replaces a later one', async () => {
    await openVenues({ name: 'Tortuga Lenta' }, { name: 'Liebre Veloz' });
    const page = await openExplore();
    const held = new Promise((resolve) => page.route(/q=tortuga/, resolve));
    await page.getByLabel('Search places').fill('tortuga');
    const slow = await held;
    await page.getByLabel('Search places').fill('liebre');
    await button(page, /^Tortuga/).waitFor({ state: 'detached' });
    await slow.continue();
    await page.waitForTimeout(300);
    assert.deepEqual([await button(page, /^Liebre/).count(), await button(page, /^Tortuga/).count()], [1, 0]);
});

test('chips and filters combine, and an empty list offers a reset', async () => {
    await openVenues(
        { name: 'Huerta Verde', area: 'Lavapiés', diets: ['vegan'] },
        { name: 'Asador Rojo', area: 'Lavapiés' },
    );
    const page = await openExplore();
    await press(page, 'Any area');
    await press(page, 'Lavapiés');
    await button(page, /^Asador Rojo/).waitFor();
    await press(page, 'Sort and filter');
    await press(page, 'Vegan');
    await press(page, 'Show places');
    await button(page, 'Remove Vegan').waitFor();
    await button(page, /^Huerta Verde/).waitFor();
    assert.equal(await button(page, /^Asador Rojo/).count(), 0);

    await press(page, 'Bars');
    await page.getByText('No places match').waitFor();
    await press(page, 'Reset filters');
    await button(page, 'Any area').waitFor();
    await button(page, /^Asador Rojo/).waitFor();
});

test('a table is two taps from the results', async () => {
    const [venue] = await openVenues({ name: 'Mesa Libre', hours: everyDay(['12:00', '23:30']) });
    const member = await world.server.signUp('Ana');
    const date = new Date(Date.now() + 3 * DAY_MS).toISOString().slice(0, 10);
    const page = await openExplore({ as: member });
    await page.getByLabel('Search places').fill('mesa libre');
    await press(page, 'Find a table');
    await press(page, 'Increase Party');
    await page.getByLabel('Day', { exact: true }).fill(date);
    await page.getByLabel('Time', { exact: true }).fill('21:00');
    await press(page, 'Show free tables');

    await button(page, /^Reserve (21:30|9:30 PM) at Mesa Libre/).click();
    await button(page, /^(Reserve|Request) for 3/).click();
    await page.waitForURL(/\/app\/booking\//);
    const [booked] = (await member.get('/reservations')).items;
    assert.deepEqual([booked.venueId, booked.date, booked.time, booked.partySize], [venue.id, date, '21:30', 3]);
});

test('an event is found in Explore and the Feed, and the Feed still reads offline', async () => {
    const [venue] = await openVenues({ name: 'Sala Centro', category: 'nightlife', lat: 40.4165, lng: -3.7026 });
    await publishEvent(world.server, venue.owner, venue, { capacity: 12 });
    const page = await openExplore();
    await press(page, 'Events');
    await button(page, /^Late Night Disco.*from €15/).waitFor();
    await press(page, 'Tonight');
    await page.getByText('No events match').waitFor();

    await openTab(page, 'Feed');
    await page.context().setOffline(true);
    await page.getByText("You're offline.").first().waitFor();
    await button(page, /Late Night Disco.*12 tickets left/).waitFor();
});
