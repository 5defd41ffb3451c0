import * as Brightness from 'expo-brightness';
import { AppState, Platform } from 'react-native';
import { logger } from './logger';

let queue = Promise.resolve();
let before = null;

async function raise() {
    before ??= await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
}

// Android overrides only this window, and can hand it back to the system. iOS changes the phone's own level.
async function restore() {
    if (before === null) return;
    const level = before;
    before = null;
    await (Platform.OS === 'android'
        ? Brightness.restoreSystemBrightnessAsync()
        : Brightness.setBrightnessAsync(level));
}

const inTurn = (step) => (queue = queue.then(step).catch(logger.warn));

/** Full brightness while the app is in front, until the function that this gives is called. */
export function brightenScreen() {
    inTurn(raise);
    const changes = AppState.addEventListener('change', (state) => inTurn(state === 'active' ? raise : restore));
    return () => {
        changes.remove();
        inTurn(restore);
    };
}
