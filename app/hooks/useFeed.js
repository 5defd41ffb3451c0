import { useEffect, useRef } from 'react';
import { useCity } from '../context/CityContext';
import { usePagedQuery } from './useApi';

/** The position is not in the key, so that the stored feed still shows after a walk with no signal. */
export function useFeed() {
    const { city, position } = useCity();
    const query = { city: city.id, ...position };
    const feed = usePagedQuery(['feed', city.id], '/feed', { query, meta: { persist: true } });

    // To about 100 m, so that a drifting fix does not reshuffle the cards.
    const spot = position && `${position.lat.toFixed(3)},${position.lng.toFixed(3)}`;
    const lastSpot = useRef(spot);
    const { refetch } = feed;
    useEffect(() => {
        if (lastSpot.current === spot) return;
        lastSpot.current = spot;
        refetch();
    }, [spot, refetch]);

    return feed;
}
