import { distanceKm } from '@city-plans/rules/geo.js';
import compileSerializer from 'fast-json-stringify';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { compiledOnce } from '../../db/compiledOnce.js';
import { amongIds } from '../../db/sql.js';
import { array, extend, number, object, page, string } from '../../http/shapes.js';
import { QUARTER_MS } from '../../time/zone.js';
import { toVenueCard, VENUE_CARD_COLUMNS, venueCard } from '../venues/card.js';

/*
 * Reading and writing out a page of cards costs several times what finding them does, so each card is kept as JSON.
 * A search gives every row's version, so a card is never used after its venue has changed, in any process.
 */
const MOST_BYTES = 10_000_000;

/** Changes with every write to the row, even within one transaction. */
export const VERSION = sql`venues.xmin::text || venues.ctid::text`;

const { distanceKm: _distance, ...sharedFields } = venueCard.properties;
const ownFields = {
    distanceKm: number,
    match: object({ kind: string, text: string }),
    freeTimes: array(object({ date: string, time: string })),
};
const [writeShared, writeOwn] = [sharedFields, ownFields].map((fields) => compileSerializer(object(fields)));

export const foundPlaces = page(extend(venueCard, ownFields));

// One for each database that this process has open.
const caches = new WeakMap();

function cacheFor({ events }) {
    const sizeCalculation = ({ bytes }) => bytes.length + 400;
    if (!caches.has(events)) caches.set(events, new LRUCache({ maxSize: MOST_BYTES, sizeCalculation }));
    return caches.get(events);
}

const selectCards = compiledOnce((db, { ids }) =>
    db
        .selectFrom('venues')
        .select([...VENUE_CARD_COLUMNS, VERSION.as('version')])
        .where(amongIds('id', ids)),
);

function writeCard(venue, now) {
    const card = toVenueCard(venue, now);
    // Midnights and clock changes fall on quarter hours.
    const quarterEnds = now - (now % QUARTER_MS) + QUARTER_MS;
    const until = Math.min(quarterEnds, Date.parse(card.openState.phases[0]?.endsAt) || Infinity);
    // Not a Buffer, which would keep the whole of the pool that it was cut from.
    const bytes = new TextEncoder().encode(writeShared(card).slice(0, -1));
    return { bytes, lat: venue.lat, lng: venue.lng, version: venue.version, from: +now, until };
}

/** The card of each of `rows`, in their order. */
async function cardsOf(ctx, rows) {
    const [kept, nowMs] = [cacheFor(ctx), ctx.now.getTime()];
    const cards = rows.map(({ id, version }) => {
        const card = kept.get(id);
        return card?.version === version && card.from <= nowMs && nowMs < card.until ? card : null;
    });
    const ids = rows.filter((_, at) => !cards[at]).map(({ id }) => id);
    for (const venue of ids.length > 0 ? await selectCards(ctx.db, { ids }) : []) {
        const card = writeCard(venue, ctx.now);
        kept.set(venue.id, card);
        cards[rows.findIndex(({ id }) => id === venue.id)] = card;
    }
    return cards;
}

/** A `foundPlaces` page as the bytes of its JSON, from rows of `{id, version, match, freeTimes}`. */
export async function writePage(ctx, rows, origin, nextCursor) {
    const pieces = [Buffer.from('{"items":[')];
    for (const [at, card] of (await cardsOf(ctx, rows)).entries()) {
        const { match, freeTimes } = rows[at];
        const own = writeOwn({ distanceKm: origin ? distanceKm(origin, card) : null, match, freeTimes });
        pieces.push(card.bytes, Buffer.from(`,${own.slice(1)}${at < rows.length - 1 ? ',' : ''}`));
    }
    pieces.push(Buffer.from(`],"nextCursor":${JSON.stringify(nextCursor)}}`));
    return Buffer.concat(pieces);
}
