import { useQuery } from '@tanstack/react-query';
import { ME_QUERY, useSession } from '../context/SessionContext';
import QueryState from './QueryState';
import Screen from './Screen';
import SignInInvitation from './SignInInvitation';

/** Renders `children(user)` for a member. A guest gets the `invitation` (props) under the same `title`. */
export default function MemberScreen({ title, invitation, children }) {
    const { isSignedIn, user } = useSession();
    const userQuery = useQuery({ ...ME_QUERY, enabled: isSignedIn });
    if (user) return children(user);
    return (
        <Screen title={title}>
            {isSignedIn ? <QueryState query={userQuery} /> : <SignInInvitation {...invitation} />}
        </Screen>
    );
}
