import assert from 'node:assert/strict';
import { test } from 'node:test';
import { itemsOf, read, summaryOf, workbook } from './testing/files.js';

const reads = async (file, ...summary) => assert.deepEqual(summaryOf(await read(file)), summary, String(file));
const labelsOf = (menu) => itemsOf(menu).map(({ prices }) => prices.map(({ label }) => label));

test('headers are known in many languages and as tills export them', async () => {
    const headers = [
        'Categoría;Plato;Descripción;PVP',
        'Catégorie;Désignation;Ingrédients;Prix TTC',
        'Warengruppe;Artikelname;Zutaten;Verkaufspreis',
        'Portata;Piatto;Descrizione;Prezzo (€)',
        'Categorie;Gerecht;Omschrijving;Prijs',
        'Kategoria;Nazwa dania;Skład;Cena brutto',
        'Κατηγορία;Πιάτο;Περιγραφή;Τιμή',
        'Раздел;Блюдо;Состав;Цена',
        'category_name;item_name;item_description;unit_price',
        'Menu Section;Menu Item;Details;€',
        'Type;Food;Notes;Cost',
    ];
    for (const header of headers) {
        const menu = await read(`${header}\nSoups;Gazpacho;Cold;6,5\nSoups;Caldo;Hot;5`);
        assert.deepEqual(summaryOf(menu), ['Soups: Gazpacho 650, Caldo 500'], header);
        assert.equal(itemsOf(menu)[0].description, 'Cold', header);
    }
});

test('codes, costs and old prices are left out', async () => {
    await reads('Item,Name,Cost price,Price,Stock\n1,Soup,2.10,6,40\n2,Cake,1.05,4,12', 'null: Soup 600, Cake 400');
    await reads('Code;Description;Preis alt;Preis neu\nA1;Soup;5;6\nA2;Cake;3;4', 'null: Soup 600, Cake 400');
});

test('a column that counts in cents is not read as euros', () => reads('name,price_cents\nSoup,650', 'null: Soup 650'));

test('a file with no header, or an unfamiliar one, is read from its cells', async () => {
    await reads('Gazpacho;6,5\nPizza;9', 'null: Gazpacho 650, Pizza 900');
    await reads('Pizza,9\nWine,4', 'null: Pizza 900, Wine 400');
    await reads('1,Soup,Hot,6\n2,Cake,Sweet,4\n3,Tea,Green,2', 'null: Soup 600, Cake 400, Tea 200');
    await reads('Platera;Salneurria\nMarmitako;12\nPintxo;3', 'null: Marmitako 1200, Pintxo 300');
    await reads('Starters;\nSoup;6\nMains;\nHake;15', 'Starters: Soup 600', 'Mains: Hake 1500');
});

test('section rows, merged section cells and repeated headers all give sections', async () => {
    const files = [
        'Name,Price\nTo begin,\nSoup,6\nSalad,7\nFrom the sea,\nHake,15',
        'Name,Price\n--- To begin ---\nSoup,6\nSalad,7\n\n--- From the sea ---\nHake,15',
        'Section,Name,Price\nTo begin,Soup,6\n,Salad,7\nFrom the sea,Hake,15',
        'Section,Name,Price\nTo begin,,\n,Soup,6\n,Salad,7\nFrom the sea,,\n,Hake,15',
        'Casa Almez\nTo begin\nName,Price\nSoup,6\nSalad,7\nFrom the sea\nName,Price\nHake,15',
        'To begin,Price\nSoup,6\nSalad,7\nFrom the sea,Price\nHake,15',
        'No.,Name,Price\nTo begin,,\n1,Soup,6\n2,Salad,7\nFrom the sea,,\n3,Hake,15\n,Total,28\nPrices include VAT,,',
    ];
    for (const file of files) await reads(file, 'To begin: Soup 600, Salad 700', 'From the sea: Hake 1500');
});

