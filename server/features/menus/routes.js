import { MENU_LIMITS } from '@city-plans/rules/menus/constants.js';
import * as schemas from '@city-plans/rules/menus/schemas.js';
import { invalid } from '../../errors.js';
import { anyone, ownerOf } from '../../http/access.js';
import { requireVenue } from '../venues/service.js';
import * as editing from './editing.js';
import { readMenuAside } from './import/readMenuAside.js';
import { tooLarge, unreadable } from './import/refusals.js';
import { menusOf } from './service.js';
import { importPreview, menuList } from './shapes.js';

const TABLES = { venues: 'venues', menus: 'menus', 'menu-sections': 'menuSections', 'menu-items': 'menuItems' };

/** A change by the owner to the record that the path names. Each answers with the venue's menus as they now are. */
const change = (method, url, summary, useCase, body) => ({
    method,
    url,
    summary,
    access: ownerOf(TABLES[url.split('/')[1]], 'params.id'),
    body,
    idempotent: method === 'POST',
    returns: menuList,
    handler: (ctx, input) => useCase(ctx, input.record, input.body, input.user),
});

async function receiveFile(request) {
    const limits = { fileSize: MENU_LIMITS.fileBytes, files: 1, fields: 10, fieldSize: 1000 };
    try {
        return await (await request.file({ limits })).toBuffer();
    } catch (error) {
        if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
        throw invalid('file', 'Send one spreadsheet as the multipart field "file".');
    }
}

async function readUpload({ request, venue, query }) {
    const roles = Object.fromEntries(query.roles.split(',').map((pair) => pair.split(':')));
    return readMenuAside(await receiveFile(request), { currency: venue.currency, roles });
}

// The file is sent again to confirm, so that the server keeps nothing in between and saves exactly what it showed.
async function confirmImport(ctx, input) {
    const { currency, sections } = await readUpload(input);
    if (sections.length === 0) throw unreadable('No dishes were found. Choose the column that holds their names.');
    return editing.saveImport(ctx, input.venue, { ...input.query, currency, sections }, input.user);
}

export default [
    {
        method: 'GET',
        url: '/venues/:id/menus',
        summary: "A place's menus, with their sections and items",
        access: anyone,
        returns: menuList,
        handler: async (ctx, { user, params }) => menusOf(ctx, await requireVenue(ctx, params.id, user)),
    },
    {
        method: 'POST',
        url: '/venues/:id/menus/import',
        summary: 'Preview a CSV, TSV or XLSX menu; nothing is saved',
        access: ownerOf('venues', 'params.id'),
        upload: true,
        query: schemas.importOptions,
        returns: importPreview,
        handler: (_ctx, input) => readUpload(input),
    },
    {
        method: 'POST',
        url: '/venues/:id/menus/import/confirm',
        summary: 'Save a previewed file as a new menu, or in place of `menuId`',
        access: ownerOf('venues', 'params.id'),
        upload: true,
        query: schemas.importConfirmation,
        returns: menuList,
        handler: confirmImport,
    },
    change('POST', '/venues/:id/menus', 'Add a menu', editing.addMenu, schemas.menuTitle),
    change('PUT', '/venues/:id/menus/order', 'Reorder menus', editing.reorderMenus, schemas.newOrder),
    change('PUT', '/venues/:id/menu-url', 'Set the menu link or file', editing.setMenuUrl, schemas.menuSource),
    change('PATCH', '/menus/:id', 'Rename a menu', editing.renameMenu, schemas.menuTitle),
    change('DELETE', '/menus/:id', 'Delete a menu', editing.deleteMenu),
    change('POST', '/menus/:id/sections', 'Add a section', editing.addSection, schemas.menuTitle),
    change('PUT', '/menus/:id/order', 'Reorder sections', editing.reorderSections, schemas.newOrder),
    change('PATCH', '/menu-sections/:id', 'Rename a section', editing.renameSection, schemas.menuTitle),
    change('DELETE', '/menu-sections/:id', 'Delete a section and its items', editing.deleteSection),
    change('POST', '/menu-sections/:id/items', 'Add an item', editing.addItem, schemas.menuItem),
    change('PUT', '/menu-sections/:id/order', 'Reorder items', editing.reorderItems, schemas.newOrder),
    change('PUT', '/menu-items/:id', 'Edit or move an item', editing.editItem, schemas.editedMenuItem),
    change(
        'PUT',
        '/menu-items/:id/sold-out',
        'Mark an item sold out or back',
        editing.markSoldOut,
        schemas.soldOutMark,
    ),
    change('DELETE', '/menu-items/:id', 'Delete an item', editing.deleteItem),
];
