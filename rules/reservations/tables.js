import { MINUTE_MS } from '../constants.js';
import { MAX_PARTY, SLOT_MINUTES } from './limits.js';
import { guestsOf } from './status.js';

/*
 * A floor is `{tables, stays, stayMinutes, maxArrivals}`. A stay is an active reservation as
 * `{tableId, partySize, start, end}`, in epoch milliseconds; its end is the first moment that the table is free.
 */

const seats = (table, partySize) => table.minSeats <= partySize && partySize <= table.maxSeats;

export const stayFrom = (start, partySize, stayMinutes) => ({ partySize, start, end: start + stayMinutes * MINUTE_MS });

export function freeTables({ tables, stays }, { start, end }) {
    const taken = new Set(stays.filter((stay) => stay.start < end && start < stay.end).map((stay) => stay.tableId));
    return tables.filter((table) => !taken.has(table.id));
}

const smallest = (tables) => tables.sort((a, b) => a.maxSeats - b.maxSeats || b.minSeats - a.minSeats)[0] ?? null;

const smallestFreeTable = (floor, stay) =>
    smallest(freeTables(floor, stay).filter((table) => seats(table, stay.partySize)));

/** For the venue's own use: a table's minimum only keeps online bookings off it. */
export const smallestTableWithRoom = (floor, stay) =>
    smallestFreeTable(floor, stay) ??
    smallest(freeTables(floor, stay).filter((table) => stay.partySize <= table.maxSeats));

function guestsArriving(stays, start) {
    const inSlot = stays.filter((stay) => start <= stay.start && stay.start < start + SLOT_MINUTES * MINUTE_MS);
    return guestsOf(inSlot);
}

/** `{tableId}` if a party can start then, else null. A venue that lists no tables has room, at no table. */
export function findRoom(floor, start, partySize) {
    if (floor.maxArrivals && guestsArriving(floor.stays, start) + partySize > floor.maxArrivals) return null;
    if (floor.tables.length === 0) return { tableId: null };
    const table = smallestFreeTable(floor, stayFrom(start, partySize, floor.stayMinutes));
    return table && { tableId: table.id };
}

/** Why a party could not be booked even on an empty day, or null. */
export function partyProblem({ tables, maxArrivals }, partySize) {
    const largestTable = tables.length > 0 ? Math.max(...tables.map((table) => table.maxSeats)) : MAX_PARTY;
    const largest = Math.min(largestTable, maxArrivals ?? MAX_PARTY);
    if (partySize > largest) {
        return { code: 'party_too_large', message: `The largest party that can book here is ${largest}.` };
    }
    if (tables.length === 0 || tables.some((table) => seats(table, partySize))) return null;
    return { code: 'no_table_fits', message: `No table here is set for a party of ${partySize}.` };
}

/**
 * Fits stays to a new list of tables. A stay keeps its table while that has room for it; the others take the
 * smallest that is free, earliest first. Gives the stays that moved, with a null `tableId` where none was left.
 */
export function reseat(tables, stays) {
    const keepsTable = (stay) => tables.some((table) => table.id === stay.tableId && stay.partySize <= table.maxSeats);
    const seated = stays.filter(keepsTable);
    return stays
        .filter((stay) => !keepsTable(stay))
        .sort((a, b) => a.start - b.start || b.partySize - a.partySize)
        .map((stay) => {
            const moved = { ...stay, tableId: smallestTableWithRoom({ tables, stays: seated }, stay)?.id ?? null };
            seated.push(moved);
            return moved;
        });
}

/** Tables in lists of one size each, smallest first. */
export function groupBySize(tables) {
    const groups = new Map();
    for (const table of [...tables].sort((a, b) => a.maxSeats - b.maxSeats || a.minSeats - b.minSeats)) {
        const size = `${table.minSeats}-${table.maxSeats}`;
        groups.set(size, [...(groups.get(size) ?? []), table]);
    }
    return [...groups.values()];
}

/** Adds `count` tables of one size, named with the lowest numbers that are not in use. */
export function withMoreTables(tables, count, { minSeats, maxSeats }) {
    const names = new Set(tables.map(({ name }) => name));
    const added = [];
    for (let number = 1; added.length < count; number += 1) {
        if (!names.has(String(number))) added.push({ name: String(number), minSeats, maxSeats });
    }
    return [...tables, ...added];
}
