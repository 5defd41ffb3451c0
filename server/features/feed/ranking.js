import { CATEGORIES, DAY_MS } from '@city-plans/rules/constants.js';
import { sql } from 'kysely';
import { unseen } from '../../db/sql.js';
import { postIsLive } from '../posts/card.js';
import { isInCategory } from '../search/filters.js';
import { chordFrom, chordToKm } from '../search/nearness.js';

const FRESH_DAYS = 30;
const FRESH_SECONDS = sql.lit((FRESH_DAYS * DAY_MS) / 1000);
const NEWEST_SAMPLE = sql.lit(150);
const NO_ID = '00000000-0000-0000-0000-000000000000';
const BEFORE_ALL = [-2, 0, NO_ID, NO_ID];

/*
 * Cards are ordered by (-score, chord, venue_id, id). A card's `base` is its score without friends: the part that
 * holds still while someone pages. Neither plan scores the whole city.
 */
const ORDER = sql`score desc, chord, venue_id, id`;

const proximity = (chord) => sql`greatest(0, 1 - ${chordToKm(chord)} / 20)`;

function positionsOf(after) {
    const [score, chord, venueId, id] = after ?? BEFORE_ALL;
    const venue = sql`${score}::float8, ${chord}::float8, ${venueId}::uuid`;
    return { venue: sql`(${venue})`, card: sql`(${venue}, ${id}::uuid)` };
}

const isLiveIn = (city) => sql`venues.status = 'live' and venues.city = ${city.id}`;

/** The `count` nearest venues that meet `where` and whose base score puts them at or after the cursor. */
const nearestVenues = ({ origin, after }, where, base, count) => sql`(
    select id, category, created_at, ${chordFrom(origin)} as chord from venues
    where ${where} and ${after ? sql`(-${base}, ${chordFrom(origin)}, venues.id) >= ${positionsOf(after).venue}` : sql`true`}
    order by chord
    fetch first ${unseen(count, 'int')} rows with ties)`;

/** A card for each row of `nearest`, and one for each of its posts. "offset 0" keeps to one look-up a venue. */
const nearestCards = (now) => sql`
    select 'place' as kind, id, id as venue_id, category, chord, created_at as added_at from nearest
    union all
    select posts.kind, posts.id, nearest.id, nearest.category, nearest.chord, posts.published_at
    from nearest, lateral (select * from posts where posts.venue_id = nearest.id and ${postIsLive(now)} offset 0) posts`;

/**
 * 0.5·affinity + 0.3·proximity + 0.2·friends. Within a category only distance matters, so the best cards are among
 * the nearest places of each category, their posts, and whatever friends are going to.
 */
export function rankByTaste(feed) {
    const { city, origin, affinities, going, after, lifted, size, now } = feed;
    const base = (affinity, chord) => sql`(0.5 * ${affinity}::float8 + 0.3 * ${proximity(chord)})`;
    const nearest = CATEGORIES.map((category, index) =>
        nearestVenues(
            feed,
            sql`${isLiveIn(city)} and ${isInCategory(category)}`,
            base(affinities[index], chordFrom(origin)),
            // The cursor's own venue, and any that friends brought forward, have been shown already.
            size + 1 + lifted.length,
        ),
    );
    const affinity = sql`(${affinities}::float8[])[array_position(${CATEGORIES}::text[], category)]`;
    const friendCounts = [...going.values()].map(({ count }) => count);
    return sql`
        with friends (id, going) as (
            select * from unnest(${unseen([...going.keys()], 'uuid[]')}, ${unseen(friendCounts, 'int[]')})
        ), nearest as (
            ${sql.join(nearest, sql` union all `)}
        ), cards as (
            select *, 0 as going from (${nearestCards(now)}) near where id not in (select id from friends)
            union all
            select coalesce(posts.kind, 'place'), friends.id, venues.id, venues.category, ${chordFrom(origin)},
                coalesce(posts.published_at, venues.created_at), going
            from friends
            left join lateral (select * from posts where id = friends.id and ${postIsLive(now)} offset 0) posts on true
            join lateral (select * from venues where id = coalesce(posts.venue_id, friends.id) offset 0) venues
                on ${isLiveIn(city)}
        )
        select *, base + 0.2 * least(1, going / 5::float8) as score
        from (select *, ${base(affinity, sql`chord`)} as base from cards) scored
        where (-base, chord, venue_id, id) > ${positionsOf(after).card}
            and right(id::text, 8) <> all(${unseen(lifted, 'text[]')}::text[])
        order by ${ORDER}
        limit ${unseen(size, 'int')}`;
}

