import { MENU_LIMITS } from '@city-plans/rules/menus/constants.js';
import { cellAt } from './cells.js';
import { takeCurrencyMarks } from './currencies.js';
import { countsMinorUnits, priceLabelOf } from './header.js';
import { readAllergens, readDiets, readSoldOut } from './labels.js';
import { isBareWholeNumber } from './minorUnits.js';
import { endsInPrice } from './outline.js';
import { scanPrice, settlePrice } from './prices.js';

export const clip = (text, most) => (text.length > most ? `${text.slice(0, most - 1).toWellFormed()}…` : text);

const cellsWithRole = (row, { columns }, role) =>
    columns.filter((column) => column.role === role).map(({ header, index }) => ({ header, ...cellAt(row, index) }));

const textWithRole = (row, table, role) =>
    cellsWithRole(row, table, role)
        .map(({ text }) => text)
        .filter(Boolean)
        .join(' · ');

/** The row's price cells, scanned. A currency in the header, or in a column of its own, marks them too. */
export function scanEntry({ row, priceColumns }, table) {
    const currency = textWithRole(row, table, 'currency');
    return priceColumns.map(({ index, header }) => {
        const cell = cellAt(row, index);
        const scan = scanPrice(cell);
        const chosenUnit = table.columns.find((column) => column.index === index)?.unit;
        const unit = chosenUnit ?? (countsMinorUnits(header) ? 'cents' : null);
        const isUnmarked = scan.marks.length === 0 && scan.amounts?.length > 0;
        const marks = isUnmarked ? takeCurrencyMarks(`${header} ${currency}`).marks : scan.marks;
        return {
            ...scan,
            unit,
            inMinorUnits: unit === 'cents' && isBareWholeNumber(cell.text),
            marks,
            index,
            text: cell.text,
            label: priceColumns.length > 1 ? priceLabelOf(header) : '',
        };
    });
}

/** In a comma-separated file, an unquoted 6,50 falls into two cells and would read as 6. */
function findSplitPrice(row, scans, { separator, header, columns }) {
    if (separator !== ',') return null;
    const overflows = header && row.cells.length > header.cells.length;
    for (const { text, index } of scans) {
        const next = cellAt(row, index + 1).text;
        const column = columns.find((candidate) => candidate.index === index + 1);
        const isOutOfPlace = overflows || !column?.header || ['name', 'description'].includes(column.role);
        if (isOutOfPlace && /^\D*\d+(?:\.\d{3})?$/.test(text) && /^\d{1,3}(?:\.\d\d)?\D{0,4}$/.test(next)) {
            return `The price may be "${text}" or "${text},${next}". Put quotation marks around a price with a comma.`;
        }
    }
    return null;
}

function readPrices(row, scans, table, money) {
    const size = textWithRole(row, table, 'size');
    const split = findSplitPrice(row, scans, table);
    if (split) return { prices: [], problems: [split] };

    const settled = scans.map((scan) => ({ ...settlePrice(scan, money), column: scan.label }));
    const problems = settled.map(({ problem }) => problem).filter(Boolean);
    // Without the doubtful one, another size's price would pass for the dish's.
    if (problems.length > 0) return { prices: [], size, problems };

    const prices = settled.flatMap(({ prices: found, column }) =>
        found.map(({ label, priceMinor }) => ({
            label: clip([size, column, label].filter(Boolean).join(' '), MENU_LIMITS.priceLabel) || null,
            priceMinor,
        })),
    );
    return { prices, size, problems };
}

/** One row as `{item, size, problems: [message], unclearAllergens}`. The item's name may be empty. */
export function readEntry({ row, more, scans }, table, money) {
    const name = textWithRole(row, table, 'name');
    const remarks = scans.map(({ remark }) => remark);
    const description = [textWithRole(row, table, 'description'), more, ...remarks].filter(Boolean).join(' · ');
    const { prices, size, problems } = readPrices(row, scans, table, money);

    const isShifted =
        table.separator && table.header && row.cells.slice(table.header.cells.length).some(({ text }) => text);
    const { allergens, unclear } = isShifted
        ? { allergens: null }
        : readAllergens(cellsWithRole(row, table, 'allergens'));

    if (problems.length === 0 && isShifted) {
        problems.push(
            `This row has more cells than the header. Check "${clip(name, 40)}" for a stray "${table.separator}".`,
        );
    }
    if (problems.length === 0 && prices.length === 0 && endsInPrice(name)) {
        problems.push(`"${clip(name, 60)}" seems to have its price in the name. Move it to the price column.`);
    }
    if (name.length > MENU_LIMITS.itemName) problems.push(`The name was cut to ${MENU_LIMITS.itemName} characters.`);
    if (description.length > MENU_LIMITS.description) {
        problems.push(`The description was cut to ${MENU_LIMITS.description} characters.`);
    }

    const item = {
        name: clip(name, MENU_LIMITS.itemName),
        description: clip(description, MENU_LIMITS.description) || null,
        prices,
        diets: readDiets(cellsWithRole(row, table, 'diets')),
        allergens,
        soldOut: readSoldOut(cellsWithRole(row, table, 'soldOut')),
    };
    return { item, size, problems, unclearAllergens: unclear };
}
