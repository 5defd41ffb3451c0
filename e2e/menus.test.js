import assert from 'node:assert/strict';
import { test } from 'node:test';
import { button, fill, openTab, press, see, signUp } from './support/actions.js';
import { snap, useWorld } from './support/world.js';

const world = useWorld();

const SPREADSHEET = `Carta de invierno
Sección;Plato;Descripción;Precio;Festivos;Dieta;Alérgenos
Entrantes;Gazpacho;Frío, de tomate;6,5;7;vegano;ninguno
Entrantes;Croquetas de jamón;Seis unidades;9,50 €;10;;gluten, leche, huevo
Carnes;Cochinillo;Entero;1,250;95;;`;

const seeNo = (page, text) => page.getByText(text).filter({ visible: true }).waitFor({ state: 'detached' });

async function openRestaurant(file) {
    const owner = await world.server.signUp('Olga');
    const venue = await world.server.openVenue(owner);
    const url = `/venues/${venue.id}/menus`;
    if (file) await owner.upload(`${url}/import/confirm?name=Food`, file, 'menu.csv');
    return { owner, venue, saved: async () => (await owner.get(url)).items };
}

async function choose(page, title, name, content) {
    const chooser = page.waitForEvent('filechooser');
    await press(page, title);
    await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

test('an owner checks an import, reassigns a column and confirms', async () => {
    const { owner, venue, saved } = await openRestaurant();
    const page = await world.open({ as: owner, path: `/app/business/${venue.id}/menus` });
    await press(page, /^Import a spreadsheet/);
    await choose(page, 'Choose a file', 'menu.pdf', '%PDF-1.7');
    await see(page, /A PDF cannot be imported/);
    await choose(page, 'Choose another file', 'carta.csv', SPREADSHEET);
    await see(page, /Row 5: The price "1,250"/);
    await snap(page, 'menu import');
    assert.deepEqual(await saved(), []);

    await press(page, 'Precio column: Price', 'Leave out', 'Festivos column: Leave out', 'Price');
    await seeNo(page, /Row 5/);
    await see(page, '€7.00');
    await press(page, 'Import 3 items', 'Save menu');
    await button(page, /^Cochinillo/).waitFor();
    assert.equal((await saved())[0].sections[1].items[0].prices[0].priceMinor, 9500);
});

test('an owner writes, reorders and deletes by hand', async () => {
    const { owner, venue, saved } = await openRestaurant();
    const page = await world.open({ as: owner, path: `/app/business/${venue.id}/menus` });
    await press(page, /^Write a new menu/);
    await fill(page, { Name: 'Drinks' });
    await press(page, 'Save', 'Add item');
    await fill(page, { Name: 'Rioja' });
    await press(page, 'Add another price');
    await fill(page, { 'Price 1': '4,5', 'Size 1': 'Glass', 'Price 2': 'lots', 'Size 2': 'Bottle' });
    await press(page, 'Sulphites', 'Save item');
    await see(page, 'Enter an amount such as 12.50.');
    await snap(page, 'menu item form');
    await fill(page, { 'Price 2': '21' });
    await press(page, 'Save item');
    await see(page, '€4.50 · €21.00');

    await press(page, 'Add item');
    await fill(page, { Name: 'Vermut' });
    await press(page, 'Save item', 'Available: Vermut');
    await page.getByRole('button', { name: 'Sold out: Vermut', pressed: true }).waitFor();
    await press(page, 'Reorder', 'Move Vermut up');
    await page.getByRole('button', { name: 'Move Vermut up', disabled: true }).waitFor();
    const items = (await saved())[0].sections[0].items.map(({ name, allergens, soldOut }) => [
        name,
        allergens,
        soldOut,
    ]);
    assert.deepEqual(items, [
        ['Vermut', null, true],
        ['Rioja', ['sulphites'], false],
    ]);

    await press(page, 'Done', /^Vermut/);
    await fill(page, { Name: 'Never mind' });
    await press(page, 'Delete item', 'Delete', 'Rename or delete this menu', 'Delete menu', 'Delete');
    await see(page, 'No menus yet');
});

test("a venue's PDF is offered on its page", async () => {
    const { owner, venue } = await openRestaurant();
    const page = await world.open({ as: owner, path: `/app/business/${venue.id}/menus` });
    await press(page, /^Add a file or link/);
    await choose(page, 'Upload a PDF or photo', 'carta.pdf', '%PDF-1.7\n%%EOF\n');
    await see(page, 'Open your file or link');

    const visitor = await world.open({ path: `/app/place/${venue.id}` });
    await visitor.getByRole('link', { name: /own menu.*PDF/ }).waitFor();
});

test('a visitor searches a menu, filters by diet and hides an allergen', async () => {
    const { venue } = await openRestaurant(SPREADSHEET);
    const page = await world.open({ path: `/app/place/${venue.id}` });
    await press(page, 'See all 3', 'Search');
    await fill(page, { 'Search the menu': 'JAMON' });
    await seeNo(page, 'Gazpacho');
    await see(page, 'Contains gluten, eggs, milk');
    await press(page, 'Close search');
    await see(page, 'No allergen information');

    await press(page, 'Vegan');
    await seeNo(page, 'Croquetas de jamón');
    await press(page, 'Vegan', 'Allergens', 'Milk', 'Done');
    await see(page, /Hiding items with milk, and 1 item with no allergen information/);
    await seeNo(page, 'Cochinillo');
    await see(page, 'Gazpacho');
});

test('a 500-item menu mounts only what is in sight, and jumps to a section', async () => {
    const rows = Array.from({ length: 500 }, (_, index) => `Part ${Math.floor(index / 25) + 1},Dish ${index + 1},9.50`);
    const { venue } = await openRestaurant(['Section,Name,Price', ...rows].join('\n'));
    const page = await world.open({ path: `/app/place/${venue.id}/menu` });
    await press(page, 'Part 18');
    await see(page, 'Dish 426');
    assert.ok((await page.getByText(/^Dish \d+$/).count()) < 60);
    await page.getByRole('button', { name: 'Part 18', pressed: true }).waitFor();
});

test('a guest comments after signing up, and the owner hides it', async () => {
    const { owner, venue } = await openRestaurant();
    const openCommunity = async (as) => {
        const page = await world.open({ as, path: `/app/place/${venue.id}` });
        await openTab(page, 'Community');
        return page;
    };
    const guest = await openCommunity();
    await press(guest, 'Write a comment');
    await signUp(guest, 'Ana');
    await fill(guest, { 'Your comment': 'Is the terrace open?' });
    await press(guest, 'Post comment');
    await button(guest, 'Delete your comment').waitFor();

    const host = await openCommunity(owner);
    await press(host, 'Hide this comment');
    await see(host, /Only you and its author see it/);
    await see(await openCommunity(), 'No comments yet');
});
