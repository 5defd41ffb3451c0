/** Runs in the page, so it can use nothing outside itself. Lists small targets, and text that cannot be read whole. */
export function layoutFaults() {
    const LEAST_TARGET = 44;
    const SLACK = 1.5;
    // A longer word may be wider than the screen, and has to break.
    const LONGEST_WHOLE_WORD = 12;
    const TARGETS =
        'a, input, textarea, select, [role=button], [role=link], [role=tab], [role=switch], [role=radio], [role=checkbox]';

    const top = [...document.querySelectorAll('[aria-modal]')].findLast((modal) => modal.checkVisibility());
    const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
    const nameOf = (element) => `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;
    const boxOf = (element) => element.getBoundingClientRect();

    function isTooSmall(target) {
        const { width, height } = boxOf(target);
        const isInSentence = getComputedStyle(target).display === 'inline';
        return !isInSentence && Math.round(Math.min(width, height)) < LEAST_TARGET;
    }

    function rangeOf(node, start = 0, end = node.length) {
        const range = new Range();
        range.setStart(node, start);
        range.setEnd(node, end);
        return range;
    }

    /** Whether `box`, drawn by `element`, leaves any box around it. What scrolls or ends in "…" may hold more. */
    function spills(box, element) {
        let [across, down] = [true, true];
        for (let outer = element; outer && (across || down); outer = outer.parentElement) {
            const style = getComputedStyle(outer);
            if (style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none')
                return spills(boxOf(outer), outer.parentElement);
            if (outer.ariaLabel === 'Map' && outer.role === 'group') return false;
            const [scrollsAcross, scrollsDown] = [style.overflowX, style.overflowY].map((overflow) =>
                /auto|scroll/.test(overflow),
            );
            across &&= !scrollsAcross || scrollsDown;
            down &&= !scrollsDown;
            const { left, right, top, bottom, width, height } = boxOf(outer);
            if (style.display === 'inline' || width * height === 0) continue;
            // A negative margin takes a row past its parent on purpose, so only a box that hides counts sideways.
            const hides = style.overflowX !== 'visible' || outer.matches(TARGETS);
            if (across && hides && (box.left < left - SLACK || box.right > right + SLACK)) return true;
            const middle = (box.top + box.bottom) / 2;
            const reach = outer === element ? 0 : box.height / 2 - 4 * SLACK;
            if (down && (middle - reach < top || middle + reach > bottom)) return true;
            if (style.position === 'absolute') down = false;
        }
        return false;
    }

    function brokenWord(node) {
        const words = [...node.data.matchAll(/[\p{L}\p{N}€][\p{L}\p{N}:.,€]*/gu)];
        return words.find(({ 0: word, index }) => {
            const lines = new Set(
                [...rangeOf(node, index, index + word.length).getClientRects()].map(({ top }) => top),
            );
            return word.length <= LONGEST_WHOLE_WORD && lines.size > 1;
        })?.[0];
    }

    const faults = [];
    const scope = top ?? document.body;
    for (const target of [...scope.querySelectorAll(TARGETS)].filter(isShown)) {
        const { width, height } = boxOf(target);
        if (isTooSmall(target)) faults.push(`${nameOf(target)} is only ${Math.round(width)} by ${Math.round(height)}`);
        if (spills(boxOf(target), target.parentElement)) faults.push(`${nameOf(target)} overflows`);
    }

    const texts = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
        const node = texts.currentNode;
        const element = node.parentElement;
        if (!node.data.trim() || !isShown(element) || element.closest('svg, textarea')) continue;
        if (spills(rangeOf(node, 0, node.data.trimEnd().length).getBoundingClientRect(), element))
            faults.push(`${nameOf(element)} is clipped`);
        const word = brokenWord(node);
        if (word) faults.push(`"${word}" is broken across lines`);
    }
    return [...new Set(faults)];
}
