import { foldText } from '@city-plans/rules/search/fold.js';
import { sql } from 'kysely';
import { json, jsonList } from '../../db/sql.js';

const PREVIEW_ITEMS = 3;

/** The column that names each table's parent, within which its rows are ordered. */
const PARENT = { menus: 'venueId', menuSections: 'menuId', menuItems: 'sectionId' };

const ITEM_COLUMNS = ['id', 'name', 'description', 'prices', 'photo', 'diets', 'allergens', 'soldOut'];

export const selectOfVenue = (db, table, venueId) =>
    db.selectFrom(table).selectAll().where('venueId', '=', venueId).orderBy('position').execute();

export const updateRow = (db, table, id, values) => db.updateTable(table).set(values).where('id', '=', id).execute();

export const deleteRow = (db, table, id) => db.deleteFrom(table).where('id', '=', id).execute();

export const nextPosition = (db, table, parentId) =>
    db
        .selectFrom(table)
        .select(sql`coalesce(max(position) + 1, 0)`.as('next'))
        .where(PARENT[table], '=', parentId);

export const appendRow = (db, table, values) =>
    db
        .insertInto(table)
        .values({ ...values, position: nextPosition(db, table, values[PARENT[table]]) })
        .returningAll()
        .executeTakeFirst();

/** Puts `ids` first, in that order. Rows that they leave out, such as one added from another phone, follow. */
export const reorderRows = (db, table, parentId, ids) =>
    sql`update ${sql.table(table)} target set position = ranked.position
        from (select id, row_number() over (order by wanted.rank, position) as position
              from ${sql.table(table)}
              left join unnest(${[...new Set(ids)]}::uuid[]) with ordinality wanted (id, rank) using (id)
              where ${sql.ref(PARENT[table])} = ${parentId}) ranked
        where target.id = ranked.id`.execute(db);

export const toItemColumns = ({ name, description, prices, diets, allergens, soldOut }) => ({
    name,
    searchText: foldText(name),
    description,
    prices,
    diets: [...new Set(diets)],
    allergens: allergens && [...new Set(allergens)],
    soldOut,
});

/** Inserts a whole menu's sections and items in one statement, however many they are. */
export const insertSections = (db, menu, sections) =>
    sql`with given as (
            select gen_random_uuid() as id, section->>'name' as name, section->'items' as items, position
            from jsonb_array_elements(${json(sections)}) with ordinality listed (section, position)
        ), added as (
            insert into menu_sections (id, menu_id, venue_id, name, position)
            select id, ${menu.id}, ${menu.venueId}, name, position from given
        )
        insert into menu_items
            (section_id, venue_id, name, search_text, description, prices, photo, diets, allergens, sold_out, position)
        select given.id, ${menu.venueId}, item.*
        from given, rows from (jsonb_to_recordset(given.items) as (
            name text, "searchText" text, description text, prices jsonb, photo jsonb,
            diets text[], allergens text[], "soldOut" boolean
        )) with ordinality item`.execute(db);

export const deleteSectionsOf = (db, menuId) => db.deleteFrom('menuSections').where('menuId', '=', menuId).execute();

export const selectPhotos = (db, menuId) =>
    db
        .selectFrom('menuItems')
        .innerJoin('menuSections', 'menuSections.id', 'menuItems.sectionId')
        .select(['searchText', 'photo'])
        .where('menuId', '=', menuId)
        .where('photo', 'is not', null)
        .execute();

/** The value of `venues.dish_words`, which search reads. */
export const dishWords = sql`dish_words_of(venues.id)`;

export async function selectTotals(db, venueId) {
    const { rows } = await sql`
        select (select count(*) from menus where venue_id = ${venueId}) as menus,
               (select count(*) from menu_sections where venue_id = ${venueId}) as sections,
               (select count(*) from menu_items where venue_id = ${venueId}) as items,
               array(select distinct unnest(diets) from menu_items where venue_id = ${venueId}) as diets`.execute(db);
    return rows[0];
}

const firstItems = (db, venueId) =>
    db
        .selectFrom('menuItems')
        .innerJoin('menuSections', 'menuSections.id', 'menuItems.sectionId')
        .innerJoin('menus', 'menus.id', 'menuSections.menuId')
        .select([...ITEM_COLUMNS.map((column) => `menuItems.${column}`), 'currency', sql`count(*) over ()`.as('total')])
        .where('menuItems.venueId', '=', venueId)
        .where('menuSections.venueId', '=', venueId)
        .where('menus.venueId', '=', venueId)
        .orderBy('soldOut')
        .orderBy('menus.position')
        .orderBy('menuSections.position')
        .orderBy('menuItems.position')
        .limit(PREVIEW_ITEMS);

/** SQL for a venue's first few items as a JSON list. Each says how many there are in all. */
export const firstItemsJson = (db, venueId) =>
    jsonList(firstItems(db, venueId), [...ITEM_COLUMNS, 'currency', 'total']);
