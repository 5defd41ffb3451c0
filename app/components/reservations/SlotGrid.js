import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useTextScale';
import { haptics } from '../../services/haptics';
import { colors, radii, sizes, space } from '../../styles';
import { formatTime } from '../../utils/time';
import FieldFrame from '../FieldFrame';
import Tappable from '../Tappable';
import Text from '../Text';

/** Times in rows under a heading. A full one is struck out. */
export default function SlotGrid({ title, slots, chosen, onChoose }) {
    const width = useIsLargeText() ? '33.3%' : '25%';

    function handlePress(slot) {
        haptics.light();
        onChoose(slot);
    }

    return (
        <FieldFrame label={title}>
            <View role="group" aria-label={title} style={styles.grid}>
                {slots.map((slot) => (
                    <View key={slot.startsAt} style={[styles.cell, { width }]}>
                        <Tappable
                            label={slot.available ? formatTime(slot.time) : `${formatTime(slot.time)}, full`}
                            selected={slot === chosen}
                            disabled={!slot.available}
                            onPress={() => handlePress(slot)}
                            style={[styles.slot, slot === chosen && styles.chosen, !slot.available && styles.full]}
                        >
                            <Text bold center style={!slot.available && styles.struck}>
                                {formatTime(slot.time)}
                            </Text>
                        </Tappable>
                    </View>
                ))}
            </View>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
    cell: { padding: space.xs },
    slot: {
        minHeight: sizes.touch,
        justifyContent: 'center',
        borderRadius: radii.slot,
        borderWidth: 1,
        borderColor: colors.chipBorder,
        backgroundColor: colors.chip,
    },
    chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
    full: { borderColor: colors.clear, backgroundColor: colors.field },
    struck: { textDecorationLine: 'line-through' },
});
