import { messageOf } from './ApiError';
import { http, newIdempotencyKey } from './http';
import { openLink } from './links';
import { logger } from './logger';
import { invalidate } from './queryClient';

const ASK_EVERY_MS = 2000;
const SETTLED = ['valid', 'used', 'refunded'];

export const holdCovers = (hold, order) => hold?.ticketTypeId === order.ticketTypeId && hold.qty === order.qty;

const isUnderWay = (ticket) => ['started', 'pending'].includes(ticket.payment?.status);
const mayHaveCharged = (error) => error.code !== 'offline' && (error.status === 0 || error.status >= 500);

/**
 * One visit to checkout. Its state is `{phase, hold, problem}`, where the phase is `choosing`, `paying`, `waiting`
 * (until the server knows what became of a payment) or `done` (with the `ticket`). Calls run one after another, so
 * a slow hold cannot overtake a later one.
 */
export function createCheckout(postId) {
    const listeners = new Set();
    const keys = new Map();
    let state = { phase: 'choosing', hold: null, problem: null };
    let queue = Promise.resolve();
    let timer;

    function update(changes) {
        state = { ...state, ...changes };
        listeners.forEach((listener) => listener());
    }

    const inTurn = (work) => (queue = queue.then(work).catch(fail));
    const refresh = () => invalidate([['post', postId], ['tickets']]);

    function fail(error) {
        if (error.code === 'payment_in_progress') return watch(error.details.ticketId);
        update({ phase: 'choosing', problem: messageOf(error), ...(error.code === 'hold_expired' && { hold: null }) });
        refresh();
    }

    function receive(ticket, problem = null) {
        if (SETTLED.includes(ticket.status)) return update({ phase: 'done', ticket });
        // Counted from the server's own figure, since the phone's clock may be wrong.
        const hold = { ...ticket, endsAt: Date.now() + (ticket.holdSecondsLeft ?? 0) * 1000 };
        if (!isUnderWay(ticket)) return update({ hold, problem, ...(problem && { phase: 'choosing' }) });
        update({ hold });
        watch(ticket.id, ASK_EVERY_MS);
    }

    function watch(ticketId, delay = 0) {
        update({ phase: 'waiting', problem: null });
        timer = setTimeout(async () => {
            if (listeners.size === 0) return;
            const ticket = await http.get(`/tickets/${ticketId}/payment`, {}, { background: true }).catch(() => null);
            if (!ticket) return watch(ticketId, ASK_EVERY_MS);
            receive(ticket, ticket.payment?.declineReason ?? "That payment didn't go through. You can pay again.");
        }, delay);
    }

    async function placeOrder(order) {
        // The key lasts until an answer comes, so that asking again for free tickets gives the same ones.
        const name = `${order.ticketTypeId} ${order.qty}`;
        if (!keys.has(name)) keys.set(name, newIdempotencyKey());
        receive(await http.post('/tickets/checkout', order, { idempotencyKey: keys.get(name) }));
        keys.delete(name);
        refresh();
    }

    async function charge(ticketId) {
        try {
            const ticket = await http.post('/payments/intent', { ticketId }, { idempotencyKey: newIdempotencyKey() });
            if (ticket.payment?.status === 'pending') openLink(ticket.payment.url);
            receive(ticket, "That payment didn't go through. You can pay again.");
        } catch (error) {
            if (!mayHaveCharged(error) && error.code !== 'ticket_refunded') throw error;
            watch(ticketId);
        }
    }

    return {
        getState: () => state,
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },

        hold: (order) =>
            inTurn(() => {
                if (state.phase !== 'choosing') return undefined;
                return holdCovers(state.hold, order) ? update({ problem: null }) : placeOrder(order);
            }),

        /** Never charges more or less than `shownTotal`, the figure on the button. */
        pay(order, shownTotal) {
            if (state.phase !== 'choosing') return;
            update({ phase: 'paying', problem: null });
            inTurn(async () => {
                if (state.phase !== 'paying') return;
                if (!holdCovers(state.hold, order) || state.hold.endsAt <= Date.now()) await placeOrder(order);
                if (state.phase !== 'paying') return;
                if (state.hold.totalMinor === shownTotal) await charge(state.hold.id);
                else update({ phase: 'choosing', problem: 'The price has changed. Check the new total.' });
            });
        },

        /** Gives the seats back, unless money may be on its way for them. */
        leave: () =>
            inTurn(async () => {
                clearTimeout(timer);
                if (state.phase === 'choosing' && state.hold) {
                    await http.post(`/tickets/${state.hold.id}/release`, {}, { background: true }).catch(logger.warn);
                    update({ hold: null });
                }
                refresh();
            }),
    };
}
