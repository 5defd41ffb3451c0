import { compiledOnce } from './compiledOnce.js';

const finders = new Map();

/** The whole row of `table` with this id, or undefined. */
export async function findRow(db, table, id) {
    if (!finders.has(table)) {
        finders.set(
            table,
            compiledOnce((anyDb, given) => anyDb.selectFrom(table).selectAll().where('id', '=', given.id)),
        );
    }
    const [row] = await finders.get(table)(db, { id });
    return row;
}
