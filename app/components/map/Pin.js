import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { CATEGORY_DETAILS } from '../../constants/categories';
import { colors, layout, radii } from '../../styles';
import { mapColors, pinColors } from '../../styles/map';

/** Every marker is drawn in a square of this size, which is also its touch target. */
export const MARKER_SIZE = 48;

/** Its pointer ends at the bottom of the square. */
export default memo(function Pin({ category, isSaved, isChosen }) {
    const Glyph = CATEGORY_DETAILS[category]?.icon ?? MapPin;
    const backgroundColor = isChosen ? colors.primary : isSaved ? colors.saved : colors.white;
    const ink = isChosen ? colors.white : isSaved ? colors.onBright : pinColors[category];
    return (
        <View style={styles.square}>
            <View style={[styles.pointer, { backgroundColor: isChosen ? colors.white : backgroundColor }]} />
            <View style={[styles.disc, layout.center, isChosen && styles.chosen, { backgroundColor }]}>
                <Glyph size={isChosen ? 20 : 17} color={ink} strokeWidth={2.25} />
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    square: {
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        alignItems: 'center',
        justifyContent: 'flex-end',
        paddingBottom: 6,
    },
    disc: { width: 32, height: 32, borderRadius: radii.pill },
    chosen: { width: 42, height: 42, borderWidth: 2, borderColor: colors.white },
    pointer: {
        position: 'absolute',
        bottom: 2,
        width: 12,
        height: 12,
        borderRadius: 2,
        transform: [{ rotate: '45deg' }],
        boxShadow: mapColors.shadow,
    },
});
