class Slot {
    constructor(name) {
        this.name = name;
    }
}

const slots = new Proxy({}, { get: (_target, name) => new Slot(name) });

/**
 * For a large query on a hot path, where building the SQL costs more than running it. `build(db, values)` runs once,
 * with stand-ins that it may only pass on as parameters. The function that this gives runs it, and gives its rows.
 */
export function compiledOnce(build) {
    let query;
    return async (db, values) => {
        query ??= build(db, slots).compile();
        const parameters = query.parameters.map((value) => (value instanceof Slot ? values[value.name] : value));
        return (await db.executeQuery({ ...query, parameters })).rows;
    };
}
