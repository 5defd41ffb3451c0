import { ScrollView, StyleSheet, View } from 'react-native';
import { layout, space } from '../styles';

/** Scrolls sideways from edge to edge; `bleed` gets it there from inside a padded parent. `wrap` wraps instead. */
export default function ChipRow({ wrap = false, bleed = false, style, children, ...props }) {
    if (wrap) return <View style={[layout.wrap, styles.wrapped, style]}>{children}</View>;
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.strip, bleed && styles.bleed, style]}
            contentContainerStyle={[layout.row, layout.gutter]}
            {...props}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    wrapped: { rowGap: 0 },
    strip: { flexGrow: 0, flexShrink: 0 },
    bleed: { marginHorizontal: -space.lg },
});
