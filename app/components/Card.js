import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../styles';
import Tappable from './Tappable';

/** `flush` leaves out the padding, for a card that starts with a picture. */
export default function Card({ flush = false, style, ...props }) {
    const Surface = props.onPress ? Tappable : View;
    return <Surface style={[styles.card, !flush && styles.padded, style]} {...props} />;
}

const styles = StyleSheet.create({
    card: {
        overflow: 'hidden',
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: colors.chipBorder,
        backgroundColor: colors.card,
    },
    padded: { gap: space.md, padding: space.lg },
});
