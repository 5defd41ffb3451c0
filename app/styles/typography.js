import { Platform, StyleSheet } from 'react-native';
import { BROWSER_TEXT_SCALE } from './browserTextScale';
import { colors } from './colors';

export const fonts = {
    bold: 'Montserrat_700Bold',
    semibold: 'Montserrat_600SemiBold',
    code: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

export const textVariants = {
    display: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
    title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
    heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
    name: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
    button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
    tab: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
    label: {
        fontFamily: fonts.semibold,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 0.6,
        textTransform: 'uppercase',
        color: colors.secondary,
    },
    large: { fontSize: 16, lineHeight: 22 },
    body: { fontSize: 14, lineHeight: 20 },
    meta: { fontSize: 13, lineHeight: 18, color: colors.secondary },
    caption: { fontSize: 12, lineHeight: 16, color: colors.secondary },
};

export const MAX_TEXT_SCALE = 2;

/** Does for a browser what a phone does by itself: a text `style` at the reader's size, up to `most` times. */
export function atReadersSize(style, most = MAX_TEXT_SCALE) {
    const scale = Math.min(BROWSER_TEXT_SCALE, most);
    if (scale === 1) return style;
    const { fontSize, lineHeight, ...rest } = StyleSheet.flatten(style);
    return { ...rest, fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}
