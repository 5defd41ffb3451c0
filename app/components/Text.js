import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, textVariants } from '../styles';

/** `variant` is a key of `textVariants`, and `color` a key of `colors`. */
export default function Text({ variant = 'body', color, bold = false, center = false, style, ...props }) {
    return (
        <NativeText
            maxFontSizeMultiplier={2}
            style={[
                styles.text,
                textVariants[variant],
                color && { color: colors[color] },
                bold && styles.bold,
                center && styles.center,
                style,
            ]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    text: { color: colors.text },
    bold: { fontWeight: '700' },
    center: { textAlign: 'center' },
});
