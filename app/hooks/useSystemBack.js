import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useLatest } from './useLatest';

/** While `isActive`, Android's back button calls `onBack` and leaves the screen where it is. The last to ask wins. */
export function useSystemBack(isActive, onBack) {
    const latest = useLatest(onBack);
    useEffect(() => {
        if (!isActive) return undefined;
        const back = BackHandler.addEventListener('hardwareBackPress', () => {
            latest.current();
            return true;
        });
        return () => back.remove();
    }, [isActive, latest]);
}
