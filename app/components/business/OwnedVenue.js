import { usePlace } from '../../hooks/usePlace';
import OwnerGate from './OwnerGate';

/** Gives `children(venue)` to a venue's owner. Until then, and to anyone else, it is a screen that says why not. */
export default function OwnedVenue({ venueId, title, children }) {
    const query = usePlace(venueId);
    return query.data?.isOwner ? children(query.data) : <OwnerGate title={title} query={query} />;
}
