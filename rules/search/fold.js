// Letters that Unicode does not decompose, as people type them on a plain keyboard.
const PLAIN_LETTERS = {
    æ: 'ae',
    œ: 'oe',
    ß: 'ss',
    þ: 'th',
    ø: 'o',
    đ: 'd',
    ð: 'd',
    ħ: 'h',
    ı: 'i',
    ł: 'l',
    ŋ: 'n',
    ŧ: 't',
    ə: 'e',
    ς: 'σ',
};
const UNUSUAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

// Accents, Hebrew and Arabic vowel points, and variation selectors. Other marks, such as Indic and Thai vowels
// or Japanese voicing, spell a different word and stay.
const OPTIONAL_MARK = /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\u0670\ufe00-\ufe0f]|\u0640/g;

// Punctuation inside a word (L'Òstia, Paral·lel, soft hyphens), and signs that would decompose into letters.
const SILENT = /['`´‘’ʻʼ·•™℠\u00ad\u200b-\u200d]/g;
const SEPARATORS = /[^\p{L}\p{N}\p{M}]+/gu;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_OFFSET = 0x60;

/**
 * Reduces text to lower-case words with single spaces between them, so that two spellings of a name compare equal:
 * "Le Cœur-Vert!" becomes "le coeur vert". Stored search text is made by this, so changing it needs a migration.
 */
export function foldText(text) {
    return text
        .replace(SILENT, '')
        .normalize('NFKD')
        .toLowerCase()
        .replace(OPTIONAL_MARK, '')
        .replace(SILENT, '')
        .replace(UNUSUAL_LETTER, (letter) => PLAIN_LETTERS[letter])
        .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET))
        .replace(SEPARATORS, ' ')
        .trim()
        .normalize('NFC');
}
