import { MAX_NOTE_LENGTH } from '@city-plans/rules/reservations/limits.js';
import { withReason } from '@city-plans/rules/reservations/schemas.js';
import { useReservationAction } from '../../hooks/useReservations';
import { formatDateTime } from '../../utils/time';
import { countOf, joinFacts } from '../../utils/words';
import Form from '../Form';
import FormField from '../FormField';
import SubmitButton from '../SubmitButton';
import Text from '../Text';

const WORDS = {
    decline: { title: 'Decline request', success: 'Request declined' },
    cancel: { title: 'Cancel booking', success: 'Booking cancelled' },
};

/** The venue's `decline` or `cancel`, with a reason for the guest. */
export default function ReasonForm({ reservation, action, onDone }) {
    const { id, guest, partySize, startsLocal, userId } = reservation;
    const { title, success } = WORDS[action];
    const { mutateAsync } = useReservationAction(id, action, { quiet: true, success });

    return (
        <Form
            initialValues={{ reason: '' }}
            schema={withReason}
            onSubmit={(values) => mutateAsync(values).then(onDone)}
        >
            <Text color="secondary">
                {joinFacts(guest.name, countOf(partySize, 'guest'), formatDateTime(startsLocal))}
            </Text>
            <FormField
                name="reason"
                label="Reason (optional)"
                hint={userId ? 'The guest sees this in their notice.' : 'This guest gets no notice, so let them know.'}
                maxLength={MAX_NOTE_LENGTH}
                last
            />
            <SubmitButton title={title} variant="danger" />
        </Form>
    );
}
