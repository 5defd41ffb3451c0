import { StyleSheet, View } from 'react-native';
import { layout, radii, space } from '../../styles';
import Picture from '../media/Picture';
import Panel from '../Panel';
import Text from '../Text';

/** A post's picture and title with a `badge` beside them, and `children` as the lines below. */
export default function PostLine({ post, badge, children, ...props }) {
    return (
        <Panel style={styles.row} {...props}>
            <Picture
                media={post.cover}
                category={post.venue.category}
                seed={post.venueId}
                size="thumb"
                style={styles.picture}
            />
            <View style={[layout.fill, styles.words]}>
                <View style={styles.heading}>
                    <Text variant="name" numberOfLines={2} style={layout.shrink}>
                        {post.title}
                    </Text>
                    {badge}
                </View>
                {children}
            </View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', padding: space.md },
    picture: { width: 72, height: 72, borderRadius: radii.slot },
    words: { gap: 2 },
    heading: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between', gap: space.sm },
});
