import { colors, motion } from '../styles';

export const SCREEN_OPTIONS = { headerShown: false, animation: 'slide_from_right', animationDuration: motion.detailMs };

/** For a route whose screen is one Sheet, rising over the screen before it. */
export const SHEET_OPTIONS = {
    presentation: 'transparentModal',
    animation: 'fade',
    contentStyle: { backgroundColor: colors.clear },
};

/** For a route that may open above such a sheet. Left to itself iOS would make it a card that the keyboard overlaps. */
export const COVER_OPTIONS = { presentation: 'fullScreenModal' };
