import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useOnline } from '../../hooks/useOnline';
import Note from '../Note';

export default function OutOfDateNote() {
    const cause = useOnline() ? "The server isn't answering" : "You're offline";
    return (
        <Note tone="warning" icon={WifiOff}>
            {`${cause}, so new bookings and cancellations may be missing.`}
        </Note>
    );
}
