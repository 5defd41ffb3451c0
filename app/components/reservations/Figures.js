import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../styles';
import Text from '../Text';

/** A row of values, each under its small label: `{Date: 'Fri 8 Jan', Party: 4}`. */
export default function Figures({ values }) {
    return (
        <View style={styles.row}>
            {Object.entries(values).map(([label, value]) => (
                <View key={label} accessible style={layout.tight}>
                    <Text variant="label">{label}</Text>
                    <Text variant="heading">{value}</Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.md },
});
