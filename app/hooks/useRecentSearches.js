import { foldText } from '@city-plans/rules/search/fold.js';
import { accountKey } from '../services/storage';
import { usePreference } from './usePreference';

const KEPT = 8;
const NONE = [];

export function useRecentSearches() {
    const [searches, setSearches] = usePreference(accountKey('recentSearches'), NONE);

    function remember(text) {
        if (!text) return;
        const others = searches.filter((earlier) => foldText(earlier) !== foldText(text));
        setSearches([text, ...others].slice(0, KEPT));
    }

    return { searches, remember, clear: () => setSearches(NONE) };
}
