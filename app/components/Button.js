import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { haptics } from '../services/haptics';
import { colors, glows, gradients, layout, radii, sizes, space } from '../styles';
import Spinner from './Spinner';
import Tappable from './Tappable';
import Text from './Text';

const VARIANTS = {
    primary: { ink: 'text', surface: { backgroundColor: colors.primary, boxShadow: glows.button } },
    secondary: {
        ink: 'text',
        surface: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.chipBorder },
    },
    danger: { ink: 'danger', surface: { backgroundColor: colors.dangerTint } },
    link: { ink: 'link', surface: { minHeight: sizes.touch, paddingHorizontal: space.xs } },
};

export default function Button({ title, variant = 'primary', icon: Icon, small, busy, onPress, style, ...props }) {
    const { ink, surface } = VARIANTS[variant];

    function handlePress() {
        if (busy) return;
        haptics.light();
        onPress?.();
    }

    return (
        <Tappable
            label={title}
            aria-busy={busy}
            onPress={handlePress}
            style={[styles.button, small && styles.small, surface, style]}
            {...props}
        >
            {variant === 'primary' && (
                <LinearGradient colors={gradients.button} end={ACROSS} start={START} style={styles.overlay} />
            )}
            <View style={[layout.row, styles.face, busy && styles.hidden]}>
                {Icon && <Icon size={18} color={colors[ink]} />}
                <Text variant={small || variant === 'link' ? 'tab' : 'button'} color={ink} center style={layout.shrink}>
                    {title}
                </Text>
            </View>
            {busy && (
                <View style={[styles.overlay, layout.center]}>
                    <Spinner inline color={ink} />
                </View>
            )}
        </Tappable>
    );
}

const START = { x: 0, y: 0 };
const ACROSS = { x: 1, y: 0 };

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.button,
        minWidth: sizes.touch,
        maxWidth: '100%',
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: space.xl,
        paddingVertical: space.xs,
        borderRadius: radii.pill,
    },
    face: { maxWidth: '100%' },
    small: { minHeight: sizes.touch, paddingHorizontal: space.lg },
    overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, borderRadius: radii.pill },
    hidden: { opacity: 0 },
});
