import { Keyboard } from 'react-native';

/** Puts away a phone's keyboard. In a browser the field keeps its focus, so that there is somewhere to return it. */
export function hideKeyboard() {
    if (Keyboard.isVisible()) Keyboard.dismiss();
}
