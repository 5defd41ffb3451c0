import { daysBetween } from '@city-plans/rules/hours/wallClock.js';
import Calendar from 'lucide-react-native/icons/calendar';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
// The plain ScrollView would lose its sideways drag to the sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';
import { colors, layout, radii, sizes, space } from '../../styles';
import { addDays, formatDay, wallClock } from '../../utils/time';
import DateField from '../DateField';
import FieldFrame from '../FieldFrame';
import Tappable from '../Tappable';
import Text from '../Text';

const MOST_TILES = 6;
const GAP = space.sm;

function captionOf(date, today) {
    if (date === today) return 'Today';
    // Yesterday is offered only while its night is still going.
    if (date < today) return 'Now';
    return wallClock(date).format(date.endsWith('-01') ? 'MMM' : 'ddd');
}

/** Starts with the words on the tile, which are what someone using voice control says. */
function labelOf(date, today) {
    const shown = `${captionOf(date, today)} ${wallClock(date).date()}`;
    if (date === today) return shown;
    const day = formatDay(date, today);
    return day.startsWith(shown) ? day : `${shown}, ${day}`;
}

/** Every bookable day as a tile, five in view, and a button for the platform's date picker. */
export default function DayStrip({ value, onChange, today, firstDate, lastDate }) {
    const [width, setWidth] = useState(0);
    const [isPicking, setPicking] = useState(false);
    const scroller = useRef(null);
    const scrolled = useRef(0);
    const tiles = Math.max(2, Math.min(MOST_TILES, Math.floor((width + GAP) / (sizes.touch + GAP))));
    const pitch = Math.max(sizes.touch + GAP, (width + GAP) / tiles);
    const size = { width: pitch - GAP };
    const dates = Array.from({ length: daysBetween(firstDate, lastDate) + 1 }, (_, day) => addDays(firstDate, day));
    const index = dates.indexOf(value);

    useEffect(() => {
        const place = Math.round(index - scrolled.current / pitch);
        if (width === 0 || (place >= 0 && place < tiles - 1)) return;
        scroller.current?.scrollTo({ x: Math.max(0, index - 1) * pitch, animated: false });
    }, [index, pitch, tiles, width]);

    return (
        <FieldFrame
            label={value.slice(0, 7) === today.slice(0, 7) ? 'Date' : `Date · ${wallClock(value).format('MMMM')}`}
        >
            <View style={styles.strip} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
                <ScrollView
                    ref={scroller}
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="handled"
                    snapToInterval={pitch}
                    scrollEventThrottle={32}
                    onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.x)}
                    contentContainerStyle={styles.strip}
                    style={layout.fill}
                >
                    {dates.map((date) => (
                        <Tappable
                            key={date}
                            label={labelOf(date, today)}
                            selected={date === value}
                            onPress={() => onChange(date)}
                            style={[styles.tile, size, date === value && styles.chosen]}
                        >
                            <Text variant="caption" color="text" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                                {captionOf(date, today)}
                            </Text>
                            <Text variant="name" maxFontSizeMultiplier={1.5}>
                                {wallClock(date).date()}
                            </Text>
                        </Tappable>
                    ))}
                </ScrollView>
                <Tappable
                    label="Choose another date"
                    aria-expanded={isPicking}
                    onPress={() => setPicking(!isPicking)}
                    style={[styles.tile, size]}
                >
                    <Calendar size={20} color={isPicking ? colors.link : colors.text} />
                </Tappable>
            </View>
            {isPicking && (
                <DateField label="Date" hideLabel value={value} onChange={onChange} min={firstDate} max={lastDate} />
            )}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', gap: GAP },
    tile: {
        minHeight: 60,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        borderRadius: radii.slot,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.field,
    },
    chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
});
