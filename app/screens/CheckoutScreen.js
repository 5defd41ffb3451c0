import TicketIcon from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import EmptyState from '../components/EmptyState';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import SignInInvitation from '../components/SignInInvitation';
import OrderForm from '../components/tickets/OrderForm';
import { useSession } from '../context/SessionContext';
import { usePost } from '../hooks/usePosts';
import { keepTicket } from '../hooks/useTickets';
import { haptics } from '../services/haptics';

export default function CheckoutScreen({ route, navigation }) {
    const { isSignedIn } = useSession();
    const query = usePost(route.params.postId);
    // A session that expires in the middle of an order is renewed over this screen, which must stay as it is.
    const [hasBeenSignedIn, setHasBeenSignedIn] = useState(isSignedIn);
    if (isSignedIn && !hasBeenSignedIn) setHasBeenSignedIn(true);
    // The order starts from the buyer's own hold, which an older copy of the post may not show.
    const isCurrent = query.isFetchedAfterMount || query.fetchStatus === 'paused';
    const post = isCurrent ? query.data : undefined;

    function handleDone(ticket) {
        keepTicket(ticket);
        if (ticket.status === 'valid') haptics.success();
        navigation.replace('Ticket', { id: ticket.id });
    }

    if (hasBeenSignedIn && post?.ticketTypes.length > 0) return <OrderForm post={post} onDone={handleDone} />;
    return (
        <Screen title="Checkout">
            {hasBeenSignedIn ? (
                <QueryState query={{ ...query, data: post }}>
                    {() => <EmptyState icon={TicketIcon} title="No tickets needed" message="Just turn up." />}
                </QueryState>
            ) : (
                <SignInInvitation icon={TicketIcon} title="Sign in to buy tickets" />
            )}
        </Screen>
    );
}
