/** Holds a row until the transaction ends, and gives it as it then stands. Rows that point to it can still be added. */
export const lockRow = ({ db }, table, id) =>
    db.selectFrom(table).selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
