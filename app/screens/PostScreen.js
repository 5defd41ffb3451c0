import { StyleSheet, View } from 'react-native';
import Badge from '../components/Badge';
import Picture from '../components/media/Picture';
import Note from '../components/Note';
import PlaceTopBar, { useScrollFade } from '../components/places/PlaceTopBar';
import PostActions from '../components/posts/PostActions';
import PostDetails from '../components/posts/PostDetails';
import PostFacts from '../components/posts/PostFacts';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import Text from '../components/Text';
import { useRecordView } from '../hooks/useInteractions';
import { usePostAtOnce } from '../hooks/usePostAtOnce';
import { layout, sizes, space } from '../styles';

function whyClosed({ kind, status, cancelledAt }) {
    if (cancelledAt) return 'This event was cancelled. Anyone with a ticket is refunded in full.';
    return { draft: 'This is a draft. Only you can see it.', ended: `This ${kind} has ended.` }[status];
}

export default function PostScreen({ route }) {
    const { id } = route.params;
    const { query, post } = usePostAtOnce(id);
    const { fade, scrollProps } = useScrollFade();
    useRecordView(id);

    if (!post) {
        return (
            <Screen title="What's on">
                <QueryState query={{ ...query, data: undefined }} />
            </Screen>
        );
    }

    const closed = whyClosed(post);
    return (
        <View style={layout.fill}>
            <PlaceTopBar id={id} type="post" title={post.title} fade={fade} />
            <Screen padded={false} footer={!closed && query.data && <PostActions post={post} />} {...scrollProps}>
                <Picture media={post.cover} category={post.venue.category} seed={post.venueId} style={styles.hero} />
                <View style={styles.body}>
                    <View style={styles.heading}>
                        <Text variant="display" role="heading" aria-level={1} style={layout.fill}>
                            {post.title}
                        </Text>
                        <Badge title={post.kind === 'event' ? 'Event' : 'Offer'} />
                    </View>
                    {closed && <Note tone="warning">{closed}</Note>}
                    <PostFacts post={post} />
                    <QueryState query={query} compact>
                        {() => <PostDetails post={post} isOpen={!closed} />}
                    </QueryState>
                </View>
            </Screen>
        </View>
    );
}

const styles = StyleSheet.create({
    hero: { height: sizes.hero },
    body: { padding: space.lg, gap: space.lg },
    heading: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
});
