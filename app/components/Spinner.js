import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '../styles';

export default function Spinner({ inline = false, color = 'link' }) {
    return (
        <ActivityIndicator
            aria-label="Loading"
            color={colors[color]}
            size={inline ? 'small' : 'large'}
            style={!inline && styles.block}
        />
    );
}

const styles = StyleSheet.create({
    block: { flexGrow: 1, padding: space.xxl },
});
