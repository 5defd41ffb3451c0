import { tooMuch } from './refusals.js';

const MOST_COLUMNS = 60;
const MOST_FILLED_CELLS = 75_000;
const LONGEST_CELL = 2000;

const EMPTY_CELL = { text: '' };

function cleanText(text) {
    const cleaned = text
        .slice(0, LONGEST_CELL)
        .toWellFormed()
        .replace(/[\u200b\u200e\u200f\ufeff\u00ad]/g, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .normalize();
    // Quotes that follow a space after the separator, and Excel's ="…" way of forcing text, survive parsing.
    return cleaned.replace(/^=?"([^"]*)"$/, '$1').trim();
}

function toCell(value) {
    if (value == null || value === '') return EMPTY_CELL;
    if (typeof value === 'number') return { text: String(value), number: value };
    if (value instanceof Date) return { text: value.toJSON()?.slice(0, 10) ?? '' };
    return { text: cleanText(String(value)) };
}

/** Counted before any cell is read, which is the slow part. */
export function requireFewEnoughCells(values) {
    const filled = (row) => row.slice(0, MOST_COLUMNS).filter((value) => value != null && value !== '').length;
    if (values.reduce((sum, row) => sum + filled(row), 0) > MOST_FILLED_CELLS) throw tooMuch();
}

/** Raw values to `[{number, cells: [{text, number?}]}]`. Rows with no words go; the rest keep a spreadsheet's row numbers. */
export function toRows(values) {
    return values
        .map((row, index) => ({ number: index + 1, cells: row.slice(0, MOST_COLUMNS).map(toCell) }))
        .filter((row) => row.cells.some(({ text }) => /[\p{L}\p{N}]/u.test(text)));
}

export const cellAt = (row, index) => row.cells[index] ?? EMPTY_CELL;

export const filledCells = (row) => row.cells.filter(({ text }) => text !== '');
