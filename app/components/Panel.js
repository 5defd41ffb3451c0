import { StyleSheet } from 'react-native';
import { colors, radii } from '../styles';
import Card from './Card';

/** A quieter card, for details within a screen. */
export default function Panel({ style, ...props }) {
    return <Card style={[styles.panel, style]} {...props} />;
}

const styles = StyleSheet.create({
    panel: { borderRadius: radii.panel, borderColor: colors.border, backgroundColor: colors.field },
});
