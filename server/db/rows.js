import { CamelCasePlugin } from 'kysely';
import pg from 'pg';

/*
 * Columns are snake_case and fields are camelCase. The driver and Kysely would each build every row in a loop, as a
 * slow kind of object; a function made for each list of columns builds it once, and is five times as quick.
 */

const { INT8, NUMERIC, DATE } = pg.types.builtins;

const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, String);

const fieldName = (column) => column.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

function compileReader(columns) {
    const fields = columns.map(
        ({ name }, at) =>
            `${JSON.stringify(fieldName(name))}: texts[${at}] === null ? null : parsers[${at}](texts[${at}])`,
    );
    const parsers = columns.map(({ dataTypeID }) => types.getTypeParser(dataTypeID));
    return new Function('parsers', `return (texts) => ({ ${fields.join(', ')} });`)(parsers);
}

const readers = new Map();

function readerFor(columns) {
    const signature = columns.map(({ name, dataTypeID }) => `${name} ${dataTypeID}`).join();
    if (!readers.has(signature)) readers.set(signature, compileReader(columns));
    return readers.get(signature);
}

/** A query of the driver's whose `records` are its rows, in camelCase. */
export class RecordQuery extends pg.Query {
    records = [];

    handleRowDescription({ fields }) {
        this.read = readerFor(fields);
    }

    handleDataRow({ fields }) {
        this.records.push(this.read(fields));
    }
}

/** Has Kysely write names in snake_case, and leave the rows alone. */
export class SnakeCaseNames extends CamelCasePlugin {
    async transformResult({ result }) {
        return result;
    }
}
