import Timer from 'lucide-react-native/icons/timer';
import { useNow } from '../../hooks/useNow';
import Note from '../Note';

/** Mount one for each hold, with its id as the key. */
export default function HoldCountdown({ endsAt }) {
    const seconds = Math.max(0, Math.round((endsAt - useNow(1000)) / 1000));
    const clock = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
    return (
        <Note icon={Timer} tone={seconds < 60 ? 'warning' : 'info'}>
            {seconds > 0 ? `Held for you for ${clock}` : 'Your hold has run out. You can still pay if tickets remain.'}
        </Note>
    );
}
