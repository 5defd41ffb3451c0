import { usePost } from '../../hooks/usePosts';
import OwnedVenue from '../business/OwnedVenue';
import OwnerGate from '../business/OwnerGate';

/** Gives `children(post, place)` to the post's organiser, and a screen that says why not to anyone else. */
export default function OwnedPost({ id, title, children }) {
    const query = usePost(id);
    if (!query.data) return <OwnerGate title={title} query={query} />;
    return (
        <OwnedVenue venueId={query.data.venueId} title={title}>
            {(place) => children(query.data, place)}
        </OwnedVenue>
    );
}
