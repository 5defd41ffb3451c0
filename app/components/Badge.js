import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, space } from '../styles';
import Text from './Text';

const TONES = {
    neutral: { ink: 'onChip', ground: 'chip' },
    primary: { ink: 'text', ground: 'primary' },
    success: { ink: 'onBright', ground: 'success' },
    warning: { ink: 'onBright', ground: 'warning' },
    danger: { ink: 'danger', ground: 'dangerTint' },
    overlay: { ink: 'text', ground: 'scrim' },
    price: { ink: 'warning', ground: 'warningTint' },
};

export default function Badge({ title, tone = 'neutral', icon: Icon, style }) {
    const { ink, ground } = TONES[tone];
    return (
        <View style={[styles.badge, tone === 'price' && styles.price, { backgroundColor: colors[ground] }, style]}>
            {Icon && <Icon size={12} color={colors[ink]} />}
            <Text variant="caption" color={ink} bold style={layout.shrink}>
                {title}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: space.md,
        paddingVertical: 6,
        borderRadius: radii.pill,
    },
    price: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radii.price },
});
