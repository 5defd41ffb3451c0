import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, sizes, space } from '../styles';
import Tappable from './Tappable';
import Text from './Text';

/** The pill is 36 high, inside a target of 44. */
export default function Chip({ title, icon: Icon, selected, style, ...props }) {
    const ink = selected ? 'text' : 'onChip';
    return (
        <Tappable label={title} selected={selected} style={[styles.target, style]} {...props}>
            <View style={[styles.pill, selected && styles.selected]}>
                {Icon && <Icon size={14} color={colors[ink]} />}
                <Text variant="meta" color={ink} bold numberOfLines={1} style={[layout.shrink, styles.title]}>
                    {title}
                </Text>
            </View>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: sizes.touch, minWidth: sizes.touch, maxWidth: '100%', justifyContent: 'center' },
    pill: {
        minHeight: 36,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: space.md + 2,
        borderRadius: radii.chip,
        borderWidth: 1,
        borderColor: colors.chipBorder,
        backgroundColor: colors.chip,
    },
    // A row that scrolls sideways sets no limit of its own.
    title: { maxWidth: 280 },
    selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
