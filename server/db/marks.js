import { SetupError } from '../errors.js';

export async function readMark(db, name) {
    const mark = await db.selectFrom('marks').select('value').where('name', '=', name).executeTakeFirst();
    return mark?.value;
}

/** Records a fact about this database, unless it has one of that name. True if this call set it. */
export async function setMarkOnce(db, name, value) {
    const inserted = await db
        .insertInto('marks')
        .values({ name, value })
        .onConflict((clash) => clash.doNothing())
        .returning('name')
        .execute();
    return inserted.length > 0;
}

/** Keeps the demo's stand-ins away from real data, and the demo's invented data out of a real service. */
export async function claimData(db, mode) {
    await setMarkOnce(db, 'mode', mode);
    const owner = await readMark(db, 'mode');
    if (owner === mode) return;
    throw new SetupError(`This data belongs to "${owner}". Give "${mode}" its own DATA_DIR or DATABASE_URL.`);
}
