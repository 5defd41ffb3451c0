import { useEffect, useRef } from 'react';

/** A ref to the newest `value`, for a listener that must keep its place among others. */
export function useLatest(value) {
    const ref = useRef(value);
    useEffect(() => {
        ref.current = value;
    });
    return ref;
}
