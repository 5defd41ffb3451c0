import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE } from '../styles';
import { BROWSER_TEXT_SCALE } from '../styles/browserTextScale';

// From here on, what stands side by side no longer fits a phone's width.
const LARGE = 1.3;

/** How many times its usual size the reader's text is. */
export const useTextScale = () => Math.min(useWindowDimensions().fontScale * BROWSER_TEXT_SCALE, MAX_TEXT_SCALE);

export const useIsLargeText = () => useTextScale() > LARGE;
