import { StyleSheet, View } from 'react-native';
import Tappable from '../components/Tappable';
import Text from '../components/Text';
import { haptics } from '../services/haptics';
import { colors, glows, layout, radii, sizes, space } from '../styles';

/** The `hidden` tab is still a route, so that a link to it works before the account has loaded. */
export default function TabBar({ state, descriptors, navigation, insets, hidden }) {
    function handlePress(route) {
        haptics.light();
        const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
    }

    return (
        <View
            role="tablist"
            style={[layout.bottomBar, styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}
        >
            {state.routes.map((route, index) => {
                const { tabBarIcon: Icon } = descriptors[route.key].options;
                const selected = index === state.index;
                if (route.name === hidden && !selected) return null;
                return (
                    <Tappable
                        key={route.key}
                        role="tab"
                        label={route.name}
                        selected={selected}
                        onPress={() => handlePress(route)}
                        style={styles.tab}
                    >
                        <View style={[layout.center, styles.disc, selected && styles.activeDisc]}>
                            <Icon size={22} color={selected ? colors.accent : colors.text} />
                        </View>
                        <Text
                            variant="caption"
                            bold={selected}
                            color={selected ? 'text' : 'secondary'}
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.15}
                            style={styles.name}
                        >
                            {route.name}
                        </Text>
                    </Tappable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', paddingTop: space.sm + 2, paddingHorizontal: space.xs },
    tab: { flex: 1, alignItems: 'center', gap: space.xs },
    // One of six in bold is a little wider than its tab on a small phone.
    name: { maxWidth: '120%' },
    disc: {
        width: sizes.touch,
        height: sizes.touch,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.field,
    },
    activeDisc: { borderColor: colors.accentLine, backgroundColor: colors.accentTint, boxShadow: glows.accent },
});
