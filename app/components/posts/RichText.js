import { Text as Span, StyleSheet, View } from 'react-native';
import { openLink } from '../../services/links';
import { colors, layout, space } from '../../styles';
import Text from '../Text';

/** Draws the blocks that the server reads from a description. Every span is a text node, so none can be markup. */
export default function RichText({ blocks }) {
    return (
        <View>
            {blocks.map(({ type, marker, spans }, index) => {
                const followsItem = type === 'item' && blocks[index - 1]?.type === 'item';
                const variant = type === 'heading' ? 'name' : 'large';
                return (
                    <View key={index} style={[styles.block, index > 0 && (followsItem ? styles.near : styles.apart)]}>
                        {marker ? (
                            <Text variant={variant} color="link">
                                {marker}
                            </Text>
                        ) : null}
                        <Text variant={variant} style={layout.fill}>
                            {spans.map(toSpan)}
                        </Text>
                    </View>
                );
            })}
        </View>
    );
}

function toSpan({ text, bold, italic, href }, index) {
    return (
        <Span
            key={index}
            style={[bold && styles.bold, italic && styles.italic, href && styles.link]}
            {...(href && { role: 'link', onPress: () => openLink(href) })}
        >
            {text}
        </Span>
    );
}

const styles = StyleSheet.create({
    block: { flexDirection: 'row', gap: space.sm },
    near: { marginTop: space.xs },
    apart: { marginTop: space.md },
    bold: { fontWeight: '700' },
    italic: { fontStyle: 'italic' },
    link: { color: colors.link, textDecorationLine: 'underline' },
});
