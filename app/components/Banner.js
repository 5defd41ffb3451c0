import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBanner, useCurrentBanner } from '../context/BannerContext';
import { colors, glows, layout, motion, radii, space } from '../styles';
import IconDisc from './IconDisc';
import Tappable from './Tappable';
import Text from './Text';

const TONES = {
    notice: { icon: Bell, color: 'link' },
    success: { icon: Check, color: 'success' },
    error: { icon: CircleAlert, color: 'danger' },
};
const DROP = 120;

export default function Banner() {
    const banner = useCurrentBanner();
    const { dismissBanner } = useBanner();
    const { top } = useSafeAreaInsets();
    const [translateY] = useState(() => new Animated.Value(-DROP));

    useEffect(() => {
        if (!banner) return undefined;
        AccessibilityInfo.announceForAccessibility(banner.title);
        translateY.setValue(-DROP);
        const useNativeDriver = Platform.OS !== 'web';
        const drop = Animated.timing(translateY, { toValue: 0, duration: motion.detailMs, useNativeDriver });
        drop.start();
        return drop.stop;
    }, [banner, translateY]);

    if (!banner) return null;

    function handlePress() {
        dismissBanner(banner);
        banner.onPress?.();
    }

    // It covers the Back button, which is often the next thing pressed after a save.
    const isInTheWay = banner.tone === 'success' && !banner.onPress;
    const Surface = isInTheWay ? View : Tappable;

    return (
        <Animated.View
            role="alert"
            style={[
                styles.place,
                isInTheWay && styles.untouchable,
                { top: top + space.sm, transform: [{ translateY }] },
            ]}
        >
            <Surface onPress={handlePress} style={styles.banner}>
                <IconDisc {...TONES[banner.tone ?? 'notice']} size={36} />
                <View style={layout.fill}>
                    <Text bold>{banner.title}</Text>
                    {banner.body ? (
                        <Text variant="meta" numberOfLines={3}>
                            {banner.body}
                        </Text>
                    ) : null}
                </View>
            </Surface>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    place: { position: 'absolute', left: space.md, right: space.md },
    untouchable: { pointerEvents: 'none' },
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        padding: space.md,
        borderRadius: radii.panel,
        borderWidth: 1,
        borderColor: colors.accentLine,
        backgroundColor: colors.card,
        boxShadow: glows.floating,
    },
});
