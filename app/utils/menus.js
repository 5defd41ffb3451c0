import { ALLERGEN_LABELS, ALLERGENS } from '@city-plans/rules/menus/constants.js';
import { formatMoney } from '@city-plans/rules/money.js';
import { DIET_LABELS } from '../constants/diets';

export const ALLERGEN_OPTIONS = ALLERGENS.map((value) => ({ value, label: ALLERGEN_LABELS[value] }));

export const countItems = (sections) => sections.reduce((sum, { items }) => sum + items.length, 0);

export const listAllergens = (allergens) =>
    ALLERGENS.filter((allergen) => allergens.includes(allergen))
        .map((allergen) => ALLERGEN_LABELS[allergen].toLowerCase())
        .join(', ');

export function describeAllergens(allergens) {
    if (allergens === null) return 'No allergen information';
    return allergens.length === 0 ? 'None of the 14 allergens' : `Contains ${listAllergens(allergens)}`;
}

/** "Vegan" says "vegetarian" too. */
export const describeDiets = (diets) =>
    diets
        .filter((diet) => diet !== 'vegetarian' || !diets.includes('vegan'))
        .map((diet) => DIET_LABELS[diet])
        .join(' · ');

/** `{badge, detail}`: up to two amounts fit the badge, and `detail` says what each buys. */
export function describePrices(prices, currency) {
    const amounts = prices.map(({ priceMinor }) => formatMoney(priceMinor, currency));
    const lowest = () => formatMoney(Math.min(...prices.map(({ priceMinor }) => priceMinor)), currency);
    const labels = prices.map(({ label }) => label);
    if (prices.length <= 2 && (labels.every(Boolean) || !labels.some(Boolean))) {
        return { badge: amounts.join(' · '), detail: labels.filter(Boolean).join(' · ') };
    }
    const detail = amounts.map((amount, index) => [labels[index], amount].filter(Boolean).join(' ')).join(' · ');
    return { badge: `from ${lowest()}`, detail };
}

/** Sections as one flat list for recycling: `[{key, type: 'section' | 'item', section, item?, index}]`. */
export const toMenuRows = (sections) =>
    sections.flatMap((section, sectionIndex) => [
        { key: section.id ?? `${sectionIndex}`, type: 'section', section, index: sectionIndex },
        ...section.items.map((item, index) => ({
            key: item.id ?? `${sectionIndex}.${index}`,
            type: 'item',
            section,
            item,
            index,
        })),
    ]);

/** The rows' ids with the one at `from` moved to `to`. */
export function idsAfterMove(rows, from, to) {
    const ids = rows.map(({ id }) => id);
    ids.splice(to, 0, ...ids.splice(from, 1));
    return ids;
}
