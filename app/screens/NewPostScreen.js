import PostEditor from '../components/posts/PostEditor';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import { usePlace } from '../hooks/usePlace';
import { addDays } from '../utils/time';

const BLANK = { status: 'draft', title: '', body: '', startsLocal: null, endsLocal: null, ticketTypes: [] };

export default function NewPostScreen({ route, navigation }) {
    const { venueId, kind } = route.params;
    const query = usePlace(venueId);
    const place = query.data;

    if (!place) {
        return (
            <Screen title="New post">
                <QueryState query={query} />
            </Screen>
        );
    }
    const tomorrow = addDays(place.today, 1);
    const event = { kind, startsLocal: `${tomorrow}T20:00`, endsLocal: `${tomorrow}T23:00` };
    return (
        <PostEditor
            post={{ ...BLANK, ...(kind === 'event' ? event : { kind: 'offer' }) }}
            place={place}
            onSaved={({ id }) => navigation.replace('ManagePost', { id })}
        />
    );
}
