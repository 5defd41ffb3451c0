import { foldText } from '@city-plans/rules/search/fold.js';
import { sql } from 'kysely';
import { unseen } from '../../db/sql.js';
import { allOf } from './filters.js';
import { postIsLive } from '../posts/card.js';
import { halvesOf, typoPatterns } from './typos.js';

const MAX_WORDS = 12;
const INDEXED_WORDS = 3;
const MIN_TYPO_NAME = 3;
const MIN_TYPO_WORD = 4;
// As in typo_keys, dish_words_of and word_starts, in the migrations.
const TYPO_STEM = 5;
const DISH_STEM = 12;
const DISH_KEY = 6;
const KIND_OF_PLACE = /^(restaurants?|food|cuisine|places?)$/;
// Half of all dishes have one of these, so an index only loses time on them.
const JOINING_WORD = /^([a-z]{1,2}|with|and|the|con|del|amb|mit|und)$/;

// The indexes are built on these expressions, apart from NAME.
const LETTERS = sql`replace(venues.search_name, ' ', '')`;
const CUISINES = sql`(' ' || venues.search_cuisines)`;
const NAME_AND_CUISINES = sql`(' ' || venues.search_name || ' ' || venues.search_cuisines)`;
const NAME = sql`(' ' || venues.search_name || ' ')`;

/** A query's distinct words, longest first. */
export const wordsOf = (text) =>
    [...new Set(foldText(text).split(' ').filter(Boolean))].slice(0, MAX_WORDS).sort((a, b) => b.length - a.length);

/*
 * Each condition is a function of `value`, which puts a text into the SQL. Shown, the planner can weigh how common
 * the text is. Hidden in a subquery, one plan on the text indexes serves every search and is made only once.
 */
const shown = (text, type = 'text') => sql`${text}::${sql.raw(type)}`;
const hidden = (text, type = 'text') => unseen(text, type);

const stemsOf = (words, length) => words.map((word) => [...word].slice(0, length).join(''));

const wordStarts = (words) => words.map((word) => `% ${word}%`);

/** Only the first few patterns get a clause that an index can use, so there are few distinct statements. */
const likeAll = (text, patterns, value) =>
    allOf([
        ...patterns.slice(0, INDEXED_WORDS).map((pattern) => sql`${text} like ${value(pattern)}`),
        sql`${text} like all(${patterns.slice(INDEXED_WORDS)}::text[])`,
    ]);

/** Each word starts some word of `text`, which must begin with a space. */
export const startsWords = (text, words, value = shown) => likeAll(text, wordStarts(words), value);

/** The ids of the venues with a word of their name or cuisines that starts so. */
export const venuesWithWord = (word) =>
    sql`select id from venues where ${startsWords(NAME_AND_CUISINES, [word], hidden)}`;

const nameHasWords = (words) => sql`${NAME} like all(${wordStarts(words)}::text[])`;

// One or two Latin letters turn up inside most names, so they have to start a word. Two kanji are a word.
const canBePart = (word) => word.length > 2 || /[^ -\u052f]/.test(word);

const matcher = (kind, condition) => ({
    kind,
    where: condition(shown),
    indexed: condition(shown),
    hits: sql`select id from venues where ${condition(hidden)}`,
});

function nameMatchers(letters, words, isRanked) {
    const parts = words.filter(canBePart);
    const initials = words.filter((word) => !canBePart(word));
    const isExact = (value) => sql`${LETTERS} = ${value(letters)}`;
    const isPrefix = (value) =>
        sql`${LETTERS} ~>=~ ${value(letters)} and ${LETTERS} ~<~ ${value(`${letters}\u{10ffff}`)}`;
    const hasRun = (value) => sql`${LETTERS} like ${value(`%${letters}%`)}`;
    const partPatterns = parts.map((part) => `%${part}%`);
    const hasParts = (value) => sql`${likeAll(LETTERS, partPatterns, value)} and ${nameHasWords(initials)}`;
    // The index of words has the cuisines in it, so it would offer every Spanish place for the name "Spanish".
    const narrowed = parts.length > 0 ? hasParts : (value) => startsWords(NAME_AND_CUISINES, words, value);
    const hasWords = (value) => sql`${narrowed(value)} and ${nameHasWords(words)}`;

    const loose = [canBePart(letters) && hasRun, words.length > 1 && parts.length > 0 && hasParts].filter(Boolean);
    // The loose conditions then cover the close ones, which matter only for the order.
    const close = isRanked || parts.length === 0 ? [isExact, isPrefix, hasWords] : [];
    return [...close, ...loose].map((condition) => matcher('name', condition));
}

function tellingOf(words, filler) {
    const telling = words.filter((word) => !filler.test(word));
    return telling.length > 0 ? telling : words;
}

