import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useTextScale';
import { colors, layout, sizes, space } from '../styles';
import IconDisc from './IconDisc';
import Tappable from './Tappable';
import Text from './Text';

/** `right` sits outside the pressed area, so it may hold buttons of its own. `lines` limits each text. */
export default function ListRow({ title, subtitle, lines, icon, left, right, color, divider = true, style, ...props }) {
    const Body = props.onPress ? Tappable : View;
    const isLarge = useIsLargeText();
    return (
        <View style={[layout.row, isLarge && styles.wrapping, divider && layout.divider, style]}>
            <Body style={[styles.body, isLarge && styles.wideBody]} {...props}>
                {icon ? <IconDisc icon={icon} color={color} size={36} /> : left}
                <View style={layout.fill}>
                    <Text variant="large" color={color} numberOfLines={lines} style={styles.title}>
                        {title}
                    </Text>
                    {subtitle ? (
                        <Text variant="meta" numberOfLines={lines}>
                            {subtitle}
                        </Text>
                    ) : null}
                </View>
                {props.onPress && right === undefined && <ChevronRight size={18} color={colors.secondary} />}
            </Body>
            {right}
        </View>
    );
}

const styles = StyleSheet.create({
    body: {
        flex: 1,
        minHeight: sizes.button,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingVertical: space.sm + 2,
    },
    // With large text, a wide `right` drops below the words rather than squeeze them.
    wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0, paddingBottom: space.sm },
    wideBody: { minWidth: '70%' },
    title: { fontWeight: '600' },
});
