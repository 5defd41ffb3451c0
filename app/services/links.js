import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { apiUrl } from './http';
import { logger } from './logger';

// Addresses come from owners and from OpenStreetMap, so a script or an app's own scheme must not open.
const SAFE_LINK = /^(https?|mailto|tel|geo|maps):/i;

/** Opens an address, or a path on our server. Resolves with whether it did. */
export async function openLink(url) {
    const address = apiUrl(url);
    if (!SAFE_LINK.test(address)) return false;
    try {
        // In a browser, Linking would leave the app instead of opening a tab.
        if (Platform.OS === 'web' && address.startsWith('http')) globalThis.open(address, '_blank', 'noopener');
        else await Linking.openURL(address);
        return true;
    } catch (error) {
        logger.warn('Could not open a link', error);
        return false;
    }
}

export const callPhone = (phone) => openLink(`tel:${phone.replace(/[^\d+]/g, '')}`);

/** Null in a browser, where a page cannot open the settings. */
export const openSettings = Platform.OS === 'web' ? null : () => Linking.openSettings();
