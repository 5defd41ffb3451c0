import { sql } from 'kysely';
import { columnName, json } from '../../db/sql.js';
import { withDerivedColumns } from '../venues/service.js';
import { IMPORTED_COLUMNS } from './reconcile.js';

const GUARDS = { ...IMPORTED_COLUMNS, searchName: ['name'], searchCuisines: ['cuisines'], openMinutes: ['schedule'] };

/** One JSON parameter for a whole batch, which PostgreSQL reads into the table's own types. */
function asRows(places) {
    const rows = places.map((place) =>
        Object.fromEntries(Object.entries(withDerivedColumns(place)).map(([key, value]) => [columnName(key), value])),
    );
    return sql`jsonb_populate_recordset(null::venues, ${json(rows)}) imported`;
}

/** Two imports at once would each add the places that the other is adding. */
export const waitForOtherImports = (db) => sql`select pg_advisory_xact_lock(hashtext('import-places'))`.execute(db);

export const selectKnownVenues = (db, city, osmIds) =>
    db
        .selectFrom('venues')
        .select(['id', 'osmId', 'city', 'status', 'searchName', 'editedFields', ...Object.keys(IMPORTED_COLUMNS)])
        .where(sql`city = ${city.id} or osm_id in (select unnest(${osmIds}::text[]))`)
        .execute();

export function insertPlaces({ db, now }, city, places) {
    const columns = sql.join(['osmId', ...Object.keys(GUARDS)].map((column) => sql.ref(column)));
    return sql`
        insert into venues (${columns}, status, city, zone, currency, created_at)
        select ${columns}, 'live', ${city.id}, ${city.zone}, ${city.currency}, ${now} from ${asRows(places)}`.execute(
        db,
    );
}

/** The statement itself checks `edited_fields`, so that an edit made during the import is kept too. */
export function updatePlaces({ db }, places) {
    const changes = Object.entries(GUARDS).map(
        ([column, guards]) => sql`${sql.ref(column)} = case when venues.edited_fields && ${guards}::text[]
            then ${sql.ref(`venues.${column}`)} else ${sql.ref(`imported.${column}`)} end`,
    );
    return sql`update venues set ${sql.join(changes)} from ${asRows(places)} where venues.id = imported.id`.execute(db);
}

/** Search plans depend on fresh statistics. */
export const refreshStatistics = (db) => sql`vacuum (analyze) venues`.execute(db);
