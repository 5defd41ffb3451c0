import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { useTestServer } from '../../testing/testServer.js';
import { workbook } from './import/testing/files.js';

const server = useTestServer();

const FILE = 'Sección;Plato;Precio;Festivos;Dieta\nEntrantes;Gazpacho;6,5;7;vegano\nCarnes;Cochinillo;1,250;30;';

async function openRestaurant() {
    const owner = await server.signUp('Olga');
    const venue = await server.openVenue(owner);
    const url = `/venues/${venue.id}/menus`;
    const [menu] = (await owner.post(url, { name: 'Food' })).items;
    const addItem = async (details, section = menu.sections[0]) =>
        itemsOf(await owner.post(`/menu-sections/${section.id}/items`, details)).find(
            ({ name }) => name === details.name,
        );
    return { owner, venue, url, menu, addItem };
}

const itemsOf = (menus) => menus.items.flatMap(({ sections }) => sections.flatMap(({ items }) => items));
const namesOf = (rows) => rows.map(({ name }) => name);
const picture = () =>
    sharp({ create: { width: 40, height: 30, channels: 3, background: 'red' } })
        .jpeg()
        .toBuffer();

async function isServed(url) {
    await server.runJobs();
    return (await server.guest.request({ url })).statusCode === 200;
}

test('a visitor reads what the owner wrote, with unknown allergens distinct from none', async () => {
    const { url, addItem } = await openRestaurant();
    const prices = [
        { label: 'Slice', priceMinor: 400 },
        { label: 'Whole', priceMinor: 1200 },
    ];
    await addItem({ name: 'Tortilla', description: 'Soft', prices, diets: ['vegetarian'], allergens: ['eggs'] });
    await addItem({ name: 'Pimientos', allergens: [] });
    await addItem({ name: 'Catch of the day' });

    const menus = await server.guest.get(url);
    assert.equal(menus.items[0].currency, 'EUR');
    assert.deepEqual(
        itemsOf(menus).map(({ allergens }) => allergens),
        [['eggs'], [], null],
    );
    assert.deepEqual(
        itemsOf(menus).map((item) => item.prices),
        [prices, [], []],
    );
});

test('marking an item sold out dates the menu and moves it out of the preview', async () => {
    const { owner, venue, addItem } = await openRestaurant();
    const first = await addItem({ name: 'A' });
    for (const name of ['B', 'C', 'D']) await addItem({ name });
    server.clock.advance(60_000);

    const menus = await owner.put(`/menu-items/${first.id}/sold-out`, { soldOut: true });
    assert.equal(itemsOf(menus)[0].soldOut, true);
    assert.equal(menus.items[0].updatedAt, server.ctx().now.toISOString());
    const { menu: preview } = await server.guest.get(`/venues/${venue.id}`);
    assert.deepEqual([preview.itemCount, namesOf(preview.items)], [4, ['B', 'C', 'D']]);
});

test("menus, sections and items are reordered, and another venue's ids do nothing", async () => {
    const { owner, url, menu, addItem } = await openRestaurant();
    const other = await openRestaurant();
    const foreign = await other.addItem({ name: 'Theirs' });
    const [a, , c] = [await addItem({ name: 'A' }), await addItem({ name: 'B' }), await addItem({ name: 'C' })];

    const ordered = await owner.put(`/menu-sections/${menu.sections[0].id}/order`, { ids: [c.id, foreign.id, c.id] });
    assert.deepEqual(namesOf(itemsOf(ordered)), ['C', 'A', 'B']);

    const sweets = (await owner.post(`/menus/${menu.id}/sections`, { name: 'Sweets' })).items[0].sections[1];
    await owner.put(`/menu-items/${a.id}`, { name: 'A', sectionId: sweets.id });
    assert.deepEqual(namesOf(itemsOf(await owner.put(`/menus/${menu.id}/order`, { ids: [sweets.id] }))), [
        'A',
        'C',
        'B',
    ]);
    const stray = { name: 'A', sectionId: other.menu.sections[0].id };
    await assert.rejects(owner.put(`/menu-items/${a.id}`, stray), { code: 'invalid_input' });
    await assert.rejects(owner.delete(`/menu-items/${foreign.id}`), { status: 403 });

    const drinks = (await owner.post(url, { name: 'Drinks' })).items[1];
    assert.deepEqual(namesOf((await owner.put(`${url}/order`, { ids: [drinks.id] })).items), ['Drinks', 'Food']);
});

test("the venue's diets follow its items", async () => {
    const { owner, venue, addItem } = await openRestaurant();
    const diets = async () =>
        (await server.db.selectFrom('venues').select('menuDiets').where('id', '=', venue.id).executeTakeFirst())
            .menuDiets;
    const item = await addItem({ name: 'Hummus', diets: ['vegan'] });
    assert.deepEqual(await diets(), ['vegetarian', 'vegan']);
    await owner.delete(`/menu-items/${item.id}`);
    assert.deepEqual(await diets(), []);
});

