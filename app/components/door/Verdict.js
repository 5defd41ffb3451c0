import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useDebounced } from '../../hooks/useDebounced';
import { colors, layout, radii, space } from '../../styles';
import Text from '../Text';

const BRIGHT_FOR_MS = 5000;

const IDLE = { ground: 'card', ink: 'secondary', Icon: ScanLine };
const ADMIT = { ground: 'success', ink: 'onBright', Icon: CircleCheck };
const UNSURE = { ground: 'warning', ink: 'onBright', Icon: TriangleAlert };
const REFUSE = { ground: 'danger', ink: 'onBright', Icon: CircleX };
const LOOKS = { valid: ADMIT, unverified: UNSURE, failed: UNSURE };

/**
 * A result must never be taken for the next guest's. So it is hidden while a code is being checked, and loses its
 * colour after a few seconds, in case the next code is not read at all.
 */
export default function Verdict({ verdict, isChecking }) {
    const shown = isChecking ? null : verdict;
    const isPast = useDebounced(verdict, BRIGHT_FOR_MS) === shown && shown !== null;
    const look = shown ? (LOOKS[shown.result] ?? REFUSE) : IDLE;
    const { ground, ink } = isPast ? IDLE : look;

    return (
        <View role="status" aria-live="assertive">
            <Animated.View
                key={shown?.turn}
                entering={FadeIn}
                style={[styles.panel, { backgroundColor: colors[ground] }]}
            >
                {isChecking ? (
                    <ActivityIndicator aria-hidden color={colors[ink]} />
                ) : (
                    <look.Icon size={40} color={colors[ink]} style={styles.icon} />
                )}
                <View style={layout.shrink}>
                    {isPast && (
                        <Text variant="label" aria-hidden>
                            Last scan
                        </Text>
                    )}
                    <Text variant={isPast ? 'name' : 'display'} color={ink} maxFontSizeMultiplier={1.4}>
                        {shown?.message ?? (isChecking ? 'Checking…' : 'Ready to scan')}
                    </Text>
                </View>
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {
        minHeight: 96,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.md,
        padding: space.md,
        borderRadius: radii.card,
    },
    icon: { flexShrink: 0 },
});
