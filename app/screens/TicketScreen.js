import Button from '../components/Button';
import QueryState from '../components/QueryState';
import CalendarButton from '../components/reservations/CalendarButton';
import Screen from '../components/Screen';
import SignInInvitation from '../components/SignInInvitation';
import TicketCard from '../components/tickets/TicketCard';
import { useSession } from '../context/SessionContext';
import { useTicket } from '../hooks/useTickets';

export default function TicketScreen({ route, navigation }) {
    const { isSignedIn } = useSession();
    const query = useTicket(route.params.id);

    return (
        <Screen title="Your ticket" subtitle={query.data?.status === 'valid' ? 'Available offline' : undefined}>
            {isSignedIn || query.data ? (
                <QueryState query={query}>
                    {(ticket) => (
                        <>
                            <TicketCard ticket={ticket} />
                            {ticket.status === 'valid' && ticket.isUpcoming && (
                                <CalendarButton url={`/tickets/${ticket.id}/calendar-link`} />
                            )}
                            <Button
                                variant="link"
                                title="See the event"
                                onPress={() => navigation.navigate('Post', { id: ticket.postId }, { pop: true })}
                            />
                        </>
                    )}
                </QueryState>
            ) : (
                <SignInInvitation title="Sign in to see this ticket" />
            )}
        </Screen>
    );
}