test('bad items, repeated names and too many menus are refused', async () => {
    const { owner, url, addItem } = await openRestaurant();
    for (const details of [
        { name: ' ' },
        { allergens: ['cats'] },
        { prices: [{ priceMinor: -1 }] },
        { prices: [null] },
    ]) {
        await assert.rejects(addItem({ name: 'Soup', ...details }), { code: 'invalid_input' });
    }
    await assert.rejects(owner.post(url, { name: 'FOOD' }), {
        fields: { name: 'You already have a menu with this name.' },
    });
    const results = await Promise.allSettled(
        Array.from({ length: 14 }, (_, at) => owner.post(url, { name: `M${at}` })),
    );
    assert.deepEqual(results.map(({ reason }) => reason?.code).filter(Boolean), Array(3).fill('menu_full'));
});

test('an import saves nothing until it is confirmed, with the columns that the owner chose', async () => {
    const { owner, url } = await openRestaurant();
    const preview = await owner.upload(`${url}/import`, FILE, 'carta.csv');
    assert.deepEqual(
        preview.sections.map(({ name, items }) => [name, items[0].name, items[0].priceMinor]),
        [
            ['Entrantes', 'Gazpacho', 650],
            ['Carnes', 'Cochinillo', null],
        ],
    );
    assert.deepEqual(
        preview.problems.map(({ row }) => row),
        [3],
    );
    assert.deepEqual(itemsOf(await owner.get(url)), []);

    const saved = await owner.upload(
        `${url}/import/confirm?name=Terrace&roles=0.2:ignore,0.3:price`,
        FILE,
        'carta.csv',
    );
    assert.deepEqual(namesOf(saved.items[1].sections), ['Entrantes', 'Carnes']);
    assert.deepEqual(
        itemsOf(saved).map(({ prices, diets, allergens }) => [prices[0].priceMinor, diets, allergens]),
        [
            [700, ['vegan'], null],
            [3000, [], null],
        ],
    );
});

test('an import can replace a menu, and a dish that stays keeps its photo', async () => {
    const { owner, url, menu, addItem } = await openRestaurant();
    const upload = async () => owner.upload('/media', await picture(), 'dish.jpg');
    const kept = await addItem({ name: 'gazpacho', photoId: (await upload()).id });
    const dropped = await addItem({ name: 'Flan', photoId: (await upload()).id });

    const saved = await owner.upload(`${url}/import/confirm?name=Food&menuId=${menu.id}`, FILE, 'carta.csv');
    assert.deepEqual(
        itemsOf(saved).map(({ photo }) => photo),
        [kept.photo, null],
    );
    assert.deepEqual([await isServed(kept.photo.url), await isServed(dropped.photo.url)], [true, false]);

    const other = await openRestaurant();
    const stray = `${other.url}/import/confirm?name=Mine&menuId=${menu.id}`;
    await assert.rejects(other.owner.upload(stray, FILE, 'carta.csv'), { status: 404 });
});

test('a workbook of 5,000 rows is saved whole, and a zip bomb is refused', async () => {
    const { owner, url } = await openRestaurant();
    const rows = Array.from({ length: 5000 }, (_, index) => [`Dish ${index}`, 9.5]);
    const saved = await owner.upload(
        `${url}/import/confirm?name=All`,
        workbook({ Menu: [['Name', 'Price'], ...rows] }),
        'a.xlsx',
    );
    assert.deepEqual(
        namesOf(itemsOf(saved)),
        rows.map(([name]) => name),
    );

    const bomb = workbook({ Menu: ' '.repeat(6 * 1024 * 1024) });
    await assert.rejects(owner.upload(`${url}/import`, bomb, 'a.xlsx'), { status: 413, code: 'too_large' });
});

test('an import needs a file within the limit', async () => {
    const { owner, url } = await openRestaurant();
    const large = Buffer.alloc(6 * 1024 * 1024, 'a');
    await assert.rejects(owner.upload(`${url}/import`, large, 'big.csv'), { status: 413, message: /5 MB/ });
    await assert.rejects(owner.post(`${url}/import`, {}), { code: 'invalid_input' });
    await assert.rejects(owner.upload(`${url}/import`, await picture(), 'menu.csv'), { code: 'unreadable_file' });
});

test('menuUrl is an https link or an upload, and a replaced upload is deleted', async () => {
    const { owner, venue } = await openRestaurant();
    const set = (body) => owner.put(`/venues/${venue.id}/menu-url`, body);
    for (const url of ['http://example.com/menu', 'javascript:alert(1)', 'https://', 'https://user@example.com']) {
        await assert.rejects(set({ url }), { code: 'invalid_input' });
    }
    const file = await owner.upload('/media', await picture(), 'menu.jpg');
    assert.equal((await set({ mediaId: file.id })).menuUrl, file.url);
    assert.equal((await set({ url: 'https://example.com/carta.pdf' })).menuUrl, 'https://example.com/carta.pdf');
    assert.equal(await isServed(file.url), false);
    assert.equal((await set({})).menuUrl, null);
});
