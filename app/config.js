import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_API_PORT = '3000';

function findApiUrl() {
    // The web build belongs to whichever server sends it, even if it was made with a phone build's settings.
    if (Platform.OS === 'web' && !__DEV__) return globalThis.location.origin;
    if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, '');

    // In development the API runs on the computer that serves the bundle.
    const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
    return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}

export const API_URL = findApiUrl();
export const REQUEST_TIMEOUT_MS = 15_000;
