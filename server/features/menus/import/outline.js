import { foldText } from '@city-plans/rules/search/fold.js';
import { cellAt, filledCells } from './cells.js';
import { classifyHeader } from './header.js';
import { looksLikePrice, scanPrice } from './prices.js';
import { COMMON_SECTIONS, SMALL_PRINT, TOTALS } from './words/cells.js';
import { mentions, wordsOf } from './words/vocabulary.js';

const DECORATION = /^[\s#*=_~<>[–—-]+|[\s#*=_~<>\]:–—-]+$/g;

/** "Prawns 10.00": the separator before the price is missing. */
export const endsInPrice = (text) => /\p{L}.*[\s.]\p{Sc}?\d+[.,]\d\d ?\p{Sc}?$/u.test(text);

const isShouted = (text) => /\p{Lu}/u.test(text) && !/\p{Ll}/u.test(text.split('(')[0]);
const plain = (text) => text.replace(DECORATION, '');
const isCommonSection = (text) => COMMON_SECTIONS.has(foldText(text));
const isSmallPrint = (text) => wordsOf(text).length > 8 || mentions(wordsOf(text), SMALL_PRINT);

/** The header again, or a section with sizes of its own: "Wines | Glass | Bottle". */
function readSubheader(row, { header, nameAt }) {
    const same = ({ text }, index) => foldText(text) === foldText(cellAt(header, index).text);
    const name = cellAt(row, nameAt).text;
    if (header && row.cells.every(same) && !isCommonSection(name)) return { repeats: true };
    if (row.cells.some((cell) => looksLikePrice(cell) || scanPrice(cell).remark)) return null;

    const others = row.cells.map(({ text }, index) => ({ header: text, index }));
    const filled = others.filter(({ header: text, index }) => text !== '' && index !== nameAt);
    const isHeading = ({ header: text }) => classifyHeader(text)?.words.length <= 2;
    if (!filled.every(isHeading)) return null;
    const priceColumns = filled.filter(({ header: text }) => classifyHeader(text).role === 'price');
    return priceColumns.length > 0 ? { priceColumns, title: name } : null;
}

function describe(row, layout) {
    const filled = filledCells(row);
    if (filled.length > 1 && TOTALS.has(foldText(filled[0].text))) return { row, kind: 'aside' };
    // A merged cell may be saved with its text in every column that it spans.
    const isLone = filled.every(({ text }) => text === filled[0].text) && !looksLikePrice(filled[0]);
    if (isLone) return { row, kind: 'lone', text: filled[0].text, at: row.cells.indexOf(filled[0]) };

    const subheader = readSubheader(row, layout);
    const isUnderPrice = subheader?.priceColumns?.some(({ index }) => layout.priceAt.includes(index));
    return subheader?.repeats || isUnderPrice ? { row, kind: 'subheader', ...subheader } : { row, kind: 'item' };
}

/** A row with one cell is a section's heading, a dish with no price, or small print. Its neighbours tell which. */
function settleLoneRows(lines, { nameAt, sectionAt, descriptionAt, priceAt }) {
    const items = lines.filter(({ kind }) => kind === 'item');
    const namesShout = items.filter(({ row }) => isShouted(cellAt(row, nameAt).text)).length > items.length / 2;
    const standsOut = (text) => plain(text) !== text || (isShouted(text) && !namesShout);
    const hasSectionColumn = items.some(({ row }) => cellAt(row, sectionAt).text !== '');
    const opening = lines[0]?.kind === 'lone' && priceAt.length > 0 ? lines[0] : null;
    const leadsItems = (index) => lines[index + 1] && lines[index + 1].kind !== 'lone';

    function kindOf({ text, at }, index) {
        if (endsInPrice(text)) return 'item';
        if (at === sectionAt) return isSmallPrint(text) ? 'aside' : 'section';
        if (at === descriptionAt) return 'more';
        if (isSmallPrint(text)) return 'aside';
        if (index === lines.length - 1) return at === nameAt ? 'item' : 'aside';
        if (lines[index + 1].repeats) return 'section';
        if (at !== nameAt || isCommonSection(text) || standsOut(text)) return 'section';
        if (hasSectionColumn || !leadsItems(index)) return index === 0 && opening ? 'aside' : 'item';
        const followsPattern = opening ? !standsOut(opening.text) && opening.at === at : false;
        // Under a heading comes a dish, not another heading.
        const isUnderHeading = index > 0 && lines[index - 1].kind === 'section';
        return followsPattern && !isUnderHeading ? 'section' : 'item';
    }
    lines.forEach((line, index) => {
        if (line.kind === 'lone') line.kind = kindOf(line, index);
    });
}

/** True when a section is written once and left blank on the rows below it, as merged cells are. */
function sectionsCarryDown(lines, sectionAt) {
    const values = lines.filter(({ kind }) => kind === 'item').map(({ row }) => cellAt(row, sectionAt).text);
    return !values.some((value, index) => value !== '' && value === values[index - 1]);
}

function openingSection({ above, header }, lines, nameAt) {
    const overName = header ? cellAt(header, nameAt).text : '';
    const laterTitles = lines.some(({ kind, title }) => kind === 'subheader' && title);
    if (isCommonSection(overName) || (laterTitles && classifyHeader(overName)?.strength !== 3)) return overName;
    // Where every section repeats the header, the first one's heading stands above it.
    const headed = lines.some((line, index) => line.repeats && lines[index - 1]?.kind === 'section');
    return headed && above.length > 0 ? filledCells(above.at(-1))[0].text : '';
}

/** Sorts a sheet's body into `entries: [{row, section, priceColumns, more}]`, and `asides`, the rows that are no dish. */
export function outline(table) {
    const withRole = (role) => table.columns.filter((column) => column.role === role);
    const [nameAt, sectionAt, descriptionAt] = ['name', 'section', 'description'].map(
        (role) => withRole(role)[0]?.index,
    );
    let priceColumns = withRole('price');
    const layout = {
        header: table.header,
        nameAt,
        sectionAt,
        descriptionAt,
        priceAt: priceColumns.map(({ index }) => index),
    };

    const lines = table.body.map((row) => describe(row, layout));
    settleLoneRows(lines, layout);
    const carryDown = sectionsCarryDown(lines, sectionAt);

    const entries = [];
    const asides = [];
    let heading = plain(openingSection(table, lines, nameAt));
    for (const [index, { row, kind, text, title, ...line }] of lines.entries()) {
        if (kind === 'section') heading = plain(text);
        else if (kind === 'subheader') {
            priceColumns = line.priceColumns ?? withRole('price');
            if (title && classifyHeader(title)?.strength !== 3) heading = plain(title);
        } else if (kind === 'more' && lines[index - 1]?.kind === 'item') entries.at(-1).more = text;
        else if (kind === 'item') {
            const own = cellAt(row, sectionAt).text;
            if (own && carryDown) heading = own;
            entries.push({ row, section: own || heading, priceColumns });
        } else asides.push(row);
    }
    return { entries, asides };
}
