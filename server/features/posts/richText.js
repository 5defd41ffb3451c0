import MarkdownIt from 'markdown-it';
import { array, boolean, object, string } from '../../http/shapes.js';

// Anything else, HTML and images included, stays the text that was typed.
const markdown = new MarkdownIt('zero').enable(['heading', 'list', 'emphasis', 'link', 'newline', 'escape']);
markdown.validateLink = (address) => /^(https?:\/\/|mailto:|tel:)/i.test(address);

export const richText = array(
    object({
        type: string,
        marker: string,
        spans: array(object({ text: string, bold: boolean, italic: boolean, href: string })),
    }),
);

function toSpans(tokens) {
    const spans = [];
    const open = { strong: 0, em: 0, href: undefined };
    for (const token of tokens) {
        if (token.tag === 'a') open.href = token.attrGet('href') ?? undefined;
        else if (token.nesting !== 0) open[token.tag] += token.nesting;
        const text = token.tag === 'br' ? '\n' : token.content;
        if (!text) continue;
        const marks = { bold: open.strong > 0, italic: open.em > 0, href: open.href };
        spans.push({ text, ...Object.fromEntries(Object.entries(marks).filter(([, value]) => value)) });
    }
    return spans;
}

/**
 * Reads a description into blocks (`paragraph`, `heading`, or `item` with its `marker`) of styled spans, which the app
 * draws as plain text nodes. A list inside a list is flattened.
 */
export function readRichText(source) {
    const blocks = [];
    let next = { type: 'paragraph' };
    for (const token of markdown.parse(source, {})) {
        if (token.type === 'heading_open') next = { type: 'heading' };
        if (token.type === 'list_item_open') next = { type: 'item', marker: token.info ? `${token.info}.` : '•' };
        if (token.type === 'inline' && token.content) blocks.push({ ...next, spans: toSpans(token.children) });
        if (token.type === 'inline' || token.type === 'list_item_close') next = { type: 'paragraph' };
    }
    return blocks;
}
