import { sql } from 'kysely';
import { PLAN_EACH_TIME } from '../../db/pool.js';
import { allOf } from '../search/filters.js';
import { longitudeRanges } from './clustering.js';

const PLAN = sql.raw(PLAN_EACH_TIME);
const ADDRESSES_WEIGHED = 100;

// Plain comparisons, unlike the search's nearness index, can be answered from `venues_on_map` alone.
export function inBox(box) {
    const longitudes = longitudeRanges(box).map(([west, east]) => sql`lng between ${west} and ${east}`);
    return sql`lat between ${box.south} and ${box.north} and (${sql.join(longitudes, sql` or `)})`;
}

export const hasFixedHoursOpenAt = (weekMinute) => sql`fixed_open_minutes @> ${weekMinute}::int`;

/** `{category, lats, lngs}` for each category. JSON is far quicker to parse than rows or SQL arrays. */
export async function selectPositions(db, conditions) {
    const { rows } = await sql`${PLAN}
        select category, json_agg(lat) as lats, json_agg(lng) as lngs
        from venues where ${allOf(conditions)} group by category`.execute(db);
    return rows;
}

export async function selectWithVaryingHours(db, conditions) {
    const { rows } = await sql`${PLAN}
        select category, lat, lng, schedule, zone from venues
        where fixed_open_minutes is null and ${allOf(conditions)}`.execute(db);
    return rows;
}

/** `offset 0` keeps this as one look-up in the index for each point. */
export async function selectVenuesAt(db, points, filters) {
    const [lats, lngs] = ['lat', 'lng'].map((axis) => points.map((point) => point[axis]));
    const { rows } = await sql`
        select id, name, category, lat, lng, schedule, zone from (
            select here.* from unnest(${lats}::float8[], ${lngs}::float8[]) spot (y, x), lateral (
                select * from venues where status = 'live' and lat = y and lng = x offset 0
            ) here
        ) venues where ${filters}`.execute(db);
    return rows;
}

export async function foldAddress(db, text) {
    const { rows } = await sql`select trim(fold_address(${text})) as folded`.execute(db);
    return rows[0].folded;
}

/** Addresses with a word that starts with each of `words`, which are folded and so hold no wildcards. */
export async function selectAddresses(db, words, filters, limit) {
    const matches = words.map((word) => sql`search_address like ${`% ${word}%`}`);
    const { rows } = await sql`${PLAN}
        select label, city, area, lat, lng from (
            select distinct on (search_address, city) address as label, search_address, city, area, lat, lng
            from (select * from venues where ${allOf([filters, ...matches])} limit ${sql.lit(ADDRESSES_WEIGHED)}) venues
        ) addresses
        order by similarity(search_address, ${words.join(' ')}) desc, label limit ${limit}`.execute(db);
    return rows;
}
