import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentDialog } from '../context/DialogContext';
import { hideKeyboard } from '../services/keyboard';
import { colors, space } from '../styles';
import Button from './Button';
import Card from './Card';
import Overlay from './Overlay';
import Text from './Text';

/** Draws the question that `useConfirm` asked. A null `cancelLabel` leaves one button. */
export default function Dialog() {
    const dialog = useCurrentDialog();
    const { top, bottom } = useSafeAreaInsets();
    if (!dialog) return null;
    const { title, message, confirmLabel = 'OK', cancelLabel = 'Cancel', destructive, answer } = dialog;
    const { choices = [{ label: confirmLabel, value: true, variant: destructive ? 'danger' : 'primary' }] } = dialog;

    return (
        <Overlay label={title} onClose={() => answer(false)} onShow={hideKeyboard}>
            <ScrollView
                style={styles.scrim}
                contentContainerStyle={[styles.centre, { paddingVertical: Math.max(top, bottom) + space.xxl }]}
            >
                {/* It takes the first focus, or a stray Enter would press the destructive button. */}
                <Card tabIndex={-1} style={styles.card}>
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
        </Overlay>
    );
}

const styles = StyleSheet.create({
    scrim: { backgroundColor: colors.scrim },
    centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xxl },
    card: { width: '100%', maxWidth: 360, padding: space.xl, outlineStyle: 'solid', outlineWidth: 0 },
});
