import { findCity, nearestCity } from '@city-plans/rules/cities/index.js';
import { focusManager } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { usePreference } from '../hooks/usePreference';
import { findPosition } from '../services/location';

const CityContext = createContext(null);

export function CityProvider({ children }) {
    // The last position is kept with the choice, so that a start with no signal asks for the feed it has stored.
    const [choice, setChoice, isLoaded] = usePreference('city');
    const [locationStatus, setLocationStatus] = useState('unasked');
    const followsPosition = Boolean(choice?.position);
    const cityId = choice?.cityId;

    const chooseCity = useCallback((id) => setChoice({ cityId: id, position: null }), [setChoice]);

    const follow = useCallback(
        ({ status, position }) => {
            setLocationStatus(status);
            if (position) setChoice({ cityId: nearestCity(position).id, position });
            return position;
        },
        [setChoice],
    );

    useEffect(() => {
        if (!followsPosition) return undefined;
        let isCurrent = true;
        async function refresh() {
            const found = await findPosition({ ask: false });
            if (!isCurrent) return;
            follow(found);
            if (found.status === 'denied') chooseCity(cityId);
        }
        refresh();
        const stop = focusManager.subscribe((focused) => focused && refresh());
        return () => {
            isCurrent = false;
            stop();
        };
    }, [followsPosition, cityId, follow, chooseCity]);

    const value = useMemo(
        () => ({
            city: (choice && findCity(choice.cityId)) ?? null,
            position: choice?.position ?? null,
            locationStatus,
            chooseCity,
            locate: () => findPosition({ ask: true }).then(follow),
        }),
        [choice, locationStatus, chooseCity, follow],
    );

    return <CityContext value={value}>{isLoaded ? children : null}</CityContext>;
}

export const useCity = () => useContext(CityContext);
