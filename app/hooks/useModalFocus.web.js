import { useEffect } from 'react';
import { useLatest } from './useLatest';

/** All that lies beside `element` within the app, but for a banner. */
function surroundingsOf(element) {
    if (element.id === 'root') return [];
    const siblings = [...element.parentElement.children].filter((other) => other !== element);
    return [...siblings.filter((other) => other.role !== 'alert'), ...surroundingsOf(element.parentElement)];
}

/** While `isActive`, focus stays in the view at `ref` as in a browser's own dialog, and Escape calls `onEscape`. */
export function useModalFocus(ref, isActive, onEscape) {
    const latest = useLatest(onEscape);
    useEffect(() => {
        if (!isActive) return undefined;
        const modal = ref.current;
        const opener = document.activeElement;
        const covered = surroundingsOf(modal).filter((element) => !element.inert);
        covered.forEach((element) => (element.inert = true));
        modal.tabIndex = -1;
        if (!modal.contains(opener)) modal.focus({ preventScroll: true });

        // A dialog above closes as the key comes up, so this waits for the same moment and lets that one have it.
        function handleKey({ key }) {
            const top = [...document.querySelectorAll('[aria-modal]')].findLast((other) => other.offsetWidth > 0);
            if (key === 'Escape' && top === modal) latest.current();
        }
        addEventListener('keyup', handleKey, { capture: true });

        return () => {
            removeEventListener('keyup', handleKey, { capture: true });
            covered.forEach((element) => (element.inert = false));
            if (document.activeElement === document.body) opener.focus({ preventScroll: true });
        };
    }, [ref, isActive, latest]);
}
