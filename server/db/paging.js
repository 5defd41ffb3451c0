import { sql } from 'kysely';
import { invalid } from '../errors.js';

export const encodeCursor = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** Reads back what `encodeCursor` wrote. `isValid` guards against a cursor that we did not make. */
export function decodeCursor(cursor, isValid) {
    try {
        const value = JSON.parse(Buffer.from(cursor, 'base64url').toString());
        if (isValid(value)) return value;
    } catch {
        // Refused below, like any other cursor that is not ours.
    }
    throw invalid('cursor', 'That page is no longer available. Load the list again.');
}

/**
 * Runs a select one page at a time, by position rather than offset, so that writes neither repeat nor skip rows.
 * `by` lists columns or sql expressions that are never null and end in a unique one; all sort in `direction`.
 */
export async function selectPage(query, { limit, cursor }, by, direction = 'desc') {
    const keys = by.map((key) => (typeof key === 'string' ? sql.ref(key) : key));
    let page = keys.reduce((ordered, key) => ordered.orderBy(key, direction), query);
    if (cursor) {
        const isPosition = (value) => value.length === keys.length && value.every((part) => typeof part === 'string');
        const position = decodeCursor(cursor, isPosition);
        page = page.where(sql`(${sql.join(keys)}) ${direction === 'desc' ? sql`<` : sql`>`} (${sql.join(position)})`);
    }
    const rows = await page
        .select(sql`array[${sql.join(keys.map((key) => sql`(${key})::text`))}]`.as('pagePosition'))
        .limit(limit + 1)
        .execute();
    const items = rows.slice(0, limit);
    return { items, nextCursor: rows.length > limit ? encodeCursor(items.at(-1).pagePosition) : null };
}

/** A short, bounded list in the shape of a page. */
export const wholeList = (items) => ({ items, nextCursor: null });
