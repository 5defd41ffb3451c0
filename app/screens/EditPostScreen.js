import OwnedPost from '../components/posts/OwnedPost';
import PostEditor from '../components/posts/PostEditor';

export default function EditPostScreen({ route, navigation }) {
    const { id } = route.params;
    return (
        <OwnedPost id={id} title="Edit post">
            {(post, place) => (
                <PostEditor post={post} place={place} onSaved={() => navigation.popTo('ManagePost', { id })} />
            )}
        </OwnedPost>
    );
}
