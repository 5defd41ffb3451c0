import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii } from '../../styles';

/** Marks the picture under it as a video. */
export default function PlayMark({ size = 56 }) {
    return (
        <View style={[StyleSheet.absoluteFill, layout.center]}>
            <View style={[styles.disc, layout.center, { width: size, height: size }]}>
                <Play size={size * 0.4} color={colors.white} fill={colors.white} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    disc: { borderRadius: radii.pill, backgroundColor: colors.scrim },
});
