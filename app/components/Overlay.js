import { Modal, StyleSheet, View } from 'react-native';
import { useSystemBack } from '../hooks/useSystemBack';
import { sizes } from '../styles';

/** Covers the app's whole column, system bars included. Back and Escape call `onClose`. */
export default function Overlay({ label, onClose, children, ...props }) {
    useSystemBack(true, onClose);
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            onRequestClose={onClose}
            {...props}
        >
            <View style={styles.column}>{children}</View>
        </Modal>
    );
}

const styles = StyleSheet.create({
    column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.column },
});
