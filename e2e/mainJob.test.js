import assert from 'node:assert/strict';
import { test } from 'node:test';
import { publishEvent } from '../server/testing/events.js';
import { fill, openTab, press, see, signUp } from './support/actions.js';
import { useWorld } from './support/world.js';

const world = useWorld();

async function openVenueInTheApp(page) {
    await fill(page, { 'Venue name': 'Casa Olga', Address: 'Calle de Ponzano 12', Area: 'chamb' });
    await press(page, 'Restaurant', 'Chamberí', 'Continue to the map');
    await page.getByRole('group', { name: 'Map' }).click({ position: { x: 80, y: 80 } });
    await press(page, 'Confirm pin and go live', /^Opening hours/, /^Monday/);
    await fill(page, { Opens: '13:00', Closes: '23:30' });
    await press(page, 'Every day', 'Done', 'Save hours');
    await see(page, 'Hours saved');
    await press(page, 'Back');
}

test('a guest finds a place, signs up to reserve, is confirmed by its owner, and buys a ticket', async () => {
    const olga = await world.server.signUp('Olga');
    const owner = await world.open({ as: olga, path: '/app/new-venue' });
    await openVenueInTheApp(owner);
    const event = await publishEvent(world.server, olga, (await olga.get('/me')).venues[0]);

    const guest = await world.open({ city: null });
    await press(guest, /^Madrid/);
    await see(guest, 'Casa Olga');

    await openTab(guest, 'Explore');
    await press(guest, 'Restaurants');
    await guest
        .getByLabel(/^Search/)
        .filter({ visible: true })
        .first()
        .fill('olg');
    await press(guest, /^Casa Olga/);
    for (const text of [/13:00–23:30/, /Calle de Ponzano 12/, event.title]) await see(guest, text);

    await press(guest, 'Reserve');
    await signUp(guest, 'Vera');
    await press(guest, 'Tomorrow', '21:00', /^Reserve for 2/);
    await see(guest, 'Requested');

    await press(owner.getByRole('group', { name: 'Request from Vera' }), 'Accept');
    await see(guest, 'Confirmed');

    await guest.goto(`/app/post/${event.id}`);
    await press(guest, 'Buy tickets', 'Pay €15.00');
    await guest.getByRole('img', { name: 'Ticket QR code' }).waitFor();
    await guest.goto('/');
    await openTab(guest, 'Tickets');
    await press(guest, /Late Night Disco.*Valid/);
    await guest.getByRole('img', { name: 'Ticket QR code' }).waitFor();
    assert.equal((await event.stock()).remaining, 9);
});
