import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { Refusal } from '../../../errors.js';
import { itemsOf, read, summaryOf, workbook } from './testing/files.js';

const CLEAN = 'Plato;Descripción;Precio\r\nCroquetas de jamón;Con bechamel del día;9,50 €\r\nPiña;Al horno;4 €\r\n';

test("Excel's byte-order mark, separator line and encodings change nothing", async () => {
    const clean = await read(CLEAN);
    assert.deepEqual(summaryOf(clean), ['null: Croquetas de jamón 950, Piña 400']);
    const utf16 = iconv.encode(CLEAN.replaceAll(';', '\t'), 'utf-16le', { addBOM: true });
    for (const file of [`\ufeff${CLEAN}`, `sep=;\r\n${CLEAN}`, iconv.encode(CLEAN, 'windows-1252'), utf16]) {
        assert.deepEqual(await read(file), clean);
    }
});

test('a menu reads the same however it is saved', async () => {
    const words = fc.constantFrom(
        'Crème',
        'brûlée',
        'Żurek',
        'with',
        'rice,',
        'half;',
        '"house"',
        'No. 5',
        'pizza',
        '&',
    );
    const dish = fc.record({
        section: fc.constantFrom('Raw bar', 'Del horno'),
        name: fc.array(words, { maxLength: 3 }).map((parts) => ['Gratin', ...parts].join(' ')),
        minor: fc.integer({ min: 1, max: 300_000 }),
    });
    const saving = fc.record({
        delimiter: fc.constantFrom(',', ';', '\t', '|', 'xlsx'),
        newline: fc.constantFrom('\n', '\r\n', '\r'),
        locale: fc.constantFrom('en-IE', 'de-DE', 'fr-FR', 'nl-NL'),
        style: fc.constantFrom('currency', 'decimal'),
        order: fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
        title: fc.constantFrom(
            [],
            [['Price list, winter 2027']],
            [['Casa Almez', 'Menu'], ['Updated:', '2027-01-04'], []],
        ),
        shout: fc.boolean(),
        gaps: fc.boolean(),
    });
    const property = fc.asyncProperty(fc.array(dish, { minLength: 1, maxLength: 12 }), saving, async (dishes, how) => {
        const format = new Intl.NumberFormat(how.locale, {
            style: how.style,
            currency: 'EUR',
            minimumFractionDigits: 2,
        });
        const header = ['Category', 'Dish', 'Price'].map((text) => (how.shout ? text.toUpperCase() : text));
        const table = [
            header,
            ...dishes.map(({ section, name, minor }) => [section, name, format.format(minor / 100)]),
        ];
        const ordered = table.map((row) => how.order.map((at) => row[at]));
        const rows = [...how.title, ...ordered.flatMap((row) => (how.gaps ? [row, ['', '', '']] : [row]))];
        const { delimiter, newline } = how;
        const menu = await read(
            delimiter === 'xlsx' ? workbook({ Menu: rows }) : `\ufeff${Papa.unparse(rows, { delimiter, newline })}`,
        );

        const found = menu.sections.flatMap(({ name, items }) =>
            items.map((item) => [name, item.name, item.priceMinor]),
        );
        assert.deepEqual(found.sort(), dishes.map(({ section, name, minor }) => [section, name, minor]).sort());
        assert.deepEqual(menu.problems, []);
    });
    await fc.assert(property, { seed: 3, numRuns: 300 });
});

test('any bytes give a menu or a refusal', async () => {
    const pieces = [
        'Name',
        'Price',
        'Small',
        'Section',
        'Size',
        'Soup',
        '6,5',
        '9',
        '€',
        ';',
        ',',
        '\n',
        '\n',
        '"',
        '\0',
        ' ',
    ];
    const text = fc.array(fc.constantFrom(...pieces), { maxLength: 40, size: 'max' }).map((parts) => parts.join(''));
    const sound = workbook({
        Menu: [
            ['Name', 'Price'],
            ['Soup', 6],
        ],
    });
    const damaged = fc.tuple(fc.nat(sound.length - 1), fc.nat(255)).map(([at, byte]) => sound.with(at, byte));
    const property = fc.asyncProperty(fc.oneof(text, text, fc.uint8Array(), damaged), async (file) => {
        const menu = await read(file).catch((error) => assert.ok(error instanceof Refusal, error.stack));
        for (const { name } of menu ? itemsOf(menu) : []) assert.match(name, /^[^\0]{1,120}$/);
    });
    await fc.assert(property, { seed: 4, numRuns: 1500 });
});

test('5,000 rows are read and one more is refused', async () => {
    const file = (rows) => `Name,Price\n${'Soup,6\n'.repeat(rows)}`;
    assert.equal(itemsOf(await read(file(5000))).length, 5000);
    await assert.rejects(read(file(5001)), { code: 'too_many_rows', message: /5,000/ });
    await assert.rejects(read(file(100_000)), { code: 'too_many_rows' });
});

test('oversized files and zip bombs are refused', async () => {
    await assert.rejects(read(Buffer.alloc(5 * 1024 * 1024 + 1, 'a')), { code: 'too_large', message: /5 MB/ });
    const bomb = workbook({ Menu: ' '.repeat(6 * 1024 * 1024) });
    await assert.rejects(read(bomb), { code: 'too_large' });

    const understated = Buffer.from(bomb);
    understated.writeUInt32LE(100, understated.lastIndexOf('PK\x03\x04') + 22);
    await assert.rejects(read(understated), { code: 'too_large' });

    const cellAt = (address, row) => workbook({ Menu: `<row r="${row}"><c r="${address}${row}"><v>1</v></c></row>` });
    await assert.rejects(read(cellAt('A', 999_999_999)), { code: 'too_many_rows' });
    await assert.rejects(read(cellAt('XFD', 4000)), { message: /far to the right/ });
});

test('a file that is no menu is refused with the cause', async () => {
    const cases = [
        ['', /empty/],
        ['%PDF-1.7', /PDF/],
        [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old or password-protected/],
        ['PK\x03\x04 cut short', /damaged/],
        ['Name,Price\n', /No dishes/],
        ['Dear diary\nIt rained', /No dishes/],
        ['Gazpacho 6,50\nTortilla 4,00', /column of their own/],
        ['Name,Price\n"Soup,6\nCake,4\nTea,2', /Row 2 opens a quotation mark/],
    ];
    for (const [file, message] of cases) await assert.rejects(read(file), { code: 'unreadable_file', message });
});

test('a file with far more cells or prices than a menu has is refused by their count', async () => {
    const wide = (header, rows) => `Name${`;${header}`.repeat(59)}${`\nSoup${';4.50'.repeat(59)}`.repeat(rows)}`;
    await assert.rejects(read(wide('Allergens', 4000)), /too much to read/);
    await assert.rejects(read(wide('Price', 1000)), /too much to read/);
});
