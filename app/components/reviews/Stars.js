import { STARS } from '@city-plans/rules/reviews/schemas.js';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles';

const SIZE = 15;

/** Five stars, filled as far as `score`, fractions included. Decoration: the score stands beside them. */
export default function Stars({ score }) {
    return (
        <View aria-hidden style={styles.row}>
            {STARS.map((star) => (
                <View key={star}>
                    <Star size={SIZE} color={colors.clear} fill={colors.handle} />
                    <View style={[styles.filling, { width: SIZE * Math.max(0, Math.min(1, score - star + 1)) }]}>
                        <View style={styles.whole}>
                            <Star size={SIZE} color={colors.warning} fill={colors.warning} />
                        </View>
                    </View>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 2 },
    filling: { position: 'absolute', top: 0, left: 0, overflow: 'hidden' },
    whole: { width: SIZE },
});
