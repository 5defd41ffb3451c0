import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CoverContext } from '../context/CoverContext';
import { useConfirm } from '../context/DialogContext';
import { SheetContext } from '../context/SheetContext';
import { DISCARD_QUESTION } from '../hooks/useDiscardGuard';
import { useFieldInView } from '../hooks/useFieldInView';
import { useModalFocus } from '../hooks/useModalFocus';
import { useSystemBack } from '../hooks/useSystemBack';
import { hideKeyboard } from '../services/keyboard';
import { colors, layout, motion, radii, space } from '../styles';
import IconButton from './IconButton';
import Text from './Text';

const SLIDE = { duration: motion.detailMs };

/**
 * Rises over the whole screen from wherever it is rendered, as tall as its content unless `tall`.
 * Its children are drawn elsewhere in the tree, so keep a form and its typed state inside them.
 */
export default function Sheet({ visible = true, ...props }) {
    return visible ? <PortalledSheet {...props} /> : null;
}

function PortalledSheet(props) {
    const { key } = useRoute();
    // The tabs share one layer for sheets, and a banner or a link can change the tab beneath it.
    const isOnOtherTab = useNavigationState(({ type, routes, index }) => type === 'tab' && routes[index].key !== key);
    // A sheet rises above the keyboard of its own fields only. These are drawn, and can take focus, after this.
    useEffect(hideKeyboard, []);

    if (isOnOtherTab) return null;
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
    const [footer, setFooter] = useState(null);
    const [footerHeight, setFooterHeight] = useState(0);
    const context = useMemo(() => ({ setUnsaved, setFooter }), []);
    const index = useSharedValue(-1);
    const fade = useAnimatedStyle(() => ({ opacity: interpolate(index.value, [-1, 0], [0, 1]) }));

    async function handleDismiss() {
        if (isUnsaved && !(await confirm(DISCARD_QUESTION))) return;
        hideKeyboard();
        onClose();
    }

    const frame = useRef(null);
    const isFocused = useIsFocused();
    useSystemBack(isFocused, handleDismiss);
    useModalFocus(frame, isFocused, handleDismiss);
    const cover = useContext(CoverContext);
    useEffect(cover, [cover]);
    const fieldInView = useFieldInView({ covered: footer ? footerHeight : 0 });

    return (
        <View
            ref={frame}
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={handleDismiss}
            style={StyleSheet.absoluteFill}
        >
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
                <BottomSheetScrollView keyboardShouldPersistTaps="handled" {...fieldInView}>
                    <View style={[styles.content, { paddingBottom: (footer ? footerHeight : bottom) + space.lg }]}>
                        <View style={layout.between}>
                            <Text variant="heading" role="heading" aria-level={2} style={layout.fill}>
                                {title}
                            </Text>
                            <IconButton icon={X} label="Close" onPress={handleDismiss} />
                        </View>
                        <SheetContext value={context}>{children}</SheetContext>
                    </View>
                </BottomSheetScrollView>
                {footer && (
                    // The sheet takes its height from what scrolls, so the footer lies over room kept for it there.
                    <View
                        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
                        style={[styles.footer, { marginTop: -footerHeight, paddingBottom: Math.max(bottom, space.md) }]}
                    >
                        {footer}
                    </View>
                )}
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
    footer: {
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingTop: space.md,
        borderTopWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.ground,
    },
    content: { gap: space.md, paddingHorizontal: space.lg },
});
