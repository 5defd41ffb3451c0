import { foldText } from '@city-plans/rules/search/fold.js';
import { sql } from 'kysely';
import { allOf } from './filters.js';
import { isListedPost } from './posts.js';
import { typoPatterns } from './typos.js';

const MAX_WORDS = 12;
const MIN_INNER_PART = 3;
const MIN_TYPO_NAME = 3;
const MIN_TYPO_WORD = 4;
// As in typo_keys, in the migration.
const TYPO_STEM = 5;
const KIND_OF_PLACE = /^(restaurants?|food|cuisine|places?)$/;

// These are the expressions that the indexes are built on.
const LETTERS = sql`replace(venues.search_name, ' ', '')`;
const NAME_AND_CUISINES = sql`(' ' || venues.search_name || ' ' || venues.search_cuisines)`;
const NAME = sql`(' ' || venues.search_name)`;

export const wordsOf = (text) => [...new Set(foldText(text).split(' ').filter(Boolean))].slice(0, MAX_WORDS);

/** Each word starts some word of `text`, which must begin with a space. */
export const startsWords = (text, words) => allOf(words.map((word) => sql`${text} like ${`% ${word}%`}`));

const hasTypoKey = (stem) => sql`typo_keys(venues.search_name) && less_one_letter(${stem})`;

/** "starts a word" twice over: the first can use the index, and the second rules out a match on the cuisine alone. */
const startsNameWords = (words) => sql`${startsWords(NAME_AND_CUISINES, words)} and ${startsWords(NAME, words)}`;

function nameMatchers(letters, words) {
    // A letter or two turns up inside most names, so beside other words it has to start one.
    const isPart = (word) =>
        word.length >= MIN_INNER_PART ? sql`${LETTERS} like ${`%${word}%`}` : startsNameWords([word]);
    const inside = sql`${LETTERS} like ${`%${letters}%`}`;
    return [
        sql`${LETTERS} = ${letters}`,
        sql`${LETTERS} like ${`${letters}%`}`,
        startsNameWords(words),
        words.length > 1 ? sql`(${inside} or ${allOf(words.map(isPart))})` : inside,
    ].map((where) => ({ kind: 'name', where }));
}

function cuisineMatcher(words) {
    const telling = words.filter((word) => !KIND_OF_PLACE.test(word));
    const wanted = telling.length > 0 ? telling : words;
    const anyWord = wanted.map((word) => `% ${word}%`);
    return {
        kind: 'cuisine',
        where: sql`${startsWords(NAME_AND_CUISINES, wanted)} and ' ' || venues.search_cuisines like any(${anyWord})`,
    };
}

/** Matches a venue through rows of its own in another table. `text` names the one to show. */
function ownedMatcher(kind, rows, title) {
    return { kind, where: sql`exists (select ${rows})`, text: sql`(select min(${title}) ${rows})` };
}

function typoMatchers(letters, words) {
    const isNear = (word) =>
        word.length < MIN_TYPO_WORD
            ? startsNameWords([word])
            : sql`${hasTypoKey([...word].slice(0, TYPO_STEM).join(''))}
                and ${NAME} like any(${typoPatterns(word).map((pattern) => `% ${pattern}%`)})`;
    const wholeName = sql`${hasTypoKey(letters)} and ${LETTERS} || '' like any(${typoPatterns(letters)})`;
    return [
        letters.length >= MIN_TYPO_NAME && wholeName,
        words.some((word) => word.length >= MIN_TYPO_WORD) && allOf(words.map(isNear)),
    ].flatMap((where) => (where ? { kind: 'typo', where, isRare: true } : []));
}

/**
 * The ways in which a venue can match a search, best first, as `{kind, where, text}` with SQL on `venues`.
 * `isRare` marks those too costly to try on one venue after another.
 */
export function matchersFor(q, now) {
    const words = wordsOf(q);
    if (words.length === 0) return [{ kind: 'name', where: sql`strpos(venues.name, ${q}) > 0`, isRare: true }];

    const letters = foldText(q).replaceAll(' ', '');
    const dishes = sql`from menu_items
        where menu_items.venue_id = venues.id and ${startsWords(sql`(' ' || menu_items.search_text)`, words)}`;
    const events = sql`from posts
        where posts.venue_id = venues.id and posts.kind = 'event' and ${isListedPost(now)}
            and ${startsWords(sql`(' ' || posts.search_title)`, words)}`;
    return [
        ...nameMatchers(letters, words),
        cuisineMatcher(words),
        ownedMatcher('dish', dishes, sql`menu_items.name`),
        ownedMatcher('event', events, sql`posts.title`),
        ...typoMatchers(letters, words),
    ];
}
