import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConfig } from '../hooks/useConfig';
import { glows, gradients, layout, sizes, space } from '../styles';
import BackButton from './BackButton';
import Badge from './Badge';
import Text from './Text';

// A header never scrolls away, so it must leave room for the screen.
const MOST_TEXT_SCALE = 1.4;

export default function Header({ title, subtitle, right, isTab }) {
    const { top } = useSafeAreaInsets();
    const { demo } = useConfig();

    return (
        <View style={[styles.header, { paddingTop: top }]}>
            <View style={[styles.bar, isTab && styles.tabBar]}>
                {!isTab && <BackButton />}
                <View style={layout.fill}>
                    <View style={[layout.wrap, styles.titleLine]}>
                        <Text
                            role="heading"
                            variant={isTab ? 'display' : 'heading'}
                            numberOfLines={2}
                            maxFontSizeMultiplier={MOST_TEXT_SCALE}
                            style={layout.shrink}
                        >
                            {title}
                        </Text>
                        {isTab && demo && <Badge title="Demo" tone="price" />}
                    </View>
                    {subtitle ? (
                        <Text variant="meta" numberOfLines={1} maxFontSizeMultiplier={MOST_TEXT_SCALE}>
                            {subtitle}
                        </Text>
                    ) : null}
                </View>
                {right}
            </View>
            {isTab && (
                <LinearGradient
                    colors={gradients.rule}
                    start={{ x: 0, y: 0 }}
                    end={{ x: 1, y: 0 }}
                    style={styles.rule}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { zIndex: 1 },
    bar: {
        minHeight: sizes.touch + 2 * space.md,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
    },
    tabBar: { paddingLeft: space.xl },
    titleLine: { rowGap: 0 },
    rule: { height: 2, boxShadow: glows.accent },
});
