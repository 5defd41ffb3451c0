import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space } from '../styles';

/** Holds a screen's main buttons above the home bar. They share its width, or stand in a `row`. */
export default function ActionBar({ row = false, children }) {
    const { bottom } = useSafeAreaInsets();
    return (
        <View style={[layout.bottomBar, styles.bar, row && styles.row, { paddingBottom: Math.max(bottom, space.md) }]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.md },
    row: { flexDirection: 'row', alignItems: 'center' },
});
