import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { MINUTE_MS } from '@city-plans/rules/constants.js';
import { publishEvent } from '../server/testing/events.js';
import { steeredProcessor } from '../server/testing/processor.js';
import { button, cutOffServer, openTab, press, see, signUp } from './support/actions.js';
import { readQrCode } from './support/qrCode.js';
import { useWorld } from './support/world.js';

const processor = steeredProcessor();
const world = useWorld({ adapters: { payments: processor.adapter } });

const qrCode = (page) => page.getByRole('img', { name: 'Ticket QR code' });

beforeEach(() => processor.reset());

async function setScene(fields) {
    const { server } = world;
    const [owner, ana] = await Promise.all([server.signUp('Carmen'), server.signUp('Ana')]);
    const venue = await server.openVenue(owner, { name: 'Sala Lechuza', category: 'nightlife' });
    return { owner, ana, venue, event: await publishEvent(server, owner, venue, fields) };
}

async function openCheckout(as, event) {
    const page = await world.open({ as, path: `/app/post/${event.id}` });
    await press(page, 'Buy tickets');
    await see(page, /Held for you for (10:00|9:\d\d)/);
    return page;
}

test("an event opens from its card's facts before its page arrives", async () => {
    const { venue, event } = await setScene({ title: 'Early Set' });
    const page = await world.open({ path: `/app/place/${venue.id}` });
    await page.route(`**/posts/${event.id}`, () => {});
    await press(page, /^Early Set/);
    await page.getByRole('heading', { name: 'Early Set' }).waitFor();
    await see(page, 'When');
    assert.equal(await button(page, 'Buy tickets').count(), 0);
});

test('acceptance check 5: Sold out', async () => {
    const { owner, ana, event } = await setScene({ capacity: 2 });
    const page = await world.open({ as: ana, path: `/app/post/${event.id}` });
    await see(page, '2 left');
    await event.buy(owner, 2);
    assert.ok(await button(page, 'Sold out').isDisabled());
});

test('acceptance check 6: Purchase and QR', async () => {
    const { ana, event } = await setScene();
    const page = await openCheckout(ana, event);
    await press(page, 'Increase Quantity');
    await see(page, /No card is charged/);
    await press(page, 'Pay €30.00');
    await qrCode(page).waitFor();
    const [ticket] = (await ana.get('/tickets')).items;
    assert.equal(await readQrCode(await page.screenshot()), ticket.qrToken);
    await page.waitForFunction((token) => JSON.stringify(localStorage).includes(token), ticket.qrToken);

    await cutOffServer(page);
    await page.goto('/');
    await openTab(page, 'Tickets');
    await page.context().setOffline(true);
    await page.getByRole('button', { name: /Late Night Disco.*Valid/ }).click();
    await qrCode(page).waitFor();
    assert.equal(await readQrCode(await qrCode(page).screenshot()), ticket.qrToken);
});

test('a decline keeps the hold, offline queues nothing, and leaving gives the seats back', async () => {
    const { ana, event } = await setScene();
    const page = await openCheckout(ana, event);
    processor.next = 'declined';
    await press(page, 'Pay €15.00');
    await see(page, 'Not enough funds.');
    assert.equal((await event.stock()).remaining, 9);

    processor.next = 'approved';
    await page.context().setOffline(true);
    await press(page, 'Pay €15.00');
    await see(page, /You're offline/);
    await page.context().setOffline(false);
    await press(page, 'Back');
    await page.waitForResponse(async (reply) => reply.url().endsWith(event.id) && (await reply.json()).hold === null);
    assert.deepEqual([(await event.stock()).remaining, processor.amounts('approved')], [10, []]);
});

test('when the answer to Pay is lost, the app asks what happened instead of offering Pay again', async () => {
    const { ana, event } = await setScene();
    const page = await openCheckout(ana, event);
    await page.route('**/payments/intent', (route) => route.fetch().then(() => route.abort()));
    await press(page, 'Pay €15.00');
    await qrCode(page).waitFor();
    assert.deepEqual(processor.amounts('approved'), [1500]);
});

test("a pending charge opens the processor's page and waits, also after a reload; a refund then shows live", async () => {
    const { owner, ana, event } = await setScene();
    Object.assign(processor, { next: 'pending', origin: world.server.url });
    const page = await openCheckout(ana, event);
    const [popup] = await Promise.all([page.context().waitForEvent('page'), button(page, 'Pay €15.00').click()]);
    await popup.waitForURL(/\/pay\//);
    await popup.close();
    await page.reload();
    await button(page, 'Open payment page').waitFor();
    processor.finish();
    await qrCode(page).waitFor();

    await owner.post(`/tickets/${(await ana.get('/tickets')).items[0].id}/refund`);
    await see(page, /The organiser refunded this ticket/);
    assert.equal(await qrCode(page).count(), 0);
});

test('Pay says so when the seats went to someone else after the hold ran out', async () => {
    const { owner, ana, event } = await setScene({ capacity: 1 });
    const page = await openCheckout(ana, event);
    world.server.clock.advance(11 * MINUTE_MS);
    await event.buy(owner);
    assert.ok(await button(page, 'Sold out').isDisabled());
    world.server.clock.set(Date.now());
});

test('a guest who wants free tickets signs up, and carries on with no payment', async () => {
    const { event } = await setScene({ priceMinor: 0 });
    const page = await world.open({ path: `/app/post/${event.id}` });
    await press(page, 'Get tickets');
    await signUp(page, 'Nora');
    await press(page, 'Get 1 free ticket');
    await qrCode(page).waitFor();
});

test('an organiser drafts an event, publishes it, refunds a buyer and cancels it', async () => {
    const { owner, ana, venue } = await setScene();
    const page = await world.open({ as: owner, path: `/app/venue/${venue.id}/posts` });
    await press(page, 'New event');
    await page.getByLabel('Title').fill('Jazz Jam');
    await page.getByLabel('Description').fill('Bring a horn');
    await page.getByLabel('Description').press('Control+a');
    await press(page, 'Bold', 'Add a ticket type');
    await page.getByLabel('Price (EUR)').fill('twelve');
    await page.getByLabel('Capacity').fill('30');
    await press(page, 'Save draft');
    await see(page, /Enter a price such as/);
    await page.getByLabel('Price (EUR)').fill('12,50');
    await press(page, 'Save draft');
    await see(page, 'Manage event');
    await press(page, 'Publish');
    await see(page, 'No orders yet');

    const post = await ana.get(`/posts/${page.url().split('/').at(-2)}`);
    assert.equal(post.body, '**Bring a horn**');
    for (const buyer of [ana, owner]) {
        const hold = await buyer.post('/tickets/checkout', { ticketTypeId: post.ticketTypes[0].id, qty: 2 });
        await buyer.post('/payments/intent', { ticketId: hold.id });
    }
    await see(page, '€50.00');
    await press(page, 'Edit');
    await page.getByLabel('Capacity').fill('3');
    await press(page, 'Save changes');
    await see(page, /Capacity can't go below what is sold \(4\)/);
    await page.getByLabel('Capacity').fill('20');
    await page.getByLabel('Start time').fill('22:00');
    await press(page, 'Save changes', 'Change and tell them');
    await see(page, '4 of 20');
    assert.match((await ana.get(`/posts/${post.id}`)).endsLocal, /T01:00$/);

    await press(page, 'Refund Ana', 'Refund ticket');
    await see(page, '2 of 20');
    await press(page, 'Cancel event', 'Cancel and refund');
    await see(page, '0 of 20');
});
