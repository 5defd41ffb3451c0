import { USUAL_PARTY } from '@city-plans/rules/reservations/limits.js';
import { partySize } from '@city-plans/rules/reservations/schemas.js';
import ReserveForm from '../components/reservations/ReserveForm';
import Sheet from '../components/Sheet';
import { useSession } from '../context/SessionContext';
import { usePlaceAtOnce } from '../hooks/usePlace';
import { usePreference } from '../hooks/usePreference';
import { useNewReservation } from '../hooks/useReservations';
import { haptics } from '../services/haptics';

export default function ReserveScreen({ navigation, route }) {
    const { venueId, date, time, partySize: linkedParty } = route.params;
    const { gate } = useSession();
    const { place } = usePlaceAtOnce(venueId);
    const [lastParty, setLastParty, isLoaded] = usePreference('partySize', USUAL_PARTY);
    const { mutateAsync: reserve } = useNewReservation('/reservations');
    const party = partySize().required().isValidSync(linkedParty) ? Number(linkedParty) : lastParty;
    const openBooking = (id) => navigation.replace('Booking', { id });

    async function handleSubmit(details) {
        const reservation = await gate(() => reserve({ ...details, venueId }));
        if (!reservation) return;
        haptics.success();
        setLastParty(details.partySize);
        openBooking(reservation.id);
    }

    return (
        <Sheet visible={isLoaded} title={place ? `Reserve at ${place.name}` : 'Reserve'} onClose={navigation.goBack}>
            <ReserveForm
                venueId={venueId}
                start={{ date, time, partySize: party }}
                onSubmit={handleSubmit}
                onOpenBooking={openBooking}
            />
        </Sheet>
    );
}
