import { MINUTE_MS } from '@city-plans/rules/constants.js';
import * as Location from 'expo-location';

const FIX_TIMEOUT_MS = 10_000;

// About ten metres: finer would only defeat the cache.
const round = (degrees) => Number(degrees.toFixed(4));

function currentFix(ask) {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new Error('No position in time')), FIX_TIMEOUT_MS);
        // With location switched off, Android would offer to switch it on each time that the app comes forward.
        Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: ask })
            .then(resolve, reject)
            .finally(() => clearTimeout(timer));
    });
}

/** Resolves with `{status: 'granted' | 'denied' | 'unavailable', position}`. Only `ask` shows the system's prompt. */
export async function findPosition({ ask }) {
    try {
        const { granted } = await (ask
            ? Location.requestForegroundPermissionsAsync()
            : Location.getForegroundPermissionsAsync());
        if (!granted) return { status: 'denied', position: null };

        const { coords } =
            (await Location.getLastKnownPositionAsync({ maxAge: 5 * MINUTE_MS })) ?? (await currentFix(ask));
        return { status: 'granted', position: { lat: round(coords.latitude), lng: round(coords.longitude) } };
    } catch {
        return { status: 'unavailable', position: null };
    }
}
