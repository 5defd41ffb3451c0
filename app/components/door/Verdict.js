import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { colors, layout, radii, space } from '../../styles';
import Text from '../Text';

const IDLE = { ground: 'card', ink: 'secondary', Icon: ScanLine };
const ADMIT = { ground: 'success', ink: 'onBright', Icon: CircleCheck };
const UNSURE = { ground: 'warning', ink: 'onBright', Icon: TriangleAlert };
const REFUSE = { ground: 'danger', ink: 'onBright', Icon: CircleX };
const LOOKS = { valid: ADMIT, unverified: UNSURE, failed: UNSURE };

/** While a code is being checked the last result is hidden, so that it is never taken for the next guest's. */
export default function Verdict({ verdict, isChecking }) {
    const shown = isChecking ? null : verdict;
    const { ground, ink, Icon } = shown ? (LOOKS[shown.result] ?? REFUSE) : IDLE;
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
                    <Icon size={44} color={colors[ink]} />
                )}
                <Text variant="display" color={ink} style={layout.shrink}>
                    {shown?.message ?? (isChecking ? 'Checking…' : 'Ready to scan')}
                </Text>
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {
        minHeight: 112,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.lg,
        padding: space.lg,
        borderRadius: radii.card,
    },
});
