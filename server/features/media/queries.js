import { sql } from 'kysely';
import { amongIds, json, jsonList } from '../../db/sql.js';

const SHOWN = ['id', 'type', 'url', 'thumbUrl', 'blurhash', 'width', 'height'];

export const insertMedia = (db, row) => db.insertInto('media').values(row).returning(SHOWN).executeTakeFirst();

const gallery = (db, venueId) =>
    db.selectFrom('media').select(SHOWN).where('venueId', '=', venueId).orderBy('position');

/** SQL for a venue's gallery as one JSON list, which a place's own query can take along. */
export const galleryJson = (db, venueId) => jsonList(gallery(db, venueId), SHOWN);

export const selectGallery = (db, venueId) => gallery(db, venueId).execute();

export async function saveGallery(db, venueId, items) {
    const ids = items.map((item) => item.id);
    const position = sql`array_position(${ids}::uuid[], id)`;
    await db.updateTable('media').set({ venueId, position }).where(amongIds('id', ids)).execute();
    const cover = json(items.find((item) => item.type === 'photo'));
    await db.updateTable('venues').set({ cover }).where('id', '=', venueId).execute();
}

/** Gives to the holder those of `ids` that it holds already, or that this person uploaded and nothing holds. */
export const takeHold = (db, { column, holderId, userId, ids, types }) =>
    db
        .updateTable('media')
        .set({ [column]: holderId })
        .where(amongIds('id', ids))
        .where('type', 'in', types)
        .where((where) => where.or([where(column, '=', holderId), where.and({ uploadedBy: userId, holders: 0 })]))
        .returning(SHOWN)
        .execute();

const deleteMedia = (db) => db.deleteFrom('media').returning(['url', 'thumbUrl']);

export const deleteOne = (db, id) => deleteMedia(db).where('id', '=', id).execute();

export const deleteHeldExcept = (db, column, holderId, ids) =>
    deleteMedia(db)
        .where(column, '=', holderId)
        .where((where) => where.not(amongIds('id', ids)))
        .execute();

export const deleteUnheld = (db, before) =>
    deleteMedia(db).where('holders', '=', sql.lit(0)).where('createdAt', '<', before).execute();
