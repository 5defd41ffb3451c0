import { MENU_LIMITS } from '@city-plans/rules/menus/constants.js';
import { dietsSuited } from '@city-plans/rules/menus/filter.js';
import { findRow } from '../../db/findRow.js';
import { lockRow } from '../../db/lockRow.js';
import { inTransaction, json, onViolation } from '../../db/sql.js';
import { conflict, invalid, notFound } from '../../errors.js';
import { attachUploads } from '../media/service.js';
import * as queries from './queries.js';
import { menusOf } from './service.js';

const { appendRow, deleteRow, reorderRows, updateRow } = queries;

const nameTaken = onViolation('menus_one_per_name', () => invalid('name', 'You already have a menu with this name.'));

/** Every change runs under the venue's lock, which keeps its limits, diets and words true, and gives its menus as they now are. */
const changeMenus = (outer, venueId, work) =>
    inTransaction(outer, async (ctx) => {
        const { db } = ctx;
        await lockRow(ctx, 'venues', venueId);
        await work(ctx).catch(nameTaken);

        const totals = await queries.selectTotals(db, venueId);
        const exceeded = ['menus', 'sections', 'items'].find((kind) => totals[kind] > MENU_LIMITS[kind]);
        if (exceeded) {
            throw conflict(
                'menu_full',
                `A place can have ${MENU_LIMITS[exceeded].toLocaleString('en')} ${exceeded} in all.`,
            );
        }
        await updateRow(db, 'venues', venueId, { menuDiets: dietsSuited(totals.diets), dishWords: queries.dishWords });
        return menusOf(ctx, await findRow(db, 'venues', venueId));
    });

/** Hands the menu's uploads over to the media feature, which deletes those that no item shows any more. */
async function keepPhotos(ctx, user, menuId, addedId) {
    const shown = (await queries.selectPhotos(ctx.db, menuId)).map(({ photo }) => photo.id);
    const held = await attachUploads(ctx, user, 'menu', menuId, addedId ? [...shown, addedId] : shown);
    return held.find(({ id }) => id === addedId) ?? null;
}

/** A change inside one menu, which dates it. */
const changeMenu = (outer, { venueId, menuId }, work) =>
    changeMenus(outer, venueId, async (ctx) => {
        await work(ctx);
        await updateRow(ctx.db, 'menus', menuId, { updatedAt: ctx.now });
    });

async function changeItem(ctx, item, work) {
    const section = await findRow(ctx.db, 'menuSections', item.sectionId);
    if (!section) throw notFound('item');
    return changeMenu(ctx, section, (inner) => work(inner, section.menuId));
}

const appendMenu = ({ db, now }, venue, name, currency) =>
    appendRow(db, 'menus', { venueId: venue.id, name, currency, updatedAt: now });

/** A new menu starts with one section that has no heading, so that items can be added at once. */
export const addMenu = (outer, venue, { name }) =>
    changeMenus(outer, venue.id, async (ctx) => {
        const menu = await appendMenu(ctx, venue, name, venue.currency);
        await appendRow(ctx.db, 'menuSections', { menuId: menu.id, venueId: venue.id });
    });

export const renameMenu = (ctx, menu, { name }) =>
    changeMenus(ctx, menu.venueId, ({ db }) => updateRow(db, 'menus', menu.id, { name }));

export const deleteMenu = (ctx, menu) => changeMenus(ctx, menu.venueId, ({ db }) => deleteRow(db, 'menus', menu.id));

export const reorderMenus = (ctx, venue, { ids }) =>
    changeMenus(ctx, venue.id, ({ db }) => reorderRows(db, 'menus', venue.id, ids));

export const reorderSections = (ctx, menu, { ids }) =>
    changeMenus(ctx, menu.venueId, ({ db }) => reorderRows(db, 'menuSections', menu.id, ids));

export const reorderItems = (ctx, section, { ids }) =>
    changeMenus(ctx, section.venueId, ({ db }) => reorderRows(db, 'menuItems', section.id, ids));

