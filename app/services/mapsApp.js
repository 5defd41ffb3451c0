import { Platform } from 'react-native';
import { openLink } from './links';

const APPLE = ({ lat, lng }) => `maps://?daddr=${lat},${lng}`;

// Android reads the label up to the first closing bracket.
const ANDROID = ({ lat, lng, name }) =>
    `geo:${lat},${lng}?q=${lat},${lng}(${encodeURIComponent(name.replace(/[()]/g, ''))})`;

const NO_MAPS_APP = ({ lat, lng }) => `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=18/${lat}/${lng}`;

function linkMaker() {
    const device = Platform.OS === 'web' ? globalThis.navigator.userAgent : Platform.OS;
    if (/android/i.test(device)) return ANDROID;
    return /^ios$|iPhone|iPad|Macintosh/.test(device) ? APPLE : NO_MAPS_APP;
}

/** Hands a place to the device's own maps app, or to a map page where it has none. Resolves with whether it did. */
export const openInMapsApp = async (place) => (await openLink(linkMaker()(place))) || openLink(NO_MAPS_APP(place));
