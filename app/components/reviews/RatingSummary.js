import { STARS } from '@city-plans/rules/reviews/schemas.js';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, layout, radii, sizes, space } from '../../styles';
import { countOf } from '../../utils/words';
import Tappable from '../Tappable';
import Text from '../Text';
import Stars from './Stars';

const BEST_FIRST = [...STARS].reverse();

/**
 * The average beside a histogram whose bars call `onSelect(stars)`. When `compact`, the bars are only a shortcut for
 * a finger, to the full list, where each is a full-size button.
 */
export default function RatingSummary({ place, selected, onSelect, compact = false }) {
    const { ratingAvg, ratingCount, reviews } = place;
    const score = ratingAvg.toFixed(1);
    const total = countOf(ratingCount, 'review');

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
            <View aria-hidden={compact} style={layout.fill}>
                {BEST_FIRST.map((stars) => {
                    const count = reviews.histogram[stars - 1];
                    const asButton = {
                        label: `${countOf(stars, 'star')}, ${countOf(count, 'review')}`,
                        selected: stars === selected,
                    };
                    return (
                        <Tappable
                            key={stars}
                            onPress={() => onSelect(stars)}
                            style={[
                                layout.row,
                                compact ? styles.slim : styles.roomy,
                                stars === selected && styles.chosen,
                            ]}
                            {...(compact ? SHORTCUT : asButton)}
                        >
                            <Text variant="caption" color="onChip">
                                {stars}
                            </Text>
                            <View style={styles.track}>
                                <View style={[styles.bar, { width: `${(100 * count) / ratingCount}%` }]} />
                            </View>
                            {!compact && (
                                <Text variant="caption" style={styles.count}>
                                    {count}
                                </Text>
                            )}
                        </Tappable>
                    );
                })}
            </View>
        </View>
    );
}

const SHORTCUT = { role: 'none', accessible: false, tabIndex: -1 };

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
    average: { alignItems: 'center', gap: space.xs },
    score: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 46 },
    slim: { minHeight: space.xxl },
    roomy: { minHeight: sizes.touch, paddingHorizontal: space.sm, borderRadius: radii.slot },
    chosen: { backgroundColor: colors.chipBorder },
    track: { flex: 1, height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.raised },
    bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.warning },
    count: { minWidth: space.xxl, textAlign: 'right' },
});
