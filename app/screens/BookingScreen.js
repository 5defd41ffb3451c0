import QueryState from '../components/QueryState';
import BookingActions from '../components/reservations/BookingActions';
import BookingCard from '../components/reservations/BookingCard';
import Screen from '../components/Screen';
import { useNow } from '../hooks/useNow';
import { useReservation } from '../hooks/useReservations';

export default function BookingScreen({ route }) {
    const query = useReservation(route.params.id);
    const now = useNow(15_000);

    return (
        <Screen title="Your booking">
            <QueryState query={query}>
                {(reservation) => (
                    <>
                        <BookingCard reservation={reservation} now={now} />
                        <BookingActions reservation={reservation} now={now} />
                    </>
                )}
            </QueryState>
        </Screen>
    );
}
