import { STARS } from '@city-plans/rules/reviews/schemas.js';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { haptics } from '../../services/haptics';
import { colors, layout, sizes, space } from '../../styles';
import { countOf } from '../../utils/words';
import Tappable from '../Tappable';
import Text from '../Text';

const VERDICTS = ['Terrible', 'Poor', 'Okay', 'Good', 'Excellent'];

export default function StarPicker({ label, value, onChange, error }) {
    function handlePress(stars) {
        haptics.light();
        onChange(stars);
    }

    return (
        <View style={[layout.center, layout.tight]}>
            <Text variant="name" center>
                {label}
            </Text>
            <View role="radiogroup" aria-label={label} style={styles.row}>
                {STARS.map((stars) => (
                    <Tappable
                        key={stars}
                        role="radio"
                        label={countOf(stars, 'star')}
                        selected={stars === value}
                        onPress={() => handlePress(stars)}
                        style={[layout.center, styles.star]}
                    >
                        <Star
                            size={34}
                            strokeWidth={1.5}
                            color={stars <= value ? colors.warning : colors.secondary}
                            fill={stars <= value ? colors.warning : 'none'}
                        />
                    </Tappable>
                ))}
            </View>
            <Text variant="meta" color={error ? 'danger' : value && 'warning'} aria-live="polite">
                {error ?? VERDICTS[value - 1] ?? 'Tap a star to rate it'}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    star: { width: sizes.touch + space.xs, height: sizes.touch + space.xs },
});
