import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { compiledOnce } from './compiledOnce.js';
import { unseen } from './sql.js';

const BATCHING = { cache: false, maxBatchSize: 32, batchScheduleFn: (dispatch) => setImmediate(dispatch) };

/**
 * For a look-up of one row that nearly every request makes. A round trip costs more than the look-up, so calls from
 * one turn of the event loop share a statement. `types` gives each value's SQL type, and `build(db, values)` the query.
 * A value that the database refuses would fail the whole batch, so pass only what has been validated.
 */
export function batched(types, build) {
    const names = Object.keys(types);
    const columns = names.map((_, at) => sql.raw(`given_${at}`));
    const findAll = compiledOnce((db, lists) => {
        const values = Object.fromEntries(names.map((name, at) => [name, columns[at]]));
        return sql`
            select turn, found.*
            from unnest(${sql.join(names.map((name) => unseen(lists[name], `${types[name]}[]`)))})
                with ordinality asked (${sql.join(columns)}, turn),
                lateral (select * from ${build(db, values)} one offset 0) found`;
    });

    async function answer(db, calls) {
        const rows = await findAll(
            db,
            Object.fromEntries(names.map((name) => [name, calls.map((call) => call[name])])),
        );
        return calls.map((_, at) => rows.find(({ turn }) => turn === at + 1));
    }

    const loaders = new WeakMap();
    return (db, values) => {
        if (!loaders.has(db)) loaders.set(db, new DataLoader((calls) => answer(db, calls), BATCHING));
        return loaders.get(db).load(values);
    };
}
