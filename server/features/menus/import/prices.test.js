import assert from 'node:assert/strict';
import { test } from 'node:test';
import { itemsOf, read, summaryOf } from './testing/files.js';

async function priceOf(text, currency = 'EUR') {
    const menu = await read(`Name\tPrice\nBread\t2\nSoup\t${text}\nCake\t3`, { currency });
    const prices = itemsOf(menu)[1].prices.map(({ label, priceMinor }) => [label, priceMinor].join(' ').trim());
    return { prices, problemRows: menu.problems.map(({ row }) => row) };
}

test('6,5 is 650, and 1,250 is a named problem when nothing settles it', async () => {
    const menu = await read('Plato;Precio\nGazpacho;6,5\nCochinillo;1,250');
    assert.deepEqual(summaryOf(menu), ['null: Gazpacho 650, Cochinillo -']);
    assert.equal(menu.problems.length, 1);
    assert.equal(menu.problems[0].row, 3);
    assert.match(menu.problems[0].message, /"1,250" could be 1250 or 1.25/);
});

test('the rest of the file can show that a mark separates thousands', async () => {
    assert.deepEqual(summaryOf(await read('Name;Price\nA;6,5\nB;1.250')), ['null: A 650, B 125000']);
    assert.deepEqual(summaryOf(await read('Name;Price\nA;6.50\nB;1,250')), ['null: A 650, B 125000']);
    assert.deepEqual(summaryOf(await read('Name;Price\nA;6.50\nB;1,250\nC;3,20')), ['null: A 650, B -, C 320']);
});

test('prices are read as people write them', async () => {
    const cases = [
        ['12,50 €', 'EUR', '1250'],
        ['€12.50', 'EUR', '1250'],
        ['12€50', 'EUR', '1250'],
        ['12.5 euros', 'EUR', '1250'],
        ['EUR 1.250,00', 'EUR', '125000'],
        ['1\u202f250,00\u00a0€', 'EUR', '125000'],
        ['€ 9,-', 'EUR', '900'],
        ['14*', 'EUR', '1400'],
        ['R$ 18,00', 'BRL', '1800'],
        ['14 zł', 'PLN', '1400'],
        ['9.-', 'CHF', '900'],
        ['Fr. 9.50', 'CHF', '950'],
        ['Rs.50', 'INR', '5000'],
        ['$.50', 'USD', '50'],
        ['89:-', 'SEK', '8900'],
        ['95 kr.', 'DKK', '9500'],
        ['S/ 18.00', 'PEN', '1800'],
        ['¥1,200', 'JPY', '1200'],
        ['980円', 'JPY', '980'],
        ['$12.500', 'CLP', '12500'],
        ['2 490 Ft', 'HUF', '249000'],
        ['1.250', 'KWD', '1250'],
        ['Free', 'EUR', '0'],
        ['35.00 per person', 'EUR', 'per person 3500'],
        ['desde 12 €', 'EUR', 'desde 1200'],
        ['48 €/kg', 'EUR', 'per kg 4800'],
        ['4,50 / 100 g', 'EUR', 'per 100 g 450'],
        ['5 (2 pcs)', 'EUR', '2 pcs 500'],
        ['+1.50', 'EUR', 'extra 150'],
        ['4,50 / 18', 'EUR', '450', '1800'],
        ['Glass: €4, Bottle: €18', 'EUR', 'Glass 400', 'Bottle 1800'],
        ['0,3 l 3,50 | 0,5 l 4,90', 'EUR', '0,3 l 350', '0,5 l 490'],
        ['1/2 ración 6 / ración 11', 'EUR', '1/2 ración 600', 'ración 1100'],
        ['Market price', 'EUR'],
        ['S/M', 'EUR'],
        ['-', 'EUR'],
    ];
    for (const [text, currency, ...prices] of cases) {
        assert.deepEqual(await priceOf(text, currency), { prices, problemRows: [] }, text);
    }
});

test('a doubtful price is never guessed', async () => {
    const texts = ['12-15', '-4', '(4.50)', '12k', '12 mil', '1O.50', '12 50', '2 for 10', '15%', '1.2.3', '12.3456'];
    for (const text of [
        ...texts,
        '$12',
        '1e3',
        '06-May',
        '06/05/2026',
        '1/2',
        '.10.00',
        '#REF!',
        'ten',
        '99999999999',
    ]) {
        assert.deepEqual(await priceOf(text), { prices: [], problemRows: [3] }, text);
    }
    assert.deepEqual(await priceOf('9.50', 'JPY'), { prices: [], problemRows: [3] });
});

test('a decimal comma that split a comma-separated row is a problem', async () => {
    for (const file of ['Name,Price\nPan,2\nGazpacho,6,50', 'Name,Price,Description\nPan,2,Del día\nGazpacho,6,50']) {
        const menu = await read(file);
        assert.deepEqual(summaryOf(menu), ['null: Pan 200, Gazpacho -']);
        assert.match(menu.problems[0].message, /"6" or "6,50"/);
    }
});

test('a file priced in another currency keeps it, and says so', async () => {
    for (const file of ['Name,Price\nRamen,¥980\nGyoza,"¥1,200"', 'Name,Price (JPY)\nRamen,980\nGyoza,1200']) {
        const menu = await read(file);
        assert.deepEqual([menu.currency, ...summaryOf(menu)], ['JPY', 'null: Ramen 980, Gyoza 1200']);
        assert.match(menu.notes[0], /in JPY/);
    }
    assert.equal((await read('Name,Price\nTaco,$25', { currency: 'MXN' })).currency, 'MXN');
});

test('whole numbers that may be cents are a question, which the choice of column answers', async () => {
    const file = 'name,price\nSoup,950\nWater,0\nHake,1200\nSteak,1450';
    const asked = await read(file);
    assert.deepEqual(summaryOf(asked), ['null: Soup -, Water 0, Hake -, Steak -']);
    assert.deepEqual(asked.problems[0], {
        row: 2,
        sheet: undefined,
        message: 'The price "950" could be 9.50 or 950 EUR.',
    });
    assert.match(asked.notes[0], /in cents\?/);

    const answered = async (role) => summaryOf(await read(file, { roles: { 0.1: role } }));
    assert.deepEqual(await answered('cents'), ['null: Soup 950, Water 0, Hake 1200, Steak 1450']);
    assert.deepEqual(await answered('whole'), ['null: Soup 95000, Water 0, Hake 120000, Steak 145000']);
});

test('high prices are no question where the currency or the file settles them', async () => {
    for (const [currency, header, prices, first] of [
        ['JPY', 'price', '950 1200 1450', 950],
        ['HUF', 'price', '950 1200 1450', 95000],
        ['INR', 'price', '950 1200 1450', 95000],
        ['EUR', 'price', '950 1200 38', 95000],
        ['EUR', 'price', '950 1200.00 1450', 95000],
        ['EUR', 'price', '€950 €1200 €1450', 95000],
        ['EUR', 'price_cents', '950 1200 1450', 950],
    ]) {
        const rows = prices.split(' ').map((price, index) => `Bottle ${'ABC'[index]},${price}`);
        const menu = await read([`name,${header}`, ...rows].join('\n'), { currency });
        assert.deepEqual([itemsOf(menu)[0].priceMinor, menu.problems], [first, []], `${currency} ${prices}`);
    }
});