function cuisineMatcher(words) {
    const wanted = tellingOf(words, KIND_OF_PLACE);
    if (wanted.length === 1) return matcher('cuisine', (value) => startsWords(CUISINES, wanted, value));
    const namesCuisine = sql`${CUISINES} like any(${wordStarts(wanted)}::text[])`;
    return matcher('cuisine', (value) => sql`${startsWords(NAME_AND_CUISINES, wanted, value)} and ${namesCuisine}`);
}

/** A venue's rows in another table that pass `test`: whether there are any, and the title to show. */
function ownRows(table, title, test) {
    const rows = sql`from ${table} where ${table}.venue_id = venues.id and ${test}`;
    return {
        // Without the offset, the planner would list every matching row before it looked at one venue.
        exist: sql`exists (select ${rows} offset 0)`,
        text: sql`(select ${title} ${rows} order by length(${title}), ${title} limit 1)`,
    };
}

function dishMatcher(words) {
    const isDish = sql`' ' || menu_items.search_text like all(${wordStarts(words)}::text[])`;
    const { exist, text } = ownRows(sql`menu_items`, sql`menu_items.name`, isDish);
    const stems = stemsOf(words, DISH_STEM);
    const prefixes = stems.map((stem) => `'${stem}':*`).join(' & ');
    // Several words have to be those of one dish.
    const isSettled = words.length === 1 && stems[0] === words[0];
    const where = allOf([sql`venues.dish_words @@ ${shown(prefixes, 'tsquery')}`, !isSettled && exist]);
    const keys = stemsOf(tellingOf(words, JOINING_WORD), DISH_KEY);
    const lookUp = sql`word_starts(search_text) @> ${hidden(keys, 'text[]')}`;
    const hits = sql`select venue_id as id from menu_items where ${lookUp} and ${isDish}`;
    return { kind: 'dish', where, indexed: where, hits, text };
}

function eventMatcher(words, now) {
    const isOn = sql`posts.kind = 'event' and ${postIsLive(now)}`;
    const title = sql`(' ' || posts.search_title)`;
    const { exist, text } = ownRows(
        sql`posts`,
        sql`posts.title`,
        sql`${isOn} and ${title} like all(${wordStarts(words)}::text[])`,
    );
    const hosts = (value) =>
        sql`select venue_id as id from posts where ${isOn} and ${startsWords(title, words, value)}`;
    return { kind: 'event', where: exist, indexed: sql`venues.id in (${hosts(shown)})`, hits: hosts(hidden), text };
}

/** The index narrows by the `stems`' keys, and `isNear` has the last word. */
function typoMatcher(letters, stems, isNear) {
    // Most venues that the index offers are spelt right, and have matched already. This is quicker to rule out.
    const where = sql`${LETTERS} not like ${hidden(`%${letters}%`)} and ${isNear}`;
    const keys = stems.map((stem) => sql`typo_keys(venues.search_name) && (select less_one_letter(${stem}))`);
    const indexed = allOf([...keys, where]);
    return { kind: 'typo', where, indexed, hits: sql`select id from venues where ${indexed}` };
}

function typoMatchers(letters, words) {
    const lengthOf = (text) => [...text].length;
    const long = words.filter((word) => lengthOf(word) >= MIN_TYPO_WORD).slice(0, INDEXED_WORDS);
    // A short word with a typo could start almost anything, so it has to be whole.
    const nearWords = long.map((word) => {
        const end = lengthOf(word) < TYPO_STEM ? ' %' : '%';
        const [head, tail] = halvesOf(word);
        // Two patterns rule out most names before the dozens are tried.
        return sql`case when ${NAME} like any(${[`% ${head}%`, `%${tail}%`]}::text[])
            then ${NAME} like any(${typoPatterns(word).map((pattern) => `% ${pattern}${end}`)}::text[]) else false end`;
    });
    const stems = stemsOf(long, TYPO_STEM);
    return [
        // Joining '' keeps the planner from trying each pattern on the trigram index.
        lengthOf(letters) >= MIN_TYPO_NAME &&
            typoMatcher(letters, [letters], sql`${LETTERS} || '' like any(${typoPatterns(letters)}::text[])`),
        long.length > 0 &&
            typoMatcher(
                letters,
                stems,
                allOf([nameHasWords(words.filter((word) => !long.includes(word))), ...nearWords]),
            ),
    ].filter(Boolean);
}

/**
 * The ways in which a venue can match a search, best first. Each has a `kind` and says which venues in three forms:
 * `where`, a condition that is quick to try on one venue; `indexed`, one that an index can answer; and `hits`, a query.
 */
export function matchersFor({ q, sort }, now) {
    const words = wordsOf(q);
    if (words.length === 0) return [matcher('name', (value) => sql`strpos(venues.name, ${value(q)}) > 0`)];

    const letters = foldText(q).replaceAll(' ', '');
    return [
        ...nameMatchers(letters, words, sort === 'best'),
        cuisineMatcher(words),
        dishMatcher(words),
        eventMatcher(words, now),
        ...typoMatchers(letters, words),
    ];
}
