import assert from 'node:assert/strict';
import { addDays } from '@city-plans/rules/hours/wallClock.js';
import { table } from '../../server/testing/bookings.js';
import { publishEvent } from '../../server/testing/events.js';
import { toLocal } from '../../server/time/zone.js';
import { button, cutOffServer, fill, openTab, press, see, shown, signUp } from '../support/actions.js';
import { readQrCode } from '../support/qrCode.js';
import { walk } from './support/walk.js';

const MENU = `Section,Name,Description,Price,Diets,Allergens
Starters,Pimientos de Padrón,"Blistered, with sea salt",7,vegan,none
Starters,Croquetas de jamón,"Six, with béchamel made each morning",9.50,,"gluten, milk, eggs"
Mains,Arròs negre,"With cuttlefish and allioli",18,,"molluscs, eggs"`;

const REVIEWS = [
    ['Núria Soler', 5, 'Booked for four on a Friday and the table was ready. Order the peppers twice.'],
    ['Marc Oliver', 3, 'Good rice, but we waited a long time for the bill.'],
];

/** An imported place has only what OpenStreetMap knows, until its owner and its diners add the rest. */
async function furnish(server, { id, owner }) {
    await owner.upload(`/venues/${id}/menus/import/confirm?name=Menu`, MENU, 'menu.csv');
    await owner.put(`/venues/${id}/booking`, { tables: [table('1', 1, 4), table('2', 2, 6)] });
    for (const [name, stars, text] of REVIEWS) {
        await (await server.signUp(name)).post('/reviews', { venueId: id, stars, text });
    }
}

/** A restaurant with a menu, reviews and an event on sale, and its next `day` of slots after today. */
async function setUp({ server, city, places }) {
    const place = places.find(({ category }) => category === 'restaurant');
    const path = `/venues/${place.id}`;
    if ((await server.guest.get(path)).ratingCount === 0) await furnish(server, place);

    const cover = await place.owner.upload('/media', await city.picture('nightlife'), 'cover.jpg');
    const title = `Supper Club ${(await place.owner.get(`${path}/posts`)).items.length + 1}`;
    const event = await publishEvent(server, place.owner, place, { title, coverId: cover.id });

    const tomorrow = addDays(toLocal(server.clock.now(), 'Europe/Madrid').slice(0, 10), 1);
    const slotsOn = (date) => server.guest.get(`${path}/slots`, { date, partySize: 4 });
    const { nextDate } = await slotsOn(tomorrow);
    const day = await slotsOn(nextDate ?? tomorrow);
    const times = day.items.filter((slot) => slot.available).map((slot) => slot.time);
    return { place, event, times, isShutTomorrow: Boolean(nextDate) };
}

const isInView = (element) => element.getBoundingClientRect().bottom <= innerHeight;

async function findVeganDish(page, { city, snap }, { place }) {
    await see(page, 'Where are you going out?');
    await snap(page, 'first run');
    await press(page, new RegExp(`^${city.name}`));
    await button(page, /^Save/).first().waitFor();
    await snap(page, 'feed');

    await openTab(page, 'Explore');
    await press(page, 'Open now', 'Sort and filter', 'Vegan', 'Show places');
    await fill(page, { 'Search places': 'pimientos' });
    const result = button(page, new RegExp(`^${place.name}.*On the menu: Pimientos de Padrón`));
    await result.waitFor();
    await snap(page, 'explore');
    await result.click();
    await button(page, /^See all \d+$/).waitFor();
    await snap(page, 'place');

    await press(page, /^See all \d+$/, 'Vegan');
    await shown(page, 'Croquetas de jamón').waitFor({ state: 'detached' });
    await see(page, 'Pimientos de Padrón');
    await snap(page, 'menu');
    await press(page, 'Back');
}

async function readReviews(page, { server, snap }, { place }) {
    const [lowest] = (await server.guest.get(`/venues/${place.id}/reviews`, { sort: 'lowest' })).items;
    await press(page, /^See all \d+ reviews$/, 'Lowest');
    await see(page, lowest.text);
    await snap(page, 'reviews');
    await press(page, 'Back');
}

async function bookAndChange(page, { snap }, { place, times, isShutTomorrow }) {
    const [later, first] = times.toReversed();
    async function beAccepted() {
        await see(page, 'Requested');
        const id = page.url().split('/').pop();
        const accepted = await place.owner.post(`/reservations/${id}/accept`);
        await see(page, 'Confirmed');
        return [accepted.partySize, accepted.time];
    }

    await press(page, 'Reserve');
    await signUp(page, 'Vera');
    await press(page, 'Increase Party', 'Increase Party', /, Tomorrow$/);
    if (isShutTomorrow) await press(page, /^Next day with room/);
    await button(page, first).waitFor();
    await page.waitForFunction(isInView, await button(page, 'Choose a time').elementHandle());
    await press(page, first);
    await snap(page, 'reserve');
    await press(page, /^Reserve for 4/);
    assert.deepEqual(await beAccepted(), [4, first]);
    await snap(page, 'booking');

    await press(page, 'Change', later);
    await snap(page, 'change');
    await press(page, /^Change to 4/);
    await see(page, new RegExp(`Your table for 4 on .* at ${first} stays yours`));
    assert.deepEqual(await beAccepted(), [4, later]);
    await press(page, 'Back');
}

async function buyTickets(page, { snap }, { event }) {
    await press(page, new RegExp(event.title));
    await button(page, 'Buy tickets').waitFor();
    await snap(page, 'event');
    await press(page, 'Buy tickets', 'Increase Quantity');
    await snap(page, 'checkout');
    await press(page, 'Pay €30.00');
    await see(page, 'Available offline');
    assert.equal((await event.stock()).remaining, 8);
}

async function openOffline(page, { snap }, { place, event }) {
    await page.waitForFunction(() => Object.values(localStorage).some((kept) => kept.includes('qrToken')));
    await cutOffServer(page);
    await page.goto('/');
    await openTab(page, 'Tickets');
    await button(page, new RegExp(`${place.name}.*Confirmed`)).waitFor();
    await snap(page, 'tickets offline');
    await press(page, new RegExp(`${event.title}.*2 tickets`));
    const qrToken = await readQrCode(await page.getByRole('img', { name: 'Ticket QR code' }).screenshot());
    await snap(page, 'ticket offline');
    const scan = await place.owner.post('/tickets/scan', { postId: event.id, qrToken, scanId: event.id });
    assert.equal(scan.result, 'valid');
}

walk('visitor', async (run) => {
    const scene = await setUp(run);
    const page = await run.open({ city: null });
    for (const step of [findVeganDish, readReviews, bookAndChange, buyTickets, openOffline]) {
        await step(page, run, scene);
    }
});
