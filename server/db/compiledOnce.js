class Slot {
    constructor(name) {
        this.name = name;
    }
}

const slots = new Proxy({}, { get: (_target, name) => new Slot(name) });

/**
 * For a query on a hot path, where building the SQL costs more than running it. `build(db, values, form)` runs once for
 * each `form`, a small object of whatever changes the SQL's text. Its `values` are stand-ins that it may only pass on
 * as parameters. The function that this gives runs the query, and gives its rows.
 */
export function compiledOnce(build) {
    const queries = new Map();
    return async (db, values, form) => {
        const key = JSON.stringify(form);
        if (!queries.has(key)) queries.set(key, build(db, slots, form).compile(db));
        const query = queries.get(key);
        const parameters = query.parameters.map((value) => (value instanceof Slot ? values[value.name] : value));
        return (await db.executeQuery({ ...query, parameters })).rows;
    };
}
