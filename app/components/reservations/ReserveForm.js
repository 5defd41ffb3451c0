import { daysBetween } from '@city-plans/rules/hours/wallClock.js';
import { MAX_NOTE_LENGTH, MAX_PARTY } from '@city-plans/rules/reservations/limits.js';
import { reservationDetails } from '@city-plans/rules/reservations/schemas.js';
import { nearestSlots } from '@city-plans/rules/reservations/slots.js';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useReservations, useSlots } from '../../hooks/useReservations';
import { addDays, formatDate, formatTime, wallClock } from '../../utils/time';
import Button from '../Button';
import Form from '../Form';
import FormField from '../FormField';
import Note from '../Note';
import QueryState from '../QueryState';
import SheetFooter from '../SheetFooter';
import Stepper from '../Stepper';
import SubmitButton from '../SubmitButton';
import Text from '../Text';
import DaySlots from './DaySlots';
import DayStrip from './DayStrip';
import SlotGrid from './SlotGrid';

/** Picks a party, a day and a time, from `start`. `changing` is the reservation that they would replace. */
export default function ReserveForm({ start, onSubmit, ...props }) {
    const { date = '', time = '', partySize, note } = start;
    const [initialValues] = useState({ date, time, partySize, note: note ?? '' });
    return (
        <Form initialValues={initialValues} schema={reservationDetails} onSubmit={onSubmit} guard={false}>
            <Choices {...props} />
        </Form>
    );
}

function actionFor(slot, day, partySize, changing) {
    if (!slot) return 'Choose a time';
    const when = daysBetween(day.today, slot.date) < 7 ? wallClock(slot.date).format('ddd') : formatDate(slot.date);
    return `${changing ? 'Change to' : 'Reserve for'} ${partySize} · ${when} ${formatTime(slot.time)}`;
}

function termsFor(slot, { instant }, changing) {
    if (changing && !instant) {
        const hasTable = changing.status === 'confirmed' || changing.changedFrom;
        return hasTable ? 'You keep your table until the venue confirms.' : 'The venue will confirm.';
    }
    const answer = instant ? 'Confirmed instantly.' : 'The venue will confirm.';
    if (!slot) return answer;
    return slot.cancelUntilLocal
        ? `${answer} Cancel until ${formatTime(slot.cancelUntilLocal)}.`
        : `${answer} It starts within the hour, so it can't be cancelled in the app.`;
}

function Choices({ venueId, changing, onOpenBooking }) {
    const { values, initialValues, setValues, setStatus, status, isSubmitting } = useFormikContext();
    const [evening, setEvening] = useState(changing?.evening);
    const asked = evening ? { date: evening } : { date: initialValues.date, time: initialValues.time };
    const query = useSlots(venueId, { ...asked, partySize: values.partySize, changing: changing?.id });
    const { items: upcoming } = useReservations('upcoming');
    useDiscardGuard(values.note !== initialValues.note && !isSubmitting);

    const day = query.data;
    const shownDate = evening ?? day?.date;
    const isCurrent = day?.date === shownDate && day?.partySize === values.partySize;
    const free = day?.items.filter((slot) => slot.available) ?? [];
    const chosen = free.find(({ date, time }) => date === values.date && time === values.time);
    const held = upcoming.find(
        (own) => own.venueId === venueId && own.evening === shownDate && own.id !== changing?.id,
    );
    const isGone = isCurrent && values.time !== '' && !chosen && free.length > 0 && !held && !isSubmitting;

    function choose(changes) {
        setEvening(shownDate);
        setStatus(undefined);
        setValues({ ...values, ...changes });
    }
    const handleSlot = ({ date, time }) => choose({ date, time });

    function handleDay(date) {
        // The chosen time moves along, on the same side of midnight.
        choose({ date: values.date && addDays(values.date, daysBetween(shownDate, date)) });
        setEvening(date);
    }

    return (
        <>
            <Stepper
                label="Party"
                value={values.partySize}
                max={MAX_PARTY}
                onChange={(partySize) => choose({ partySize })}
            />
            {day && (
                <DayStrip
                    value={shownDate}
                    onChange={handleDay}
                    today={day.today}
                    firstDate={day.firstDate}
                    lastDate={day.lastDate}
                />
            )}
            <QueryState query={query.isPaused && !isCurrent ? { ...query, data: undefined } : query} compact>
                {() => (
                    <View aria-busy={!isCurrent} style={!isCurrent && styles.loading}>
                        <DaySlots day={day} chosen={chosen} onChoose={handleSlot} onChangeDay={handleDay} />
                    </View>
                )}
            </QueryState>
            {isGone && (
                <>
                    {!status && (
                        <Note tone="warning">{`${formatTime(values.time)} isn't available for this party on this day.`}</Note>
                    )}
                    <SlotGrid title="Nearest times" slots={nearestSlots(free, values)} onChoose={handleSlot} />
                </>
            )}
            <FormField
                name="note"
                label="Note for the venue"
                placeholder="Note for the venue (optional)"
                hideLabel
                maxLength={MAX_NOTE_LENGTH}
                returnKeyType="done"
            />
            {held && !isSubmitting && onOpenBooking && (
                <Button
                    title={`You have ${formatTime(held.time)} booked that day. View it`}
                    variant="link"
                    onPress={() => onOpenBooking(held.id)}
                />
            )}
            <SheetFooter>
                <SubmitButton
                    title={actionFor(chosen, day, values.partySize, changing)}
                    disabled={!isSubmitting && (!chosen || !isCurrent)}
                />
                {day && (
                    <Text variant="meta" center>
                        {termsFor(chosen, day, changing)}
                    </Text>
                )}
            </SheetFooter>
        </>
    );
}

const styles = StyleSheet.create({
    loading: { opacity: 0.5, pointerEvents: 'none' },
});
