import { hash } from 'node:crypto';
import { inTransaction } from '../../db/sql.js';
import { insertPlaces, refreshStatistics, selectKnownVenues, updatePlaces, waitForOtherImports } from './store.js';
import { reconcile } from './reconcile.js';

const BATCH = 1000;

// Places that arrive in order along a line, as on a street, split the nearness indexes badly: 150 times as slow.
function scattered(places) {
    const keyed = places.map((place) => ({ place, key: hash('sha1', place.osmId) }));
    return keyed.sort((a, b) => (a.key < b.key ? -1 : 1)).map(({ place }) => place);
}

function countEach(reasons) {
    const counts = {};
    for (const reason of reasons) counts[reason] = (counts[reason] ?? 0) + 1;
    return counts;
}

async function save(ctx, city, places, onProgress) {
    await waitForOtherImports(ctx.db);
    const known = await selectKnownVenues(
        ctx.db,
        city,
        places.map(({ osmId }) => osmId),
    );
    const outcome = reconcile(places, known, city);
    const total = outcome.added.length + outcome.updated.length;
    let done = 0;

    async function inBatches(list, write) {
        for (let start = 0; start < list.length; start += BATCH) {
            const batch = list.slice(start, start + BATCH);
            await write(batch);
            onProgress((done += batch.length), total);
        }
    }
    await inBatches(scattered(outcome.added), (batch) => insertPlaces(ctx, city, batch));
    await inBatches(scattered(outcome.updated), (batch) => updatePlaces(ctx, batch));
    return outcome;
}

/**
 * Adds or updates the places that `toPlace` has `read`, all or none.
 * Gives `{added, updated, unchanged}` counts and `skipped`, a count for each reason.
 */
export async function savePlaces(ctx, city, read, onProgress = () => {}) {
    const places = read.flatMap(({ place }) => place ?? []);
    const { added, updated, unchanged, skipped } = await inTransaction(ctx, (ctx) =>
        save(ctx, city, places, onProgress),
    );
    if (added.length + updated.length > 0) await refreshStatistics(ctx.db);
    return {
        added: added.length,
        updated: updated.length,
        unchanged: unchanged.length,
        skipped: countEach([...read.flatMap((record) => record.skipped ?? []), ...skipped]),
    };
}
