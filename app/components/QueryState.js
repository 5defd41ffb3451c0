import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { messageOf } from '../services/ApiError';
import EmptyState from './EmptyState';
import SignInInvitation from './SignInInvitation';
import Spinner from './Spinner';

/** Renders `children(data)` once there is data, even stale; until then, why there is none. */
export default function QueryState({ query, compact = false, children }) {
    const { data, error, fetchStatus, refetch } = query;
    if (data !== undefined) return children?.(data) ?? null;

    if (fetchStatus === 'paused' || error?.code === 'offline') {
        const message = 'This will load as soon as you are connected again.';
        return <EmptyState compact={compact} icon={WifiOff} title="You're offline" message={message} />;
    }
    if (!error || fetchStatus === 'fetching') return <Spinner />;
    if (error.status === 401) return <SignInInvitation />;
    if (error.status >= 400 && error.status <= 404) {
        return <EmptyState compact={compact} icon={SearchX} title="Not available" message={messageOf(error)} />;
    }
    return (
        <EmptyState
            compact={compact}
            icon={CircleAlert}
            title="This didn't load"
            message={messageOf(error)}
            action="Try again"
            onAction={() => refetch()}
        />
    );
}
