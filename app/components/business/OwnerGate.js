import Lock from 'lucide-react-native/icons/lock';
import { useSession } from '../../context/SessionContext';
import EmptyState from '../EmptyState';
import QueryState from '../QueryState';
import Screen from '../Screen';
import SignInInvitation from '../SignInInvitation';

/** Stands in for an owner's screen until `query` shows that the viewer is the owner, and says why. */
export default function OwnerGate({ title, query }) {
    const { isSignedIn } = useSession();
    return (
        <Screen title={title}>
            {isSignedIn ? (
                <QueryState query={query}>
                    {() => <EmptyState icon={Lock} title="Not your venue" message="Only its owner can change this." />}
                </QueryState>
            ) : (
                <SignInInvitation message="This is for the venue's owner." />
            )}
        </Screen>
    );
}
