import assert from 'node:assert/strict';
import { test } from 'node:test';
import { publishEvent } from '../server/testing/events.js';
import { button, fill, openTab, press, see, shown, signUp } from './support/actions.js';
import { useWorld } from './support/world.js';

const world = useWorld();

const atPlace = ({ venue }) => `/app/place/${venue.id}`;
const atEvent = ({ event }) => `/app/post/${event.id}`;

/** `open` is the button that leads to a form, if there is one. `send` makes the `write`, and `done` then shows. */
const ACTIONS = {
    Save: {
        path: atPlace,
        send: 'Save',
        write: '/saves',
        done: (page) => page.getByRole('button', { name: 'Save', exact: true, pressed: true }),
    },
    Going: { path: atEvent, send: "I'm going", write: '/going', done: (page) => button(page, 'Going') },
    Follow: {
        path: ({ owner }) => `/app/user/${owner.id}`,
        send: 'Follow Carmen',
        write: '/follows',
        done: (page) => button(page, 'Following Carmen'),
    },
    Review: {
        path: atPlace,
        open: 'Write review',
        async fillIn(page) {
            await page.getByRole('radio', { name: '5 stars' }).click();
            await fill(page, { 'Your review': 'Order the croquetas twice.' });
        },
        send: 'Post review',
        write: '/reviews',
        done: (page) => page.getByRole('button', { name: /^Edit (your )?review/ }).first(),
    },
    Comment: {
        path: atPlace,
        tab: 'Community',
        open: 'Write a comment',
        fillIn: (page) => fill(page, { 'Your comment': 'Is there a terrace?' }),
        send: 'Post comment',
        write: '/comments',
        done: (page) => button(page, 'Delete your comment'),
    },
    Reserve: {
        path: atPlace,
        open: 'Reserve',
        fillIn: (page) => press(page, /, Tomorrow$/, '21:00'),
        send: /^Reserve for 2/,
        write: '/reservations',
        done: (page) => shown(page, 'Requested').first(),
    },
    Buy: {
        path: atEvent,
        open: 'Buy tickets',
        fillIn: (page) => see(page, /Held for you/),
        send: 'Pay €15.00',
        write: '/payments/intent',
        done: (page) => page.getByRole('img', { name: 'Ticket QR code' }),
    },
};

/** Opens the action's screen. `outcome()` waits until it is done, and gives the status of each of its writes. */
async function begin({ path, tab, write, done }, as) {
    const owner = await world.server.signUp('Carmen');
    const venue = await world.server.openVenue(owner);
    const event = await publishEvent(world.server, owner, venue);
    const page = await world.open({ as, path: path({ owner, venue, event }) });
    const statuses = [];
    const isWrite = (response) => response.request().method() === 'POST' && response.url().endsWith(write);
    page.on('response', (response) => isWrite(response) && statuses.push(response.status()));
    if (tab) await openTab(page, tab);

    async function outcome() {
        await done(page).waitFor();
        // A heart changes before the server has answered.
        if (!statuses.includes(200)) await page.waitForResponse((response) => isWrite(response) && response.ok());
        return statuses;
    }
    return { page, outcome };
}

/** Sends the page's next such call with a token that the server has never seen, as when a session has just run out. */
function expireSessionAt(page, method, path) {
    let hasExpired = false;
    return page.route(`**${path}*`, (route) => {
        if (hasExpired || route.request().method() !== method) return route.fallback();
        hasExpired = true;
        return route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer expired' } });
    });
}

async function signIn(page, { email, password }) {
    await openTab(page, 'Sign in');
    await fill(page, { Email: email, Password: password });
    await press(page, 'Sign in');
}

async function dismiss(page, heading) {
    await see(page, heading);
    await press(page, 'Back');
    await shown(page, heading).waitFor({ state: 'hidden' });
}

for (const [name, action] of Object.entries(ACTIONS)) {
    const { open, fillIn, send, write } = action;

    async function beginAsMember() {
        const ana = await world.server.signUp('Ana');
        const scene = await begin(action, ana);
        if (open) await press(scene.page, open);
        await fillIn?.(scene.page);
        await button(scene.page, send).last().waitFor();
        return { ana, ...scene };
    }

    test(`${name} is dropped when a guest closes sign-up, and runs once when they finish it`, async () => {
        const { page, outcome } = await begin(action);
        await press(page, open ?? send);
        await dismiss(page, 'Create your account');

        await press(page, open ?? send);
        await signUp(page, 'Gael');
        await fillIn?.(page);
        if (open) await press(page, send);
        assert.deepEqual(await outcome(), [200]);
    });

    test(`${name} is not queued offline, and runs once after a 401`, async () => {
        const { ana, page, outcome } = await beginAsMember();
        await page.context().setOffline(true);
        await press(page, send);
        await see(page, "You're offline. Connect and try again.");
        await page.context().setOffline(false);

        await expireSessionAt(page, 'POST', write);
        await press(page, send);
        await see(page, 'Your session has ended. Sign in to carry on.');
        await signIn(page, ana);
        assert.deepEqual(await outcome(), [401, 200]);
    });

    test(`${name} is dropped when sign-in is closed after a 401, and can be tried again`, async () => {
        const { ana, page, outcome } = await beginAsMember();
        await expireSessionAt(page, 'POST', write);
        await press(page, send);
        await dismiss(page, 'Welcome back');

        await press(page, send);
        await signIn(page, ana);
        assert.deepEqual(
            (await outcome()).filter((status) => status !== 401),
            [200],
        );
    });
}

test('a deletion that meets a 401 does not delete whoever signs in next', async () => {
    const [ana, ben] = [await world.server.signUp('Ana'), await world.server.signUp('Ben')];
    const page = await world.open({ as: ana, path: '/app/delete-account' });
    await expireSessionAt(page, 'DELETE', '/me');
    await press(page, 'Delete my account', 'Delete for good');
    await signIn(page, ben);
    await see(page, ben.email);

    await press(page, 'Back');
    await openTab(page, 'Profile');
    await see(page, `@${ben.handle}`);
    for (const person of [ana, ben]) await person.get('/me');
});

test('a half-typed form waits while its session is renewed', async () => {
    const ana = await world.server.signUp('Ana');
    const page = await world.open({ as: ana, path: '/app/edit-profile' });
    await fill(page, { Bio: 'Out most nights' });
    await ana.post('/auth/signout');
    await signIn(page, ana);
    await press(page, 'Save');
    await openTab(page, 'Profile');
    await see(page, 'Out most nights');
});
