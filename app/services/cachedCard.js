import { queryClient } from './queryClient';

// Deep enough for a paged feed: pages, a page, its items, a card, its venue.
const CARD_DEPTH = 5;

function findIn(data, isWanted, depth) {
    if (typeof data !== 'object' || data === null) return undefined;
    if (isWanted(data)) return data;
    if (depth === 0) return undefined;
    for (const part of Object.values(data)) {
        const card = findIn(part, isWanted, depth - 1);
        if (card) return card;
    }
    return undefined;
}

/** The record with this `id` from whichever list last loaded it. `field` is one that only a whole card has. */
export function cachedCard(id, field) {
    const replies = queryClient
        .getQueryCache()
        .getAll()
        .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
        .map((query) => query.state.data);
    return findIn(replies, (record) => record.id === id && field in record, CARD_DEPTH + 1);
}
