import { COLUMN_ROLE_LABELS, MENU_LIMITS } from '@city-plans/rules/menus/constants.js';
import { cellAt, filledCells } from './cells.js';
import { layOut } from './columns.js';
import { prevailingCurrency } from './currencies.js';
import { clip, readEntry, scanEntry } from './items.js';
import { mayBeMinorUnits } from './minorUnits.js';
import { endsInPrice, outline } from './outline.js';
import { agreedDecimalMark } from './prices.js';
import { tooManyRows, tooMuch, unreadable } from './refusals.js';
import { gatherSections } from './sections.js';
import { readSheets } from './sheets.js';

const MOST_NOTES = 10;
// Prices are the slowest cells to read. This allows every row all its prices, of five characters each.
const MOST_PRICE_CHARACTERS = MENU_LIMITS.items * MENU_LIMITS.prices * 5;
const UNITS = ['cents', 'whole'];
const WHICH_UNIT = `Are these prices in cents? Set their column to "${COLUMN_ROLE_LABELS.cents}" or "${COLUMN_ROLE_LABELS.whole}".`;

const has = ({ columns }, role) => columns.some((column) => column.role === role);

/** Sheets with the same header share their columns' keys, so that the owner reassigns a column once for them all. */
function layOutSheets(sheets, roles) {
    const shapes = [];
    return sheets.map((sheet) => {
        const table = { ...sheet, ...layOut(sheet.rows) };
        const shape = JSON.stringify(table.columns.map(({ index, header, role }) => [index, header, role]));
        if (!shapes.includes(shape)) shapes.push(shape);
        const columns = table.columns.map((column) => {
            const key = `${shapes.indexOf(shape)}.${column.index}`;
            const role = roles[key] ?? column.role;
            return UNITS.includes(role) ? { ...column, key, role: 'price', unit: role } : { ...column, key, role };
        });
        return { ...table, columns, isMenu: table.body.length > 0 && (table.header !== null || has(table, 'price')) };
    });
}

function chooseTables(tables) {
    const menus = tables.filter(({ isMenu }) => isMenu);
    const isTypedList = ({ header, body, separator }) =>
        !header &&
        body.filter((row) => endsInPrice(row.cells.map(({ text }) => text).join(separator))).length > body.length / 2;
    if (tables.length === 1 && isTypedList(tables[0]) && tables[0].body.every((row) => row.cells.length <= 2)) {
        throw unreadable('Names and prices share a column. Put the prices in a column of their own and try again.');
    }
    if (menus.length === 0) {
        throw unreadable('No dishes were found. The file needs a row for each, under headers such as Name and Price.');
    }
    const priced = menus.filter((table) => has(table, 'price'));
    return priced.length > 0 ? priced : menus;
}

function requireReadableSize(tables) {
    const total = (count) => tables.reduce((sum, table) => sum + count(table), 0);
    if (total(({ body }) => body.length) > MENU_LIMITS.items) throw tooManyRows();
    const priceText = ({ body, columns }) =>
        columns
            .filter(({ role }) => role === 'price')
            .flatMap(({ index }) => body.map((row) => cellAt(row, index).text))
            .join('');
    if (total((table) => priceText(table).length) > MOST_PRICE_CHARACTERS) throw tooMuch();
}

function listColumns(tables) {
    const columns = tables.toReversed().flatMap((table) =>
        table.columns.map(({ key, header, role, unit, examples }) => [
            key,
            {
                key,
                header: clip(header, 60),
                role: unit ?? role,
                examples: examples.map((text) => clip(text, 60)),
                sheet: table.label,
            },
        ]),
    );
    return [...new Map(columns).values()].sort((a, b) => a.key.localeCompare(b.key, 'en', { numeric: true }));
}

function writeNotes({ tables, skipped, readings, currency, venueCurrency, inDoubt }) {
    const unclear = readings.filter(({ unclearAllergens }) => unclearAllergens);
    const asides = tables.flatMap((table) => table.asides);
    return [
        !tables.some((table) => has(table, 'name')) && 'Choose the column that holds the names.',
        !tables.some((table) => has(table, 'price')) && 'No column of prices was found.',
        inDoubt.length > 0 && WHICH_UNIT,
        currency !== venueCurrency && `The prices are in ${currency}, not in your city's ${venueCurrency}.`,
        unclear.length > 0 &&
            `The allergens of ${unclear.length} of the items are incomplete or in code ("${clip(unclear[0].unclearAllergens, 30)}"). They show as not known until you set them.`,
        ...skipped.map(({ name }) => `The sheet "${name}" has no prices, so it was left out.`),
        ...asides.map(
            (row) => `Row ${row.number} ("${clip(filledCells(row)[0].text, 40)}") is no dish, so it was left out.`,
        ),
    ]
        .filter(Boolean)
        .slice(0, MOST_NOTES);
}

/**
 * Reads a CSV, TSV or XLSX menu into `{currency, columns, sections, problems, notes}`, or refuses it whole.
 * `roles` maps a column's key to the role that the owner gave it. A row with a doubtful price is kept without one.
 */
export async function readMenuFile(bytes, { currency: venueCurrency, roles = {} }) {
    const sheets = (await readSheets(bytes)).filter(({ rows }) => rows.length > 0);
    const laidOut = layOutSheets(sheets, roles);
    const chosen = chooseTables(laidOut);
    requireReadableSize(chosen);

    const tables = chosen.map((table) => ({
        ...table,
        ...outline(table),
        label: chosen.length > 1 ? table.name : undefined,
    }));
    const entries = tables
        .filter((table) => has(table, 'name'))
        .flatMap((table) => table.entries.map((entry) => ({ ...entry, table, scans: scanEntry(entry, table) })));

    const scans = entries.flatMap((entry) => entry.scans).filter(({ amounts }) => amounts?.length > 0);
    const currency = prevailingCurrency(
        scans.map(({ marks }) => marks[0]),
        venueCurrency,
    );
    const money = { currency, decimalMark: agreedDecimalMark(scans) };
    const scansOf = (table) => entries.filter((entry) => entry.table === table).flatMap((entry) => entry.scans);
    const inDoubt = tables.filter((table) => mayBeMinorUnits(scansOf(table), currency));
    const readings = entries.map(({ table, ...entry }) => ({
        ...readEntry(entry, table, { ...money, unitInDoubt: inDoubt.includes(table) }),
        row: entry.row,
        sheet: table.label,
        section: entry.section || table.label || '',
    }));

    const skipped = laidOut.filter((table) => !chosen.includes(table));
    return {
        currency,
        columns: listColumns(tables),
        ...gatherSections(readings),
        notes: writeNotes({ tables, skipped, readings, currency, venueCurrency, inDoubt }),
    };
}
