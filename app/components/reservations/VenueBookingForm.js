import { MAX_NOTE_LENGTH, MAX_SEATS, USUAL_PARTY } from '@city-plans/rules/reservations/limits.js';
import { venueBooking } from '@city-plans/rules/reservations/schemas.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNewReservation } from '../../hooks/useReservations';
import { layout } from '../../styles';
import { wallClock } from '../../utils/time';
import DateField from '../DateField';
import Form from '../Form';
import FormField from '../FormField';
import Stepper from '../Stepper';
import SheetFooter from '../SheetFooter';
import SubmitButton from '../SubmitButton';
import SwitchRow from '../SwitchRow';
import TimeField from '../TimeField';

/** Today's starts now, as for a walk-in. Another day's has no time yet. */
function startOf({ date, today, nowLocal }, loadedAt) {
    if (date !== today) return { date, time: '' };
    const now = wallClock(nowLocal).add(Date.now() - loadedAt, 'millisecond');
    return { date: now.format('YYYY-MM-DD'), time: now.format('HH:mm') };
}

export default function VenueBookingForm({ book, loadedAt, onAdded }) {
    const { mutateAsync: add } = useNewReservation(`/venues/${book.venue.id}/reservations`);
    const [initialValues] = useState(() => ({
        ...startOf(book, loadedAt),
        name: '',
        phone: '',
        note: '',
        partySize: USUAL_PARTY,
        holdsTable: true,
    }));

    async function handleSubmit({ holdsTable, ...details }) {
        onAdded(await add({ ...details, tableId: holdsTable ? undefined : null }));
    }

    return (
        <Form initialValues={initialValues} schema={venueBooking} onSubmit={handleSubmit}>
            <FormField name="name" label="Name" autoCapitalize="words" />
            <FormField name="partySize" as={Stepper} label="Party" max={MAX_SEATS} />
            <View style={[layout.wrap, styles.when]}>
                <FormField name="date" as={DateField} label="Date" style={styles.date} />
                <FormField name="time" as={TimeField} label="Time" style={styles.time} />
            </View>
            <FormField name="phone" label="Phone (optional)" inputMode="tel" />
            <FormField name="note" label="Note (optional)" maxLength={MAX_NOTE_LENGTH} last />
            {book.tables.length > 0 && (
                <FormField
                    name="holdsTable"
                    as={SwitchRow}
                    label="Hold a table"
                    hint="The smallest that is free. Switch off for the bar or an extra table."
                />
            )}
            <SheetFooter>
                <SubmitButton title="Add to the book" />
            </SheetFooter>
        </Form>
    );
}

const styles = StyleSheet.create({
    when: { alignItems: 'flex-start' },
    date: { flexGrow: 1, flexBasis: 148 },
    time: { flexGrow: 1, flexBasis: 136 },
});
