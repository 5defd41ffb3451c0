import AsyncStorage from '@react-native-async-storage/async-storage';
import { logger } from './logger';

const ACCOUNT_PREFIX = 'account.';

export async function readStored(key, fallback = null) {
    try {
        return JSON.parse(await AsyncStorage.getItem(key)) ?? fallback;
    } catch (error) {
        logger.warn(`Could not read ${key}`, error);
        return fallback;
    }
}

export const writeStored = (key, value) => AsyncStorage.setItem(key, JSON.stringify(value));

/** A key for something that belongs to whoever is signed in, and must leave the phone with them. */
export const accountKey = (name) => ACCOUNT_PREFIX + name;

export async function wipeAccountStorage() {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(ACCOUNT_PREFIX));
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
