import assert from 'node:assert/strict';
import { test } from 'node:test';
import { snap, useWorld } from './support/world.js';

const world = useWorld();

const SPREADSHEET = `Carta de invierno
Sección;Plato;Descripción;Precio;Festivos;Dieta;Alérgenos
Entrantes;Gazpacho;Frío, de tomate;6,5;7;vegano;ninguno
Entrantes;Croquetas de jamón;Seis unidades;9,50 €;10;;gluten, leche, huevo
Carnes;Cochinillo;Entero;1,250;95;;`;

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const sees = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();
const seesNo = (page, text) => page.getByText(text).filter({ visible: true }).waitFor({ state: 'detached' });

async function openRestaurant(file) {
    const owner = await world.server.signUp('Olga');
    const venue = await world.server.openVenue(owner);
    const url = `/venues/${venue.id}/menus`;
    if (file) await owner.upload(`${url}/import/confirm?name=Food`, file, 'menu.csv');
    return { owner, venue, saved: async () => (await owner.get(url)).items };
}

async function choose(page, title, name, content) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, title).click();
    await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

test('an owner checks an import, reassigns a column and confirms', async () => {
    const { owner, venue, saved } = await openRestaurant();
    const page = await world.open({ as: owner, path: `/app/business/${venue.id}/menus` });
    await button(page, /^Import a spreadsheet/).click();
    await choose(page, 'Choose a file', 'menu.pdf', '%PDF-1.7');
    await sees(page, 'A PDF cannot be imported');
    await choose(page, 'Choose another file', 'carta.csv', SPREADSHEET);
    await sees(page, /Row 5: The price "1,250"/);
    await snap(page, 'menu import');
    assert.deepEqual(await saved(), []);

    await button(page, 'Precio column: Price').click();
    await button(page, 'Leave out').click();
    await button(page, 'Festivos column: Leave out').click();
    await button(page, 'Price').click();
    await seesNo(page, /Row 5/);
    await sees(page, '€7.00');
    await button(page, 'Import 3 items').click();
    await button(page, 'Save menu').click();
    await button(page, 'Edit Cochinillo').waitFor();
    assert.equal((await saved())[0].sections[1].items[0].prices[0].priceMinor, 9500);
});

test('an owner writes, reorders and deletes by hand', async () => {
    const { owner, venue, saved } = await openRestaurant();
    const page = await world.open({ as: owner, path: `/app/business/${venue.id}/menus` });
    await button(page, /^Write a new menu/).click();
    await field(page, 'Name').fill('Drinks');
    await button(page, 'Save').click();

    await button(page, 'Add item').click();
    await field(page, 'Name').fill('Rioja');
    await button(page, 'Add another price').click();
    const typed = { 'Price 1': '4,5', 'Size 1': 'Glass', 'Price 2': 'lots', 'Size 2': 'Bottle' };
    for (const [name, value] of Object.entries(typed)) await field(page, name).fill(value);
    await button(page, 'Sulphites').click();
    await button(page, 'Save item').click();
    await sees(page, 'Enter an amount such as 12.50.');
    await snap(page, 'menu item form');
    await field(page, 'Price 2').fill('21');
    await button(page, 'Save item').click();
    await sees(page, '€4.50 · €21.00');

    await button(page, 'Add item').click();
    await field(page, 'Name').fill('Vermut');
    await button(page, 'Save item').click();
    await button(page, 'Available: Vermut').click();
    await page.getByRole('button', { name: 'Sold out: Vermut', pressed: true }).waitFor();
    await button(page, 'Reorder').click();
    await button(page, 'Move Vermut up').click();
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

    await button(page, 'Done').click();
    await button(page, 'Edit Vermut').click();
    await field(page, 'Name').fill('Never mind');
    await button(page, 'Delete item').click();
    await button(page, 'Delete').click();
    await button(page, 'Rename or delete this menu').click();
    await button(page, 'Delete menu').click();
    await button(page, 'Delete').click();
    await sees(page, 'No menus yet');
});

test("a venue's PDF is offered on its page", async () => {
    const { owner, venue } = await openRestaurant();
    const page = await world.open({ as: owner, path: `/app/business/${venue.id}/menus` });
    await button(page, /^Add a file or link/).click();
    await choose(page, 'Upload a PDF or photo', 'carta.pdf', '%PDF-1.7\n%%EOF\n');
    await sees(page, 'Open your file or link');

    const visitor = await world.open({ path: `/app/place/${venue.id}` });
    await visitor.getByRole('link', { name: /own menu.*PDF/ }).waitFor();
});

test('a visitor searches a menu, filters by diet and hides an allergen', async () => {
    const { venue } = await openRestaurant(SPREADSHEET);
    const page = await world.open({ path: `/app/place/${venue.id}` });
    await button(page, 'See all 3').click();
    await button(page, 'Search').click();
    await field(page, 'Search the menu').fill('JAMON');
    await seesNo(page, 'Gazpacho');
    await sees(page, 'Contains gluten, eggs, milk');
    await button(page, 'Close search').click();
    await sees(page, 'No allergen information');

    await button(page, 'Vegan').click();
    await seesNo(page, 'Croquetas de jamón');
    await button(page, 'Vegan').click();

    await button(page, 'Allergens').click();
    await button(page, 'Milk').click();
    await button(page, 'Done').click();
    await sees(page, 'Hiding items with milk, and 1 item with no allergen information.');
    await seesNo(page, 'Cochinillo');
    await sees(page, 'Gazpacho');
});

test('a 500-item menu mounts only what is in sight, and jumps to a section', async () => {
    const rows = Array.from({ length: 500 }, (_, index) => `Part ${Math.floor(index / 25) + 1},Dish ${index + 1},9.50`);
    const { venue } = await openRestaurant(['Section,Name,Price', ...rows].join('\n'));
    const page = await world.open({ path: `/app/place/${venue.id}/menu` });
    await button(page, 'Part 18').click();
    await sees(page, 'Dish 426');
    assert.ok((await page.getByText(/^Dish \d+$/).count()) < 60);
    await page.getByRole('button', { name: 'Part 18', pressed: true }).waitFor();
});

test('a guest comments after signing up, and the owner hides it', async () => {
    const { owner, venue } = await openRestaurant();
    const openCommunity = async (as) => {
        const page = await world.open({ as, path: `/app/place/${venue.id}` });
        await page.getByRole('tab', { name: 'Community' }).click();
        return page;
    };
    const guest = await openCommunity();
    await button(guest, 'Write a comment').click();
    const account = { Name: 'Ana', Email: 'ana.comments@example.com', Password: 'a long password' };
    for (const [name, value] of Object.entries(account)) await guest.getByLabel(name, { exact: true }).fill(value);
    await button(guest, 'Create account').click();
    await field(guest, 'Your comment').fill('Is the terrace open?');
    await button(guest, 'Post comment').click();
    await button(guest, 'Delete your comment').waitFor();

    const host = await openCommunity(owner);
    await button(host, 'Hide this comment').click();
    await sees(host, 'Only you and its author see it.');
    await sees(await openCommunity(), 'No comments yet');
});
