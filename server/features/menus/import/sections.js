import { MENU_LIMITS } from '@city-plans/rules/menus/constants.js';
import { clip } from './items.js';

const sameLabels = (a, b) => String([a.diets, a.allergens, a.soldOut]) === String([b.diets, b.allergens, b.soldOut]);

/** A row that only adds a size to the dish above it: the same name again, or none. */
function isAnotherSize({ item, size }, previous) {
    if (!size || !previous?.size) return false;
    if (item.name === '') return true;
    const sameText = item.name === previous.item.name && [null, previous.item.description].includes(item.description);
    return sameText && sameLabels(item, previous.item);
}

function finish(item, report) {
    if (item.prices.length > MENU_LIMITS.prices) report(`Only the first ${MENU_LIMITS.prices} prices were kept.`);
    const prices = item.prices.slice(0, MENU_LIMITS.prices);
    return { ...item, prices, priceMinor: prices[0]?.priceMinor ?? null };
}

/** Groups read rows into `{sections, problems}`, sections in the order in which each first appears. */
export function gatherSections(readings) {
    const sections = new Map();
    const problems = [];
    const reporter =
        ({ row, sheet }) =>
        (message) =>
            problems.push({ row: row.number, sheet, message });

    for (const reading of readings) {
        const report = reporter(reading);
        const name = clip(reading.section, MENU_LIMITS.title);
        const key = name.toLowerCase();
        const previous = sections.get(key)?.readings.at(-1);
        reading.problems.forEach(report);

        if (isAnotherSize(reading, previous)) previous.item.prices.push(...reading.item.prices);
        else if (reading.item.name === '') report('This row has no name, so it was left out.');
        else if (previous) sections.get(key).readings.push(reading);
        else sections.set(key, { name: name || null, readings: [reading] });
    }
    return {
        sections: [...sections.values()].map(({ name, readings: rows }) => ({
            name,
            items: rows.map((reading) => finish(reading.item, reporter(reading))),
        })),
        problems,
    };
}
