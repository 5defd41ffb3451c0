import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useTextScale';
import { layout, radii, space } from '../../styles';
import Picture from '../media/Picture';
import Panel from '../Panel';
import Text from '../Text';

/** A post's picture and title, with `children` as the lines below. The `badge` goes beside those, or under them. */
export default function PostLine({ post, badge, children, ...props }) {
    const isLarge = useIsLargeText();
    return (
        <Panel style={styles.row} {...props}>
            {!isLarge && (
                <Picture
                    media={post.cover}
                    category={post.venue.category}
                    seed={post.venueId}
                    size="thumb"
                    style={styles.picture}
                />
            )}
            <View style={[layout.fill, styles.words]}>
                <Text variant="name" numberOfLines={isLarge ? 4 : 2}>
                    {post.title}
                </Text>
                <View style={[layout.wrap, styles.facts]}>
                    <View style={[styles.words, styles.lines]}>{children}</View>
                    {badge}
                </View>
            </View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', padding: space.md },
    picture: { width: 72, height: 72, borderRadius: radii.slot },
    words: { gap: 2 },
    facts: { rowGap: space.xs },
    // A fixed basis, so that the badges of one list sit alike whatever the words beside them.
    lines: { flexGrow: 1, flexShrink: 1, flexBasis: 132 },
});
