import { findCity } from '@city-plans/rules/cities/index.js';
import { MINUTE_MS } from '@city-plans/rules/constants.js';
import { LRUCache } from 'lru-cache';
import { toLocal } from '../../time/zone.js';
import { isOpenAsAsked, venueFilters, weekMinuteOf } from '../search/filters.js';
import * as queries from './queries.js';

/*
 * Counting 50,000 places takes the database 30 ms and this process 2 ms, so the positions of a large city are kept
 * in memory. A trigger announces every change to them; the time limit only covers a lost announcement.
 */
const MOST_PLACES_KEPT = 1_000_000;
const FEWEST_WORTH_KEEPING = 500;
const KEPT_MS = 10 * MINUTE_MS;

const caches = new WeakMap();

async function readPositions({ db, now }, region, filters) {
    const inRegion = queries.inBox(region);
    if (!filters.openNow) return queries.selectPositions(db, [inRegion, venueFilters(filters, now)]);

    const isOpen = queries.hasFixedHoursOpenAt(weekMinuteOf(toLocal(now, findCity(filters.city).zone)));
    const [fixed, varying] = await Promise.all([
        queries.selectPositions(db, [inRegion, isOpen, venueFilters({ ...filters, openNow: false }, now)]),
        queries.selectWithVaryingHours(db, [inRegion, venueFilters(filters, now)]),
    ]);
    const open = varying.filter((venue) => isOpenAsAsked(venue, filters, now));
    return [...fixed, ...open.map(({ category, lat, lng }) => ({ category, lats: [lat], lngs: [lng] }))];
}

const countOf = (groups) => groups.reduce((sum, { lats }) => sum + lats.length, 0);

function cacheFor(events) {
    if (!caches.has(events)) {
        const renew = () =>
            caches.set(events, new LRUCache({ maxSize: MOST_PLACES_KEPT, sizeCalculation: countOf, ttl: KEPT_MS }));
        // A new cache rather than a cleared one, so that a read that began before the change is not kept.
        events.on('map', renew).on('resumed', renew);
        renew();
    }
    return caches.get(events);
}

function wholeDegreesAround({ west, south, east, north }) {
    const [low, high] = [Math.floor(west), Math.ceil(east)];
    const goesRound = west > east && low <= high;
    return {
        west: goesRound ? -180 : low,
        south: Math.floor(south),
        east: goesRound ? 180 : high,
        north: Math.ceil(north),
    };
}

/** The positions of the venues that pass the filters, in and around a box, as groups of `{lats, lngs}`. */
export async function positionsAround(ctx, box, { category, city, openNow }) {
    const region = wholeDegreesAround(box);
    const key = JSON.stringify([region, city, openNow && Math.floor(ctx.now / MINUTE_MS)]);
    const cache = cacheFor(ctx.events);
    let groups = cache.get(key);
    if (!groups) {
        groups = await readPositions(ctx, region, { city, openNow });
        if (countOf(groups) >= FEWEST_WORTH_KEEPING) cache.set(key, groups);
    }
    return category ? groups.filter((group) => group.category === category) : groups;
}