/**
 * 0.7·proximity + 0.3·recency. A first page is made from the nearest places and their posts. Every other card is
 * farther away, so to get onto the page it has to be newer than the page's last card. A sample of the newest cards
 * raises that bar further, and then only the cards above the bar are scored.
 */
export function rankForNewcomer(feed) {
    const { city, origin, asOf, after, size, now } = feed;
    const chord = chordFrom(origin);
    const freshSince = sql`${new Date(asOf - FRESH_DAYS * DAY_MS)}::timestamptz`;
    const score = (distance, addedAt) => sql`(0.7 * ${proximity(distance)}
        + 0.3 * least(1, greatest(0, date_part('epoch', ${addedAt} - ${freshSince}) / ${FRESH_SECONDS})))`;
    const best = (cards) => sql`
        select * from (select *, ${score(sql`chord`, sql`added_at`)} as score from (${cards}) cards) scored
        where (-score, chord, venue_id, id) > ${positionsOf(after).card}
        order by ${ORDER} limit ${unseen(size, 'int')}`;
    const lastOf = (page) => sql`(select * from ${page} order by ${ORDER} offset ${unseen(size - 1, 'int')}) last`;
    const postChord = chordFrom(origin, sql`venue_position`);
    const withNewer = (since, most, couldRank = sql`true`) => sql`
        select kind, id, venue_id, category, chord, added_at from near_page
        union all
        select * from (
            (select 'place', id, id, category, ${chord} as chord, created_at from venues
                where ${isLiveIn(city)} and created_at > ${since} order by created_at desc limit ${most})
            union all
            select posts.kind, posts.id, venues.id, venues.category, ${chord}, posts.published_at
            from (select kind, id, venue_id, published_at from posts
                where ${postIsLive(now)} and published_at > ${since} and ${couldRank}
                order by published_at desc limit ${most}) posts
            join lateral (select * from venues where id = posts.venue_id offset 0) venues on ${isLiveIn(city)}
        ) newer
        where chord > (select chord from edge)`;
    const reachesBar = sql`${score(postChord, sql`published_at`)} >= coalesce((select score from high_bar), 0)`;
    return sql`
        with nearest as (
            ${nearestVenues(feed, isLiveIn(city), score(chord, sql`created_at`), size + 1)}
        ), edge as (
            select max(chord) as chord from nearest
        ), near_page as (
            ${best(nearestCards(now))}
        ), low_bar as (
            select greatest(added_at, ${freshSince}) as added_at from ${lastOf(sql`near_page`)}
        ), trial_page as (
            ${best(withNewer(sql`(select added_at from low_bar)`, NEWEST_SAMPLE))}
        ), high_bar as (
            -- The age at which a card just past the edge would match the trial page's last; a second allows for rounding.
            select last.score, greatest(low_bar.added_at, ${freshSince} + make_interval(
                secs => (last.score - 0.7 * ${proximity(sql`edge.chord`)}) / 0.3 * ${FRESH_SECONDS} - 1
            )) as added_at
            from low_bar, edge, ${lastOf(sql`trial_page`)}
        )
        select *, score as base from (${best(withNewer(sql`(select added_at from high_bar)`, sql`all`, reachesBar))}) page
        order by ${ORDER}`;
}
