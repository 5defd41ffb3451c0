import { navigationRef } from './navigation';
import { getToken } from './token';

let waiting = [];

/** Opens the sign-in screen. Resolves once it has closed, with whether somebody signed in. */
export function promptSignIn(mode) {
    if (!navigationRef.isReady()) return Promise.resolve(false);
    navigationRef.navigate('SignIn', { mode });
    return new Promise((resolve) => waiting.push(resolve));
}

export const isPromptingSignIn = () => waiting.length > 0;

export function settleSignInPrompt() {
    const settled = waiting;
    waiting = [];
    settled.forEach((resolve) => resolve(getToken() !== null));
}
