import History from 'lucide-react-native/icons/history';
import TicketIcon from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import EmptyState from '../components/EmptyState';
import PagedList from '../components/PagedList';
import ReservationRow from '../components/reservations/ReservationRow';
import Screen from '../components/Screen';
import Segments from '../components/Segments';
import SignInInvitation from '../components/SignInInvitation';
import TicketRow from '../components/tickets/TicketRow';
import { useSession } from '../context/SessionContext';
import { useAgenda } from '../hooks/useAgenda';
import { openScreen } from '../services/navigation';
import { space } from '../styles';

const SEGMENTS = [
    { value: 'upcoming', label: 'Upcoming' },
    { value: 'past', label: 'Past' },
];

const EMPTY = {
    upcoming: {
        icon: TicketIcon,
        title: 'Nothing planned yet',
        message: 'Tickets you buy and tables you reserve will be here, even with no signal.',
        action: 'Find something to do',
        onAction: () => openScreen('Explore'),
    },
    past: { icon: History, title: 'No past plans', message: 'Tickets and bookings move here once they are over.' },
};

const renderEntry = ({ item: { kind, record } }) =>
    kind === 'ticket' ? <TicketRow ticket={record} /> : <ReservationRow reservation={record} />;

export default function TicketsScreen() {
    const { isSignedIn } = useSession();
    const [segment, setSegment] = useState('upcoming');
    const agenda = useAgenda(segment);

    // What an expired session left on the phone still shows.
    const mustSignIn = !isSignedIn && agenda.items.length === 0;
    return (
        <Screen title="Tickets & Bookings" scroll={mustSignIn} padded={false}>
            {(!mustSignIn || segment === 'past') && (
                <Segments options={SEGMENTS} value={segment} onChange={setSegment} />
            )}
            {mustSignIn ? (
                <SignInInvitation
                    icon={TicketIcon}
                    title="Your plans, in one place"
                    message="Sign in to buy tickets and reserve tables."
                />
            ) : (
                <PagedList
                    key={segment}
                    query={agenda}
                    renderItem={renderEntry}
                    getItemType={(entry) => entry.kind}
                    gap={space.md}
                    empty={<EmptyState {...EMPTY[segment]} />}
                />
            )}
        </Screen>
    );
}
