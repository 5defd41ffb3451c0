import { MENU_LIMITS } from '@city-plans/rules/menus/constants.js';
import { readDelimited } from './delimited.js';
import { tooLarge, unreadable } from './refusals.js';
import { readWorkbook } from './workbook.js';

const startsWith = (bytes, signature) => bytes.toString('latin1', 0, signature.length) === signature;

export const isZipped = (bytes) => startsWith(bytes, 'PK\x03\x04');

/** A file's bytes as `[{name?, separator?, rows}]`. Its kind is judged from the content, never from its name. */
export async function readSheets(bytes) {
    if (bytes.length > MENU_LIMITS.fileBytes) throw tooLarge();
    if (bytes.length === 0) throw unreadable('This file is empty.');
    if (startsWith(bytes, '%PDF')) {
        throw unreadable('A PDF cannot be imported as a spreadsheet. Add it as your menu file instead.');
    }
    if (startsWith(bytes, '\xd0\xcf\x11\xe0')) {
        throw unreadable('This is an old or password-protected Excel file. Save it as XLSX or CSV and try again.');
    }
    return isZipped(bytes) ? readWorkbook(bytes) : [readDelimited(bytes)];
}
