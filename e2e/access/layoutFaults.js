/** Runs in the page, so it can use nothing outside itself. Lists small targets, and text that cannot be read whole. */
export function layoutFaults() {
    const LEAST_TARGET = 44;
    const SLACK = 1.5;
    // Letters may stand a little taller than their line.
    const OVERHANG = 6;
    // A longer word may be wider than the screen, and has to break.
    const LONGEST_WHOLE_WORD = 12;
    const ROLES = ['button', 'link', 'tab', 'switch', 'radio', 'checkbox'];
    const TARGETS = ['a, input, textarea, select', ...ROLES.map((role) => `[role=${role}]`)].join();
    // What is drawn on a map runs off its edges.
    const MAP = '[role=group][aria-label=Map]';

    const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
    const nameOf = (element) => `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;
    const boxOf = (element) => element.getBoundingClientRect();
    const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';

    /** Whether `box` leaves `element` or any box around it. What scrolls or ends in "…" may hold more than it shows. */
    function spills(box, element, { across, down }) {
        if (!element || element.closest(MAP)) return false;
        const style = getComputedStyle(element);
        const outer = boxOf(element);
        if (style.textOverflow === 'ellipsis') return spills(outer, element.parentElement, { across, down });

        across &&= !scrolls(style.overflowX) || scrolls(style.overflowY);
        down &&= !scrolls(style.overflowY);
        if (style.display !== 'inline' && outer.width > 0 && outer.height > 0) {
            // A negative margin takes a row past its parent on purpose, so sideways only an edge that shows counts.
            const hasEdge = style.overflowX !== 'visible' || element.matches(TARGETS);
            if (across && hasEdge && (box.left < outer.left - SLACK || box.right > outer.right + SLACK)) return true;
            if (down && (box.top < outer.top - OVERHANG || box.bottom > outer.bottom + OVERHANG)) return true;
        }
        const isInFlow = style.position !== 'absolute' && parseFloat(style.marginTop) >= 0;
        return spills(box, element.parentElement, { across, down: down && isInFlow });
    }

    function* targetFaults(target) {
        const box = boxOf(target);
        const [width, height] = [box.width, box.height].map(Math.round);
        const isInSentence = getComputedStyle(target).display === 'inline';
        if (!isInSentence && Math.min(width, height) < LEAST_TARGET) yield `${nameOf(target)} is ${width} by ${height}`;
        if (spills(box, target.parentElement, { across: true })) yield `${nameOf(target)} overflows`;
    }

    function* textFaults(node) {
        for (const { 0: word, index } of node.data.matchAll(/[\p{L}\p{N}€][\p{L}\p{N}:.,€]*/gu)) {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            const lines = new Set([...range.getClientRects()].map(({ top }) => top));
            if (lines.size > 1 && word.length <= LONGEST_WHOLE_WORD) yield `"${word}" is broken across lines`;
            if (spills(range.getBoundingClientRect(), node.parentElement, { across: true, down: true })) {
                yield `${nameOf(node.parentElement)} is clipped`;
            }
        }
    }

    const scope = [...document.querySelectorAll('[aria-modal]')].findLast(isShown) ?? document.body;
    const texts = [...scope.querySelectorAll(':not(svg *, textarea)')]
        .filter(isShown)
        .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text));
    const faults = [
        ...[...scope.querySelectorAll(TARGETS)].filter(isShown).flatMap((target) => [...targetFaults(target)]),
        ...texts.flatMap((node) => [...textFaults(node)]),
    ];
    return [...new Set(faults)];
}
