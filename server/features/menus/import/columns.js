import { cellAt, filledCells } from './cells.js';
import { classifyHeader, findHeader } from './header.js';
import { looksLikePrice } from './prices.js';
import { ENGLISH } from './words/headers.js';
import { mentions } from './words/vocabulary.js';

const SAMPLE_ROWS = 200;
const EXAMPLES = 3;

const isWordy = (cell) => /\p{L}/u.test(cell.text) && !looksLikePrice(cell);

/** What a column's header says, beside what its cells look like. */
function describeColumn(index, headerRow, sample) {
    const header = headerRow ? cellAt(headerRow, index).text : '';
    const cells = sample.map((row) => cellAt(row, index)).filter(({ text }) => text !== '');
    const texts = cells.map(({ text }) => text);
    const share = (test) => cells.filter(test).length / (cells.length || 1);
    return {
        index,
        header,
        says: classifyHeader(header),
        examples: [...new Set(texts)].slice(0, EXAMPLES),
        filled: cells.length / (sample.length || 1),
        distinct: new Set(texts).size / (cells.length || 1),
        length: texts.join('').length / (cells.length || 1),
        wordy: share(isWordy),
        latin: share(({ text }) => /[a-z]/i.test(text)),
        priced: share(looksLikePrice),
        notWhole: share(({ text }) => /\D/.test(text)),
        counts: texts.length > 2 && texts.every((text, at) => at === 0 || text - texts[at - 1] === 1),
        role: 'ignore',
    };
}

const best = (columns, rank) => columns.toSorted((a, b) => rank(b) - rank(a))[0];
const unused = (columns) => columns.filter(({ role }) => role === 'ignore');
const saying = (columns, role) => unused(columns).filter(({ says }) => says?.role === role);
const unnamed = (columns) => unused(columns).filter(({ says }) => !says);

function give(column, role) {
    if (column) column.role = role;
}

// Of several languages, the column that the app's readers can most likely read.
function rankText({ says, latin, filled }) {
    const plainness = says.words.length === 1 ? 0.4 : Number(mentions(says.words, ENGLISH)) * 0.3;
    return says.strength + plainness + Math.round(latin) * 0.5 - (filled < 0.3 ? 3 : 0);
}

function assignPrices(columns) {
    const stated = saying(columns, 'price').filter(({ says, wordy }) => wordy < 0.7 || says.words.length < 2);
    const holdingPrices = stated.filter(({ priced }) => priced > 0);
    const candidates = holdingPrices.length > 0 ? holdingPrices : stated;
    const strongest = Math.max(...candidates.map(({ says }) => says.strength));
    for (const column of candidates) if (column.says.strength === strongest) give(column, 'price');
    if (candidates.length > 0) return;

    const sizes = unnamed(columns).filter(({ header, priced }) => /^\d+$/.test(header) && priced > 0.5);
    if (sizes.length > 1) return sizes.forEach((column) => give(column, 'price'));

    // Whole numbers before the names are item numbers. After them, beside real amounts, they may be anything.
    const firstWordy = columns.findIndex(({ wordy }) => wordy > 0.5);
    const numeric = unnamed(columns).filter(
        ({ priced, notWhole, index }) => priced > 0.5 && (notWhole > 0 || index > firstWordy),
    );
    give(
        best(numeric, ({ notWhole, counts, filled }) => Math.sign(notWhole) + filled - Number(counts)),
        'price',
    );
}

function assignName(columns) {
    const wordy = unused(columns).filter((column) => column.wordy > 0.5);
    const named = best(saying(wordy, 'name'), rankText);
    if (named && (named.distinct > 0.5 || named.says.strength === 3)) return give(named, 'name');

    // Tills often call the name "Description", and a sheet of desserts may head it "Desserts".
    const others = [...unnamed(wordy), ...['description', 'section', 'price'].flatMap((role) => saying(wordy, role))];
    const rank = ({ distinct, filled, length, index, says }) =>
        Math.min(distinct * filled, 0.8) - (length > 45 ? 0.4 : 0) - (says ? 0.15 : 0) - index / 20;
    return give(named ?? best(others, rank) ?? saying(columns, 'name')[0], 'name');
}

function assignUnnamed(columns) {
    const name = columns.find(({ role }) => role === 'name');
    const wordy = () => unnamed(columns).filter((column) => column.wordy > 0.5);
    const isGrouping = ({ distinct, filled, length, index }) =>
        length > 3 && length < 30 && (index < name?.index ? distinct * filled < 0.8 : distinct <= 0.5);
    give(wordy().find(isGrouping), 'section');
    give(
        wordy().find(({ index }) => index > name?.index),
        'description',
    );
}

function assignRoles(columns) {
    assignPrices(columns);
    assignName(columns);
    for (const role of ['section', 'description', 'size', 'currency', 'soldOut']) {
        give(best(saying(columns, role), rankText), role);
    }
    for (const role of ['diets', 'allergens']) saying(columns, role).forEach((column) => give(column, role));

    if (columns.every(({ says }) => !says)) assignUnnamed(columns);
    // A name in a second language serves as the description.
    if (!columns.some(({ role }) => role === 'description')) {
        const isTranslation = ({ says, wordy, distinct }) => says.strength === 3 && wordy > 0.5 && distinct > 0.5;
        give(saying(columns, 'name').find(isTranslation), 'description');
    }
}

/** A header in words that we do not know: the one row of several cells that stands above the first price. */
function findUnfamiliarHeader(rows) {
    const firstPriced = rows.findIndex((row) => filledCells(row).length > 1 && row.cells.some(looksLikePrice));
    if (firstPriced < 0) return -1;
    const priceAt = rows[firstPriced].cells.findLastIndex(looksLikePrice);
    return rows.slice(0, firstPriced).findLastIndex((row) => isWordy(cellAt(row, priceAt)));
}

/** Splits a sheet's rows into `{above, header, body}` and gives each of its `columns` a role. */
export function layOut(rows) {
    const headerAt = findHeader(rows)?.index ?? findUnfamiliarHeader(rows);
    const header = rows[headerAt] ?? null;
    const body = rows.slice(headerAt + 1);

    const several = body.filter((row) => filledCells(row).length > 1);
    const sample = (several.length > 0 ? several : body).slice(0, SAMPLE_ROWS);
    const width = Math.max(0, header?.cells.length ?? 0, ...sample.map(({ cells }) => cells.length));
    const columns = Array.from({ length: width }, (_, index) => describeColumn(index, header, sample)).filter(
        (column) => column.header !== '' || column.filled > 0,
    );
    assignRoles(columns);
    return { above: rows.slice(0, Math.max(0, headerAt)), header, body, columns };
}
