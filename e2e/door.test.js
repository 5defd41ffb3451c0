import assert from 'node:assert/strict';
import { test } from 'node:test';
import { publishEvent } from '../server/testing/events.js';
import { hireDoorStaff } from '../server/testing/staff.js';
import { button, cutOffServer, fill, openTab, press, see } from './support/actions.js';
import { browserLookingAt } from './support/fakeCamera.js';
import { snap, useWorld } from './support/world.js';

const world = useWorld();

async function setScene() {
    const { server } = world;
    const [owner, ana] = [await server.signUp('Carmen Vidal'), await server.signUp('Ana Ruiz')];
    const venue = await server.openVenue(owner, { name: 'Sala Lechuza', category: 'nightlife' });
    const event = await publishEvent(server, owner, venue);
    return { owner, ana, venue, event, ticket: await event.buy(ana, 3), scanner: `/app/venue/${venue.id}/scanner` };
}

async function typeCode(page, code) {
    await fill(page, { 'Ticket code': code });
    await press(page, 'Check code');
}

test('acceptance check 7: Scan twice', async (t) => {
    const { owner, ana, venue, ticket, scanner } = await setScene();
    const guest = await world.open({ as: ana, path: `/app/ticket/${ticket.id}` });
    const camera = await browserLookingAt(t, await guest.getByRole('img', { name: 'Ticket QR code' }).screenshot());

    const door = await world.open({ as: await hireDoorStaff(world.server, owner, venue), path: scanner, ...camera });
    await see(door, 'Valid · admit 3');
    await see(guest, 'Used');

    // The code is still in front of the camera, for longer than it takes to count as out of sight.
    await door.waitForTimeout(4000);
    await see(door, 'Valid · admit 3');
    await see(door, '3 of 3 inside');
    await snap(door, 'door valid');

    await door.reload();
    await see(door, /^Already used at \d\d:\d\d$/);
    await snap(door, 'door used');
});

test('door staff accept an invitation, and scan on and offline', async () => {
    const { owner, ana, venue, event, ticket } = await setScene();
    const [second, third] = [await event.buy(ana, 2), await event.buy(ana, 1)];
    const diego = await world.server.signUp('Diego Soler');

    const office = await world.open({ as: owner, path: `/app/venue/${venue.id}/staff` });
    await fill(office, { Handle: `@${diego.handle}` });
    await press(office, 'Invite');
    await see(office, /Invited$/);
    await snap(office, 'door staff');

    const door = await world.open({ as: diego });
    await openTab(door, 'Profile');
    await press(door, 'Accept');
    await openTab(door, 'Business');
    assert.equal(await button(door, /Staff|Menu|Hours/).count(), 0);
    await press(door, /^Scan/);
    await see(door, '0 of 6 inside');
    await typeCode(door, ticket.qrToken);
    await see(door, 'Valid · admit 3');

    await door.context().setOffline(true);
    for (const [code, verdict] of [
        [second.qrToken, 'Valid · admit 2'],
        [ticket.qrToken, /^Already used at/],
        [third.qrToken, 'Valid · admit 1'],
        ['sold after the list was fetched', "Can't verify offline"],
    ]) {
        await typeCode(door, code);
        await see(door, verdict);
    }
    await snap(door, 'door offline');
    assert.ok(!(await door.evaluate(() => JSON.stringify(localStorage))).includes(second.qrToken));

    await cutOffServer(door);
    await door.context().setOffline(false);
    await door.reload();
    await typeCode(door, second.qrToken);
    await see(door, /^Already used at/);
    await see(door, /2 scans to send/);

    // Meanwhile another door, which has a signal, lets one of the same tickets in.
    await owner.post('/tickets/scan', { postId: event.id, qrToken: third.qrToken });
    await door.unroute('**/*');
    await see(door, '1 conflict');
    await see(door, '6 of 6 inside');
    await snap(door, 'door conflict');
    assert.equal((await ana.get(`/tickets/${second.id}`)).status, 'used');
});

test('acceptance check 11: Metrics', async () => {
    const { owner, ana, venue } = await setScene();
    const offer = await owner.post('/posts', {
        venueId: venue.id,
        kind: 'offer',
        title: 'Two for one',
        status: 'published',
    });
    for (const as of [ana, undefined, await world.server.signUp(), owner]) {
        const page = await world.open({ as });
        const counted = page.waitForResponse('**/interactions');
        await page.goto(`/app/post/${offer.id}`);
        await counted;
    }

    const office = await world.open({ as: owner, path: `/app/post/${offer.id}/metrics` });
    await button(office, 'Views: 3').waitFor();
    await snap(office, 'metrics');
});
