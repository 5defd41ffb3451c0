import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../styles';
import Tappable from './Tappable';

const SURFACES = {
    disc: { backgroundColor: colors.field, borderWidth: 1, borderColor: colors.border },
    overlay: { backgroundColor: colors.scrim, borderWidth: 1, borderColor: colors.border },
    plain: null,
};

export default function IconButton({ icon: Icon, variant = 'disc', color = 'text', filled, style, ...props }) {
    return (
        <Tappable style={[styles.button, SURFACES[variant], style]} {...props}>
            <Icon size={20} color={colors[color]} fill={filled ? colors[color] : 'none'} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: sizes.touch,
        height: sizes.touch,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
    },
});
