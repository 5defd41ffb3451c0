import { useEffect, useState, useSyncExternalStore } from 'react';
import { createCheckout } from '../services/checkout';
import { useDebounced } from './useDebounced';

/** Keeps seats held for `order` while it is not null, and gives them back when the screen closes. */
export function useCheckout(postId, order) {
    const [checkout] = useState(() => createCheckout(postId));
    const state = useSyncExternalStore(checkout.subscribe, checkout.getState);
    const settledOrder = useDebounced(order, 300);

    useEffect(() => {
        if (settledOrder) checkout.hold(settledOrder);
    }, [checkout, settledOrder]);

    useEffect(() => () => void checkout.leave(), [checkout]);

    return { ...state, pay: checkout.pay };
}
