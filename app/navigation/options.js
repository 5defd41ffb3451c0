import { colors } from '../styles';

/** For a route whose screen is one Sheet, rising over the screen before it. */
export const SHEET_OPTIONS = {
    presentation: 'transparentModal',
    animation: 'fade',
    contentStyle: { backgroundColor: colors.clear },
};
