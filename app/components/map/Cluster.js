import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii } from '../../styles';
import { mapColors } from '../../styles/map';
import Text from '../Text';
import { MARKER_SIZE } from './Pin';

const HALO = 4;

/** Grows with the digits of its count, which is never rounded. */
export default memo(function Cluster({ count }) {
    const side = Math.min(MARKER_SIZE, 26 + 4 * String(count).length);
    const halo = Math.min(MARKER_SIZE, side + 2 * HALO);
    return (
        <View style={[styles.square, layout.center]}>
            <View style={[styles.halo, { width: halo, height: halo }]} />
            <View style={[styles.disc, layout.center, { width: side, height: side }]}>
                <Text variant="caption" color="text" bold allowFontScaling={false}>
                    {count}
                </Text>
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    square: { width: MARKER_SIZE, height: MARKER_SIZE },
    halo: { position: 'absolute', borderRadius: radii.pill, backgroundColor: mapColors.halo },
    disc: { borderRadius: radii.pill, backgroundColor: colors.primary },
});
