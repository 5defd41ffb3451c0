import { getPathFromState, LinkingContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { navigationRef } from '../services/navigation';
import { useLatest } from './useLatest';

const takers = [];
let interrupted = null;

// Added as the app loads, so that it hears before the navigator does.
addEventListener('popstate', (event) => {
    if (interrupted) {
        // The navigator must hear that the address is back before the taker can move it again.
        setTimeout(interrupted.onBack.current);
        interrupted = null;
        return;
    }
    const taker = takers.at(-1);
    if (!taker) return;
    const [shownPath] = getPathFromState(navigationRef.getRootState(), taker.links).split('?');
    // The navigator moves the history too, to catch up with the screen.
    if (location.pathname === shownPath) return;
    event.stopImmediatePropagation();
    interrupted = taker;
    history.forward();
});

/** While `isActive`, the browser's Back is undone and calls `onBack` instead. The last to ask wins. */
export function useSystemBack(isActive, onBack) {
    const links = useContext(LinkingContext).options?.config;
    const latest = useLatest(onBack);
    useEffect(() => {
        if (!isActive) return undefined;
        const taker = { links, onBack: latest };
        takers.push(taker);
        return () => takers.splice(takers.indexOf(taker), 1);
    }, [isActive, links, latest]);
}
