import OwnedVenue from '../components/business/OwnedVenue';
import PostEditor from '../components/posts/PostEditor';
import { addDays } from '../utils/time';

const BLANK = { status: 'draft', title: '', body: '', startsLocal: null, endsLocal: null, ticketTypes: [] };

function blankPost(kind, today) {
    if (kind !== 'event') return { ...BLANK, kind: 'offer' };
    const tomorrow = addDays(today, 1);
    return { ...BLANK, kind, startsLocal: `${tomorrow}T20:00`, endsLocal: `${tomorrow}T23:00` };
}

export default function NewPostScreen({ route, navigation }) {
    const { venueId, kind } = route.params;
    const handleSaved = ({ id }) => navigation.replace('ManagePost', { id });
    return (
        <OwnedVenue venueId={venueId} title="New post">
            {(place) => <PostEditor post={blankPost(kind, place.today)} place={place} onSaved={handleSaved} />}
        </OwnedVenue>
    );
}
