import { foldText } from '@city-plans/rules/search/fold.js';

/** The words of a cell, without case, accents or punctuation. */
export const wordsOf = (text) => foldText(text).match(/\S+/g) ?? [];

/** A set of phrases from a list separated by spaces, in which `_` joins the words of one phrase. */
export const vocabulary = (list) => new Set(list.trim().split(/\s+/).map(foldText));

/** True when one of the words, or two neighbours, are in the vocabulary. */
export const mentions = (words, known) =>
    words.some((word, index) => known.has(word) || known.has(`${word} ${words[index + 1]}`));
