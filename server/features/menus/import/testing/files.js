import { strToU8, zipSync } from 'fflate';
import { readMenuFile } from '../readMenuFile.js';

export const read = (file, options) => readMenuFile(Buffer.from(file), { currency: 'EUR', ...options });

export const itemsOf = (menu) => menu.sections.flatMap(({ items }) => items);

/** A menu in brief: "Section: Name 650, Name 400/900". */
export const summaryOf = (menu) =>
    menu.sections.map(({ name, items }) => {
        const brief = (item) => `${item.name} ${item.prices.map(({ priceMinor }) => priceMinor).join('/') || '-'}`;
        return `${name}: ${items.map(brief).join(', ')}`;
    });

const escape = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

function cellXml(value, address) {
    if (value === null) return '';
    if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
    return `<c r="${address}" t="inlineStr"><is><t>${escape(value)}</t></is></c>`;
}

const rowXml = (row, index) =>
    `<row r="${index + 1}">${row.map((value, at) => cellXml(value, `${'ABCDEFGH'[at]}${index + 1}`)).join('')}</row>`;

/** An XLSX file from `{sheet name: rows}`. A string in place of the rows is the sheet's own XML. */
export function workbook(sheets) {
    const entries = Object.entries(sheets);
    const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
    const list = entries.map(([name], at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="r${at}"/>`);
    const links = entries.map((_, at) => `<Relationship Id="r${at}" Type="${type}/worksheet" Target="s${at}.xml"/>`);
    const parts = [
        ['xl/workbook.xml', `<workbook xmlns:r="${type}"><sheets>${list.join('')}</sheets></workbook>`],
        ['xl/_rels/workbook.xml.rels', `<Relationships>${links.join('')}</Relationships>`],
        ...entries.map(([, rows], at) => [
            `xl/s${at}.xml`,
            `<worksheet><sheetData>${Array.isArray(rows) ? rows.map(rowXml).join('') : rows}</sheetData></worksheet>`,
        ]),
    ];
    return Buffer.from(zipSync(Object.fromEntries(parts.map(([name, xml]) => [name, strToU8(xml)]))));
}
