import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useFocusEffect } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConfirm } from '../context/DialogContext';
import { SheetContext } from '../context/SheetContext';
import { DISCARD_QUESTION } from '../hooks/useDiscardGuard';
import { colors, layout, motion, radii, space } from '../styles';
import IconButton from './IconButton';
import Text from './Text';

const SLIDE = { duration: motion.detailMs };

/**
 * Rises over the whole screen from wherever it is rendered, as tall as its content unless `tall`.
 * Its children are drawn elsewhere in the tree, so keep a form and its typed state inside them.
 */
export default function Sheet({ visible = true, ...props }) {
    if (!visible) return null;
    return (
        <Portal>
            <OpenSheet {...props} />
        </Portal>
    );
}

function OpenSheet({ title, onClose, tall = false, children }) {
    const { top, bottom } = useSafeAreaInsets();
    const confirm = useConfirm();
    const [isUnsaved, setUnsaved] = useState(false);
    const context = useMemo(() => ({ setUnsaved }), []);
    const index = useSharedValue(-1);
    const fade = useAnimatedStyle(() => ({ opacity: interpolate(index.value, [-1, 0], [0, 1]) }));

    const handleDismiss = useCallback(async () => {
        if (isUnsaved && !(await confirm(DISCARD_QUESTION))) return;
        Keyboard.dismiss();
        onClose();
    }, [isUnsaved, confirm, onClose]);

    useFocusEffect(
        useCallback(() => {
            if (Platform.OS !== 'android') return undefined;
            const back = BackHandler.addEventListener('hardwareBackPress', () => {
                handleDismiss();
                return true;
            });
            return () => back.remove();
        }, [handleDismiss]),
    );

    return (
        <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
            <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fade]}>
                <Pressable accessible={false} tabIndex={-1} onPress={handleDismiss} style={layout.fill} />
            </Animated.View>
            <BottomSheet
                animatedIndex={index}
                animationConfigs={SLIDE}
                snapPoints={tall ? TALL : undefined}
                enableDynamicSizing={!tall}
                enablePanDownToClose={!isUnsaved}
                // With a mouse, dragging the content would fight with selecting text.
                enableContentPanningGesture={Platform.OS !== 'web'}
                topInset={top + space.xxl}
                keyboardBlurBehavior="restore"
                onClose={onClose}
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                backgroundComponent={Surface}
                handleComponent={Handle}
            >
                <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                    <View style={[styles.content, { paddingBottom: bottom + space.lg }]}>
                        <View style={layout.between}>
                            <Text variant="heading" role="heading" aria-level={2} style={layout.fill}>
                                {title}
                            </Text>
                            <IconButton icon={X} label="Close" onPress={handleDismiss} />
                        </View>
                        <SheetContext value={context}>{children}</SheetContext>
                    </View>
                </BottomSheetScrollView>
            </BottomSheet>
        </View>
    );
}

const TALL = ['100%'];

// The library's own surface and handle announce themselves as sliders.
const Surface = ({ style }) => <View style={[style, styles.surface]} />;
const Handle = () => <View style={styles.handle} />;

const styles = StyleSheet.create({
    scrim: { backgroundColor: colors.scrim },
    surface: {
        pointerEvents: 'none',
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        borderTopWidth: 1,
        borderColor: colors.chipBorder,
        backgroundColor: colors.ground,
    },
    handle: {
        alignSelf: 'center',
        width: 40,
        height: space.xs,
        marginTop: space.md,
        marginBottom: space.xs,
        borderRadius: radii.pill,
        backgroundColor: colors.handle,
    },
    content: { gap: space.md, paddingHorizontal: space.lg },
});
