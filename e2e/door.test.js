import { test } from 'node:test';
import { publishEvent } from '../server/testing/events.js';
import { hireDoorStaff } from '../server/testing/staff.js';
import { button, see } from './support/actions.js';
import { browserLookingAt } from './support/fakeCamera.js';
import { snap, useWorld } from './support/world.js';

const world = useWorld();

async function setScene() {
    const { server } = world;
    const [owner, ana] = [await server.signUp('Carmen Vidal'), await server.signUp('Ana Ruiz')];
    const venue = await server.openVenue(owner, { name: 'Sala Lechuza', category: 'nightlife' });
    const event = await publishEvent(server, owner, venue);
    return { owner, ana, venue, ticket: await event.buy(ana, 3), scanner: `/app/venue/${venue.id}/scanner` };
}

test('acceptance check 7: Scan twice', async (t) => {
    const { owner, ana, venue, ticket, scanner } = await setScene();
    const guest = await world.open({ as: ana, path: `/app/ticket/${ticket.id}` });
    const camera = await browserLookingAt(t, await guest.getByRole('img', { name: 'Ticket QR code' }).screenshot());

    const door = await world.open({ as: await hireDoorStaff(world.server, owner, venue), path: scanner, ...camera });
    await see(door, 'Valid · admit 3');
    await see(guest, 'Used');

    // The verdict dims after longer than a code takes to count as out of sight. This one never left the camera.
    await see(door, 'Last scan');
    await see(door, 'Valid · admit 3');
    await see(door, '3 of 3 inside');
    await snap(door, 'door valid');

    await door.reload();
    await see(door, /^Already used at \d\d:\d\d$/);
    await snap(door, 'door used');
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
