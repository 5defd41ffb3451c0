import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { findCity } from '@city-plans/rules/cities/index.js';
import { everyDay } from '../server/testing/testServer.js';
import { button, press, see } from './support/actions.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const { lat, lng } = findCity('madrid');
const standingAt = (latitude, longitude) => ({ permissions: ['geolocation'], geolocation: { latitude, longitude } });

/** Waits until a marker's foot or middle is at an offset from the middle of the map. */
function waitForMarkerAt(page, label, { x = 0, y = 0 } = {}) {
    return page.waitForFunction(
        (wanted) => {
            const [map, marker] = ['Map', wanted.label].map((name, index) =>
                document.querySelector(`${index ? '' : '[role=group]'}[aria-label="${name}"]`)?.getBoundingClientRect(),
            );
            if (!map || !marker) return false;
            const [spotX, spotY] = [map.x + map.width / 2 + wanted.x, map.y + map.height / 2 + wanted.y];
            return (
                Math.abs(marker.x + marker.width / 2 - spotX) < 15 &&
                marker.top - 15 < spotY &&
                spotY < marker.bottom + 15
            );
        },
        { label, x, y },
    );
}

describe('the map', () => {
    let owner;
    let centre;

    before(async () => {
        owner = await world.server.signUp();
        const open = (details) => world.server.openVenue(owner, details);
        centre = await open({
            name: 'Kilómetro Cero',
            category: 'cafe',
            lat,
            lng,
            hours: everyDay(['00:00', '00:00']),
        });
        for (const name of ['Puesto Uno', 'Puesto Dos']) await open({ name, lat: lat + 0.007, lng, hours: null });
    });

    test('acceptance check 12: Permission', async () => {
        const page = await world.open({ path: '/app/map', permissions: [] });
        await waitForMarkerAt(page, 'Kilómetro Cero, Cafe');

        const { x, y } = await button(page, 'Kilómetro Cero, Cafe').boundingBox();
        await page.mouse.move(x + 24, y + 24);
        await page.mouse.down();
        await page.mouse.move(x - 76, y + 104, { steps: 20 });
        await page.mouse.up();
        await waitForMarkerAt(page, 'Kilómetro Cero, Cafe', { x: -100, y: 80 });
        assert.equal(await page.getByTestId('pin-preview').count(), 0);

        await press(page, 'Locate me');
        await see(page, 'Location is off for City Plans');
        await press(page, 'Close');
        await waitForMarkerAt(page, 'Kilómetro Cero, Cafe');
        await see(page, 'Malasaña');
    });

    test('a pin leads to its place, and on to directions', async () => {
        const page = await world.open({ path: '/app/map', ...standingAt(lat - 0.0045, lng) });
        await press(page, 'Locate me');
        await waitForMarkerAt(page, 'You are here');
        await press(page, 'Kilómetro Cero, Cafe');
        await page.getByTestId('pin-preview').getByText('Open 24 hours').click();
        await page.waitForURL(`**/app/place/${centre.id}`);
        await press(page, 'Directions');
        await see(page, '500 m north');
        await see(page, 'About 8 min on foot');
    });

    test('filters narrow the markers, and say when nothing is left', async () => {
        const page = await world.open({ path: '/app/map' });
        await button(page, '2 places').waitFor();
        await press(page, 'Open now');
        await button(page, '2 places').waitFor({ state: 'detached' });
        await press(page, 'Bars');
        await press(page, 'Reset filters');
        await button(page, '2 places').waitFor();
    });

    test('places at one spot are listed once zooming cannot part them', async () => {
        const page = await world.open({ path: '/app/map' });
        const list = page.getByRole('dialog', { name: 'Places here' });
        for (let taps = 0; taps < 10 && !(await list.isVisible()); taps++) await press(page, '2 places');
        await see(list, 'Puesto Uno');
        await see(list, 'Puesto Dos');
    });
});
