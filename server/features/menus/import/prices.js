import { currencyDecimals, decimalMarkOf, moneyToText, readAmount } from '@city-plans/rules/money.js';
import { foldText } from '@city-plans/rules/search/fold.js';
import { takeCurrencyMarks } from './currencies.js';
import { FREE, MARKET_PRICE, PER, PRICE_QUALIFIERS } from './words/cells.js';
import { SIZE_NAMES } from './words/headers.js';
import { mentions, wordsOf } from './words/vocabulary.js';

const LONGEST_PRICE_CELL = 160;
const UNITS = 'k?g|gr|[mcd]?l|ltr?|oz|lb|cm|in|inch|pcs?|pieces?|pers\\p{L}*|people|pax|uds?|unid\\p{L}*|stk|szt|мл|г';

/** "0,5 l" or "6 pcs": a number that is no price. */
export const QUANTITY = new RegExp(
    `(?:\\d+(?:[.,]\\d+)?\\s?(?:(?:${UNITS})(?!\\p{L})|["”″])|\\b1/[24](?= \\p{L}))`,
    'iu',
);

const NUMBER = /\d+(?:[.,'’]\d+| \d{3}(?!\d))*|(?<![\p{L}.,])[.,]\d+/u;
const QUANTITY_OR_NUMBER = new RegExp(`(${QUANTITY.source})|${NUMBER.source}`, 'giu');
const BETWEEN_PRICES = /\s*(?:(?<!\b1(?=\/[24] \p{L}))\/|[|;·]|, (?=\p{L}|\d+[.,]\d))\s*/u;
const NO_PRICE = /^(?:[-–—_.\s/]*|n\/?a|null|none|nan)$/i;

const DATE_OR_FRACTION = /^\d+\/\d+\/\d{4}|^0\d\/|\/0\d|^1\/[234]$/;

const tidy = (text) =>
    text
        .normalize('NFKC')
        .replace(/(\d)€(\d\d)(?!\d)/g, '$1,$2 €')
        .replace(/(\d)(?:[.,:] ?[-–—]+|\/-)(?!\d)/g, '$1')
        .replace(/\*+$/, '');

const cleanLabel = (text) =>
    text
        .replace(/[():=]/g, ' ')
        .replace(/^[\s.,–—-]+|[\s,–—-]+$|(?<!\p{L})\.$/gu, '')
        .replace(/\s+/g, ' ');

function splitPart(part) {
    const found = [...part.matchAll(QUANTITY_OR_NUMBER)].filter((match) => !match[1]);
    if (found.length === 0) return { label: cleanLabel(part) };
    if (found.length > 1) return null;

    const [{ 0: number, index }] = found;
    const before = part.slice(0, index);
    const after = part.slice(index + number.length);
    const isNegative = /(?:^|\s)[-−–]$|^[-−–]\s*$/.test(before) || /^\(\s*$/.test(before);
    if (isNegative || /[.,]$/.test(before) || /^\s*[%?+]|^[.,]?\p{L}*\d/u.test(after)) return null;
    return { number, label: cleanLabel(`${before.replace(/^\+\s*$/, 'extra')} ${after}`) };
}

function isKnownLabel(label) {
    const words = wordsOf(label.replace(QUANTITY, ' '));
    // Anything may follow "per".
    const perAt = words.findIndex((word) => PER.has(word));
    const checked = perAt < 0 ? words : words.slice(0, perAt);
    return checked.every((word) => PRICE_QUALIFIERS.has(word) || SIZE_NAMES.has(word));
}

function splitAmounts(text) {
    const amounts = [];
    for (const part of text.split(BETWEEN_PRICES).map(splitPart)) {
        if (part?.number) amounts.push(part);
        else if (!part || amounts.length === 0) return null;
        else if (part.label) amounts.at(-1).label = `${amounts.at(-1).label} per ${part.label}`.trim();
    }
    // A stray word may change a lone amount ("12 mil"); words on each of several only tell them apart.
    const allLabelled = amounts.length > 1 && amounts.every(({ label }) => label);
    return allLabelled || amounts.every(({ label }) => isKnownLabel(label)) ? amounts : null;
}

/**
 * Splits a price cell into `{amounts: [{number, label}], marks, remark?}` without reading the numbers, whose meaning
 * depends on the rest of the file. `amounts` is null when the cell is not clearly a price.
 */
export function scanPrice({ text, number }) {
    if (number !== undefined) return { amounts: number < 0 ? null : [{ number, label: '' }], marks: [] };
    if (text.length > LONGEST_PRICE_CELL || DATE_OR_FRACTION.test(text)) return { amounts: null, marks: [] };

    const { rest, marks } = takeCurrencyMarks(tidy(text));
    if (NO_PRICE.test(rest)) return { amounts: [], marks: [] };
    if (/\d/.test(rest)) return { amounts: splitAmounts(rest), marks };
    if (FREE.has(foldText(text))) return { amounts: [{ number: 0, label: '' }], marks: [] };
    const isMarketPrice = MARKET_PRICE.has(foldText(text)) || mentions(wordsOf(text), MARKET_PRICE);
    return isMarketPrice ? { amounts: [], marks: [], remark: text } : { amounts: null, marks: [] };
}

export const looksLikePrice = (cell) => scanPrice(cell).amounts?.length > 0;

/** The decimal mark that the scanned cells agree on, or null. */
export function agreedDecimalMark(scans) {
    const written = scans.flatMap(({ amounts }) => amounts ?? []).filter(({ number }) => typeof number === 'string');
    const marks = new Set(written.map(({ number }) => decimalMarkOf(number)).filter(Boolean));
    return marks.size === 1 ? [...marks][0] : null;
}

function readNumber(number, currency, decimalMark) {
    if (typeof number === 'string') return readAmount(number, currency, decimalMark);
    // A numeric cell is binary, so 4.35 may arrive as 4.3499999999999996.
    return readAmount(number.toFixed(currencyDecimals(currency) + 4), currency);
}

function explain(fault, text, number, currency) {
    if (fault === 'doubtful') {
        const digits = number.replace(/\D/g, '');
        return `The price "${text}" could be ${digits} or ${digits / 1000}. Write it as one of those.`;
    }
    if (fault === 'decimals') return `The price "${text}" has more decimals than ${currency} has.`;
    if (fault === 'large') return `The price "${text}" is too large.`;
    return `"${text}" is not a clear price. Write one amount, such as 12.50.`;
}

/** A scanned cell as `{prices: [{label, priceMinor}]}`, or `{problem}`. */
export function settlePrice({ amounts, marks, text, unit, inMinorUnits }, { currency, decimalMark, unitInDoubt }) {
    if (!amounts) return { problem: explain('unreadable', text) };
    if (marks.some((mark) => !mark.includes(currency))) {
        return { problem: `The price "${text}" is not in ${currency}, the currency of this menu.` };
    }
    if (unitInDoubt && !unit && Number(text) > 0) {
        return {
            problem: `The price "${text}" could be ${moneyToText(Number(text), currency)} or ${text} ${currency}.`,
        };
    }
    const prices = [];
    for (const { number, label } of amounts) {
        const amount = inMinorUnits ? number / 10 ** currencyDecimals(currency) : number;
        const { minor, fault } = readNumber(amount, currency, decimalMark);
        if (fault) return { problem: explain(fault, text, number, currency) };
        prices.push({ label, priceMinor: minor });
    }
    return { prices };
}
