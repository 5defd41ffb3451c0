import { STARS } from '@city-plans/rules/reviews/schemas.js';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, layout, radii, sizes, space } from '../../styles';
import { countOf } from '../../utils/words';
import Tappable from '../Tappable';
import Text from '../Text';
import Stars from './Stars';

const BEST_FIRST = [...STARS].reverse();

/** The average beside a histogram. With `onSelect(stars)` each bar is a button, and tall enough for a thumb. */
export default function RatingSummary({ place, selected, onSelect }) {
    const { ratingAvg, ratingCount, reviews } = place;
    const score = ratingAvg.toFixed(1);
    const total = countOf(ratingCount, 'review');

    function renderBar(stars) {
        const count = reviews.histogram[stars - 1];
        const bar = <Bar stars={stars} share={count / ratingCount} />;
        if (!onSelect) return <View key={stars}>{bar}</View>;
        return (
            <View key={stars} style={[layout.row, styles.choice, stars === selected && styles.chosen]}>
                <Tappable
                    label={`${countOf(stars, 'star')}, ${countOf(count, 'review')}`}
                    selected={stars === selected}
                    onPress={() => onSelect(stars)}
                    style={styles.button}
                >
                    {bar}
                </Tappable>
                <Text variant="caption" aria-hidden style={styles.count}>
                    {count}
                </Text>
            </View>
        );
    }

    return (
        <View style={styles.summary}>
            <View accessible role="img" aria-label={`${score} out of 5, from ${total}`} style={styles.average}>
                <Text maxFontSizeMultiplier={1.3} style={styles.score}>
                    {score}
                </Text>
                <Stars score={ratingAvg} />
                <Text variant="meta" maxFontSizeMultiplier={1.5}>
                    {total}
                </Text>
            </View>
            <View aria-hidden={!onSelect} style={layout.fill}>
                {BEST_FIRST.map(renderBar)}
            </View>
        </View>
    );
}

function Bar({ stars, share }) {
    return (
        <View style={[layout.row, styles.line]}>
            <Text variant="caption" color="onChip">
                {stars}
            </Text>
            <View style={styles.track}>
                <View style={[styles.bar, { width: `${100 * share}%` }]} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
    average: { alignItems: 'center', gap: space.xs },
    score: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 46 },
    line: { minHeight: space.xl },
    button: { flex: 1, minHeight: sizes.touch, justifyContent: 'center' },
    choice: { paddingHorizontal: space.sm, borderRadius: radii.slot },
    chosen: { backgroundColor: colors.chipBorder },
    track: { flex: 1, height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.raised },
    bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.warning },
    count: { minWidth: space.xxl, textAlign: 'right' },
});