export function addSection(ctx, menu, { name }) {
    const parents = { menuId: menu.id, venueId: menu.venueId };
    return changeMenu(ctx, parents, ({ db }) => appendRow(db, 'menuSections', { ...parents, name }));
}

export const renameSection = (ctx, section, { name }) =>
    changeMenu(ctx, section, ({ db }) => updateRow(db, 'menuSections', section.id, { name }));

export const deleteSection = (outer, section, _body, user) =>
    changeMenu(outer, section, async (ctx) => {
        await deleteRow(ctx.db, 'menuSections', section.id);
        await keepPhotos(ctx, user, section.menuId);
    });

const itemValues = (details, photo) => ({
    ...queries.toItemColumns(details),
    prices: json(details.prices),
    photo: json(photo),
});

export const addItem = (outer, section, details, user) =>
    changeMenu(outer, section, async (ctx) => {
        const photo = details.photoId && (await keepPhotos(ctx, user, section.menuId, details.photoId));
        const parents = { sectionId: section.id, venueId: section.venueId };
        await appendRow(ctx.db, 'menuItems', { ...itemValues(details, photo), ...parents });
    });

async function moveItem({ db }, item, menuId, sectionId) {
    const section = await findRow(db, 'menuSections', sectionId);
    if (section?.menuId !== menuId) throw invalid('sectionId', 'Choose a section of the same menu.');
    await updateRow(db, 'menuItems', item.id, {
        sectionId,
        position: queries.nextPosition(db, 'menuItems', sectionId),
    });
}

export const editItem = (outer, item, { sectionId = item.sectionId, ...details }, user) =>
    changeItem(outer, item, async (ctx, menuId) => {
        if (sectionId !== item.sectionId) await moveItem(ctx, item, menuId, sectionId);
        await updateRow(ctx.db, 'menuItems', item.id, { photo: null });
        const photo = await keepPhotos(ctx, user, menuId, details.photoId);
        await updateRow(ctx.db, 'menuItems', item.id, itemValues(details, photo));
    });

export const markSoldOut = (ctx, item, { soldOut }) =>
    changeItem(ctx, item, ({ db }) => updateRow(db, 'menuItems', item.id, { soldOut }));

export const deleteItem = (outer, item, _body, user) =>
    changeItem(outer, item, async (ctx, menuId) => {
        await deleteRow(ctx.db, 'menuItems', item.id);
        await keepPhotos(ctx, user, menuId);
    });

export const setMenuUrl = (outer, venue, { url, mediaId }, user) =>
    changeMenus(outer, venue.id, async (ctx) => {
        const [file] = await attachUploads(ctx, user, 'menuFile', venue.id, mediaId ? [mediaId] : []);
        await updateRow(ctx.db, 'venues', venue.id, { menuUrl: file?.url ?? url ?? null });
    });

async function emptyMenu({ db, now }, venue, menuId, values) {
    const menu = await findRow(db, 'menus', menuId);
    if (menu?.venueId !== venue.id) throw notFound('menu');
    await queries.deleteSectionsOf(db, menuId);
    await updateRow(db, 'menus', menuId, { ...values, updatedAt: now });
    return menu;
}

/** Saves what was read from a file, as a new menu or in place of `menuId`. A dish that keeps its name keeps its photo. */
export const saveImport = (outer, venue, { name, menuId, currency, sections }, user) =>
    changeMenus(outer, venue.id, async (ctx) => {
        const photos = menuId ? await queries.selectPhotos(ctx.db, menuId) : [];
        const photoByName = new Map(photos.map(({ searchText, photo }) => [searchText, photo]));
        const withPhoto = (item) => ({ ...item, photo: photoByName.get(item.searchText) });
        const rows = sections.map((section) => ({
            ...section,
            items: section.items.map(queries.toItemColumns).map(withPhoto),
        }));

        const menu = await (menuId
            ? emptyMenu(ctx, venue, menuId, { name, currency })
            : appendMenu(ctx, venue, name, currency));
        await queries.insertSections(ctx.db, menu, rows);
        if (menuId) await keepPhotos(ctx, user, menuId);
    });
