import fs from 'node:fs';
import { Migrator, sql } from 'kysely';
import { SetupError } from '../errors.js';

const folder = new URL('../migrations/', import.meta.url);

export const migrationNames = () =>
    fs
        .readdirSync(folder)
        .map((file) => file.replace(/\.sql$/, ''))
        .sort();

const migration = (name) => ({
    up: (db) => sql.raw(fs.readFileSync(new URL(`${name}.sql`, folder), 'utf8')).execute(db),
});

/** Brings the schema up to date, or up to the migration `target`. Safe when several processes start together. */
export async function migrate(db, target = migrationNames().at(-1)) {
    const migrations = Object.fromEntries(migrationNames().map((name) => [name, migration(name)]));
    const migrator = new Migrator({ db: db.withoutPlugins(), provider: { getMigrations: async () => migrations } });
    const { error } = await migrator.migrateTo(target);
    if (/previously executed migration .* is missing/.test(error?.message)) {
        throw new SetupError('This data was made by a newer City Plans. Upgrade to open it.');
    }
    if (error) throw error;
}

export async function schemaVersionOf(db) {
    const { rows } = await sql`select max(name) as name from kysely_migration`.execute(db);
    return rows[0].name;
}
