import assert from 'node:assert/strict';
import { HOUR_MS } from '@city-plans/rules/constants.js';
import { later } from '../../server/clock.js';
import { publishEvent } from '../../server/testing/events.js';
import { button, cutOffServer, fill, openTab, press, see } from '../support/actions.js';
import { checkCode } from '../support/scanner.js';

let nights = 0;

/** Tonight's event with three orders, at a place of the city. Each run has its own, under its own title. */
async function setScene({ server, places }) {
    const venue = places.at(-1);
    const [ana, nuria] = [await server.signUp('Ana Ruiz'), await server.signUp('Nuria Vega')];
    const startsAt = later(server.clock.now(), HOUR_MS).toISOString();
    const event = await publishEvent(server, venue.owner, venue, { title: `Disco Vol. ${++nights}`, startsAt });
    // A later one, so that the door has to choose.
    await publishEvent(server, venue.owner, venue);
    const tickets = [await event.buy(ana, 3), await event.buy(ana, 2), await event.buy(ana, 1)];
    return { venue, ana, nuria, event, tickets };
}

async function acceptInvitation({ open, snap }, { venue, nuria }) {
    const door = await open({ as: nuria });
    const office = await open({ as: venue.owner, path: `/app/business?venueId=${venue.id}` });
    await press(office, /^Door staff Invite/);
    await fill(office, { Handle: `@${nuria.handle}` });
    await press(office, 'Invite');
    await see(office, `@${nuria.handle} · Invited`);

    await openTab(door, 'Profile');
    await see(door, `Work the door at ${venue.name}?`);
    await snap(door, 'invitation');
    await press(door, 'Accept');
    await see(office, `@${nuria.handle} · Can scan`);
    await snap(office, 'staff');
    await office.close();

    await openTab(door, 'Business');
    await button(door, 'Scan tickets').waitFor();
    assert.equal(await button(door, /Day book|Door staff|Menus|Opening hours/).count(), 0);
    await snap(door, 'business tab');
    return door;
}

/** Door staff accept an invitation and scan, on and offline. */
export async function doorWalk(run) {
    const scene = await setScene(run);
    const { venue, ana, event } = scene;
    const [first, second, third] = scene.tickets.map(({ qrToken }) => qrToken);
    const door = await acceptInvitation(run, scene);

    await press(door, 'Scan tickets', 'Change event', new RegExp(`^${event.title} `));
    await see(door, '0 of 6 inside');
    await checkCode(door, first, 'Valid · admit 3');
    const { y } = await door.getByRole('status').filter({ hasText: 'Valid' }).boundingBox();
    assert.ok(y > (await button(door, 'Back').last().boundingBox()).y, 'the verdict has not scrolled out of sight');
    await run.snap(door, 'valid');

    await door.context().setOffline(true);
    await checkCode(door, second, 'Valid · admit 2');
    await checkCode(door, first, /^Already used at/);
    await run.snap(door, 'used');
    await checkCode(door, third, 'Valid · admit 1');
    await checkCode(door, 'sold after the list was fetched', "Can't verify offline");
    await run.snap(door, 'offline');
    assert.ok(!(await door.evaluate(() => JSON.stringify(localStorage))).includes(second));

    await cutOffServer(door);
    await door.context().setOffline(false);
    await door.reload();
    await checkCode(door, second, /^Already used at/);
    await see(door, /2 scans to send/);
    await see(door, 'Offline');

    // Meanwhile another door, which has a signal, lets one of the same tickets in.
    await venue.owner.post('/tickets/scan', { postId: event.id, qrToken: third });
    await door.unroute('**/*');
    // To the next try at sending.
    await door.clock.fastForward(15_000);
    await see(door, '1 conflict');
    await see(door, '6 of 6 inside');
    await door.getByText(/^Admitted again/).scrollIntoViewIfNeeded();
    await run.snap(door, 'conflict');
    assert.equal((await ana.get(`/tickets/${scene.tickets[1].id}`)).status, 'used');
}
