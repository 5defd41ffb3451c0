import { useMemo } from 'react';
import { useReservations } from './useReservations';
import { useTickets } from './useTickets';

const toEntry = (kind, startsAt) => (record) => ({ id: record.id, kind, record, time: Date.parse(startsAt(record)) });
const ticketEntry = toEntry('ticket', (ticket) => ticket.post.startsAt);
const reservationEntry = toEntry('reservation', (reservation) => reservation.startsAt);

/** Tickets and reservations as one list in order of time, in the shape that PagedList takes. */
export function useAgenda(segment) {
    const tickets = useTickets(segment);
    const reservations = useReservations(segment);
    const sources = [tickets, reservations];

    const items = useMemo(() => {
        const rank = ({ time }) => (segment === 'upcoming' ? time : -time);
        const lists = [
            [tickets.items.map(ticketEntry), tickets.hasNextPage],
            [reservations.items.map(reservationEntry), reservations.hasNextPage],
        ];
        // Beyond the last loaded entry of a list that has more, rows would later be slotted in between.
        const horizon = Math.min(...lists.map(([entries, hasMore]) => (hasMore ? rank(entries.at(-1)) : Infinity)));
        return lists
            .flatMap(([entries]) => entries)
            .filter((entry) => rank(entry) <= horizon)
            .sort((a, b) => rank(a) - rank(b));
    }, [segment, tickets.items, tickets.hasNextPage, reservations.items, reservations.hasNextPage]);

    const missing = sources.find((source) => source.data === undefined);
    const any = (flag) => sources.some((source) => source[flag]);
    return {
        items,
        // One list that has loaded is worth showing, but an empty one proves nothing about the other.
        data: missing && items.length === 0 ? undefined : items,
        error: missing?.error,
        fetchStatus: missing?.fetchStatus,
        isRefetchError: any('isRefetchError') || any('isLoadingError'),
        hasNextPage: any('hasNextPage'),
        isFetchingNextPage: any('isFetchingNextPage'),
        isFetchNextPageError: any('isFetchNextPageError'),
        refetch: () => Promise.all(sources.map((source) => source.refetch())),
        fetchNextPage: (options) => sources.forEach((source) => source.hasNextPage && source.fetchNextPage(options)),
    };
}
