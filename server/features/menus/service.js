import { sql } from 'kysely';
import { wholeList } from '../../db/paging.js';
import { string } from '../../http/shapes.js';
import { firstItemsJson, selectOfVenue } from './queries.js';
import { menuPreview } from './shapes.js';

function childrenBy(rows, parentKey) {
    const groups = new Map(rows.map((row) => [row[parentKey], []]));
    for (const row of rows) groups.get(row[parentKey]).push(row);
    return (parent) => groups.get(parent.id) ?? [];
}

/** All of a venue's menus, whole, so that the app can search and filter them without asking again. */
export async function menusOf({ db }, venue) {
    const tables = ['menus', 'menuSections', 'menuItems'];
    const [menus, sections, items] = await Promise.all(tables.map((table) => selectOfVenue(db, table, venue.id)));
    const sectionsOf = childrenBy(sections, 'menuId');
    const itemsOf = childrenBy(items, 'sectionId');
    const whole = menus.map((menu) => ({
        ...menu,
        sections: sectionsOf(menu).map((section) => ({ ...section, items: itemsOf(section) })),
    }));
    return { ...wholeList(whole), menuUrl: venue.menuUrl, venueName: venue.name };
}

/** On the place's screen: the first few items that can be ordered. */
export const placePart = {
    shape: { menu: menuPreview, menuUrl: string },
    // Only an owner writes menus, and most imported places have none.
    column: (db, { id }) =>
        sql`case when owner_id is null then '[]' else ${firstItemsJson(db, id)} end`.as('firstItems'),
    read: (_ctx, { firstItems: items, menuUrl }) => ({ menu: { itemCount: items[0]?.total ?? 0, items }, menuUrl }),
};
