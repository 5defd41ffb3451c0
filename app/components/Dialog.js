import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useCurrentDialog } from '../context/DialogContext';
import { colors, space } from '../styles';
import Button from './Button';
import Card from './Card';
import Text from './Text';

/** Draws the question that `useConfirm` asked. A null `cancelLabel` leaves one button. */
export default function Dialog() {
    const dialog = useCurrentDialog();
    if (!dialog) return null;
    const { title, message, confirmLabel = 'OK', cancelLabel = 'Cancel', destructive, answer } = dialog;
    const { choices = [{ label: confirmLabel, value: true, variant: destructive ? 'danger' : 'primary' }] } = dialog;

    return (
        <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={() => answer(false)}>
            <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
                <Card style={styles.card}>
                    <Text variant="heading" role="heading" aria-level={2}>
                        {title}
                    </Text>
                    {message ? <Text color="secondary">{message}</Text> : null}
                    {choices.map(({ label, value, variant }) => (
                        <Button key={label} title={label} variant={variant} onPress={() => answer(value)} />
                    ))}
                    {cancelLabel && <Button title={cancelLabel} variant="secondary" onPress={() => answer(false)} />}
                </Card>
            </ScrollView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    scrim: { backgroundColor: colors.scrim },
    centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl },
    card: { width: '100%', maxWidth: 360, padding: space.xl },
});
