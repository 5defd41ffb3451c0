import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { Fragment } from 'react';
import { ME_QUERY, useSession } from '../context/SessionContext';
import QueryState from './QueryState';
import Screen from './Screen';
import SignInInvitation from './SignInInvitation';

/** Renders `children(user)` for a member. A guest gets the `invitation` (props) under the same `title`. */
export default function MemberScreen({ title, invitation, children }) {
    const { isSignedIn, user } = useSession();
    const userQuery = useQuery({ ...ME_QUERY, enabled: isSignedIn });
    // When a session expires, a half-typed form waits beneath the sign-in screen, for the same person only.
    const isFocused = useIsFocused();
    const person = user ?? (isFocused ? null : userQuery.data);
    if (person) return <Fragment key={person.id}>{children(person)}</Fragment>;
    return (
        <Screen title={title}>
            {isSignedIn ? <QueryState query={userQuery} /> : <SignInInvitation {...invitation} />}
        </Screen>
    );
}
