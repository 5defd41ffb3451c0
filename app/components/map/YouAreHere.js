import { StyleSheet, View } from 'react-native';
import { colors, layout, radii } from '../../styles';
import { mapColors } from '../../styles/map';
import { MARKER_SIZE } from './Pin';

export default function YouAreHere() {
    return (
        <View style={[styles.halo, layout.center]}>
            <View style={styles.dot} />
        </View>
    );
}

const styles = StyleSheet.create({
    halo: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: radii.pill, backgroundColor: mapColors.youHalo },
    dot: {
        width: 18,
        height: 18,
        borderRadius: radii.pill,
        borderWidth: 3,
        borderColor: colors.white,
        backgroundColor: mapColors.you,
    },
});
