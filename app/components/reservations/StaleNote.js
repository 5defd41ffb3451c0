import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useOnline } from '../../hooks/useOnline';
import Note from '../Note';

/** Warns a venue that the bookings which `query` has loaded are no longer being kept up to date. */
export default function StaleNote({ query }) {
    const isOnline = useOnline();
    if (!query.data || (isOnline && !query.isError)) return null;
    return (
        <Note tone="warning" icon={WifiOff}>
            {`${isOnline ? "The server can't be reached" : "You're offline"}, so new bookings and cancellations are missing.`}
        </Note>
    );
}
