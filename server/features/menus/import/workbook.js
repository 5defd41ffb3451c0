import { MENU_LIMITS } from '@city-plans/rules/menus/constants.js';
import { strFromU8, strToU8, Unzip, UnzipInflate, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { Refusal } from '../../../errors.js';
import { requireFewEnoughCells, toRows } from './cells.js';
import { tooLarge, tooManyRows, unreadable } from './refusals.js';

const MOST_PARTS = 1000;
const MOST_SHEETS = 50;
const MOST_GRID_ROWS = 4 * MENU_LIMITS.items;
const MOST_GRID_CELLS = 500_000;
// Deflate expands at most a thousandfold, so a slice overshoots the limit by 4 MB at worst.
const SLICE_BYTES = 4096;

/** Unzips the XML parts, counting the bytes that really come out: the sizes that an archive declares can lie. */
function unzipWithinLimit(bytes) {
    const parts = new Map();
    let total = 0;
    let seen = 0;
    let failure;
    const unzip = new Unzip((file) => {
        seen += 1;
        if (!/\.(xml|rels)$/.test(file.name)) return;
        const chunks = [];
        parts.set(file.name, chunks);
        file.ondata = (error, chunk) => {
            failure ??= error;
            total += chunk?.length ?? 0;
            chunks.push(chunk);
        };
        file.start();
    });
    unzip.register(UnzipInflate);

    for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
        unzip.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
        if (total > MENU_LIMITS.fileBytes || seen > MOST_PARTS) throw tooLarge();
        if (failure) throw failure;
    }
    return [...parts].map(([name, chunks]) => [name, strFromU8(Buffer.concat(chunks))]);
}

// Formatting a whole column leaves cells and rows with no value, far beyond the menu.
const withoutBlanks = (xml) => xml.replace(/<c [^<>]*\/>/g, '').replace(/<row [^<>]*(?:\/>|><\/row>)/g, '');

/** The reader fills in every cell up to the farthest one, so a tiny file could ask for billions. */
function gridOf(xml) {
    const grid = { rows: xml.match(/<(?:\w+:)?row\b/g)?.length ?? 0, columns: 1 };
    for (const [, address] of xml.matchAll(/\sr\s*=\s*["']([^"']*)/g)) {
        const [, letters, row] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [null, '', Infinity];
        const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
        grid.rows = Math.max(grid.rows, Number(row));
        grid.columns = Math.max(grid.columns, column);
    }
    return grid;
}

/** A new archive of just what was checked, so that the reader cannot be shown anything else. */
function checkedCopy(bytes) {
    const parts = unzipWithinLimit(bytes).map(([name, xml]) => [name, withoutBlanks(xml)]);
    const grids = parts.filter(([, xml]) => xml.includes('sheetData')).map(([, xml]) => gridOf(xml));
    if (grids.reduce((sum, { rows }) => sum + rows, 0) > MOST_GRID_ROWS) throw tooManyRows();
    if (grids.reduce((sum, { rows, columns }) => sum + rows * columns, 0) > MOST_GRID_CELLS) {
        throw unreadable('This workbook has cells far to the right of the menu. Delete those columns and try again.');
    }
    return Buffer.from(zipSync(Object.fromEntries(parts.map(([name, xml]) => [name, strToU8(xml)])), { level: 0 }));
}

/** An XLSX file's sheets, as `[{name, rows}]`. */
export async function readWorkbook(bytes) {
    try {
        const sheets = await readExcelFile(checkedCopy(bytes));
        if (sheets.length > MOST_SHEETS) throw unreadable(`A workbook can have at most ${MOST_SHEETS} sheets.`);
        requireFewEnoughCells(sheets.flatMap(({ data }) => data));
        return sheets.map(({ sheet, data }) => ({ name: toRows([[sheet]])[0]?.cells[0].text, rows: toRows(data) }));
    } catch (error) {
        if (error instanceof Refusal) throw error;
        throw unreadable('This file is damaged, or is not an Excel workbook. Save it as XLSX or CSV and try again.');
    }
}
