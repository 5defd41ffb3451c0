import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../styles';
import { countOf } from '../../utils/words';
import Text from '../Text';

/** "★ 4.6 (128)". It draws nothing until there is a review. */
export default function Rating({ average, count }) {
    if (!count) return null;
    const score = average.toFixed(1);
    return (
        <View
            accessible
            role="img"
            aria-label={`Rated ${score} from ${countOf(count, 'review')}`}
            style={styles.rating}
        >
            <Star size={14} color={colors.warning} fill={colors.warning} />
            <Text bold>{score}</Text>
            <Text variant="meta">({count})</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    rating: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
