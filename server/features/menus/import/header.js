import { filledCells } from './cells.js';
import { takeCurrencyMarks } from './currencies.js';
import { looksLikePrice, QUANTITY } from './prices.js';
import { ALLERGEN_WORDS, DIET_WORDS } from './words/cells.js';
import * as known from './words/headers.js';
import { mentions, wordsOf } from './words/vocabulary.js';

const ROWS_SEARCHED = 30;
const LONGEST_HEADER = 60;

const headerWords = (text) => wordsOf(text.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').replace(/(\p{L})(\d)/gu, '$1 $2'));

// "Verkaufspreis" and "itemname" end in the word that matters; "NAMEEN" and "PRICEEUR" begin with it.
function names(words, vocabulary) {
    const isCompound = (word, part) =>
        part.length >= 4 && (word.endsWith(part) || (word.startsWith(part) && word.length <= part.length + 3));
    return mentions(words, vocabulary) || words.some((word) => [...vocabulary].some((part) => isCompound(word, part)));
}

const isOneOf = (words, vocabularies) => Object.values(vocabularies).some((set) => set.has(words.join(' ')));

function isSize(text, words) {
    const sizeWords = words.filter((word) => known.SIZE_NAMES.has(word));
    return (QUANTITY.test(text) && words.length <= 3) || (sizeWords.length > 0 && words.length <= sizeWords.length + 3);
}

function classifyWords(text, words) {
    if (isOneOf(words, DIET_WORDS)) return ['diets', 1];
    if (mentions(words, known.SOLD_OUT) || mentions(words, known.AVAILABLE)) return ['soldOut', 2];
    if (mentions(words, known.CURRENCY)) return ['currency', 2];
    if (mentions(words, known.BOOKKEEPING)) return ['ignore', 1];
    if (names(words, known.PRICE)) return ['price', mentions(words, known.NOT_THE_PRICE) ? 1 : 3];
    if (names(words, known.ALLERGEN)) return ['allergens', 3];
    if (isOneOf(words, ALLERGEN_WORDS)) return ['allergens', 1];
    if (mentions(words, known.DIET)) return ['diets', 2];
    if (names(words, known.DESCRIPTION)) return ['description', 3];
    if (mentions(words, known.GROUPING)) return ['section', 2];
    if (names(words, known.SECTION)) return ['section', 3];
    if (mentions(words, known.DETAILS)) return ['description', 2];
    if (mentions(words, known.SIZE)) return ['size', 2];
    if (names(words, known.NAME)) return ['name', 3];
    if (mentions(words, known.DISH)) return ['name', 2];
    if (mentions(words, known.AMOUNT)) return ['price', 2];
    if (mentions(words, known.MENU)) return ['section', 1];
    return isSize(text, words) ? ['price', 3] : null;
}

/** What a header cell says its column holds: `{role, strength: 1..3, words}`, or null. */
export function classifyHeader(text) {
    if (text === '' || text.length > LONGEST_HEADER) return null;
    const { rest, marks } = takeCurrencyMarks(text);
    const words = headerWords(rest);
    if (words.length === 0) return marks.length > 0 ? { role: 'price', strength: 3, words } : null;
    const [role, strength] = classifyWords(rest, words) ?? [];
    return role ? { role, strength, words } : null;
}

export const countsMinorUnits = (header) => mentions(headerWords(header), known.MINOR_UNITS);

/** What tells one price column from another: "Price (large) €" gives "large". */
export function priceLabelOf(header) {
    const parts = takeCurrencyMarks(header).rest.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2');
    const kept = parts.split(/[\s_()[\]]+/).filter((part) => !mentions(wordsOf(part), known.PRICE));
    return kept.join(' ').replace(/^[\s:/–-]+|[\s:/–-]+$/g, '');
}

function scoreAsHeader(row, isOneColumn) {
    const cells = filledCells(row);
    const classes = cells.map(({ text }) => classifyHeader(text)).filter(Boolean);
    const roles = new Map(
        classes.toSorted((a, b) => a.strength - b.strength).map(({ role, strength }) => [role, strength]),
    );
    if (cells.length === 1) return isOneColumn && roles.has('name') && classes[0].words.length === 1 ? 1 : 0;
    if (!roles.has('price') && !roles.has('name')) return 0;

    // "Name | 26 | 32" heads two sizes, but "Pizza | 9" is a dish and its price.
    const numbers = cells.filter(looksLikePrice);
    if (numbers.length > 0 && !(roles.get('name') === 3 && numbers.every(({ text }) => /^\d+$/.test(text)))) return 0;
    return [...roles.values()].reduce((sum, strength) => sum + strength, 0) + classes.length / 10;
}

/** The row that reads most like a header, as `{index, score}`, or null. It comes before the priced rows. */
export function findHeader(rows) {
    let best = null;
    let pricedRows = 0;
    const isOneColumn = rows.every((row) => filledCells(row).length === 1);
    for (const [index, row] of rows.slice(0, ROWS_SEARCHED).entries()) {
        const score = scoreAsHeader(row, isOneColumn);
        if (score > (best?.score ?? 0) && (pricedRows === 0 || score >= 5)) best = { index, score };
        if (score === 0 && filledCells(row).length > 1 && row.cells.some(looksLikePrice)) pricedRows += 1;
        if (pricedRows > (best?.score >= 3 ? 0 : 2)) break;
    }
    return best;
}
