import { sql } from 'kysely';

const ROWS_PER_CHUNK = 2000;

/** Every table with its stored columns, each after the tables that it points to. */
export async function describeTables(db) {
    const { rows } = await sql`
        select relname::text as name,
            array(
                select attname::text from pg_attribute
                where attrelid = class.oid and attnum > 0 and not attisdropped and attgenerated = '' order by attnum
            ) as columns,
            array(
                select confrelid::regclass::text from pg_constraint
                where conrelid = class.oid and contype = 'f' and confrelid <> class.oid
            ) as parents
        from pg_class class
        where relkind = 'r' and relnamespace = current_schema()::regnamespace and relname not like 'kysely%'
        order by relname`.execute(db);

    const ordered = new Map();
    function add(table) {
        if (ordered.has(table.name)) return;
        for (const parent of table.parents) add(rows.find(({ name }) => name === parent));
        ordered.set(table.name, table);
    }
    rows.forEach(add);
    return [...ordered.values()];
}

const columnList = (table) => sql.join(table.columns.map((column) => sql.id(column)));

/** A table's rows as JSON arrays, a chunk at a time. The text passes through unparsed, so no value is rounded. */
export async function* readChunks(transaction, table) {
    await sql`
        declare backup_rows no scroll cursor for
        select row_to_json(stored)::text as row from (select ${columnList(table)} from ${sql.id(table.name)}) stored`.execute(
        transaction,
    );
    for (;;) {
        const { rows } = await sql`fetch ${sql.lit(ROWS_PER_CHUNK)} from backup_rows`.execute(transaction);
        if (rows.length === 0) break;
        yield `[${rows.map(({ row }) => row).join(',\n')}]`;
    }
    await sql`close backup_rows`.execute(transaction);
}

export const writeChunk = (transaction, table, text) =>
    sql`
        insert into ${sql.id(table.name)} (${columnList(table)}) overriding system value
        select ${columnList(table)} from json_populate_recordset(null::${sql.id(table.name)}, ${text}::json)`.execute(
        transaction,
    );

export async function readSequences(db) {
    const { rows } = await sql`
        select sequencename as name, last_value::text as value from pg_sequences
        where schemaname = current_schema() and last_value is not null`.execute(db);
    return rows;
}

export async function writeSequences(db, sequences) {
    for (const { name, value } of sequences) await sql`select setval(${name}::regclass, ${value}::bigint)`.execute(db);
}

/** Triggers keep totals up to date. A backup holds those totals already, so they are off while it loads. */
export async function switchTriggers(transaction, tables, state) {
    for (const { name } of tables)
        await sql`alter table ${sql.id(name)} ${sql.raw(state)} trigger user`.execute(transaction);
}
