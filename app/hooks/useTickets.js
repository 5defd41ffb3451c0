import { useSession } from '../context/SessionContext';
import { invalidate, queryClient } from '../services/queryClient';
import { useApiQuery, usePagedQuery } from './useApi';

const listKey = (segment) => ['tickets', 'list', segment];
const ticketKey = (id) => ['tickets', 'one', id];
const KEPT = { meta: { persist: true } };

// A ticket that is written to the cache before any screen has asked for it must be stored too.
queryClient.setQueryDefaults(['tickets', 'list'], KEPT);
queryClient.setQueryDefaults(['tickets', 'one'], KEPT);

export function useTickets(segment) {
    const { isSignedIn } = useSession();
    // Every upcoming ticket in one page, so that all of them open offline.
    const query = { segment, limit: segment === 'upcoming' ? 100 : 20 };
    return usePagedQuery(listKey(segment), '/tickets', { query, enabled: isSignedIn });
}

function listedSince(id, moment) {
    return ['upcoming', 'past']
        .map((segment) => queryClient.getQueryState(listKey(segment)))
        .filter((list) => list?.data && list.dataUpdatedAt > moment)
        .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)
        .flatMap((list) => list.data.pages.flatMap((page) => page.items))
        .find((ticket) => ticket.id === id);
}

/** The newest copy of a ticket that the phone has, whether it came alone or in a list. */
export function useTicket(id) {
    const { isSignedIn } = useSession();
    const query = useApiQuery(ticketKey(id), `/tickets/${id}`, { enabled: isSignedIn, staleTime: 0 });
    return { ...query, data: listedSince(id, query.dataUpdatedAt) ?? query.data };
}

/** Stores a ticket the moment it is bought, and lists it, in case the signal goes before the next fetch. */
export function keepTicket(ticket) {
    queryClient.setQueryData(listKey(ticket.isUpcoming ? 'upcoming' : 'past'), (list) => {
        const [first = { items: [], nextCursor: null }, ...rest] = list?.pages ?? [];
        const items = [ticket, ...first.items.filter(({ id }) => id !== ticket.id)];
        return { pageParams: [null], ...list, pages: [{ ...first, items }, ...rest] };
    });
    queryClient.setQueryData(ticketKey(ticket.id), ticket);
    invalidate([['tickets', 'list'], ['post', ticket.postId], ['place'], ['feed'], ['events']]);
}
