import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { foldText } from './fold.js';

test('folds case, accents, ligatures and punctuation in any script', () => {
    const cases = {
        'Café  NORTE!': 'cafe norte',
        'Le Cœur-Vert': 'le coeur vert',
        'L’Òstia del Paral·lel': 'lostia del parallel',
        'Smørrebrød & Æbler': 'smorrebrod aebler',
        'STRAẞE ﬁve™': 'strasse five',
        'İSTANBUL Işık': 'istanbul isik',
        'Łódź Phở Đà': 'lodz pho da',
        'ΟΔΌΣ οδός': 'οδοσ οδοσ',
        Ёлка: 'елка',
        مَطْعَم: 'مطعم',
        'ﾗｰﾒﾝ・ガスト': 'らーめん がすと',
        한식당: '한식당',
        '100% _raw_': '100 raw',
    };
    for (const [text, folded] of Object.entries(cases)) assert.equal(foldText(text), folded);
});

test('folding twice changes nothing, and leaves no wildcard', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        const folded = foldText(text);
        assert.equal(foldText(folded), folded);
        assert.doesNotMatch(folded, /[%_\\']|^ | $| {2}/);
    });
    fc.assert(property, { seed: 5, numRuns: 2000 });
});
