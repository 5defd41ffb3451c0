/*
 * What the description's toolbar does to Markdown. Each takes the text and its selection, `{start, end}`.
 */

/** Puts marks around the selection, or around `sample` when there is none. Markdown wants them tight to the words. */
export function wrapSelection(text, { start, end }, before, after, sample) {
    const selected = text.slice(start, end);
    const words = selected.trim();
    const from = words ? start + selected.indexOf(words) : end;
    const [head, tail] = [text.slice(0, from), text.slice(from + words.length)];
    if (words && head.endsWith(before) && tail.startsWith(after)) {
        return head.slice(0, -before.length) + words + tail.slice(after.length);
    }
    return head + before + (words || sample) + after + tail;
}

/** Starts each selected line with `prefix`, or takes it off if they all have it. */
export function prefixLines(text, { start, end }, prefix) {
    const from = text.slice(0, start).lastIndexOf('\n') + 1;
    const to = `${text}\n`.indexOf('\n', Math.min(end, text.length));
    const lines = text.slice(from, to).split('\n');
    const isOn = lines.every((line) => line.startsWith(prefix));
    const changed = lines.map((line) => (isOn ? '' : prefix) + line.replace(/^(#+|-) /, ''));
    return text.slice(0, from) + changed.join('\n') + text.slice(to);
}
