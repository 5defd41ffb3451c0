import { MENU_LIMITS } from '@city-plans/rules/menus/constants.js';
import Papa from 'papaparse';
import { decodeText } from '../../../files/decodeText.js';
import { filledCells, requireFewEnoughCells, toRows } from './cells.js';
import { findHeader } from './header.js';
import { looksLikePrice } from './prices.js';
import { tooManyRows, unreadable } from './refusals.js';

// The comma comes late because it is also found inside prices and descriptions.
const SEPARATORS = ['\t', ';', '|', ',', ':', '~', '^'];
const SAMPLE_CHARACTERS = 20_000;
const SAMPLE_ROWS = 80;
const LINE_FEED = 0x0a;
// Empty lines do not count as rows, but they are not free to read either.
const MOST_LINES = 4 * MENU_LIMITS.items;

const notText = () => unreadable('This file is not a spreadsheet. Choose a CSV, TSV or XLSX file.');

/** Judged before decoding, which is the slow part. The margin allows for line breaks inside cells. */
function hasFarTooManyLines(bytes) {
    let lines = 0;
    for (let at = bytes.indexOf(LINE_FEED); at >= 0; at = bytes.indexOf(LINE_FEED, at + 1)) {
        if (++lines > 2 * MOST_LINES) return true;
    }
    return false;
}

function decode(bytes) {
    try {
        return decodeText(bytes);
    } catch {
        throw notText();
    }
}

function parse(text, delimiter, preview) {
    // A space between the separator and an opening quote would make the quote part of the text.
    const spacedQuote = new RegExp(`(?<=[\\${delimiter}]) +(?="[^"\\n]+" *(?:[\\${delimiter}]|$))`, 'gm');
    return Papa.parse(text.replace(spacedQuote, ''), { delimiter, newline: '\n', preview });
}

/** The separator that shows the clearest header or, with no header, that sets prices apart. */
function chooseSeparator(text) {
    const trials = SEPARATORS.map((separator) => {
        const rows = toRows(parse(text.slice(0, SAMPLE_CHARACTERS), separator, SAMPLE_ROWS).data);
        const split = rows.filter((row) => filledCells(row).length > 1);
        const priced = split.filter((row) => row.cells.some(looksLikePrice)).length;
        return { separator, priced, header: findHeader(split)?.score ?? 0 };
    });
    const bestHeader = Math.max(...trials.map(({ header }) => header));
    const finalists = trials.filter(({ header }) => header === bestHeader);
    const mostPriced = Math.max(...finalists.map(({ priced }) => priced));
    if (bestHeader === 0 && mostPriced === 0) return ',';
    return finalists.find(({ priced }) => priced >= 0.6 * mostPriced).separator;
}

/** A CSV or TSV file as one sheet: `{rows, separator}`. */
export function readDelimited(bytes) {
    if (hasFarTooManyLines(bytes)) throw tooManyRows();
    const decoded = decode(bytes).replace(/\r\n?/g, '\n');
    if (decoded.slice(0, SAMPLE_CHARACTERS).match(/[^\P{Cc}\s]/gu)?.length > 8) throw notText();

    // Excel hides its "sep=;" line, so it does not count as a row.
    const [hint = '', hinted] = /^"?sep=([^\p{L}\p{N}"\n])"?[^\n]*\n/iu.exec(decoded) ?? [];
    const text = decoded.slice(hint.length);
    const separator = SEPARATORS.includes(hinted) ? hinted : chooseSeparator(text);

    const { data, errors } = parse(text, separator, MOST_LINES + 1);
    if (data.length > MOST_LINES) throw tooManyRows();
    requireFewEnoughCells(data);
    const broken = errors.find(
        ({ type, row }) => type === 'Quotes' && data[row]?.some((value) => value.includes('\n')),
    );
    if (broken) {
        throw unreadable(
            `Row ${broken.row + 1} opens a quotation mark (") and does not close it. Fix it and try again.`,
        );
    }
    return { rows: toRows(data), separator };
}
