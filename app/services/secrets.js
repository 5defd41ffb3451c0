import * as SecureStore from 'expo-secure-store';

// iOS can start the app while the phone is locked. A secret also stays out of backups restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key) => SecureStore.getItemAsync(key, OPTIONS);
export const writeSecret = (key, value) => SecureStore.setItemAsync(key, value, OPTIONS);
export const deleteSecret = (key) => SecureStore.deleteItemAsync(key, OPTIONS);
