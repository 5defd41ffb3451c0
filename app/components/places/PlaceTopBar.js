import Share from 'lucide-react-native/icons/share';
import { useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShare } from '../../hooks/useShare';
import { colors, layout, sizes, space } from '../../styles';
import BackButton from '../BackButton';
import IconButton from '../IconButton';
import SaveButton from '../social/SaveButton';
import Text from '../Text';

const FADE_RANGE = [sizes.hero - 100, sizes.hero - 40];

/** `fade` goes from 0 to 1 as the photos leave the ScrollView that is given `scrollProps`. */
export function useScrollFade() {
    return useMemo(() => {
        const y = new Animated.Value(0);
        function onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
            // A browser reports a screen that another has just covered as having no height and being at its top.
            if (layoutMeasurement.height > 0) y.setValue(contentOffset.y);
        }
        return {
            fade: y.interpolate({ inputRange: FADE_RANGE, outputRange: [0, 1], extrapolate: 'clamp' }),
            scrollProps: { onScroll, scrollEventThrottle: 16 },
        };
    }, []);
}

/** Floats over the photos, then turns into a header with the title. `type` is `venue` or `post`. */
export default function PlaceTopBar({ id, type, title, fade }) {
    const { top } = useSafeAreaInsets();
    const share = useShare();
    return (
        <View style={[layout.row, styles.bar, { paddingTop: top + space.sm }]}>
            <Animated.View style={[StyleSheet.absoluteFill, layout.divider, styles.ground, { opacity: fade }]} />
            <BackButton variant="overlay" />
            <Animated.View aria-hidden style={[styles.name, { opacity: fade }]}>
                <Text variant="name" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                    {title}
                </Text>
            </Animated.View>
            <IconButton
                icon={Share}
                label="Share"
                variant="overlay"
                onPress={() => share(title, `/app/${type === 'venue' ? 'place' : 'post'}/${id}`)}
            />
            <SaveButton targetType={type} targetId={id} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        zIndex: 1,
        paddingHorizontal: space.lg,
        paddingBottom: space.sm,
        pointerEvents: 'box-none',
    },
    ground: { backgroundColor: colors.ground, pointerEvents: 'none' },
    name: { flex: 1, pointerEvents: 'none' },
});
