import { Text as NativeText, StyleSheet } from 'react-native';
import { atReadersSize, colors, MAX_TEXT_SCALE, textVariants } from '../styles';

/** `variant` is a key of `textVariants`, and `color` a key of `colors`. */
export default function Text({ variant = 'body', color, bold = false, center = false, style, ...props }) {
    const { allowFontScaling = true, maxFontSizeMultiplier = MAX_TEXT_SCALE } = props;
    const look = [
        styles.text,
        textVariants[variant],
        color && { color: colors[color] },
        bold && styles.bold,
        center && styles.center,
        style,
    ];
    return (
        <NativeText
            {...props}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            style={allowFontScaling ? atReadersSize(look, maxFontSizeMultiplier) : look}
        />
    );
}

const styles = StyleSheet.create({
    // A browser, unlike a phone, would let one long word widen its box.
    text: { minWidth: 0, maxWidth: '100%', color: colors.text },
    bold: { fontWeight: '700' },
    center: { textAlign: 'center' },
});
