import * as Brightness from 'expo-brightness';
import { AppState, Platform } from 'react-native';
import { logger } from './logger';

let queue = Promise.resolve();
let undo = null;

// iOS changes the phone's own level. Android overrides only this window and can hand it back to the system,
// which is as well: reading its level throws when adaptive brightness has no stored adjustment.
async function prepareUndo() {
    if (Platform.OS === 'android') return Brightness.restoreSystemBrightnessAsync;
    const level = await Brightness.getBrightnessAsync();
    return () => Brightness.setBrightnessAsync(level);
}

async function raise() {
    undo ??= await prepareUndo();
    await Brightness.setBrightnessAsync(1);
}

async function restore() {
    const step = undo;
    undo = null;
    await step?.();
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
