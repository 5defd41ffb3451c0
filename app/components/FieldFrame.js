import { StyleSheet, View } from 'react-native';
import { space } from '../styles';
import Text from './Text';

/** A label above a control, and its error or hint below. */
export default function FieldFrame({ label, error, hint, style, children }) {
    return (
        <View style={[styles.frame, style]}>
            {label ? <Text variant="label">{label}</Text> : null}
            {children}
            {error ? (
                <Text variant="meta" color="danger" role="alert">
                    {error}
                </Text>
            ) : null}
            {hint && !error ? <Text variant="caption">{hint}</Text> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { gap: space.sm - 2 },
});
