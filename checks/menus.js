// Reads every menu in DATA/menus and compares it with expected.json. Usage: node checks/menus.js DATA
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { readMenuFile } from '../server/features/menus/import/readMenuFile.js';

const folder = path.join(process.argv[2], 'menus');
const expectations = Object.entries(JSON.parse(await readFile(path.join(folder, 'expected.json'), 'utf8')));

function missesOf(menu, expected) {
    const items = menu.sections.flatMap(({ name, items: rows }) => rows.map((item) => ({ ...item, section: name })));
    const sections = menu.sections.filter(({ name }) => name !== null).length;
    const isRead = (sample) => items.some((item) => Object.keys(sample).every((key) => item[key] === sample[key]));
    return [
        items.length !== expected.items && `${items.length} items, not ${expected.items}`,
        sections !== expected.sections && `${sections} sections, not ${expected.sections}`,
        ...expected.samples.map((sample) => !isRead(sample) && `no ${JSON.stringify(sample)}`),
    ].filter(Boolean);
}

let matched = 0;
for (const [file, expected] of expectations) {
    const menu = await readMenuFile(await readFile(path.join(folder, file)), { currency: expected.currency ?? 'EUR' });
    const misses = missesOf(menu, expected);
    if (misses.length === 0) matched += 1;
    console.log(`${file}: ${misses.join('; ') || `${expected.items} items`}, problem rows: ${menu.problems.length}`);
}
console.log(`Menus: ${matched} of ${expectations.length} files match.`);
process.exitCode = matched === expectations.length ? 0 : 1;
