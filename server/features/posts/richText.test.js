import assert from 'node:assert/strict';
import { test } from 'node:test';
import { prefixLines, wrapSelection } from '@city-plans/rules/posts/markup.js';
import fc from 'fast-check';
import { readRichText } from './richText.js';

const spansOf = (source) => readRichText(source).flatMap((block) => block.spans);

test('headings, lists, emphasis, links and line breaks are kept', () => {
    assert.deepEqual(readRichText('## Line-up\n- **Marta _Neón_**\n\n3. [Map](https://example.com)\n\nOne\nTwo'), [
        { type: 'heading', spans: [{ text: 'Line-up' }] },
        {
            type: 'item',
            marker: '•',
            spans: [
                { text: 'Marta ', bold: true },
                { text: 'Neón', bold: true, italic: true },
            ],
        },
        { type: 'item', marker: '3.', spans: [{ text: 'Map', href: 'https://example.com' }] },
        { type: 'paragraph', spans: [{ text: 'One' }, { text: '\n' }, { text: 'Two' }] },
    ]);
});

test('HTML and unsafe links stay the text that was typed', () => {
    for (const text of ['<img src=x onerror=alert(1)>', '[tap](javascript:alert(1))', '[tap](data:text/html,x)']) {
        assert.deepEqual(spansOf(text), [{ text }]);
    }
});

test('no input gives a link that is not a web, mail or phone address', () => {
    const pieces = fc.constantFrom(
        '[',
        '](',
        ')',
        '*',
        '_',
        '- ',
        '# ',
        '\n',
        '<',
        '>',
        'a',
        'javascript:',
        'https://a',
    );
    const isSafe = (source) => spansOf(source).every(({ href }) => !href || href.startsWith('https://'));
    fc.assert(fc.property(fc.string({ unit: pieces, maxLength: 30 }), isSafe), { seed: 1, numRuns: 3000 });
});

test("the toolbar's marks are read back as meant, and come off again", () => {
    const bold = wrapSelection('Doors at eight ', { start: 8, end: 15 }, '**', '**', 'bold');
    assert.deepEqual(spansOf(bold), [{ text: 'Doors at ' }, { text: 'eight', bold: true }]);
    assert.equal(wrapSelection(bold, { start: 11, end: 16 }, '**', '**', 'bold'), 'Doors at eight ');
    const list = prefixLines('Bring\nID\nCash', { start: 7, end: 11 }, '- ');
    assert.equal(list, 'Bring\n- ID\n- Cash');
    assert.equal(prefixLines(list, { start: 7, end: 13 }, '- '), 'Bring\nID\nCash');
});
