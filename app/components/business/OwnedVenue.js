import Lock from 'lucide-react-native/icons/lock';
import { usePlace } from '../../hooks/usePlace';
import EmptyState from '../EmptyState';
import QueryState from '../QueryState';
import Screen from '../Screen';

/** Gives `children(venue)` to a venue's owner. Until then, and to anyone else, it is a screen that says why not. */
export default function OwnedVenue({ venueId, title, children }) {
    const query = usePlace(venueId);
    if (query.data?.isOwner) return children(query.data);
    return (
        <Screen title={title}>
            <QueryState query={query}>
                {() => <EmptyState icon={Lock} title="Not your venue" message="Only its owner can change this." />}
            </QueryState>
        </Screen>
    );
}
