import { DIETS } from '@city-plans/rules/constants.js';
import { ALLERGENS } from '@city-plans/rules/menus/constants.js';
import { foldText } from '@city-plans/rules/search/fold.js';
import { ALLERGEN_WORDS, DIET_WORDS, NO, NONE, YES } from './words/cells.js';
import { AVAILABLE, SOLD_OUT } from './words/headers.js';
import { mentions, wordsOf } from './words/vocabulary.js';

// Each reader takes the row's cells of one role, as `[{header, text}]`.

const BETWEEN_ENTRIES = /[,;/|+&()]| (?:and|y|e|i|et|und|en|og|och) /i;
const LEAD_IN = /^(?:may contain|contains?|traces of|contiene|trazas de|contem|contient|enthalt|bevat) /;

const isYes = (text) => /^[✓✔✅●•]/u.test(text) || YES.has(foldText(text));
const isNo = (text) => !isYes(text) && (foldText(text) === '' || NO.has(foldText(text)));

const meanings = (phrase, vocabularies) => Object.keys(vocabularies).filter((key) => vocabularies[key].has(phrase));

/** One array of meanings per entry in a list; an empty one for an entry that is not wholly understood. */
function readList(text, vocabularies) {
    const entries = text.split(BETWEEN_ENTRIES).map((entry) => foldText(entry).replace(LEAD_IN, ''));
    return entries.filter(Boolean).map((entry) => {
        const whole = meanings(entry, vocabularies);
        const byWord = entry.split(' ').map((word) => meanings(word, vocabularies));
        return whole.length > 0 || byWord.some((found) => found.length === 0) ? whole : byWord.flat();
    });
}

export function readDiets(cells) {
    const found = cells.flatMap(({ header, text }) => readList(isYes(text) ? header : text, DIET_WORDS).flat());
    return DIETS.filter((diet) => found.includes(diet));
}

/**
 * `{allergens, unclear?}`. A list says that the dish is free of the rest, so anything short of a wholly understood
 * one is null: a blank, a code from the venue's own legend, or tick columns for only some of the fourteen.
 */
export function readAllergens(cells) {
    const columns = cells.map((cell) => ({ ...cell, ticks: meanings(foldText(cell.header), ALLERGEN_WORDS) }));
    const tickColumns = columns.filter(({ ticks }) => ticks.length > 0);
    const lists = columns.filter(({ ticks, text }) => ticks.length === 0 && foldText(text) !== '');

    const entries = lists.flatMap(({ text }) => (NONE.has(foldText(text)) ? [] : readList(text, ALLERGEN_WORDS)));
    if (entries.some((entry) => entry.length === 0)) return { allergens: null, unclear: lists[0].text };

    const ticked = tickColumns.filter(({ text }) => !isNo(text));
    const coversAll = new Set(tickColumns.flatMap(({ ticks }) => ticks)).size === ALLERGENS.length;
    const isAnswered = ticked.length > 0 || tickColumns.every(({ text }) => text !== '');
    if (lists.length === 0 && !(coversAll && isAnswered)) return { allergens: null, unclear: ticked[0]?.header };

    const found = [...entries.flat(), ...ticked.flatMap(({ ticks }) => ticks)];
    return { allergens: ALLERGENS.filter((allergen) => found.includes(allergen)) };
}

export const readSoldOut = (cells) =>
    cells.some(({ header, text }) => {
        if (mentions(wordsOf(text), SOLD_OUT)) return true;
        return mentions(wordsOf(header), AVAILABLE) ? NO.has(foldText(text)) : isYes(text);
    });
