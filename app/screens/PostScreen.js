import { StyleSheet, View } from 'react-native';
import Badge from '../components/Badge';
import Button from '../components/Button';
import Picture from '../components/media/Picture';
import Note from '../components/Note';
import PlaceTopBar, { useScrollFade } from '../components/places/PlaceTopBar';
import PostActions from '../components/posts/PostActions';
import PostFacts from '../components/posts/PostFacts';
import RichText from '../components/posts/RichText';
import SalesNote from '../components/posts/SalesNote';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import SectionHeading from '../components/SectionHeading';
import GoingList from '../components/social/GoingList';
import Text from '../components/Text';
import TicketTypeRow from '../components/tickets/TicketTypeRow';
import { useRecordView } from '../hooks/useInteractions';
import { usePost } from '../hooks/usePosts';
import { layout, sizes, space } from '../styles';
import { seatsFor } from '../utils/posts';

function whyClosed({ kind, status, cancelledAt }) {
    if (cancelledAt) return 'This event was cancelled. Anyone with a ticket is refunded in full.';
    return { draft: 'This is a draft. Only you can see it.', ended: `This ${kind} has ended.` }[status];
}

export default function PostScreen({ route, navigation }) {
    const { id } = route.params;
    const query = usePost(id);
    const { fade, scrollProps } = useScrollFade();
    const post = query.error?.status === 404 ? undefined : query.data;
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
            <Screen padded={false} footer={!closed && <PostActions post={post} />} {...scrollProps}>
                <Picture media={post.cover} category={post.venue.category} seed={post.venueId} style={styles.hero} />
                <View style={styles.body}>
                    <View style={styles.heading}>
                        <Text variant="display" role="heading" aria-level={1} style={layout.fill}>
                            {post.title}
                        </Text>
                        <Badge title={post.kind === 'event' ? 'Event' : 'Offer'} />
                    </View>
                    {closed ? <Note tone="warning">{closed}</Note> : <SalesNote post={post} />}
                    <PostFacts post={post} />
                    {!closed && post.ticketTypes.length > 0 && (
                        <View style={layout.stack}>
                            <SectionHeading title="Tickets" />
                            {post.ticketTypes.map((type) => (
                                <TicketTypeRow key={type.id} type={type} seats={seatsFor(post, type)} />
                            ))}
                        </View>
                    )}
                    {post.richText.length > 0 && <RichText blocks={post.richText} />}
                    {post.status !== 'draft' && <GoingList targetId={id} />}
                    {post.isOwner && (
                        <Button
                            title={`Manage this ${post.kind}`}
                            variant="secondary"
                            onPress={() => navigation.navigate('ManagePost', { id }, { pop: true })}
                        />
                    )}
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
