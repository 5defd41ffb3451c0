export const NO_ANSWER = 'no answer';

export const isActive = ({ status }) => status === 'requested' || status === 'confirmed';

export const hasStarted = ({ startsAt }, nowMs) => nowMs >= new Date(startsAt).getTime();

/**
 * A request still unanswered at its start is declined from that moment, whether or not that is stored yet.
 * A change is not: the server puts the earlier booking back.
 */
export const asOf = (reservation, nowMs) =>
    reservation.status === 'requested' && !reservation.changedFrom && hasStarted(reservation, nowMs)
        ? { ...reservation, status: 'declined', reason: NO_ANSWER }
        : reservation;

/** What a reservation shows: its status, or `awaiting` for a request that is overdue, or `visited` once it is over. */
export function stageAt(reservation, nowMs) {
    const { status } = asOf(reservation, nowMs);
    if (status === 'requested' && nowMs >= Date.parse(reservation.answerDueAt)) return 'awaiting';
    if (status === 'confirmed' && nowMs >= Date.parse(reservation.endsAt)) return 'visited';
    return status;
}

export const guestsOf = (reservations) => reservations.reduce((guests, { partySize }) => guests + partySize, 0);
