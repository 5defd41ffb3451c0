import { StyleSheet, View } from 'react-native';
import { space } from '../styles';
import Text from './Text';

/** A row of small labels over their values. `values` maps each label to its text. */
export default function Figures({ values }) {
    return (
        <View style={styles.row}>
            {Object.entries(values).map(([label, value]) => (
                <View key={label} accessible>
                    <Text variant="label">{label}</Text>
                    <Text variant="name">{value}</Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.md },
});
