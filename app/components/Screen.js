import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFieldInView } from '../hooks/useFieldInView';
import { colors, layout, space } from '../styles';
import Header from './Header';

/**
 * A screen's frame: header, body and `footer` (an ActionBar), clear of the notch, the home bar and the keyboard.
 * Without a `title` there is no header and the body runs under the status bar. Turn `scroll` off for a list or a map.
 */
export default function Screen({ title, subtitle, right, footer, scroll = true, padded = true, children, ...props }) {
    const isTab = useContext(BottomTabBarHeightContext) !== undefined;
    const { bottom } = useSafeAreaInsets();
    const clearance = { paddingBottom: isTab || footer ? 0 : bottom };
    // The keyboard covers the home bar, so the room kept for that may go beneath it.
    const spare = isTab ? 0 : Math.max(0, bottom - space.md);
    const fieldInView = useFieldInView({ ref: props.ref });

    return (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-spare} style={styles.screen}>
            {title !== undefined && <Header title={title} subtitle={subtitle} right={right} isTab={isTab} />}
            <View style={[layout.fill, clearance]}>
                {scroll ? (
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[styles.content, padded && styles.padded]}
                        {...fieldInView}
                        {...props}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    children
                )}
            </View>
            {footer}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.ground },
    content: { flexGrow: 1 },
    padded: { gap: space.lg, padding: space.lg, paddingBottom: space.xxl },
});
