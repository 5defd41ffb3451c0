import { CATEGORIES, DAY_MS } from '@city-plans/rules/constants.js';
import { sql } from 'kysely';
import { chordFrom, chordToKm } from '../search/nearness.js';
import { postIsLive } from '../posts/card.js';

const FRESH_DAYS = 30;
const NEWCOMER_REACH = 5;

/*
 * Cards are ordered by (-score, chord, venue_id, id). A card's `base` is its score without friends: the part that
 * holds still while someone pages. Neither plan scores the whole city.
 */

const proximity = (chord) => sql`greatest(0, 1 - ${chordToKm(chord)} / 20)`;

const NO_POSITION = [-2, 0, '00000000-0000-0000-0000-000000000000', '00000000-0000-0000-0000-000000000000'];

function positionSql(after) {
    const [score, chord, venueId, id] = after ?? NO_POSITION;
    const venue = sql`${score}::float8, ${chord}::float8, ${venueId}::uuid`;
    return { venue: sql`(${venue})`, card: sql`(${venue}, ${id}::uuid)` };
}

const liveIn = (city) => sql`venues.status = 'live' and venues.city = ${city.id}`;

/** A card for each row of `places`, and one for each of its posts. */
const cardsOf = (places, now) => sql`
    select 'place' as kind, id, id as venue_id, category, chord, created_at as added_at from ${places} places
    union all
    select posts.kind, posts.id, places.id, places.category, places.chord, posts.published_at
    from ${places} places, lateral (
        select * from posts where posts.venue_id = places.id and ${postIsLive(now)} offset 0
    ) posts`;

/**
 * 0.5·affinity + 0.3·proximity + 0.2·friends. Within a category only distance matters, so the best cards are among
 * the nearest places of each category, their posts, and whatever friends are going to.
 */
export function rankByTaste({ city, origin, affinities, going, after, lifted, size, now }) {
    const chord = chordFrom(origin);
    const position = positionSql(after);
    const friendCounts = [...going.values()].map(({ count }) => count);
    const base = (distance) => sql`(0.5 * taste.affinity + 0.3 * ${proximity(distance)})`;
    return sql`
        with taste as (
            select * from unnest(${CATEGORIES}::text[], ${affinities}::float8[]) taste (category, affinity)
        ), friends as (
            select * from unnest(${[...going.keys()]}::uuid[], ${friendCounts}::int[]) friends (id, going)
        ), nearest as (
            select near.* from taste, lateral (
                select id, category, created_at, ${chord} as chord from venues
                where ${liveIn(city)} and venues.category = taste.category
                    and (-${base(chord)}, ${chord}, venues.id) >= ${position.venue}
                order by ${chord}
                fetch first (${size + 1 + lifted.length}::int) rows with ties
            ) near
        ), cards as (
            ${cardsOf(sql`nearest`, now)}
            union
            select coalesce(posts.kind, 'place'), friends.id, venues.id, venues.category, ${chord},
                coalesce(posts.published_at, venues.created_at)
            from friends
            left join lateral (select * from posts where id = friends.id and ${postIsLive(now)} offset 0) posts on true
            join lateral (select * from venues where id = coalesce(posts.venue_id, friends.id) offset 0) venues
                on ${liveIn(city)}
        ), scored as (
            select cards.*, ${base(sql`chord`)} as base, 0.2 * least(1, coalesce(going, 0) / 5::float8) as lift
            from cards join taste using (category) left join friends using (id)
        )
        select *, base + lift as score from scored
        where (-base, chord, venue_id, id) > ${position.card} and right(id::text, 8) <> all(${lifted}::text[])
        order by score desc, chord, venue_id, id
        limit ${size}`;
}

/**
 * 0.7·proximity + 0.3·recency. It fills a page from the nearest places and their posts. Anything farther away could
 * only get onto that page by being newer than the page's last card, so those are the only others to look at.
 */
export function rankForNewcomer({ city, origin, asOf, after, size, now }) {
    const chord = chordFrom(origin);
    const position = positionSql(after);
    const freshSince = new Date(asOf - FRESH_DAYS * DAY_MS);
    const score = (distance, addedAt) => sql`(0.7 * ${proximity(distance)} + 0.3 * least(1, greatest(0,
        date_part('epoch', ${addedAt} - ${freshSince}::timestamptz) / ${(FRESH_DAYS * DAY_MS) / 1000}::float8)))`;
    const best = (cards) => sql`
        select *, score as base from (
            select *, ${score(sql`chord`, sql`added_at`)} as score from (${cards}) cards
        ) scored
        where (-score, chord, venue_id, id) > ${position.card}
        order by score desc, chord, venue_id, id
        limit ${size}`;
    return sql`
        with nearest as (
            select id, category, created_at, ${chord} as chord from venues
            where ${liveIn(city)}
                and (-${score(chord, sql`created_at`)}, ${chord}, venues.id) >= ${position.venue}
            order by ${chord}
            fetch first (${size * NEWCOMER_REACH}::int) rows with ties
        ), near_page as (
            ${best(cardsOf(sql`nearest`, now))}
        ), bar as (
            select greatest(added_at, ${freshSince}::timestamptz) as added_at from near_page
            order by score desc, chord, venue_id, id offset ${size - 1}
        )
        ${best(sql`
            select kind, id, venue_id, category, chord, added_at from near_page
            union all
            select * from (
                select 'place', id, id, category, ${chord} as chord, created_at from venues
                where ${liveIn(city)} and created_at > (select added_at from bar)
                union all
                select posts.kind, posts.id, venues.id, venues.category, ${chord}, posts.published_at
                from posts join venues on venues.id = posts.venue_id
                where ${liveIn(city)} and ${postIsLive(now)} and posts.published_at > (select added_at from bar)
            ) newer
            where chord > (select max(chord) from nearest)`)}`;
}
