import { distanceKm } from '@city-plans/rules/geo.js';
import { sql } from 'kysely';
import { boolean, extend, instant, integer, media, number, object, string } from '../../http/shapes.js';
import { merged } from '../../merged.js';
import { toLocal, toLocalDate } from '../../time/zone.js';
import { seatsLeft } from '../tickets/stock.js';

/** The condition on `posts` for "published and not ended". Whether the venue is live is the caller's to add. */
export const postIsLive = (now) =>
    sql`(posts.status = 'published' and (posts.ends_at is null or posts.ends_at > ${now}))`;

/** What `toPostSummary` reads, from `posts` joined to `venues`. Prefixed, so that they can sit beside a ticket's. */
export const POST_SUMMARY_COLUMNS = [
    ...['kind', 'title', 'startsAt', 'endsAt', 'endIsAssumed', 'cancelledAt'].map((column) => `posts.${column}`),
    ...['posts.id as postId', 'posts.status as postStatus', 'posts.cover as postCover', 'venues.cover as venueCover'],
    ...['venues.id as venueId', 'venues.name as venueName'],
    ...['category', 'city', 'area', 'address', 'lat', 'lng', 'zone'].map((column) => `venues.${column}`),
];

// The lowest price is that of a type still on sale, while there is one.
const ticketOffer = (now) => sql`(
    select json_build_object('priceMinor', price_minor, 'currency', currency, 'remaining', sum(seats) over ())
    from (select price_minor, currency, ${seatsLeft(now)} as seats from ticket_types where post_id = posts.id) types
    order by seats = 0, currency <> venues.currency, price_minor limit 1
)`;

/** What `toPostCard` reads, from `posts` joined to `venues`. */
const postCardColumns = (now) => [...POST_SUMMARY_COLUMNS, ticketOffer(now).as('ticketOffer')];

export const postSummary = object({
    id: string,
    kind: string,
    title: string,
    status: string,
    cancelledAt: instant,
    cover: media,
    startsAt: instant,
    endsAt: instant,
    startsLocal: string,
    endsLocal: string,
    endIsAssumed: boolean,
    venueId: string,
    venue: object({
        ...{ id: string, name: string, category: string, city: string, area: string, address: string },
        ...{ lat: number, lng: number },
    }),
});

export const postCard = extend(postSummary, {
    venueToday: string,
    priceFromMinor: integer,
    currency: string,
    remaining: integer,
    soldOut: boolean,
    distanceKm: number,
});

/** A post past its end reads as `ended`, and one with no picture borrows its venue's. */
export function toPostSummary(row, now) {
    const { kind, title, cancelledAt, startsAt, endsAt, endIsAssumed, venueId, zone } = row;
    const { category, city, area, address, lat, lng } = row;
    const isOver = row.postStatus === 'published' && endsAt !== null && endsAt <= now;
    return {
        id: row.postId,
        ...{ kind, title, cancelledAt, startsAt, endsAt, endIsAssumed, venueId },
        status: isOver ? 'ended' : row.postStatus,
        cover: row.postCover ?? row.venueCover,
        startsLocal: startsAt && toLocal(startsAt, zone),
        endsLocal: endsAt && toLocal(endsAt, zone),
        venue: { id: venueId, name: row.venueName, category, city, area, address, lat, lng },
    };
}

/** A post as lists show it. Price and `remaining` are null when it has no tickets. `origin` is where the viewer is. */
export const toPostCard = (row, now, origin) =>
    merged(toPostSummary(row, now), {
        venueToday: toLocalDate(now, row.zone),
        priceFromMinor: row.ticketOffer?.priceMinor ?? null,
        currency: row.ticketOffer?.currency ?? null,
        remaining: row.ticketOffer?.remaining ?? null,
        soldOut: row.ticketOffer?.remaining === 0,
        distanceKm: origin ? distanceKm(origin, row) : null,
    });

/** The start of a query for cards: add conditions and an order, then map its rows with `toPostCard`. */
export const selectPostCards = ({ db, now }, posts = 'posts') =>
    db.selectFrom(posts).innerJoin('venues', 'venues.id', 'posts.venueId').select(postCardColumns(now));
