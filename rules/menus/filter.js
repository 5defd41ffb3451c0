import { DIETS } from '../constants.js';
import { foldText } from '../search/fold.js';

/** The diets that these labels satisfy: a vegan dish suits a vegetarian too. */
export const dietsSuited = (diets) =>
    DIETS.filter((diet) => diets.includes(diet) || (diet === 'vegetarian' && diets.includes('vegan')));

/**
 * Narrows sections by `{search, diets, allergens}` to `{sections, unknownCount}`. Once an allergen is hidden, so is
 * every item whose allergens are not known: left in, it would pass for safe. `unknownCount` says how many those are.
 */
export function filterSections(sections, { search = '', diets = [], allergens = [] }) {
    const words = foldText(search).split(' ').filter(Boolean);
    let unknownCount = 0;

    function keeps(item, section) {
        if (!diets.every((diet) => dietsSuited(item.diets).includes(diet))) return false;
        if (words.length > 0) {
            const text = foldText([item.name, item.description, section.name].join(' '));
            if (!words.every((word) => text.includes(word))) return false;
        }
        if (allergens.length === 0) return true;
        if (item.allergens === null) unknownCount += 1;
        return item.allergens?.every((allergen) => !allergens.includes(allergen)) ?? false;
    }

    const kept = sections.map((section) => ({
        ...section,
        items: section.items.filter((item) => keeps(item, section)),
    }));
    return { sections: kept.filter(({ items }) => items.length > 0), unknownCount };
}
