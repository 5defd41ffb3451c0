import { StyleSheet } from 'react-native';
import { colors, glows } from './colors';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const radii = { price: 8, slot: 12, input: 16, panel: 16, card: 20, chip: 20, sheet: 24, pill: 999 };

export const sizes = { touch: 44, field: 52, button: 56, hero: 240, column: 480 };

export const motion = { tabMs: 150, detailMs: 250, bannerMs: 4000 };

export const layout = StyleSheet.create({
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    center: { alignItems: 'center', justifyContent: 'center' },
    row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    between: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.md },
    wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
    tight: { gap: space.xs },
    stack: { gap: space.md },
    gutter: { paddingHorizontal: space.lg },
    divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
    field: {
        minHeight: sizes.field,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.lg,
        borderRadius: radii.input,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.field,
    },
    bottomBar: {
        borderTopWidth: 1,
        borderTopColor: colors.accentLine,
        backgroundColor: colors.ground,
        boxShadow: glows.accent,
    },
});
