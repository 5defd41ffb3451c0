import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { createCheckout } from '../services/checkout';
import { useDebounced } from './useDebounced';

/** Keeps seats held for `order` while it is not null, and gives them back when the screen closes. `onDone` gets the ticket. */
export function useCheckout(postId, order, onDone) {
    const [checkout] = useState(() => createCheckout(postId));
    const state = useSyncExternalStore(checkout.subscribe, checkout.getState);
    const settledOrder = useDebounced(order, 300);

    useEffect(() => {
        if (settledOrder) checkout.hold(settledOrder);
    }, [checkout, settledOrder]);

    const finish = useRef(onDone);
    useEffect(() => {
        if (state.ticket) finish.current(state.ticket);
    }, [state.ticket]);

    useEffect(() => () => void checkout.leave(), [checkout]);

    return { ...state, pay: checkout.pay };
}
