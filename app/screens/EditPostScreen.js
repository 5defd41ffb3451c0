import PostEditor from '../components/posts/PostEditor';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import { usePlace } from '../hooks/usePlace';
import { usePost } from '../hooks/usePosts';

export default function EditPostScreen({ route, navigation }) {
    const { id } = route.params;
    const post = usePost(id);
    const place = usePlace(post.data?.venueId, { enabled: Boolean(post.data) });

    if (!post.data || !place.data) {
        return (
            <Screen title="Edit post">
                <QueryState query={post.data ? place : post} />
            </Screen>
        );
    }
    return <PostEditor post={post.data} place={place.data} onSaved={() => navigation.popTo('ManagePost', { id })} />;
}
