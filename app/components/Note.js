import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, space } from '../styles';
import Text from './Text';

const TONES = {
    info: { ink: 'onChip', ground: 'chip', icon: Info },
    warning: { ink: 'warning', ground: 'warningTint', icon: CircleAlert },
    error: { ink: 'danger', ground: 'dangerTint', icon: CircleAlert },
};

/** A tinted line of explanation or failure within a screen. */
export default function Note({ tone = 'info', icon, style, children }) {
    const { ink, ground, icon: toneIcon } = TONES[tone];
    const Icon = icon ?? toneIcon;
    return (
        <View
            role={tone === 'error' ? 'alert' : undefined}
            style={[layout.row, styles.note, { backgroundColor: colors[ground] }, style]}
        >
            <Icon size={16} color={colors[ink]} />
            <Text variant="meta" color={ink} style={layout.fill}>
                {children}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    note: { padding: space.md, borderRadius: radii.slot },
});
