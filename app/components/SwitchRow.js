import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, sizes } from '../styles';
import Tappable from './Tappable';
import Text from './Text';

/** The whole row is the switch, so that it is easy to hit. */
export default function SwitchRow({ label, hint, error, value, onChange, disabled }) {
    return (
        <Tappable
            role="switch"
            label={label}
            selected={Boolean(value)}
            disabled={disabled}
            onPress={() => onChange(!value)}
            style={[layout.between, styles.row]}
        >
            <View style={layout.fill}>
                <Text variant="large">{label}</Text>
                {error || hint ? (
                    <Text variant="meta" color={error && 'danger'}>
                        {error ?? hint}
                    </Text>
                ) : null}
            </View>
            <View style={[styles.track, value && styles.on]}>
                <View style={styles.thumb} />
            </View>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: sizes.field },
    track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.handle },
    on: { alignItems: 'flex-end', backgroundColor: colors.primary },
    thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.white },
});