test('a dish with no price is not taken for a section', async () => {
    await reads('Name,Price\nSoup,6\nCatch of the day,\nCake,4', 'null: Soup 600, Catch of the day -, Cake 400');
    await reads('Name,Price\nMAINS,\nHake,15\nOysters,\nStew,12', 'MAINS: Hake 1500, Oysters -, Stew 1200');
    await reads('Name,Price\nCOLD,\nHam,9\nHOT (for two),\nStew,12', 'COLD: Ham 900', 'HOT (for two): Stew 1200');
    await reads('Name,Price\nMains,\nOysters,\nStew,12', 'Mains: Oysters -, Stew 1200');
});

test('size columns and size rows become several prices', async () => {
    const files = [
        'Pizza;Small;Large\nMargherita;7;11\nMarinara;;9',
        'Name;Price (Small);Price Large €\nMargherita;7;11\nMarinara;-;9',
        'Name;Price;\n;Small;Large\nMargherita;7;11\nMarinara;;9',
        'Name;Size;Price\nMargherita;Small;7\nMargherita;Large;11\nMarinara;Large;9',
    ];
    for (const file of files) {
        await reads(file, 'null: Margherita 700/1100, Marinara 900');
        assert.deepEqual(labelsOf(await read(file)), [['Small', 'Large'], ['Large']], file);
    }
    await reads('Nr;Pizza;Ø 26 cm;Ø 32 cm\n1;Salami;8,-;10,50', 'null: Salami 800/1050');
    await reads('Tapa;Media ración;Ración\nBravas;4;7', 'null: Bravas 400/700');
    assert.deepEqual(labelsOf(await read('Bier;0,3 l;0,5 l\nPils;3,5;4,9')), [['0,3 l', '0,5 l']]);
    assert.deepEqual(labelsOf(await read('Name;Price\nSoup;6\nWines;Glass;Bottle\nRioja;4;18')), [
        [null],
        ['Glass', 'Bottle'],
    ]);
});

test('allergens are known only where the file lists them in full', async () => {
    const cells = [
        'Gluten, leche y huevos',
        'none',
        '',
        '1, 7',
        'milk, unicorn',
        'gluten free',
        '-',
        'May contain nuts',
    ];
    const menu = await read(`Name;Price;Allergens\n${cells.map((cell) => `Dish;5;${cell}`).join('\n')}`);
    const expected = [['gluten', 'eggs', 'milk'], [], null, null, null, null, null, ['nuts']];
    assert.deepEqual(
        itemsOf(menu).map(({ allergens }) => allergens),
        expected,
    );
    assert.match(menu.notes[0], /allergens of 3/);
    assert.equal(itemsOf(await read('Name;Price;Gluten;Milk\nBread;2;x;'))[0].allergens, null);
});

test('diets and availability come from lists or tick columns', async () => {
    const menu = await read('Name;Price;Diet;Vegan;Available\nA;1;V, GF;no;yes\nB;2;;x;no\nC;3;non veg;;');
    const found = itemsOf(menu).map(({ diets, soldOut }) => [diets, soldOut]);
    assert.deepEqual(found, [
        [['vegetarian', 'gluten_free'], false],
        [['vegan'], true],
        [[], false],
    ]);
});

test("a workbook's sheets become sections, and a cover sheet is left out", async () => {
    const menu = await read(
        workbook({
            Cover: [['Casa Almez'], ['Winter']],
            Food: [['Our food'], [], ['Name', 'Price'], ['Soup', 4.35], ['Cake', 1.255]],
            Drinks: [
                ['Name', 'Price'],
                ['Tea', 0.1 + 0.2],
            ],
        }),
    );
    assert.deepEqual(summaryOf(menu), ['Food: Soup 435, Cake -', 'Drinks: Tea 30']);
    assert.deepEqual(
        menu.problems.map(({ sheet, row }) => [sheet, row]),
        [['Food', 5]],
    );
    assert.deepEqual(
        menu.columns.map(({ role }) => role),
        ['name', 'price'],
    );
    assert.match(menu.notes[0], /"Cover"/);
});

test('the owner can give a column another role', async () => {
    const menu = await read('Name,Price,Terrace\nSoup,6,7', { roles: { 0.1: 'ignore', 0.2: 'price' } });
    assert.deepEqual(summaryOf(menu), ['null: Soup 700']);
});
